import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { evenly, postHistory, rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const DISTANCE = { key: 'distance', label: 'Distance', unit: 'mm', quantity: 'distance' };
const AIR = { key: 'air', label: 'Air', unit: '°F', quantity: 'air_temperature' };
const HUMIDITY = { key: 'rh', label: 'Humidity', unit: '%', quantity: 'humidity' };
const TANK = { type: 'tank', inputs: { value: 'distance' }, empty: 3200, full: 200, capacity_l: 22_000 };

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.parse('2027-03-01T12:00:00Z') });
  admin = await newAdmin(server);
  site = await addSite(admin, { timezone: 'UTC' });
});
afterAll(() => server.stop());

const deviceWith = (channels, fields = {}) => addDevice(admin, { site_id: site.id, channels, ...fields });
const calculate = (device, calculation, fields = {}) =>
  admin.post('/channels', { device_id: device.id, key: calculation.type, calculation, ...fields });
const latest = (channel) => admin.get(`/channels/${channel.id}`);
const openAlerts = async (device) =>
  (await admin.get(`/alerts?device_id=${device.id}`)).items.filter((each) => !each.resolved_at);
const watch = (channel, condition, threshold) =>
  admin.post('/rules', {
    device_id: channel.device_id,
    channel_id: channel.id,
    condition,
    threshold,
    duration_s: 0,
    severity: 'critical',
  });

async function valuesOf(channel, query?: string) {
  await server.settle();
  return (await rawReadings(admin, channel.id, query)).map(({ value }) => value);
}

async function refusal(method: string, path: string, body) {
  const answer = await admin.send(method, path, body);
  expect(answer.status).toBe(400);
  return answer.body.message;
}

