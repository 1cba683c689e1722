import { GRAPH_COLOURS } from '@/constants/graphColours';
import { channelSearch } from '@/domain/graphs/channelSearch';
import { comparisonsOf } from '@/domain/graphs/compare';
import { layOutGraph } from '@/domain/graphs/layout';
import { linesOf, pointAt, sharedNames, stretchesOf } from '@/domain/graphs/lines';
import type { GraphSeries } from '@/domain/graphs/schemas';
import { timeTicks } from '@/domain/graphs/timeAxis';
import { valueAxes } from '@/domain/graphs/valueAxis';
import { DAY, HOUR, MINUTE, toIso } from '@/domain/time';

const START = Date.UTC(2027, 5, 1);

/** `values` are keyed by the minute. */
function series(values: Record<number, number>, fields: Partial<GraphSeries> = {}): GraphSeries {
  const points = Object.entries(values).map(([minute, value]) => ({
    ts: toIso(START + Number(minute) * MINUTE),
    value,
  }));
  const names = {
    channel_id: 'a_0',
    device_id: 'a',
    device_name: 'Gully',
    site_id: 's',
    site_name: 'Hill',
    label: 'Air',
  };
  return {
    ...names,
    unit: '°C',
    kind: 'gauge',
    quantity: 'air_temperature',
    expected_interval_s: 60,
    bucket_s: 0,
    thresholds: [],
    points,
    ...fields,
  };
}

function layOut(all: GraphSeries[], annotations = []) {
  const size = { width: 400, panelHeight: 100, fontSize: 12 };
  const layout = layOutGraph({
    lines: linesOf(all, 'metric'),
    water: [],
    annotations,
    period: { from: START, to: START + HOUR },
    timeZone: 'UTC',
    colours: GRAPH_COLOURS.dark,
    ...size,
  });
  return {
    ...layout,
    paths: (part: string) => layout.shapes.filter((shape) => shape.part === part).map(({ path }) => path),
  };
}

test("one quantity shares one unit, the reader's, and thresholds follow it", () => {
  const all = [
    series({ 0: 10 }, { thresholds: [{ value: 0, severity: 'critical' }] }),
    series({ 0: 50 }, { unit: 'degF' }),
    series({ 0: 283.15 }, { unit: 'K' }),
    series({ 0: 7 }, { unit: 'counts' }),
  ];
  const shown = (system) => linesOf(all, system).map(({ points, unit }) => `${points[0].value} ${unit}`);
  expect(shown('metric')).toEqual(['10 °C', '10 °C', '10 °C', '7 counts']);
  expect(shown('us')).toEqual(['50 °F', '50 °F', '50 °F', '7 counts']);
  expect(linesOf(all, 'us')[0].thresholds[0].value).toBe(32);
  expect(linesOf([series({ 0: 2 }, { quantity: 'pressure', unit: 'bar' })], 'metric')[0].unit).toBe('bar');
});

test('a threshold that two rules share is drawn once, as the graver', () => {
  const [warning, critical] = (['warning', 'critical'] as const).map((severity) => ({ value: 2, severity }));
  const lines = linesOf(
    [warning, critical].map((rule) => series({ 0: 3 }, { thresholds: [rule] })),
    'metric',
  );
  expect(valueAxes(lines)[0].thresholds).toEqual([critical]);
});

test('lines are named by what sets them apart', () => {
  const all = [series({}), series({}, { device_id: 'b', device_name: 'Ridge' })];
  expect(linesOf(all, 'metric').map(({ name }) => name)).toEqual(['Gully', 'Ridge']);
  expect(sharedNames(all)).toEqual(['Air', 'Hill']);
});

test('a silence is a gap with no value in it, and a lone reading is a dot', () => {
  const broken = series({ 0: 1, 1: 2, 3: 3, 20: 4, 40: 5, 41: 6 });
  const { paths } = layOut([broken]);
  expect(paths('line')[0].match(/M/g)).toHaveLength(2);
  expect(paths('dots')[0].match(/M/g)).toHaveLength(1);
  const [line] = linesOf([broken], 'metric');
  expect(pointAt(line, START + 21 * MINUTE)?.value).toBe(4);
  expect(pointAt(line, START + 30 * MINUTE)).toBeUndefined();
});

test('a day of 25 hours is no gap, but a missing day is', () => {
  const [line] = linesOf([series({ 0: 1, [25 * 60]: 2, [73 * 60]: 3 }, { bucket_s: 86_400 })], 'metric');
  expect(stretchesOf(line).map((points) => points.length)).toEqual([2, 1]);
});

