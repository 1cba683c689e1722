import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import type { Services } from '@/api/platform/services';
import { MINUTE } from '@/domain/time';

import { seriesOf, type SeriesRef } from './series';

const PURGE = 'readings.purge';
const BLOCKS_PER_WRITE = 2000;

/** Deletes the readings of channels that are gone, afterwards and in small writes, so that years of them block nothing. */
export function purgeReadings(tx: Tx, channels: Omit<SeriesRef, 'device_id'>[]): Promise<void> {
  return scheduleJobs(
    tx,
    PURGE,
    channels.map((channel) => ({ key: String(seriesOf(channel)), due_at: tx.now })),
  );
}

/** Returns whether any blocks may remain. */
async function deleteSome(tx: Tx, series: number): Promise<boolean> {
  const { db } = tx;
  if (await db.selectFrom('unconverted_series').select('series').where('series', '=', series).executeTakeFirst()) {
    await scheduleJobs(tx, PURGE, [{ key: String(series), due_at: tx.now + MINUTE }]);
    return false;
  }
  for (const table of ['reading_undo', 'reading_summaries'] as const)
    await db.deleteFrom(table).where('series', '=', series).execute();
  const newest = await db
    .selectFrom('reading_blocks')
    .select('last_ts')
    .where('series', '=', series)
    .orderBy('last_ts', 'desc')
    .limit(BLOCKS_PER_WRITE)
    .execute();
  if (newest.length === 0) return false;
  const oldest = newest[newest.length - 1].last_ts;
  await db.deleteFrom('reading_blocks').where('series', '=', series).where('last_ts', '>=', oldest).execute();
  return newest.length === BLOCKS_PER_WRITE;
}

export function readingPurges({ database }: Services): JobHandler {
  return {
    kind: PURGE,
    batchSize: 100,
    async run(jobs, signal) {
      for (const { key } of jobs) {
        do signal.throwIfAborted();
        while (await writeInTurn(database, (tx) => deleteSome(tx, Number(key))));
      }
    },
  };
}
