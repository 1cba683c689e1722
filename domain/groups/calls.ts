import * as z from 'zod';

import { escalationEditFields } from '../alerts/escalationEdits';
import { defineCall } from '../call';
import { idField, pageOf, pageQuery } from '../fields';
import { patchOf } from '../patches';
import { deviceFilterSchema, groupRuleSchema, groupSchema } from './schemas';

export const MAX_RULES_IN_A_GROUP = 50;
export const MOST_NAMED_MEMBERS = 1000;

const groupFields = groupSchema.omit({ org_id: true }).partial();

export const createGroup = defineCall({
  method: 'POST',
  path: '/groups',
  summary: 'Create a group from a list of devices or from a filter',
  access: 'admin',
  body: groupFields.required({ name: true }),
  response: groupSchema,
});

export const listGroups = defineCall({
  method: 'GET',
  path: '/groups',
  summary: 'List groups by name. Those with a filter come without their members',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(groupSchema),
});

export const getGroup = defineCall({
  method: 'GET',
  path: '/groups/:id',
  summary: 'Read a group with its present members',
  access: 'viewer',
  response: groupSchema,
});

export const filterChangeSchema = patchOf(deviceFilterSchema)
  .strict()
  .describe("Changes some of the filter's lists, and leaves the others as they are");

export const updateGroup = defineCall({
  method: 'PATCH',
  path: '/groups/:id',
  summary: 'Change a group. A whole list of devices or a filter replaces its members, and its rules follow',
  access: 'admin',
  body: patchOf(groupFields.omit({ id: true })).extend({ change_filter: filterChangeSchema.optional() }),
  response: groupSchema,
});

export const deleteGroup = defineCall({
  method: 'DELETE',
  path: '/groups/:id',
  summary: 'Delete a group and its rules. Its devices stay',
  access: 'admin',
  topics: ['group_rules'],
});

const ruleFields = groupRuleSchema.partial();

const appliedRuleSchema = groupRuleSchema.extend({
  applied: z.number().describe('How many members have the rule'),
  skipped_count: z.number(),
  skipped: z
    .array(z.object({ device_id: idField, name: z.string(), reason: z.string() }))
    .describe('The first 1,000 members that cannot have it'),
  warnings: z.array(z.string()),
});
export type AppliedRule = z.infer<typeof appliedRuleSchema>;

export const createGroupRule = defineCall({
  method: 'POST',
  path: '/group-rules',
  summary: 'Give every present and future member of a group a rule on a quantity',
  access: 'operator',
  body: ruleFields.required({ group_id: true, condition: true }),
  response: appliedRuleSchema,
  topics: ['group_rules'],
});

export const listGroupRules = defineCall({
  method: 'GET',
  path: '/group-rules',
  summary: 'List the rules that groups carry',
  access: 'operator',
  query: pageQuery.extend({ group_id: idField.optional() }),
  response: pageOf(groupRuleSchema),
  topics: ['group_rules'],
});

export const getGroupRule = defineCall({
  method: 'GET',
  path: '/group-rules/:id',
  summary: "Read a group's rule, with the members that cannot have it",
  access: 'operator',
  response: appliedRuleSchema,
  topics: ['group_rules'],
});

export const updateGroupRule = defineCall({
  method: 'PATCH',
  path: '/group-rules/:id',
  summary: "Change a group's rule on every member",
  access: 'operator',
  body: patchOf(ruleFields.omit({ id: true, group_id: true })).extend(escalationEditFields),
  response: appliedRuleSchema,
  topics: ['group_rules'],
});

export const deleteGroupRule = defineCall({
  method: 'DELETE',
  path: '/group-rules/:id',
  summary: "Take a group's rule from every member, and close its alerts",
  access: 'operator',
  topics: ['group_rules'],
});
