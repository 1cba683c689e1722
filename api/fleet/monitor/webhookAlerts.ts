import { groupBy, keyBy, pick, uniq } from 'es-toolkit';

import type { Db, Tx } from '@/api/platform/database/types';
import { channelIdOf } from '@/domain/devices/channelId';
import { toIso } from '@/domain/time';

import { parseChannels } from '../load';
import { addToBacklogs } from './webhookQueue';

export interface AlertChange {
  id: string;
  org_id: string;
  event: 'opened' | 'acknowledged' | 'snoozed' | 'resolved';
}

function loadChangedAlerts(db: Db, ids: string[]) {
  return db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'device_id')
    .leftJoin('users as acknowledgers', 'acknowledgers.id', 'ack_by')
    .leftJoin('users as responders', 'responders.id', 'responded_by')
    .selectAll('alerts')
    .select(['devices.name as device_name', 'site_id', 'channels'])
    .select(['acknowledgers.display_name as acknowledger', 'responders.display_name as responder'])
    .where('alerts.id', 'in', ids)
    .execute();
}
type ChangedAlert = Awaited<ReturnType<typeof loadChangedAlerts>>[number];

function detailsOf(event: AlertChange['event'], alert: ChangedAlert, now: number): object {
  if (event === 'opened') return { at: toIso(alert.opened_at), by: null };
  if (event === 'acknowledged') return { at: toIso(now), by: alert.acknowledger };
  if (event === 'snoozed') return { at: toIso(now), by: alert.responder, until: toIso(alert.snooze_until) };
  const { resolve_cause: cause } = alert;
  return { at: toIso(alert.resolved_at), by: cause === 'by_hand' ? alert.responder : null, cause };
}

function payloadOf(event: AlertChange['event'], alert: ChangedAlert, now: number): object {
  const channel = parseChannels(alert.channels).find(({ slot }) => slot === alert.slot);
  return {
    event,
    ...detailsOf(event, alert, now),
    alert_id: alert.id,
    ...pick(alert, ['rule_id', 'name', 'severity', 'condition', 'threshold', 'value']),
    unit: channel?.unit ?? null,
    channel_id: alert.slot === null ? null : channelIdOf(alert.device_id, alert.slot),
    channel: channel?.key ?? null,
    ...pick(alert, ['device_id', 'device_name', 'site_id', 'note']),
    opened_at: toIso(alert.opened_at),
  };
}

/** Part of the transaction that changed the alerts. Call it once they are written. */
export async function queueAlertsForWebhooks(tx: Tx, changes: AlertChange[]): Promise<void> {
  const changesByOrg = groupBy(changes, (change) => change.org_id);
  const webhooks = await tx.db
    .selectFrom('webhooks')
    .select(['id', 'org_id'])
    .where('org_id', 'in', Object.keys(changesByOrg))
    .where('alerts', '=', 1)
    .execute();
  if (webhooks.length === 0) return;
  const ids = uniq(webhooks.flatMap((webhook) => changesByOrg[webhook.org_id].map(({ id }) => id)));
  const alerts = keyBy(await loadChangedAlerts(tx.db, ids), ({ id }) => id);
  const batches = webhooks.map((webhook) => ({
    id: webhook.id,
    dueAt: tx.now,
    items: changesByOrg[webhook.org_id].map(({ id, event }) => payloadOf(event, alerts[id], tx.now)),
  }));
  await addToBacklogs(tx, 'alerts', batches);
}
