import * as z from 'zod';

import { defineCall } from '../call';
import { channelIdField } from '../devices/channelId';
import { idField, MAX_PAGE_SIZE, timeField } from '../fields';
import { marksSchema } from '../marks/marks';

/** Most urgent first. */
export const STANDINGS = ['past', 'stale', 'due', 'other'] as const;

/** The event that ticks a device off the day's round. */
export const CHECKED_EVENT = { category: 'other', text: 'Checked' } as const;

const channelRef = { device_id: idField, channel_id: channelIdField };

const todayItemSchema = z.object({
  ...channelRef,
  site_id: idField,
  area_id: idField.nullable(),
  standing: z.enum(STANDINGS).describe('Past its mark, without a fresh reading, with a due time, or none of these'),
  marks: marksSchema,
  value: z.number().nullable().describe("The last reading, in the channel's unit"),
  at: timeField.nullable(),
  percent: z.number().nullable().describe('0 at the low mark and 100 at the high one'),
  due_at: timeField.nullable().describe('When the mark that matters will be reached, or was'),
  per_hour: z.number().nullable().describe('How fast the value is changing'),
  refilled_at: timeField.nullable(),
  checked_at: timeField.nullable().describe('When the device was ticked off today, site time'),
  check_id: idField.nullable().describe('The event of that tick'),
  trend: z.array(z.number().nullable()).describe('Evenly spaced values of the last week, or two days if not of soil'),
});
export type TodayItem = z.infer<typeof todayItemSchema>;

const runningSchema = z.object({ hours: z.number(), starts: z.number(), gaps: z.boolean() });
const machineSchema = z.object({ ...channelRef, today: runningSchema, week: runningSchema.describe('Since Monday') });
export type Machine = z.infer<typeof machineSchema>;

const todaySchema = z.object({
  items: z.array(todayItemSchema),
  total: z.number().describe('The number of items before the limit'),
  machines: z.array(machineSchema),
});
export type Today = z.infer<typeof todaySchema>;

const limitQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

const TODAY = {
  method: 'GET',
  access: 'viewer',
  query: limitQuery,
  response: todaySchema,
  topics: ['annotations', 'channels'],
} as const;

export const getSiteToday = defineCall({
  ...TODAY,
  path: '/sites/:id/today',
  summary: 'Rank the places of a site, or of one of its areas, by how soon they need something',
  query: limitQuery.extend({ area_id: idField.optional() }),
});

export const getGroupToday = defineCall({
  ...TODAY,
  path: '/groups/:id/today',
  summary: 'Rank the places of a group by how soon they need something',
});

export const getProjectToday = defineCall({
  ...TODAY,
  path: '/projects/:id/today',
  summary: 'Rank the places of a project by how soon they need something',
});

export const getOrgToday = defineCall({
  ...TODAY,
  path: '/today',
  summary: 'List what is past its mark or due within two days on all sites, or the first place of each site',
  query: limitQuery.extend({ show: z.enum(['due_soon', 'site_leads']).default('due_soon') }),
});
