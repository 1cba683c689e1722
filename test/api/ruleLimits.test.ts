import { HOUR, MINUTE } from '@/domain/time';

import { addRule, alertsOf } from '../support/alerts';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const RUNNING = { condition: 'above', threshold: 0.5 };

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.parse('2026-03-10T05:00:00Z') });
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
});

const fromTemplate = (id: string) =>
  addDevice(admin, { template_id: id, channels: undefined, expected_interval_s: undefined });
const rulesOf = async (device) => (await admin.get(`/rules?device_id=${device.id}`)).items;
const addPump = (flowUnit: string, ...more) =>
  addDevice(admin, {
    channels: [{ key: 'flow', unit: flowUnit, quantity: 'flow' }, { key: 'running', quantity: 'running' }, ...more],
  });

async function refusal(method: string, path: string, body) {
  const { status, body: answer } = await admin.send(method, path, body);
  return `${status} ${answer.details?.[0]?.field}`;
}

test('a night that hovers round 2 °C on the built-in weather station is one alert', async () => {
  const station = await fromTemplate('weather_station');
  const readings = Array.from({ length: 576 }, (_, index) => ({
    channel: 'air_temperature',
    ts: server.now() - (575 - index) * MINUTE,
    value: index % 2 ? 2.1 : 1.9,
  }));
  await station.send({ readings });
  expect(await alertsOf(admin, station)).toMatchObject([{ name: 'Frost risk', state: 'active' }]);
});

test.each(['bore_pump', 'pump'])('a %s, and a template saved from it, alerts when it runs with no flow', async (id) => {
  const own = await admin.post('/device-templates', { name: 'Ours', device_id: (await fromTemplate(id)).id });
  const pump = await fromTemplate(own.id);
  for (const [running, alerts] of [
    [0, []],
    [1, [{ name: 'Running with no flow' }]],
  ]) {
    for (let step = 0; step < 4; step++) await server.advance(2 * MINUTE).then(() => pump.report({ flow: 0, running }));
    expect(await alertsOf(admin, pump)).toMatchObject(alerts);
  }
});

test('"Clears at" lies on the safe side, and follows an edit that says nothing of it, as does an automatic name', async () => {
  const path = `/rules/${(await addRule(admin, await addDevice(admin), { clear_threshold: 22 })).id}`;
  expect(await refusal('PATCH', path, { clear_threshold: 19 })).toBe('400 clear_threshold');
  expect(await admin.patch(path, { threshold: 30 })).toMatchObject({ clear_threshold: 32, name: 'Low soil moisture' });
  expect(await admin.patch(path, { condition: 'above' })).toMatchObject({
    clear_threshold: 28,
    name: 'High soil moisture',
  });
  await admin.patch(path, { name: 'Bogged', clear_threshold: null });
  expect(await admin.patch(path, { condition: 'below' })).toMatchObject({ clear_threshold: null, name: 'Bogged' });
});

test('an open alert keeps the threshold that it crossed', async () => {
  const device = await addDevice(admin);
  const rule = await addRule(admin, device);
  for (const moisture of [18, 12]) await server.advance(MINUTE).then(() => device.report({ moisture }));
  await admin.patch(`/rules/${rule.id}`, { threshold: 15 });
  expect(await alertsOf(admin, device)).toMatchObject([{ state: 'active', value: 18, threshold: 20 }]);
});

test('"Only while" names another channel of the device, and both levels follow a change of unit', async () => {
  const pump = await addPump('L/s', { key: 'pressure', unit: 'bar', quantity: 'pressure' });
  const [flow, , pressure] = pump.channels;
  const onlyWhile = { channel_id: pressure.id, condition: 'above', threshold: 2 };
  const path = `/rules/${(await addRule(admin, pump, { threshold: 1, clear_threshold: 2, only_while: onlyWhile })).id}`;
  for (const { id } of [flow, (await addPump('L/s')).channels[1]])
    expect(await refusal('PATCH', path, { only_while: { ...RUNNING, channel_id: id } })).toBe(
      '400 only_while.channel_id',
    );
  await admin.patch(`/channels/${flow.id}`, { unit: 'L/min' });
  await admin.patch(`/channels/${pressure.id}`, { unit: 'kPa' });
  expect(await rulesOf(pump)).toMatchObject([
    { threshold: 60, clear_threshold: 120, only_while: { ...onlyWhile, threshold: 200 } },
  ]);
  await admin.delete(`/channels/${pressure.id}`);
  expect(await rulesOf(pump)).toEqual([]);
});

