import { range } from 'es-toolkit';

import { visibleChannels } from '@/api/fleet/channels';
import { ownScope } from '@/api/platform/scope';
import { countReadings, readPoints } from '@/api/readings/read';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin, station, air;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
  station = await addDevice(admin, { template_id: 'weather_station', channels: undefined });
  [air] = station.channels;
});

const edit = (changes) => admin.patch(`/devices/${station.id}`, changes);
const rules = async () => (await admin.get(`/rules?device_id=${station.id}`)).items;
const channelWithKey = async (key: string) =>
  (await admin.get('/channels')).items.find((channel) => channel.key === key);
const merge = async (key: string, into: string) =>
  admin.post(`/channels/${(await channelWithKey(key)).id}/merge`, { into });

function history(channelId: string) {
  return server.services.database.snapshot(async (db) => {
    const channels = await visibleChannels(db, ownScope(admin.orgId), [channelId]);
    const always = { from: 0, to: server.now() + HOUR };
    const values = (await readPoints(db, channels[0], always)).map(({ value }) => value);
    expect(await countReadings(db, channels, always)).toBe(values.length);
    return values;
  });
}

test('an edit keeps the history of channels, matched by slot or key, and of those it leaves out', async () => {
  await station.report({ air_temperature: 12, humidity: 60, added_meanwhile: 7 });
  const { channels } = await edit({
    channels: [{ key: 'humidity', label: 'RH' }, { slot: air.slot, key: 'temp' }, { key: 'leaf' }],
  });
  expect(channels.map(({ key, last_value }) => [key, last_value])).toEqual([
    ['humidity', 60],
    ['temp', 12],
    ['leaf', null],
    ['wind_speed', null],
    ['rain', null],
    ['added_meanwhile', 7],
  ]);
  expect(channels[1]).toMatchObject({ id: air.id, unit: '°C', quantity: 'air_temperature' });
  expect(await history(air.id)).toEqual([12]);
  expect((await admin.send('PATCH', `/channels/${air.id}`, { key: 'rain' })).status).toBe(400);
});

test('a removed channel takes its rules and alerts along, and its key starts afresh with no quantity', async () => {
  await station.report({ air_temperature: -3 });
  await admin.delete(`/channels/${air.id}`);
  expect((await rules()).map(({ name }) => name)).toEqual(['High wind', 'Not reporting']);
  expect(await admin.get(`/devices/${station.id}`)).toMatchObject({ status: 'ok' });
  const fresh = await admin.post('/channels', { device_id: station.id, key: 'air_temperature', unit: '°C' });
  expect(fresh).toMatchObject({ slot: 4, quantity: null, last_value: null });
  expect(await history(fresh.id)).toEqual([]);
});

test('a frost rule still means frost after the unit is corrected', async () => {
  await admin.patch(`/channels/${air.id}`, { unit: '°F' });
  expect((await rules())[0]).toMatchObject({ name: 'Frost risk', threshold: 35.6 });
  await station.report({ air_temperature: 33 });
  expect(await admin.get(`/devices/${station.id}`)).toMatchObject({ status: 'alarm' });
});

test('a key pointed at a channel brings its readings, and the rules see it at once', async () => {
  await station.report({ air_temperature: 9 }, server.now() - 40 * SECOND);
  for (const [secondsAgo, value] of [
    [40, 8],
    [30, 4],
    [20, -127],
    [10, 1],
  ])
    await station.report({ temperature_2: value }, server.now() - secondsAgo * SECOND);
  expect(await merge('temperature_2', air.id)).toMatchObject({ id: air.id, aliases: ['temperature_2'], last_value: 1 });
  expect(await admin.get(`/devices/${station.id}`)).toMatchObject({ status: 'alarm' });
  await station.report({ temperature_2: 0 });
  expect(await history(air.id)).toEqual([9, 4, 1, 0]);
  expect(await channelWithKey('temperature_2')).toBeUndefined();
});

test('a long history is moved whole, across a restart and a second merge', async () => {
  for (const start of [0, 10_000, 20_000]) {
    const ages = range(start, start + 10_000);
    await station.send({
      readings: ages.map((age) => ({ channel: 't1', value: 5 + (age % 9), ts: server.now() - age * MINUTE })),
    });
  }
  await station.report({ t1: 33 }, server.now() - 40_000 * MINUTE);
  await station.report({ t2: 34 }, server.now() - 40_001 * MINUTE);
  await merge('t1', (await channelWithKey('t2')).id);
  await merge('t2', air.id);
  await server.restart();
  await server.advance(HOUR);
  const values = await history(air.id);
  expect(values).toHaveLength(30_002);
  expect(values.slice(0, 2)).toEqual([34, 33]);
});

test('a key can be pointed only at another channel of its own device', async () => {
  const other = await addDevice(admin);
  for (const into of [air.id, other.channels[0].id, 'nonsense', `${station.id}_99`]) {
    const { body } = await admin.send('POST', `/channels/${air.id}/merge`, { into });
    expect(body.details).toMatchObject([{ field: 'into' }]);
  }
});

test('paging lists every channel once', async () => {
  await addDevice(admin, { channels: [] });
  const other = await addDevice(admin);
  const ids = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.get(`/channels?limit=2&cursor=${cursor}`);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next_cursor;
  }
  expect(ids.sort()).toEqual([...station.channels, ...other.channels].map(({ id }) => id).sort());
});
