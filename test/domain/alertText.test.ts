import { defaultRuleName, describeAlert, describeRule } from '@/domain/alerts/describe';
import { thresholdScale } from '@/domain/alerts/thresholds';

const AIR = { label: 'Air temperature', unit: '°C', kind: 'gauge', quantity: 'air_temperature' };
const RUNNING = { label: 'Running', unit: '', kind: 'state', quantity: 'running' };

test('a threshold is stored in the unit of its channel, and a rate has no zero point', () => {
  const level = thresholdScale('below', AIR, 'us');
  expect([level.unit, level.toStored(32), level.toShown(level.toStored(35))]).toEqual(['°F', 0, 35]);
  const rate = thresholdScale('rate_change', AIR, 'us');
  expect([rate.unit, rate.toStored(-9), rate.toShown(1)]).toEqual(['°F per hour', -5, 1.8]);
});

test.each([
  ['below', 2, AIR, 'Low air temperature', 'air temperature is below 35.6 °F for 5 min'],
  [
    'rate_change',
    -5,
    AIR,
    'Air temperature falling fast',
    'air temperature is falling faster than 9 °F per hour for 5 min',
  ],
  ['below', 0.5, RUNNING, 'Device stopped', 'the device is stopped for 5 min'],
  ['above', 9, { label: 'pH', unit: '', kind: 'gauge', quantity: 'ph' }, 'High pH', 'pH is above 9 for 5 min'],
  ['offline', 0, undefined, 'Not reporting', 'the device stops reporting'],
])('%s %d reads back as a sentence', (condition, threshold, channel, name, words) => {
  const trigger = { condition, threshold, duration_s: 300, severity: 'critical' };
  expect(defaultRuleName(trigger, channel)).toBe(name);
  expect(describeRule(trigger, channel, 'us')).toBe(`When ${words}, open a critical alert.`);
});

test('a value is not rounded onto its threshold', () => {
  const alert = { condition: 'above', threshold: 40 };
  expect(describeAlert({ ...alert, value: 41.26 }, AIR, 'metric')).toBe('41.3 °C, above 40 °C');
  expect(describeAlert({ ...alert, value: 40.02 }, AIR, 'metric')).toBe('40.02 °C, above 40 °C');
});
