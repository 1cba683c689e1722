// Totals by hour and day, kept only for channels with so many readings that unpacking a year of them would be slow. A
// job builds them from the blocks, so they may lag or be missing: `valid_to` says how far each can be trusted.
import { sql } from 'kysely';

import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import { HOUR, SECOND } from '@/domain/time';

import { OPEN } from './blocks';
import { pack, stepsToTimes, timesToSteps, unpack } from './codec';
import type { TimeRange } from './columns';
import { channelOf, seriesOf, type LockedDevice } from './series';
import type { Block } from './tables';

export const SUMMARISE = 'readings.summarise';
/** What one row covers: about six weeks. */
export const SUMMARY_SPAN = 1024 * HOUR;
const FEWEST_READINGS_AN_HOUR = 10;
/** Lets a backlog that is still arriving be summarised once. */
const SETTLING_TIME = 2 * SECOND;

/** The hours that have readings. They are the site's, so the first and last can reach out of the row's span. */
export interface Hours {
  starts: Float64Array;
  counts: Float64Array;
  sums: Float64Array;
  mins: Float64Array;
  maxes: Float64Array;
}

/** Hours or days. */
export interface Periods extends Hours {
  ends: Float64Array;
}

export interface SummaryJob {
  device_id: string;
  timezone: string;
  series: number;
  start: number;
}

export function packHours({ starts, counts, sums, mins, maxes }: Hours): Uint8Array {
  return pack([timesToSteps(starts), counts, sums, mins, maxes], { deflate: false });
}

export function unpackHours(packed: Uint8Array): Hours {
  const [steps, counts, sums, mins, maxes] = unpack(packed);
  return { starts: stepsToTimes(steps), counts, sums, mins, maxes };
}

export function packDays({ starts, ends, counts, sums, mins, maxes }: Periods): Uint8Array {
  return pack([timesToSteps(starts), timesToSteps(ends), counts, sums, mins, maxes], { deflate: false });
}

export function unpackDays(packed: Uint8Array): Periods {
  const [starts, ends, counts, sums, mins, maxes] = unpack(packed);
  return { starts: stepsToTimes(starts), ends: stepsToTimes(ends), counts, sums, mins, maxes };
}

export function spanStartOf(time: number): number {
  return Math.floor(time / SUMMARY_SPAN) * SUMMARY_SPAN;
}

function scheduleSummaries(tx: Tx, spans: { device: LockedDevice; series: number; start: number }[]): Promise<void> {
  const jobs = spans.map(({ device: { config }, series, start }) => {
    const job: SummaryJob = { device_id: config.id, timezone: config.timezone, series, start };
    return { key: JSON.stringify(job), due_at: tx.now + SETTLING_TIME };
  });
  return scheduleJobs(tx, SUMMARISE, jobs);
}

function isDense(block: Block): boolean {
  const hours = Math.ceil((block.last_ts + 1 - block.first_ts) / HOUR);
  return block.last_ts !== OPEN && block.count >= hours * FEWEST_READINGS_AN_HOUR;
}

export function summariseDenseBlocks(tx: Tx, written: { device: LockedDevice; blocks: Block[] }[]): Promise<void> {
  const spans = written.flatMap(({ device, blocks }) =>
    blocks
      .filter(isDense)
      .flatMap((block) =>
        [block.first_ts, block.last_ts].map((time) => ({ device, series: block.series, start: spanStartOf(time) })),
      ),
  );
  return scheduleSummaries(tx, spans);
}

/** To be called whenever what a range reads as has changed. */
export async function refreshSummaries(
  tx: Tx,
  device: LockedDevice,
  slot: number,
  { from, to }: TimeRange,
): Promise<void> {
  const rows = await tx.db
    .updateTable('reading_summaries')
    .set('valid_to', sql`case when start > ${from} then start else ${from} end`)
    .where('series', '=', seriesOf(channelOf(device, slot)))
    .where('start', '>=', spanStartOf(from))
    .where('start', '<', to)
    .where('valid_to', '>', from)
    .returning(['series', 'start'])
    .execute();
  await scheduleSummaries(
    tx,
    rows.map((row) => ({ device, ...row })),
  );
}