describe('a calculated channel', () => {
  test('has its latest value at once, its history soon, and alarms in the commit of its input', async () => {
    const device = await deviceWith([DISTANCE]);
    await postHistory(
      device,
      evenly(server.now() - MINUTE, MINUTE, 3, (index) => [200, 100, 1100][index]),
      'distance',
    );
    const level = await calculate(device, { ...TANK, inputs: { value: device.channels[0].id } });
    expect(level).toMatchObject({ unit: '%', quantity: 'tank_level', last_value: 70 });
    expect(level.calculation.inputs.value).toBe(device.channels[0].id);
    const litres = await calculate(device, TANK, { key: 'volume', unit: 'm³' });
    expect(await valuesOf(level)).toEqual([100, 100, 70]);
    expect(await valuesOf(litres)).toEqual([22, 22, 15.4]);
    expect((await latest(level)).calculating).toBeUndefined();

    await watch(level, 'below', 20);
    expect(await device.report({ distance: 2750 })).toMatchObject({ accepted: 1 });
    expect(await openAlerts(device)).toMatchObject([{ value: 15 }]);
    expect((await device.send({ values: { tank: 50 } })).body.rejected[0].reason).toMatch(/is calculated/);
  });

  test('keeps its earlier settings before a date, also for a late reading', async () => {
    const device = await deviceWith([DISTANCE]);
    const now = server.now();
    await postHistory(
      device,
      evenly(now, HOUR, 3, () => 1700),
      'distance',
    );
    const level = await calculate(device, TANK);
    await admin.patch(`/channels/${level.id}`, { calculation: { ...TANK, empty: 2200, from: toIso(now - HOUR) } });
    await device.report({ distance: 1700 }, now - 5 * HOUR);
    expect(await valuesOf(level)).toEqual([50, 50, 25, 25]);
    await admin.patch(`/channels/${level.id}`, { calculation: { ...TANK, empty: 2200 } });
    expect(await valuesOf(level)).toEqual([25, 25, 25, 25]);
  });

  test('stores nothing past the end of its table, but alarms there', async () => {
    const device = await deviceWith([{ key: 'stage', unit: 'm' }]);
    const flow = await calculate(device, {
      type: 'table',
      inputs: { value: 'stage' },
      points: [
        [1, 10],
        [3, 50],
      ],
    });
    const doubled = await calculate(device, { type: 'scale', inputs: { value: flow.id }, gain: 2 });
    await watch(doubled, 'above', 90);
    await device.report({ stage: 2 });
    await device.report({ stage: 9 });
    expect(await valuesOf(doubled)).toEqual([60]);
    expect(await latest(flow)).toMatchObject({ last_value: 50, flag: 'over' });
    expect(await openAlerts(device)).toHaveLength(1);
  });

  test('goes blind while an input on another device is stale, and stops when that leaves the site', async () => {
    const probe = await deviceWith([AIR]);
    const station = await deviceWith([HUMIDITY]);
    const dew = await calculate(probe, {
      type: 'dew_point',
      inputs: { temperature: 'air', humidity: station.channels[0].id },
    });
    await watch(dew, 'below', 0);
    const isBlind = async () => (await admin.get('/snapshot')).states.find(({ id }) => id === probe.id).blind;
    await station.report({ rh: 100 });
    await probe.report({ air: 68 });
    expect((await latest(dew)).last_value).toBe(20);

    await server.advance(10 * MINUTE);
    await probe.report({ air: 50 });
    expect([(await latest(dew)).flag, await isBlind()]).toEqual(['stale_input', true]);
    await station.report({ rh: 100 }, server.now() - SECOND);
    expect(await valuesOf(dew)).toEqual([20, 10]);
    expect([(await latest(dew)).last_value, await isBlind()]).toEqual([10, false]);

    await admin.patch(`/devices/${station.id}`, { site_id: (await addSite(admin)).id });
    expect([(await latest(dew)).flag, await isBlind()]).toEqual(['stopped', true]);
    await admin.patch(`/devices/${station.id}`, { site_id: site.id });
    expect([(await latest(dew)).flag, await isBlind()]).toEqual([undefined, false]);
    await admin.delete(`/devices/${station.id}`);
    expect(await probe.report({ air: 40 })).toMatchObject({ accepted: 1 });
    expect([(await latest(dew)).flag, await valuesOf(dew)]).toEqual(['stopped', [20, 10]]);
  });

  test('gives a day its value when it ends, and none to a day with too few readings', async () => {
    const device = await deviceWith([AIR], { expected_interval_s: 3600 });
    const days = await calculate(device, { type: 'degree_days', inputs: { temperature: 'air' }, base: 55, cap: 90 });
    const midnight = Math.ceil(server.now() / DAY) * DAY;
    await server.advance(midnight - 30 * MINUTE - server.now());
    await postHistory(
      device,
      evenly(midnight - HOUR, HOUR, 36, (index) => (index % 2 ? 60 : 80)),
      'air',
    );
    expect(await valuesOf(days)).toEqual([]);
    await server.advance(30 * MINUTE);
    expect(await rawReadings(admin, days.id)).toEqual([{ ts: midnight - SECOND, value: 15 }]);
    expect(await latest(days)).toMatchObject({
      last_value: 15,
      unit: '°F·d',
      kind: 'amount',
      expected_interval_s: 86_400,
    });
  });

  test('says that it divided by zero, and the readings are kept', async () => {
    const device = await deviceWith([{ key: 'a' }, { key: 'b' }]);
    const ratio = await calculate(device, { type: 'formula', inputs: { a: 'a', b: 'b' }, expression: 'a / b' });
    expect(await device.report({ a: 1, b: 0 })).toMatchObject({ accepted: 2 });
    expect(await latest(ratio)).toMatchObject({ last_value: null, flag: 'not_a_number' });
  });

  test('is refused in a circle, from another site, without a unit, or over readings that were sent', async () => {
    const [one, two] = [await deviceWith([DISTANCE, { key: 'raw' }]), await deviceWith([DISTANCE])];
    const far = await addDevice(admin, { channels: [DISTANCE] });
    const sum = (b: string) => ({ type: 'formula', inputs: { a: 'distance', b }, expression: 'a + b' });
    const first = await calculate(one, sum('distance'));
    const second = await calculate(two, sum(first.id));
    const change = (channel, calculation) => refusal('PATCH', `/channels/${channel.id}`, { calculation });
    expect(await change(first, sum(second.id))).toMatch(/circle/);
    expect(await change(first, sum(far.channels[0].id))).toMatch(/not at this site/);
    expect(await change(first, { type: 'chill_hours', inputs: { temperature: 'raw' } })).toMatch(/needs a unit/);
    await one.report({ raw: 4 });
    expect(await change(one.channels[1], TANK)).toMatch(/readings of its own/);
  });

  test('goes with a template, into the unit and key that the next device sends', async () => {
    const device = await deviceWith([DISTANCE]);
    await calculate(device, TANK);
    const template = await admin.post('/device-templates', { name: 'Ridge tanks', device_id: device.id });
    const next = await deviceWith(undefined, { template_id: template.id });
    await admin.patch(`/channels/${next.channels[0].id}`, { key: 'range', unit: 'cm' });
    await next.report({ range: 110 });
    expect((await latest(next.channels[1])).last_value).toBe(70);
  });
});

