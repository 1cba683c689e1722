import type { Db } from '@/api/platform/database/types';
import type { Totals } from '@/domain/sums/sums';
import { HOUR } from '@/domain/time';

import { countBefore, within, type Columns, type TimeRange } from './columns';
import type { SeriesRef } from './series';
import { openSources, pagesOf, type Source } from './source';
import { SUMMARY_SPAN } from './summaries';
import { loadSummaries, type Summary } from './summaryRows';

interface Buckets {
  edges: number[];
  totals: Totals[];
}

function add(totals: Totals, count: number, sum: number, min: number, max: number): void {
  totals.count += count;
  totals.sum += sum;
  if (min < totals.min) totals.min = min;
  if (max > totals.max) totals.max = max;
}

function addReadings({ edges, totals }: Buckets, { times, values }: Columns): void {
  let bucket = 0;
  for (let row = 0; row < times.length; row++) {
    const value = values[row];
    while (edges[bucket + 1] <= times[row]) bucket++;
    add(totals[bucket], 1, value, value, value);
  }
}

/** Adds the periods that lie wholly in the range and in one bucket. Returns the others. */
function addPeriods({ edges, totals }: Buckets, { start, periods }: Summary, range: TimeRange): TimeRange[] {
  const { starts, ends, counts, sums, mins, maxes } = periods;
  const others: TimeRange[] = [];
  let bucket = 0;
  for (let row = countBefore(ends, range.from + 1); row < starts.length && starts[row] < range.to; row++) {
    const from = Math.max(starts[row], start);
    const to = Math.min(ends[row], start + SUMMARY_SPAN);
    while (edges[bucket + 1] <= from) bucket++;
    if (from >= range.from && to <= range.to && to <= edges[bucket + 1])
      add(totals[bucket], counts[row], sums[row], mins[row], maxes[row]);
    else others.push({ from: Math.max(from, range.from), to: Math.min(to, range.to) });
  }
  return others;
}

/** A late reading that is still in the tail makes a hole in a summary. */
function splitAround({ from, to }: TimeRange, holes: Float64Array): TimeRange[] {
  const starts = [from, ...holes.map((time) => time + 1)];
  return [...holes, to].map((end, index) => ({ from: starts[index], to: end })).filter((part) => part.from < part.to);
}

/** Adds what the summaries know of the range, and returns the parts of it that must be read from the blocks. */
async function addSummaries(db: Db, buckets: Buckets, source: Source, range: TimeRange): Promise<TimeRange[]> {
  const rows = await loadSummaries(db, source.series, range, buckets.edges);
  const rest: TimeRange[] = [];
  function leave({ from, to }: TimeRange): void {
    const previous = rest.at(-1);
    if (previous?.to === from) previous.to = to;
    else if (from < to) rest.push({ from, to });
  }
  let reached = range.from;
  for (const row of rows) {
    const valid = { from: Math.max(range.from, row.start), to: Math.min(range.to, row.valid_to) };
    for (const covered of splitAround(valid, within(source.tail, valid).times)) {
      leave({ from: reached, to: covered.from });
      addPeriods(buckets, row, covered).forEach(leave);
      reached = covered.to;
    }
  }
  leave({ from: reached, to: range.to });
  return rest;
}

/** The totals from each edge up to the next, counting only readings within the range. An empty bucket is undefined. */
export async function readTotals(
  db: Db,
  channel: SeriesRef,
  { from, to }: TimeRange,
  edges: number[],
): Promise<(Totals | undefined)[]> {
  const totals = edges.slice(1).map(() => ({ count: 0, sum: 0, min: Infinity, max: -Infinity }));
  const buckets = { edges, totals };
  const range = { from: Math.max(from, edges[0]), to: Math.min(to, edges[totals.length]) };
  const [source] = await openSources(db, [channel]);
  const holdsHours = range.to - range.from >= HOUR && edges[totals.length] - edges[0] >= totals.length * HOUR;
  for (const part of holdsHours && !channel.as_sent ? await addSummaries(db, buckets, source, range) : [range])
    for await (const page of pagesOf(db, source, part)) addReadings(buckets, page);
  return totals.map((bucket) => (bucket.count > 0 ? bucket : undefined));
}
