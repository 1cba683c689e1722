import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { omitBy } from 'es-toolkit';

export const BUILT_COMMAND = join(__dirname, '../dist/server/lapwing.js');
const START_WITHIN_MS = 90_000;

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** The end of what it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function answers(url: string): Promise<boolean> {
  const { protocol, hostname, port } = new URL(url);
  try {
    if (protocol === 'http:') return (await fetch(url)).ok;
    const socket = connect(Number(port), hostname);
    await once(socket, 'connect');
    socket.destroy();
    return true;
  } catch {
    return false;
  }
}

/** Starts a program and waits until `readyUrl` answers. It does not outlive this process. */
export async function startProcess(
  command: string,
  args: string[],
  readyUrl: string,
  options: SpawnOptions = {},
): Promise<ServerProcess> {
  const child = spawn(command, args, { cwd: tmpdir(), ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let ended = false;
  const note = (text: unknown): void => {
    output = (output + String(text)).slice(-20_000);
  };
  const kill = (): boolean => child.kill('SIGKILL');
  for (const stream of [child.stdout, child.stderr]) stream.on('data', note);
  process.once('exit', kill);
  const closed = new Promise((resolve) => child.on('error', note).once('close', resolve)).then(() => {
    ended = true;
    process.off('exit', kill);
  });
  for (const deadline = Date.now() + START_WITHIN_MS; !(await answers(readyUrl)); await sleep(30)) {
    if (!ended && Date.now() < deadline) continue;
    kill();
    throw new Error(`${command} did not start:\n${output}`);
  }
  return {
    url: new URL(readyUrl).origin,
    child,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return closed;
    },
  };
}

/** This process's environment without Lapwing's settings, so that nothing here touches a real database or mail server. */
export function environmentWith(settings: Record<string, string>): NodeJS.ProcessEnv {
  const isSetting = (_value: unknown, name: string | number): boolean =>
    /^(LAPWING_|DATABASE_URL$|PORT$)/.test(String(name));
  return { ...omitBy(process.env, isSetting), ...settings } as NodeJS.ProcessEnv;
}

/** The built server as a process of its own. */
export async function startBuiltServer(
  settings: Record<string, string>,
  command = BUILT_COMMAND,
): Promise<ServerProcess> {
  const port = settings.PORT ?? String(await freePort());
  return startProcess(process.execPath, [command, 'serve'], `http://127.0.0.1:${port}/healthz`, {
    env: environmentWith({ ...settings, PORT: port }),
  });
}
