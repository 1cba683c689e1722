import * as z from 'zod';

import { defineCall } from '../call';
import { timeField } from '../fields';

export const MAX_GRAPH_POINTS = 500;
export const MAX_READINGS_IN_A_MESSAGE = 10_000;

export const AGGREGATIONS = ['raw', 'avg', 'min', 'max', 'sum'] as const;
export type Aggregation = (typeof AGGREGATIONS)[number];

export const seriesSchema = z.object({
  bucket_s: z.number().describe('0 when the points are the readings themselves'),
  points: z.array(
    z.object({ ts: timeField, value: z.number(), min: z.number().optional(), max: z.number().optional() }),
  ),
});
export type Series = z.infer<typeof seriesSchema>;

export const getReadings = defineCall({
  method: 'GET',
  path: '/channels/:id/readings',
  summary: 'Read a channel as at most 500 points; the last 24 hours unless a range is given',
  access: 'viewer',
  query: z.object({
    from: timeField.optional(),
    to: timeField.optional(),
    bucket: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(366 * 86_400)
      .optional(),
    agg: z.enum(AGGREGATIONS).default('raw'),
  }),
  response: seriesSchema,
});

export const rejectionSchema = z.object({ index: z.number(), channel: z.string().optional(), reason: z.string() });
export type Rejection = z.infer<typeof rejectionSchema>;

export const ingestResultSchema = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  rejected: z.array(rejectionSchema),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export const lastMessageSchema = ingestResultSchema.extend({
  at: z.number().describe('Epoch milliseconds'),
  rejected_count: z.number().describe('All rejections; at most 200 different ones are listed'),
});
export type LastMessage = z.infer<typeof lastMessageSchema>;

const readingTime = z.union([z.string(), z.number()]).optional().describe('ISO 8601, or epoch seconds or milliseconds');
const readingValue = z.union([z.number(), z.boolean(), z.string()]);

/** The body is described here and read by `decodeMessage`, which judges each reading on its own. */
export const postReadings = defineCall({
  method: 'POST',
  path: '/ingest',
  summary: 'Post readings with a device key. 200 means that they are on disk; 422 that all were rejected',
  access: 'device_key',
  body: z.union([
    z.object({
      readings: z
        .array(z.object({ channel: z.string(), value: readingValue, ts: readingTime }))
        .max(MAX_READINGS_IN_A_MESSAGE),
    }),
    z.object({ values: z.record(z.string(), readingValue), ts: readingTime }),
  ]),
  response: ingestResultSchema,
});
