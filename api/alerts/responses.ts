import { groupBy, uniq } from 'es-toolkit';
import { sql, type Updateable } from 'kysely';

import { ALERT_TIMER, runSoon } from '@/api/fleet/monitor/alertTimers';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import { queueAlertsForWebhooks } from '@/api/fleet/monitor/webhookAlerts';
import { recordActivity } from '@/api/places/activity';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { found, inScope, owned, type Scope } from '@/api/platform/scope';
import { MAX_PERIOD_S, type AlertState } from '@/domain/alerts/schemas';
import { STILL_HOLDS_WARNINGS } from '@/domain/alerts/standing';
import { countOf } from '@/domain/measures/format';
import { resolveByHand } from '@/domain/monitor/edits';
import { SECOND } from '@/domain/time';

import type { AlertTables } from './tables';

/** Of several, those whose device has been deleted meanwhile are passed over. */
async function ownAlerts(tx: Tx, scope: Scope, ids: string[]) {
  const rows = await tx.db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.device_id')
    .select(['alerts.id', 'alerts.org_id', 'alerts.name', 'condition'])
    .select(['device_id', 'site_id', 'devices.name as device_name'])
    .where(inScope(scope, 'devices'))
    .where('alerts.id', 'in', ids)
    .execute();
  found(rows.at(0), 'alert');
  return rows.map((row) => owned(scope, row, 'alert'));
}
type OwnAlert = Awaited<ReturnType<typeof ownAlerts>>[number];

function logResponse(tx: Tx, scope: Scope, verb: string, alerts: OwnAlert[]): Promise<void> {
  const entries = Object.values(groupBy(alerts, (alert) => alert.site_id + alert.name)).map((alike) => {
    const [{ site_id, name, device_name: deviceName }] = alike;
    const devices = uniq(alike.map((alert) => alert.device_id)).length;
    return { site_id, text: `${verb} ${name} on ${devices > 1 ? countOf(devices, 'device') : deviceName}` };
  });
  return recordActivity(tx, scope, entries);
}

/** A response may have waited in a phone's queue, so one that no longer fits an alert's state changes nothing. */
async function respond(
  tx: Tx,
  scope: Scope,
  ids: string[],
  fits: AlertState[],
  change: Updateable<AlertTables['alerts']> & { state: 'acknowledged' | 'snoozed' },
): Promise<void> {
  if (ids.length === 0) return;
  const alerts = await ownAlerts(tx, scope, ids);
  await lockDevices(tx, uniq(alerts.map((alert) => alert.device_id)));
  const changed = await tx.db
    .updateTable('alerts')
    .set({ ...change, paused_at: sql`coalesce(paused_at, ${tx.now})` })
    .where(
      'id',
      'in',
      alerts.map(({ id }) => id),
    )
    .where('state', 'in', fits)
    .returning('id')
    .execute();
  const changedIds = new Set(changed.map(({ id }) => id));
  if (changedIds.size === 0) return;
  await runSoon(tx, ALERT_TIMER, [...changedIds]);
  await logResponse(
    tx,
    scope,
    change.state,
    alerts.filter(({ id }) => changedIds.has(id)),
  );
  await queueAlertsForWebhooks(
    tx,
    changed.map(({ id }) => ({ id, org_id: scope.org_id, event: change.state })),
  );
  tx.announce({ topic: 'alerts', org_id: scope.org_id, ids: [...changedIds] });
}

export function acknowledge(tx: Tx, scope: Scope, ids: string[]): Promise<void> {
  const change = { state: 'acknowledged', ack_by: scope.user_id, snooze_until: null } as const;
  return respond(tx, scope, ids, ['active', 'snoozed'], change);
}

export function snooze(tx: Tx, scope: Scope, id: string, until: number): Promise<void> {
  if (until > tx.now + MAX_PERIOD_S * SECOND) throw invalid('until', 'Snooze for at most 31 days');
  const fits: AlertState[] = until > tx.now ? ['active', 'acknowledged', 'snoozed'] : [];
  return respond(tx, scope, [id], fits, { state: 'snoozed', snooze_until: until, responded_by: scope.user_id });
}

const MAX_NOTES_LENGTH = 10_000;

/** The caller holds the lock on the alert's device. */
async function addNote({ db }: Tx, id: string, note: string): Promise<void> {
  const earlier = await db.selectFrom('alerts').select('note').where('id', '=', id).executeTakeFirstOrThrow();
  if (earlier.note === note) return;
  const notes = earlier.note ? `${earlier.note}\n${note}` : note;
  if (notes.length > MAX_NOTES_LENGTH) throw invalid('note', 'This alert has no room for another note');
  await db.updateTable('alerts').set({ note: notes }).where('id', '=', id).execute();
}

/** Returns warnings. The note is added to any others, even if the alert was resolved meanwhile. */
export async function resolve(tx: Tx, scope: Scope, id: string, note: string): Promise<string[]> {
  const [alert] = await ownAlerts(tx, scope, [id]);
  const outcome = await withMonitors(tx, [alert.device_id], async ([monitor]) => {
    const update = tx.db.updateTable('alerts').where('id', '=', id);
    if (note) await addNote(tx, id, note);
    await update.set({ responded_by: scope.user_id }).where('resolved_at', 'is', null).execute();
    return monitor && resolveByHand(monitor, id, tx.now);
  });
  if (outcome) await logResponse(tx, scope, 'resolved', [alert]);
  return outcome?.stillHolds ? [STILL_HOLDS_WARNINGS[alert.condition === 'offline' ? 'offline' : 'breach']] : [];
}
