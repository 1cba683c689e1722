import { freshFor } from '../devices/status';
import { SECOND } from '../time';
import type { Monitor, MonitorConfig, ResolveCause, RuleProgress, WatchedRule } from './state';

export function progressOf({ state }: Monitor, { id, slot, condition, threshold }: WatchedRule): RuleProgress {
  return (state.rules[id] ??= { watched: { slot, condition, threshold } });
}

export function channelFreshFor(config: MonitorConfig, slot: number | null): number {
  return freshFor(
    config.channels.find((channel) => channel.slot === slot)?.expected_interval_s ?? config.expected_interval_s,
  );
}

/** Strict. A negative `rate_change` threshold means a fall faster than that. */
export function inBreach(
  { condition, threshold }: Pick<WatchedRule, 'condition' | 'threshold'>,
  measure: number,
): boolean {
  const watchesLow = condition === 'below' || (condition === 'rate_change' && threshold < 0);
  return watchesLow ? measure < threshold : measure > threshold;
}

/** When a breach under way opens its alert with no further reading. Never, if the last value is stale by then. */
export function breachDueAt({ config, state }: Monitor, rule: WatchedRule): number {
  const since = state.rules[rule.id]?.breach_since;
  if (since === undefined || rule.slot === null) return Infinity;
  const due = since + rule.duration_s * SECOND;
  return due <= (state.times[rule.slot] ?? -Infinity) + channelFreshFor(config, rule.slot) ? due : Infinity;
}

export function openAlert(monitor: Monitor, rule: WatchedRule, at: number): void {
  const progress = progressOf(monitor, rule);
  progress.alert = { id: monitor.newAlertId(), opened_at: at };
  progress.breach_since = progress.dismissed = undefined;
  monitor.events.push({
    type: 'opened',
    rule_id: rule.id,
    alert_id: progress.alert.id,
    at,
    value: progress.measure ?? null,
  });
}

export function resolveAlert({ state, events }: Monitor, ruleId: string, at: number, cause: ResolveCause): void {
  const progress = state.rules[ruleId];
  if (!progress?.alert) return;
  // A device's clock can run ahead of the server's, and no alert ends before it began.
  events.push({
    type: 'resolved',
    rule_id: ruleId,
    alert_id: progress.alert.id,
    at: Math.max(at, progress.alert.opened_at),
    cause,
  });
  progress.alert = progress.clear_since = undefined;
}
