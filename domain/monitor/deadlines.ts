import { nextScheduledTime } from '../alerts/schedule';
import { freshFor, isFresh, statusAt, type AlertLevel } from '../devices/status';
import { MINUTE, SECOND } from '../time';
import { breachDueAt, freshUntil, openAlert, openIfDue, progressOf, resolveAlert } from './progress';
import type { Monitor, RuleProgress, WatchedRule } from './state';

export interface Moment {
  now: number;
  /** Since when the server could have heard the device. A silence before that is the server's own. */
  writableSince: number;
}

function offlineAt({ config, state }: Monitor): number {
  return state.last_seen_at === null ? Infinity : state.last_seen_at + freshFor(config.expected_interval_s) + 1;
}

function offlineAlertDueAt(monitor: Monitor, rule: WatchedRule, { writableSince, now }: Moment): number {
  const progress = monitor.state.rules[rule.id];
  if (rule.condition !== 'offline' || progress?.alert || progress?.dismissed) return Infinity;
  // A start that lies ahead of now means that the clock was set back since.
  const graceEnd = writableSince > now ? now : writableSince + monitor.config.expected_interval_s * SECOND;
  return nextScheduledTime(rule.schedule, Math.max(offlineAt(monitor), graceEnd), monitor.config.timezone);
}

function openOfflineAlert(monitor: Monitor, rule: WatchedRule): void {
  const at = nextScheduledTime(rule.schedule, offlineAt(monitor), monitor.config.timezone);
  openAlert(monitor, rule, at, monitor.state.last_seen_at ?? at);
}

/** The short wait lets a device that sends each channel in its own message finish. */
function blindNoticeDueAt({ config, state }: Monitor, rule: WatchedRule): number {
  const progress = state.rules[rule.id];
  if (progress?.blind_since === undefined || progress.blind_told) return Infinity;
  return progress.blind_since + Math.min(config.expected_interval_s * SECOND, MINUTE);
}

/**
 * When a channel counts as silent although its device reports. A channel fed by the device's latest message
 * goes stale together with the device, which is then offline and not blind.
 */
function silentAt(monitor: Monitor, slot: number | null): number {
  const { config, state } = monitor;
  if (slot === null || state.last_seen_at === null) return Infinity;
  // Durations run on meanwhile, so that a probe which fails now and then cannot put off an alert.
  if (state.failed_at?.[slot]) return -Infinity;
  const staleAt = freshUntil(monitor, slot) + 1;
  return staleAt <= state.last_seen_at + 2 * config.expected_interval_s * SECOND ? staleAt : Infinity;
}

function blindAt(monitor: Monitor, rule: WatchedRule): number {
  return Math.min(silentAt(monitor, rule.slot), silentAt(monitor, rule.only_while?.slot ?? null));
}

function watchSight(monitor: Monitor, rule: WatchedRule, online: boolean, now: number): void {
  const progress = monitor.state.rules[rule.id];
  if (blindAt(monitor, rule) > now) {
    if (progress) {
      progress.blind_since = undefined;
      progress.blind_told = undefined;
    }
    return;
  }
  if (online) progressOf(monitor, rule).blind_since ??= now;
  if (blindNoticeDueAt(monitor, rule) <= now) {
    progressOf(monitor, rule).blind_told = true;
    monitor.events.push({ type: 'blind', rule_id: rule.id, at: now });
  }
}

function alertLevelOf({ config, state }: Monitor): AlertLevel {
  let level: AlertLevel = 'ok';
  for (const rule of config.rules) {
    if (!state.rules[rule.id]?.alert) continue;
    if (rule.severity === 'critical') return 'alarm';
    if (rule.severity === 'warning') level = 'warning';
  }
  return level;
}

function settleStatus(monitor: Monitor, now: number): void {
  const { config, state } = monitor;
  const level = alertLevelOf(monitor);
  const status = statusAt({ last_seen_at: state.last_seen_at, alert_level: level }, config.expected_interval_s, now);
  if (status === state.status && level === state.alert_level) return;
  const at = status === 'offline' && state.status !== 'offline' ? Math.min(offlineAt(monitor), now) : now;
  state.status = status;
  state.alert_level = level;
  monitor.events.push({ type: 'status', at, status, alert_level: level });
}

function isIdle({ alert, breach_since, only_while_since, dismissed, blind_since }: RuleProgress): boolean {
  return (alert ?? breach_since ?? only_while_since ?? dismissed ?? blind_since) === undefined;
}

/** Does all that the passing of time brings about, and brings the status up to date. Safe to repeat. */
export function advance(monitor: Monitor, moment: Moment): void {
  const { config, state } = monitor;
  const { now } = moment;
  const online = isFresh(state.last_seen_at, config.expected_interval_s, now);
  for (const rule of config.rules) {
    openIfDue(monitor, rule, now);
    if (offlineAlertDueAt(monitor, rule, moment) <= now) openOfflineAlert(monitor, rule);
    if (rule.condition === 'offline' && online && state.rules[rule.id]) {
      resolveAlert(monitor, rule.id, now, 'recovered');
      state.rules[rule.id].dismissed = undefined;
    }
    watchSight(monitor, rule, online, now);
    const progress = state.rules[rule.id];
    if (progress && isIdle(progress)) delete state.rules[rule.id];
  }
  settleStatus(monitor, now);
}

/** The next time at which `advance` would have something to do, or Infinity. */
export function nextDeadline(monitor: Monitor, moment: Moment): number {
  let next = monitor.state.status === 'offline' ? Infinity : offlineAt(monitor);
  for (const rule of monitor.config.rules) {
    const goesBlind = blindAt(monitor, rule);
    next = Math.min(
      next,
      breachDueAt(monitor, rule),
      offlineAlertDueAt(monitor, rule, moment),
      blindNoticeDueAt(monitor, rule),
      goesBlind > moment.now ? goesBlind : Infinity,
    );
  }
  return next;
}
