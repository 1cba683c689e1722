import * as z from 'zod';

import { defineCall } from '../../call';
import { idField, timeField } from '../../fields';
import { QUANTITY_NAMES } from '../../measures/quantities';
import { FIGURE_IDS } from './specs';

/** Enough to show offline what is behind a figure, and small enough to reload every few seconds. */
export const SOURCES_IN_SUMMARY = 20;

export const LEFT_OUT_REASONS = {
  stale: 'No fresh reading',
  unknown_unit: 'Its unit is unknown',
  not_a_total: 'Its kind is neither an amount nor a counter',
  part_of_another: 'It is part of another meter',
};

const channelRef = { device_id: idField, channel_id: z.string() };
const measured = {
  quantity: z.enum(QUANTITY_NAMES).nullable(),
  unit: z.string(),
  trend: z.number().optional().describe('The change per hour'),
  last_season: z.object({ value: z.number(), gaps: z.boolean() }).optional().describe('Up to the same date'),
  gaps: z.boolean().optional().describe('Readings are missing from part of the period'),
  flagged: z.boolean().optional().describe("A counter's jump was too fast to be counted"),
};

const sourceSchema = z.object({ ...channelRef, ...measured, value: z.number() });
export type Source = z.infer<typeof sourceSchema>;

const leftOutSchema = z.object({
  ...channelRef,
  reason: z.enum(['stale', 'unknown_unit', 'not_a_total', 'part_of_another']),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

const figureSchema = z.object({
  id: z.enum(FIGURE_IDS),
  ...measured,
  value: z.number().nullable().describe('Null when everything that measures it had to be left out'),
  high: z.number().optional().describe('The upper end, when the figure is a range'),
  allocation: z.number().optional(),
  source_count: z.number(),
  sources: z.array(sourceSchema).describe('The channels behind the figure, the most telling first'),
  left_out_count: z.number(),
  left_out: z.array(leftOutSchema),
});
export type Figure = z.infer<typeof figureSchema>;

export const getFigures = defineCall({
  method: 'GET',
  path: '/sites/:id/figures',
  summary: 'Work out the key figures of a site or one of its areas, in metric units',
  access: 'viewer',
  query: z.object({
    area_id: idField.optional(),
    part: z.enum(['now', 'season']).optional().describe('The figures of now, unless the season is asked for'),
    figure: z.enum(FIGURE_IDS).optional().describe('Only this figure, with all its sources instead of the first 20'),
  }),
  response: z.object({ at: timeField, figures: z.array(figureSchema) }),
  topics: ['channels'],
});
