import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Alert } from '@/domain/alerts/schemas';
import { channelIdOf } from '@/domain/devices/channelId';
import { toIso } from '@/domain/time';

/** A share shows the state of an alert, and nothing of the owner's rules or people. */
const HIDDEN_FROM_OTHERS = { rule_id: null, ack_by: null, ack_by_name: null, note: '', widget: false };

export async function loadOpenAlerts(db: Db, scope: Scope, ids?: string[]): Promise<Alert[]> {
  const rows = await db
    .selectFrom('alerts')
    .innerJoin('devices', 'devices.id', 'alerts.device_id')
    .leftJoin('users', 'users.id', 'alerts.ack_by')
    .selectAll('alerts')
    .select('users.display_name as ack_by_name')
    .where(inScope(scope, 'devices'))
    .where(among('alerts.id', ids))
    .where('resolved_at', 'is', null)
    .execute();
  return rows.map(({ org_id: orgId, slot, ...row }) => ({
    ...row,
    channel_id: slot === null ? null : channelIdOf(row.device_id, slot),
    widget: row.widget === 1,
    opened_at: toIso(row.opened_at),
    snooze_until: toIso(row.snooze_until),
    resolved_at: toIso(row.resolved_at),
    ...(orgId !== scope.org_id && HIDDEN_FROM_OTHERS),
  }));
}
