import { sql } from 'kysely';

import type { Tx } from '@/api/platform/database/types';

import { tryAgainNow } from './deliveries';

/** Readings queued at a time that now lies ahead move back together, so that they keep their order. */
export async function resumeAfterSetback(tx: Tx): Promise<void> {
  const backlogs = await tx.db
    .selectFrom('webhook_backlog')
    .select(({ fn }) => ['webhook_id', fn.max('queued_at').as('newest')])
    .groupBy('webhook_id')
    .execute();
  for (const { webhook_id: id, newest } of backlogs) {
    await tx.db
      .updateTable('webhook_backlog')
      .set({ queued_at: sql`queued_at - ${newest - tx.now + 1}` })
      .where('webhook_id', '=', id)
      .where('queued_at', '>', tx.now)
      .execute();
    await tryAgainNow(tx, id);
  }
}
