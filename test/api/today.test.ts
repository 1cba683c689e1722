import { mapValues } from 'es-toolkit';

import { figureRemarks, figureText } from '@/domain/sites/figures/describe';
import { DAY, HOUR, MINUTE, toIso } from '@/domain/time';
import { CHECKED_EVENT } from '@/domain/today/calls';
import { describeItem } from '@/domain/today/describe';

import { every, measuredSite, MIDNIGHT, NOON } from '../support/figures';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: NOON });
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

/** Three days of a level that stands at `value` at `until`, having changed steadily. */
async function level(site, [quantity, unit], value, perHour, { marks, until = NOON, hours = 72, ...fields } = {}) {
  const history = every(30 * MINUTE, until - hours * HOUR, (ts) => value + (perHour * (ts - until)) / HOUR, until);
  const device = await site.measure(quantity, unit, history, { expected_interval_s: 1800, ...fields });
  if (marks) await admin.patch(`/channels/${device.channels[0].id}`, { low_mark: marks[0], high_mark: marks[1] });
  return device;
}

const SOIL = ['soil_moisture', '%'];
const TANK = ['tank_level', '%'];
const itemsOf = async (path, person = admin) => (await person.get(path)).items;

function inBothSystems(item, channel, capacityL) {
  return ['metric', 'us'].map((system) => {
    const { figure, status, facts, tone } = describeItem(item, {
      channel,
      capacityL,
      system,
      timeZone: 'Europe/Madrid',
      now: NOON,
    });
    return [figure, status, ...facts, tone].join(' | ');
  });
}

test('fields are ranked: past the mark, stale, by due time, the rest, and those without marks', async () => {
  const site = await measuredSite(admin, 'agriculture');
  const place = { lat: 41, lon: -3 };
  const area = await admin.post('/areas', { site_id: site.id, name: 'Pivot', circle: { ...place, radius_m: 300 } });
  const unmarked = await level(site, SOIL, 5, -0.05);
  const steady = await level(site, SOIL, 21, 0, { marks: [20, 30] });
  const sand = await level(site, SOIL, 12, -1 / 24, { marks: [6, 14] });
  const clay = await level(site, ['soil_moisture', 'm³/m³'], 0.29, -0.01 / 24, { marks: [0.28, 0.38], ...place });
  const stale = await level(site, SOIL, 29, -0.1, { marks: [20, 30], until: NOON - 5 * HOUR });
  const past = await level(site, SOIL, 19.125, -0.125, { marks: [20, 30] });

  const items = await itemsOf(`/sites/${site.id}/today`);
  expect(items).toMatchObject([
    { device_id: past.id, percent: -8.75, due_at: toIso(NOON - 7 * HOUR), area_id: null },
    { device_id: stale.id, percent: 90, due_at: null },
    { device_id: clay.id, channel_id: clay.channels[0].id, percent: 10, due_at: toIso(NOON + DAY), area_id: area.id },
    { device_id: sand.id, percent: 75, due_at: toIso(NOON + 6 * DAY) },
    { device_id: steady.id, percent: 10, due_at: null },
    { device_id: unmarked.id, percent: null, due_at: null },
  ]);
  expect([past, stale, clay, sand].map(({ channels }, index) => inBothSystems(items[index], channels[0])[0])).toEqual([
    '0 % | Due since 05:00 | reads 19.1 % | alarm',
    '90 % | No reading for 5 h | last read 29.0 % | muted',
    '10 % | Due tomorrow | reads 0.29 m³/m³ | warning',
    '75 % | Due Saturday | reads 12.0 % | ok',
  ]);
  expect(await itemsOf(`/sites/${site.id}/today?area_id=${area.id}`)).toEqual([items[2]]);
  expect(await admin.get(`/sites/${site.id}/today?limit=2`)).toMatchObject({ items: items.slice(0, 2), total: 6 });
  expect((await itemsOf('/today')).map((item) => item.device_id)).toEqual([past.id, clay.id]);
});

test('a root zone says how much it needs, and one that was just watered says so', async () => {
  const site = await measuredSite(admin, 'agriculture');
  const { channels } = await level(site, ['root_zone', 'mm'], 142, -1 / 6, { marks: [138, 180] });
  const history = every(5 * MINUTE, NOON - 2 * DAY, (ts) => (ts < MIDNIGHT - 3 * HOUR ? 140 : 175));
  const watered = await site.measure('root_zone', 'mm', history);
  await admin.patch(`/channels/${watered.channels[0].id}`, { low_mark: 138, high_mark: 180 });
  expect((await itemsOf(`/sites/${site.id}/today`)).flatMap((item) => inBothSystems(item, channels[0]))).toEqual([
    '10 % | Due tomorrow | 38 mm | warning',
    '10 % | Due tomorrow | 1.5 in | warning',
    '88 % | Watered yesterday | 5 mm | ok',
    '88 % | Watered yesterday | 0.2 in | ok',
  ]);
});

