import type { Db } from '@/api/platform/database/types';
import { bucketsFor } from '@/domain/readings/buckets';
import { MAX_GRAPH_POINTS, type Aggregation, type Series } from '@/domain/readings/calls';
import type { Totals } from '@/domain/readings/summaries';
import { DAY, SECOND, toIso } from '@/domain/time';

import { readDayTotals } from './dayTotals';
import { readPoints, type TimeRange } from './read';
import type { VisibleChannel } from './series';
import { readTotals } from './totals';

function figuresOf({ count, sum, min, max }: Totals, aggregation: Aggregation): Omit<Series['points'][number], 'ts'> {
  if (aggregation === 'raw') return { value: sum / count, min, max };
  return { value: { avg: sum / count, sum, min, max }[aggregation] };
}

/** A channel as at most 500 points. Too many raw readings become an envelope, so that a short frost stays visible. */
export async function readSeries(
  db: Db,
  channel: VisibleChannel,
  range: TimeRange,
  aggregation: Aggregation,
  bucketS?: number,
): Promise<Series> {
  if (aggregation === 'raw') {
    const points = await readPoints(db, channel, range, MAX_GRAPH_POINTS + 1);
    if (points.length <= MAX_GRAPH_POINTS)
      return { bucket_s: 0, points: points.map(({ ts, value }) => ({ ts: toIso(ts), value })) };
  }
  const { width, edges } = bucketsFor(range.from, range.to, channel.timezone, bucketS && bucketS * SECOND);
  const totals = await (width % DAY === 0 ? readDayTotals : readTotals)(db, channel, range, edges);
  return {
    bucket_s: width / SECOND,
    points: totals.flatMap((bucket, index) =>
      bucket ? [{ ts: toIso(edges[index]), ...figuresOf(bucket, aggregation) }] : [],
    ),
  };
}
