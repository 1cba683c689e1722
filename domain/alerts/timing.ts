import { freshFor } from '../devices/status';
import type { ResolveCause } from '../monitor/state';
import { HOUR, SECOND } from '../time';
import type { AlertState, NoticeKind } from './schemas';

export interface TimedAlert {
  state: AlertState;
  snooze_until: number | null;
  resolve_cause: ResolveCause | null;
  notified_at: number | null;
  /** Maintenance has been keeping it quiet. */
  held: boolean;
  repeat_s: number;
  maintenance_until: number | null;
}

export interface Step {
  notice?: NoticeKind;
  /** The device is in maintenance, so a notice is recorded as skipped. */
  held?: boolean;
  /** The snooze is over, and the alert is active again. */
  wakes?: boolean;
  /** When to look again. */
  next?: number;
}

/** What is to be done about an alert now. It follows from the stored facts alone, so it may be asked at any time. */
export function stepOf(alert: TimedAlert, now: number): Step {
  const maintenanceEnd = alert.maintenance_until ?? 0;
  const held = maintenanceEnd > now;
  if (alert.state === 'resolved') {
    const missed = alert.notified_at === null && !alert.held && alert.resolve_cause === 'recovered';
    return missed ? { notice: 'cleared', held } : {};
  }
  if (alert.snooze_until !== null && alert.snooze_until > now) return { next: alert.snooze_until };
  if (alert.state === 'acknowledged' && alert.notified_at !== null) return {};

  const wakes = alert.state === 'snoozed';
  const repeat = alert.repeat_s * SECOND;
  // A notice dated well ahead was sent before the clock was set back.
  const toldAt = alert.notified_at ?? Infinity;
  const dueAt = toldAt > now + repeat || wakes || alert.held ? now : toldAt + repeat;
  const notice = alert.notified_at === null ? 'opened' : 'reminder';
  if (held) return { notice: dueAt <= now && !alert.held ? notice : undefined, held, wakes, next: maintenanceEnd };
  return dueAt <= now ? { notice, wakes, next: now + repeat } : { next: dueAt };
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
