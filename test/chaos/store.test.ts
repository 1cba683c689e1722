import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { chunk, range, sumBy } from 'es-toolkit';

import { BUILT_COMMAND, environmentWith, freePort } from '@/dev/processes';
import { askStorage } from '@/dev/storage';
import { channelIdOf } from '@/domain/devices/channelId';
import { DAY, MINUTE, toIso } from '@/domain/time';

import { addOldReadings, OLD_RELEASE, oldReading } from '../support/oldReadings';
import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { rawReadings } from '../support/readings';
import { factsOf, openRelease, storageOfRelease } from '../support/releases';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const KILLS = 8;
jest.setTimeout(10 * MINUTE);

/** The readings come from the blocks, and their total from the summaries where those are built. */
async function expectStored(admin, channelId: string, expected) {
  const period = `from=${toIso(expected[0].ts)}&to=${toIso(expected.at(-1).ts + 1)}`;
  const stored = await rawReadings(admin, channelId, period);
  expect(stored.length).toBe(expected.length);
  expect(stored.find(({ ts, value }, row) => ts !== expected[row].ts || value !== expected[row].value)).toBeUndefined();
  const { points } = await admin.get(`/channels/${channelId}/readings?${period}&agg=sum&bucket=86400`);
  expect(sumBy(points, ({ value }) => value)).toBe(sumBy(expected, ({ value }) => value));
}

test('kill -9 while blocks are sealed, split by late readings and summarised loses and doubles nothing', async () => {
  const server = stopAfter(await spawnTestServer());
  const admin = await newAdmin(server);
  const device = await addDevice(admin);
  const first = Date.now() - 3000 * DAY;
  const sent = [];
  let stopping = false;
  async function sendBacklog() {
    while (!stopping) {
      const readings = range(sent.length, sent.length + 3000).map((index) => ({
        channel: 'moisture',
        ts: first + index * MINUTE,
        value: (index % 701) / 8,
      }));
      const late = readings.filter((_reading, index) => index % 30 === 0);
      for (const batch of [readings.filter((_reading, index) => index % 30 > 0), ...chunk(late, 25)])
        await eventually(async () => assert.equal((await device.send({ readings: batch })).status, 200), MINUTE);
      sent.push(...readings);
    }
  }
  const sending = sendBacklog();
  for (const round of range(KILLS)) {
    const enough = sent.length + 12_000;
    await eventually(() => assert(sent.length >= enough), MINUTE);
    await sleep(round * 137);
    await server.kill();
    await server.start();
  }
  stopping = true;
  await sending;
  const summaries = () => askStorage(server.env, 'select start from reading_summaries');
  await eventually(async () => expect(await summaries()).not.toEqual([]), MINUTE);
  await expectStored(admin, device.channels[0].id, sent);
});

test('kill -9 while a database of 0.1 is converted loses and doubles nothing', async () => {
  const [slots, each] = [[0, 1], 300_000];
  const storage = await storageOfRelease(OLD_RELEASE);
  for (const slot of slots) await addOldReadings(storage.env, slot, each);
  const unconverted = async () => Number((await askStorage(storage.env, 'select count(*) as n from readings'))[0].n);
  const env = environmentWith({ ...storage.env, PORT: String(await freePort()) });

  const leftAtKills = [];
  for (const round of range(1, KILLS + 1)) {
    // A server that is still converting does not answer yet, so it is watched through its database.
    const child = spawn(process.execPath, [BUILT_COMMAND, 'serve'], {
      env,
      cwd: env.LAPWING_DATA_DIR,
      stdio: 'ignore',
    });
    const closed = once(child, 'close');
    const mark = slots.length * each * (1 - round / KILLS);
    await eventually(async () => assert((await unconverted()) <= mark), MINUTE).finally(() => child.kill('SIGKILL'));
    await closed;
    leftAtKills.push(await unconverted());
  }
  expect(leftAtKills.filter((left) => left > 0).length).toBeGreaterThanOrEqual(KILLS / 2);

  const { admin } = stopAfter(await openRelease(OLD_RELEASE, storage));
  const expected = range(each).map(oldReading).reverse();
  for (const slot of slots) await expectStored(admin, channelIdOf(factsOf(OLD_RELEASE).ids.device, slot), expected);
});
