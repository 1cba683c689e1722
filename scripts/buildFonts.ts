import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import interAlphabets from '@fontsource/inter/unicode.json';
import monoAlphabets from '@fontsource/space-mono/unicode.json';

interface Face {
  /** As in constants/fonts.web.ts. */
  family: string;
  typeface: string;
  weight: number;
  /** The range of characters in each. */
  alphabets: Record<string, string>;
}

export const FACES = {
  regular: { family: 'Inter_400Regular', typeface: 'inter', weight: 400, alphabets: interAlphabets },
  strong: { family: 'Inter_600SemiBold', typeface: 'inter', weight: 600, alphabets: interAlphabets },
  figures: { family: 'SpaceMono_700Bold', typeface: 'space-mono', weight: 700, alphabets: monoAlphabets },
} satisfies Record<string, Face>;

/** One alphabet of a font, and its path within the web app. */
export function fontFile({ typeface, weight }: Face, alphabet: string): { content: Buffer; path: string } {
  const name = `${typeface}-${alphabet}-${weight}`;
  const content = readFileSync(require.resolve(`@fontsource/${typeface}/files/${name}-normal.woff2`));
  return { content, path: `fonts/${name}.${createHash('md5').update(content).digest('hex')}.woff2` };
}

/** A file for each alphabet of each font. A browser fetches one only when the page shows a letter of it. */
export function buildFonts(webDirectory: string): void {
  mkdirSync(join(webDirectory, 'fonts'));
  const rules = Object.values(FACES).flatMap((face) =>
    Object.entries(face.alphabets).map(([alphabet, range]) => {
      const { content, path } = fontFile(face, alphabet);
      writeFileSync(join(webDirectory, path), content);
      return `@font-face { font-family: ${face.family}; font-display: swap; src: url(${path}); unicode-range: ${range} }`;
    }),
  );
  writeFileSync(join(webDirectory, 'fonts.css'), rules.join('\n'));
}
