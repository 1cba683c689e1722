import { chunk } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import type { MonitorState } from '@/domain/monitor/state';
import type { Buckets } from '@/domain/readings/buckets';
import { addTotals, SUMMARY_WIDTHS, type Totals } from '@/domain/readings/summaries';
import { DAY, startOfLocalDay } from '@/domain/time';

import { pointsInTail, type TimeRange } from './read';
import { seriesOf, type SeriesRef } from './series';
import { readTail } from './tail';

/** Neighbouring buckets of one length, which a single division tells apart. A clock change starts a new run. */
interface Run {
  firstIndex: number;
  origin: number;
  length: number;
  count: number;
}

function runsOf(edges: number[]): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index + 1 < edges.length; index++) {
    const length = edges[index + 1] - edges[index];
    const run = runs.at(-1);
    if (run?.length === length) run.count++;
    else runs.push({ firstIndex: index, origin: edges[index], length, count: 1 });
  }
  return runs;
}

/** Covers a range with the widest summaries that fit, and its ragged ends with narrower ones and then raw readings. */
function cover({ from, to }: TimeRange, widths: number[]): (TimeRange & { width?: number })[] {
  if (from >= to) return [];
  const width = widths.at(-1);
  if (!width) return [{ from, to }];
  const narrower = widths.slice(0, -1);
  const whole = { from: Math.ceil(from / width) * width, to: Math.floor(to / width) * width, width };
  if (whole.from >= whole.to) return cover({ from, to }, narrower);
  return [...cover({ from, to: whole.from }, narrower), whole, ...cover({ from: whole.to, to }, narrower)];
}

/** Selects that together give the totals of a range, each row with its bucket. */
function selectsFor(series: number, range: TimeRange, runs: Run[]): RawBuilder<unknown>[] {
  return runs.flatMap(({ firstIndex, origin, length, count }) => {
    const usable = SUMMARY_WIDTHS.filter((width) => count === 1 || (origin % width === 0 && length % width === 0));
    const span = { from: Math.max(range.from, origin), to: Math.min(range.to, origin + length * count) };
    return cover(span, usable).map(({ from, to, width }) => {
      const time = sql.ref(width ? 'start' : 'ts');
      const bucket = sql`cast(${firstIndex} as bigint) + (${time} - cast(${origin} as bigint)) / cast(${length} as bigint)`;
      const source = width
        ? sql`sum(count) as count, sum(sum) as sum, min(min) as min, max(max) as max from summaries where width = ${width} and`
        : sql`count(*) as count, sum(value) as sum, min(value) as min, max(value) as max from readings where`;
      return sql`select ${bucket} as bucket, ${source} series = ${series} and ${time} >= ${from} and ${time} < ${to} group by 1`;
    });
  });
}

function wholeDaysOf({ from, to }: TimeRange, timeZone: string): TimeRange | undefined {
  const days = { from: startOfLocalDay(from - 1, timeZone, 1), to: startOfLocalDay(to, timeZone) };
  return days.from < days.to ? days : undefined;
}

function readDays(
  db: Db,
  series: number,
  { from, to }: TimeRange,
  withExtremes: boolean,
): Promise<(Partial<Totals> & { start: number; count: number; sum: number })[]> {
  return db
    .selectFrom('summaries')
    .select(['start', 'count', 'sum'])
    .$if(withExtremes, (query) => query.select(['min', 'max']))
    .where('series', '=', series)
    .where('width', '=', DAY)
    .where('start', '>=', from)
    .where('start', '<', to)
    .orderBy('start')
    .execute();
}

/**
 * The totals of each bucket, counting only readings within the range. An empty bucket is undefined. `min` and `max`
 * may be NaN unless `withExtremes`, since fetching them is a tenth of a year's graph.
 */
export async function readTotals(
  db: Db,
  channel: SeriesRef & { timezone: string },
  range: TimeRange,
  { width, edges }: Buckets,
  withExtremes: boolean,
): Promise<(Totals | undefined)[]> {
  const totals = new Array<Totals | undefined>(edges.length - 1).fill(undefined);
  const add = (index: number, part: Totals): void =>
    addTotals((totals[index] ??= { count: 0, sum: 0, min: Infinity, max: -Infinity }), part);
  const device = await db
    .selectFrom('device_states')
    .select(['state', 'tail'])
    .where('device_id', '=', channel.device_id)
    .executeTakeFirst();
  if (!device) return totals;

  const series = seriesOf(channel);
  // The daily summaries serve only while they follow the site's zone.
  const byDay = width % DAY === 0 && (JSON.parse(device.state) as MonitorState).day_zone === channel.timezone;
  const days = byDay ? wholeDaysOf(range, channel.timezone) : undefined;
  let bucket = 0;
  for (const { start, count, sum, min = NaN, max = NaN } of days
    ? await readDays(db, series, days, withExtremes)
    : []) {
    while (edges[bucket + 1] <= start) bucket++;
    add(bucket, { count, sum, min, max });
  }

  const rest = days
    ? [
        { from: range.from, to: days.from },
        { from: days.to, to: range.to },
      ]
    : [range];
  const runs = runsOf(edges);
  // SQLite joins at most 500 selects into one.
  for (const selects of chunk(
    rest.flatMap((span) => selectsFor(series, span, runs)),
    400,
  )) {
    const query = sql<Totals & { bucket: number }>`${sql.join(selects, sql` union all `)}`;
    for (const row of (await query.execute(db)).rows) add(row.bucket, row);
  }

  for (const { ts, value } of pointsInTail(readTail(device.tail), channel.slot, range))
    add(
      edges.findLastIndex((edge) => edge <= ts),
      { count: 1, sum: value, min: value, max: value },
    );
  return totals;
}
