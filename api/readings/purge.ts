import { sql } from 'kysely';

import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';

import { seriesOf, type SeriesRef } from './series';

const PURGE = 'readings.purge';
const ROWS_PER_WRITE = 20_000;

/** Deletes the readings of channels that are gone, afterwards and in small writes, so that years of them block nothing. */
export function purgeReadings(tx: Tx, channels: Omit<SeriesRef, 'device_id'>[]): Promise<void> {
  return scheduleJobs(
    tx,
    PURGE,
    channels.map((channel) => ({ key: String(seriesOf(channel)), due_at: tx.now })),
  );
}

/** Returns whether any rows remain. */
async function deleteOldest(tx: Tx, table: 'readings' | 'summaries', series: number): Promise<boolean> {
  const time = sql.ref<number>(table === 'readings' ? 'ts' : 'start');
  const next = await tx.db
    .selectFrom(table)
    .select(time.as('time'))
    .where('series', '=', series)
    .orderBy(time)
    .limit(1)
    .offset(ROWS_PER_WRITE)
    .executeTakeFirst();
  await tx.db
    .deleteFrom(table)
    .where('series', '=', series)
    .where(time, '<', next?.time ?? Number.MAX_SAFE_INTEGER)
    .execute();
  return next !== undefined;
}

export function readingPurges({ database }: Services): JobHandler {
  return {
    kind: PURGE,
    batchSize: 100,
    async run(jobs, signal) {
      for (const { key } of jobs) {
        for (const table of ['readings', 'summaries'] as const) {
          do signal.throwIfAborted();
          while (await database.write((tx) => deleteOldest(tx, table, Number(key))));
        }
      }
    },
  };
}
