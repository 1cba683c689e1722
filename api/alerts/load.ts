import { sql, type InferResult } from 'kysely';

import { among, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { listAlerts } from '@/domain/alerts/calls';
import type { Alert, Notified } from '@/domain/alerts/schemas';
import type { QueryOf } from '@/domain/call';
import { channelIdOf } from '@/domain/devices/channelId';
import type { Page } from '@/domain/fields';
import { toIso } from '@/domain/time';

import { loadNotified } from './notified';

/** A share shows the state of an alert, and nothing of the owner's rules or people. */
const HIDDEN_FROM_OTHERS = {
  rule_id: null,
  ack_by: null,
  ack_by_name: null,
  responded_by_name: null,
  note: '',
  widget: false,
};

function alertsIn(db: Db, scope: Scope) {
  return db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.device_id')
    .leftJoin('users', 'users.id', 'alerts.ack_by')
    .leftJoin('users as responders', 'responders.id', 'alerts.responded_by')
    .leftJoin('rules', 'rules.id', 'alerts.rule_id')
    .selectAll('alerts')
    .select(['users.display_name as ack_by_name', 'responders.display_name as responded_by_name', 'escalation'])
    .where(inScope(scope, 'devices'));
}
type LoadedAlert = InferResult<ReturnType<typeof alertsIn>>[number];

function toAlert(row: LoadedAlert, notified: Notified | undefined): Alert {
  return {
    id: row.id,
    rule_id: row.rule_id,
    device_id: row.device_id,
    channel_id: row.slot === null ? null : channelIdOf(row.device_id, row.slot),
    name: row.name,
    condition: row.condition,
    threshold: row.threshold,
    severity: row.severity,
    state: row.state,
    started_at: toIso(row.started_at),
    opened_at: toIso(row.opened_at),
    value: row.value,
    ack_by: row.ack_by,
    ack_by_name: row.ack_by_name,
    snooze_until: toIso(row.snooze_until),
    resolved_at: toIso(row.resolved_at),
    resolve_cause: row.resolve_cause,
    responded_by_name: row.responded_by_name,
    note: row.note,
    widget: row.widget === 1,
    notified,
  };
}

async function toAlerts(db: Db, scope: Scope, rows: LoadedAlert[]): Promise<Alert[]> {
  const isOwn = (row: LoadedAlert): boolean => row.org_id === scope.org_id;
  const beingNotified = scope.role === 'viewer' ? [] : rows.filter((row) => isOwn(row) && row.resolved_at === null);
  const notified = await loadNotified(db, scope.org_id, beingNotified);
  return rows.map((row) => {
    const alert = toAlert(row, notified.get(row.id));
    return isOwn(row) ? alert : { ...alert, ...HIDDEN_FROM_OTHERS };
  });
}

export async function loadOpenAlerts(db: Db, scope: Scope, ids?: string[]): Promise<Alert[]> {
  const rows = await alertsIn(db, scope)
    .where(ids ? among('alerts.id', ids) : ofOwnOrg(scope))
    .where('resolved_at', 'is', null)
    .execute();
  return toAlerts(db, scope, rows);
}

/** Devices with an open critical alert, but for those in maintenance. */
export async function countDevicesInAlarm(db: Db, scope: Scope, now: number): Promise<number> {
  const { count } = await alertsIn(db, scope)
    .clearSelect()
    .select(({ fn }) => fn.count<number>('alerts.device_id').distinct().as('count'))
    .where(ofOwnOrg(scope))
    .where('resolved_at', 'is', null)
    .where('alerts.severity', '=', 'critical')
    .where((device) => device('maintenance_until', 'is', null).or('maintenance_until', '<=', now))
    .executeTakeFirstOrThrow();
  return count;
}

/** Adds nothing to the scope, but lets the database use the organisation's index when no site is shared with it. */
function ofOwnOrg(scope: Scope): ReturnType<typeof among> {
  return scope.shared_site_ids.length > 0 ? sql`true` : sql`alerts.org_id = ${scope.org_id}`;
}

export async function loadAlert(db: Db, scope: Scope, id: string): Promise<Alert> {
  const rows = await alertsIn(db, scope).where('alerts.id', '=', id).execute();
  return found((await toAlerts(db, scope, rows)).at(0), 'alert');
}

export async function pageOfAlerts(db: Db, scope: Scope, query: QueryOf<typeof listAlerts>): Promise<Page<Alert>> {
  let alerts = alertsIn(db, scope);
  alerts = query.device_id ? alerts.where('alerts.device_id', '=', query.device_id) : alerts.where(ofOwnOrg(scope));
  if (query.site_id) alerts = alerts.where('site_id', '=', query.site_id);
  if (query.state) alerts = alerts.where('state', '=', query.state);
  if (query.severity) alerts = alerts.where('alerts.severity', '=', query.severity);
  const page = await paginate(alerts, query, { newestFirst: 'alerts.opened_at' }, (row) => row);
  return { ...page, items: await toAlerts(db, scope, page.items) };
}
