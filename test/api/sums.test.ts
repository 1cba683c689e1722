import { chunk } from 'es-toolkit';
import fc from 'fast-check';

import { barCaption } from '@/domain/graphs/bars';
import { lineFigures } from '@/domain/graphs/legend';
import { linesOf } from '@/domain/graphs/lines';
import { statsOf } from '@/domain/sums/stats';
import { sumPeriod } from '@/domain/sums/sums';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { every, measuredSite, MIDNIGHT, NOON } from '../support/figures';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const STEP = 15 * MINUTE;

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer({ startAt: NOON });
  admin = await newAdmin(server);
});
beforeEach(async () => {
  site = await measuredSite(admin, 'agriculture');
});
afterAll(() => server.stop());

async function channelWith(quantity, unit, history, fields = {}) {
  const { id } = (await site.measure(quantity, unit, history, { expected_interval_s: 900, ...fields })).channels[0];
  const graph = (query = '') => admin.get(`/graph-data?channel_ids=${id}&${query}`);
  return {
    id,
    graph,
    stats: (from = MIDNIGHT, to = NOON + 1) => admin.get(`/channels/${id}/stats?from=${toIso(from)}&to=${toIso(to)}`),
    line: async (query, units = 'metric') => linesOf((await graph(query)).series, units)[0],
  };
}

const untilNoon = (values) => values.map((value, index) => [NOON - (values.length - 1 - index) * STEP, value]);
const legendOf = (line) =>
  lineFigures(line)
    .map(({ label, text }) => `${label} ${text}`)
    .join(', ');

test.each([
  ['rain', 'mm', [29.2, 12.4, 29.2], 0, 0],
  ['rain', 'mm', [63.5, 63.75, 16_384], 0.25, 1],
  ['water_volume', 'm³', [0, 48_210, 48_216], 6, 1],
])('a %s counter in %s of %j makes %d in stats, graph and figure', async (quantity, unit, values, total, flagged) => {
  const counter = await channelWith(quantity, unit, untilNoon(values), { kind: 'counter' });
  expect(await counter.stats()).toMatchObject({ count: 3, total, flagged, last: values[2] });
  expect(await counter.line()).toMatchObject({ isBars: true, points: [{ value: total }], stats: { total, flagged } });
  expect(Object.values(await site.figures())).toMatchObject([{ value: total, flagged: flagged > 0 }]);
});

test("a counter's limit can be raised", async () => {
  const meter = await channelWith('water_volume', 'm³', untilNoon([0, 3000]));
  expect(await meter.stats()).toMatchObject({ total: 0, flagged: 1 });
  await admin.patch(`/channels/${meter.id}`, { max_rise_per_hour: 15_000 });
  expect(await meter.stats()).toMatchObject({ total: 3000, flagged: 0 });
});

test.each([0, STEP])('a daily total of 12, then 3 at %d ms after midnight, is 3 mm today', async (after) => {
  const history = [0, 12, 3].map((value, index) => [MIDNIGHT + after + (index - 2) * STEP, value]);
  const rain = await channelWith('rain', 'mm', history, { kind: 'counter' });
  expect([(await rain.stats(MIDNIGHT - DAY, MIDNIGHT)).total, (await rain.stats()).total]).toEqual([12, 3]);
  expect((await site.figures()).rain_today.value).toBe(3);
});

test('a pump that reports each minute was on for 17.4 h, of which 12 were today', async () => {
  site = await measuredSite(admin, 'industrial');
  const isOn = (ts) => Number(ts >= NOON - 1104 * MINUTE && ts < NOON - HOUR);
  const pump = await channelWith('running', '', every(MINUTE, NOON - DAY, isOn), { expected_interval_s: 60 });
  expect(await pump.stats(NOON - DAY)).toMatchObject({ hours_on: 17.4, starts: 1, gaps: false });
  expect(legendOf(await pump.line())).toBe('Time on 17.4 h, Starts 1, Last Stopped');
  expect((await site.figures()).run_hours_today.value).toBe(12);
});

test('wind from 350° and 10° is from 0°, in stats and in every averaged point', async () => {
  const vane = await channelWith('wind_direction', '°', [
    [NOON - 2 * STEP, 350],
    [NOON - STEP, 10],
  ]);
  expect((await vane.stats()).mean).toBe(0);
  expect((await admin.get(`/channels/${vane.id}/readings?agg=avg&bucket=3600`)).points).toMatchObject([{ value: 0 }]);
});

test('the last value under a graph of over 500 readings is the last reading', async () => {
  const tank = await channelWith(
    'tank_level',
    '%',
    every(MINUTE, NOON - 601 * MINUTE, (_ts, index) => (index < 600 ? 30 : 12), NOON - MINUTE),
  );
  expect(legendOf(await tank.line())).toBe('Lowest 12.0 %, Mean 30.0 %, Highest 30.0 %, Last 12.0 %');
});

