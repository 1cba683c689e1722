import { range } from 'es-toolkit';

import { dewPoint, vapourPressureDeficit, wetBulb } from '@/domain/calculations/methods/air';
import { coversDay, hourlyValues, meanOverDay } from '@/domain/calculations/methods/days';
import { degreeDays } from '@/domain/calculations/methods/degreeDays';
import { referenceEt } from '@/domain/calculations/methods/et0';
import { compileFormula } from '@/domain/calculations/methods/formula';
import { layerThicknesses } from '@/domain/calculations/methods/rootZone';
import { lookUp, type Table } from '@/domain/calculations/methods/table';
import { tankShare } from '@/domain/calculations/methods/tank';
import { parsePastedTable } from '@/domain/calculations/pastedTable';
import { calculationSchema } from '@/domain/calculations/schemas';
import { findSpike } from '@/domain/corrections/spike';
import { startOfSeason } from '@/domain/sites/season';
import { DAY, HOUR, toIso } from '@/domain/time';

const problemOf = (calculation) => calculationSchema.safeParse(calculation).error?.issues[0].message;

describe('reference ET', () => {
  const uccle = {
    dayOfYear: 187,
    latitude: 50.8,
    elevationM: 100,
    temperature: { min: 12.3, max: 21.5 },
    moisture: { min: 63, max: 84 },
    wind: 10 / 3.6,
    windHeightM: 10,
    radiation: 22.07,
  };

  test('is 3.88 mm at Uccle, as in Example 18 of FAO-56', () => {
    expect(referenceEt(uccle)).toBeCloseTo(3.88, 2);
  });

  test.each([1, 172])('is a number in the Arctic on day %i', (dayOfYear) => {
    expect(referenceEt({ ...uccle, latitude: 80, dayOfYear, radiation: 0 })).toBeGreaterThan(0);
  });
});

test('moist air matches the published examples', () => {
  expect(wetBulb(20, 50, 0)).toBeCloseTo(13.84, 1);
  expect(25.6 - wetBulb(25.6, 58.183, 1200)).toBeCloseTo(6.11, 2);
  expect(dewPoint(40, 13.514)).toBeCloseTo(6.925, 2);
  expect(vapourPressureDeficit(24.5, 40)).toBeCloseTo(0.6 * 3.075, 3);
  expect(wetBulb(-3, 102, 0)).toBeCloseTo(-3, 6);
});

test('degree days follow the sine through the base and the cap', () => {
  expect(degreeDays({ min: 50, max: 101 }, 55, 90)).toBeCloseTo(18.95, 1);
  expect(degreeDays({ min: 60, max: 60 }, 55)).toBe(5);
});

test('a lying tank that is a quarter deep holds 19.55 %', () => {
  expect(tankShare({ empty: 0, full: 200, shape: 'horizontal_cylinder' }, 50)).toBeCloseTo(0.1955, 4);
  expect([-5, 45, 310].map((depth) => tankShare({ empty: 0, full: 300 }, depth))).toEqual([0, 0.15, 1]);
});

test('each probe stands for the soil halfway to the next, within the root zone', () => {
  expect(layerThicknesses([30, 10, 60, 100], 70)).toEqual([25, 20, 25, 0]);
  expect(layerThicknesses([10, 10], 40)).toEqual([20, 20]);
});

test('a table says on which side a reading has left it, and which row is out of order', () => {
  const falling: Table = {
    points: [
      [0, 900],
      [3, 0],
    ],
  };
  expect([-1, 1, 4].map((input) => lookUp(falling, input))).toEqual([
    { value: 900, flag: 'over' },
    600,
    { value: 0, flag: 'under' },
  ]);
  const table = { type: 'table', inputs: { value: 'stage' } };
  expect(
    problemOf({
      ...table,
      points: [
        [1, 1],
        [3, 2],
        [2, 3],
      ],
    }),
  ).toMatch(/Row 3 is out of order/);
  expect(
    problemOf({
      ...table,
      points: [
        [1, 1],
        [3, 2],
      ],
      log_offset: 1,
    }),
  ).toMatch(/Row 1 does not fit/);
});

