// The broker here is played packet by packet. test/system/mosquitto.test.ts meets a real one.
import { once } from 'node:events';
import { createServer } from 'node:net';

import { toIso } from '@/domain/time';

import { packetsOn, published } from '../support/mqtt';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { POSTGRES_URL } from '../support/storage';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let listener, callers, url, server, admin;
async function start(env = { LAPWING_MQTT_ALLOW: '127.0.0.1/32' }) {
  callers = [];
  listener = createServer((socket) => callers.push(packetsOn(socket))).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  stopAfter({ stop: () => listener.close() });
  url = `mqtt://127.0.0.1:${listener.address().port}`;
  server = stopAfter(await startTestServer({ env }));
  admin = await newAdmin(server);
}

const addSource = (fields = {}) => admin.post('/mqtt-sources', { url, topic: 'farm/{id}/#', ...fields });
const shows = ({ id }, fields) =>
  eventually(async () => expect(await admin.get(`/mqtt-sources/${id}`)).toMatchObject(fields));

async function nextCaller(returnCode = 0) {
  await eventually(() => expect(callers).toHaveLength(1));
  const caller = callers.pop();
  const [connect] = await caller.take();
  caller.send({ cmd: 'connack', returnCode });
  return { ...caller, connect };
}

async function subscribedCaller() {
  const caller = await nextCaller();
  const [{ messageId, subscriptions }] = await caller.take();
  caller.send({ cmd: 'suback', messageId, granted: [1] });
  return { ...caller, subscriptions };
}

test('a source feeds the devices that its topics name, and offers the others for adding', async () => {
  await start();
  const device = await addDevice(admin, { external_id: 'soil 3' });
  const stranger = await addDevice(await newAdmin(server), { external_id: 'tank' });
  const source = await addSource({ username: 'lapwing', password: 'hush' });
  const broker = await subscribedCaller();
  expect(broker.connect).toMatchObject({ clean: false, username: 'lapwing', password: Buffer.from('hush') });
  expect(broker.subscriptions).toEqual([{ topic: 'farm/+/#', qos: 1 }]);
  broker.send(
    published(1, 'farm/Soil 3', { moisture: 5 }, { retain: true }),
    published(2, 'farm/Soil 3', { moisture: 21 }),
    published(2, 'farm/Soil 3', { moisture: 21 }, { dup: true }),
    published(3, 'farm/tank', { level: 70 }),
    published(4, 'farm/Soil 3/moisture', '22.5'),
    published(5, 'farm/gate', '<open/>'),
    published(6, 'farm/shed/availability', { state: 'offline' }),
  );
  expect((await broker.take(7)).map(({ messageId }) => messageId)).toEqual([1, 2, 2, 3, 4, 5, 6]);
  expect((await rawReadings(admin, device.channels[0].id)).map(({ value }) => value)).toEqual([21, 22.5]);
  expect((await admin.get('/unknown-devices')).items).toMatchObject([
    { external_id: stranger.external_id, channel_keys: ['level'] },
  ]);
  await shows(source, {
    state: 'connected',
    has_password: true,
    last_unreadable: expect.stringMatching(/^farm\/gate: /),
  });
  expect(JSON.stringify([source, await admin.get('/mqtt-sources')])).not.toContain('hush');
});

test.each([
  ['chirpstack', 'application/1/device/70b3d57ed0001a2b/event/up'],
  ['things-stack', 'v3/farm@ttn/devices/dam/up'],
])('an uplink of %s is stored at its own time', async (format, topic) => {
  await start();
  const [eui, ts, decoded] = ['70b3d57ed0001a2b', server.now() - 30_000, { moisture: 18.5 }];
  const device = await addDevice(admin, { external_id: eui });
  await addSource({ format, topic: '#' });
  const broker = await subscribedCaller();
  const events = {
    chirpstack: { time: toIso(ts), deviceInfo: { devEui: eui }, object: decoded },
    'things-stack': {
      end_device_ids: { device_id: 'dam', dev_eui: eui },
      received_at: toIso(ts),
      uplink_message: { decoded_payload: decoded },
    },
  };
  broker.send(
    published(1, topic, 'null'),
    published(2, topic, ' '.repeat(1_100_000)),
    published(3, topic, events[format]),
  );
  await broker.take(3);
  expect(await rawReadings(admin, device.channels[0].id)).toEqual([{ ts, value: 18.5 }]);
});

