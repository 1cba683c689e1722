import { backfill } from '@/api/ingest/backfill';
import { Client } from '@/dev/client';
import { consoleSetup } from '@/domain/devices/consoles';
import { openQuestions } from '@/domain/devices/questions';
import { exampleReadings } from '@/domain/devices/snippets';
import { MINUTE } from '@/domain/time';

import { addRule, alertsOf, statusOf } from '../support/alerts';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, shareSite } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const fromTemplate = (template_id) =>
  addDevice(admin, { template_id, channels: undefined, expected_interval_s: undefined });
const post = (device, body) => new Client(server.url).send('POST', `/ingest/k/${device.key}`, body);
const channelsOf = async ({ id }) =>
  Object.fromEntries((await admin.get(`/devices/${id}`)).channels.map((channel) => [channel.key, channel]));
const lastMessage = async (person, { id }) => (await person.get(`/devices/${id}/last-message`)).last_message;

async function questionsOf(device) {
  const channels = Object.values(await channelsOf(device));
  const times = [];
  for (const { slot, last_at } of channels) times[slot] = last_at && Date.parse(last_at);
  return openQuestions(channels, times).map(({ channel, candidates }) => [
    channel.key,
    ...candidates.map(({ key }) => key),
  ]);
}

test('a key in the address takes the body of /ingest, and a bad message gets its reason', async () => {
  const device = await addDevice(admin);
  expect((await post(device, { values: { moisture: 21, other: null } })).body).toMatchObject({
    accepted: 1,
    rejected: [{ index: 1 }],
  });
  expect((await post(device, '{"moisture": 2')).status).toBe(400);
  expect(await lastMessage(admin, device)).toMatchObject({ text: '{"moisture": 2', rejected_count: 1 });
  expect((await post({ key: 'lwd_wrong' }, { moisture: 1 })).status).toBe(401);
});

test("Last message lists what was not stored, and shows the message to the device's own people", async () => {
  const device = await addDevice(admin);
  await post(device, { moisture: -9999, water: 'leak', mode: 'auto', device_id: 7, token: 'hush' });
  expect(await lastMessage(admin, device)).toMatchObject({
    accepted: 1,
    rejected: [{ channel: 'moisture' }],
    ignored: [{ field: 'mode' }, { field: 'device_id' }, { field: 'token' }],
    text: '{"moisture":-9999,"water":"leak","mode":"auto","device_id":7,"token":"(removed)"}',
  });
  expect((await channelsOf(device)).water).toMatchObject({ kind: 'state', last_value: 1 });
  const neighbour = await newAdmin(server);
  await shareSite(admin, device.site_id, neighbour);
  expect((await lastMessage(neighbour, device)).text).toBeUndefined();
  await device.report({ moisture: 20 });
  expect((await lastMessage(admin, device)).ignored).toBeUndefined();
});

test("a template's channels take a console's fields, with their units, rules and marks", async () => {
  const device = await fromTemplate('weather_station');
  await admin.patch(`/channels/${device.channels[0].id}`, { low_mark: 0, high_mark: 35 });
  const upload = (tempf) =>
    post(
      device,
      `PASSKEY=AB&dateutc=now&tempinf=30&tempf=${tempf}&humidity=80&windspeedmph=3&dailyrainin=0.1&yearlyrainin=9`,
    );
  await upload(35.7);
  expect(await statusOf(admin, device)).toBe('ok');
  await upload(35.5);
  expect(await alertsOf(admin, device)).toMatchObject([{ name: 'Frost risk', threshold: 35.6 }]);
  const channels = await channelsOf(device);
  expect(channels.air_temperature).toMatchObject({ unit: '°F', last_value: 35.5, low_mark: 32, high_mark: 95 });
  expect(Object.values(channels).filter(({ quantity }) => quantity === 'rain')).toMatchObject([
    { key: 'rain', kind: 'counter', unit: 'in', last_value: 9 },
  ]);
  expect(await questionsOf(device)).toEqual([]);
});

