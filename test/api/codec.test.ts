import { range } from 'es-toolkit';
import fc from 'fast-check';

import { addToOpenBlock, OPEN, repack, unpackBlock } from '@/api/readings/blocks';
import { pack, stepsToTimes, timesToSteps, unpack } from '@/api/readings/codec';
import { join, toColumns } from '@/api/readings/columns';
import { MINUTE } from '@/domain/time';

const decimal = fc.tuple(fc.maxSafeInteger(), fc.nat(18)).map(([digits, places]) => Number(`${digits}e-${places}`));
const awkward = fc.constantFrom(0, -0, 0.1 + 0.2, Math.fround(21.3), 2 ** 50, -(2 ** 50), 2 ** 50 + 1, 5e-324, -1e-10);
const number = fc.oneof(
  fc.double(),
  decimal,
  awkward,
  fc.integer({ min: -500, max: 500 }).map((n) => n / 10),
);
const run = fc.tuple(number, fc.constantFrom(1, 1, 1, 8, 9, 200)).map(([value, count]) => Array(count).fill(value));

test('any numbers come back bit for bit', () => {
  fc.assert(
    fc.property(fc.array(run), fc.boolean(), (runs, deflate) => {
      const columns = [runs.flat(), runs.flat().reverse()].map((column) => Float64Array.from(column));
      expect(unpack(pack(columns, { deflate }))).toEqual(columns);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('readings that are added to an open block, some at a time, come back bit for bit', () => {
  const part = fc.tuple(fc.array(run, { minLength: 1, maxLength: 3 }), fc.constantFrom(1, 1000, 1500, 15 * MINUTE));
  fc.assert(
    fc.property(fc.array(part, { minLength: 2, maxLength: 20 }), (parts) => {
      let ts = Date.UTC(2026, 0);
      const [first, ...later] = parts.map(([runs, step]) =>
        toColumns(
          runs.flat().map((value) => {
            ts += step;
            return { ts, value };
          }),
        ),
      );
      const blocks = repack({ series: 1, first_ts: first.times[0], last_ts: OPEN }, first);
      for (const readings of later) blocks.push(...addToOpenBlock(blocks.pop(), readings));
      expect(join(blocks.map(unpackBlock))).toEqual(join([first, ...later]));
      expect(blocks.map(({ count }) => count)).toEqual(blocks.map((block) => unpackBlock(block).times.length));
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('any times come back to the millisecond', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 0, max: Date.UTC(9999, 0) })), (unordered) => {
      const times = Float64Array.from(unordered).sort();
      expect(stepsToTimes(unpack(pack([timesToSteps(times)], { deflate: true }))[0])).toEqual(times);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a temperature every 15 minutes takes under a byte a reading, though one value is no decimal', () => {
  const times = Float64Array.from(range(1024), (index) => Date.UTC(2026, 0) + index * 15 * MINUTE);
  const values = Float64Array.from(
    range(1024),
    (index) => Math.round(150 + 80 * Math.sin(index / 15) + ((index * index) % 7)) / 10,
  );
  values[500] = Math.PI;
  expect(pack([timesToSteps(times), values], { deflate: true }).length).toBeLessThan(1024);
});
