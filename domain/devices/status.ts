import { SECOND } from '../time';

/** Worst first, as roll-ups rank them. */
export const STATUSES = ['alarm', 'warning', 'offline', 'ok'] as const;
export type Status = (typeof STATUSES)[number];

export const ALERT_LEVELS = ['alarm', 'warning', 'ok'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

export const STATUS_INFO = {
  alarm: { label: 'Alarm', icon: 'alert-octagon' },
  warning: { label: 'Warning', icon: 'alert' },
  offline: { label: 'Offline', icon: 'wifi-off' },
  ok: { label: 'OK', icon: 'check-circle' },
} as const;

/** How long a device may be silent, or a value may stand, before it counts as offline or stale. */
export function freshFor(expectedIntervalS: number): number {
  return 3 * expectedIntervalS * SECOND;
}

export function isFresh(time: number | null, expectedIntervalS: number, now: number): boolean {
  return time !== null && now - time <= freshFor(expectedIntervalS);
}

export function statusAt(
  state: { last_seen_at: number | null; alert_level: AlertLevel },
  expectedIntervalS: number,
  now: number,
): Status {
  return isFresh(state.last_seen_at, expectedIntervalS, now) ? state.alert_level : 'offline';
}

export interface Standing {
  status: Status;
  alert_level: AlertLevel;
  blind?: boolean;
}

/** An offline device with an open critical alert counts under both. */
export function countsAs(standing: Standing, status: Status): boolean {
  return standing.status === status || (status === 'alarm' && standing.alert_level === 'alarm');
}

/** `blind` devices are also counted under their status. */
export type StatusCounts = Record<Status | 'blind' | 'total', number>;

export function countStatuses(standings: Iterable<Standing>): StatusCounts {
  const counts: StatusCounts = { alarm: 0, warning: 0, offline: 0, ok: 0, blind: 0, total: 0 };
  for (const standing of standings) addToCounts(counts, standing, 1);
  return counts;
}

export function addToCounts(counts: StatusCounts, standing: Standing, sign: 1 | -1): void {
  counts.total += sign;
  counts[standing.status] += sign;
  if (standing.blind) counts.blind += sign;
  if (standing.status !== 'alarm' && countsAs(standing, 'alarm')) counts.alarm += sign;
}

/** Null when there are no devices, which is not the same as all being well. */
export function worstStatus(counts: StatusCounts): Status | null {
  return STATUSES.find((status) => counts[status] > 0) ?? null;
}