describe("after the Connect screen's example", () => {
  async function consoleAfter(...earlier) {
    const device = await fromTemplate('weather_station');
    const example = Object.fromEntries(exampleReadings(device.channels).map(({ key, value }) => [key, value]));
    for (const values of [...earlier, example, example]) await device.report(values);
    await server.advance(MINUTE);
    await post(device, 'dateutc=now&tempf=50&humidity=80&windspeedmph=3&yearlyrainin=9');
    return device;
  }
  const valuesOf = async ({ id }) => (await rawReadings(admin, id)).map(({ value }) => value);

  test("a template's channels still take a console's fields, and drop the made-up values", async () => {
    const device = await consoleAfter();
    expect(await alertsOf(admin, device)).toEqual([]);
    await post(device, 'dateutc=now&tempf=35.5');
    expect(await alertsOf(admin, device)).toMatchObject([{ name: 'Frost risk', threshold: 35.6 }]);
    const { air_temperature: air, rain } = await channelsOf(device);
    expect([await valuesOf(air), await valuesOf(rain), rain.kind]).toEqual([[50, 35.5], [9], 'counter']);
  });

  test('nothing is dropped from a device that has also measured', async () => {
    const { air_temperature: air } = await channelsOf(await consoleAfter({ humidity: 61 }));
    expect([await valuesOf(air), air.unit]).toEqual([[20, 20], '°C']);
  });
});

test('neither an indoor temperature nor a soil index is taken for what it is not', async () => {
  const [station, probe] = [await fromTemplate('weather_station'), await fromTemplate('soil_probe')];
  for (const device of [station, probe]) await post(device, 'dateutc=now&tempinf=30&soilmoisture1=5');
  expect((await channelsOf(station)).air_temperature.last_value).toBeNull();
  expect((await channelsOf(probe)).soil_moisture.last_value).toBeNull();
});

test('a channel that has been fed keeps its unit, and a stated unit is converted to it', async () => {
  const device = await fromTemplate('weather_station');
  await post(device, { air_temperature: 9, wind_speed: 30 });
  await post(device, { tempf: 20, air_temperature: { value: 41, unit: '°F' }, wind_speed: 'fault' });
  expect(await channelsOf(device)).toMatchObject({
    air_temperature: { unit: '°C', last_value: expect.closeTo(5) },
    wind_speed: { unit: 'km/h', last_value: 30 },
    tempf: { unit: '°F', last_value: 20 },
  });
});

test("a group's rule judges the first reading of a channel that describes itself", async () => {
  const device = await addDevice(admin, { channels: [] });
  const group = await admin.post('/groups', { name: 'Frost', device_ids: [device.id] });
  const rule = { quantity: 'air_temperature', condition: 'below', threshold: 2, duration_s: 0, severity: 'critical' };
  await admin.post('/group-rules', { group_id: group.id, ...rule });
  await post(device, { tempf: 30 });
  expect(await statusOf(admin, device)).toBe('alarm');
});

test('probes with several depths ask once, and one answer gives them all working rules', async () => {
  const probes = [await fromTemplate('soil_probe'), await fromTemplate('soil_probe')];
  const uplink = {
    BatV: 3.6,
    temp_DS18B20: '327.60',
    water_SOIL1: '31.0',
    water_SOIL2: '12.5',
    temp_SOIL1: '9.0',
    temp_SOIL2: '11.0',
  };
  for (const probe of probes) await post(probe, uplink);
  expect(await questionsOf(probes[1])).toEqual([
    ['soil_moisture', 'water_SOIL1', 'water_SOIL2'],
    ['soil_temperature', 'temp_SOIL1', 'temp_SOIL2'],
  ]);
  const answers = [
    { channel: 'soil_moisture', field: 'water_SOIL2' },
    { channel: 'soil_temperature', field: null },
  ];
  const body = { ids: probes.map(({ id }) => id), answers };
  expect((await (await newAdmin(server)).send('POST', '/devices/match-fields', body)).status).toBe(404);
  await admin.post('/devices/match-fields', body);
  await admin.post('/devices/match-fields', body);
  await server.advance(31 * MINUTE);
  for (const probe of probes) {
    await post(probe, uplink);
    expect(await alertsOf(admin, probe)).toMatchObject([{ name: 'Low soil moisture', value: 12.5 }]);
    expect(await questionsOf(probe)).toEqual([]);
    expect(Object.keys(await channelsOf(probe))[0]).toBe('soil_moisture');
  }
});

