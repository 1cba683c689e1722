import { Client } from '@/dev/client';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { addRule, alertsOf, statusOf } from '../support/alerts';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite, shareSite } from '../support/things';

const EUI = '70b3d57ed0001a2b';

let server, admin, key, network;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
  key = await admin.post('/integration-keys', { name: 'Shed gateway' });
  network = new Client(server.url, key.key);
});

const chirp = (fields, event = 'up') =>
  network.send('POST', `/ingest/chirpstack?event=${event}`, {
    time: toIso(server.now()),
    deviceInfo: { devEui: EUI, deviceName: 'Dam probe' },
    ...fields,
  });
const things = (fields) =>
  network.send('POST', '/ingest/things-stack', {
    end_device_ids: { device_id: 'dam-probe', dev_eui: EUI.toUpperCase() },
    ...fields,
  });
const unknown = async () => (await admin.get('/unknown-devices')).items;
const read = ({ id }) => admin.get(`/devices/${id}`);

test("an uplink is stored at its own time with the best signal, once, and without the gateway's position", async () => {
  const device = await addDevice(admin, { external_id: EUI.toUpperCase() });
  const time = toIso(server.now() - MINUTE);
  const rxInfo = [
    { rssi: -110, snr: -3, location: { latitude: 5, longitude: 6 } },
    { rssi: -80, snr: 7 },
  ];
  const uplink = { time, object: { moisture: 18.5, valve: { open: true }, mode: 'auto' }, rxInfo };
  expect(await chirp(uplink)).toMatchObject({ status: 200, body: { accepted: 4, rejected: [] } });
  expect((await chirp(uplink)).body).toMatchObject({ accepted: 0, duplicates: 4 });
  expect(await read(device)).toMatchObject({
    lat: null,
    channels: [
      { key: 'moisture', last_value: 18.5, last_at: time },
      { key: 'valve.open', last_value: 1 },
      { key: 'rssi', last_value: -80, unit: 'dBm', quantity: 'signal_strength' },
      { key: 'snr', last_value: 7 },
    ],
  });
  const { items } = await admin.get(`/sites/${device.site_id}/activity`);
  expect(items.map(({ text }) => text)).toContain('An integration changed the channels of the device Block 4 probe');
});

test('a decoded fix moves the pin, the registry never replaces a position, and the battery keeps its own time', async () => {
  const device = await addDevice(admin, { external_id: EUI, lat: -34, lon: 142 });
  const asked = toIso(server.now() - HOUR);
  await things({
    uplink_message: {
      decoded_payload: { gps_1: { latitude: -34.5, longitude: 142.5 } },
      locations: { user: { latitude: 1, longitude: 2 } },
      last_battery_percentage: { value: 52.5, received_at: asked },
    },
  });
  const { lat, channels } = await read(device);
  expect(lat).toBe(-34);
  expect(channels.slice(-3)).toMatchObject([
    { quantity: 'latitude', last_value: -34.5 },
    { quantity: 'longitude', last_value: 142.5 },
    { quantity: 'battery_level', last_value: 52.5, last_at: asked },
  ]);
});

test('other events are no sign of life, and mains power is not a flat battery', async () => {
  const device = await addDevice(admin, { external_id: EUI });
  for (const answer of [await chirp({}, 'txack'), await chirp({}, 'log'), await things({ join_accept: {} })])
    expect(answer.status).toBe(200);
  expect((await read(device)).last_seen_at).toBeNull();
  expect((await chirp({ externalPowerSource: true, batteryLevel: 0 }, 'status')).body.accepted).toBe(0);
});

test('an unknown device is listed once, and added with its channels, interval and values', async () => {
  expect(await chirp({ rxInfo: [{ rssi: -90 }] })).toMatchObject({ status: 202, body: { accepted: 0 } });
  await server.advance(HOUR);
  await chirp({ object: { level: '1.5 m' } });
  const listed = await unknown();
  expect(listed).toMatchObject([{ name: 'Dam probe', external_id: EUI, channel_keys: ['level', 'rssi', 'snr'] }]);
  const device = await admin.post(`/unknown-devices/${listed[0].id}/add`, { site_id: (await addSite(admin)).id });
  expect(await read(device)).toMatchObject({
    status: 'ok',
    expected_interval_s: 3600,
    channels: [{ unit: 'm', last_value: 1.5 }, { last_value: -90 }, { last_value: 0 }],
  });
  expect(await unknown()).toEqual([]);
});

