import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** By the names in constants/fonts.web.ts. */
const FACES = {
  Inter_400Regular: { typeface: 'inter', weight: 400 },
  Inter_600SemiBold: { typeface: 'inter', weight: 600 },
  SpaceMono_700Bold: { typeface: 'space-mono', weight: 700 },
};

function readFromFontsource(path: string): Buffer {
  return readFileSync(require.resolve(`@fontsource/${path}`));
}

/** A file for each alphabet of each font. A browser fetches one only when the page shows a letter of it. */
export function buildFonts(webDirectory: string): void {
  mkdirSync(join(webDirectory, 'fonts'));
  const rules = Object.entries(FACES).flatMap(([family, { typeface, weight }]) => {
    const ranges = JSON.parse(String(readFromFontsource(`${typeface}/unicode.json`))) as Record<string, string>;
    return Object.entries(ranges).map(([alphabet, range]) => {
      const name = `${typeface}-${alphabet}-${weight}`;
      const font = readFromFontsource(`${typeface}/files/${name}-normal.woff2`);
      const file = `fonts/${name}.${createHash('md5').update(font).digest('hex')}.woff2`;
      writeFileSync(join(webDirectory, file), font);
      return `@font-face { font-family: ${family}; font-display: swap; src: url(${file}); unicode-range: ${range} }`;
    });
  });
  writeFileSync(join(webDirectory, 'fonts.css'), rules.join('\n'));
}
