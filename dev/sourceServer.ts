import { join } from 'node:path';

import { readSettings, type Environment } from '@/api/platform/settings';
import { threadDefaults } from '@/api/platform/threads';
import { startServer, type RunningServer, type ServerOptions } from '@/api/server';

threadDefaults.execArgv = ['--require', 'tsx/cjs'];

/** The real server, run from its source and serving the built web app. */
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
