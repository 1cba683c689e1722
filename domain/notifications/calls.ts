import * as z from 'zod';

import { defineCall } from '../call';

/** Short, because it has to fit in an SMS. */
const ACKNOWLEDGE_PATH = '/a/:token';

export const showAcknowledgeLink = defineCall({
  method: 'GET',
  path: ACKNOWLEDGE_PATH,
  summary: "Show the page behind a message's link. Fetching it changes nothing",
  access: 'public',
  response: 'file',
});

export const acknowledgeByLink = defineCall({
  method: 'POST',
  path: ACKNOWLEDGE_PATH,
  summary: "Acknowledge a message's alerts as the operator to whom it was sent",
  access: 'public',
  response: 'file',
});

const topics = ['me'];

const ntfyTopicSchema = z.object({
  url: z.string().nullable().describe('Null when the server has no ntfy. Whoever knows it can read your alerts'),
  subscribed: z.boolean().describe('You have confirmed that messages reach your phone'),
  app_push: z.boolean().describe('The server can also push to the Lapwing app itself'),
});

export const getNtfyTopic = defineCall({
  method: 'GET',
  path: '/me/ntfy',
  summary: 'Read your private ntfy topic',
  access: 'user',
  response: ntfyTopicSchema,
  topics,
});

export const confirmNtfyTopic = defineCall({
  method: 'PUT',
  path: '/me/ntfy',
  summary: 'Say whether messages to your ntfy topic reach your phone',
  access: 'user',
  body: ntfyTopicSchema.pick({ subscribed: true }),
  topics,
});

export const replaceNtfyTopic = defineCall({
  method: 'DELETE',
  path: '/me/ntfy',
  summary: 'Give up your ntfy topic. You get another',
  access: 'user',
  topics,
});
