import { setTimeout as sleep } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { FairQueue } from '@/api/ingest/queue';
import { freePort } from '@/dev/processes';

import { addRule, alertsOf } from '../support/alerts';
import { connectDevice, connectRaw, published } from '../support/mqtt';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';

let server, port, admin, device;
beforeAll(async () => {
  port = await freePort();
  server = await startTestServer({ env: { LAPWING_MQTT_PORT: String(port), LAPWING_LOG_LEVEL: 'silent' } });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());
beforeEach(async () => {
  device = await addDevice(admin);
});
afterEach(() => jest.restoreAllMocks());

const moisture = (id, value, flags?) => published(id, 'readings', { values: { moisture: value } }, flags);
const stored = async () => (await rawReadings(admin, device.channels[0].id)).map(({ value }) => value);
const read = () => admin.get(`/devices/${device.id}`);

test.each([
  [{ protocolVersion: 3, protocolId: 'MQIsdp' }, 1],
  [{ protocolVersion: 4 }, 2],
  [{ protocolVersion: 5 }, 1],
  [{ protocolVersion: 5 }, 2],
])('with %j at QoS %d, a reading is stored and judged by the time it is acknowledged', async (options, qos) => {
  await addRule(admin, device);
  const client = stopAfter(await connectDevice(port, device.key, options));
  await client.publishAsync('any/topic', '{"moisture": 12.5}', { qos, retain: true });
  expect(await stored()).toEqual([12.5]);
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active', value: 12.5 }]);
});

test('nothing is acknowledged before the commit, and then in the order of arrival', async () => {
  const { database } = server.services;
  const client = stopAfter(await connectRaw(port, device.key));
  const write = database.write.bind(database);
  let release;
  const held = new Promise((resolve) => {
    release = resolve;
  });
  jest.spyOn(database, 'write').mockImplementation((work) => held.then(() => write(work)));
  client.send(moisture(1, 21), published(2, 'tele/probe/LWT', 'Online'), moisture(3, 22), { cmd: 'pingreq' });
  expect(await client.take()).toMatchObject([{ cmd: 'pingresp' }]);
  await sleep(50);
  expect(client.received).toEqual([]);
  release();
  expect((await client.take(3)).map(({ messageId }) => messageId)).toEqual([1, 2, 3]);
  expect(await stored()).toEqual([21, 22]);
});

test('a message that could not be stored is not acknowledged, and counts when it is sent again', async () => {
  const client = await connectRaw(port, device.key);
  const failing = jest.spyOn(server.services.database, 'write').mockRejectedValue(new Error('The disk failed'));
  client.send(moisture(1, 21));
  await client.closed;
  expect(client.received).toEqual([]);
  failing.mockRestore();
  const again = stopAfter(await connectRaw(port, device.key));
  again.send(moisture(1, 21, { dup: true }));
  await again.take();
  expect(await stored()).toEqual([21]);
});

test('an undated message is dropped only if it is marked as a duplicate and its id and payload match', async () => {
  const first = stopAfter(await connectRaw(port, device.key));
  first.send(moisture(7, 21));
  await first.take();
  const second = stopAfter(await connectRaw(port, device.key));
  const dup = { dup: true };
  second.send(moisture(7, 21, dup), moisture(8, 21, dup), moisture(7, 22, dup), moisture(7, 22));
  await second.take(4);
  expect(await stored()).toEqual([21, 21, 22, 22]);
});

test('a burst at QoS 0 from a device that hangs up at once is stored whole and in order', async () => {
  const client = await connectRaw(port, device.key);
  const values = range(700).map((index) => index / 10);
  client.send(...values.map((value) => moisture(undefined, value, { qos: 0 })), { cmd: 'disconnect' });
  await client.closed;
  expect(await stored()).toEqual(values);
});

test('messages that find the server full wait their turn, and none is lost', async () => {
  const full = jest.spyOn(FairQueue.prototype, 'hasRoomFor').mockReturnValue(false);
  const client = stopAfter(await connectRaw(port, device.key));
  client.send(moisture(1, 21), moisture(2, 22));
  await sleep(250);
  expect(client.received).toEqual([]);
  full.mockRestore();
  client.send(moisture(3, 23));
  expect(await client.take(3)).toMatchObject([1, 2, 3].map((messageId) => ({ cmd: 'puback', messageId })));
  expect(await stored()).toEqual([21, 22, 23]);
});

test('a wrong, replaced or archived key is refused, also on a connection that is open', async () => {
  await expect(connectDevice(port, 'lwd_wrong')).rejects.toThrow(/Bad username or password/);
  const client = await connectRaw(port, device.key);
  const { key } = await admin.post(`/devices/${device.id}/key`);
  client.send(moisture(1, 21));
  await client.closed;
  expect(client.received).toEqual([]);
  await admin.patch(`/devices/${device.id}`, { archived: true });
  await expect(connectDevice(port, key, { protocolVersion: 5 })).rejects.toThrow(/Bad User Name or Password/);
  expect(await stored()).toEqual([]);
});

test('a device can read nothing', async () => {
  const client = stopAfter(await connectRaw(port, device.key));
  client.send({ cmd: 'subscribe', messageId: 1, subscriptions: [{ topic: '#', qos: 1 }] }, moisture(2, 21));
  expect(await client.take(2)).toMatchObject([{ granted: [128] }, { cmd: 'puback' }]);
  expect(client.received).toEqual([]);
});

test("lone values become channels, a firmware's chatter does not, and a bad message shows its reason", async () => {
  const client = stopAfter(await connectDevice(port, device.key));
  const publish = (topic, text) => client.publishAsync(topic, text, { qos: 1 });
  await publish('tasmota/discovery/3C71BF25/config', '{"ver": 1, "rl": [1, 0]}');
  await publish('tank/status', 'offline');
  await publish('readings', '{"moisture": 2');
  const { last_message: last } = await admin.get(`/devices/${device.id}/last-message`);
  expect(last).toMatchObject({ text: '{"moisture": 2', rejected: [{ reason: expect.stringMatching(/JSON/) }] });
  expect((await read()).last_seen_at).toBeNull();

  await publish('tank/sensor/level/state', '71.5');
  await publish('tank/switch/pump/state', 'ON');
  const values = Object.fromEntries((await read()).channels.map(({ key, last_value }) => [key, last_value]));
  expect(values).toEqual({ moisture: null, 'tank.sensor.level': 71.5, 'tank.switch.pump': 1 });
});

test('what is not MQTT, not signed in or too large ends only its own connection', async () => {
  const [web, stranger, large, sound] = await Promise.all(
    [undefined, undefined, device.key, device.key].map((key) => connectRaw(port, key)),
  );
  web.socket.write('GET / HTTP/1.1\r\n\r\n');
  stranger.send(moisture(1, 50));
  large.send(published(1, 'readings', ' '.repeat(1_100_000)));
  await Promise.all([web.closed, stranger.closed, large.closed]);
  stopAfter(sound).send(moisture(1, 21));
  await sound.take();
  expect(await stored()).toEqual([21]);
});