test('the lowest under an averaged week is its one frost, in either system of units', async () => {
  const air = await channelWith(
    'air_temperature',
    '°C',
    every(STEP, NOON - 6 * DAY, (_ts, index) => (index === 99 ? -3 : 10)),
  );
  expect(legendOf(await air.line('range=7d&agg=avg'))).toBe(
    'Lowest -3.0 °C, Mean 10.0 °C, Highest 10.0 °C, Last 10.0 °C',
  );
  expect(legendOf(await air.line('range=7d&agg=avg', 'us'))).toMatch(/^Lowest 26.6 °F, Mean 50.0 °F/);
});

test("a week of rain: a cut day is partial, a silent day has no bar, and midnight's reading is the day before's", async () => {
  const isSilent = ([ts]) => ts > MIDNIGHT - 3 * DAY && ts <= MIDNIGHT - 2 * DAY;
  const history = every(STEP, MIDNIGHT - 8 * DAY, (ts) => (ts === MIDNIGHT ? 9 : 0.25)).filter(
    (each) => !isSilent(each),
  );
  const line = await (await channelWith('rain', 'mm', history)).line('range=7d');
  expect(line.points.map((bar) => `${barCaption(bar, site.timezone)}: ${bar.value}${bar.partial ? '*' : ''}`)).toEqual([
    'Sun 24 Oct: 11*',
    'Mon 25 Oct: 24',
    'Tue 26 Oct: 24',
    'Wed 27 Oct: 24',
    'Fri 29 Oct: 24',
    'Sat 30 Oct: 32.75',
    'Sun 31 Oct: 13*',
  ]);
  expect(line.stats).toMatchObject({ total: 152.75, gaps: true });
});

test("hourly bars follow the site's own hours", async () => {
  const { id } = await addSite(admin, { timezone: 'Asia/Kathmandu' });
  const rain = await channelWith('rain', 'mm', untilNoon([1, 2, 4, 8]), { site_id: id });
  expect((await rain.line()).points.map((bar) => [barCaption(bar, 'Asia/Kathmandu'), bar.value])).toEqual([
    ['31 Oct, 15:00 to 16:00', 1],
    ['31 Oct, 16:00 to 17:00', 14],
  ]);
});

test('a reading dated 3 s ahead is on a rolling graph', async () => {
  const air = await channelWith('air_temperature', '°C', [[NOON + 3 * SECOND, 7]]);
  expect(await air.line('range=1h')).toMatchObject({ points: [{ value: 7 }], stats: { last: 7 } });
});

test("under a probe's graph are the site's rain and its own field's irrigation", async () => {
  const place = { lat: 41.05, lon: -2.95 };
  await admin.post('/areas', { site_id: site.id, name: 'Pivot', circle: { ...place, radius_m: 300 } });
  const rain = await channelWith('rain', 'mm', untilNoon([2]));
  const valve = await channelWith('water_volume', 'm³', untilNoon([5, 45]), { type: 'irrigation', ...place });
  await channelWith('water_volume', 'm³', untilNoon([0, 9]), { type: 'irrigation' });
  const probe = await channelWith('soil_moisture', '%', untilNoon([20]), place);
  expect((await probe.graph()).water).toMatchObject([
    { channel_id: rain.id, stats: { total: 2 } },
    { channel_id: valve.id, stats: { total: 40 } },
  ]);
});

test('stats are those of the plain list, however late and often the readings arrive', async () => {
  const channels = ['gauge', 'amount', 'counter', 'state'].map((kind) => ({ key: kind, kind, unit: 'mm' }));
  const indices = Array.from({ length: 1500 }, (_unused, index) => index);
  const arrivals = fc.shuffledSubarray([...indices, ...indices.slice(0, 200)], { minLength: 1500 });
  const property = fc.asyncProperty(
    arrivals,
    fc.constantFrom(1, 900, 86_400),
    fc.nat(700),
    async (order, intervalS, skipped) => {
      const device = await addDevice(admin, { site_id: site.id, channels, expected_interval_s: intervalS });
      const pointOf = (index) => ({ ts: NOON - (1500 - index) * intervalS * SECOND, value: (index % 97) / 4 });
      for (const part of chunk(order, 600))
        await device.send({
          readings: part.flatMap((index) => channels.map(({ key }) => ({ channel: key, ...pointOf(index) }))),
        });
      const list = indices.filter((index) => order.includes(index)).map(pointOf);
      const period = { from: pointOf(skipped).ts, to: pointOf(1400).ts };
      for (const channel of device.channels) {
        const sums = sumPeriod({ ...channel, expected_interval_s: intervalS }, list, period, NOON);
        const path = `/channels/${channel.id}/stats?from=${toIso(period.from)}&to=${toIso(period.to)}`;
        expect(await admin.get(path)).toEqual(statsOf(sums, channel));
      }
    },
  );
  await fc.assert(property, { seed: 15, numRuns: 5, endOnFailure: true });
});