test("a farm's weather and its season, against last season and the allocation", async () => {
  const site = await measuredSite(admin, 'agriculture');
  await admin.patch(`/sites/${site.id}`, { season_start: '10-01', water_allocation_m3: 6000 });
  const octoberOf = (year, valueAt) =>
    every(DAY, Date.parse(`${year}-09-28T23:59:59+02:00`), valueAt, Date.parse(`${year}-10-30T23:59:59+02:00`));
  const daily = { expected_interval_s: 86_400 };
  await site.measure('degree_days', '°F·d', [...octoberOf(2026, () => 9), ...octoberOf(2027, () => 18)], daily);
  await site.measure(
    'chill_hours',
    'hours',
    octoberOf(2027, () => 4),
    daily,
  );
  await site.measure('rain', 'mm', [...octoberOf(2026, () => 2.54).slice(-10), ...octoberOf(2027, () => 2.54)], daily);
  await site.measure(
    'water_volume',
    'm³',
    octoberOf(2027, (_ts, day) => 5000 + 50 * day),
    daily,
  );
  await site.measure(
    'et0',
    'mm',
    octoberOf(2027, () => 5.08),
    daily,
  );
  await site.measure('delta_t', '°C', 4);
  await site.measure('wet_bulb', '°C', 15);
  await site.measure('wind_speed', 'm/s', 5);

  const figures = { ...(await site.figures()), ...(await site.figures('?part=season')) };
  const inWords = (figure) =>
    ['metric', 'us'].map((system) => [figureText(figure, system), ...figureRemarks(figure, system)].join(' | '));
  expect(mapValues(figures, inWords)).toMatchObject({
    delta_t: ['4.0 °C', '7.2 °F'],
    wet_bulb: ['15.0 °C', '59.0 °F'],
    wind: ['18.0 km/h', '11.2 mph'],
    et_yesterday: ['5.08 mm', '0.2 in'],
    et_week: ['35.6 mm', '1.4 in'],
    degree_days: ['300 °C·d | Last season 150 °C·d', '540 °F·d | Last season 270 °F·d'],
    chill_hours: ['120 hours', '120 hours'],
    rain_season: ['76.2 mm | Last season at least 25.4 mm', '3.0 in | Last season at least 1.0 in'],
    water_season: ['1,500 m³ | 25 % of 6,000 m³', '396,258 gal | 25 % of 1,585,032 gal'],
  });
});

test('a probe with four depths is one place, and marks are set on all of them at once, in their own units', async () => {
  const channels = ['%', '%', '%', 'm³/m³'].map((unit, depth) => ({
    key: `d${depth}`,
    unit,
    quantity: 'soil_moisture',
  }));
  const probe = await addDevice(admin, { channels });
  await probe.report({ d0: 28, d1: 26, d2: 24, d3: 0.22 });
  const marks = { quantity: 'soil_moisture', unit: '%', low_mark: 20, high_mark: 30 };
  await admin.post('/devices/bulk', { ids: [probe.id], marks });
  expect(await itemsOf(`/sites/${probe.site_id}/today`)).toMatchObject([
    { channel_id: probe.channels[3].id, percent: 20, marks: { low: 0.2, high: 0.3 } },
  ]);
  expect(await admin.send('PATCH', `/channels/${probe.channels[0].id}`, { low_mark: 35 })).toMatchObject({
    status: 400,
    body: { details: [{ field: 'high_mark', message: expect.stringContaining('must be above the refill mark') }] },
  });
});

test('a tank at 48 % that loses 4 % an hour comes before one at 12 %, with its litres in both systems', async () => {
  const site = await measuredSite(admin, 'remote_asset');
  const low = await level(site, TANK, 12, -0.25);
  const leaking = await level(site, TANK, 48, -4, { hours: 6 });
  const check = (device, at) =>
    admin.post('/annotations', { ...CHECKED_EVENT, scope: 'device', scope_id: device.id, start_ts: toIso(at) });
  await check(low, MIDNIGHT + HOUR);
  await check(leaking, MIDNIGHT - HOUR);

  const items = await itemsOf(`/sites/${site.id}/today`);
  expect(items).toMatchObject([
    { device_id: leaking.id, percent: 48, due_at: toIso(NOON + 12 * HOUR), checked_at: null },
    { device_id: low.id, percent: 12, due_at: toIso(NOON + 2 * DAY), checked_at: toIso(MIDNIGHT + HOUR) },
  ]);
  expect(inBothSystems(items[0], low.channels[0])[0]).toBe('48 % | ↓ 4 % an hour · empty tomorrow | warning');
  expect(inBothSystems(items[1], low.channels[0], 22_000)).toEqual([
    '12 % | Empty Tuesday | 2,640 L | uses 1,320 L a day | warning',
    '12 % | Empty Tuesday | 697 gal | uses 349 gal a day | warning',
  ]);
});

