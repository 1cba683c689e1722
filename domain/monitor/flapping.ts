// A backlog that flaps across many rules could open millions of alerts at once. Past the first 500, a rule that
// breaches again carries on with its last alert, which so covers all the rest of the flapping.
import type { Monitor } from './state';

/** The opening and the end of 500 alerts. */
const EVENTS_KEPT_APART = 1000;

function startFlapping(monitor: Monitor): void {
  monitor.flapping = new Map();
  for (const [ruleId, { alert }] of Object.entries(monitor.state.rules))
    if (alert) monitor.flapping.set(ruleId, { alert, end: undefined });
}

export function watchForFlapping(monitor: Monitor): void {
  if (monitor.flapping) return;
  if (monitor.events.length >= EVENTS_KEPT_APART || (monitor.isLaterPart && monitor.state.flapped))
    startFlapping(monitor);
}

/** Follows the last reading of a batch, when it is known which of the alerts have ended. */
export function endFlapping(monitor: Monitor): void {
  if (monitor.state.flapped) delete monitor.state.flapped;
  if (!monitor.flapping) return;
  monitor.state.flapped = true;
  for (const { end } of monitor.flapping.values()) if (end) monitor.events.push(end);
  monitor.flapping = undefined;
}
