import fs from 'node:fs/promises';
import { join } from 'node:path';

import { delay, range, sortBy } from 'es-toolkit';
import { Client as Postgres } from 'pg';

import { backfill } from '@/api/ingest/backfill';
import { restore } from '@/api/operations/transfers';
import { locationOf } from '@/api/platform/database/open';
import { readTail } from '@/api/readings/tail';
import { Client } from '@/dev/client';
import { startFromSource } from '@/dev/sourceServer';
import { askStorage, bytesOnDisk, changeStorage } from '@/dev/storage';
import { channelIdOf } from '@/domain/devices/channelId';
import { MINUTE, toIso } from '@/domain/time';

import { addOldReadings, OLD_END, OLD_RELEASE, oldReading } from '../support/oldReadings';
import { rawReadings } from '../support/readings';
import { factsOf, openRelease, storageOfRelease } from '../support/releases';
import { stopAfter } from '../support/stopAfter';
import { emptyStorage, POSTGRES_URL } from '../support/storage';

const onPostgres = POSTGRES_URL ? test : test.skip;
const { ids } = factsOf(OLD_RELEASE);
const channelId = channelIdOf(ids.device, 0);
const AWKWARD = [0.1 + 0.2, Math.fround(21.3), Math.PI, 1e100, -1e-100, 2 ** 53 + 2, 48_210.125];

/** Every reading of every channel, from the rows and the tails of 0.1. */
async function oldContents(env) {
  const rows = await askStorage(env, 'select * from readings');
  const devices = await askStorage(env, 'select * from devices join device_states on device_id = id');
  return devices.flatMap(({ id, no, channels, tail }) =>
    JSON.parse(channels).map(({ slot }) => {
      const stored = rows.filter(({ series }) => Number(series) === no * 65_536 + slot);
      const recent = readTail(tail).filter((reading) => reading.slot === slot);
      const readings = [...stored, ...recent].map(({ ts, value }) => ({ ts: Number(ts), value }));
      return { id: channelIdOf(id, slot), readings: sortBy(readings, ['ts']) };
    }),
  );
}

async function addAwkwardReadings(env) {
  const series = await addOldReadings(env, 0, 9000);
  const rows = AWKWARD.map((value, index) => `(${series}, ${OLD_END + index}, ${value})`);
  await changeStorage(env, `insert into readings values ${rows.join()}`);
}

async function expectContents(admin, channels) {
  expect(channels.flatMap(({ readings }) => readings).length).toBeGreaterThan(9000 + AWKWARD.length);
  for (const { id, readings } of channels) expect(await rawReadings(admin, id)).toEqual(readings);
}

test('a database of 0.1 gives back every reading bit for bit', async () => {
  const storage = await storageOfRelease(OLD_RELEASE);
  await addAwkwardReadings(storage.env);
  const channels = await oldContents(storage.env);
  await expectContents(stopAfter(await openRelease(OLD_RELEASE, storage)).admin, channels);
});

