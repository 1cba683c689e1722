import { Client } from '@/dev/client';
import { valuesIn } from '@/domain/integrations/payload';
import { DAY, HOUR, MINUTE, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite, shareSite } from '../support/things';

const EUI = '70b3d57ed0001a2b';

let server, admin, key, network;
beforeAll(async () => (server = await startTestServer()));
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
  expect(listed).toMatchObject([{ name: 'Dam probe', external_id: EUI, channel_keys: ['level', 'rssi'] }]);
  const device = await admin.post(`/unknown-devices/${listed[0].id}/add`, { site_id: (await addSite(admin)).id });
  expect(await read(device)).toMatchObject({
    status: 'ok',
    expected_interval_s: 3600,
    channels: [{ unit: 'm', last_value: 1.5 }, { last_value: -90 }],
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
  expect((await chirp({ time: toIso(server.now() + HOUR), object: { moisture: 1 } })).status).toBe(422);
});

test('text is a reading only when it is plainly a number', () => {
  const payload = { a: '-3.50', b: '2.8V', serial: '00123', raw: '12AB', version: '1.2.3', empty: '', none: null };
  expect(valuesIn(payload)).toEqual([
    { channel: 'a', value: -3.5 },
    { channel: 'b', value: 2.8, unit: 'V' },
  ]);
  expect(
    valuesIn({ err: 0, messages: [{ type: 'report_telemetry', measurementId: 4097, measurementValue: 9 }] }),
  ).toEqual([{ channel: 'measurement_4097', value: 9 }]);
});
