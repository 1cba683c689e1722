import { join } from 'node:path';

import { readSettings, type Environment } from '@/api/platform/settings';
import { workerScripts } from '@/api/platform/threads';
import { startServer, type RunningServer, type ServerOptions } from '@/api/server';

workerScripts.folder = join(__dirname, '../dist/server');

/** The real server, run from its source, with the built threads and web app. */
export function startFromSource(
  environment: Environment,
  options: Partial<ServerOptions> = {},
): Promise<RunningServer> {
  return startServer({
    settings: readSettings(environment),
    adapters: {},
    webDirectory: join(__dirname, '../dist/web'),
    ...options,
  });
}
