import { partition, uniq } from 'es-toolkit';

import { policyOf } from '@/api/alerts/ruleColumns';
import { BLIND_NOTICE } from '@/api/fleet/monitor/alertTimers';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import type { Tx } from '@/api/platform/database/types';
import { cancelJobs, scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { groupNotices } from '@/domain/notifications/group';
import { destinationsOf, type Notice } from '@/domain/notifications/notices';
import { routeGroup } from '@/domain/notifications/route';

import { queueMessages } from './queue';

async function tellOfBlindRules(tx: Tx, ruleIds: string[]): Promise<void> {
  const rules = tx.db.selectFrom('rules').where('rules.id', 'in', ruleIds);
  const monitors = await lockMonitors(
    tx,
    uniq((await rules.select('device_id').execute()).map((rule) => rule.device_id)),
  );
  const progress = new Map(monitors.flatMap(({ state }) => Object.entries(state.rules)));
  const rows = await rules
    .innerJoin('devices', 'devices.id', 'rules.device_id')
    .selectAll('rules')
    .select(['site_id', 'maintenance_until'])
    .execute();
  const [held, due] = partition(
    rows.filter(({ id }) => progress.get(id)?.blind_told),
    (rule) => (rule.maintenance_until ?? 0) > tx.now,
  );
  // The jobs go in the same transaction, so that a crash cannot tell anyone twice.
  await cancelJobs(tx, BLIND_NOTICE, ruleIds);
  await scheduleJobs(
    tx,
    BLIND_NOTICE,
    held.map((rule) => ({ key: rule.id, due_at: rule.maintenance_until ?? tx.now })),
  );
  const notices = due.map((rule): Notice => ({
    kind: 'blind',
    subject: { ...rule, rule_id: rule.id, alert_id: null },
    destinations: destinationsOf([policyOf(rule)]),
  }));
  await queueMessages(tx, groupNotices(notices).flatMap(routeGroup));
}

export function blindNotices({ database }: Services): JobHandler {
  return {
    kind: BLIND_NOTICE,
    batchSize: 2000,
    run: (jobs) =>
      database.write((tx) =>
        tellOfBlindRules(
          tx,
          jobs.map(({ key }) => key),
        ),
      ),
  };
}