test('so does a backup of 0.1', async () => {
  const [backup, storage] = [await storageOfRelease(OLD_RELEASE, ''), await emptyStorage()];
  stopAfter({ stop: backup.remove });
  await addAwkwardReadings(backup.env);
  const { LAPWING_DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = storage.env;
  const file = join(backup.env.LAPWING_DATA_DIR, 'lapwing.sqlite');
  await restore(file, locationOf({ dataDir, databaseUrl }), dataDir, { onProgress() {} });
  await expectContents(stopAfter(await openRelease(OLD_RELEASE, storage)).admin, await oldContents(backup.env));
});

test("the old rows go, a deleted device's too, and their space is given back", async () => {
  const storage = await storageOfRelease(OLD_RELEASE);
  const empty = await bytesOnDisk(storage.env);
  await addOldReadings(storage.env, 0, 100_000);
  await changeStorage(
    storage.env,
    `insert into readings select ${999 * 65_536}, ts, value from readings where ts < ${OLD_END} limit 9000`,
  );
  const full = await bytesOnDisk(storage.env);
  stopAfter(await openRelease(OLD_RELEASE, storage));
  expect(await askStorage(storage.env, 'select series from readings union select series from summaries')).toEqual([]);
  expect((await bytesOnDisk(storage.env)) - empty).toBeLessThan((full - empty) / 5);
});

onPostgres('the space is given back although another database of the server had a write open meanwhile', async () => {
  const storage = await storageOfRelease(OLD_RELEASE);
  await addOldReadings(storage.env, 0, 10_000);
  const neighbour = new Postgres(POSTGRES_URL);
  await neighbour.connect();
  await neighbour.query('begin; select pg_current_xact_id()');
  const opening = openRelease(OLD_RELEASE, storage);
  while ((await askStorage(storage.env, 'select series from readings limit 1')).length > 0) await delay(50);
  await Promise.race([opening, delay(2000)]);
  await neighbour.end();
  stopAfter(await opening);
  expect(await askStorage(storage.env, "select pg_relation_size('readings') as bytes")).toEqual([{ bytes: '0' }]);
});

describe('half way through', () => {
  let server, admin;
  beforeEach(async () => {
    const storage = await storageOfRelease(OLD_RELEASE);
    ({ server, admin } = stopAfter(await openRelease(OLD_RELEASE, storage)));
    const series = await addOldReadings(storage.env, 0, 100);
    await changeStorage(
      storage.env,
      `insert into unconverted_series values (${series}, '${ids.device}', 'UTC', ${OLD_END})`,
    );
  });

  test('what needs the older readings is refused rather than done without them', async () => {
    const refusal = { status: 503, body: { message: expect.stringMatching(/still being converted/) } };
    expect(await admin.send('GET', `/channels/${channelId}/raw`)).toMatchObject(refusal);
    const period = { from: toIso(oldReading(99).ts), to: toIso(server.now()) };
    const request = { channel_ids: [channelId], format: 'csv', ...period };
    expect(await admin.send('POST', '/exports', request)).toMatchObject(refusal);
    const into = channelIdOf(ids.device, 1);
    expect(await admin.send('POST', `/channels/${channelId}/merge`, { into })).toMatchObject(refusal);
    const imported = server.services.database.write((tx) => backfill(tx, ids.device, [{ slot: 0, ...oldReading(5) }]));
    await expect(imported).rejects.toMatchObject({ status: 503 });
    expect(await rawReadings(admin, channelId, `from=${toIso(OLD_END)}`)).not.toEqual([]);
  });

  test('a reading that is sent again with another value ends up as it was first sent', async () => {
    const gateway = new Client(server.url, (await admin.post(`/devices/${ids.device}/key`)).key);
    await gateway.post('/ingest', { values: { moisture: 77 }, ts: oldReading(5).ts });
    await server.restart();
    expect(await rawReadings(admin, channelId, `to=${toIso(OLD_END)}`)).toEqual(range(100).map(oldReading).reverse());
  });

  test('a device that is deleted leaves no readings behind', async () => {
    await admin.delete(`/devices/${ids.device}`);
    await server.settle();
    await server.restart();
    await server.advance(2 * MINUTE);
    const { read } = server.services.database;
    expect(await read.selectFrom('readings').selectAll().execute()).toEqual([]);
    expect(await read.selectFrom('reading_blocks').select('series').execute()).toEqual([]);
  });
});

test('with too little free space a SQLite database is left as 0.1 can open it', async () => {
  const storage = await storageOfRelease(OLD_RELEASE, '');
  stopAfter({ stop: storage.remove });
  jest.spyOn(fs, 'statfs').mockResolvedValueOnce({ bavail: 1, bsize: 4096 });
  await expect(startFromSource(storage.env)).rejects.toThrow(/needs \d+ MB more free space/);
  expect(await askStorage(storage.env, 'select name from kysely_migration')).toHaveLength(10);
});