describe('a formula', () => {
  test.each([
    ['a - b * 2', -4],
    ['2 * a ^ b ^ 2', 1024],
    ['max(a, b, 1) / sqrt(4)', 1.5],
    ['min(a / (b - 3), 5)', NaN],
  ])('%s gives %d', (text, result) => {
    expect(compileFormula(text, ['a', 'b'])([2, 3])).toBe(result);
  });

  test.each([
    'a.constructor',
    'constructor',
    'toString(a)',
    '"text"',
    'a +',
    'a a',
    'a / 0',
    '-a^2',
    'round(a, 2)',
    '[a]',
  ])('%s is refused', (expression) => {
    expect(problemOf({ type: 'formula', inputs: { a: 'level' }, expression })).toEqual(expect.any(String));
  });
});

describe('a day', () => {
  const day = { from: 0, to: DAY };
  const without = (...lost: number[]) =>
    range(24)
      .filter((hour) => !lost.includes(hour))
      .map((hour) => ({ ts: hour * HOUR, value: hour >= 8 && hour < 16 ? 900 : 0 }));

  test('is not dimmed by two readings lost at noon', () => {
    expect(coversDay(without(11, 12), day, HOUR)).toBe(true);
    expect(meanOverDay(without(11, 12), day)).toBe(300);
    expect(hourlyValues(without(11, 12), day)).toEqual(hourlyValues(without(), day));
  });

  test.each([[[11, 12, 13]], [[0, 1, 2, 3]], [[21, 22, 23]], [range(1, 24, 2)]])(
    'is not covered without the hours %j',
    (lost) => {
      expect(coversDay(without(...lost), day, HOUR)).toBe(false);
    },
  );
});

test('a season begins in midwinter unless the site says otherwise', () => {
  const now = Date.parse('2027-01-09T00:00:00Z');
  expect(toIso(startOfSeason({ lat: -34, timezone: 'Australia/Melbourne' }, now))).toBe('2026-06-30T14:00:00.000Z');
  expect(toIso(startOfSeason({ lat: 38, timezone: 'UTC', season_start: '09-01' }, now, 1))).toBe(
    '2027-09-01T00:00:00.000Z',
  );
});

test.each([
  'Stage (m)\tFlow\r\n0.5\t30\r\n\r\n2\t1175\r\n',
  'Pegel;Abfluss\n0,5;30\n2;1175',
  '0.5,30\n2,"1,175"',
  '0.5, 30\n2, 1175',
  '2   1,175\n0.5   30',
  '# A rating of 2018\n16N\t16N\t1S\n5.0E-01\t3.0E+01\t*\n2.0E+00\t1.175E+03\t*',
])('the pasted table %j is read', (text) => {
  expect(parsePastedTable(text)).toEqual([
    [0.5, 30],
    [2, 1175],
  ]);
});

test('a pasted table that is unclear or broken says where', () => {
  expect(parsePastedTable('1\t30\n2\t1,175')).toMatch(/"1,175" could be read two ways/);
  expect(parsePastedTable('1\t30\n2\tn/a')).toMatch(/Row 2 is not two numbers/);
  expect(parsePastedTable('1\t0.4\t30')).toMatch(/Row 1 has more than two numbers/);
  expect(parsePastedTable('1 30\n2 1 175')).toMatch(/Row 2 has more than two numbers/);
  expect(parsePastedTable('')).toEqual([]);
});

test("a USGS rating's shifts are not taken for its flows", () => {
  expect(parsePastedTable('INDEP\tSHIFT\tDEP\tSTOR\n16N\t16N\t16N\t1S\n1.21\t0.00\t1.3\t*')).toEqual([[1.21, 1.3]]);
});

test('a rating may begin with rows of no flow, but not return to them', () => {
  const rating = (text) => ({
    type: 'table',
    inputs: { value: 'level' },
    points: parsePastedTable(text),
    log_offset: 0.5,
  });
  expect(problemOf(rating('0 0\n0.5 0\n1 2.5'))).toBeUndefined();
  expect(problemOf(rating('0.6 1\n0.7 0\n1 2.5'))).toMatch(/Row 2 does not fit/);
});

test('a spike is a few readings far out, and neither a flood nor a step', () => {
  const span = { from: 0, to: 60 };
  const spikeIn = (valueAt) =>
    findSpike(
      range(60).map((ts) => ({ ts, value: valueAt(ts) })),
      span,
    );
  expect(spikeIn((ts) => (ts === 20 || ts === 21 ? 87 : 1 + ts / 100))).toMatchObject({ from: 20, to: 22, count: 2 });
  expect(spikeIn((ts) => 1 + 5 * Math.exp(-(((ts - 30) / 8) ** 2)))).toBeUndefined();
  expect(spikeIn((ts) => (ts < 40 ? 1 : 3))).toBeUndefined();
});
