import { MINUTE, SECOND } from '@/domain/time';

import type { Db, Tx } from '../database/types';
import { LEASE_MS } from './leases';
import type { JobHandler } from './schedule';

/** When the clock is set back by less than this, timers are merely that much late. */
export const SMALLEST_SETBACK = 30 * SECOND;

/** Its due time tells the next process what the clock said before the restart. */
export const clockMark: JobHandler = { kind: 'clock.mark', batchSize: 1, every: MINUTE, run: async () => {} };

export async function lastMarkedTime(db: Db): Promise<number> {
  const mark = await db.selectFrom('jobs').select('due_at').where('kind', '=', clockMark.kind).executeTakeFirst();
  return mark ? mark.due_at - MINUTE : 0;
}

/** Due times and leases from before the clock was set back may now lie years ahead, so every job looks again. */
export async function recoverFromSetback(tx: Tx, handlers: JobHandler[]): Promise<void> {
  const longestLease = Date.now() + LEASE_MS;
  await tx.db.updateTable('jobs').set({ due_at: tx.now }).where('due_at', '>', tx.now).execute();
  await tx.db
    .updateTable('jobs')
    .set({ leased_until: longestLease })
    .where('leased_until', '>', longestLease)
    .execute();
  for (const handler of handlers) await handler.afterSetback?.(tx);
}
