import { randomUUID } from 'node:crypto';
import { chunk, groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import type { Tables } from '@/api/tables';
import { channelIdOf } from '@/domain/devices/channelId';
import { SECOND } from '@/domain/time';

import type { DeviceMonitor } from './types';

export const WEBHOOK_SEND = 'webhook.send';
export const READINGS_IN_A_DELIVERY = 1000;

export type QueuedReading = [channelId: string, ts: number, value: number];

/** One webhook's wish for one channel of a device. */
export interface Subscription {
  webhook_id: string;
  org_id: string;
  slot: number;
  batch_s: number;
}

/** What one webhook is to be sent, and by when. */
interface Batch<Item> {
  id: string;
  dueAt: number;
  items: Item[];
}

const INSERT_BACKLOG: BulkInsert = {
  table: 'webhook_backlog',
  columns: {
    id: 'text',
    webhook_id: 'text',
    type: 'text',
    queued_at: 'bigint',
    reading_count: 'bigint',
    readings: 'text',
  },
};

/** Unlike `scheduleJobs` it never puts a job off, or steady readings would keep a batch from ever leaving. */
const WAKE_JOBS: BulkInsert = {
  table: 'jobs',
  columns: { kind: 'text', key: 'text', due_at: 'bigint' },
  onConflict: `on conflict (kind, key) do update set rescheduled = 1,
    due_at = case when excluded.due_at < jobs.due_at then excluded.due_at else jobs.due_at end`,
};

const PROCESS_ID = randomUUID();
let rowsQueued = 0;

/** Counted, so that the rows of one millisecond keep their order. */
function nextRowId(): string {
  rowsQueued++;
  return `${PROCESS_ID}.${rowsQueued.toString(36).padStart(9, '0')}`;
}

export async function subscriptionsByDevice(
  db: Db,
  deviceIds: string[],
): Promise<Partial<Record<string, Subscription[]>>> {
  const rows = await db
    .selectFrom('webhook_channels')
    .innerJoin('webhooks', 'webhooks.id', 'webhook_id')
    .select(['device_id', 'webhook_id', 'org_id', 'slot', 'batch_s'])
    .where('device_id', 'in', deviceIds)
    .execute();
  return groupBy(rows, (row) => row.device_id);
}

/** A webhook's waiting rows, oldest first. */
export function backlogOf(db: Db, webhookId: string): SelectQueryBuilder<Tables, 'webhook_backlog', object> {
  return db.selectFrom('webhook_backlog').where('webhook_id', '=', webhookId).orderBy('queued_at').orderBy('id');
}

/** "DEVICE ORG" for each device that another organisation subscribes to, and each organisation that may read it. */
async function currentShares(db: Db, monitors: DeviceMonitor[]): Promise<Set<string>> {
  const shared = monitors.filter(({ config }) => config.subscriptions?.some((wish) => wish.org_id !== config.org_id));
  if (shared.length === 0) return new Set();
  const rows = await db
    .selectFrom('devices')
    .innerJoin('shares', 'shares.site_id', 'devices.site_id')
    .select(['devices.id', 'to_org_id'])
    .where(
      'devices.id',
      'in',
      shared.map(({ config }) => config.id),
    )
    .execute();
  return new Set(rows.map((row) => `${row.id} ${row.to_org_id}`));
}

/** Part of the transaction that stores the readings, so that none is stored and not sent. */
export async function queueForWebhooks(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  const followed = monitors.filter(({ config, accepted }) => config.subscriptions && accepted.length > 0);
  if (followed.length === 0) return;
  const shares = await currentShares(tx.db, followed);
  const batches = new Map<string, Batch<QueuedReading>>();
  for (const { config, accepted } of followed) {
    const allowed = (config.subscriptions ?? []).filter(
      (wish) => wish.org_id === config.org_id || shares.has(`${config.id} ${wish.org_id}`),
    );
    const bySlot = groupBy(allowed, ({ slot }) => slot);
    for (const { slot, ts, value } of accepted) {
      for (const { webhook_id: id, batch_s: batchS } of bySlot[slot] ?? []) {
        const batch = batches.get(id) ?? { id, dueAt: tx.now + batchS * SECOND, items: [] };
        batch.items.push([channelIdOf(config.id, slot), ts, value]);
        batches.set(id, batch);
      }
    }
  }
  await addToBacklogs(tx, 'readings', [...batches.values()]);
}

export async function addToBacklogs(tx: Tx, type: 'readings' | 'alerts', batches: Batch<unknown>[]): Promise<void> {
  // In id order, so that no two processes wait for each other's jobs.
  const ordered = batches.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  await tx.bulkInsert(
    INSERT_BACKLOG,
    ordered.flatMap(({ id, items }) =>
      chunk(items, READINGS_IN_A_DELIVERY).flatMap((part) => [
        nextRowId(),
        id,
        type,
        tx.now,
        part.length,
        JSON.stringify(part),
      ]),
    ),
  );
  await tx.bulkInsert(
    WAKE_JOBS,
    ordered.flatMap(({ id, dueAt }) => [WEBHOOK_SEND, id, dueAt]),
  );
}
