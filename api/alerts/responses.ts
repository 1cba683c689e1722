import type { Updateable } from 'kysely';

import { ALERT_TIMER, runSoon } from '@/api/fleet/monitor/alertTimers';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import { recordActivity } from '@/api/places/activity';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { inScope, owned, type Scope } from '@/api/platform/scope';
import { MAX_PERIOD_S, type AlertState } from '@/domain/alerts/schemas';
import { STILL_HOLDS_WARNINGS } from '@/domain/alerts/standing';
import { resolveByHand } from '@/domain/monitor/edits';
import { SECOND } from '@/domain/time';

import type { AlertTables } from './tables';

async function ownAlert(tx: Tx, scope: Scope, id: string) {
  const row = await tx.db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.device_id')
    .select(['alerts.org_id', 'alerts.name', 'condition', 'device_id', 'site_id', 'devices.name as device_name'])
    .where(inScope(scope, 'devices'))
    .where('alerts.id', '=', id)
    .executeTakeFirst();
  const alert = owned(scope, row, 'alert');
  const log = (verb: string): Promise<void> =>
    recordActivity(tx, scope, [{ site_id: alert.site_id, text: `${verb} ${alert.name} on ${alert.device_name}` }]);
  return { ...alert, log };
}

/** A response may have waited in a phone's queue, so one that no longer fits the alert's state changes nothing. */
async function respond(
  tx: Tx,
  scope: Scope,
  id: string,
  fits: AlertState[],
  change: Updateable<AlertTables['alerts']> & { state: AlertState },
): Promise<void> {
  const alert = await ownAlert(tx, scope, id);
  const changed = await withMonitors(tx, [alert.device_id], () =>
    tx.db.updateTable('alerts').set(change).where('id', '=', id).where('state', 'in', fits).returning('id').execute(),
  );
  if (changed.length === 0) return;
  await runSoon(tx, ALERT_TIMER, [id]);
  await alert.log(change.state);
  tx.announce({ topic: 'alerts', org_id: scope.org_id, ids: [id] });
}

export function acknowledge(tx: Tx, scope: Scope, id: string): Promise<void> {
  const change = { state: 'acknowledged', ack_by: scope.user_id, snooze_until: null } as const;
  return respond(tx, scope, id, ['active', 'snoozed'], change);
}

export function snooze(tx: Tx, scope: Scope, id: string, until: number): Promise<void> {
  if (until > tx.now + MAX_PERIOD_S * SECOND) throw invalid('until', 'Snooze for at most 31 days');
  const fits: AlertState[] = until > tx.now ? ['active', 'acknowledged', 'snoozed'] : [];
  return respond(tx, scope, id, fits, { state: 'snoozed', snooze_until: until });
}

/** Returns warnings. The note is kept even if the alert resolved itself meanwhile, unless it has one. */
export async function resolve(tx: Tx, scope: Scope, id: string, note: string): Promise<string[]> {
  const alert = await ownAlert(tx, scope, id);
  const outcome = await withMonitors(
    tx,
    [alert.device_id],
    ([monitor]) => monitor && resolveByHand(monitor, id, tx.now),
  );
  await tx.db.updateTable('alerts').set({ note }).where('id', '=', id).where('note', '=', '').execute();
  if (outcome) await alert.log('resolved');
  return outcome?.stillHolds ? [STILL_HOLDS_WARNINGS[alert.condition === 'offline' ? 'offline' : 'breach']] : [];
}
