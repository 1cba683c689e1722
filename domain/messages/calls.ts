import * as z from 'zod';

import { defineCall } from '../call';
import { ingestResultSchema } from '../readings/calls';

const ignoredFieldSchema = z.object({ field: z.string(), reason: z.string() });
export type IgnoredField = z.infer<typeof ignoredFieldSchema>;

/** Recorded for a message in a maker's format, and for any of which something was not stored. */
export const messageDetailSchema = z.object({
  text: z.string().optional().describe('The start of the message, without passwords and keys'),
  simulated: z.boolean().optional().describe('It was a test, and changed nothing'),
  ignored: z.array(ignoredFieldSchema).optional().describe('Fields that are no readings; at most 200 are listed'),
});
export type MessageDetail = z.infer<typeof messageDetailSchema>;

export const postWithKeyInPath = defineCall({
  method: 'POST',
  path: '/ingest/k/:key',
  summary: 'Post with the device key in the address: the body of /ingest, any other JSON object, or an Ecowitt form',
  access: 'public',
  body: 'file',
  response: ingestResultSchema,
});

export const uploadAsWeatherUnderground = defineCall({
  method: 'GET',
  path: '/weatherstation/updateweatherstation.php',
  summary: 'Upload in the Weather Underground protocol, with the device key as PASSWORD. Answers "success"',
  access: 'public',
  query: z.looseObject({ PASSWORD: z.string() }),
  response: 'file',
});
