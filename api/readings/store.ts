import type { BulkInsert, Tx } from '@/api/platform/database/types';
import type { Reading } from '@/domain/monitor/readings';
import { summarise, summariseDays, SUMMARY_WIDTHS } from '@/domain/readings/summaries';
import { DAY } from '@/domain/time';

import { seriesOf } from './series';
import { appendToTail, EMPTY_TAIL, readTail, TAIL_CAPACITY, tailLength } from './tail';

interface LockedDevice {
  config: { no: number };
  state: { day_zone?: string };
  accepted: Reading[];
  tail: Uint8Array;
}

const INSERT_READINGS: BulkInsert = { table: 'readings', columns: { series: 'bigint', ts: 'bigint', value: 'float8' } };

function pick(column: string, newIsBetter: string): string {
  return `${column} = case when ${newIsBetter} then excluded.${column} else summaries.${column} end`;
}

const MERGE_SUMMARIES: BulkInsert = {
  table: 'summaries',
  columns: {
    series: 'bigint',
    width: 'bigint',
    start: 'bigint',
    count: 'bigint',
    sum: 'float8',
    min: 'float8',
    max: 'float8',
    first_ts: 'bigint',
    first: 'float8',
    last_ts: 'bigint',
    last: 'float8',
  },
  onConflict: `on conflict (series, width, start) do update set ${[
    'count = summaries.count + excluded.count',
    'sum = summaries.sum + excluded.sum',
    pick('min', 'excluded.min < summaries.min'),
    pick('max', 'excluded.max > summaries.max'),
    ...['first', 'first_ts'].map((column) => pick(column, 'excluded.first_ts < summaries.first_ts')),
    ...['last', 'last_ts'].map((column) => pick(column, 'excluded.last_ts > summaries.last_ts')),
  ].join()}`,
};

/** Adds each device's accepted readings to its tail, and moves a tail that is full into the readings and summaries. */
export async function storeReadings(tx: Tx, monitors: LockedDevice[]): Promise<void> {
  const readingValues: number[] = [];
  const summaryValues: number[] = [];
  for (const monitor of monitors) {
    const { config, state, accepted, tail } = monitor;
    if (accepted.length === 0) continue;
    if (tailLength(tail) + accepted.length <= TAIL_CAPACITY) {
      monitor.tail = appendToTail(tail, accepted);
      continue;
    }
    monitor.tail = EMPTY_TAIL;
    const bySlot: Reading[][] = [];
    for (const reading of readTail(tail).concat(accepted)) (bySlot[reading.slot] ??= []).push(reading);
    bySlot.forEach((readings, slot) => {
      const series = seriesOf({ device_no: config.no, slot });
      for (const { ts, value } of readings) readingValues.push(series, ts, value);
      const levels = SUMMARY_WIDTHS.map((width) => ({ width, parts: summarise(readings, width) }));
      if (state.day_zone) levels.push({ width: DAY, parts: summariseDays(readings, state.day_zone) });
      for (const { width, parts } of levels) {
        for (const part of parts.values()) {
          summaryValues.push(series, width, part.start, part.count, part.sum, part.min, part.max);
          summaryValues.push(part.first_ts, part.first, part.last_ts, part.last);
        }
      }
    });
  }
  await tx.bulkInsert(INSERT_READINGS, readingValues);
  await tx.bulkInsert(MERGE_SUMMARIES, summaryValues);
}
