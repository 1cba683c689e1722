import { sql, type Selectable } from 'kysely';

import { among, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { listAlerts } from '@/domain/alerts/calls';
import type { Alert } from '@/domain/alerts/schemas';
import type { QueryOf } from '@/domain/call';
import { channelIdOf } from '@/domain/devices/channelId';
import type { Page } from '@/domain/fields';
import { toIso } from '@/domain/time';

import type { AlertTables } from './tables';

/** A share shows the state of an alert, and nothing of the owner's rules or people. */
const HIDDEN_FROM_OTHERS = { rule_id: null, ack_by: null, ack_by_name: null, note: '', widget: false };

function alertsIn(db: Db, scope: Scope) {
  return db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.device_id')
    .leftJoin('users', 'users.id', 'alerts.ack_by')
    .selectAll('alerts')
    .select('users.display_name as ack_by_name')
    .where(inScope(scope, 'devices'));
}

function toAlert(row: Selectable<AlertTables['alerts']> & Pick<Alert, 'ack_by_name'>, scope: Scope): Alert {
  const { org_id: orgId, slot, recorded_at, resolve_cause, notified_at, held, ...shown } = row;
  return {
    channel_id: slot === null ? null : channelIdOf(row.device_id, slot),
    ...shown,
    widget: row.widget === 1,
    opened_at: toIso(row.opened_at),
    snooze_until: toIso(row.snooze_until),
    resolved_at: toIso(row.resolved_at),
    ...(orgId !== scope.org_id && HIDDEN_FROM_OTHERS),
  };
}

export async function loadOpenAlerts(db: Db, scope: Scope, ids?: string[]): Promise<Alert[]> {
  const rows = await alertsIn(db, scope)
    .where(ids ? among('alerts.id', ids) : ofOwnOrg(scope))
    .where('resolved_at', 'is', null)
    .execute();
  return rows.map((row) => toAlert(row, scope));
}

/** Adds nothing to the scope, but lets the database use the organisation's index when no site is shared with it. */
function ofOwnOrg(scope: Scope): ReturnType<typeof among> {
  return scope.shared_site_ids.length > 0 ? sql`true` : sql`alerts.org_id = ${scope.org_id}`;
}

export async function loadAlert(db: Db, scope: Scope, id: string): Promise<Alert> {
  return toAlert(found(await alertsIn(db, scope).where('alerts.id', '=', id).executeTakeFirst(), 'alert'), scope);
}

export function pageOfAlerts(db: Db, scope: Scope, query: QueryOf<typeof listAlerts>): Promise<Page<Alert>> {
  let alerts = alertsIn(db, scope);
  alerts = query.device_id ? alerts.where('device_id', '=', query.device_id) : alerts.where(ofOwnOrg(scope));
  if (query.site_id) alerts = alerts.where('site_id', '=', query.site_id);
  if (query.state) alerts = alerts.where('state', '=', query.state);
  if (query.severity) alerts = alerts.where('severity', '=', query.severity);
  return paginate(alerts, query, { newestFirst: 'alerts.opened_at' }, (row) => toAlert(row, scope));
}
