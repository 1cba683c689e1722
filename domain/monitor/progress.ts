import { nextScheduledTime } from '../alerts/schedule';
import { judgesRise } from '../devices/channels';
import { freshFor } from '../devices/status';
import { SECOND } from '../time';
import type { Monitor, MonitorConfig, MonitorEvent, ResolveCause, RuleProgress, WatchedRule } from './state';

type Test = Pick<WatchedRule, 'condition' | 'threshold' | 'clear_threshold'>;

export function progressOf({ state }: Monitor, rule: WatchedRule): RuleProgress {
  const { id, slot, condition, threshold, only_while } = rule;
  state.rules[id] ??= { watched: { slot, condition, threshold, only_while } };
  return state.rules[id];
}

export function channelFreshFor(config: MonitorConfig, slot: number | null): number {
  return freshFor(
    config.channels.find((channel) => channel.slot === slot)?.expected_interval_s ?? config.expected_interval_s,
  );
}

/** The last moment at which rules may trust the channel's newest value. */
export function freshUntil({ config, state }: Monitor, slot: number): number {
  return (state.times[slot] ?? -Infinity) + channelFreshFor(config, slot);
}

/** A negative `rate_change` threshold means a fall faster than that. */
export function watchesLow({ condition, threshold }: Test): boolean {
  return condition === 'below' || (condition === 'rate_change' && threshold < 0);
}

/** Strict: the threshold itself is no breach. */
export function inBreach(test: Test, measure: number): boolean {
  return watchesLow(test) ? measure < test.threshold : measure > test.threshold;
}

/** Between the threshold and "Clears at" a value is neither in breach nor clear. */
export function isClear(test: Test, measure: number): boolean {
  const level = test.clear_threshold ?? test.threshold;
  return !inBreach(test, measure) && (watchesLow(test) ? measure >= level : measure <= level);
}

/** Since when the rule's "Only while" has held: always, if it has none, and Infinity while it does not hold. */
export function onlyWhileHeldSince({ config, state }: Monitor, { id, only_while: onlyWhile }: WatchedRule): number {
  if (!onlyWhile) return -Infinity;
  // A counter's latest value is its total, which says nothing of its rise.
  if (config.channels.some((channel) => channel.slot === onlyWhile.slot && judgesRise(channel)))
    return state.rules[id]?.only_while_since ?? Infinity;
  const value = state.values[onlyWhile.slot];
  if (typeof value !== 'number' || !inBreach(onlyWhile, value)) return Infinity;
  return state.rules[id]?.only_while_since ?? state.times[onlyWhile.slot] ?? Infinity;
}

/** A pump that has just started has had no flow for hours, so a breach counts from when "Only while" held too. */
function breachStart(monitor: Monitor, rule: WatchedRule): number {
  const since = monitor.state.rules[rule.id]?.breach_since;
  return since === undefined ? Infinity : Math.max(since, onlyWhileHeldSince(monitor, rule));
}

/** When a breach under way opens its alert with no further reading. Never, if a value is stale by then. */
export function breachDueAt(monitor: Monitor, rule: WatchedRule): number {
  const { config, state } = monitor;
  const start = breachStart(monitor, rule);
  if (start === Infinity || rule.slot === null) return Infinity;
  const duration = state.rules[rule.id].dismissed ? 0 : rule.duration_s * SECOND;
  // Not before the newest reading, so that a shorter duration or longer hours do not date an alert back.
  const earliest = Math.max(start + duration, state.times[rule.slot] ?? start);
  const due = nextScheduledTime(rule.schedule, earliest, config.timezone);
  const isFresh =
    due <= freshUntil(monitor, rule.slot) && due <= freshUntil(monitor, rule.only_while?.slot ?? rule.slot);
  return isFresh ? due : Infinity;
}

export function openIfDue(monitor: Monitor, rule: WatchedRule, time: number): void {
  const due = breachDueAt(monitor, rule);
  if (due <= time) openAlert(monitor, rule, due, breachStart(monitor, rule));
}

export function openAlert(monitor: Monitor, rule: WatchedRule, at: number, startedAt: number): void {
  const progress = progressOf(monitor, rule);
  const alertToCarryOn = monitor.flapping?.get(rule.id)?.alert;
  progress.alert = alertToCarryOn ?? { id: monitor.newAlertId(), opened_at: at };
  progress.breach_since = undefined;
  progress.dismissed = undefined;
  monitor.flapping?.set(rule.id, { alert: progress.alert, end: undefined });
  if (alertToCarryOn) return;
  monitor.events.push({
    type: 'opened',
    rule_id: rule.id,
    alert_id: progress.alert.id,
    at,
    started_at: startedAt,
    value: progress.measure ?? null,
  });
}

export function resolveAlert(
  { state, events, flapping }: Monitor,
  ruleId: string,
  at: number,
  cause: ResolveCause,
): void {
  const progress = state.rules[ruleId];
  if (!progress?.alert) return;
  // A device's clock can run ahead of the server's, and no alert ends before it began.
  const end: MonitorEvent = {
    type: 'resolved',
    rule_id: ruleId,
    alert_id: progress.alert.id,
    at: Math.max(at, progress.alert.opened_at),
    cause,
  };
  const flap = flapping?.get(ruleId);
  if (flap) flap.end = end;
  else events.push(end);
  progress.alert = undefined;
  progress.clear_since = undefined;
}
