import { uniqBy } from 'es-toolkit';

import { advance, nextDeadline } from '@/domain/monitor/deadlines';
import { observe } from '@/domain/monitor/readings';
import { initialState } from '@/domain/monitor/state';

import { SITE_ZONE } from './alertModel';

/** One device in the pure engine, woken only at the deadlines that the engine itself asks for. */
export function engineDevice(rules, intervalS: number, startAt: number) {
  let alertCount = 0;
  let stored = [];
  const moment = { now: startAt, writableSince: startAt };
  const monitor = {
    config: {
      expected_interval_s: intervalS,
      timezone: SITE_ZONE,
      channels: [0, 1].map((slot) => ({ slot, expected_interval_s: null, quantity: null })),
      rules: rules.map((rule) => ({
        id: rule.condition,
        slot: rule.condition === 'offline' ? null : 0,
        threshold: 0,
        duration_s: 0,
        severity: 'critical',
        ...rule,
      })),
    },
    state: initialState(),
    events: [],
    newAlertId() {
      alertCount++;
      return String(alertCount);
    },
  };
  return {
    monitor,
    moment,
    wait(milliseconds: number, { down = false } = {}) {
      moment.now += milliseconds;
      if (down) [moment.writableSince, monitor.state] = [moment.now, JSON.parse(JSON.stringify(monitor.state))];
      if (nextDeadline(monitor, moment) <= moment.now) advance(monitor, moment);
    },
    receive(batch: { ts?: number; value: number; slot?: number }[]) {
      const all = uniqBy(
        [...stored, ...batch.map((reading) => ({ ts: moment.now, slot: 0, ...reading }))],
        ({ slot, ts }) => `${slot} ${ts}`,
      );
      const fresh = all.slice(stored.length).sort((a, b) => a.ts - b.ts);
      stored = all.sort((a, b) => a.ts - b.ts);
      monitor.state.last_seen_at = moment.now;
      observe(monitor, fresh, moment.now, {
        points: new Map([[0, stored.filter(({ slot }) => slot === 0)]]),
        rises: new Map(),
      });
      advance(monitor, moment);
    },
    alerts: (ruleId = monitor.config.rules[0].id) =>
      monitor.events
        .filter((event) => event.type === 'opened' && event.rule_id === ruleId)
        .map(({ at, started_at, alert_id: id }) => ({
          started_at,
          opened_at: at,
          resolved_at: monitor.events.find((event) => event.type === 'resolved' && event.alert_id === id)?.at ?? null,
        })),
  };
}
