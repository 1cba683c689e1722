import { clamp } from 'es-toolkit';

import type { VisibleChannel } from '@/api/fleet/channels';
import type { Db } from '@/api/platform/database/types';
import { readPoints, type TimeRange } from '@/api/readings/read';
import { readTotals } from '@/api/readings/totals';
import { bucketsFor } from '@/domain/readings/buckets';
import { MAX_GRAPH_POINTS, type Aggregation, type Series } from '@/domain/readings/calls';
import { meanOf } from '@/domain/sums/stats';
import { isDirection, type Totals } from '@/domain/sums/sums';
import { SECOND, toIsoFast } from '@/domain/time';

import { readSums } from './sums';

function pointOf(start: number, totals: Totals, aggregation: Aggregation): Series['points'][number] {
  const [ts, mean] = [toIsoFast(start), totals.sum / totals.count];
  if (aggregation === 'raw') return { ts, value: mean, min: totals.min, max: totals.max };
  return { ts, value: aggregation === 'avg' ? mean : totals[aggregation] };
}

async function readMeanDirections(
  db: Db,
  channel: VisibleChannel,
  { from, to }: TimeRange,
  edges: number[],
): Promise<Series['points']> {
  const cut = edges.map((edge) => clamp(edge, from, to));
  const periods = await readSums(db, channel, cut, to);
  return periods.flatMap((sums, index) =>
    sums.last ? { ts: toIsoFast(edges[index]), value: meanOf(sums, channel) } : [],
  );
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
      return { bucket_s: 0, points: points.map(({ ts, value }) => ({ ts: toIsoFast(ts), value })) };
  }
  const buckets = bucketsFor(range.from, range.to, channel.timezone, bucketS && bucketS * SECOND);
  if (isDirection(channel) && (aggregation === 'raw' || aggregation === 'avg'))
    return { bucket_s: buckets.width / SECOND, points: await readMeanDirections(db, channel, range, buckets.edges) };
  const totals = await readTotals(db, channel, range, buckets.edges);
  const points = totals.map((bucket, index) => bucket && pointOf(buckets.edges[index], bucket, aggregation));
  return { bucket_s: buckets.width / SECOND, points: points.filter((point) => point !== undefined) };
}