test('a message that the database cannot take stays with the broker, unless it alone fails', async () => {
  await start({ LAPWING_MQTT_ALLOW: '127.0.0.1/32', LAPWING_LOG_LEVEL: 'silent' });
  const { database } = server.services;
  const [damaged, sound] = [await addDevice(admin, { external_id: 'a' }), await addDevice(admin, { external_id: 'b' })];
  await database.write(({ db }) =>
    db.updateTable('device_states').set({ state: '{' }).where('device_id', '=', damaged.id).execute(),
  );
  await addSource();
  const messages = (flags) =>
    ['a', 'b'].map((id, index) => published(index + 1, `farm/${id}`, { moisture: 21 }, flags));
  const first = await subscribedCaller();
  const failing = jest.spyOn(database, 'write').mockRejectedValue(new Error('The disk failed'));
  first.send(...messages({}));
  await first.closed;
  failing.mockRestore();
  expect(first.received.filter(({ cmd }) => cmd === 'puback')).toEqual([]);

  const second = await subscribedCaller();
  second.send(...messages({ dup: true }));
  expect(await second.take(2)).toMatchObject([{ messageId: 1 }, { messageId: 2 }]);
  expect(await rawReadings(admin, sound.channels[0].id)).toMatchObject([{ value: 21 }]);
});

test('a refusal is shown and tried again, a new topic drops the old, and deleting ends the session', async () => {
  await start();
  const source = await addSource();
  await nextCaller(5);
  await shows(source, { state: 'failing', problem: 'The broker refused the username or the password' });
  const { connect } = await subscribedCaller();
  await shows(source, { state: 'connected', problem: null });

  await admin.patch(`/mqtt-sources/${source.id}`, { topic: 'tele/{id}/SENSOR' });
  expect(await (await nextCaller()).take(2)).toMatchObject([
    { unsubscriptions: ['farm/+/#'] },
    { subscriptions: [{ topic: 'tele/+/SENSOR' }] },
  ]);
  await admin.delete(`/mqtt-sources/${source.id}`);
  expect((await nextCaller()).connect).toMatchObject({ clientId: connect.clientId, clean: true });
});

test('a source that cannot work is refused with the reason', async () => {
  await start();
  const { id } = await addSource({ password: 'hush', enabled: false });
  const faultOf = async (fields) => (await admin.send('PATCH', `/mqtt-sources/${id}`, fields)).body.details[0].message;
  expect(await faultOf({ topic: 'farm/#' })).toMatch(/Write \{id\} where/);
  expect(await faultOf({ topic: 'farm/probe-{id}' })).toMatch(/alone between/);
  expect(await faultOf({ topic: '#/{id}' })).toMatch(/only at the end/);
  expect(await faultOf({ url: url.replace('mqtt', 'http') })).toMatch(/mqtts:/);
  expect(await faultOf({ url: url.replace('//', '//me:hush@') })).toMatch(/own fields/);
  expect(await faultOf({ url: url.replace('127.0.0.1', 'localhost') })).toMatch(/password again/);
});

test('a private broker is not reached unless its range is allowed, however its address is written', async () => {
  await start({ LAPWING_WEBHOOK_ALLOW: '127.0.0.0/8' });
  await expect(addSource()).rejects.toThrow(/LAPWING_MQTT_ALLOW/);
  // The resolver, and not the form, turns this into 127.0.0.1.
  for (const scheme of ['mqtt', 'mqtts']) {
    const source = await addSource({ url: `${scheme}://127.1:${listener.address().port}` });
    await shows(source, { state: 'failing', problem: expect.stringMatching(/LAPWING_MQTT_ALLOW/) });
  }
  expect(callers).toEqual([]);
});

(POSTGRES_URL ? test : test.skip)('of two processes one subscribes, and the other takes over its session', async () => {
  await start();
  await addSource();
  const first = await subscribedCaller();
  stopAfter(await server.startPeer());
  first.send(published(1, 'farm/tank', { level: 70 }));
  await first.take();
  expect(callers).toEqual([]);
  await server.halt();
  expect((await subscribedCaller()).connect).toMatchObject({ clientId: first.connect.clientId, clean: false });
});
