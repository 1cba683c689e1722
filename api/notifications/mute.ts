import { groupBy, uniq } from 'es-toolkit';

import { devicesAt } from '@/api/fleet/select';
import type { Db, Tx } from '@/api/platform/database/types';
import type { MonitorState } from '@/domain/monitor/state';
import type { Plan, TrackedAlert } from '@/domain/notifications/due';
import { longestWaitForOthers, muteForMaintenance, postpone, waitForOthers } from '@/domain/notifications/mute';

export interface SiteAlert extends TrackedAlert {
  id: string;
  site_id: string;
  maintenance_until: number | null;
  expected_interval_s: number;
}

/** The offline alerts at these sites of which nobody has been told yet. */
export function untoldSilences(
  db: Db,
  siteIds: string[],
): Promise<{ id: string; device_id: string; site_id: string }[]> {
  return devicesAt(db, siteIds)
    .innerJoin('alerts', 'alerts.device_id', 'devices.id')
    .select(['alerts.id', 'device_id', 'site_id'])
    .where('condition', '=', 'offline')
    .where('notified_at', 'is', null)
    .where('resolved_at', 'is', null)
    .execute();
}

/** The sites whose new offline alerts wait for other devices that are going silent too, and until when. */
async function sitesStillGoingSilent(
  tx: Tx,
  alerts: { site_id: string; recorded_at: number; expected_interval_s: number }[],
): Promise<Map<string, number>> {
  const waits = new Map<string, number>();
  const alertsBySite = groupBy(alerts, (alert) => alert.site_id);
  const watched = await devicesAt(tx.db, Object.keys(alertsBySite))
    .innerJoin('rules', 'rules.device_id', 'devices.id')
    .innerJoin('device_states', 'device_states.device_id', 'devices.id')
    .select(['site_id', 'expected_interval_s', 'state', 'rules.id as rule_id'])
    .where('condition', '=', 'offline')
    .where('enabled', '=', 1)
    .where('archived', '=', 0)
    .execute();
  for (const [siteId, rows] of Object.entries(groupBy(watched, (row) => row.site_id))) {
    const others = rows.flatMap((row) => {
      const state = JSON.parse(row.state) as MonitorState;
      return state.rules[row.rule_id] ? [] : { ...row, last_seen_at: state.last_seen_at };
    });
    const limit = alertsBySite[siteId].reduce(
      (soonest, alert) => Math.min(soonest, alert.recorded_at + longestWaitForOthers(alert.expected_interval_s)),
      Infinity,
    );
    const until = waitForOthers(others, limit, tx.now);
    if (until !== undefined) waits.set(siteId, until);
  }
  return waits;
}

function tellsOfNewSilence({ alert, notices }: Plan): boolean {
  const isSent = notices.some(({ kind, mutedBecause }) => kind === 'opened' && !mutedBecause);
  return alert.condition === 'offline' && alert.notified_at === null && isSent;
}

/** Holds back the notices of devices in maintenance, and of silent devices whose neighbours are about to follow. */
export async function mutePlans(tx: Tx, due: Plan<SiteAlert>[]): Promise<Plan<SiteAlert>[]> {
  const plans = due.map((plan) => muteForMaintenance(plan, tx.now));
  const silences = plans.filter(tellsOfNewSilence).map(({ alert }) => alert);
  if (silences.length === 0) return plans;
  const waits = await sitesStillGoingSilent(tx, silences);
  // On PostgreSQL another device's alert can have opened since these were read. Its site is taken again, with it.
  const planned = new Set(plans.map(({ alert }) => alert.id));
  for (const alert of await untoldSilences(tx.db, uniq(silences.map((silence) => silence.site_id))))
    if (!planned.has(alert.id)) waits.set(alert.site_id, tx.now);
  return plans.map((plan) => {
    const until = waits.get(plan.alert.site_id);
    return until !== undefined && tellsOfNewSilence(plan) ? postpone(plan, until, tx.now) : plan;
  });
}
