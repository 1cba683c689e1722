import { chunk, range, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { statsOf } from '@/domain/sums/stats';
import { mergeSums, PeriodSums, sumPeriod } from '@/domain/sums/sums';
import { DAY, HOUR, MINUTE, SECOND, startOfLocalDay } from '@/domain/time';

const channelOf = (kind, unit, fields = {}) => ({ kind, unit, quantity: null, expected_interval_s: 900, ...fields });

function statsFor(channel, values, step = 15 * MINUTE) {
  const points = values.map((value, index) => ({ ts: index * step, value }));
  return statsOf(sumPeriod(channel, points, { from: 0, to: values.length * step }, Infinity), channel);
}

test.each([
  ['no readings', 'm³', [], null],
  ['a steady climb', 'm³', [100, 104, 110], 10],
  ['a reset to zero', 'm³', [100, 110, 0, 0, 4], 14],
  ['a reset between readings', 'm³', [100, 110, 3, 5], 15],
  ['two resets', 'm³', [100, 2, 30, 1], 31],
  ['a used meter put in its place', 'm³', [50_000, 50_004, 12_000, 12_003], 7, 1],
  ['a meter that starts a little lower', 'm³', [50_000, 50_004, 47_000, 47_003], 7],
  ['a meter that starts higher', 'm³', [100, 103, 48_210, 48_213], 6, 1],
  ['an example of 0 before the real meter', 'm³', [0, 48_210, 48_216], 6, 1],
  ['a wobble', 'm³', [1000.5, 1000.25, 1000.5, 1001], 0.5],
  ['a slow run backwards', 'm³', [1000, 999, 998, 998, 999, 1002], 2],
  ['a logger that sent 0 twice', 'm³', [1000, 0, 0, 1002], 2],
  ['a 16-bit register that wraps', 'pulses', [65_530, 65_535, 4], 9],
  ['a dip', 'mm', [29.2, 12.4, 29.2], 0],
  ['a spike of two readings', 'mm', [29.2, 90, 90, 29.4], 0.2],
  ['a spike on a dry day', 'mm', [0, 50, 0.2], 0.2],
  ['a wild last reading', 'mm', [63.5, 63.75, 16_384], 0.25, 1],
  ['a wild reading in inches', 'in', [2.5, 2.51, 10, 10.02], 0.03, 1],
  ['a daily total', 'mm', [0, 12, 3], 15],
])('a counter with %s', (...[, unit, values, total, flagged = 0]) => {
  expect(statsFor(channelOf('counter', unit), values)).toMatchObject({ total, flagged });
});

test("a counter's limit can be changed, grows with the time between readings, and lets one tip through", () => {
  expect(statsFor(channelOf('counter', 'm³', { max_rise_per_hour: 20_000 }), [0, 4000]).total).toBe(4000);
  expect(statsFor(channelOf('counter', 'm³', { max_rise_per_hour: 10 }), [0, 3, 5]).total).toBe(2);
  expect(statsFor(channelOf('counter', 'm³'), [10, 48_210], 21 * DAY)).toMatchObject({ total: 48_200, gaps: true });
  expect(statsFor(channelOf('counter', 'mm', { expected_interval_s: 1 }), [1, 1.5], SECOND).total).toBe(0.5);
});

test.each([
  [[350, 10], 0],
  [[350, 340, 0], 350],
  [[90, 180], 135],
])('wind from %j is from %d°', (values, mean) => {
  expect(statsFor(channelOf('gauge', '°', { quantity: 'wind_direction' }), values).mean).toBe(mean);
});

describe('against a plain list of readings', () => {
  // Lord Howe's clocks move by half an hour on the first of these days, and Madrid's by an hour on the second.
  const starts = [
    ['Australia/Lord_Howe', Date.parse('2027-04-03T13:00Z')],
    ['Europe/Madrid', Date.parse('2027-03-27T23:00Z')],
  ];
  const records = (value) =>
    fc
      .record({
        start: fc.constantFrom(...starts),
        intervalS: fc.constantFrom(1, 7, 60, 900, 3600, 86_400),
        steps: fc.array(fc.tuple(fc.constantFrom(1, 1, 1, 1, 0.5, 2, 3, 4, 9), value), {
          minLength: 2,
          maxLength: 80,
          size: 'max',
        }),
        pageSize: fc.integer({ min: 1, max: 50 }),
      })
      .map(({ start: [zone, midnight], intervalS, steps, pageSize }) => {
        const interval = intervalS * SECOND;
        const times = steps.map(
          (_step, index) => midnight + (sumBy(steps.slice(0, index), ([n]) => n) - 20) * interval,
        );
        const [from, to] = [midnight - 10 * interval, midnight + 90 * interval];
        const midnights = range(1, 101).map((day) => startOfLocalDay(from, zone, day));
        const edges = [from, ...midnights.filter((edge) => edge < to), to];
        const points = steps.map(([, each], index) => ({ ts: times[index], value: each }));
        const sumsOf = (fields, list = points) => {
          const sums = new PeriodSums(channelOf('gauge', '', { expected_interval_s: intervalS, ...fields }), edges, to);
          for (const page of chunk(list, pageSize)) sums.add(page);
          return sums.finish();
        };
        return { points, edges, from, to, interval, sumsOf };
      });
  const holds = (value, check) => fc.assert(fc.property(records(value), check), { seed: 15, numRuns: 60 });
  const between = (points, from, to) => points.filter(({ ts }) => ts >= from && ts < to);
  const valuesOf = (points) => points.map(({ value }) => value);

  test('count, extremes, last and gaps, for any finite number', () => {
    holds(fc.double({ noNaN: true, noDefaultInfinity: true }), ({ points, from, to, interval, sumsOf }) => {
      const inside = between(points, from, to);
      const times = [from, ...inside.map(({ ts }) => ts), to];
      const all = mergeSums(sumsOf({}));
      expect(all).toMatchObject({
        count: inside.length,
        min: Math.min(...valuesOf(inside)),
        max: Math.max(...valuesOf(inside)),
        last: inside.at(-1) ?? null,
        gaps: times.some((time, index) => time - times[index - 1] > 3 * interval),
      });
      expect(Number.isFinite(statsOf(all, channelOf('gauge', '')).mean)).toBe(inside.length > 0);
    });
  });

  test("each day's mean, and each day's amount, which includes the reading at its end", () => {
    holds(fc.nat(500), ({ points, edges, sumsOf }) => {
      const plain = edges.slice(1).map((to, day) => {
        const [inside, ending] = [0, 1].map((shift) => valuesOf(between(points, edges[day] + shift, to + shift)));
        return { mean: inside.length ? sum(inside) / inside.length : null, total: ending.length ? sum(ending) : null };
      });
      expect(sumsOf({ kind: 'amount' }).map((sums) => statsOf(sums, channelOf('amount', '')))).toMatchObject(plain);
    });
  });

  test('hours on and starts', () => {
    holds(fc.constantFrom(0, 1, 255), ({ points, from, to, interval, sumsOf }) => {
      const isOn = (time) => {
        const newest = points.findLast(({ ts }) => ts <= time);
        return newest?.value > 0 && time - newest.ts < 3 * interval;
      };
      const started = points.filter(({ value }, index) => value > 0 && points[index - 1]?.value === 0);
      expect(mergeSums(sumsOf({ kind: 'state' }))).toMatchObject({
        valueHours: expect.closeTo((range(from, to, interval / 2).filter(isOn).length * interval) / 2 / HOUR, 6),
        starts: between(started, from, to).length,
      });
    });
  });

  test('the mean of directions turns with them', () => {
    holds(fc.nat(80), ({ points, from, to, sumsOf }) => {
      fc.pre(between(points, from, to).length > 0);
      const wind = channelOf('gauge', '°', { quantity: 'wind_direction' });
      const [plain, turned] = [0, 320].map((turn) => {
        const list = points.map(({ ts, value }) => ({ ts, value: (value + turn) % 360 }));
        return statsOf(mergeSums(sumsOf({ quantity: wind.quantity }, list)), wind).mean;
      });
      expect((turned + 40) % 360).toBeCloseTo(plain, 4);
    });
  });

  test("a meter's total is what was used, through resets, dips and spikes", () => {
    const faults = fc.constantFrom('none', 'reset', 'dip', 'spike');
    holds(fc.tuple(fc.integer({ min: 5, max: 9 }), faults), ({ points, from, to, interval, sumsOf }) => {
      let register = 1000;
      // One reading in five may be at fault, and nothing is used while one is.
      const steps = points.map(({ ts, value: [amount, chosen] }, index) => {
        const fault = index % 5 === 4 && index < points.length - 1 ? chosen : 'none';
        const used = fault === 'none' ? amount : 0;
        register = fault === 'reset' ? 0 : register + used;
        return {
          ts,
          used,
          isGlitch: fault === 'dip' || fault === 'spike',
          value: { dip: 0, spike: register + 70 }[fault] ?? register,
        };
      });
      const known = steps.filter(
        (_step, index) => steps.slice(0, index).findLast((step) => !step.isGlitch)?.ts >= from - 3 * interval,
      );
      expect(mergeSums(sumsOf({ kind: 'counter', unit: 'm³' }, steps)).total ?? 0).toBe(
        sumBy(between(known, from + 1, to + 1), ({ used }) => used),
      );
    });
  });
});

test.each([
  ['none', -1, 35, false],
  ['the first', 0, 30, true],
  ['one in the middle', 3, 30, true],
  ['the last', 6, 30, true],
])('a week of daily ET that lacks %s of its days', (_which, missing, total, gaps) => {
  const days = range(7).filter((day) => day !== missing);
  const points = days.map((day) => ({ ts: (day + 1) * DAY - SECOND, value: 5 }));
  const channel = channelOf('amount', 'mm', { expected_interval_s: DAY / SECOND });
  expect(sumPeriod(channel, points, { from: 0, to: 8 * DAY }, 7 * DAY + 23 * HOUR)).toMatchObject({ total, gaps });
});
