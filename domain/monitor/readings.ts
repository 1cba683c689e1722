import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { breachDueAt, channelFreshFor, inBreach, openAlert, progressOf, resolveAlert } from './progress';
import type { Monitor, WatchedRule } from './state';

/** How far ahead of the server's clock a reading may be dated. */
export const FUTURE_ALLOWANCE = 10 * MINUTE;

export interface Point {
  ts: number;
  value: number;
}

export interface Reading extends Point {
  slot: number;
}

/**
 * For each channel with a `rate_change` rule, its stored readings in time order, those being observed among them.
 * They reach back to the newest that is an hour older than the first being observed, or else to the oldest there is.
 */
export type RateHistory = Map<number, Point[]>;

function changePerHour(history: Point[], { ts, value }: Point): number {
  let low = 0;
  for (let high = history.length - 1; low < high;) {
    const middle = Math.ceil((low + high) / 2);
    if (history[middle].ts <= ts - HOUR) low = middle;
    else high = middle - 1;
  }
  const rate = (value - history[low].value) / Math.max(1, (ts - history[low].ts) / HOUR);
  // Without rounding, a rise from 1.0 to 1.3 would pass a threshold of 0.3.
  return Number(rate.toPrecision(10));
}

function evaluate(monitor: Monitor, rule: WatchedRule, { slot, ts }: Reading, measure: number): void {
  const breached = inBreach(rule, measure);
  if (!breached && !monitor.state.rules[rule.id]) return;

  // A batch must give the alerts that its readings would have given had each arrived on time.
  const due = breachDueAt(monitor, rule);
  if (due < ts) openAlert(monitor, rule, due);

  const progress = progressOf(monitor, rule);
  const wentStale = ts - (monitor.state.times[slot] ?? ts) > channelFreshFor(monitor.config, slot);
  if (wentStale || !breached) progress.breach_since = undefined;
  if (wentStale || breached) progress.clear_since = undefined;
  if (!breached) progress.dismissed = undefined;
  progress.measure = measure;

  const duration = rule.duration_s * SECOND;
  if (breached && !progress.alert) {
    progress.breach_since = Math.min(progress.breach_since ?? ts, ts);
    if (progress.dismissed || ts - progress.breach_since >= duration) openAlert(monitor, rule, ts);
  } else if (!breached && progress.alert) {
    progress.clear_since = Math.min(progress.clear_since ?? ts, ts);
    if (ts - progress.clear_since >= duration) resolveAlert(monitor, rule.id, ts, 'recovered');
  }
}

function followPosition({ config, state }: Monitor): void {
  const [lat, lon] = ['latitude', 'longitude'].map((name) => {
    const channel = config.channels.find(({ quantity }) => quantity === name);
    return channel && state.values[channel.slot];
  });
  // A receiver without a fix reports 0,0.
  if (typeof lat === 'number' && typeof lon === 'number' && (lat !== 0 || lon !== 0)) state.fix = [lat, lon];
}

/** Takes in newly stored readings, which must be in time order. */
export function observe(monitor: Monitor, readings: Reading[], now: number, rateHistory?: RateHistory): void {
  const { config, state } = monitor;
  const tracked = config.channels.some(({ quantity }) => quantity === 'latitude');
  for (let index = 0; index < readings.length; index++) {
    const reading = readings[index];
    const { slot, ts, value } = reading;
    const newest = state.times[slot] ?? -Infinity;
    if (ts <= newest) {
      if (newest <= now + FUTURE_ALLOWANCE) continue;
      // The server's clock has been set back. Waiting for it to reach `newest` again would silence the rules.
      state.high_water = Math.max(state.high_water ?? newest, newest);
    }
    const isHistory = now - ts > DAY && now - ts > channelFreshFor(config, slot);
    for (const rule of config.rules) {
      if (rule.slot !== slot) continue;
      if (isHistory) {
        // History is not judged, so no duration may run across it.
        const progress = state.rules[rule.id];
        if (progress) progress.breach_since = progress.clear_since = undefined;
        continue;
      }
      const measure =
        rule.condition === 'rate_change' ? changePerHour(rateHistory?.get(slot) ?? [reading], reading) : value;
      evaluate(monitor, rule, reading, measure);
    }
    state.values[slot] = value;
    state.times[slot] = ts;
    if (tracked && readings[index + 1]?.ts !== ts) followPosition(monitor);
  }
}
