import { createHash, randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { spawnTestServer } from './process';

/** Outside the checkout, so that a package which the release forgot to name is not found in ours. */
export const INSTALL_FOLDER = join(
  tmpdir(),
  `lapwing-installed-${createHash('sha256').update(__dirname).digest('hex').slice(0, 8)}`,
);

const COMMAND = resolve(process.env.TEST_COMMAND ?? join(INSTALL_FOLDER, 'node_modules/.bin/lapwing'));

/**
 * The server that `npm run install-release` installed from the tarball, on empty storage. With `startAt` its clock
 * starts there and runs on, and `setTime` moves it.
 */
export async function startInstalledServer({ env = {}, startAt = undefined as number | undefined } = {}) {
  const clockFile = join(tmpdir(), `lapwing-clock-${randomUUID()}`);
  function setTime(time: number) {
    writeFileSync(`${clockFile}.next`, String(time - Date.now()));
    renameSync(`${clockFile}.next`, clockFile);
  }
  setTime(startAt ?? Date.now());
  const clock = { TEST_CLOCK_FILE: clockFile, NODE_OPTIONS: `--require "${join(__dirname, 'movedClock.js')}"` };
  const server = await spawnTestServer({ ...env, ...(startAt !== undefined && clock) }, COMMAND);
  return { ...server, setTime, stop: () => server.stop().then(() => rmSync(clockFile)) };
}
