import type { Monitor, MonitorEvent } from './state';

/** The opening and the end of 500 alerts. */
const EVENTS_KEPT_APART = 1000;

/**
 * A backlog that flaps across many rules could open millions of alerts at once. Past the first 500, a rule that
 * breaches again carries on with its last alert, which so covers all the rest of the flapping.
 */
export function joinFlappingAlerts(monitor: Monitor): void {
  if (monitor.events.length <= EVENTS_KEPT_APART) return;
  const events: MonitorEvent[] = [];
  const lastAlerts = new Map<string, { id: string; opened_at: number; end?: MonitorEvent }>();
  for (const event of monitor.events) {
    const last = event.type === 'status' ? undefined : lastAlerts.get(event.rule_id);
    if (last && event.type === 'resolved') {
      event.alert_id = last.id;
      last.end = event;
    } else if (last && event.type === 'opened') {
      last.end = undefined;
    } else {
      if (event.type === 'opened' && events.length >= EVENTS_KEPT_APART)
        lastAlerts.set(event.rule_id, { id: event.alert_id, opened_at: event.at });
      events.push(event);
    }
  }
  for (const [ruleId, { id, opened_at, end }] of lastAlerts) {
    if (end) events.push(end);
    else monitor.state.rules[ruleId].alert = { id, opened_at };
  }
  monitor.events = events;
}
