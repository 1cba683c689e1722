import * as z from 'zod';

import { describeTrigger } from '../alerts/describe';
import { defineCall } from '../call';
import { UNIT_SYSTEMS, type UnitSystem } from '../measures/units';
import { updateDevices } from './calls';
import { channelsAfterAnswers } from './questions';
import { channelSpecSchema, deviceStateSchema, type ChannelSpec } from './schemas';
import { nameChanges } from './sharedEdits';
import type { ChannelPlan, RulePlan } from './templatePlan';
import type { SlottedRule } from './templates';

const effectSchema = z.object({ kind: z.enum(['added', 'changed', 'warning']), title: z.string(), detail: z.string() });
export type Effect = z.infer<typeof effectSchema>;

export const previewTemplate = defineCall({
  method: 'POST',
  path: '/devices/template-preview',
  summary: 'Tell what a template would do to these devices, and ask what is unclear. It changes nothing',
  access: 'admin',
  body: updateDevices.body
    .pick({ ids: true, template_id: true, answers: true })
    .required({ template_id: true })
    .extend({ units: z.enum(UNIT_SYSTEMS).default('metric') }),
  response: z.object({
    effects: z.array(effectSchema.extend({ count: z.number().describe('Of devices') })),
    adds_rules: z.boolean(),
    questions: z.array(
      z.object({
        channel: channelSpecSchema,
        candidates: z.array(channelSpecSchema),
        values: deviceStateSchema.shape.values.describe('The latest of one device that asks this, by slot'),
      }),
    ),
  }),
});
export type TemplatePreview = z.infer<typeof previewTemplate.response>;

export function channelEffects(present: ChannelSpec[], { merges, counterparts, questions }: ChannelPlan): Effect[] {
  const merged = channelsAfterAnswers(present, merges);
  return [...counterparts].flatMap(([key, after]): Effect[] => {
    const before = merged.find(({ slot }) => slot === after.slot);
    const field = merges.find(({ channel }) => channel === after.key)?.field;
    if (field) return [{ kind: 'changed', title: `${field} feeds ${after.label}`, detail: 'With the readings so far' }];
    if (before) {
      const changes = nameChanges(before, after);
      return changes
        ? [{ kind: 'changed', title: `Channel ${after.label}`, detail: `Takes the template's ${changes}` }]
        : [];
    }
    const title = `New channel ${after.label}`;
    return questions.some(({ channel }) => channel.key === key)
      ? [{ kind: 'warning', title, detail: 'It gets no readings until you say which field it is' }]
      : [
          {
            kind: 'added',
            title,
            detail: after.calculation ? 'Calculated, history too' : 'It waits for its first reading',
          },
        ];
  });
}

export function ruleEffects(plan: RulePlan<SlottedRule>, channels: ChannelSpec[], units: UnitSystem): Effect[] {
  const channelAt = (slot?: number | null): ChannelSpec | undefined =>
    channels.find((channel) => channel.slot === slot);
  const describe = (rule: SlottedRule): string =>
    describeTrigger(rule, channelAt(rule.slot), units, channelAt(rule.only_while?.slot));
  return [
    ...plan.added.map((rule): Effect => ({ kind: 'added', title: `New rule ${rule.name}`, detail: describe(rule) })),
    ...plan.changed.map(({ before, after }): Effect => {
      const was = describe(before) === describe(after) ? '' : `. Was: ${describe(before)}`;
      return { kind: 'changed', title: `Rule ${after.name}`, detail: `${describe(after)}, ${after.severity}${was}` };
    }),
    ...plan.leftOut.map(({ name }): Effect => ({
      kind: 'warning',
      title: `No rule ${name}`,
      detail: 'No channel suits it',
    })),
  ];
}
