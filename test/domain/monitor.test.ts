import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { AlertModel, anyBatch, anyPause, anyRule, INTERVAL_S, MODEL_START, readingsOf } from '../support/alertModel';
import { engineDevice } from '../support/engine';

const START = Date.parse('2026-03-10T00:00:00Z');
const dry = (durationS: number) =>
  engineDevice([{ condition: 'below', threshold: 20, duration_s: durationS }], 60, START);

test('the engine agrees with the reference model over late, repeated and batched readings, with restarts', () => {
  let opened = 0;
  const steps = fc.array(fc.tuple(anyPause, anyBatch), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(anyRule, steps, (rule, timeline) => {
      const device = engineDevice([rule, { condition: 'offline', schedule: rule.schedule }], INTERVAL_S, MODEL_START);
      const model = new AlertModel(rule, MODEL_START);
      const statuses = { engine: '', model: '' };
      for (const [{ wait, down }, batch] of timeline) {
        device.wait(wait, { down });
        const { now } = device.moment;
        if (down) model.startedAt = now;
        model.passTime(now);
        const readings = readingsOf(batch, rule, now);
        if (readings.length > 0) [device, model].forEach((side) => side.receive(readings, now));
        statuses.engine += `${device.monitor.state.status} `;
        statuses.model += `${model.status(now)} `;
      }
      expect([device.alerts(), device.alerts('offline'), statuses.engine]).toEqual([
        model.alerts,
        model.silences,
        statuses.model,
      ]);
      opened += model.alerts.length;
    }),
    { seed: 20_260_310, numRuns: 3000 },
  );
  expect(opened).toBeGreaterThan(2000);
});

test('an alert opens when its duration has passed with no further reading, but resolves only on one', () => {
  const device = dry(120);
  device.receive([{ value: 18 }]);
  device.wait(2 * MINUTE - 1);
  expect(device.alerts()).toEqual([]);
  device.wait(1);
  device.receive([{ value: 20 }]);
  device.wait(3 * MINUTE);
  expect(device.alerts()).toEqual([{ started_at: START, opened_at: START + 2 * MINUTE, resolved_at: null }]);
  device.receive([{ value: 20 }]);
  expect(device.alerts()[0].resolved_at).toBe(START + 5 * MINUTE);
});

test('going stale cancels a duration under way', () => {
  const device = dry(300);
  device.receive([{ value: 18 }]);
  device.wait(6 * MINUTE);
  device.receive([{ value: 18 }]);
  expect(device.alerts()).toEqual([]);
});

test('a backlog of history does not revive a duration that went stale before it', () => {
  const device = dry(300);
  device.receive([{ value: 18 }]);
  device.wait(3 * DAY);
  device.receive([{ ts: START + HOUR, value: 30 }]);
  expect(device.alerts()).toEqual([]);
});

test('a change within the hour is not scaled up, and one over several hours is spread across them', () => {
  const device = engineDevice([{ condition: 'rate_change', threshold: -2 }], 3600, START);
  for (const [wait, value] of [
    [0, 10],
    [MINUTE, 8],
    [3 * HOUR, 2],
  ]) {
    device.wait(wait);
    device.receive([{ value }]);
  }
  expect(device.alerts()).toEqual([]);
  device.wait(HOUR);
  device.receive([{ value: -0.1 }]);
  expect(device.alerts()).toHaveLength(1);
});

test('a night that hovers round the threshold is one alert, which ends at "Clears at"', () => {
  const device = engineDevice([{ condition: 'below', threshold: 2, clear_threshold: 3 }], 60, START);
  for (let minute = 0; minute < 576; minute++) {
    device.receive([{ value: minute % 2 ? 2.1 : 1.9 }]);
    device.wait(MINUTE);
  }
  device.receive([{ value: 3 }]);
  expect(device.alerts()).toMatchObject([{ opened_at: START, resolved_at: START + 576 * MINUTE }]);
});

describe('running with no flow', () => {
  function pump(durationS: number) {
    const running = { slot: 1, condition: 'above', threshold: 0.5 };
    const rule = { condition: 'below', threshold: 0.1, duration_s: durationS, only_while: running };
    const device = engineDevice([rule], 60, START);
    const run = (minutes: number, flow: number, isRunning?: number) => {
      for (let minute = 0; minute < minutes; minute++) {
        device.receive([{ value: flow }, ...(isRunning === undefined ? [] : [{ slot: 1, value: isRunning }])]);
        device.wait(MINUTE);
      }
    };
    return { ...device, run };
  }

  test('a pump that stops in good order raises nothing', () => {
    const device = pump(0);
    device.run(3, 12, 1);
    device.run(3, 0, 0);
    expect(device.alerts()).toEqual([]);
  });

  test('the duration counts from the start of the pump, and tripping does not resolve the alert', () => {
    const device = pump(300);
    device.run(60, 0, 0);
    device.run(6, 0, 1);
    device.run(60, 0, 0);
    expect(device.alerts()).toEqual([{ started_at: START + HOUR, opened_at: START + 65 * MINUTE, resolved_at: null }]);
  });

  test('the rule is blind, and opens nothing, once the running channel is stale', () => {
    const device = pump(300);
    device.run(1, 12, 1);
    device.run(10, 0);
    expect(device.monitor.events.map(({ type }) => type)).toEqual(['status', 'blind']);
  });
});

test("a breach under way opens when the site's hours begin, and outlasts them", () => {
  // START is 11:00 at the site.
  const rule = { condition: 'above', threshold: 1, duration_s: 600, schedule: { hours: { from: 12, to: 13 } } };
  const device = engineDevice([rule], 900, START);
  for (let step = 0; step < 8; step++) {
    device.receive([{ value: 5 }]);
    device.wait(25 * MINUTE);
  }
  expect(device.alerts()).toEqual([{ started_at: START, opened_at: START + HOUR, resolved_at: null }]);
});
