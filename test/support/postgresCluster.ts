import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { freePort } from '@/dev/processes';

const NOBODY = 65_534;

/** PostgreSQL refuses to run as root. */
const run = (command: string, args: string[]) =>
  promisify(execFile)(command, args, { cwd: tmpdir(), ...(process.getuid() === 0 && { uid: NOBODY, gid: NOBODY }) });

/** A PostgreSQL that the test may stop. `initdb` and `pg_ctl` must be on the path. */
export async function startPostgresCluster() {
  const [folder, port] = [join(tmpdir(), `lapwing-postgres-${randomUUID()}`), await freePort()];
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run('pg_ctl', ['start', '-D', folder, '-l', join(folder, 'log'), '-o', options]),
    /** `immediate` is a crash: the next start replays the log. */
    halt: (mode: 'fast' | 'immediate') => run('pg_ctl', ['stop', '-D', folder, '-m', mode]),
    stop: () => cluster.halt('immediate').finally(() => rm(folder, { recursive: true })),
  };
  await run('initdb', ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync']);
  await cluster.start();
  return cluster;
}
