import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { Client } from '@/dev/client';
import { BUILT_COMMAND, environmentWith, freePort, startProcess } from '@/dev/processes';

import { exampleUnder } from '../support/docs';
import { stopAfter } from '../support/stopAfter';
import { eventually } from '../support/waiting';

const unit = exampleUnder('operating/installing.md', 'Run it under systemd');
const folder = mkdtempSync(join(tmpdir(), 'lapwing-systemd-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('systemd finds no fault in the documented unit, which waits for the network and never gives up', () => {
  const file = join(folder, 'lapwing.service');
  writeFileSync(file, unit);
  // A misspelt or misplaced key is only a warning.
  const verdict = spawnSync('systemd-analyze', ['verify', '--recursive-errors=no', file], { encoding: 'utf8' });
  expect(verdict).toMatchObject({ status: 0, stderr: '' });
  expect(unit.split('\n')).toEqual(expect.arrayContaining(['Wants=network-online.target', 'StartLimitIntervalSec=0']));
});

test("with a copy of .env.example, the unit's command keeps its own folder and prints the first account's link", async () => {
  const stateFolder = join(folder, 'state');
  const [command, ...args] = /^ExecStart=(.*)/m
    .exec(unit)[1]
    .split(' ')
    .flatMap((word) =>
      word === 'lapwing' ? [process.execPath, BUILT_COMMAND] : word.replace('/var/lib/lapwing', stateFolder),
    );
  const env = environmentWith({
    ...parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8')),
    PORT: String(await freePort()),
    LAPWING_PUBLIC_URL: 'https://farm.example.test',
  });
  const server = stopAfter(
    await startProcess(command, args, `http://127.0.0.1:${env.PORT}/healthz`, { env, cwd: folder }),
  );
  expect([existsSync(stateFolder), existsSync(join(folder, 'data'))]).toEqual([true, false]);

  const token = await eventually(() => /https:\/\/farm\.example\.test\/app\/setup#(\S+)/.exec(server.output())[1]);
  await new Client(server.url).post('/auth/signup', {
    email: 'mara@example.test',
    password: randomUUID(),
    setup_token: token,
  });
});