test('adding a device that has fallen silent does not make it look alive', async () => {
  await chirp({ object: { level: 1 } });
  await server.advance(2 * DAY);
  const device = await admin.post(`/unknown-devices/${(await unknown())[0].id}/add`, {
    site_id: (await addSite(admin)).id,
  });
  expect(await read(device)).toMatchObject({ status: 'offline', last_seen_at: null });
});

test('a device leaves the list when it is dismissed or added by hand, and an archived one is not listed', async () => {
  await chirp({});
  await admin.delete(`/unknown-devices/${(await unknown())[0].id}`);
  expect(await unknown()).toEqual([]);
  await chirp({});
  const device = await addDevice(admin, { external_id: EUI.toUpperCase() });
  await admin.patch(`/devices/${device.id}`, { archived: true });
  expect((await chirp({})).body.rejected[0].reason).toContain('archived');
  expect(await unknown()).toEqual([]);
});

test("a key reads nothing, never writes to a shared site's device, and stops when revoked", async () => {
  const owner = await newAdmin(server);
  const theirs = await addDevice(owner, { external_id: EUI });
  await shareSite(owner, theirs.site_id, admin);
  expect((await chirp({ object: { moisture: 1 } })).status).toBe(202);
  expect((await read(theirs)).last_seen_at).toBeNull();
  expect((await new Client(server.url, key.key, admin.orgId).send('GET', '/devices')).status).toBe(401);
  expect(JSON.stringify(await admin.get('/integration-keys'))).not.toContain(key.key);
  expect((await owner.send('DELETE', `/integration-keys/${key.id}`)).status).toBe(404);
  await admin.delete(`/integration-keys/${key.id}`);
  expect((await chirp({})).status).toBe(401);
});

test('a message that cannot be used is refused with its reason', async () => {
  await addDevice(admin, { external_id: EUI });
  expect(await chirp({ deviceInfo: {} })).toMatchObject({
    status: 400,
    body: { details: [{ field: 'deviceInfo.devEui' }] },
  });
  expect((await things({ end_device_ids: null })).status).toBe(400);
  expect((await chirp({ object: { samples: Array(20_000).fill(1) } })).status).toBe(400);
  expect((await chirp({ object: { moisture: -9999 } })).status).toBe(422);
});

const station = (fields = {}) =>
  addDevice(admin, {
    external_id: EUI,
    template_id: 'weather_station',
    channels: undefined,
    expected_interval_s: 600,
    ...fields,
  });
const channelOf = async (device, key) => (await read(device)).channels.find((channel) => channel.key === key);

test.each([
  ['2012', () => '2012-01-01T00:04:10Z', true],
  ['an hour ahead', () => toIso(server.now() + HOUR), true],
  ['an hour ahead, with no other time', () => toIso(server.now() + HOUR), false],
])("a frost is heard when the gateway's clock says %s", async (_name, time, hasServerTime) => {
  const device = await station();
  const nsTime = hasServerTime ? toIso(server.now()) : undefined;
  await chirp({ time: time(), object: { air_temperature: -3 }, rxInfo: [{ rssi: -90, nsTime }] });
  expect(await alertsOf(admin, device)).toMatchObject([{ name: 'Frost risk', value: -3 }]);
});

test('a repeated frame counts once, unless it comes over half an interval later', async () => {
  const device = await station();
  const frame = { fCnt: 7, data: 'AAQ=', object: { rain: 4 } };
  await chirp(frame);
  await server.advance(48 * SECOND);
  expect((await chirp({ ...frame, fCnt: 8 })).body.accepted).toBe(1);
  await server.advance(48 * SECOND);
  expect((await chirp(frame)).body).toMatchObject({ accepted: 0, duplicates: 1 });
  await server.advance(10 * MINUTE);
  await chirp(frame);
  const { points } = await admin.get(`/channels/${(await channelOf(device, 'rain')).id}/readings`);
  expect(points.map(({ value }) => value)).toEqual([4, 4, 4]);
});

