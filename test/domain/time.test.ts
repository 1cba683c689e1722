import fc from 'fast-check';

import { toIsoFast } from '@/domain/time';

test('toIsoFast writes any instant as toISOString does', () => {
  const instants = fc.oneof(fc.integer({ min: -8.64e15, max: 8.64e15 }), fc.integer({ min: -1e9, max: 4e12 }));
  fc.assert(
    fc.property(instants, (time) => void expect(toIsoFast(time)).toBe(new Date(time).toISOString())),
    { seed: 8, numRuns: 6000 },
  );
  expect(() => toIsoFast(NaN)).toThrow(RangeError);
});
