// Changes to a channel's latest value that no message brings: a correction, or a calculation done again.
import { isFailure, type Flag } from '../calculations/flags';
import { channelFreshFor } from './progress';
import { observe, type Point, type RateHistory } from './readings';
import type { Monitor, MonitorState } from './state';

/** The time of the newest value that the channel has had, even if that has been left out since. */
export function fedUntil(state: MonitorState, slot: number): number {
  return Math.max(state.times[slot] ?? 0, state.withdrawn_times?.[slot] ?? 0);
}

/** Tells ingest that a reading up to this time may be stored already. */
export function raiseHighWater(state: MonitorState, time: number): void {
  state.high_water = Math.max(state.high_water ?? 0, time);
}

/** A calculation that gives no value makes its rules blind at once, as a failed probe does. */
export function setFlag(state: MonitorState, slot: number, flag: Flag | undefined, at: number): void {
  if (isFailure(state.flags?.[slot])) delete state.failed_at?.[slot];
  if (flag) state.flags = { ...state.flags, [slot]: flag };
  else delete state.flags?.[slot];
  if (isFailure(flag)) state.failed_at = { ...state.failed_at, [slot]: at };
}

/** Makes the point the channel's latest. Rules judge it only while it is fresh, so no alert opens about the past. */
export function reviseLatest(
  monitor: Monitor,
  slot: number,
  point: Point | undefined,
  now: number,
  rateHistory?: RateHistory,
): void {
  const { config, state } = monitor;
  const before = fedUntil(state, slot);
  if ((point?.ts ?? 0) < before) {
    state.withdrawn_times = { ...state.withdrawn_times, [slot]: before };
    raiseHighWater(state, before);
  }
  if (point && now - point.ts <= channelFreshFor(config, slot)) {
    state.times[slot] = Math.min(state.times[slot] ?? 0, point.ts - 1);
    observe(monitor, [{ slot, ts: point.ts, value: point.value }], now, rateHistory);
    return;
  }
  state.values[slot] = point?.value ?? null;
  state.times[slot] = point?.ts ?? null;
  for (const progress of Object.values(state.rules)) {
    if (progress.watched.slot !== slot) continue;
    progress.breach_since = undefined;
    progress.clear_since = undefined;
  }
}
