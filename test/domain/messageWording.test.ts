import fc from 'fast-check';

import { proposedClearThreshold } from '@/domain/alerts/clearing';
import { describeRule } from '@/domain/alerts/describe';
import { NOTICE_KINDS } from '@/domain/alerts/schemas';
import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { templateSchema } from '@/domain/devices/templates';
import { wordingOf } from '@/domain/notifications/wording';

const AIR = { label: 'Air temperature', unit: '°C', kind: 'gauge', quantity: 'air_temperature' };
const RUNNING = { label: 'Running', unit: '', kind: 'state', quantity: 'running' };

test("a rule's sentence reads back all of its parts, in the reader's units and without the digits of a conversion", () => {
  const rule = {
    ...{
      condition: 'below',
      threshold: 2.222222222,
      clear_threshold: 3.333333333,
      duration_s: 90,
      severity: 'critical',
    },
    only_while: { condition: 'below', threshold: 0.5 },
    schedule: { months: [1, 3, 11, 12], hours: { from: 22, to: 6 } },
  };
  expect(describeRule(rule, AIR, 'us', RUNNING)).toBe(
    'When air temperature is below 36 °F for 90 s while the device is stopped between 22:00 and 06:00 ' +
      'in Mar and Nov to Jan, open a critical alert. It clears at 38 °F.',
  );
  expect(describeRule(rule, AIR, 'metric', RUNNING)).toMatch(/below 2\.22 °C .* clears at 3\.33 °C/);
});

test.each([
  ['below', 2, AIR, 'metric', 3],
  ['below', 0, AIR, 'us', 1.111111111],
  ['above', 351.2, { unit: 'm', kind: 'gauge', quantity: 'water_level' }, 'metric', 351.15],
  ['above', 600, { unit: 'kPa', kind: 'gauge', quantity: 'pressure' }, 'metric', 570],
  ['below', 98, { unit: '%', kind: 'gauge', quantity: 'tank_level' }, 'metric', null],
  ['rate_change', -2, AIR, 'metric', -1],
  ['above', 0.5, RUNNING, 'metric', null],
])('%s %d is proposed to clear a little beyond the noise', (condition, threshold, measure, units, level) => {
  expect(proposedClearThreshold({ condition, threshold }, measure, units)).toBe(level);
});

test('every built-in rule on a fixed level has a valid "Clears at"', () => {
  const without = BUILT_IN_TEMPLATES.map((template) => templateSchema.parse(template)).flatMap(({ rules, channels }) =>
    rules.filter(
      (rule) =>
        rule.clear_threshold === null &&
        !rule.follows_mark &&
        channels.find(({ key }) => key === rule.channel).kind !== 'state',
    ),
  );
  expect(without).toEqual([]);
});

test('whatever things are called, an SMS fits in two parts with its link, and a push in 4 kB', () => {
  const anyName = fc
    .tuple(fc.constantFrom('a', 'é', '温', '🍎', '"'), fc.integer({ min: 1, max: 60 }))
    .map(([letter, count]) => letter.repeat((2 * count) / letter.length));
  const anyAddress = fc.integer({ min: 0, max: 40 }).map((length) => `https://${'x'.repeat(length)}.example.test`);
  const anyContent = fc.tuple(
    anyName,
    anyName,
    anyName,
    fc.constantFrom(1, 2, 40),
    fc.constantFrom(...NOTICE_KINDS),
    anyAddress,
  );
  fc.assert(
    fc.property(anyContent, ([name, deviceName, siteName, count, kind, publicUrl]) => {
      const subjects = Array.from({ length: count }, (_, index) => ({
        ...{ name, device_name: deviceName, site_name: siteName, device_id: index, site_id: index % 3 },
        ...{ condition: 'below', threshold: 2, value: 1.9, latest: 1, severity: 'critical', timezone: 'UTC' },
        ...{ channel: { ...AIR, label: name }, started_at: 0, resolved_at: kind === 'cleared' ? 1 : null },
      }));
      const content = {
        kind,
        subjects,
        units: 'metric',
        publicUrl,
        acknowledgeLink: `${publicUrl}/a/0123456789abcdef`,
      };
      const { title, text, link } = wordingOf(content, 'sms');
      const sms = `${title}. ${text}\n${link}`;
      expect([sms.length <= 134, sms.isWellFormed(), link]).toEqual([true, true, content.acknowledgeLink]);
      expect(Buffer.byteLength(JSON.stringify(wordingOf(content, 'push')))).toBeLessThan(3500);
    }),
    { seed: 20_270_110, numRuns: 200 },
  );
});
