import { combineSources } from '@/domain/sites/figures/combine';
import { figureRemarks, figureText } from '@/domain/sites/figures/describe';
import { counterGrowth, daysUntilEmpty } from '@/domain/sites/figures/maths';
import { spanOf } from '@/domain/sites/figures/periods';
import { HOUR, toIso } from '@/domain/time';

const hourly = (values: number[]) => values.map((value, hour) => ({ ts: hour * HOUR, value }));

test.each([
  ['no readings', [], 0],
  ['a steady climb', [100, 104, 110], 10],
  ['a reset to zero', [100, 110, 0, 0, 4], 14],
  ['a reset between readings', [100, 110, 3, 5], 15],
  ['two resets', [100, 2, 30, 1], 31],
  ['a used meter put in its place', [50_000, 50_004, 12_000, 12_003], 7],
  ['a wobble', [1000.5, 1000.25, 1000.5, 1001], 0.5],
  ['a logger that sent 0 for a while', [1000, 0, 0, 1002], 2],
  ['a 16-bit register that wraps', [65_530, 65_535, 4], 9],
])('a counter with %s', (_what, values, growth) => {
  expect(counterGrowth(hourly(values))).toBe(growth);
});

test.each([
  ['falls 1 % an hour', [52, 51, 50, 49, 48], 2],
  ['was filled and falls again', [30, 20, 10, 60, 98, 100, 99, 98, 97, 96], 4],
  ['is dry', [0, 0], 0],
  ['stands still', [50, 50, 50, 50, 50], undefined],
  ['is being filled', [50, 40, 30, 20, 60], undefined],
  ['has fallen for only two hours', [50, 40, 30], undefined],
])('a tank that %s', (_what, levels, days) => {
  expect(daysUntilEmpty(hourly(levels), levels.at(-1))).toEqual(days && expect.closeTo(days));
});

test.each([
  ['today', 'Asia/Kathmandu', '2027-01-10T06:00Z', '2027-01-09T18:15'],
  ['today', 'America/Santiago', '2027-09-05T15:00Z', '2027-09-05T04:00'],
  ['last_night', 'Europe/Madrid', '2027-03-28T20:00Z', '2027-03-27T17:00', '2027-03-28T06:59'],
  ['last_night', 'Europe/Madrid', '2027-10-31T03:00Z', '2027-10-30T16:00'],
])('%s in %s at %s', (...[period, zone, now, from, to = now.slice(0, 16)]) => {
  const span = spanOf(period, Date.parse(now), zone);
  expect([span.from, span.to].map((time) => toIso(time).slice(0, 16))).toEqual([from, to]);
});

test('figures read in metric or US units', () => {
  const figure = (id, quantity, unit, ...values) =>
    combineSources(
      id,
      values.map((value) => ({ quantity, unit, value, trend: id === 'water_level' ? -0.3048 : undefined })),
      [],
    );
  const inBoth = (shown) =>
    ['metric', 'us'].map((units) => [figureText(shown, units), ...figureRemarks(shown, units)].join(', '));
  expect(inBoth(figure('night_low', 'air_temperature', '°C', 0))).toEqual(['0.0 °C', '32.0 °F']);
  expect(inBoth(figure('pressure_range', 'pressure', 'kPa', 480, 212))).toEqual(['212–480 kPa', '30.7–69.6 psi']);
  expect(inBoth(figure('water_level', 'water_level', 'm', 3.048))).toEqual([
    '3.05 m, Down 0.305 m/h',
    '10.0 ft, Down 1.0 ft/h',
  ]);
  expect(inBoth(figure('worst_quality', 'dissolved_oxygen', 'mg/L', 8, 4))[0]).toBe('4.0 mg/L, Poor');
  expect(inBoth(figure('machines_running', 'running', '', 1, 0, 1))[0]).toBe('2 of 3');
  expect(inBoth(figure('days_until_empty', null, 'd', 0.5))[0]).toBe('12 h');
});
