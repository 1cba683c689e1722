import { range } from 'es-toolkit';

import { toColumns } from '@/api/readings/columns';
import { forecast } from '@/domain/marks/forecast';
import { marksOf, percentBetween, percentLeft } from '@/domain/marks/marks';
import { HOUR } from '@/domain/time';

const TANK = { low: 0, high: 100, style: 'tank' };
const SOIL = { low: 138, high: 180, style: 'soil' };
const RIVER = { low: 1, high: 4, style: 'river' };

/** Hours from the last reading until the mark, for a level given by the hour. */
function hoursLeft(marks, hours, levelAt, step = 0.25) {
  const points = range(0, hours * HOUR + 1, step * HOUR).map((ts) => ({ ts, value: levelAt(ts / HOUR) }));
  const due = forecast(toColumns(points), marks).due_at;
  return due === null ? null : due / HOUR - hours;
}

const daily = (hour) => Math.sin((2 * Math.PI * hour) / 24);
const ripple = (hour) => ((Math.sin(hour * 12_989.8) * 43_758.5) % 1) / 2;
/** Stock drink it down by 40 from 06:00 to 09:00, and the valve has it full again by noon. */
const trough = (hour) => 95 - Math.max(0, 40 - (40 * Math.abs((hour % 24) - 9)) / 3);

test.each([
  ['a tank that loses 1 % an hour', TANK, 10, (hour) => 58 - hour, 48, 0.01],
  ['the same, after a refill', TANK, 30, (hour) => (hour < 24 ? 40 - hour : 124 - hour), 94, 1],
  [
    'a rippling tank that swells in the sun',
    TANK,
    110,
    (hour) => 95 - hour / 2 + 2 * daily(hour) + ripple(hour),
    80,
    5,
  ],
  [
    'a slow tank that now loses 4 % an hour',
    TANK,
    99,
    (hour) => 92 - hour / 3 - (11 / 3) * Math.max(0, hour - 96),
    12,
    0.5,
  ],
  ['a full tank that springs a leak', TANK, 100, (hour) => 100 - 5 * Math.max(0, hour - 96), 16, 0.5],
  [
    'a trough whose supply has failed',
    TANK,
    83,
    (hour) => (hour < 78 ? trough(hour) : 95 - 13 * (hour - 78)),
    2.3,
    0.5,
  ],
  ['a pumped tank that loses 5 % a day', TANK, 96, (hour) => trough(hour) - (5 * hour) / 24, 177, 24],
  ['soil that loses 4 mm a day, by day', SOIL, 102, (hour) => 180 - hour / 6 + 0.6 * daily(hour), 150, 1],
  [
    'soil that drained first',
    SOIL,
    96,
    (hour) => (hour < 24 ? 140 : Math.max(224 - 1.5 * hour, 178 - hour / 6)),
    144,
    2,
  ],
  ['soil whose probe swings widely', SOIL, 120, (hour) => 180 - hour / 6 + 3 * daily(hour), 114, 24],
  ['a river that rises 0.25 m an hour', RIVER, 52, (hour) => 1.5 + Math.max(0, hour - 48) / 4, 6, 0.2],
  ['a tank that ran dry three hours ago', TANK, 13, (hour) => Math.max(0, 10 - hour), -3, 0],
])('%s', (_what, marks, hours, levelAt, expected, within) => {
  expect(Math.abs((hoursLeft(marks, hours, levelAt) ?? Infinity) - expected)).toBeLessThanOrEqual(within);
});

test.each([1, 6, 24])('a tank that reports every %d hours', (step) => {
  expect(hoursLeft(TANK, 96, (hour) => 91 - hour / 2, step)).toBeCloseTo(86);
});

test.each([
  ['stands still', TANK, 100, (hour) => 50 + ripple(hour)],
  ['is being filled', TANK, 30, (hour) => Math.abs(hour - 27) * 3 + 10],
  ['has fallen for an hour', TANK, 1, (hour) => 50 - 10 * hour],
  ['was watered this morning', SOIL, 60, (hour) => (hour < 50 ? 150 - hour / 6 : 240 - hour)],
  ['is an hour past its crest', RIVER, 49, (hour) => Math.min(Math.max(1.9, hour / 5 - 5.9), 6.1 - hour / 20)],
  ['is a falling river', RIVER, 60, (hour) => 3 - hour / 50],
])('nothing is said of a level that %s', (_what, marks, hours, levelAt) => {
  expect(hoursLeft(marks, hours, levelAt)).toBeNull();
});

test('nothing is said at any hour of a float valve, of a daily swing, or after one wild reading', () => {
  for (const hours of range(72, 96)) {
    expect(hoursLeft(TANK, hours, (hour) => trough(hour) + ripple(hour))).toBeNull();
    expect(hoursLeft(TANK, hours, (hour) => 60 + 3 * daily(hour) + ripple(hour))).toBeNull();
    expect(hoursLeft(TANK, hours, (hour) => (hour === hours - 1 ? 5 : 60))).toBeNull();
  }
});

test('watered sand is further from its mark than clay that is due, and a river is judged by its top', () => {
  const soil = (low, high) => marksOf({ quantity: 'soil_moisture', unit: '%', low_mark: low, high_mark: high });
  expect([percentLeft(14, soil(6, 14)), percentLeft(29, soil(28, 38))]).toEqual([100, 10]);
  expect([percentBetween(3.25, RIVER), percentLeft(3.25, RIVER)]).toEqual([75, 25]);
  expect(marksOf({ quantity: 'tank_level', unit: 'fraction' })).toEqual({ low: 0, high: 1, style: 'tank' });
});
