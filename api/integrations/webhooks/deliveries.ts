import { randomUUID } from 'node:crypto';
import { takeWhile } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';

import { backlogOf, READINGS_IN_A_DELIVERY, WEBHOOK_SEND } from '@/api/fleet/monitor/webhookQueue';
import { locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import {
  listWebhookDeliveries,
  listWebhooks,
  WEBHOOK_RETRIES,
  type WebhookAttempt,
  type WebhookDelivery,
} from '@/domain/integrations/webhooks';
import { DAY, MINUTE, SECOND, toIso } from '@/domain/time';

import type { DeliveryRow, WebhookRow } from '../tables';
import { queueStoppedNotices } from './stoppedNotices';

const REST_AFTER_FAILING = 15 * MINUTE;
const STOP_AFTER = DAY;

export function lockWebhook(tx: Tx, id: string): Promise<WebhookRow | undefined> {
  return locked(tx, tx.db.selectFrom('webhooks').selectAll().where('id', '=', id)).executeTakeFirst();
}

function wakeAt(tx: Tx, webhookId: string, time: number): Promise<void> {
  return scheduleJobs(tx, WEBHOOK_SEND, [{ key: webhookId, due_at: time }]);
}

export function newDelivery(webhookId: string, type: DeliveryRow['type'], now: number): DeliveryRow {
  const empty = { backlog_ids: '[]', reading_count: 0, attempts: '[]' };
  return { ...empty, id: randomUUID(), webhook_id: webhookId, type, status: 'pending', retry_at: now, created_at: now };
}

export function toDelivery({ backlog_ids, ...row }: DeliveryRow): WebhookDelivery {
  const attempts = JSON.parse(row.attempts) as WebhookAttempt[];
  const times = { retry_at: toIso(row.retry_at), created_at: toIso(row.created_at) };
  return { ...row, ...times, attempts, retries: Math.max(0, attempts.length - 1) };
}

/** Written out, so that the database sees that its index of waiting alerts applies. */
const HOLDS_ALERTS = sql<SqlBool>`type = 'alerts'`;

/** After a failed delivery the next one waits for something new, or else for the end of a rest. Alerts wait for no batch. */
async function nextBatchAt({ db }: Tx, { id, batch_s: batchS, gave_up_at: gaveUpAt }: WebhookRow): Promise<number> {
  const oldest = backlogOf(db, id)
    .select('queued_at')
    .where('queued_at', '>', gaveUpAt ?? 0)
    .limit(1);
  const first = await oldest.executeTakeFirst();
  const firstAlert = await oldest.where(HOLDS_ALERTS).executeTakeFirst();
  return Math.min(
    (first?.queued_at ?? Infinity) + batchS * SECOND,
    firstAlert?.queued_at ?? Infinity,
    (gaveUpAt ?? Infinity) + REST_AFTER_FAILING,
  );
}

/** Alerts go ahead of readings, of which a million may be waiting. */
async function openDelivery(tx: Tx, webhookId: string): Promise<DeliveryRow | undefined> {
  const backlog = backlogOf(tx.db, webhookId).select(['id', 'type', 'reading_count']).limit(READINGS_IN_A_DELIVERY);
  const alerts = await backlog.where(HOLDS_ALERTS).execute();
  const oldest = alerts.length > 0 ? alerts : await backlog.where('type', '=', 'readings').execute();
  let room = READINGS_IN_A_DELIVERY;
  const taken = takeWhile(oldest, (row) => {
    room -= row.reading_count;
    return room >= 0;
  });
  if (taken.length === 0) return undefined;
  const delivery = {
    ...newDelivery(webhookId, taken[0].type, tx.now),
    backlog_ids: JSON.stringify(taken.map(({ id }) => id)),
    reading_count: taken.reduce((sum, row) => sum + row.reading_count, 0),
  };
  await tx.db.insertInto('webhook_deliveries').values(delivery).execute();
  return delivery;
}

/** The delivery to attempt now, if any. A webhook has one under way at a time, so readings arrive in order. */
export async function dueDelivery(tx: Tx, webhook: WebhookRow): Promise<DeliveryRow | undefined> {
  const open = await tx.db
    .selectFrom('webhook_deliveries')
    .selectAll()
    .where('webhook_id', '=', webhook.id)
    .where('retry_at', 'is not', null)
    .executeTakeFirst();
  const dueAt = open?.retry_at ?? (await nextBatchAt(tx, webhook));
  if (dueAt <= tx.now) return open ?? openDelivery(tx, webhook.id);
  if (dueAt < Infinity) await wakeAt(tx, webhook.id, dueAt);
  return undefined;
}

async function removeReadings({ db }: Tx, delivery: DeliveryRow): Promise<void> {
  await db
    .deleteFrom('webhook_backlog')
    .where('id', 'in', JSON.parse(delivery.backlog_ids) as string[])
    .execute();
}

/** For a delivery with nothing left that may be sent. One that was never attempted leaves no trace. */
export async function abandonDelivery(tx: Tx, webhook: WebhookRow, delivery: DeliveryRow): Promise<void> {
  await removeReadings(tx, delivery);
  const closed = { status: 'failed', retry_at: null, backlog_ids: '[]' } as const;
  if (delivery.attempts === '[]') await tx.db.deleteFrom('webhook_deliveries').where('id', '=', delivery.id).execute();
  else await tx.db.updateTable('webhook_deliveries').set(closed).where('id', '=', delivery.id).execute();
  await wakeAt(tx, webhook.id, tx.now);
  for (const topic of listWebhookDeliveries.topics) tx.announce({ topic, org_id: webhook.org_id });
}

export async function recordAttempt(
  tx: Tx,
  delivery: DeliveryRow,
  attempt: WebhookAttempt,
  backoffMs: number,
): Promise<void> {
  const webhook = await lockWebhook(tx, delivery.webhook_id);
  if (!webhook) return;
  const earlier = JSON.parse(delivery.attempts) as WebhookAttempt[];
  const status = !attempt.error ? 'ok' : earlier.length < WEBHOOK_RETRIES ? 'pending' : 'failed';
  const next =
    status === 'pending'
      ? { retry_at: tx.now + backoffMs * 2 ** earlier.length }
      : { retry_at: null, backlog_ids: '[]' };
  await tx.db
    .updateTable('webhook_deliveries')
    .set({ ...next, status, reading_count: delivery.reading_count, attempts: JSON.stringify([...earlier, attempt]) })
    .where('id', '=', delivery.id)
    .execute();
  if (status === 'ok') await removeReadings(tx, delivery);

  const failingSince = status === 'ok' ? null : (webhook.failing_since ?? tx.now);
  const stops = status === 'failed' && webhook.enabled === 1 && tx.now - (failingSince ?? tx.now) >= STOP_AFTER;
  await tx.db
    .updateTable('webhooks')
    .set({
      last_status: attempt.status,
      failing_since: failingSince,
      gave_up_at: status === 'failed' ? tx.now : null,
      ...(stops && { enabled: 0, stopped_at: tx.now }),
    })
    .where('id', '=', webhook.id)
    .execute();
  if (stops) await queueStoppedNotices(tx, webhook);
  await wakeAt(tx, webhook.id, next.retry_at ?? tx.now);
  const changed = stops || attempt.status !== webhook.last_status || failingSince !== webhook.failing_since;
  for (const topic of [...listWebhookDeliveries.topics, ...(changed ? listWebhooks.topics : [])])
    tx.announce({ topic, org_id: webhook.org_id });
}

/** Cuts short any wait after a failure, when there is reason to think that the target works again. */
export async function tryAgainNow(tx: Tx, webhookId: string): Promise<void> {
  await tx.db.updateTable('webhooks').set({ gave_up_at: null }).where('id', '=', webhookId).execute();
  await tx.db
    .updateTable('webhook_deliveries')
    .set({ retry_at: tx.now })
    .where('webhook_id', '=', webhookId)
    .where('retry_at', 'is not', null)
    .execute();
  await wakeAt(tx, webhookId, tx.now);
}
