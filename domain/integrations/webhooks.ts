import * as z from 'zod';

import { defineCall } from '../call';
import { idField, pageOf, pageQuery, textField, timeField } from '../fields';
import { channelListField } from '../graphs/schemas';
import { patchOf } from '../patches';

export const MAX_WEBHOOK_CHANNELS = 10_000;
export const WEBHOOK_RETRIES = 5;
export const DEFAULT_BATCH_S = 10;
/** How much waits for a target that is down or turned off. Beyond either limit the oldest readings are dropped. */
export const BACKLOG_LIMITS = { days: 7, readings: 1_000_000 };

const webhookFields = z.object({
  name: textField(120).describe("The URL's host when empty"),
  url: textField(2000).check(
    z.url({ protocol: /^https?$/, error: 'Enter an address that starts with https:// or http://' }),
  ),
  secret: z
    .string()
    .min(1, 'Enter a secret')
    .max(200, 'Use at most 200 characters')
    .regex(/^[^\0]*$/, 'Remove the NUL character')
    .describe('The key of the HMAC-SHA256 signature. It is never shown again'),
  channel_ids: channelListField(MAX_WEBHOOK_CHANNELS),
  alerts: z.boolean().describe("Also send the organisation's alerts as they open, are answered and resolve"),
  batch_s: z.number().int().min(0).max(86_400).describe('How long a reading waits for others to be sent with it'),
  enabled: z.boolean(),
});

export const newWebhookSchema = webhookFields.extend({
  id: idField.optional(),
  name: webhookFields.shape.name.default(''),
  channel_ids: webhookFields.shape.channel_ids.default([]),
  alerts: webhookFields.shape.alerts.default(false),
  batch_s: webhookFields.shape.batch_s.default(DEFAULT_BATCH_S),
  enabled: z.boolean().default(true),
});

const webhookSchema = webhookFields.omit({ secret: true }).extend({
  id: idField,
  org_id: idField,
  last_status: z.number().nullable().describe('The HTTP status of the last attempt; 0 when there was no answer'),
  failing_since: timeField.nullable(),
  stopped_at: timeField.nullable().describe('When it was disabled for failing'),
  lost_channel_ids: z.array(z.string()).describe('Those of its channels that are deleted, or no longer shared'),
  dropped_readings: z.number().describe('Readings that waited beyond the limits and were never sent'),
});
export type Webhook = z.infer<typeof webhookSchema>;

const attemptSchema = z.object({
  at: timeField,
  status: z.number().describe('The HTTP status; 0 when there was no answer'),
  error: z.string().nullable(),
  duration_ms: z.number(),
});
export type WebhookAttempt = z.infer<typeof attemptSchema>;

const deliverySchema = z.object({
  id: idField,
  webhook_id: idField,
  type: z.enum(['readings', 'alerts', 'test']),
  status: z.enum(['pending', 'ok', 'failed']),
  reading_count: z.number().describe('How many readings it holds, or changes of alerts'),
  retries: z.number(),
  attempts: z.array(attemptSchema),
  retry_at: timeField.nullable(),
  created_at: timeField,
});
export type WebhookDelivery = z.infer<typeof deliverySchema>;

export const NO_CONTENT = 'Choose a channel, or send alerts';

export function hasContent({ channel_ids: channelIds, alerts }: Pick<Webhook, 'channel_ids' | 'alerts'>): boolean {
  return alerts || channelIds.length > 0;
}

const topics = ['webhooks'];
const logTopics = ['webhook-deliveries'];

export const createWebhook = defineCall({
  method: 'POST',
  path: '/webhooks',
  summary: 'Send the new readings of some channels, or alerts, to a URL',
  access: 'admin',
  body: newWebhookSchema,
  response: webhookSchema,
  topics,
});

export const listWebhooks = defineCall({
  method: 'GET',
  path: '/webhooks',
  summary: 'List webhooks by name',
  access: 'admin',
  query: pageQuery,
  response: pageOf(webhookSchema),
  topics: [...topics, 'channels'],
});

export const listStoppedWebhooks = defineCall({
  method: 'GET',
  path: '/webhooks/stopped',
  summary: 'Name the webhooks that were disabled for failing',
  access: 'admin',
  response: z.object({ items: z.array(webhookSchema.pick({ id: true, name: true })) }),
  topics,
});

export const getWebhook = defineCall({
  method: 'GET',
  path: '/webhooks/:id',
  summary: 'Read a webhook',
  access: 'admin',
  response: webhookSchema,
  topics,
});

export const updateWebhook = defineCall({
  method: 'PATCH',
  path: '/webhooks/:id',
  summary: 'Change a webhook. Enabling it sends the readings that have waited',
  access: 'admin',
  body: patchOf(webhookFields),
  response: webhookSchema,
  topics,
});

export const deleteWebhook = defineCall({
  method: 'DELETE',
  path: '/webhooks/:id',
  summary: 'Delete a webhook with its log',
  access: 'admin',
  topics,
});

export const testWebhook = defineCall({
  method: 'POST',
  path: '/webhooks/:id/test',
  summary: 'Send one signed request without readings, and tell how it went',
  access: 'admin',
  response: deliverySchema,
  topics: [...topics, ...logTopics],
});

export const listWebhookDeliveries = defineCall({
  method: 'GET',
  path: '/webhooks/:id/deliveries',
  summary: 'List the deliveries of a webhook with their attempts, newest first',
  access: 'admin',
  query: pageQuery,
  response: pageOf(deliverySchema),
  topics: logTopics,
});
