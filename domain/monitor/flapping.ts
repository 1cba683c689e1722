// A backlog that flaps across many rules could open millions of alerts at once. Past the first 500, a rule that
// breaches again carries on with its last alert, which so covers all the rest of the flapping.
import type { Monitor } from './state';

/** The opening and the end of 500 alerts. */
const EVENTS_KEPT_APART = 1000;

export function watchForFlapping(monitor: Monitor): void {
  if (monitor.events.length >= EVENTS_KEPT_APART) monitor.flapping ??= new Map();
}

/** Follows the last reading of a batch, when it is known which of the alerts have ended. */
export function endFlapping(monitor: Monitor): void {
  if (!monitor.flapping) return;
  for (const { end } of monitor.flapping.values()) if (end) monitor.events.push(end);
  monitor.flapping = undefined;
}
