import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { endFlapping, watchForFlapping } from './flapping';
import {
  channelFreshFor,
  freshUntil,
  inBreach,
  isClear,
  onlyWhileHeldSince,
  openIfDue,
  progressOf,
  resolveAlert,
} from './progress';
import type { Monitor, OnlyWhile, WatchedRule } from './state';

/** How far ahead of the server's clock a reading may be dated. */
export const FUTURE_ALLOWANCE = 10 * MINUTE;

export interface Point {
  ts: number;
  value: number;
}

export interface Reading extends Point {
  slot: number;
}

/** What rules need to know of a channel's earlier readings, by slot. */
export interface RateHistory {
  /**
   * For a `rate_change` rule: the stored readings in time order, those being observed among them. They reach back to
   * the newest that is an hour older than the first being observed, or else to the oldest there is.
   */
  points: Map<number, Point[]>;
  /** For a counter whose rules judge its rise: that rise, by the time of each reading. */
  rises: Map<number, Map<number, number>>;
}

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
  openIfDue(monitor, rule, ts - 1);

  const progress = progressOf(monitor, rule);
  const clear = isClear(rule, measure);
  const wentStale = ts > freshUntil(monitor, slot);
  if (wentStale || !breached) progress.breach_since = undefined;
  if (wentStale || !clear) progress.clear_since = undefined;
  if (!breached) progress.dismissed = undefined;
  progress.measure = measure;

  if (breached && !progress.alert) {
    progress.breach_since = Math.min(progress.breach_since ?? ts, ts);
  } else if (clear && progress.alert) {
    progress.clear_since = Math.min(progress.clear_since ?? ts, ts);
    if (ts - progress.clear_since >= rule.duration_s * SECOND) resolveAlert(monitor, rule.id, ts, 'recovered');
  }
}

function evaluateOnlyWhile(monitor: Monitor, rule: WatchedRule, test: OnlyWhile, { ts, value }: Point): void {
  openIfDue(monitor, rule, ts - 1);
  const heldSince = ts > freshUntil(monitor, test.slot) ? ts : Math.min(onlyWhileHeldSince(monitor, rule), ts);
  const holds = inBreach(test, value);
  const progress = progressOf(monitor, rule);
  progress.only_while_since = holds ? heldSince : undefined;
  if (!holds) progress.dismissed = undefined;
}

/** History is not judged, so no duration may run across it. */
function cancelDurations({ state }: Monitor, rule: WatchedRule, slot: number): void {
  const progress = state.rules[rule.id];
  if (!progress) return;
  if (slot === rule.slot) {
    progress.breach_since = undefined;
    progress.clear_since = undefined;
  } else {
    progress.only_while_since = undefined;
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

/** Judges one reading and makes it its channel's newest. Rules left with a breach under way are added to `breached`. */
function takeReading(
  monitor: Monitor,
  reading: Reading,
  now: number,
  rateHistory: RateHistory | undefined,
  breached: WatchedRule[],
): void {
  const { config, state } = monitor;
  const { slot, ts, value } = reading;
  const newest = state.times[slot] ?? -Infinity;
  if (ts <= newest) {
    if (newest <= now + FUTURE_ALLOWANCE) return;
    // The server's clock has been set back. Waiting for it to reach `newest` again would silence the rules.
    state.high_water = Math.max(state.high_water ?? newest, newest);
  }
  const rises = rateHistory?.rises.get(slot);
  const judged = rises ? (rises.get(ts) ?? 0) : value;
  const isHistory = now - ts > DAY && now - ts > channelFreshFor(config, slot);
  for (const rule of config.rules) {
    const onlyWhile = rule.only_while?.slot === slot ? rule.only_while : undefined;
    if (rule.slot !== slot && !onlyWhile) continue;
    if (isHistory) cancelDurations(monitor, rule, slot);
    else if (onlyWhile) evaluateOnlyWhile(monitor, rule, onlyWhile, { ts, value: judged });
    else if (rule.condition !== 'rate_change') evaluate(monitor, rule, reading, judged);
    else evaluate(monitor, rule, reading, changePerHour(rateHistory?.points.get(slot) ?? [reading], reading));
    if (state.rules[rule.id]?.breach_since !== undefined) breached.push(rule);
  }
  state.values[slot] = value;
  state.times[slot] = ts;
  if (state.failed_at && ts >= Math.min(state.failed_at[slot], now)) delete state.failed_at[slot];
}

/** Takes in newly stored readings, which must be in time order. */
export function observe(monitor: Monitor, readings: Reading[], now: number, rateHistory?: RateHistory): void {
  const tracked = monitor.config.channels.some(({ quantity }) => quantity === 'latitude');
  const breached: WatchedRule[] = [];
  for (let index = 0; index < readings.length; index++) {
    const { ts } = readings[index];
    takeReading(monitor, readings[index], now, rateHistory, breached);
    if (readings[index + 1]?.ts === ts) continue;
    // Readings of one instant count together: a pump that stops sends "no flow" and "not running" in either order.
    if (breached.length > 0) for (const rule of breached.splice(0)) openIfDue(monitor, rule, ts);
    if (tracked) followPosition(monitor);
    watchForFlapping(monitor);
  }
  endFlapping(monitor);
}
