import * as z from 'zod';

import { channelIdField } from '../devices/channelId';
import { idField, nameField, timeField } from '../fields';
import { MARK_SIDES } from '../marks/marks';
import { scheduleSchema } from './schedule';

export const CONDITIONS = ['above', 'below', 'rate_change', 'offline'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const SEVERITIES = ['critical', 'warning', 'info'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const SEVERITY_TONES = { critical: 'alarm', warning: 'warning', info: 'info' } as const;

/** The ways that reach a person outside the app. */
export const SENDERS = ['push', 'email', 'sms', 'voice'] as const;
export type Sender = (typeof SENDERS)[number];

export const NOTIFY_WAYS = [...SENDERS, 'widget'] as const;

export const WAY_INFO = {
  push: { label: 'Push', noun: 'push', icon: 'cellphone-message' },
  email: { label: 'Email', noun: 'email', icon: 'email-outline' },
  sms: { label: 'SMS', noun: 'SMS', icon: 'message-text-outline' },
  voice: { label: 'Voice', noun: 'voice calls', icon: 'phone-outline' },
  widget: { label: 'In the app', noun: 'the app', icon: 'bell-outline' },
} as const;

export const ALERT_STATES = ['active', 'acknowledged', 'snoozed', 'resolved'] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const MIN_REPEAT_S = 300;
export const DEFAULT_REPEAT_S = 3600;
export const MAX_PERIOD_S = 31 * 86_400;
export const MAX_ESCALATION_STEPS = 10;

const periodField = z.number('Enter a length of time').int().min(0).max(MAX_PERIOD_S, 'Use at most 31 days');

/** People, and the ways in which they are told. */
const recipientsSchema = z.object({
  notify: z.array(z.enum(NOTIFY_WAYS)).max(NOTIFY_WAYS.length),
  recipient_user_ids: z.array(idField).max(200),
});
export type Recipients = z.infer<typeof recipientsSchema>;

const escalationStepSchema = z.object({
  after_s: periodField.describe("Counted from the alert's opening. A snooze or maintenance pauses the count"),
  notify: recipientsSchema.shape.notify.min(1, 'Choose at least one way'),
  recipient_user_ids: recipientsSchema.shape.recipient_user_ids.min(1, 'Choose at least one person'),
});
export type EscalationStep = z.infer<typeof escalationStepSchema>;

/** Who is told and how. Every way of making a rule asks for this. */
export const notificationPolicySchema = recipientsSchema.extend({
  repeat_s: periodField.min(MIN_REPEAT_S, 'Repeat no more often than every 300 s'),
  escalation: z
    .array(escalationStepSchema)
    .max(MAX_ESCALATION_STEPS)
    .optional()
    .describe('Who else is told while nobody acknowledges the alert'),
});
export type NotificationPolicy = z.infer<typeof notificationPolicySchema>;

/** What a rule watches for, apart from the channel that it watches. */
export const triggerSchema = z.object({
  name: nameField,
  condition: z.enum(CONDITIONS),
  threshold: z.number('Enter a number'),
  follows_mark: z.enum(MARK_SIDES).nullish().describe('The threshold is this mark of the channel, and moves with it'),
  clear_threshold: z
    .number('Enter a number')
    .nullish()
    .describe('The alert resolves once the value has reached this. Without it, at the threshold'),
  duration_s: periodField,
  schedule: scheduleSchema.nullish().describe("The site's months and hours in which alerts may open"),
  severity: z.enum(SEVERITIES),
});
export type Trigger = z.infer<typeof triggerSchema>;

/** The part of "Only while" that rules, group rules and templates share. Each names the channel in its own way. */
export const levelTestSchema = z.object({
  condition: z.enum(['above', 'below']),
  threshold: triggerSchema.shape.threshold,
});
export type LevelTest = z.infer<typeof levelTestSchema>;

export const ruleSchema = z.object({
  id: idField,
  device_id: idField,
  channel_id: channelIdField.nullable(),
  group_rule_id: idField.nullable().describe('Set when a group gave the device this rule'),
  only_while: levelTestSchema
    .extend({ channel_id: channelIdField })
    .nullish()
    .describe('Alerts open only while this other channel of the device is above or below a threshold'),
  enabled: z.boolean(),
  ...triggerSchema.shape,
  ...notificationPolicySchema.shape,
});
export type Rule = z.infer<typeof ruleSchema>;

const notifiedSchema = z.object({
  told: z.array(z.string()).describe('The names of those whom a message has reached'),
  all_failed: z.boolean().describe('Every message has failed or was skipped'),
  next: z
    .object({ at: timeField, names: z.array(z.string()) })
    .nullable()
    .describe('The next step of escalation'),
});
export type Notified = z.infer<typeof notifiedSchema>;

export const alertSchema = z.object({
  id: idField,
  rule_id: idField.nullable(),
  device_id: idField,
  channel_id: channelIdField.nullable(),
  ...triggerSchema.pick({ name: true, condition: true, threshold: true, severity: true }).shape,
  state: z.enum(ALERT_STATES),
  started_at: timeField.optional().describe('When the breach began, or when a silent device was last heard'),
  opened_at: timeField,
  value: z.number().nullable(),
  ack_by: idField.nullable(),
  ack_by_name: z.string().nullable(),
  snooze_until: timeField.nullable(),
  resolved_at: timeField.nullable(),
  resolve_cause: z.enum(['recovered', 'by_hand', 'rule_changed', 'rule_removed']).nullish(),
  responded_by_name: z.string().nullish().describe('Who snoozed it, or resolved it by hand'),
  notified: notifiedSchema.optional().describe('Of an open alert, for operators'),
  note: z.string().describe('The notes of all who resolved it, one below another'),
  widget: z.boolean().describe('The rule asks for the alert to be shown inside the app'),
});
export type Alert = z.infer<typeof alertSchema>;

const senderFlags = z.record(z.enum(SENDERS), z.boolean());

/** What a rule's maker may know of a member: enough to tell whether they can be reached, and no address. */
export const recipientSchema = z.object({
  id: idField,
  name: z.string(),
  site_ids: z.array(idField).nullable().describe('The sites that a viewer sees; null for all'),
  has_address: senderFlags,
  accepts: senderFlags,
});
export type Recipient = z.infer<typeof recipientSchema>;

export const reachSchema = z.object({ recipients: z.array(recipientSchema), senders: senderFlags });
export type Reach = z.infer<typeof reachSchema>;

/** `cleared` tells of an alert that was over before anyone had heard of it. */
export const NOTICE_KINDS = ['opened', 'escalated', 'reminder', 'cleared', 'blind'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const outcomeSchema = z.object({
  status: z.enum(['pending', 'sent', 'failed', 'skipped']),
  reason: z.string().nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export const deliverySchema = outcomeSchema.extend({
  id: idField,
  user_id: idField,
  user_name: z.string(),
  way: z.enum(SENDERS),
  kind: z.enum(NOTICE_KINDS),
  attempts: z.number().int(),
  created_at: timeField,
  retry_at: timeField.nullable(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const wordingSchema = z.object({
  title: z.string(),
  text: z.string(),
  link: z.string(),
  severity: z.enum(SEVERITIES),
  acknowledge_link: z.string().optional(),
});
export type Wording = z.infer<typeof wordingSchema>;
