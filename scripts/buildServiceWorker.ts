import { readdirSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { partition } from 'es-toolkit';
import { build } from 'esbuild';

export async function buildServiceWorker(webDirectory: string): Promise<void> {
  const files = readdirSync(webDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(webDirectory, file)).isFile())
    .map((file) => `/app/${file.split(sep).join('/')}`);
  const [baseMap, shell] = partition(files, (file) => file.startsWith('/app/basemap/'));
  await build({
    entryPoints: ['app/offline/serviceWorker.ts'],
    outfile: join(webDirectory, 'service-worker.js'),
    bundle: true,
    define: {
      SHELL_FILES: JSON.stringify(shell),
      BASE_MAP_FILES: JSON.stringify(baseMap),
      BUILD_ID: JSON.stringify(String(Date.now())),
    },
  });
}
