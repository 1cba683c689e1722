import { groupBy, mapValues, sum } from 'es-toolkit';

import type { Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import type { Services } from '@/api/platform/services';
import { HOUR, startOfLocalDay, zoneOffset } from '@/domain/time';

import { OPEN } from './blocks';
import { countBefore, type Columns } from './columns';
import { lockTails } from './lock';
import { channelOf, slotOf } from './series';
import { openSources, pagesOf } from './source';
import {
  packDays,
  packHours,
  SUMMARISE,
  SUMMARY_SPAN,
  unpackHours,
  type Hours,
  type Periods,
  type SummaryJob,
} from './summaries';

const PAGES_A_WRITE = 3;

function hoursBefore(hours: Hours, time: number): Hours {
  const count = countBefore(hours.starts, time);
  return mapValues(hours, (column) => column.subarray(0, count));
}

/** With a place for each hour that a span can touch. Those not yet in use start at Infinity. */
function withRoomForSpan(known?: Hours): Hours {
  function column(name: keyof Hours, unused: number): Float64Array {
    const places = new Float64Array(SUMMARY_SPAN / HOUR + 1).fill(unused);
    if (known) places.set(known[name]);
    return places;
  }
  return {
    starts: column('starts', Infinity),
    counts: column('counts', 0),
    sums: column('sums', 0),
    mins: column('mins', Infinity),
    maxes: column('maxes', -Infinity),
  };
}

function addReadings(hours: Hours, { times, values }: Columns, hourOf: (time: number) => number): void {
  const { starts, counts, sums, mins, maxes } = hours;
  let hour = countBefore(starts, hourOf(times[0]));
  for (let row = 0; row < times.length; row++) {
    if (times[row] >= starts[hour] + HOUR) hour++;
    if (counts[hour] === 0) starts[hour] = hourOf(times[row]);
    counts[hour]++;
    sums[hour] += values[row];
    mins[hour] = Math.min(mins[hour], values[row]);
    maxes[hour] = Math.max(maxes[hour], values[row]);
  }
}

/** A day runs from its first hour with readings to the end of its last. */
function daysOf({ starts, counts, sums, mins, maxes }: Hours, timezone: string): Periods {
  const days = Object.values(groupBy([...starts.keys()], (hour) => `day ${startOfLocalDay(starts[hour], timezone)}`));
  const column = (source: Float64Array, combine: (values: number[]) => number): Float64Array =>
    Float64Array.from(days, (hours) => combine(hours.map((hour) => source[hour])));
  return {
    starts: column(starts, (times) => times[0]),
    ends: column(starts, (times) => times[times.length - 1] + HOUR),
    counts: column(counts, sum),
    sums: column(sums, sum),
    mins: column(mins, (values) => Math.min(...values)),
    maxes: column(maxes, (values) => Math.max(...values)),
  };
}

/** 0.1 + 0.2 would take nine bytes. A sum is rounded only by as much as adding it up may have put it out. */
function withRoundSums(hours: Hours): Hours {
  const { counts, mins, maxes } = hours;
  const sums = hours.sums.map((exact, hour) => {
    const rounded = Math.round(exact * 1e6) / 1e6;
    const error = counts[hour] ** 2 * Math.max(-mins[hour], maxes[hour]) * Number.EPSILON;
    return Math.abs(rounded - exact) <= error ? rounded : exact;
  });
  return { ...hours, sums };
}

/** Adds some pages of readings to a span's summary, up to the open block. Returns whether any remain. */
async function extendSummary(tx: Tx, job: SummaryJob): Promise<boolean> {
  const { series, start } = job;
  const device = (await lockTails(tx, [job])).get(job.device_id);
  const open = await tx.db
    .selectFrom('reading_blocks')
    .select('first_ts')
    .where(({ and }) => and({ series, last_ts: OPEN }))
    .executeTakeFirst();
  if (!device || !open) return false;
  const row = await tx.db
    .selectFrom('reading_summaries')
    .select(['valid_to', 'packed'])
    .where(({ and }) => and({ series, start }))
    .executeTakeFirst();
  const known = row && unpackHours(row.packed);

  // A span keeps the hours that it began with, should the site's zone change.
  const origin = known?.starts.at(0) ?? -zoneOffset(start, job.timezone);
  const hourOf = (time: number): number => origin + Math.floor((time - origin) / HOUR) * HOUR;
  const resumeAt = hourOf(row?.valid_to ?? start);
  const range = { from: Math.max(start, resumeAt), to: Math.min(start + SUMMARY_SPAN, hourOf(open.first_ts)) };
  if (range.from >= range.to) return false;

  const hours = withRoomForSpan(known && hoursBefore(known, resumeAt));
  const [source] = await openSources(tx.db, [channelOf(device, slotOf(series))]);
  let validTo = range.to;
  let pages = 0;
  for await (const page of pagesOf(tx.db, source, range)) {
    if (pages >= PAGES_A_WRITE && hourOf(page.times[0]) > range.from) {
      validTo = hourOf(page.times[0]);
      break;
    }
    addReadings(hours, page, hourOf);
    pages++;
  }
  const valid = withRoundSums(hoursBefore(hours, validTo));
  const built = { valid_to: validTo, packed: packHours(valid), days: packDays(daysOf(valid, job.timezone)) };
  await tx.db
    .insertInto('reading_summaries')
    .values({ series, start, ...built })
    .onConflict((clash) => clash.columns(['series', 'start']).doUpdateSet(built))
    .execute();
  return validTo < range.to;
}

export function summaryBuilding({ database }: Services): JobHandler {
  return {
    kind: SUMMARISE,
    batchSize: 20,
    async run(jobs, signal) {
      for (const { key } of jobs) {
        do signal.throwIfAborted();
        while (await writeInTurn(database, (tx) => extendSummary(tx, JSON.parse(key) as SummaryJob)));
      }
    },
  };
}
