import { groupBy, uniq } from 'es-toolkit';
import type { Updateable } from 'kysely';

import { policyOf } from '@/api/alerts/ruleColumns';
import type { AlertTables } from '@/api/alerts/tables';
import { ALERT_TIMER } from '@/api/fleet/monitor/alertTimers';
import { lockDevices } from '@/api/fleet/monitor/monitors';
import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { sendersOf } from '@/domain/alerts/reach';
import { stepOf, type Step } from '@/domain/alerts/timing';

import { queueMessages } from './outbox';
import { sitesStillGoingSilent, untoldSilences } from './silence';

/** Reads the alerts under their devices' locks, together with the offline alerts that will share a message with them. */
async function lockAlerts(tx: Tx, ids: string[]) {
  const alerts = tx.db.selectFrom('alerts').innerJoin('devices', 'devices.id', 'alerts.device_id');
  const due = await alerts
    .select(['alerts.id', 'device_id', 'site_id', 'condition', 'notified_at'])
    .where('alerts.id', 'in', ids)
    .execute();
  const silences = due.filter((alert) => alert.condition === 'offline' && alert.notified_at === null);
  const all = [...due, ...(await untoldSilences(tx.db, uniq(silences.map((alert) => alert.site_id))))];
  await lockDevices(tx, uniq(all.map((alert) => alert.device_id)));
  return alerts
    .innerJoin('rules', 'rules.id', 'alerts.rule_id')
    .selectAll('alerts')
    .select([
      'site_id',
      'maintenance_until',
      'expected_interval_s',
      'notify',
      'recipient_user_ids',
      'repeat_s',
      'escalation',
    ])
    .where('alerts.id', 'in', uniq(all.map(({ id }) => id)))
    .execute();
}

async function planSteps(tx: Tx, ids: string[]) {
  const plans = (await lockAlerts(tx, ids)).map((alert) => {
    const audience = policyOf(alert);
    const step = stepOf({ ...alert, held: alert.held === 1 }, tx.now);
    // With nobody to tell, the alert stays untold until its rule is given an audience.
    const unheard = step.notice && (sendersOf(audience).length === 0 || audience.recipient_user_ids.length === 0);
    return { ...alert, audience, step: unheard ? { wakes: step.wakes } : step };
  });
  const silences = plans.filter(
    ({ condition, step }) => condition === 'offline' && step.notice === 'opened' && !step.held,
  );
  const waits = await sitesStillGoingSilent(tx, silences);
  // On PostgreSQL another device's alert can have opened since these were read. Its site is taken again, with it.
  const planned = new Set(plans.map(({ id }) => id));
  for (const alert of await untoldSilences(tx.db, uniq(silences.map((plan) => plan.site_id))))
    if (!planned.has(alert.id)) waits.set(alert.site_id, tx.now);
  for (const plan of silences)
    if (waits.has(plan.site_id)) plan.step = { wakes: plan.step.wakes, next: waits.get(plan.site_id) };
  return plans;
}

async function takeSteps(tx: Tx, ids: string[]): Promise<void> {
  const plans = await planSteps(tx, ids);
  async function change(applies: (step: Step) => unknown, values: Updateable<AlertTables['alerts']>): Promise<void> {
    const changed = plans.filter(({ step }) => applies(step)).map(({ id }) => id);
    if (changed.length > 0) await tx.db.updateTable('alerts').set(values).where('id', 'in', changed).execute();
  }
  await change((step) => step.wakes, { state: 'active', snooze_until: null, ack_by: null });
  await change((step) => step.held, { held: 1 });
  await change((step) => step.notice && !step.held, { held: 0, notified_at: tx.now });
  await queueMessages(
    tx,
    plans.flatMap(({ step, ...alert }) =>
      step.notice ? { ...alert, alert_id: alert.id, kind: step.notice, held: step.held } : [],
    ),
  );
  await scheduleJobs(
    tx,
    ALERT_TIMER,
    plans.flatMap(({ id, step }) => (step.next ? { key: id, due_at: step.next } : [])),
  );
  const woken = groupBy(
    plans.filter(({ step }) => step.wakes),
    (alert) => alert.org_id,
  );
  for (const [orgId, own] of Object.entries(woken))
    tx.announce({ topic: 'alerts', org_id: orgId, ids: own.map(({ id }) => id) });
}

export function alertTimers({ database }: Services): JobHandler {
  return {
    kind: ALERT_TIMER,
    batchSize: 5000,
    run: (jobs) =>
      database.write((tx) =>
        takeSteps(
          tx,
          jobs.map(({ key }) => key),
        ),
      ),
  };
}
