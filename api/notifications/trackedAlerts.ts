import { groupBy, pickBy, uniq } from 'es-toolkit';

import { policyOf } from '@/api/alerts/ruleColumns';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import type { Tx } from '@/api/platform/database/types';
import type { Plan } from '@/domain/notifications/due';

import { untoldSilences, type SiteAlert } from './mute';

const AWAKE = { state: 'active', snooze_until: null, ack_by: null } as const;

/** Reads the alerts under their devices' locks, together with the offline alerts that will share a message with them. */
export async function lockAlerts(tx: Tx, dueIds: string[]): Promise<SiteAlert[]> {
  const alerts = tx.db.selectFrom('alerts').innerJoin('devices', 'devices.id', 'alerts.device_id');
  const due = await alerts
    .select(['alerts.id', 'device_id', 'site_id', 'condition', 'notified_at'])
    .where('alerts.id', 'in', dueIds)
    .execute();
  const silences = due.filter((alert) => alert.condition === 'offline' && alert.notified_at === null);
  const all = [...due, ...(await untoldSilences(tx.db, uniq(silences.map((alert) => alert.site_id))))];
  await lockDevices(tx, uniq(all.map((alert) => alert.device_id)));

  const ids = uniq(all.map(({ id }) => id));
  const rows = await alerts
    .innerJoin('rules', 'rules.id', 'alerts.rule_id')
    .selectAll('alerts')
    .select(['site_id', 'maintenance_until', 'expected_interval_s'])
    .select(['notify', 'recipient_user_ids', 'repeat_s', 'escalation'])
    .where('alerts.id', 'in', ids)
    .execute();
  const recipients = await tx.db.selectFrom('alert_recipients').selectAll().where('alert_id', 'in', ids).execute();
  const addressed = groupBy(recipients, (row) => row.alert_id);
  return rows.map((row) =>
    Object.assign(row, { alert_id: row.id, policy: policyOf(row), addressed: addressed[row.id] ?? [] }),
  );
}

/** The alerts of a storm change alike, and so take one statement. */
export async function saveProgress(tx: Tx, plans: Plan<SiteAlert>[]): Promise<void> {
  const updates = plans.map(({ alert, progress, wakes }) => ({
    id: alert.id,
    changes: { ...pickBy(progress, (value, name) => value !== alert[name]), ...(wakes && AWAKE) },
  }));
  for (const alike of Object.values(groupBy(updates, ({ changes }) => JSON.stringify(changes)))) {
    const [{ changes }] = alike;
    const ids = alike.map(({ id }) => id);
    if (Object.keys(changes).length > 0)
      await tx.db.updateTable('alerts').set(changes).where('id', 'in', ids).execute();
  }
}
