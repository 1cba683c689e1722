// The library's index would put all of it into the app.
import sortedIndexBy from 'es-toolkit/compat/sortedIndexBy';

import { followCounter, type CounterChannel } from '../sums/counter';
import { SECOND } from '../time';
import type { Point } from './readings';

/**
 * What a counter has counted within one interval up to each of its readings, by time. A console that reports every
 * minute is thus judged like a gauge that sends one amount each interval.
 */
export function risesOf(points: Point[], channel: CounterChannel): Map<number, number> {
  const totals: Point[] = points.slice(0, 1).map(({ ts }) => ({ ts, value: 0 }));
  const counter = followCounter(channel, ({ ts, rise, isTooFast }) =>
    totals.push({ ts, value: totals[totals.length - 1].value + (isTooFast ? 0 : rise) }),
  );
  for (const point of points) counter.add(point);
  counter.finish();

  return new Map(
    totals.slice(1).map(({ ts, value }, previous) => {
      const oldestWithin = sortedIndexBy(totals, { ts: ts - channel.expected_interval_s * SECOND, value }, 'ts');
      return [ts, Number((value - totals[Math.min(oldestWithin, previous)].value).toFixed(6))];
    }),
  );
}
