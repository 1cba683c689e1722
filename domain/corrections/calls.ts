import * as z from 'zod';

import { defineCall } from '../call';
import { channelIdField } from '../devices/channelId';
import { idField, pageOf, pageQuery, textField, timeField } from '../fields';

const SPAN_ACTIONS = ['exclude', 'offset', 'drift'] as const;

export const correctionSchema = z.object({
  id: idField,
  channel_id: channelIdField,
  from: timeField,
  to: timeField.describe('Excluded'),
  action: z
    .enum([...SPAN_ACTIONS, 'convert', 'enter'])
    .describe('convert is a change of unit, and enter a reading entered by hand'),
  amount: z.number().nullable().describe("In the channel's unit. A drift adds from 0 at from up to this at to"),
  reason: textField(500),
  created_at: timeField,
});
export type Correction = z.infer<typeof correctionSchema>;

export const newCorrectionSchema = correctionSchema
  .omit({ created_at: true })
  .extend({ action: z.enum(SPAN_ACTIONS) })
  .partial({ id: true, amount: true, reason: true })
  .refine(({ from, to }) => !(Date.parse(from) >= Date.parse(to)), {
    path: ['to'],
    error: 'Must be later than the start',
  })
  .refine(({ action, amount }) => action === 'exclude' || typeof amount === 'number', {
    path: ['amount'],
    error: 'Enter the amount to add',
  })
  .refine(({ amount }) => Math.abs(amount ?? 0) <= 1e15, { path: ['amount'], error: 'Use a smaller amount' });

const topics = ['corrections', 'channels'] as const;

export const createCorrection = defineCall({
  method: 'POST',
  path: '/corrections',
  summary: "Leave out a span of a channel's readings, or correct an offset or a drift. Those as sent are kept",
  access: 'operator',
  body: newCorrectionSchema,
  response: correctionSchema,
  topics,
});

export const listCorrections = defineCall({
  method: 'GET',
  path: '/corrections',
  summary: 'List corrections and readings entered by hand, newest first',
  access: 'viewer',
  query: pageQuery.extend({ device_id: idField.optional(), channel_id: channelIdField.optional() }),
  response: pageOf(correctionSchema),
  topics: ['corrections'],
});

export const deleteCorrection = defineCall({
  method: 'DELETE',
  path: '/corrections/:id',
  summary: 'Undo a correction, or remove a reading entered by hand',
  access: 'operator',
  topics,
});

export const enterReading = defineCall({
  method: 'POST',
  path: '/manual-readings',
  summary: 'Enter a reading by hand. It is history: it opens no alert, and is no sign of life from the device',
  access: 'operator',
  body: correctionSchema
    .pick({ id: true, channel_id: true, reason: true })
    .partial({ id: true, reason: true })
    .extend({ ts: timeField, value: z.number('Enter a number') }),
  response: correctionSchema,
  topics,
});
