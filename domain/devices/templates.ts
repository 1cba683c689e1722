import * as z from 'zod';

import { triggerSchema, type Trigger } from '../alerts/schemas';
import { nameField } from '../fields';
import { QUANTITIES, type Measure } from '../measures/quantities';
import { convertValue } from '../measures/units';
import { USE_NAMES } from '../sites/uses';
import { channelDraftSchema, type ChannelDraft } from './channels';
import { channelSpecSchema, DEVICE_TYPE_NAMES, intervalField } from './schemas';

export const templateRuleSchema = triggerSchema.extend({
  channel: channelSpecSchema.shape.key.nullable().describe('The key of the watched channel; null for an offline rule'),
});
export type TemplateRule = z.infer<typeof templateRuleSchema>;

export const templateRulesField = z.array(templateRuleSchema).max(200);

export const templateSchema = z.object({
  id: z.string(),
  name: nameField,
  use: z.enum(USE_NAMES).nullable().describe("Null for an organisation's own template"),
  type: z.enum(DEVICE_TYPE_NAMES),
  expected_interval_s: intervalField,
  channels: z.array(channelDraftSchema),
  rules: templateRulesField,
});
export type Template = z.infer<typeof templateSchema>;

export const NOT_REPORTING: TemplateRule = {
  name: 'Not reporting',
  channel: null,
  condition: 'offline',
  threshold: 0,
  duration_s: 0,
  severity: 'warning',
};

/** The threshold that means the same once its channel has another unit: frost below 2 °C is frost below 35.6 °F. */
export function thresholdInNewUnit(
  { condition, threshold }: Pick<Trigger, 'condition' | 'threshold'>,
  before: Measure,
  after: Measure,
): number {
  if (!after.quantity || before.unit === after.unit) return threshold;
  const { dimension } = QUANTITIES[after.quantity];
  const [converted, zero] = [threshold, 0].map((value) => convertValue(value, dimension, before.unit, after.unit));
  if (converted === null || zero === null) return threshold;
  return Number((condition === 'rate_change' ? converted - zero : converted).toFixed(6));
}

/** Rules that are not saved yet, once one of their channels has been changed or, without `after`, removed. */
export function rulesAfterChannelEdit(
  rules: TemplateRule[],
  before: ChannelDraft,
  after?: ChannelDraft,
): TemplateRule[] {
  return rules.flatMap((rule) => {
    if (rule.channel !== before.key) return rule;
    return after ? { ...rule, channel: after.key, threshold: thresholdInNewUnit(rule, before, after) } : [];
  });
}
