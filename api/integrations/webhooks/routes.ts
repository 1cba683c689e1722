import { randomUUID } from 'node:crypto';

import { limit } from '@/api/accounts/limits';
import { visibleChannels } from '@/api/fleet/channels';
import { paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { requireRoom } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { toFlag } from '@/api/platform/tables';
import { nameOrHost } from '@/domain/integrations/naming';
import {
  createWebhook,
  deleteWebhook,
  getWebhook,
  hasContent,
  listStoppedWebhooks,
  listWebhookDeliveries,
  listWebhooks,
  NO_CONTENT,
  testWebhook,
  updateWebhook,
  type Webhook,
} from '@/domain/integrations/webhooks';
import { resolvePatch } from '@/domain/patches';
import { MINUTE, toIso } from '@/domain/time';

import { isPlainlyPrivate, privateAddressFault } from '../address';
import type { DeliveryRow, WebhookRow } from '../tables';
import { attemptDelivery } from './deliver';
import { lockWebhook, newDelivery, toDelivery, tryAgainNow } from './deliveries';
import { subscribe } from './subscribe';

const TESTS_IN_A_MINUTE = 30;

type StoredWebhook = Omit<Webhook, 'lost_channel_ids'>;

function toWebhook({ secret, gave_up_at, created_at, ...row }: WebhookRow): StoredWebhook {
  const times = { failing_since: toIso(row.failing_since), stopped_at: toIso(row.stopped_at) };
  return {
    ...row,
    ...times,
    channel_ids: JSON.parse(row.channel_ids) as string[],
    alerts: row.alerts === 1,
    enabled: row.enabled === 1,
  };
}

const webhooksOf = (db: Db, scope: Scope) => db.selectFrom('webhooks').where('org_id', '=', scope.org_id);

async function loadRow(db: Db, scope: Scope, id: string): Promise<WebhookRow> {
  return found(await webhooksOf(db, scope).selectAll().where('id', '=', id).executeTakeFirst(), 'webhook');
}

async function withLostChannels(db: Db, scope: Scope, webhooks: StoredWebhook[]): Promise<Webhook[]> {
  const wanted = new Set(webhooks.flatMap((webhook) => webhook.channel_ids));
  const seen = new Set((await visibleChannels(db, scope, [...wanted])).map(({ id }) => id));
  return webhooks.map((webhook) => ({
    ...webhook,
    lost_channel_ids: webhook.channel_ids.filter((id) => !seen.has(id)),
  }));
}

async function loadWebhook(db: Db, scope: Scope, id: string): Promise<Webhook> {
  const [webhook] = await withLostChannels(db, scope, [toWebhook(await loadRow(db, scope, id))]);
  return webhook;
}

async function lockOwn(tx: Tx, scope: Scope, id: string): Promise<StoredWebhook> {
  const row = await lockWebhook(tx, id);
  return toWebhook(found(row?.org_id === scope.org_id ? row : undefined, 'webhook'));
}

function requireAllowed(url: string, { settings }: Services): void {
  if (isPlainlyPrivate(url, settings.webhookAllow)) throw invalid('url', privateAddressFault('LAPWING_WEBHOOK_ALLOW'));
}

function requireContent(webhook: Pick<Webhook, 'channel_ids' | 'alerts'>): void {
  if (!hasContent(webhook)) throw invalid('channel_ids', NO_CONTENT);
}

export function webhookRoutes(): Route[] {
  const testLimit = limit(TESTS_IN_A_MINUTE, 'calls', (_request, { locals }) => (locals.scope as Scope).org_id, MINUTE);

  return [
    route(listWebhooks, async ({ db, scope, query }) => {
      const page = await paginate(webhooksOf(db, scope).selectAll(), query, { byText: 'webhooks.name' }, toWebhook);
      return { ...page, items: await withLostChannels(db, scope, page.items) };
    }),
    route(listStoppedWebhooks, async ({ db, scope }) => ({
      items: await webhooksOf(db, scope).select(['id', 'name']).where('stopped_at', 'is not', null).execute(),
    })),
    route(getWebhook, ({ db, scope, params }) => loadWebhook(db, scope, params.id)),
    route(listWebhookDeliveries, async ({ db, scope, params, query }) => {
      const { id } = await loadRow(db, scope, params.id);
      const log = db.selectFrom('webhook_deliveries').selectAll().where('webhook_id', '=', id);
      return paginate(log, query, { newestFirst: 'webhook_deliveries.created_at' }, toDelivery);
    }),

    route(createWebhook, ({ scope, body: { id = randomUUID(), ...body }, services, write }) =>
      write(async (tx) => {
        requireAllowed(body.url, services);
        requireContent(body);
        await requireRoom(tx.db, 'webhooks', scope.org_id);
        const stored = {
          name: nameOrHost(body),
          channel_ids: JSON.stringify(body.channel_ids),
          alerts: toFlag(body.alerts),
        };
        await tx.db
          .insertInto('webhooks')
          .values({ ...body, ...stored, id, org_id: scope.org_id, enabled: toFlag(body.enabled), created_at: tx.now })
          .execute();
        await subscribe(tx, scope, id, [], body.channel_ids);
        return loadWebhook(tx.db, scope, id);
      }),
    ),

    route(updateWebhook, ({ scope, params: { id }, body: patch, services, write }) =>
      write(async (tx) => {
        const before = await lockOwn(tx, scope, id);
        const body = resolvePatch(updateWebhook, before, patch);
        const after = { ...before, ...body };
        if (after.url !== before.url) requireAllowed(after.url, services);
        if (body.channel_ids || body.alerts === false) requireContent(after);
        const freshStart = after.url !== before.url || (after.enabled && !before.enabled);
        await tx.db
          .updateTable('webhooks')
          .set({
            ...body,
            name: nameOrHost(after),
            channel_ids: JSON.stringify(after.channel_ids),
            alerts: toFlag(after.alerts),
            enabled: toFlag(after.enabled),
            ...(after.enabled && { stopped_at: null }),
            ...(freshStart && { failing_since: null, last_status: null }),
          })
          .where('id', '=', id)
          .execute();
        if (body.channel_ids || after.batch_s !== before.batch_s)
          await subscribe(tx, scope, id, before.channel_ids, after.channel_ids);
        await tryAgainNow(tx, id);
        return loadWebhook(tx.db, scope, id);
      }),
    ),

    route(deleteWebhook, ({ scope, params: { id }, write }) =>
      write(async (tx) => {
        await subscribe(tx, scope, id, (await lockOwn(tx, scope, id)).channel_ids, []);
        await tx.db.deleteFrom('webhooks').where('id', '=', id).execute();
      }),
    ),

    route(
      testWebhook,
      async ({ db, scope, params: { id }, services, write }) => {
        const begun = newDelivery(id, 'test', services.now());
        const attempt = await attemptDelivery(services, await loadRow(db, scope, id), begun, []);
        const status = attempt.error ? 'failed' : 'ok';
        const delivery: DeliveryRow = { ...begun, status, attempts: JSON.stringify([attempt]), retry_at: null };
        return write(async (tx) => {
          await lockOwn(tx, scope, id);
          await tx.db.insertInto('webhook_deliveries').values(delivery).execute();
          if (status === 'ok') await tryAgainNow(tx, id);
          return toDelivery(delivery);
        });
      },
      { before: [testLimit] },
    ),
  ];
}
