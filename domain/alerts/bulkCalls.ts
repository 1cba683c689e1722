import * as z from 'zod';

import { defineCall } from '../call';
import { idListField, nameField } from '../fields';
import { notificationPolicySchema, ruleSchema, SEVERITIES } from './schemas';

const ruleField = ruleSchema.omit({ id: true, device_id: true, group_rule_id: true }).keyof();
export const RULE_FIELDS = ruleField.options;

const ruleEditSchema = z.object({
  earlier_name: nameField.describe("The name that the other devices' rules still have"),
  fields: z.array(ruleField).max(RULE_FIELDS.length),
});
export type RuleEdit = z.infer<typeof ruleEditSchema>;

export const copyRule = defineCall({
  method: 'POST',
  path: '/rules/:id/copy',
  summary: 'Give other devices this rule, on their channels of the same keys and in their units',
  access: 'operator',
  body: z.object({
    device_ids: idListField,
    edit: ruleEditSchema.optional().describe('Copy only these fields, to the devices that have the rule already'),
  }),
  topics: ['rules'],
});

export const setDeviceRecipients = defineCall({
  method: 'POST',
  path: '/rules/device-audience',
  summary: "Set who is told, and how, for the rules of many devices. A group's rules are left as they are",
  access: 'operator',
  body: notificationPolicySchema.extend({
    device_ids: idListField,
    severities: z
      .array(z.enum(SEVERITIES))
      .max(SEVERITIES.length)
      .default([...SEVERITIES]),
  }),
  topics: ['rules'],
});
