import * as z from 'zod';

import { defineCall } from '../call';
import { channelSpecSchema } from '../devices/schemas';
import { idField, idListField, pageOf, pageQuery, textField, timeField } from '../fields';
import { patchOf } from '../patches';
import { escalationEditFields } from './escalationEdits';
import {
  ALERT_STATES,
  alertSchema,
  notificationPolicySchema,
  deliverySchema,
  outcomeSchema,
  reachSchema,
  ruleSchema,
  SENDERS,
  SEVERITIES,
  wordingSchema,
} from './schemas';

const warningsField = z.array(z.string());
const ruleWithWarningsSchema = ruleSchema.extend({
  warnings: warningsField.describe('Who will not be reached, and why'),
});
export type RuleWithWarnings = z.infer<typeof ruleWithWarningsSchema>;

const ruleChanges = ruleSchema
  .omit({ id: true, device_id: true, group_rule_id: true })
  .extend({ threshold: ruleSchema.shape.threshold.nullable().describe("In the channel's unit") })
  .partial();
export type RuleChanges = z.infer<typeof ruleChanges>;

/** Whether a rule reaches anyone also depends on the members and their profiles. */
const REACH_TOPICS = ['rules', 'members', 'me'];

export const createRule = defineCall({
  method: 'POST',
  path: '/rules',
  summary: 'Create an alert rule',
  access: 'operator',
  body: ruleChanges
    .extend({
      id: idField.optional(),
      device_id: idField,
      channel_key: channelSpecSchema.shape.key
        .optional()
        .describe('In place of `channel_id`, for a channel made by a write that is still queued'),
    })
    .required({ condition: true }),
  response: ruleWithWarningsSchema,
  topics: ['rules'],
});

export const listRules = defineCall({
  method: 'GET',
  path: '/rules',
  summary: 'List alert rules. Viewers are not shown their recipients',
  access: 'viewer',
  query: pageQuery.extend({ device_id: idField.optional() }),
  response: pageOf(ruleWithWarningsSchema),
  topics: REACH_TOPICS,
});

export const getRule = defineCall({
  method: 'GET',
  path: '/rules/:id',
  summary: 'Read an alert rule',
  access: 'viewer',
  response: ruleWithWarningsSchema,
  topics: REACH_TOPICS,
});

export const updateRule = defineCall({
  method: 'PATCH',
  path: '/rules/:id',
  summary: 'Change an alert rule',
  access: 'operator',
  body: patchOf(ruleChanges).extend(escalationEditFields),
  response: ruleWithWarningsSchema,
  topics: ['rules'],
});

export const deleteRule = defineCall({
  method: 'DELETE',
  path: '/rules/:id',
  summary: 'Delete an alert rule and resolve its open alert',
  access: 'operator',
  topics: ['rules'],
});

export const getReach = defineCall({
  method: 'GET',
  path: '/rules/recipients',
  summary: 'List the people whom a rule can tell, and the senders that are set up',
  access: 'operator',
  response: reachSchema,
  topics: ['members', 'me'],
});

export const getUnheardRules = defineCall({
  method: 'GET',
  path: '/rules/unheard',
  summary: 'List the rules in force that reach nobody outside the app',
  access: 'operator',
  query: pageQuery,
  response: z.object({
    total: z.number().int(),
    items: z.array(ruleWithWarningsSchema),
    next_cursor: z.string().nullable(),
  }),
  topics: REACH_TOPICS,
});

export const setRuleRecipients = defineCall({
  method: 'POST',
  path: '/rules/audience',
  summary: 'Set who is told, and how, for many rules at once',
  access: 'operator',
  body: notificationPolicySchema.extend({ rule_ids: idListField }),
  topics: ['rules'],
});

/** Open alerts are part of the estate. This topic is for the reads that hold resolved ones. */
export const ALERT_HISTORY = 'alert_history';

export const listAlerts = defineCall({
  method: 'GET',
  path: '/alerts',
  summary: 'List alerts, newest first',
  access: 'viewer',
  query: pageQuery.extend({
    device_id: idField.optional(),
    site_id: idField.optional(),
    state: z.enum(ALERT_STATES).optional(),
    severity: z.enum(SEVERITIES).optional(),
  }),
  response: pageOf(alertSchema),
  topics: [ALERT_HISTORY],
});

export const getAlert = defineCall({
  method: 'GET',
  path: '/alerts/:id',
  summary: 'Read an alert',
  access: 'viewer',
  response: alertSchema,
  topics: [ALERT_HISTORY],
});

export const acknowledgeAlert = defineCall({
  method: 'POST',
  path: '/alerts/:id/acknowledge',
  summary: 'Acknowledge an alert, which stops its repeats. A resolved alert stays resolved',
  access: 'operator',
  body: z.object({}),
  response: alertSchema,
});

export const acknowledgeAlerts = defineCall({
  method: 'POST',
  path: '/alerts/acknowledge',
  summary: 'Acknowledge several alerts together',
  access: 'operator',
  body: z.object({ ids: idListField }),
});

export const snoozeAlert = defineCall({
  method: 'POST',
  path: '/alerts/:id/snooze',
  summary: 'Silence an alert until a time. A time that has passed changes nothing',
  access: 'operator',
  body: z.object({ until: timeField }),
  response: alertSchema,
});

export const resolveAlert = defineCall({
  method: 'POST',
  path: '/alerts/:id/resolve',
  summary: 'Resolve an alert by hand, with a warning if its condition still holds',
  access: 'operator',
  body: z.object({ note: textField(500).default('') }),
  response: alertSchema.extend({ warnings: warningsField }),
  topics: [ALERT_HISTORY],
});

export const listDeliveries = defineCall({
  method: 'GET',
  path: '/alerts/:id/deliveries',
  summary: 'List the messages about an alert: sent, failed, or skipped and why',
  access: 'operator',
  query: pageQuery,
  response: pageOf(deliverySchema),
  topics: ['alert_deliveries'],
});

export const sendTestNotification = defineCall({
  method: 'POST',
  path: '/notifications/test',
  summary: 'Send yourself a test message',
  access: 'viewer',
  body: z.object({ way: z.enum(SENDERS) }),
  response: outcomeSchema,
});

export const listRecentPushes = defineCall({
  method: 'GET',
  path: '/notifications/push',
  summary: 'List your push messages of the last minutes, for an open browser to show',
  access: 'viewer',
  response: z.object({ items: z.array(wordingSchema.extend({ id: idField })) }),
  topics: ['pushes'],
});
