import * as z from 'zod';

import { SEVERITIES } from '../alerts/schemas';
import { correctionSchema } from '../corrections/calls';
import { channelIdField } from '../devices/channelId';
import { channelSpecSchema } from '../devices/schemas';
import { idField, timeField } from '../fields';
import { marksSchema } from '../marks/marks';
import { withThousands } from '../measures/format';
import { seriesSchema } from '../readings/calls';
import { statsSchema } from '../sums/stats';
import { annotationSchema } from './annotations';
import { rangeSchema } from './ranges';

/** As many lines as can be told apart by colour. */
export const MAX_LINES = 12;

export const GRAPH_AGGREGATIONS = { raw: 'Raw', avg: 'Average', min: 'Minimum', max: 'Maximum' };
export const aggregationField = z.enum(['raw', 'avg', 'min', 'max']);

export function channelListField(most: number): z.ZodArray<z.ZodString> {
  return z
    .array(channelIdField)
    .max(most, `Choose at most ${withThousands(most)} channels`)
    .overwrite((ids) => [...new Set(ids)]);
}

/** What a graph shows. */
export const plotSchema = z.object({
  channel_ids: channelListField(MAX_LINES),
  range: rangeSchema,
  aggregation: aggregationField,
  show_annotations: z.boolean(),
});
export type Plot = z.infer<typeof plotSchema>;

export const PLOT_DEFAULTS = { range: '24h', aggregation: 'raw', show_annotations: true } as const;

const barSchema = z.object({
  ts: timeField,
  end: timeField,
  value: z.number(),
  partial: z.boolean().describe('The range or the readings cover only part of its period'),
});
export type Bar = z.infer<typeof barSchema>;

// A graph that version 0.1 stored on a phone has none of the optional fields.
const graphSeriesSchema = z.object({
  channel_id: channelIdField,
  device_id: idField,
  device_version: z.number().describe("That of the device's state when the points were read"),
  device_name: z.string(),
  site_id: idField,
  site_name: z.string(),
  expected_interval_s: z.number(),
  thresholds: z.array(z.object({ value: z.number(), severity: z.enum(SEVERITIES) })),
  ...channelSpecSchema.pick({ label: true, unit: true, kind: true, quantity: true }).shape,
  bucket_s: seriesSchema.shape.bucket_s,
  points: z
    .array(seriesSchema.shape.points.element.extend(barSchema.pick({ end: true, partial: true }).partial().shape))
    .describe('An amount or a counter is given as the total of each period from ts to end'),
  timezone: z.string().optional(),
  stats: statsSchema.partial({ gaps: true }).optional(),
  marks: marksSchema.nullish(),
  corrections: z.array(correctionSchema).optional(),
  due_at: timeField.nullish().describe('When the mark that matters will be reached; only for a single channel'),
});
export type GraphSeries = z.infer<typeof graphSeriesSchema>;

export const graphDataSchema = z.object({
  from: timeField,
  to: timeField,
  series: z.array(graphSeriesSchema),
  annotations: z.array(annotationSchema),
  water: z.array(graphSeriesSchema).optional().describe("The rain and irrigation that reach a probe's soil"),
});
export type GraphData = z.infer<typeof graphDataSchema>;
