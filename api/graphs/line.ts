import { clamp } from 'es-toolkit';

import type { VisibleChannel } from '@/api/fleet/channels';
import type { Db } from '@/api/platform/database/types';
import { readPoints, toColumns } from '@/api/readings/read';
import { isFresh } from '@/domain/devices/status';
import { barsFor } from '@/domain/graphs/bars';
import type { Period } from '@/domain/graphs/ranges';
import type { Bar, GraphSeries, Plot } from '@/domain/graphs/schemas';
import { forecast, forecastPeriod } from '@/domain/marks/forecast';
import { marksOf } from '@/domain/marks/marks';
import { withoutNoise } from '@/domain/sums/stats';
import { addsUp, isDirection, mergeSums } from '@/domain/sums/sums';
import { SECOND, toIso } from '@/domain/time';

import { readSeries } from './series';
import { presentSums, readPlainSums, readSums } from './sums';

type LineData = Pick<GraphSeries, 'bucket_s' | 'points' | 'stats'>;

/** Rain, and what a meter counted, in periods that people count in. A period without readings has no bar. */
async function readBars(db: Db, channel: VisibleChannel, period: Period, now: number): Promise<LineData> {
  const { width, edges } = barsFor(period, channel.timezone, channel.expected_interval_s);
  const cut = edges.map((edge) => clamp(edge, period.from, period.to));
  const periods = await readSums(db, channel, cut, now);
  const points = periods.flatMap(({ total, gaps }, index): Bar[] => {
    const [start, end] = [edges[index], edges[index + 1]];
    const partial = gaps || start < period.from - 1 || end > Math.min(now, period.to);
    return total === null ? [] : [{ ts: toIso(start), end: toIso(end), value: withoutNoise(total), partial }];
  });
  return { bucket_s: width / SECOND, points, stats: await presentSums(db, channel, mergeSums(periods), period) };
}

/** The points to draw, and the figures to put under them, which no aggregation changes. */
export async function readLine(
  db: Db,
  channel: VisibleChannel,
  period: Period,
  aggregation: Plot['aggregation'],
  now: number,
): Promise<LineData> {
  if (addsUp(channel)) return readBars(db, channel, period, now);
  const [sums] =
    channel.kind === 'state' || isDirection(channel)
      ? await readSums(db, channel, [period.from, period.to], now)
      : [await readPlainSums(db, channel, period)];
  const { gaps, ...stats } = await presentSums(db, channel, sums, period);
  // A level's gaps show as breaks in its line. Only time on is made less by them.
  return {
    ...(await readSeries(db, channel, period, aggregation)),
    stats: channel.kind === 'state' ? { ...stats, gaps } : stats,
  };
}

export async function readDueTime(db: Db, channel: VisibleChannel, now: number): Promise<string | null> {
  const marks = marksOf(channel);
  if (!marks) return null;
  const points = await readPoints(db, channel, forecastPeriod(now));
  const isLive = isFresh(points.at(-1)?.ts ?? null, channel.expected_interval_s, now);
  return isLive ? toIso(forecast(toColumns(points), marks).due_at) : null;
}
