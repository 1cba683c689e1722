import { range } from 'es-toolkit';
import { sql } from 'kysely';

import { ALL_TIME, NO_READINGS } from '@/api/readings/columns';
import { editHistory } from '@/api/readings/edit';
import { lockTails } from '@/api/readings/lock';
import { seriesOf } from '@/api/readings/series';
import { Client } from '@/dev/client';
import { HOUR, SECOND } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { listen } from '../support/live';
import { newAdmin } from '../support/people';
import { rawReadings, storedChannel } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const METRICS_TOKEN = 'a-token-for-the-metrics';

let server, admin;
const metrics = async () => String(await new Client(server.url, METRICS_TOKEN).get('/metrics'));

beforeAll(async () => {
  server = await startTestServer({ env: { LAPWING_METRICS_TOKEN: METRICS_TOKEN, LAPWING_LOG_LEVEL: 'silent' } });
  admin = await newAdmin(server);
  await (await addDevice(admin)).report({ moisture: 30 });
  expect(await metrics()).toContain('\nlapwing_ingest_thread 0');
});
afterAll(() => server.stop());

beforeEach(async () => {
  const logger = await addDevice(admin);
  const readings = range(2000).map((index) => ({ channel: 'moisture', value: 30, ts: server.now() - HOUR + index }));
  await eventually(async () => {
    await logger.send({ readings });
    expect(await metrics()).toContain('\nlapwing_ingest_thread 1');
  }, 120_000);
});

test('on a busy server, readings follow edited rules, and reach alerts and sockets', async () => {
  const device = await addDevice(admin);
  const live = await listen(admin);
  expect(await device.report({ moisture: 10 }, server.now() - SECOND)).toMatchObject({ accepted: 1 });
  const rule = await addRule(admin, device, { threshold: 5, notify: [] });
  await admin.patch(`/rules/${rule.id}`, { threshold: 9 });
  expect(await device.report({ moisture: 8, battery: 3.6 }, server.now())).toMatchObject({ accepted: 2 });
  expect(await device.report({ moisture: 8 }, server.now())).toMatchObject({ accepted: 0, duplicates: 1 });

  expect(await alertsOf(admin, device)).toMatchObject([{ value: 8, state: 'active' }]);
  await eventually(() =>
    expect(live.upserts('states').findLast(({ id }) => id === device.id)).toMatchObject({
      status: 'alarm',
      values: [8, 3.6],
    }),
  );
});

test('readings and edits that come at once are all stored', async () => {
  const device = await addDevice(admin);
  await Promise.all(
    range(40).flatMap((index) => [
      device.report({ moisture: index }, server.now() - (40 - index) * SECOND),
      admin.post('/projects', { name: `Project ${index}` }),
    ]),
  );
  expect(await admin.get(`/channels/${device.channels[0].id}/stats`)).toMatchObject({ count: 40, min: 0, max: 39 });
  expect((await admin.get('/projects')).items).toHaveLength(40);
});

test('what is done to a device between two of its readings is not undone by the second', async () => {
  const device = await addDevice(admin);
  await addRule(admin, device, { threshold: 9, notify: [] });
  const [first, second, third] = [3, 2, 1].map((ago) => server.now() - ago * SECOND);
  await device.report({ moisture: 8 }, first);
  const [alert] = await alertsOf(admin, device);
  await admin.post(`/alerts/${alert.id}/resolve`);
  await device.report({ moisture: 7 }, second);
  expect((await alertsOf(admin, device)).map(({ state }) => state).sort()).toEqual(['active', 'resolved']);

  // The store's own jobs change a tail without saving the rest of the state.
  const { device_no: no, slot } = await storedChannel(server, device);
  await server.services.database.write(async (tx) => {
    const series = seriesOf({ device_no: no, slot });
    const devices = await lockTails(tx, [{ device_id: device.id, series, timezone: 'UTC' }]);
    await editHistory(tx, devices.get(device.id), slot, ALL_TIME, () => NO_READINGS);
  });
  await device.report({ moisture: 6 }, third);
  expect(await rawReadings(admin, device.channels[0].id)).toEqual([{ ts: third, value: 6 }]);
});

test('a bad key, a bad message and one that the database refuses cost the others nothing', async () => {
  const [first, twin, other] = [await addDevice(admin), await addDevice(admin), await addDevice(admin)];
  const post = async (key, body) => (await new Client(server.url).send('POST', `/ingest/k/${key}`, body)).status;
  await server.services.database.write((tx) =>
    sql`create unique index refusal on last_messages (detail)`.execute(tx.db),
  );
  expect(await post(first.key, { moisture: 1 })).toBe(200);
  expect(
    await Promise.all([
      post('lwd_wrong', { moisture: 1 }),
      post(other.key, 'nonsense'),
      post(twin.key, { moisture: 1 }),
      post(other.key, { moisture: 2 }),
    ]),
  ).toEqual([401, 400, 503, 200]);
  expect(await post(twin.key, { moisture: 3 })).toBe(200);
  expect((await rawReadings(admin, twin.channels[0].id)).map(({ value }) => value)).toEqual([3]);
});
