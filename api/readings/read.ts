// Everything that reads readings goes through this folder, which adds what is still in the tails.
// Give them the `db` of a snapshot or a write, so that a tail moved meanwhile is counted exactly once.
import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import type { Tables } from '@/api/tables';
import type { Point, Reading } from '@/domain/monitor/readings';
import { summarise, type Summary } from '@/domain/readings/summaries';

import { seriesOf, type SeriesRef } from './series';
import { readTail } from './tail';

/** From `from`, included, to `to`, excluded. */
export interface TimeRange {
  from: number;
  to: number;
}

export function byTime(a: Point, b: Point): number {
  return a.ts - b.ts;
}

export function pointsInTail(tail: Reading[], channelSlot: number, { from, to }: TimeRange): Point[] {
  return tail.filter(({ slot, ts }) => slot === channelSlot && ts >= from && ts < to);
}

/** One list for each channel, in the order given. */
export async function readTails(db: Db, channels: SeriesRef[], range: TimeRange): Promise<Point[][]> {
  const rows = await db
    .selectFrom('device_states')
    .select(['device_id', 'tail'])
    .where(
      'device_id',
      'in',
      channels.map((channel) => channel.device_id),
    )
    .execute();
  const tails = new Map(rows.map((row) => [row.device_id, readTail(row.tail)]));
  return channels.map((channel) => pointsInTail(tails.get(channel.device_id) ?? [], channel.slot, range));
}

/** Leaves out the tail. */
export function selectStored(
  db: Db,
  channel: SeriesRef,
  { from, to }: TimeRange,
): SelectQueryBuilder<Tables, 'readings', Point> {
  return db
    .selectFrom('readings')
    .select(['ts', 'value'])
    .where('series', '=', seriesOf(channel))
    .where('ts', '>=', from)
    .where('ts', '<', to);
}

/** The first `limit` readings of a range, or the last, always in time order. Page by moving `from` past the last. */
export async function readPoints(
  db: Db,
  channel: SeriesRef,
  range: TimeRange,
  limit: number,
  end: 'first' | 'last' = 'first',
): Promise<Point[]> {
  const [recent] = await readTails(db, [channel], range);
  const stored = await selectStored(db, channel, range)
    .orderBy('ts', end === 'first' ? 'asc' : 'desc')
    .limit(limit)
    .execute();
  const points = stored.concat(recent.map(({ ts, value }) => ({ ts, value }))).sort(byTime);
  return end === 'first' ? points.slice(0, limit) : points.slice(-limit);
}

/** For each channel, in time order, the summaries that start within the range. `width` is one of `SUMMARY_WIDTHS`. */
export async function readSummaries(
  db: Db,
  channels: SeriesRef[],
  range: TimeRange,
  width: number,
): Promise<Summary[][]> {
  const whole = { from: Math.ceil(range.from / width) * width, to: Math.ceil(range.to / width) * width };
  const tails = await readTails(db, channels, whole);
  const rows = await db
    .selectFrom('summaries')
    .select(['series', 'start', 'count', 'sum', 'min', 'max', 'first_ts', 'first', 'last_ts', 'last'])
    .where('series', 'in', channels.map(seriesOf))
    .where('width', '=', width)
    .where('start', '>=', whole.from)
    .where('start', '<', whole.to)
    .execute();
  const bySeries = new Map(
    channels.map((channel, index) => [
      seriesOf(channel),
      { recent: tails[index], summaries: new Map<number, Summary>() },
    ]),
  );
  for (const row of rows) bySeries.get(row.series)?.summaries.set(row.start, row);
  for (const { recent, summaries } of bySeries.values()) summarise(recent, width, summaries);
  return channels.map((channel) =>
    [...(bySeries.get(seriesOf(channel))?.summaries.values() ?? [])].sort((a, b) => a.start - b.start),
  );
}
