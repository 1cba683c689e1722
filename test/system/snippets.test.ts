import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { SNIPPETS } from '@/domain/devices/snippets';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

const AWKWARD_KEYS = [
  "o'clock",
  'say "hi"',
  '$(echo x) `echo y` $HOME !!',
  'back\\slash\\',
  'two\nlines',
  'température 🌡',
  '??/ %s {0}',
];

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const RUNNERS = {
  curl: async (code: string) => (await promisify(execFile)('sh', ['-c', code])).stdout,
  async Python(code: string) {
    const program = spawn('python3', ['-c', code], { stdio: ['ignore', 'pipe', 'inherit'] });
    const [line] = await Promise.race([once(createInterface(program.stdout), 'line'), once(program, 'exit')]);
    program.kill();
    // A refusal is printed after its status.
    return String(line).replace(/^\d+ /, '');
  },
};

async function run(name: keyof typeof RUNNERS, device) {
  return JSON.parse(await RUNNERS[name](SNIPPETS[name]({ serverUrl: server.url, key: device.key, device })));
}

test.each(Object.keys(RUNNERS))('the %s snippet runs as it is, and keys stay text', async (name) => {
  const device = await addDevice(admin, { channels: AWKWARD_KEYS.map((key) => ({ key })) });
  expect(await run(name, device)).toMatchObject({ accepted: AWKWARD_KEYS.length, rejected: [] });
  expect((await admin.get(`/devices/${device.id}`)).channels).toMatchObject(
    AWKWARD_KEYS.map((key) => ({ key, last_value: 0 })),
  );
});

test.each(Object.keys(RUNNERS))('the %s snippet gives a meter no count', async (name) => {
  const device = await addDevice(admin, { channels: [{ key: 'total', kind: 'counter' }] });
  expect(await run(name, device)).toMatchObject({ accepted: 0 });
  expect(await admin.get(`/devices/${device.id}`)).toMatchObject({ status: 'ok', channels: [{ last_value: null }] });
});

test("every template's example is accepted and breaks none of its rules", async () => {
  for (const { channels, rules } of BUILT_IN_TEMPLATES) {
    const device = await addDevice(admin, { channels, rules: rules.map((rule) => ({ ...rule, duration_s: 0 })) });
    const accepted = channels.filter(({ kind }) => kind !== 'counter').length;
    expect(await run('curl', device)).toMatchObject({ accepted, rejected: [] });
  }
  expect((await admin.get('/alerts')).items).toEqual([]);
});
