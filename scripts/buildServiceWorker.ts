import { join } from 'node:path';

import { partition } from 'es-toolkit';
import { build } from 'esbuild';

/** The app starts without the base map, home-screen icons, or fonts for other alphabets than Latin. */
const OPTIONAL_FILE = /^\/app\/(basemap|icons|fonts(?!.*-latin-\d))\//;

export async function buildServiceWorker(webDirectory: string, files: string[]): Promise<void> {
  const [optional, shell] = partition(
    files.map((file) => `/app/${file}`),
    (path) => OPTIONAL_FILE.test(path),
  );
  await build({
    entryPoints: ['app/offline/serviceWorker.ts'],
    outfile: join(webDirectory, 'service-worker.js'),
    bundle: true,
    define: {
      SHELL_FILES: JSON.stringify(shell),
      OPTIONAL_FILES: JSON.stringify(optional),
      BUILD_ID: JSON.stringify(String(Date.now())),
    },
  });
}
