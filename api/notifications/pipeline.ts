import { ALERT_OPENED, ALERT_TIMER, announceAlerts } from '@/api/fleet/monitor/alertTimers';
import type { Tx } from '@/api/platform/database/types';
import { idInJobKey, scheduleJobs, type Job, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { planDueNotices } from '@/domain/notifications/due';
import { groupNotices } from '@/domain/notifications/group';
import { routeGroup } from '@/domain/notifications/route';

import { mutePlans } from './mute';
import { queueMessages } from './queue';
import { lockAlerts, saveProgress } from './trackedAlerts';

/** Readings wait for one such transaction. */
const ALERTS_AT_ONCE = 500;

/** From an alert's timer to messages that wait to be sent, in one transaction: due, mute, group, route, queue. */
async function notify(tx: Tx, alertIds: string[]): Promise<void> {
  const alerts = await lockAlerts(tx, alertIds);
  const due = alerts.map((alert) => planDueNotices(alert, tx.now));
  const plans = await mutePlans(tx, due);
  const groups = groupNotices(plans.flatMap((plan) => plan.notices));
  const messages = groups.flatMap(routeGroup);
  await queueMessages(tx, messages);

  await saveProgress(tx, plans);
  const timers = plans
    .filter(({ next }) => next < Infinity)
    .map(({ alert, next }) => ({ key: alert.id, due_at: next }));
  await scheduleJobs(tx, ALERT_TIMER, timers);
  // A reminder changes nothing that an alert's card shows.
  const changed = plans.filter(
    ({ alert, wakes, notices }) => wakes || alert.paused_at !== null || notices.some(({ kind }) => kind !== 'reminder'),
  );
  announceAlerts(
    tx,
    changed.map(({ alert }) => alert),
  );
}

/** New alerts have jobs of their own, so that they wait neither for reminders nor for another organisation's storm. */
export function alertJobs({ database }: Services): JobHandler[] {
  const run = (jobs: Job[]): Promise<void> => database.write((tx) => notify(tx, jobs.map(idInJobKey)));
  return [
    { kind: ALERT_OPENED, batchSize: ALERTS_AT_ONCE, concurrency: 3, concurrencyPerOrg: 1, run },
    { kind: ALERT_TIMER, batchSize: ALERTS_AT_ONCE, run },
  ];
}
