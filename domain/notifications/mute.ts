import { freshFor } from '../devices/status';
import { HOUR, SECOND } from '../time';
import type { Plan, TrackedAlert } from './due';

export const IN_MAINTENANCE = 'The device is in maintenance';

/** Nothing is sent before `until`, and escalation does not count the time in which nobody could answer. */
export function postpone<Alert extends TrackedAlert>(plan: Plan<Alert>, until: number, now: number): Plan<Alert> {
  return { ...plan, notices: [], progress: { paused_at: plan.alert.paused_at ?? now }, next: until };
}

/** The first notice that maintenance stops is recorded as skipped, so that the alert shows why nobody was told. */
export function muteForMaintenance<Alert extends TrackedAlert & { maintenance_until: number | null }>(
  plan: Plan<Alert>,
  now: number,
): Plan<Alert> {
  const { alert } = plan;
  const isQuietAnyway = alert.state !== 'active' && !plan.wakes && plan.notices.length === 0;
  if (alert.maintenance_until === null || alert.maintenance_until <= now || isQuietAnyway) return plan;
  const postponed = postpone(plan, alert.state === 'resolved' ? Infinity : alert.maintenance_until, now);
  return {
    ...postponed,
    notices: alert.held ? [] : plan.notices.map((notice) => ({ ...notice, mutedBecause: IN_MAINTENANCE })),
    progress: { ...postponed.progress, held: 1 },
  };
}

/** Devices behind one failed gateway go offline over the span of one interval, so the first waits at most that long. */
export function longestWaitForOthers(expectedIntervalS: number): number {
  return Math.min(expectedIntervalS * SECOND, HOUR);
}

/**
 * When to look again before telling of a site's silent devices, or undefined to tell now. It is worth waiting only
 * for other devices that have already missed a report and will be offline by `limit`.
 */
export function waitForOthers(
  others: { last_seen_at: number | null; expected_interval_s: number }[],
  limit: number,
  now: number,
): number | undefined {
  let last: number | undefined;
  for (const { last_seen_at: seen, expected_interval_s: interval } of others) {
    if (seen === null || now - seen <= interval * SECOND) continue;
    const offlineAt = seen + freshFor(interval) + 1;
    if (offlineAt <= limit) last = Math.max(last ?? now, offlineAt);
  }
  return last === undefined || now >= limit ? undefined : Math.min(last + SECOND, limit);
}
