import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateImageAsync } from '@expo/image-utils';

import { PALETTES } from '@/constants/theme';

import { description } from '../package.json';

const GROUND = PALETTES.dark.background;

/** Android cuts a maskable icon to a shape of its own, so that one has more room around the mark. */
const ICONS = [
  { purpose: 'any', size: 192, image: 'assets/images/icon.png' },
  { purpose: 'any', size: 512, image: 'assets/images/icon.png' },
  { purpose: 'maskable', size: 512, image: 'assets/images/mark.png' },
];

/** What a browser needs to put the app on a home screen. */
export async function buildManifest(webDirectory: string): Promise<void> {
  mkdirSync(join(webDirectory, 'icons'));
  const icons = [];
  for (const { purpose, size, image } of ICONS) {
    const { source } = await generateImageAsync(
      { projectRoot: '.' },
      { src: image, width: size, height: size, resizeMode: 'contain', backgroundColor: GROUND },
    );
    const src = `icons/${purpose}-${size}.png`;
    writeFileSync(join(webDirectory, src), source);
    icons.push({ src, sizes: `${size}x${size}`, type: 'image/png', purpose });
  }
  const manifest = {
    name: 'Lapwing',
    description,
    id: '/app/',
    start_url: '/app/',
    display: 'standalone',
    background_color: GROUND,
    theme_color: GROUND,
    icons,
  };
  writeFileSync(join(webDirectory, 'manifest.webmanifest'), JSON.stringify(manifest));
}
