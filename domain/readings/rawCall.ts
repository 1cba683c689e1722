import * as z from 'zod';

import { defineCall } from '../call';
import { pageOf, timeField } from '../fields';

const MOST_READINGS_A_PAGE = 10_000;

export const getRawReadings = defineCall({
  method: 'GET',
  path: '/channels/:id/raw',
  summary: "List a channel's readings, oldest first; all of them unless a range is given",
  access: 'viewer',
  query: z.object({
    from: timeField.optional(),
    to: timeField.optional(),
    limit: z.coerce.number<number>().int().min(1).max(MOST_READINGS_A_PAGE).default(MOST_READINGS_A_PAGE),
    as_sent: z.stringbool().optional().describe('Ignores corrections'),
    cursor: z
      .string()
      .regex(/^\d{1,15}$/, 'Use the next_cursor of the previous page')
      .optional(),
  }),
  response: pageOf(z.object({ ts: timeField, value: z.number() })),
});
