import { MINUTE } from '@/domain/time';

import { addRule, alertsOf, statusOf } from '../support/alerts';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const stateOf = async (device) => (await admin.get('/snapshot')).states.find(({ id }) => id === device.id);
const probe = (unit, quantity = null, kind = undefined) =>
  addDevice(admin, { channels: [{ key: 'x', unit, quantity, kind }] });

test.each([
  [-127, '°C', 'temperature', 'above', 8, 12],
  [-196.6, '°F', 'temperature', 'above', 46, 50],
  [327.67, '°C', null, 'below', 2, -1],
  [Math.fround(327.67), '', null, 'below', 2, -1],
  [2_000_001, '%', null, 'below', 20, 12],
])(
  "a failed probe's %d %s leaves the alert open and its rule blind",
  async (code, unit, quantity, condition, threshold, value) => {
    const device = await probe(unit, quantity);
    await addRule(admin, device, { condition, threshold });
    await device.report({ x: value });
    expect(await device.send({ values: { x: code } })).toMatchObject({
      status: 422,
      body: { rejected: [{ channel: 'x' }] },
    });
    expect(await stateOf(device)).toMatchObject({ status: 'alarm', blind: true, values: [value] });
    await device.report({ x: value });
    expect(await stateOf(device)).toMatchObject({ status: 'alarm', blind: false });
    expect(await alertsOf(admin, device)).toHaveLength(1);
  },
);

test.each([
  [85, '°C', 'soil_temperature', 14, 82],
  [185, '°F', 'soil_temperature', 57, 180],
  [655.35, 'm', 'water_level', 1.2, 655.2],
  [6553.5, 'mm', 'rain', 0, 6553.25],
])('%d %s of %s is rejected after %d, and believed after %d', async (code, unit, quantity, far, near) => {
  const device = await probe(unit, quantity);
  const readings = [code, far, code, near, code].map((value, index) => ({
    channel: 'x',
    value,
    ts: server.now() - (5 - index) * MINUTE,
  }));
  const { body } = await device.send({ readings: readings.reverse() });
  expect(body).toMatchObject({ accepted: 3, rejected: [{ index: 2 }, { index: 4 }] });
});

test.each([
  [85, '°C', 'temperature'],
  [-127, 'dBm', 'signal_strength'],
  [-32.768, '°', 'latitude'],
  [65_535, '', null],
  [-1, '°C', 'air_temperature'],
])('%d %s of %s is no code', async (value, unit, quantity) => {
  expect((await (await probe(unit, quantity)).report({ x: value })).accepted).toBe(1);
});

test('a probe that fails now and then does not put off an alert', async () => {
  const device = await probe('°C', 'temperature');
  await addRule(admin, device, { condition: 'above', threshold: 8, duration_s: 240 });
  for (const x of [12, -127, 12, -127, 12]) {
    await device.send({ values: { x } });
    await server.advance(MINUTE);
  }
  expect(await statusOf(admin, device)).toBe('alarm');
});

test.each([-1618.4, null])('the pin stays when a latitude comes with a longitude of %s', async (longitude) => {
  const device = await addDevice(admin);
  await device.report({ latitude: 48, longitude: 11 });
  await device.send({ values: { latitude: 39.5, longitude } });
  await device.report({ moisture: 30 });
  expect((await stateOf(device)).fix).toEqual([48, 11]);
});
