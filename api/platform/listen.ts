import { once } from 'node:events';
import type { Server } from 'node:net';

import { StartupError } from './startupError';

/** `portSetting` is the setting that the operator must change if the port cannot be had. */
export async function listen(server: Server, host: string, port: number, portSetting: string): Promise<void> {
  await once(server.listen({ port, host, backlog: 4096 }), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop the other program or set ${portSetting}.`
        : `Cannot listen on ${host}:${port} (${error.code}). Check LAPWING_HOST and ${portSetting}.`,
    );
  });
}
