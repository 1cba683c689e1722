import { formatClock } from '../clockText';
import { splitChannelId } from '../devices/channelId';
import type { DeviceState } from '../devices/schemas';
import { inBreach } from '../monitor/progress';
import { SEVERITIES, type Alert } from './schemas';

export const STILL_HOLDS_WARNINGS = {
  breach: 'The condition still holds, so the next reading in breach opens a new alert.',
  offline: 'The device is still offline. No new alert opens until it has reported and gone silent again.',
  unknown: 'If the value is still changing this fast, the next reading opens a new alert.',
};

/** What to warn of before an alert is resolved by hand, judged from the latest values so that it works offline. */
export function resolveWarning(alert: Alert, state: DeviceState | undefined): string | undefined {
  if (alert.condition === 'offline') return STILL_HOLDS_WARNINGS.offline;
  if (alert.condition === 'rate_change') return STILL_HOLDS_WARNINGS.unknown;
  const value = state?.values[splitChannelId(alert.channel_id ?? '').slot] ?? alert.value;
  return value !== null && inBreach(alert, value) ? STILL_HOLDS_WARNINGS.breach : undefined;
}

/** The worst first, then the newest. Not by state, so that no card moves away under the thumb that acknowledged it. */
export function byUrgency(a: Alert, b: Alert): number {
  if (a.severity !== b.severity) return SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);
  return (a.opened_at === b.opened_at ? a.id > b.id : a.opened_at > b.opened_at) ? -1 : 1;
}

/** What has been done about an alert: "Acknowledged by Ana", "Snoozed until 07:15". Nothing while it is active. */
export function describeResponse(alert: Alert, now: number): string | undefined {
  if (alert.resolved_at) return `Resolved at ${formatClock(alert.resolved_at, now)}`;
  if (alert.snooze_until) return `Snoozed until ${formatClock(alert.snooze_until, now)}`;
  if (alert.state !== 'acknowledged') return undefined;
  return alert.ack_by_name ? `Acknowledged by ${alert.ack_by_name}` : 'Acknowledged';
}