test('a simulated uplink is shown and changes nothing', async () => {
  const device = await station();
  await things({ uplink_message: { decoded_payload: { air_temperature: -3 } } });
  const before = await read(device);
  await server.advance(MINUTE);
  const uplink_message = { decoded_payload: { air_temperature: 20, other: 1 }, locations: { user: { latitude: 1 } } };
  expect((await things({ simulated: true, uplink_message })).status).toBe(200);
  expect(await read(device)).toEqual({ ...before, status: 'alarm' });
  const { last_message: message } = await admin.get(`/devices/${device.id}/last-message`);
  expect(message).toMatchObject({
    simulated: true,
    accepted: 0,
    text: expect.stringContaining('"air_temperature":20'),
  });
});

test.each(['70 B3 D5 7E D0 00 1A 2B', '70:b3:d5:7e:d0:00:1a:2b', '70-B3-d5-7e-d0-00-1a-2b'])(
  'a DevEUI typed %s matches',
  async (typed) => {
    await chirp({});
    const device = await addDevice(admin, { external_id: typed });
    expect(await unknown()).toEqual([]);
    expect(await chirp({ object: { moisture: 21 } })).toMatchObject({ status: 200, body: { accepted: 1 } });
    expect(
      (await admin.send('POST', '/devices', { name: 'Twin', site_id: device.site_id, external_id: EUI })).status,
    ).toBe(400);
  },
);

test('an SNR or a battery level that protobuf leaves out is 0', async () => {
  const device = await addDevice(admin, { external_id: EUI });
  await chirp({ rxInfo: [{ rssi: -101 }] });
  await chirp({}, 'status');
  expect([await channelOf(device, 'snr'), await channelOf(device, 'battery_level')]).toMatchObject([
    { last_value: 0 },
    { last_value: 0 },
  ]);
});

test("an adopted tank sensor's pin shows its distance, even when that comes after its battery", async () => {
  await chirp({ object: { Bat: 3.321 }, rxInfo: [{ rssi: -93 }] });
  const device = await admin.post(`/unknown-devices/${(await unknown())[0].id}/add`, {
    site_id: (await addSite(admin)).id,
  });
  await server.advance(MINUTE);
  await chirp({ object: { Bat: 3.321, distance: 309 } });
  expect((await read(device)).channels.slice(0, 2)).toMatchObject([
    { key: 'distance', unit: 'mm', quantity: 'distance', last_value: 309 },
    { key: 'Bat', unit: 'V', quantity: 'battery_voltage' },
  ]);
});

test('channels that were made from paths go on being fed, and are described', async () => {
  const keys = ['Bat', 'distance', 'soil_temperature.value', 'samples.0.value', 'device_id'];
  const device = await addDevice(admin, { external_id: EUI, channels: keys.map((key) => ({ key })) });
  await addRule(admin, device, { channel_id: device.channels[2].id, threshold: 12 });
  const soil_temperature = { value: 11.2, unit: '°C' };
  await chirp({
    object: { Bat: 3.3, distance: 309, soil_temperature, samples: [{ variable: 'co2', value: 410 }], device_id: 5 },
  });
  const { channels } = await read(device);
  expect(channels.map(({ key, last_value }) => [key, last_value])).toEqual([
    ['distance', 309],
    ['Bat', 3.3],
    ['soil_temperature.value', 11.2],
    ['samples.0.value', 410],
    ['device_id', 5],
    ['co2', 410],
  ]);
  expect(await statusOf(admin, device)).toBe('alarm');
});

test('a normalized payload gives quantities and depths, and an indoor temperature is not the air', async () => {
  const device = await station();
  const soil = [10, 30].map((depth) => ({ soil: { depth, moisture: depth + 5 } }));
  await things({ uplink_message: { normalized_payload: [{ air: { location: 'indoor', temperature: 1 } }, ...soil] } });
  expect(await statusOf(admin, device)).toBe('ok');
  expect(await channelOf(device, 'soil.moisture_30cm')).toMatchObject({
    quantity: 'soil_moisture',
    depth_cm: 30,
    last_value: 35,
  });
  const normalized_payload = [{ air: { temperature: 1 }, wind: { speed: 2 } }];
  await things({ uplink_message: { decoded_payload: { TempC_SHT: 1 }, normalized_payload } });
  expect(await statusOf(admin, device)).toBe('alarm');
  expect(await channelOf(device, 'wind_speed')).toMatchObject({ unit: 'm/s', last_value: 2 });
});
