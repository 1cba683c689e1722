import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { AlertModel, anyBatch, anyPause, anyRule, INTERVAL_S } from '../support/alertModel';
import { engineDevice } from '../support/engine';

const START = Date.parse('2026-03-10T00:00:00Z');
const dry = (durationS: number) =>
  engineDevice([{ condition: 'below', threshold: 20, duration_s: durationS }], 60, START);

test('the engine agrees with the reference model over late, repeated and batched readings, with restarts', () => {
  let opened = 0;
  const steps = fc.array(fc.tuple(anyPause, anyBatch), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(anyRule, steps, (rule, timeline) => {
      const device = engineDevice([rule, { condition: 'offline' }], INTERVAL_S, START);
      const model = new AlertModel(rule, START);
      const statuses = { engine: '', model: '' };
      for (const [{ wait, down }, batch] of timeline) {
        device.wait(wait, { down });
        const { now } = device.moment;
        if (down) model.startedAt = now;
        model.passTime(now);
        const readings = batch.map(({ age, value }) => ({ ts: now - age, value }));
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
  expect(device.alerts()).toEqual([{ opened_at: START + 2 * MINUTE, resolved_at: null }]);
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
