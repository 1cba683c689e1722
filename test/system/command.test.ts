import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { range, sumBy } from 'es-toolkit';

import { Client } from '@/dev/client';
import { freePort, startBuiltServer } from '@/dev/processes';
import { changeStorage } from '@/dev/storage';
import { version } from '@/package.json';

import { newAdmin } from '../support/people';
import { runCommand, spawnTestServer } from '../support/process';
import { contentsOf, emptyStorage, POSTGRES_URL } from '../support/storage';
import { addDevice } from '../support/things';
import { startTraffic } from '../support/traffic';

const METRICS_TOKEN = 'a-token-for-the-metrics';
const folder = mkdtempSync(join(tmpdir(), 'lapwing-command-'));
let server, admin;
beforeAll(async () => {
  server = await spawnTestServer({ LAPWING_METRICS_TOKEN: METRICS_TOKEN });
  admin = await newAdmin(server);
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

async function expectRefusal(args, settings, message) {
  const { code, stderr } = await runCommand(args, { LAPWING_DATA_DIR: join(folder, 'scratch'), ...settings });
  expect({ code, lines: stderr.trim().split('\n') }).toEqual({ code: 1, lines: [expect.stringMatching(message)] });
}

test('it tells its version and commands', async () => {
  expect((await runCommand(['--version'])).stdout.trim()).toBe(version);
  expect((await runCommand(['--help'])).stdout).toMatch(/serve.*backup.*restore.*move-to-postgres.*reset-password/s);
});

test('a wrong setting, a busy port or a newer database stops it with one line', async () => {
  await expectRefusal(['serve'], { PORT: 'eighty' }, /PORT must be a number/);
  await expectRefusal(['serve'], { LAPWING_WEBHOOK_ALLOW: 'everything' }, /LAPWING_WEBHOOK_ALLOW must list ranges/);
  await expectRefusal(['serve'], { LAPWING_HOST: '0.0.0.0' }, /LAPWING_PUBLIC_URL is needed/);
  await expectRefusal(
    ['serve'],
    { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/none` },
    /DATABASE_URL.*ECONNREFUSED/,
  );
  await expectRefusal(['serve'], { PORT: server.env.PORT }, /already in use/);
  const mqttOnBusyPort = { PORT: String(await freePort()), LAPWING_MQTT_PORT: server.env.PORT };
  await expectRefusal(['serve'], mqttOnBusyPort, /already in use.*LAPWING_MQTT_PORT/);
  new Sqlite(join(folder, 'scratch/lapwing.sqlite'))
    .exec("insert into kysely_migration values ('999-later', '2099-01-01')")
    .close();
  await expectRefusal(['serve'], {}, /newer release/);
});

test('a second server on one SQLite file is refused', async () => {
  const settings = { LAPWING_DATA_DIR: join(folder, 'taken') };
  const first = await startBuiltServer(settings);
  await expectRefusal(['serve'], { ...settings, PORT: String(await freePort()) }, /server is using/);
  await first.stop();
  expect(first.child.exitCode).toBe(0);
});

test('compact shrinks a SQLite file once its server has stopped, and changes no data', async () => {
  const settings = { LAPWING_DATA_DIR: join(folder, 'roomy'), DATABASE_URL: '' };
  const running = await startBuiltServer(settings);
  await newAdmin(running);
  await expectRefusal(['compact'], settings, /server is using/);
  await running.stop();
  await changeStorage(settings, 'create table filler as select zeroblob(20000000); drop table filler');
  const file = join(settings.LAPWING_DATA_DIR, 'lapwing.sqlite');
  const contents = contentsOf(file);
  expect((await runCommand(['compact'], settings)).stdout).toMatch(/^Compacted from 2\d MB to \d MB/);
  expect(contentsOf(file)).toEqual(contents);
});

test('reset-password signs the account out and prints a password that works', async () => {
  const person = await newAdmin(server);
  const password = (await runCommand(['reset-password', person.email], server.env)).stdout.trim().split(' ').at(-1);
  expect((await person.send('GET', '/me')).status).toBe(401);
  expect((await person.send('POST', '/auth/login', { email: person.email, password })).status).toBe(200);
  await expectRefusal(['reset-password', 'nobody@example.test'], server.env, /No account/);
});

test('metrics need their token', async () => {
  await (await addDevice(admin)).report({ moisture: 20, other: null });
  expect((await admin.send('GET', '/metrics')).status).toBe(401);
  expect(String(await new Client(server.url, METRICS_TOKEN).get('/metrics'))).toMatch(
    /^lapwing_readings_total{outcome="rejected"} 1$/m,
  );
});

test('a backup taken under load restores to equal data, and never over other data unasked', async () => {
  const traffic = startTraffic([server.url], await Promise.all(range(4).map(() => addDevice(admin))));
  await traffic.flowing();
  const [backup, again, damaged] = ['backup', 'again', 'damaged'].map((name) => join(folder, name));
  const acknowledged = traffic.acknowledged.reduce((sum, count) => sum + count);
  expect((await runCommand(['backup', backup], server.env)).code).toBe(0);
  await traffic.stopAndVerify(admin);
  const saved = contentsOf(backup);
  const inBlocks = sumBy(saved.reading_blocks, (row) => JSON.parse(row).count);
  expect(inBlocks + saved.device_states.length * 64).toBeGreaterThanOrEqual(acknowledged);

  const target = await emptyStorage();
  expect((await runCommand(['restore', backup], target.env)).stdout).toMatch(/counts match/);
  await expectRefusal(['restore', backup], target.env, /--replace/);
  writeFileSync(damaged, readFileSync(backup).subarray(0, 50_000));
  await expectRefusal(['restore', damaged, '--replace'], target.env, /damaged/);
  expect((await runCommand(['restore', backup, '--replace'], target.env)).code).toBe(0);
  await runCommand(['backup', again], target.env);
  const counters = saved.counters.map((row) => (row.includes('restored_at') ? expect.not.stringContaining(row) : row));
  expect(contentsOf(again)).toEqual({ ...saved, counters });
  await expectRefusal(['backup', again], target.env, /already exists/);
  await target.remove();
});

test('a backup of a folder without data is refused', async () => {
  await expectRefusal(['backup', join(folder, 'empty')], { LAPWING_DATA_DIR: join(folder, 'mistyped') }, /no database/);
  expect(existsSync(join(folder, 'empty'))).toBe(false);
});

(POSTGRES_URL ? test : test.skip)('move-to-postgres carries over every account, key and reading', async () => {
  const target = await emptyStorage();
  const settings = { ...target.env, PORT: String(await freePort()) };
  const small = await startBuiltServer({ ...settings, DATABASE_URL: '' });
  const owner = await newAdmin(small);
  const traffic = startTraffic([small.url], [await addDevice(owner), await addDevice(owner)]);
  await traffic.flowing();
  await expectRefusal(['move-to-postgres'], settings, /Stop it first/);
  await small.stop();
  expect((await runCommand(['move-to-postgres'], settings)).stdout).toMatch(/reading_blocks: .*counts match/s);
  const large = await startBuiltServer(settings);
  await traffic.flowing();
  await traffic.stopAndVerify(owner);
  await large.stop();
  await target.remove();
});
