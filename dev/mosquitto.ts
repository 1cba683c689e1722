import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { freePort, startProcess, type ServerProcess } from './processes';

/** Debian's Mosquitto on loopback, with a queue as long as the manual advises. */
export async function startMosquitto(settings = ['allow_anonymous true'], port?: number): Promise<ServerProcess> {
  const url = `mqtt://127.0.0.1:${port ?? (await freePort())}`;
  const folder = mkdtempSync(join(tmpdir(), 'lapwing-mosquitto-'));
  const config = join(folder, 'mosquitto.conf');
  const basics = [`user ${userInfo().username}`, 'max_queued_messages 1000000', 'connection_messages false'];
  writeFileSync(config, [...basics, `listener ${new URL(url).port} 127.0.0.1`, ...settings, ''].join('\n'));
  try {
    return { ...(await startProcess('/usr/sbin/mosquitto', ['-c', config], url)), url };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
