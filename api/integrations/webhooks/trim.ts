import { sumBy, takeWhile } from 'es-toolkit';

import { backlogOf } from '@/api/fleet/monitor/webhookQueue';
import type { Database, Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { BACKLOG_LIMITS, listWebhooks } from '@/domain/integrations/webhooks';
import { DAY, MINUTE } from '@/domain/time';

import { lockWebhook } from './deliveries';

const ROWS_AT_A_TIME = 500;
const DELIVERIES_KEPT = 1000;

/** Drops some of the oldest rows, while they are too old or `excess` readings remain to go. Returns how many went. */
async function dropOldest(tx: Tx, webhookId: string, excess: number, tooOldBefore: number): Promise<number> {
  const webhook = await lockWebhook(tx, webhookId);
  const oldest = await backlogOf(tx.db, webhookId)
    .select(['id', 'queued_at', 'reading_count'])
    .limit(ROWS_AT_A_TIME)
    .execute();
  let toGo = excess;
  const doomed = takeWhile(oldest, (row) => {
    const goes = toGo > 0 || row.queued_at < tooOldBefore;
    toGo -= row.reading_count;
    return goes;
  });
  const dropped = sumBy(doomed, (row) => row.reading_count);
  await tx.db
    .deleteFrom('webhook_backlog')
    .where(
      'id',
      'in',
      doomed.map(({ id }) => id),
    )
    .execute();
  if (webhook) {
    for (const topic of listWebhooks.topics) tx.announce({ topic, org_id: webhook.org_id });
    await tx.db
      .updateTable('webhooks')
      .set({ dropped_readings: webhook.dropped_readings + dropped })
      .where('id', '=', webhookId)
      .execute();
  }
  return dropped;
}

async function trimBacklogs(database: Database, now: number, signal: AbortSignal): Promise<void> {
  const tooOldBefore = now - BACKLOG_LIMITS.days * DAY;
  const backlogs = await database.read
    .selectFrom('webhook_backlog')
    .select(({ fn, selectFrom }) => [
      'webhook_id',
      fn.sum<number>('reading_count').as('total'),
      fn.min('queued_at').as('oldest'),
      selectFrom('webhooks').select('org_id').whereRef('webhooks.id', '=', 'webhook_id').as('owner'),
    ])
    .groupBy('webhook_id')
    .execute();
  for (const { webhook_id: id, total, oldest, owner } of backlogs) {
    let excess = total - (owner ? BACKLOG_LIMITS.readings : 0);
    for (let more = excess > 0 || oldest < tooOldBefore; more && !signal.aborted;) {
      const dropped = await database.write((tx) => dropOldest(tx, id, excess, tooOldBefore));
      excess -= dropped;
      more = dropped > 0;
    }
  }
}

async function trimLogs(database: Database): Promise<void> {
  const count = database.read.fn.countAll<number>();
  const logs = await database.read
    .selectFrom('webhook_deliveries')
    .select(['webhook_id', count.as('total')])
    .groupBy('webhook_id')
    .having(count, '>', DELIVERIES_KEPT)
    .execute();
  for (const { webhook_id: id, total } of logs) {
    await database.write(({ db }) => {
      const over = db
        .selectFrom('webhook_deliveries')
        .select('id')
        .where('webhook_id', '=', id)
        .where('retry_at', 'is', null);
      return db
        .deleteFrom('webhook_deliveries')
        .where('id', 'in', over.orderBy('created_at').limit(total - DELIVERIES_KEPT))
        .execute();
    });
  }
}

export function webhookTrimming({ database, now }: Services): JobHandler {
  return {
    kind: 'webhooks.trim',
    batchSize: 1,
    every: 10 * MINUTE,
    async run(_jobs, signal) {
      await trimBacklogs(database, now(), signal);
      await trimLogs(database);
    },
  };
}
