import * as z from 'zod';

import { checkClearThreshold } from '../alerts/clearing';
import { awaitsMark, levelsAtMark } from '../alerts/followMark';
import { levelTestSchema, triggerSchema, type Trigger } from '../alerts/schemas';
import { levelsInNewUnit, thresholdInNewUnit } from '../alerts/thresholds';
import { nameField } from '../fields';
import type { OnlyWhile } from '../monitor/state';
import { USE_NAMES } from '../sites/uses';
import { channelDraftSchema, type ChannelDraft } from './channels';
import { channelSpecSchema, DEVICE_TYPE_NAMES, intervalField, type ChannelSpec } from './schemas';

export const templateRuleSchema = triggerSchema
  .extend({
    channel: channelSpecSchema.shape.key
      .nullable()
      .describe('The key of the watched channel; null for an offline rule'),
    only_while: levelTestSchema.extend({ channel: channelSpecSchema.shape.key }).nullish(),
  })
  .superRefine(checkClearThreshold)
  .refine(({ channel, only_while: onlyWhile }) => onlyWhile?.channel !== channel, {
    path: ['only_while', 'channel'],
    error: 'Choose another channel than the one that is watched',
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

/** The rule moved to the counterparts of its channels, and into their units. Undefined if one has no counterpart. */
export function ruleOnChannels(
  rule: TemplateRule,
  channels: ChannelDraft[],
  counterpartOf: (channel: ChannelDraft) => ChannelDraft | undefined,
): TemplateRule | undefined {
  if (rule.channel === null) return rule;
  const [watched, other] = [rule.channel, rule.only_while?.channel].map((key) => {
    const before = channels.find((channel) => channel.key === key);
    const after = before && counterpartOf(before);
    return before && after && { before, after };
  });
  if (!watched) return undefined;
  const moved = { ...rule, channel: watched.after.key, ...levelsInNewUnit(rule, watched.before, watched.after) };
  if (!rule.only_while) return moved;
  if (!other) return undefined;
  const threshold = thresholdInNewUnit(rule.only_while, other.before, other.after);
  return { ...moved, only_while: { ...rule.only_while, channel: other.after.key, threshold } };
}

/** A rule as a device stores it, with slots in place of keys. */
export type SlottedRule = Trigger & { slot: number | null; only_while?: OnlyWhile | null; enabled?: boolean };

/** Undefined if the device lacks one of its channels. */
export function slottedRule(
  { channel, only_while: onlyWhile, ...trigger }: TemplateRule,
  channels: ChannelSpec[],
): SlottedRule | undefined {
  if (trigger.condition === 'offline') return { slot: null, ...trigger };
  const [watched, other] = [channel, onlyWhile?.channel].map((key) => channels.find((each) => each.key === key));
  if (!watched) return undefined;
  const slotted: SlottedRule = { slot: watched.slot, ...trigger, ...levelsAtMark(trigger, watched) };
  if (awaitsMark(trigger, watched)) slotted.enabled = false;
  if (!onlyWhile) return slotted;
  const { condition, threshold } = onlyWhile;
  return other && { ...slotted, only_while: { slot: other.slot, condition, threshold } };
}

/** A rule for `channels` as it is on a device that has `own`, with nothing left unsaid. */
export function carriedRule(
  rule: TemplateRule,
  channels: ChannelDraft[],
  own: ChannelSpec[],
  counterpartOf: (channel: ChannelDraft) => ChannelDraft | undefined,
): SlottedRule | undefined {
  const converted = ruleOnChannels(rule, channels, counterpartOf);
  if (!converted) return undefined;
  const source = channels.find(({ key }) => key === rule.channel);
  const target = own.find(({ key }) => key === converted.channel);
  // A device that lacks the mark watches the level at which the original's stands.
  const losesMark = source && target && !awaitsMark(rule, source) && awaitsMark(rule, target);
  const slotted = slottedRule(losesMark ? { ...converted, follows_mark: null } : converted, own);
  return slotted && { follows_mark: null, clear_threshold: null, schedule: null, only_while: null, ...slotted };
}

/** Rules that are not saved yet, once one of their channels has been changed or, without `after`, removed. */
export function rulesAfterChannelEdit(
  rules: TemplateRule[],
  before: ChannelDraft,
  after?: ChannelDraft,
): TemplateRule[] {
  return rules.flatMap((rule) => {
    const { channel, only_while: onlyWhile } = rule;
    if (channel !== before.key && onlyWhile?.channel !== before.key) return rule;
    if (!after) return [];
    if (channel === before.key || !onlyWhile)
      return { ...rule, channel: after.key, ...levelsInNewUnit(rule, before, after) };
    const threshold = thresholdInNewUnit(onlyWhile, before, after);
    return { ...rule, only_while: { ...onlyWhile, channel: after.key, threshold } };
  });
}