test('a project and a group rank rivers across sites, and a viewer sees only their own', async () => {
  const project = await admin.post('/projects', { name: 'Catchment' });
  const sites = [await measuredSite(admin, 'environmental'), await measuredSite(admin, 'environmental')];
  for (const { id } of sites) await admin.patch(`/sites/${id}`, { project_id: project.id });
  const high = await level(sites[0], ['water_level', 'ft'], 11, -0.01, { marks: [2, 12] });
  const rising = await level(sites[1], ['water_level', 'm'], 2.5, 0.25, { marks: [1, 4], hours: 5 });
  const group = await admin.post('/groups', { name: 'Gauges', filter: { quantities: ['water_level'] } });
  const viewer = await newMember(admin, 'viewer', [sites[0].id]);

  for (const path of [`/projects/${project.id}/today`, `/groups/${group.id}/today`, '/today?show=site_leads']) {
    const items = await itemsOf(path);
    expect(items).toMatchObject([
      { device_id: rising.id, percent: 50, per_hour: 0.25, due_at: toIso(NOON + 6 * HOUR) },
      { device_id: high.id, percent: 90, due_at: null },
    ]);
    expect(inBothSystems(items[0], rising.channels[0])).toEqual([
      '2.50 m | ↑ 0.25 m an hour · flood about 18:00 | 1.5 m below flood | warning',
      '8.20 ft | ↑ 0.82 ft an hour · flood about 18:00 | 4.9 ft below flood | warning',
    ]);
    expect(await itemsOf(path, viewer)).toMatchObject([{ device_id: high.id }]);
  }
});

test("a plant is ranked by nearness to either mark, with each machine's hours and starts", async () => {
  const site = await measuredSite(admin, 'industrial');
  await level(site, ['pressure', 'kPa'], 400, 0, { marks: [200, 600] });
  await level(site, ['pressure', 'kPa'], 280, 0, { marks: [200, 600] });
  await level(site, ['pressure', 'kPa'], 100, 0);
  const bearing = await level(site, ['temperature', '°C'], 75, 0, { marks: [30, 80] });
  // On for the first two hours of every six, from three days before midnight.
  await site.measure(
    'running',
    '',
    every(5 * MINUTE, MIDNIGHT - 3 * DAY, (_ts, step) => Number(step % 72 < 24)),
  );

  const { items, machines } = await admin.get(`/sites/${site.id}/today`);
  expect(items.map(({ percent }) => percent)).toEqual([90, 20, 50]);
  expect(inBothSystems(items[0], bearing.channels[0])).toEqual([
    '75.0 °C | Near its mark | 5 °C below high | warning',
    '167 °F | Near its mark | 9 °F below high | warning',
  ]);
  expect(machines).toMatchObject([{ today: { hours: 5, starts: 3, gaps: false }, week: { hours: 29, starts: 14 } }]);
});

test('the Tank template warns of a fast fall', async () => {
  const tank = await addDevice(admin, { template_id: 'tank', channels: undefined, expected_interval_s: 1800 });
  const readings = every(30 * MINUTE, NOON - 3 * HOUR, (_ts, step) => 60 - 2 * step);
  await tank.send({ readings: readings.map(([ts, value]) => ({ channel: 'tank_level', ts, value })) });
  expect((await admin.get('/alerts')).items).toMatchObject([{ name: 'Falling fast' }]);
});

test('a probe that sends an impossible value is stale at once, until its next good one', async () => {
  const probe = await addDevice(admin, { expected_interval_s: 1800 });
  const standingAfter = async (moisture, minutesAgo) => {
    await probe.send({ values: { moisture }, ts: server.now() - minutesAgo * MINUTE });
    return (await itemsOf(`/sites/${probe.site_id}/today`)).map(({ standing, value }) => [standing, value]);
  };
  expect(await standingAfter(30, 3)).toEqual([['other', 30]]);
  expect(await standingAfter(655.35, 2)).toEqual([['stale', 30]]);
  expect(await standingAfter(29, 1)).toEqual([['other', 29]]);
});