test("a group's rule carries its margin, condition, schedule and escalation to each member that can have them", async () => {
  const [pump, twin] = [await addPump('L/min'), await addPump('L/s', { key: 'standby', quantity: 'running' })];
  const group = await admin.post('/groups', { name: 'Pumps', device_ids: [pump.id, twin.id] });
  const carried = {
    schedule: { months: [1, 2, 3], hours: { from: 22, to: 6 } },
    escalation: [{ after_s: 600, notify: ['email'], recipient_user_ids: [admin.userId] }],
  };
  const rule = await admin.post('/group-rules', {
    ...carried,
    group_id: group.id,
    quantity: 'flow',
    condition: 'below',
    threshold: 1,
    clear_threshold: 1.5,
    only_while: { ...RUNNING, quantity: 'running', unit: '' },
  });
  expect(rule.skipped).toMatchObject([{ device_id: twin.id, reason: 'Has several channels for Running' }]);
  await admin.patch(`/group-rules/${rule.id}`, { threshold: 2 });
  expect(await rulesOf(pump)).toMatchObject([
    { ...carried, threshold: 120, clear_threshold: 150, only_while: { ...RUNNING, channel_id: pump.channels[1].id } },
  ]);
});

test('escalation names only members, and viewers are not shown it', async () => {
  const step = { after_s: 600, notify: ['email'], recipient_user_ids: [admin.userId] };
  const path = `/rules/${(await addRule(admin, await addDevice(admin), { escalation: [step] })).id}`;
  const escalation = [{ ...step, recipient_user_ids: [(await newAdmin(server)).userId] }];
  expect(await refusal('PATCH', path, { escalation })).toBe('400 recipient_user_ids');
  expect((await (await newMember(admin, 'viewer')).get(path)).escalation).toEqual([]);
});

test.each([
  ['its site gets another time zone', (device) => admin.patch(`/sites/${device.site_id}`, { timezone: 'UTC' })],
  [
    'it moves to a site in another time zone',
    async (device) => admin.patch(`/devices/${device.id}`, { site_id: (await addSite(admin, { timezone: 'UTC' })).id }),
  ],
])("a rule's hours follow the device when %s", async (_name, change) => {
  const device = await addDevice(admin);
  const from = Math.floor(server.now() / HOUR) % 24;
  await addRule(admin, device, { schedule: { hours: { from, to: (from + 1) % 24 } } });
  await device.report({ moisture: 18 });
  expect(await alertsOf(admin, device)).toEqual([]);
  await change(device).then(server.settle);
  expect(await alertsOf(admin, device)).toHaveLength(1);
});

test('"Only while" it rains means while the console\'s counter rises, not once it has ever counted', async () => {
  const station = await fromTemplate('weather_station');
  await station.report({ windspeedmph: 5, yearlyrainin: 9.2 });
  const { channels } = await admin.get(`/devices/${station.id}`);
  const [wind, rain] = ['wind_speed', 'rain'].map((key) => channels.find((channel) => channel.key === key).id);
  const onlyWhile = { channel_id: rain, condition: 'above', threshold: 0.05 };
  await addRule(admin, station, { channel_id: wind, condition: 'above', threshold: 10, only_while: onlyWhile });
  for (const [yearlyrainin, alerts] of [
    [9.2, 0],
    [9.22, 0],
    [9.3, 1],
  ]) {
    await server.advance(10 * MINUTE);
    await station.report({ windspeedmph: 15, yearlyrainin });
    expect(await alertsOf(admin, station)).toHaveLength(alerts);
  }
});

test("two people's new escalation steps are both kept", async () => {
  const path = `/rules/${(await addRule(admin, await addDevice(admin))).id}`;
  const steps = [600, 1200].map((after_s) => ({ after_s, notify: ['email'], recipient_user_ids: [admin.userId] }));
  for (const step of steps) await admin.patch(path, { escalation: [step], escalation_before: [] });
  expect((await admin.get(path)).escalation).toEqual(steps);
});