describe('a tank', () => {
  test('takes over the rules of a depth that was taken for per cent', async () => {
    const device = await deviceWith(undefined, { template_id: 'tank' });
    await device.report({ tank_level: 45 });
    const calculation = { type: 'tank', inputs: { value: 'tank_level' }, empty: 0, full: 300 };
    const { channels } = await admin.patch(`/devices/${device.id}`, {
      channels: [
        { key: 'level', calculation },
        { key: 'tank_level', quantity: 'water_level', unit: 'cm' },
      ],
    });
    expect(channels[0].last_value).toBe(15);
    const { items } = await admin.get(`/rules?device_id=${device.id}`);
    expect(items.find(({ name }) => name === 'Water shortage')).toMatchObject({
      channel_id: channels[0].id,
      threshold: 20,
    });
    expect(await device.report({ tank_level: 210 })).toMatchObject({ accepted: 1 });
  });

  test('gets its heights and capacity from a sheet, and new ones from the next', async () => {
    const importSheet = (...lines: string[]) =>
      admin.post(`/imports/devices?filename=tanks.csv&site_id=${site.id}`, lines.join('\n'));
    const channelsOf = async (name: string) => (await admin.get(`/devices?q=${name}`)).items[0].channels;
    const first = await importSheet(
      'Name;Template;Empty (mm);Full (mm);Capacity (kL)',
      'Saltbush;Tank;3200;200;22,000 L',
      'Woolshed;Tank;0;2400;13,5',
      'Claypan;Tank;5;5;',
    );
    expect(first).toMatchObject({ created: 2, skipped: [{ reason: expect.stringMatching(/different readings/) }] });
    const saltbush = await channelsOf('Saltbush');
    expect(saltbush[0].calculation).toMatchObject({ empty: 3200, full: 200, capacity_l: 22_000 });
    expect(saltbush.at(-1)).toMatchObject({ key: 'distance', unit: 'mm' });

    expect(await importSheet('Name;Tank height (m)', 'Woolshed;2,6')).toMatchObject({ updated: 1 });
    expect((await channelsOf('Woolshed'))[0].calculation).toMatchObject({ empty: 0, full: 2600, capacity_l: 13_500 });
  });
});

