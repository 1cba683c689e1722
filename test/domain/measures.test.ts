import { formatAge, formatInterval, formatNumber, formatValue } from '@/domain/measures/format';
import { possibleValueTest, QUANTITIES } from '@/domain/measures/quantities';
import { convertValue, findUnit } from '@/domain/measures/units';

test.each([
  [212, 'temperature', 'deg F', '°C', 100],
  [0, 'temperature', 'C', 'K', 273.15],
  [0.25, 'share', 'm3/m3', '%', 25],
  [1, 'length', 'inches', 'mm', 25.4],
  [10, 'speed', 'm/s', 'km/h', 36],
  [1, 'pressure', 'bar', 'psi', 14.5038],
  [1, 'volume', 'm^3', 'gal', 264.172],
  [1, 'flow', 'cfs', 'gpm', 448.831],
])('%d of %s in %s is, in %s, %d', (value, dimension, from, to, expected) => {
  expect(convertValue(value, dimension, from, to)).toBeCloseTo(expected, 3);
});

test("every quantity's units are known, and an unknown unit converts to nothing", () => {
  expect(
    Object.values(QUANTITIES).filter(
      ({ dimension, metric, us }) => !findUnit(dimension, metric) || !findUnit(dimension, us),
    ),
  ).toEqual([]);
  expect(convertValue(1, 'length', 'cubits', 'm')).toBeNull();
});

test.each([
  ['air_temperature', '°F', [120, -40], [-9999, 200]],
  ['soil_moisture', 'm³/m³', [0.005, 0.6], [-99, 35]],
  ['soil_moisture', 'counts', [2567], []],
  [null, '°C', [-80, 900], [-9999]],
])('%s in %s accepts %j and refuses %j', (quantity, unit, possible, impossible) => {
  expect([...possible, ...impossible].filter(possibleValueTest({ quantity, unit, kind: 'gauge' }))).toEqual(possible);
});

test('values read in the chosen units, with about three digits', () => {
  expect([212.4, 17.84, 21, 3.612, 0.1671, 0, -4.9].map((value) => formatNumber(value))).toEqual([
    '212',
    '17.8',
    '21.0',
    '3.61',
    '0.167',
    '0.0',
    '-4.9',
  ]);
  expect(formatValue(32, { quantity: 'air_temperature', unit: '°F', kind: 'gauge' }, 'metric')).toBe('0.0 °C');
  expect(formatValue(2, { quantity: 'pressure', unit: 'bar', kind: 'gauge' }, 'metric')).toBe('2.0 bar');
  expect(formatValue(1, { quantity: 'running', unit: '', kind: 'state' }, 'us')).toBe('Running');
  expect([formatAge(40_000), formatAge(3.9 * 3_600_000), formatInterval(300), formatInterval(90)]).toEqual([
    '40 s',
    '3 h',
    '5 min',
    '90 s',
  ]);
});

test.each([
  [2226.4, 'ha', '2,226'],
  [-1_234_567, 'kWh', '-1,234,567'],
  [-1.44, '°C', '-1.4'],
  [-0.0001, '°C', '0.0'],
  [8.46, '%', '8.5'],
  [0.042, '%', '0.042'],
  [121.432, 'm', '121.43'],
  [1204.6, 'ft', '1,204.60'],
])('%d %s reads %s', (value, unit, text) => {
  expect(formatNumber(value, unit)).toBe(text);
});
