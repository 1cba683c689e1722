import { uniq } from 'es-toolkit';

import { visibleChannels } from '@/api/fleet/channels';
import { WEBHOOK_SEND, type QueuedReading } from '@/api/fleet/monitor/webhookQueue';
import { orgScope } from '@/api/members/scopes';
import type { Db } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import type { WebhookAttempt } from '@/domain/integrations/webhooks';
import { toIsoFast } from '@/domain/time';

import type { DeliveryRow, WebhookRow } from '../tables';
import { abandonDelivery, dueDelivery, lockWebhook, recordAttempt } from './deliveries';
import { postSigned } from './post';
import { resumeAfterSetback } from './setback';

/** Read afresh for each attempt, so that a share that has ended since is left out. */
async function itemsToSend(db: Db, webhook: WebhookRow, delivery: DeliveryRow): Promise<object[]> {
  const rows = await db
    .selectFrom('webhook_backlog')
    .select('readings')
    .where('id', 'in', JSON.parse(delivery.backlog_ids) as string[])
    .orderBy('queued_at')
    .orderBy('id')
    .execute();
  if (delivery.type === 'alerts') return rows.flatMap((row) => JSON.parse(row.readings) as object[]);
  const queued = rows.flatMap((row) => JSON.parse(row.readings) as QueuedReading[]);
  const visible = await visibleChannels(db, await orgScope(db, webhook.org_id), uniq(queued.map(([id]) => id)));
  const channels = new Map(visible.map((channel) => [channel.id, channel]));
  return queued.flatMap(([id, ts, value]) => {
    const channel = channels.get(id);
    if (!channel) return [];
    const { key, unit, device_id, device_name, site_id } = channel;
    return { channel_id: id, channel: key, ts: toIsoFast(ts), value, unit, device_id, device_name, site_id };
  });
}

export async function attemptDelivery(
  { settings, now }: Services,
  webhook: WebhookRow,
  { id, type, created_at: createdAt }: DeliveryRow,
  items: object[],
  signal?: AbortSignal,
): Promise<WebhookAttempt> {
  const body = JSON.stringify({
    delivery_id: id,
    created_at: toIsoFast(createdAt),
    webhook_id: webhook.id,
    type,
    // Every request has `readings`, on which receivers may count.
    ...(type === 'alerts' ? { readings: [], alerts: items } : { readings: items }),
  });
  return { at: toIsoFast(now()), ...(await postSigned(webhook, body, { allowed: settings.webhookAllow, signal })) };
}

async function deliver(services: Services, webhookId: string, signal: AbortSignal): Promise<void> {
  const { database, settings } = services;
  const { webhook, delivery } = await database.write(async (tx) => {
    const row = await lockWebhook(tx, webhookId);
    return { webhook: row, delivery: row?.enabled ? await dueDelivery(tx, row) : undefined };
  });
  if (!webhook || !delivery) return;
  const items = await itemsToSend(database.read, webhook, delivery);
  if (items.length === 0) return database.write((tx) => abandonDelivery(tx, webhook, delivery));
  const attempt = await attemptDelivery(services, webhook, delivery, items, signal);
  const attempted = { ...delivery, reading_count: items.length };
  await database.write((tx) => recordAttempt(tx, attempted, attempt, settings.webhookBackoffMs));
}

/** A webhook takes one place at most, and there are places for all those of several organisations. */
export function webhookDeliveries(services: Services): JobHandler {
  return {
    kind: WEBHOOK_SEND,
    batchSize: 1,
    concurrency: 200,
    afterSetback: resumeAfterSetback,
    run: ([{ key }], signal) => deliver(services, key, signal),
  };
}
