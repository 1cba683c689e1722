import { formatClock } from '../clockText';
import { splitChannelId } from '../devices/channelId';
import type { DeviceState } from '../devices/schemas';
import { inBreach } from '../monitor/progress';
import { shortListOf } from '../names';
import { SEVERITIES, type Alert } from './schemas';

const MOST_NAMES = 3;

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

/** When the trouble began, which is before the alert opened by the rule's duration. A phone's older copy lacks it. */
export function startOf(alert: Alert): string {
  return alert.started_at ?? alert.opened_at;
}

const RESOLVE_REASONS = {
  recovered: 'the value recovered',
  rule_changed: 'its rule was changed',
  rule_removed: 'its rule no longer applies',
};

const byName = (name: string | null | undefined): string => (name ? ` by ${name}` : '');

function describeResolution(alert: Alert, time: string): string {
  const { resolve_cause: cause } = alert;
  if (!cause || cause === 'by_hand') return `Resolved${byName(alert.responded_by_name)} at ${time}`;
  const reason =
    cause === 'recovered' && alert.condition === 'offline' ? 'the device reported' : RESOLVE_REASONS[cause];
  return `Resolved at ${time}: ${reason}${alert.ack_by_name ? `. Acknowledged by ${alert.ack_by_name}` : ''}`;
}

/** What has been done about an alert: "Acknowledged by Ana", "Snoozed until 07:15 by Ben". Nothing while it is active. */
export function describeResponse(alert: Alert, now: number): string | undefined {
  if (alert.resolved_at) return describeResolution(alert, formatClock(alert.resolved_at, now));
  if (alert.snooze_until)
    return `Snoozed until ${formatClock(alert.snooze_until, now)}${byName(alert.responded_by_name)}`;
  return alert.state === 'acknowledged' ? `Acknowledged${byName(alert.ack_by_name)}` : undefined;
}

/** "Told Ana · Next: Ben at 04:20", while nobody has answered. */
export function describeNotified({ state, notified }: Alert, now: number): string | undefined {
  if (state !== 'active' || !notified) return undefined;
  const { told, all_failed: allFailed, next } = notified;
  const parts = [
    allFailed && 'No message got through',
    told.length > 0 && `Told ${shortListOf(told, MOST_NAMES)}`,
    next?.names.length && `Next: ${shortListOf(next.names, MOST_NAMES)} at ${formatClock(next.at, now)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
