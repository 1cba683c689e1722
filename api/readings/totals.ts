import { sql } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import { addTotals, SUMMARY_WIDTHS, type Totals } from '@/domain/readings/summaries';

import { readTails, type TimeRange } from './read';
import { seriesOf, type SeriesRef } from './series';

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

/** The totals of each bucket between `edges`, counting only readings within the range. An empty bucket is undefined. */
export async function readTotals(
  db: Db,
  channel: SeriesRef,
  range: TimeRange,
  edges: number[],
): Promise<(Totals | undefined)[]> {
  const series = seriesOf(channel);
  const parts = runsOf(edges).flatMap(({ firstIndex, origin, length, count }) => {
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

  const totals = new Array<Totals | undefined>(edges.length - 1).fill(undefined);
  const add = (index: number, part: Totals): void =>
    addTotals((totals[index] ??= { count: 0, sum: 0, min: Infinity, max: -Infinity }), part);
  // SQLite joins at most 500 selects into one.
  for (let first = 0; first < parts.length; first += 400) {
    const query = sql<Totals & { bucket: number }>`${sql.join(parts.slice(first, first + 400), sql` union all `)}`;
    for (const row of (await query.execute(db)).rows) add(row.bucket, row);
  }
  const [recent] = await readTails(db, [channel], range);
  for (const { ts, value } of recent)
    add(
      edges.findLastIndex((edge) => edge <= ts),
      { count: 1, sum: value, min: value, max: value },
    );
  return totals;
}
