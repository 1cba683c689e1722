import { z } from 'zod';

import { channelIdField } from '../devices/channelId';
import { idField, nameField, textField, timeField } from '../fields';

export const CONDITIONS = ['above', 'below', 'rate_change', 'offline'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const SEVERITIES = ['critical', 'warning', 'info'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SEVERITY_TONES = { critical: 'alarm', warning: 'warning', info: 'info' } as const;

export const NOTIFY_WAYS = ['push', 'email', 'sms', 'voice', 'widget'] as const;
export type NotifyWay = (typeof NOTIFY_WAYS)[number];

export const ALERT_STATES = ['active', 'acknowledged', 'snoozed', 'resolved'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const MIN_REPEAT_S = 300;
const MAX_PERIOD_S = 31 * 86_400;

/** Who is told and how. Every way of making a rule asks for this. */
export const audienceSchema = z.object({
  notify: z.array(z.enum(NOTIFY_WAYS)).max(NOTIFY_WAYS.length),
  recipient_user_ids: z.array(idField).max(200),
  repeat_s: z.number().int().min(MIN_REPEAT_S, 'Repeat no more often than every 300 s').max(MAX_PERIOD_S),
});
export type Audience = z.infer<typeof audienceSchema>;

/** What a rule watches for, apart from the channel that it watches. */
export const triggerSchema = z.object({
  name: nameField,
  condition: z.enum(CONDITIONS),
  threshold: z.number('Enter a number'),
  duration_s: z.number().int().min(0).max(MAX_PERIOD_S),
  severity: z.enum(SEVERITIES),
});
export type Trigger = z.infer<typeof triggerSchema>;

export const ruleSchema = z.object({
  id: idField,
  device_id: idField,
  channel_id: channelIdField.nullable(),
  group_rule_id: idField.nullable().describe('Set when a group gave the device this rule'),
  enabled: z.boolean(),
  ...triggerSchema.shape,
  ...audienceSchema.shape,
});
export type Rule = z.infer<typeof ruleSchema>;

export const alertSchema = z.object({
  id: idField,
  rule_id: idField.nullable(),
  device_id: idField,
  channel_id: channelIdField.nullable(),
  ...triggerSchema.omit({ duration_s: true }).shape,
  state: z.enum(ALERT_STATES),
  opened_at: timeField,
  value: z.number().nullable(),
  ack_by: idField.nullable(),
  ack_by_name: z.string().nullable(),
  snooze_until: timeField.nullable(),
  resolved_at: timeField.nullable(),
  note: textField(500),
  widget: z.boolean().describe('The rule asks for the alert to be shown inside the app'),
});
export type Alert = z.infer<typeof alertSchema>;
