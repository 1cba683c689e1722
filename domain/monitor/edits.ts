import { freshFor } from '../devices/status';
import { inBreach, resolveAlert } from './progress';
import type { Monitor } from './state';

/** Brings the state in line after the device or its rules were edited, so that no alert is left stuck. */
export function reconcile(monitor: Monitor, now: number): void {
  const { config, state } = monitor;
  for (const [ruleId, progress] of Object.entries(state.rules)) {
    const rule = config.rules.find(({ id }) => id === ruleId);
    const { watched, measure } = progress;
    if (!rule || rule.slot !== watched.slot || rule.condition !== watched.condition) {
      resolveAlert(monitor, ruleId, now, rule ? 'rule_changed' : 'rule_removed');
      delete state.rules[ruleId];
    } else if (rule.threshold !== watched.threshold) {
      watched.threshold = rule.threshold;
      progress.clear_since = undefined;
      if (measure !== undefined && !inBreach(rule, measure)) {
        resolveAlert(monitor, ruleId, now, 'rule_changed');
        progress.breach_since = progress.dismissed = undefined;
      }
    }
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
  const stillHolds = progress.clear_since === undefined;
  resolveAlert(monitor, ruleId, now, 'by_hand');
  if (stillHolds) progress.dismissed = true;
  return { stillHolds };
}