test('an envelope is a band, and the axis reaches its short frost', () => {
  const points = [0, 1].map((minute) => ({
    ts: toIso(START + minute * MINUTE),
    value: 8,
    min: minute ? -4 : 7,
    max: 9,
  }));
  const { paths, labels } = layOut([series({}, { bucket_s: 60, points })]);
  expect(paths('band')).toHaveLength(1);
  expect(labels.map(({ text }) => text)).toContain('−5');
});

test('states are steps, amounts are bars, and a third unit starts a second panel', () => {
  const pump = series({ 0: 0, 1: 255 }, { kind: 'state', quantity: 'running', unit: '' });
  const rain = series({ 0: 2, 5: 0 }, { kind: 'amount', quantity: 'rain', unit: 'mm', bucket_s: 300 });
  const two = layOut([pump, rain]);
  const [off, corner, on] = two
    .paths('line')[0]
    .slice(1)
    .split('L')
    .map((point) => point.split(',').map(Number));
  expect(corner).toEqual([on[0], off[1]]);
  expect(on[1]).toBeGreaterThan(two.frame.top);
  expect(two.paths('bars')[0].match(/Z/g)).toHaveLength(2);
  expect(layOut([pump, rain, series({ 0: 1 })]).height).toBeGreaterThan(two.height + 100);
});

test('flat, empty and extreme series draw no broken path', () => {
  for (const values of [
    {},
    { 0: 5, 1: 5 },
    { 0: 1e300, 1: 1e300 },
    { 0: -1e-200, 1: 1e-200 },
    { 0: 0, 1: 5e-324 },
    { 0: 0, 1: 1e-310 },
    { 0: -1.7e308, 1: 1.7e308 },
  ])
    expect(JSON.stringify(layOut([series(values, { quantity: null })]).shapes)).not.toMatch(/NaN|Infinity/);
});

test('a span that began before the range is cut to it, and an event outside is left out', () => {
  const span = { id: 'span', start_ts: toIso(START - DAY), end_ts: toIso(START + 30 * MINUTE) };
  const { markers, frame } = layOut(
    [series({ 0: 1 })],
    [span, { id: 'old', start_ts: toIso(START - 1), end_ts: null }],
  );
  expect(markers).toEqual([
    { annotation: span, left: frame.left, right: expect.closeTo((frame.left + frame.right) / 2) },
  ]);
});

test('ticks fall on local midnights across a clock change', () => {
  const from = Date.parse('2027-03-26T12:00Z');
  expect(
    timeTicks({ from, to: from + 3 * DAY }, 'Europe/Madrid', 3).map(
      ({ time, label }) => `${label} ${toIso(time).slice(8, 13)}`,
    ),
  ).toEqual(['27 Mar 26T23', '28 Mar 27T23', '29 Mar 28T22']);
});

test('a search of 200,000 channels matches words of site, device and label, and builds only those asked for', () => {
  const channels = ['Soil moisture', 'Soil temperature', 'Air temperature', 'Battery'].map((label, slot) => ({
    label,
    slot,
  }));
  const devices = Array.from({ length: 50_000 }, (_unused, index) => ({
    id: `d${index}`,
    name: `Probe ${index}`,
    site_id: index % 2 ? 'odd' : 'even',
    channels,
  }));
  const find = channelSearch(devices, new Map([['odd', { name: 'Viña Raúl' }]]));
  expect(find('', 2)).toMatchObject({ total: 200_000, matches: [{ id: 'd0_0' }, { id: 'd0_1' }] });
  expect(find('temp raul', 1)).toMatchObject({ total: 50_000, matches: [{ id: 'd1_1' }] });
  expect(find('battery 49999', 9).matches.map(({ id }) => id)).toEqual(['d49999_3']);
});

test('a comparison starts with what the devices are there to measure, and names unknown units', () => {
  const battery = { slot: 1, quantity: 'battery_level', unit: '%' };
  const probe = (id: string, unit: string) => ({
    id,
    name: id,
    channels: [{ slot: 0, quantity: 'soil_moisture', unit }, battery],
  });
  expect(comparisonsOf([probe('A', '%'), probe('B', 'm³/m³'), probe('C', 'mV')])).toMatchObject([
    { quantity: 'soil_moisture', channels: [{ id: 'A_0' }, { id: 'B_0' }], leftOut: ['C (mV)'] },
    { quantity: 'battery_level' },
  ]);
});
