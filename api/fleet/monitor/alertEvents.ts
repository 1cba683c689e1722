import { groupBy } from 'es-toolkit';

import type { BulkInsert, Tx } from '@/api/platform/database/types';
import { orgJobKey } from '@/api/platform/jobs/schedule';
import { toFlag } from '@/api/platform/tables';
import { ALERT_HISTORY } from '@/domain/alerts/calls';
import type { NotificationPolicy } from '@/domain/alerts/schemas';

import { ALERT_OPENED, announceAlerts, BLIND_NOTICE, runSoon } from './alertTimers';
import type { DeviceMonitor } from './types';
import { queueAlertsForWebhooks, type AlertChange } from './webhookAlerts';

const COLUMNS = {
  id: 'text',
  org_id: 'text',
  device_id: 'text',
  rule_id: 'text',
  slot: 'bigint',
  name: 'text',
  condition: 'text',
  threshold: 'float8',
  severity: 'text',
  widget: 'bigint',
  value: 'float8',
  started_at: 'bigint',
  opened_at: 'bigint',
  recorded_at: 'bigint',
} as const;
const COLUMN_NAMES = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

/** Rows are written in order, so a rule's old alert is resolved before its next one opens. */
const OPEN_OR_RESOLVE: BulkInsert = {
  table: 'alerts',
  columns: { ...COLUMNS, state: 'text', resolved_at: 'bigint', resolve_cause: 'text' },
  onConflict: `on conflict (id) do update set state = excluded.state, resolved_at = excluded.resolved_at,
    resolve_cause = excluded.resolve_cause, snooze_until = null`,
};

/**
 * Writes the alerts that the engine opened and resolved, and with them the timers that send their notices.
 * The devices are locked by the caller.
 */
export async function recordAlertEvents(tx: Tx, monitors: DeviceMonitor[]): Promise<void> {
  const events = monitors.flatMap((monitor) => monitor.events);
  const openings = events.filter((event) => event.type === 'opened');
  const endings = new Map(events.filter((event) => event.type === 'resolved').map((event) => [event.alert_id, event]));
  await runSoon(
    tx,
    BLIND_NOTICE,
    events.flatMap((event) => (event.type === 'blind' ? event.rule_id : [])),
  );
  if (openings.length + endings.size === 0) return;

  const ruleRows = await tx.db
    .selectFrom('rules')
    .selectAll()
    .where(
      'id',
      'in',
      openings.map((event) => event.rule_id),
    )
    .execute();
  const rules = groupBy(ruleRows, ({ id }) => id);
  const opened = openings.map(({ alert_id: id, rule_id, at, started_at, value }) => {
    const [rule] = rules[rule_id];
    const widget = toFlag((JSON.parse(rule.notify) as NotificationPolicy['notify']).includes('widget'));
    return { ...rule, id, rule_id, widget, value, started_at, opened_at: at, recorded_at: tx.now };
  });
  const earlier = await tx.db
    .selectFrom('alerts')
    .select(COLUMN_NAMES)
    .where('id', 'in', [...endings.keys()])
    .execute();
  const alerts = [...earlier, ...opened];
  await tx.bulkInsert(
    OPEN_OR_RESOLVE,
    alerts.flatMap((alert) => {
      const ending = endings.get(alert.id);
      const standing = ending ? ['resolved', ending.at, ending.cause] : ['active', null, null];
      return [...COLUMN_NAMES.map((name) => alert[name]), ...standing];
    }),
  );
  await runSoon(
    tx,
    ALERT_OPENED,
    opened.map((alert) => orgJobKey(alert.org_id, alert.id)),
  );

  await queueAlertsForWebhooks(
    tx,
    alerts.flatMap(({ id, org_id }, index): AlertChange[] => [
      ...(index >= earlier.length ? [{ id, org_id, event: 'opened' as const }] : []),
      ...(endings.has(id) ? [{ id, org_id, event: 'resolved' as const }] : []),
    ]),
  );
  announceAlerts(tx, alerts);
  const withEndings = new Set(alerts.filter(({ id }) => endings.has(id)).map((alert) => alert.org_id));
  for (const orgId of withEndings) tx.announce({ topic: ALERT_HISTORY, org_id: orgId });
}
