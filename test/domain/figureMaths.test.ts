import { combineSources } from '@/domain/sites/figures/combine';
import { figureRemarks, figureText, sourceText } from '@/domain/sites/figures/describe';
import { spanOf } from '@/domain/sites/figures/periods';
import { toIso } from '@/domain/time';

test.each([
  ['today', 'Asia/Kathmandu', '2027-01-10T06:00Z', '2027-01-09T18:15', '2027-01-10T18:15'],
  ['today', 'America/Santiago', '2027-09-05T15:00Z', '2027-09-05T04:00', '2027-09-06T03:00'],
  ['last_night', 'Europe/Madrid', '2027-03-28T20:00Z', '2027-03-27T17:00', '2027-03-28T07:00'],
  ['last_night', 'Europe/Madrid', '2027-10-31T03:00Z', '2027-10-30T16:00', '2027-10-31T08:00'],
])('%s in %s at %s', (period, zone, now, from, to) => {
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
    '10.00 ft, Down 1.00 ft/h',
  ]);
  expect(inBoth(figure('worst_quality', 'dissolved_oxygen', 'mg/L', 8, 4))[0]).toBe('4.0 mg/L, Poor');
  expect(inBoth(figure('machines_running', 'running', '', 1, 0, 1))[0]).toBe('2 of 3');
  expect(inBoth(figure('days_until_empty', null, 'd', 0.5))[0]).toBe('12 h');
});

test.each([
  [396_166, 'water_volume', 'm³', '396 ML', '321 ac·ft'],
  [15_020, 'flow', 'L/s', '15.0 m³/s', '530 cfs'],
])('%d of %s in %s reads in a larger unit', (value, quantity, unit, metric, us) => {
  expect(['metric', 'us'].map((system) => sourceText({ value, quantity, unit }, system))).toEqual([metric, us]);
});

test('the time until a tank is empty is given to the nearest hour or day', () => {
  const texts = [0.02, 0.499, 5.98, 6.2].map((value) => sourceText({ value, quantity: null, unit: 'd' }, 'metric'));
  expect(texts).toEqual(['28 min', '12 h', '6 d', '6 d']);
});
