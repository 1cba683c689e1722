import { groupBy } from 'es-toolkit';

import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';

/** Sends a new alert's first notice. */
export const ALERT_OPENED = 'alert.opened';
/** An alert's one timer, for its repeats, its escalation and the end of a snooze. Running early does no harm. */
export const ALERT_TIMER = 'alert.timer';
/** Tells a rule's recipients that it has gone blind. */
export const BLIND_NOTICE = 'rule.blind';

export function runSoon(tx: Tx, kind: string, keys: string[]): Promise<void> {
  return scheduleJobs(
    tx,
    kind,
    keys.map((key) => ({ key, due_at: tx.now })),
  );
}

export function announceAlerts(tx: Tx, alerts: { id: string; org_id: string }[]): void {
  for (const [orgId, own] of Object.entries(groupBy(alerts, (alert) => alert.org_id)))
    tx.announce({ topic: 'alerts', org_id: orgId, ids: own.map(({ id }) => id) });
}

/** Has the notices of these devices timed afresh, after their maintenance or their rules have changed. */
export async function reviewAlerts(tx: Tx, deviceIds: string[]): Promise<void> {
  const alerts = await tx.db
    .selectFrom('alerts')
    .select('id')
    .where('device_id', 'in', deviceIds)
    .where('resolved_at', 'is', null)
    .execute();
  const blindRules = await tx.db
    .selectFrom('rules')
    .innerJoin('jobs', (join) => join.on('jobs.kind', '=', BLIND_NOTICE).onRef('jobs.key', '=', 'rules.id'))
    .select('rules.id')
    .where('device_id', 'in', deviceIds)
    .execute();
  await runSoon(
    tx,
    ALERT_TIMER,
    alerts.map(({ id }) => id),
  );
  await runSoon(
    tx,
    BLIND_NOTICE,
    blindRules.map(({ id }) => id),
  );
}
