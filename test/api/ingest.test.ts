import { Client } from '@/dev/client';
import { MINUTE, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.parse('2026-03-10T12:00:00Z') });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const stored = async (device, index = 0) => (await admin.get(`/channels/${device.channels[index].id}/readings`)).points;
const reload = (device) => admin.get(`/devices/${device.id}`);

test('a reading turns a new device ok, and silence of over three intervals turns it offline', async () => {
  const device = await addDevice(admin);
  expect(device).toMatchObject({ status: 'offline', last_seen_at: null });
  expect(await device.report({ moisture: 24.1 })).toEqual({ accepted: 1, duplicates: 0, rejected: [] });
  expect(await reload(device)).toMatchObject({
    status: 'ok',
    channels: [{ last_value: 24.1, last_at: toIso(server.now()) }],
  });
  await server.advance(180 * SECOND);
  expect((await reload(device)).status).toBe('ok');
  await server.advance(SECOND);
  expect((await reload(device)).status).toBe('offline');
});

test('a batch stores its good readings and names each bad one', async () => {
  const device = await addDevice(admin);
  const at = (minutes) => server.now() + minutes * MINUTE;
  const cases = [
    [{ value: '18.5', ts: at(-3) }],
    [{ value: true, ts: at(-2) / 1000 }],
    [{ value: 20, ts: toIso(at(119)).replace('T', ' ').replace('.000Z', '+0200') }],
    [{ value: 21, ts: at(10) }],
    [{ value: 1, ts: at(10) + 1 }, /future/],
    [{ value: 1, ts: 86_400 }, /1970/],
    [{ value: 1, ts: '2026-03-10T11:00:00' }, /no time zone/],
    [{ value: 1, ts: '2026-02-30T11:00:00Z' }, /not ISO/],
    [{ value: null }, /finite/],
    [{ value: '' }, /finite/],
    [{ value: 'NAN' }, /finite/],
    [{ value: '0x10' }, /finite/],
    [{ value: -9999 }, /impossible/],
    [{ value: 1, channel: '' }, /channel must be/],
  ];
  const { status, body } = await device.send({
    readings: cases.map(([reading]) => ({ channel: 'moisture', ...reading })),
  });
  expect(status).toBe(200);
  expect(body.rejected).toMatchObject(
    cases.flatMap(([, reason], index) => (reason ? [{ index, reason: expect.stringMatching(reason) }] : [])),
  );
  expect(await stored(device)).toEqual(
    [
      [-3, 18.5],
      [-2, 1],
      [-1, 20],
      [10, 21],
    ].map(([minutes, value]) => ({ ts: toIso(at(minutes)), value })),
  );
});

test('a message with nothing usable gets 422, and one that cannot be read gets 400 naming the field', async () => {
  const device = await addDevice(admin);
  expect((await device.send({ values: { moisture: null } })).status).toBe(422);
  expect(await device.send('{"values":')).toMatchObject({ status: 400, body: { details: [{ field: 'body' }] } });
  expect(await device.send({ readings: 5 })).toMatchObject({ status: 400, body: { details: [{ field: 'readings' }] } });
  expect((await device.send({ readings: Array(10_001).fill({ channel: 'moisture', value: 1 }) })).body.message).toMatch(
    /10,000/,
  );
  expect((await device.send(' '.repeat(5 * 2 ** 20))).status).toBe(413);
  expect(await stored(device)).toEqual([]);
});

test('a missing or wrong key is refused, and so is a sign-in token', async () => {
  for (const key of [undefined, 'lwd_wrong', admin.token]) {
    expect((await new Client(server.url, key).send('POST', '/ingest', { values: { a: 1 } })).status).toBe(401);
  }
});

test.each([3, 300])('repeats of %i readings are ignored, also when they arrive together', async (count) => {
  const device = await addDevice(admin);
  const readings = Array.from({ length: count }, (_, index) => ({
    channel: 'moisture',
    value: index % 100,
    ts: server.now() - index * SECOND,
  }));
  const answers = await Promise.all([1, 2, 3].map(() => device.send({ readings: [...readings, readings[0]] })));
  expect(answers.map(({ body }) => body.accepted).sort()).toEqual([0, 0, count]);
  expect((await device.send({ readings: readings.map((reading) => ({ ...reading, value: 99 })) })).body).toMatchObject({
    duplicates: count,
  });
  expect((await stored(device)).map(({ value }) => value)).toEqual(readings.map(({ value }) => value).reverse());
});

test('undated readings in the same millisecond are all kept', async () => {
  const device = await addDevice(admin);
  for (const moisture of [1, 2, 3]) await device.report({ moisture });
  expect((await stored(device)).map(({ value }) => value)).toEqual([1, 2, 3]);
});

test('the latest value belongs to the newest time, whatever the order of arrival', async () => {
  const device = await addDevice(admin);
  await device.report({ moisture: 30 }, server.now() - MINUTE);
  await device.report({ moisture: 10 }, server.now() - 2 * MINUTE);
  expect(await reload(device)).toMatchObject({ last_seen_at: toIso(server.now()), channels: [{ last_value: 30 }] });
});

test('an unknown key creates its channel, up to 200 a device', async () => {
  const device = await addDevice(admin);
  const result = await device.report(
    Object.fromEntries(Array.from({ length: 201 }, (_, index) => [`probe_${index}`, index])),
  );
  expect(result).toMatchObject({
    accepted: 199,
    rejected: [{ index: 199 }, { index: 200, reason: expect.stringMatching(/200 channels/) }],
  });
  expect((await reload(device)).channels[199]).toMatchObject({ key: 'probe_198', last_value: 198 });
});
