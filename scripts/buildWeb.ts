import { cpSync, readdirSync, statSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { buildFonts } from './buildFonts';
import { buildManifest } from './buildManifest';
import { BASE_MAP_FOLDER } from './buildMap';
import { buildServiceWorker } from './buildServiceWorker';
import { expoExport } from './expoExport';

export const WEB_FOLDER = 'dist/web';

const TEXT_FILE = /\.(css|html|js|json)$/;

function builtFiles(): string[] {
  return readdirSync(WEB_FOLDER, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(WEB_FOLDER, file)).isFile())
    .map((file) => file.replaceAll(sep, '/'));
}

/** Both ways, because browsers accept Brotli only over HTTPS. */
async function writeCompressed(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
}

export async function buildWeb(): Promise<void> {
  expoExport(WEB_FOLDER, ['--platform', 'web']);
  cpSync(BASE_MAP_FOLDER, join(WEB_FOLDER, 'basemap'), { recursive: true });
  buildFonts(WEB_FOLDER);
  await buildManifest(WEB_FOLDER);
  await buildServiceWorker(WEB_FOLDER, builtFiles());
  const texts = builtFiles().filter((file) => TEXT_FILE.test(file));
  await Promise.all(texts.map((file) => writeCompressed(join(WEB_FOLDER, file))));
}
