import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';

import { BUILT_COMMAND, environmentWith, freePort, startBuiltServer } from '@/dev/processes';

import { emptyStorage } from './storage';

/** The built server on empty storage, as a process that can be killed and started again on the same port. */
export async function spawnTestServer(settings: Record<string, string> = {}, command = BUILT_COMMAND) {
  const storage = await emptyStorage();
  const env = { ...storage.env, PORT: String(await freePort()), ...settings };
  let running = await startBuiltServer(env, command);
  return {
    url: running.url,
    env,
    output: () => running.output(),
    pid: () => running.child.pid,
    kill: (signal: NodeJS.Signals = 'SIGKILL') => running.stop(signal),
    async start() {
      running = await startBuiltServer(env, command);
    },
    async stop() {
      await running.stop();
      await storage.remove();
    },
  };
}

export function runCommand(args: string[], settings: Record<string, string> = {}) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(
      process.execPath,
      [BUILT_COMMAND, ...args],
      { cwd: tmpdir(), env: environmentWith(settings), timeout: 50_000 },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, stdout, stderr }),
    ),
  );
}
