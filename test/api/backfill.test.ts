import { backfill, undoBackfill } from '@/api/ingest/backfill';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { alertsOf } from '../support/alerts';
import { newAdmin } from '../support/people';
import { evenly, rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

async function watchedProbe() {
  const device = await addDevice(admin);
  const rule = { condition: 'below', threshold: 20, duration_s: 0, severity: 'critical' };
  await admin.post('/rules', { ...rule, device_id: device.id, channel_id: device.channels[0].id });
  return device;
}

function importTo(device, points, undoId = device.id) {
  const readings = points.map((point) => ({ ...point, slot: 0 }));
  return server.services.database.write((tx) => backfill(tx, device.id, readings, undoId));
}

async function undo(undoId) {
  while (await server.services.database.write((tx) => undoBackfill(tx, undoId)));
}

const valuesOf = async (device) => (await rawReadings(admin, device.channels[0].id)).map(({ value }) => value);

test('history wakes no device and no alert, and importing it again adds nothing', async () => {
  const device = await watchedProbe();
  const before = await admin.get(`/devices/${device.id}`);
  const dry = evenly(server.now(), MINUTE, 100, () => 5);
  expect((await importTo(device, [...dry, dry[0]])).duplicates).toBe(1);
  expect(await importTo(device, dry, 'again')).toEqual({ added: [], duplicates: 100 });
  await server.advance(SECOND);

  const { status, last_seen_at, channels } = before;
  expect(await admin.get(`/devices/${device.id}`)).toMatchObject({ status, last_seen_at, channels });
  expect(await alertsOf(admin, device)).toEqual([]);
  expect(await rawReadings(admin, device.channels[0].id)).toEqual(dry);
});

test.each([
  ['before', 30 * SECOND, { accepted: 1, duplicates: 0 }],
  ['at the same time as', 0, { accepted: 0, duplicates: 1 }],
])('a live reading dated %s the newest imported one is still judged', async (_name, earlier, answer) => {
  const device = await watchedProbe();
  await importTo(device, [{ ts: server.now(), value: 5 }]);
  const ts = server.now() - earlier;
  expect(await device.report({ moisture: 5 }, ts)).toMatchObject(answer);
  expect(await admin.get(`/devices/${device.id}`)).toMatchObject({
    status: 'alarm',
    channels: [{ last_value: 5, last_at: toIso(ts) }],
  });
});

test('undoing an import leaves what was there before, and what the device has sent since', async () => {
  const device = await addDevice(admin);
  const at = (hoursAgo: number) => server.now() - hoursAgo * HOUR;
  await device.report({ moisture: 31 }, at(4));
  await importTo(
    device,
    [4, 3, 2].map((hours) => ({ ts: at(hours), value: 40 + hours })),
  );
  await device.report({ moisture: 42 }, at(2));
  await device.report({ moisture: 33 }, at(1));
  expect(await valuesOf(device)).toEqual([31, 43, 42, 33]);
  await undo(device.id);
  expect(await valuesOf(device)).toEqual([31, 42, 33]);
});

test('an import to several devices is undone though one of them has been deleted', async () => {
  const devices = [await addDevice(admin), await addDevice(admin), await addDevice(admin)];
  for (const device of devices) await importTo(device, evenly(server.now(), HOUR, 3000), 'stations');
  await admin.delete(`/devices/${devices[1].id}`);
  await undo('stations');
  expect([await valuesOf(devices[0]), await valuesOf(devices[2])]).toEqual([[], []]);
});

test('an import is undone though its channel has been merged into another that it also filled', async () => {
  const channels = ['depth', 'level'].map((key) => ({ key, label: key, unit: 'm' }));
  const device = await addDevice(admin, { channels });
  const [source, target] = device.channels.map(({ id }) => id);
  await device.report({ depth: 7 }, server.now() - 90 * SECOND);
  await device.report({ level: 8 }, server.now() - 30 * SECOND);
  const history = evenly(server.now(), MINUTE, 12_000, () => 5);
  await importTo(device, history);
  const overlap = history.slice(-10).map((point) => ({ ...point, slot: 1 }));
  await server.services.database.write((tx) => backfill(tx, device.id, overlap, device.id));

  await admin.post(`/channels/${source}/merge`, { into: target });
  await server.advance(SECOND);
  expect(await rawReadings(admin, target)).toHaveLength(12_002);
  await undo(device.id);
  expect((await rawReadings(admin, target)).map(({ value }) => value)).toEqual([7, 8]);
});

test('an import can be undone for 30 days', async () => {
  const devices = [await addDevice(admin), await addDevice(admin)];
  for (const device of devices) await importTo(device, [{ ts: server.now(), value: 25 }]);
  for (const [index, wait] of [29 * DAY, 2 * DAY].entries()) {
    await server.advance(wait);
    await undo(devices[index].id);
    expect(await valuesOf(devices[index])).toEqual([[], [25]][index]);
  }
});
