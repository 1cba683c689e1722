import fc from 'fast-check';

import { formatPosition, parseCoordinate, parsePosition } from '@/domain/sites/coordinates';

test.each([
  '-34.28, 140.6',
  '-34.28,140.6',
  '-34.28 140.6',
  '-34.28\t140.6\n',
  '(-34.28, 140.6)',
  '−34.28°, +140.6°',
  '-34,28 140,6',
  '-34,28, 140,6',
  '-34,28; 140,6',
  '-34,28,140,6',
  '34.28 S, 140.6 E',
  '34.28s140.6e',
  '34.28° S / 140.6° E',
  '140.6E 34.28S',
  'S34 16.8 E140 36.0',
  '34 16.8 S 140 36 E',
  '-34 16.8 140 36',
  '34°16,8′S 140°36′E',
  `34°16'48"S 140°36'00"E`,
  `34°16'48"S 140°36'E`,
  '34º 16’ 48” S, 140º 36’ 00” E',
  "34°16'48''S 140°36'0''E",
  '-34:16:48 140:36:00',
])('reads %j', (text) => {
  expect(parsePosition(text)).toEqual({ lat: expect.closeTo(-34.28, 9), lon: expect.closeTo(140.6, 9) });
});

test.each([
  ['nothing', ''],
  ['a place name', 'Mildura'],
  ['half a pair', '-34.28'],
  ['half a pair with a decimal comma', '52,5'],
  ['half a pair in minutes', `34°16'48"S`],
  ['half a pair in minutes without a letter', `34° 16' 48"`],
  ['half a pair with spaces', '34 16.8 S'],
  ['commas that can be read in two ways', '52,5,13'],
  ['three numbers', '34 16 48'],
  ['longitude first without letters', '140.6, -34.28'],
  ['a longitude out of range', '10, 180.1'],
  ['two latitudes', '34.28 S 40.6 N'],
  ['61 minutes', `34°61'S 140°36'E`],
  ['a sign against its letter', '-34.28 N 140.6 E'],
  ['O, which is east in German and west in Spanish', '40.4 N 3.7 O'],
  ['a wall of text', '1 '.repeat(10_000)],
])('refuses %s', (_what, text) => {
  expect(parsePosition(text)).toBeNull();
});

test('keeps the sign within a degree of the equator and of Greenwich', () => {
  expect(parsePosition('-0 30, -0 15')).toEqual({ lat: -0.5, lon: -0.25 });
});

test('reads one coordinate only on its own axis and within its range', () => {
  expect(parseCoordinate('140,6', 'lon')).toBe(140.6);
  expect(parseCoordinate('140,6', 'lat')).toBeNull();
  expect(parseCoordinate('3° 30′ W', 'lon')).toBe(-3.5);
  expect(parseCoordinate('3° 30′ W', 'lat')).toBeNull();
});

test('reads back any position that it writes', () => {
  const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      expect(parsePosition(formatPosition({ lat, lon }))).toEqual({
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
      });
    }),
    { seed: 4, numRuns: 500 },
  );
});