describe('a correction', () => {
  const correct = (channel, from: number, to: number, fields = {}) =>
    admin.post('/corrections', {
      channel_id: channel.id,
      from: toIso(from),
      to: toIso(to),
      action: 'exclude',
      ...fields,
    });

  test('takes a spike from the graph, the pin and the tank, until it is undone', async () => {
    const device = await deviceWith([DISTANCE]);
    const [distance] = device.channels;
    const now = server.now();
    const level = await calculate(device, TANK);
    await watch(level, 'below', 20);
    await postHistory(
      device,
      evenly(now, MINUTE, 2, (index) => [1100, 87_000][index]),
      'distance',
    );
    expect(await openAlerts(device)).toHaveLength(1);

    const correction = await correct(distance, now, now + SECOND, { reason: 'A wasp' });
    expect(await device.report({ distance: 87_000 }, now)).toMatchObject({ duplicates: 1 });
    expect([await valuesOf(distance), await valuesOf(level)]).toEqual([[1100], [70]]);
    expect(await valuesOf(distance, 'as_sent=true')).toEqual([1100, 87_000]);
    expect([(await latest(distance)).last_value, (await latest(level)).last_value]).toEqual([1100, 70]);
    expect(await openAlerts(device)).toEqual([]);
    const { items } = await admin.get(`/sites/${site.id}/activity`);
    expect(items.map(({ text }) => text).join()).toMatch(/left out Distance of Block 4 probe, .*: A wasp/);
    const range = { channel_ids: [distance.id], from: toIso(now - HOUR), to: toIso(now + HOUR) };
    expect((await admin.post('/exports', range)).files[0].rows).toBe(1);
    expect((await admin.post('/exports', { ...range, as_sent: true })).files[0].rows).toBe(2);

    await server.advance(HOUR);
    await admin.delete(`/corrections/${correction.id}`);
    expect([await valuesOf(level), (await latest(distance)).last_value]).toEqual([[70, 0], 87_000]);
    expect(await openAlerts(device)).toEqual([]);
  });

  test('of every reading loses none when the device is edited', async () => {
    const device = await deviceWith([DISTANCE]);
    await device.report({ distance: 5 });
    const correction = await correct(device.channels[0], server.now() - HOUR, server.now() + 1);
    await admin.patch(`/devices/${device.id}`, { expected_interval_s: 300 });
    await admin.delete(`/corrections/${correction.id}`);
    expect(await valuesOf(device.channels[0])).toEqual([5]);
  });

  test('adds an offset or a drift, in hourly summaries too, and never in the future', async () => {
    const device = await deviceWith([DISTANCE]);
    const [distance] = device.channels;
    const [from, to] = [server.now() - 4000 * MINUTE, server.now()];
    await postHistory(
      device,
      evenly(to - MINUTE, MINUTE, 4000, () => 100),
      'distance',
    );
    await server.advance(MINUTE);
    await correct(distance, from, to, { action: 'offset', amount: 10 });
    await correct(distance, from, to, { action: 'drift', amount: 40 });
    const values = await valuesOf(distance);
    expect([values[0], values[2000]]).toEqual([110, 130]);
    const stats = await admin.get(`/channels/${distance.id}/stats?from=${toIso(from)}&to=${toIso(to)}`);
    expect(stats).toMatchObject({ min: 110, max: 149.99 });
    const ahead = { channel_id: distance.id, from: toIso(to), to: toIso(to + DAY), action: 'exclude' };
    expect(await refusal('POST', '/corrections', ahead)).toMatch(/future/);
  });

  test('converts the history when the device changes its unit, and the rule and the tank mean the same', async () => {
    const device = await deviceWith([DISTANCE]);
    const [distance] = device.channels;
    const level = await calculate(device, TANK);
    await watch(distance, 'below', 1500);
    await device.report({ distance: 1100 }, server.now() - MINUTE);
    const changed = await admin.patch(`/channels/${distance.id}`, { unit: 'cm', convert_before: toIso(server.now()) });
    expect(changed.last_value).toBe(110);
    expect(await openAlerts(device)).toHaveLength(1);
    await device.report({ distance: 170 });
    expect([await valuesOf(distance), await valuesOf(level)]).toEqual([
      [110, 170],
      [70, 50],
    ]);
    expect(await valuesOf(distance, 'as_sent=true')).toEqual([1100, 170]);
  });

  test('of the unit converts nothing twice when another channel is merged in', async () => {
    const device = await deviceWith([DISTANCE, { key: 'range', unit: 'cm' }]);
    const [distance, range] = device.channels;
    await device.report({ range: 110 }, server.now() - MINUTE);
    await admin.patch(`/channels/${distance.id}`, { unit: 'cm', convert_before: toIso(server.now()) });
    expect(await refusal('POST', `/channels/${distance.id}/merge`, { into: range.id })).toMatch(/has corrections/);
    expect((await admin.post(`/channels/${range.id}/merge`, { into: distance.id })).last_value).toBe(110);
    expect(await valuesOf(distance)).toEqual([110]);
  });

  test('leaves a reading entered by hand, which is no sign of life', async () => {
    const device = await deviceWith([DISTANCE]);
    const level = await calculate(device, TANK);
    await correct(device.channels[0], server.now() - DAY, server.now());
    const dip = { channel_id: device.channels[0].id, ts: toIso(server.now() - MINUTE), value: 1700 };
    const entered = await admin.post('/manual-readings', dip);
    expect(await valuesOf(level)).toEqual([50]);
    expect(await admin.get(`/devices/${device.id}`)).toMatchObject({
      status: 'offline',
      last_seen_at: null,
      channels: [{ last_value: null }, { last_value: null }],
    });
    await admin.delete(`/corrections/${entered.id}`);
    expect(await valuesOf(level)).toEqual([]);
  });
});

test.each([0, 20])(
  'a distance sensor that fails to %i mm neither fills its tank nor clears the alarm',
  async (code) => {
    const device = await deviceWith([DISTANCE]);
    const level = await calculate(device, TANK);
    await watch(level, 'below', 20);
    await device.report({ distance: 2750 });
    await device.report({ distance: code });
    expect(await latest(level)).toMatchObject({ last_value: 15, flag: 'no_echo' });
    expect([await valuesOf(level), (await openAlerts(device)).length]).toEqual([[15], 1]);
    const { items } = await admin.get(`/sites/${site.id}/today`);
    expect(items.find((item) => item.channel_id === level.id).standing).toBe('stale');
  },
);

test('a rule that was queued behind its new channel names it by key', async () => {
  const device = await deviceWith([DISTANCE]);
  const rule = { device_id: device.id, channel_id: null, channel_key: 'tank', condition: 'below', threshold: 20 };
  expect(await refusal('POST', '/rules', rule)).toContain('Choose a channel');
  const level = await calculate(device, TANK);
  expect(await admin.post('/rules', rule)).toMatchObject({ channel_id: level.id });
});