test("what the Connect screen says to type fits a console's fields, and works", async () => {
  const device = await fromTemplate('weather_station');
  const [ecowitt, underground] = ['Ecowitt', 'Wunderground'].map((protocol) =>
    Object.fromEntries(consoleSetup(protocol, server.url, device.key).fields),
  );
  expect(Math.max(ecowitt.Path.length, underground.Path.length)).toBeLessThanOrEqual(64);
  expect(underground['Station key'].length).toBeLessThanOrEqual(40);
  const address = ({ Server, Port, Path }) => `http://${Server}:${Port}${Path}`;
  expect((await fetch(address(ecowitt), { method: 'POST', body: new URLSearchParams({ tempf: '50' }) })).status).toBe(
    200,
  );
  const answer = await fetch(
    `${address(underground)}ID=lapwing&PASSWORD=${underground['Station key']}&tempf=30&humidity=-9999&dateutc=now`,
  );
  expect([answer.status, await answer.text()]).toEqual([200, 'success']);
  expect(await statusOf(admin, device)).toBe('alarm');
  expect(JSON.stringify(await lastMessage(admin, device))).not.toContain(device.key);
  expect((await fetch(`${address(underground)}tempf=30`)).status).toBe(401);
});

test("a rule on an amount judges a counter's rise within one interval, and not its glitches", async () => {
  const device = await fromTemplate('rain_gauge');
  const statuses = [];
  for (const rain_mm of [829.2, 812.4, 829.2, 16_384, 829.2, 833, 837, 841, 841, 841]) {
    await post(device, { model: 'WH24', rain_mm });
    statuses.push(await statusOf(admin, device));
    await server.advance(5 * MINUTE);
  }
  expect(statuses.indexOf('warning')).toBe(7);
  expect(await alertsOf(admin, device)).toMatchObject([{ name: 'Heavy rain', value: 11.8, state: 'resolved' }]);
});

test('a field pointed at a channel of another unit is converted, with its history and its rules', async () => {
  const device = await fromTemplate('weather_station');
  await device.report({ air_temperature: 20, rain: 0 });
  await server.advance(MINUTE);
  await post(device, { tempf: 50, yearlyrainin: 9 });
  const { air_temperature: air, tempf, rain, yearlyrainin } = await channelsOf(device);
  const heat = await addRule(admin, device, { channel_id: tempf.id, condition: 'above', threshold: 95 });
  expect(await admin.post(`/channels/${tempf.id}/merge`, { into: air.id })).toMatchObject({
    unit: '°C',
    last_value: 10,
  });
  expect((await admin.get(`/rules/${heat.id}`)).threshold).toBe(35);
  await post(device, { tempf: 32 });
  expect(await alertsOf(admin, device)).toMatchObject([{ name: 'Frost risk', value: 0 }]);
  expect((await admin.send('POST', `/channels/${yearlyrainin.id}/merge`, { into: rain.id })).status).toBe(400);
});

test('a channel that holds imported history keeps its unit', async () => {
  const device = await fromTemplate('weather_station');
  await server.services.database.write((tx) =>
    backfill(tx, device.id, [{ slot: 0, ts: server.now() - MINUTE, value: 9 }]),
  );
  await post(device, { tempf: 50 });
  expect(await channelsOf(device)).toMatchObject({ air_temperature: { unit: '°C' }, tempf: { last_value: 50 } });
  await admin.post('/devices/match-fields', {
    ids: [device.id],
    answers: [{ channel: 'air_temperature', field: 'tempf' }],
  });
  expect((await channelsOf(device)).air_temperature).toMatchObject({ unit: '°C', last_value: 10 });
});

test("a pump controller's fields find their channels, and a tripped pump is not running", async () => {
  const device = await fromTemplate('pump');
  const send = (status) =>
    post(device, { pump: { running: status, trip: status === 'TRIPPED' }, flow_m3h: 108, total_m3: 7, dust_mg_m3: 1 });
  await send('RUN');
  expect(await channelsOf(device)).toMatchObject({
    running: { last_value: 1 },
    flow: { last_value: 108, unit: 'm³/h' },
    total_m3: { quantity: 'water_volume', kind: 'counter', unit: 'm³' },
    dust_mg_m3: { unit: '' },
  });
  await send('TRIPPED');
  expect(await channelsOf(device)).toMatchObject({ running: { last_value: 0 }, fault: { last_value: 1 } });
  expect((await admin.get(`/devices/${device.id}`)).status).toBe('alarm');
});

test("history under a logger's name for a channel does not stop the question about what the device sends", async () => {
  const device = await fromTemplate('river_gauge');
  await admin.post(`/imports/readings?device_id=${device.id}`, 'Time,Stage (m)\n2020-03-14 10:00,1.5');
  await post(device, { water_level_cm: 150 });
  expect(await questionsOf(device)).toEqual([['water_level', 'water_level_cm']]);
});
