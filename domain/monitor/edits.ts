import { isEqual } from 'es-toolkit';

import { freshFor } from '../devices/status';
import { inBreach, isClear, onlyWhileHeldSince, resolveAlert } from './progress';
import type { Monitor, RuleProgress, WatchedRule } from './state';

/** A threshold that was moved past the last value ends its breach. */
function followThreshold(monitor: Monitor, rule: WatchedRule, progress: RuleProgress, now: number): void {
  const { watched, measure } = progress;
  progress.clear_since = undefined;
  if (measure === undefined || inBreach(rule, measure)) return;
  if (!inBreach(watched, measure) && !isClear(rule, measure)) return;
  resolveAlert(monitor, rule.id, now, 'rule_changed');
  progress.breach_since = undefined;
  progress.dismissed = undefined;
}

/** Brings the state in line after the device or its rules were edited, so that no alert is left stuck. */
export function reconcile(monitor: Monitor, now: number): void {
  const { config, state } = monitor;
  for (const [ruleId, progress] of Object.entries(state.rules)) {
    const rule = config.rules.find(({ id }) => id === ruleId);
    const { watched } = progress;
    if (!rule || rule.slot !== watched.slot || rule.condition !== watched.condition) {
      resolveAlert(monitor, ruleId, now, rule ? 'rule_changed' : 'rule_removed');
      delete state.rules[ruleId];
      continue;
    }
    if (rule.threshold !== watched.threshold) followThreshold(monitor, rule, progress, now);
    if (!isEqual(rule.only_while, watched.only_while)) progress.only_while_since = undefined;
    watched.threshold = rule.threshold;
    watched.only_while = rule.only_while;
  }
  const slots = new Set(config.channels.map(({ slot }) => slot));
  state.values = state.values.map((value, slot) => (slots.has(slot) ? value : null));
  state.times = state.times.map((time, slot) => (slots.has(slot) ? time : null));
  if (!config.channels.some(({ quantity }) => quantity === 'latitude')) state.fix = undefined;
}

/** Once the clock has been set back, a device last heard in the future would look alive until then. */
export function followClockBack({ config, state }: Monitor, now: number): void {
  const latest = state.status === 'offline' ? now - freshFor(config.expected_interval_s) - 1 : now;
  if (state.last_seen_at !== null) state.last_seen_at = Math.min(state.last_seen_at, latest);
  for (const progress of Object.values(state.rules)) progress.blind_since &&= Math.min(progress.blind_since, now);
}

/** Undefined unless the alert was open. If its condition still holds, the next reading in breach opens a new one at once. */
export function resolveByHand(monitor: Monitor, alertId: string, now: number): { stillHolds: boolean } | undefined {
  const entry = Object.entries(monitor.state.rules).find(([, progress]) => progress.alert?.id === alertId);
  if (!entry) return undefined;
  const [ruleId, progress] = entry;
  const rule = monitor.config.rules.find(({ id }) => id === ruleId) as WatchedRule;
  const breached = progress.measure === undefined || inBreach(rule, progress.measure);
  const stillHolds = breached && onlyWhileHeldSince(monitor, rule) < Infinity;
  resolveAlert(monitor, ruleId, now, 'by_hand');
  if (stillHolds) progress.dismissed = true;
  return { stillHolds };
}
