import { clamp } from 'es-toolkit';
import * as z from 'zod';

import { defineCall } from '../call';
import { timeField } from '../fields';
import type { Measure } from '../measures/quantities';
import { toIso } from '../time';
import { addsUp, DEGREE, isDirection, type Sums } from './sums';

export const statsSchema = z.object({
  count: z.number(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  mean: z.number().nullable().describe('Of a wind direction, the mean of the angles'),
  last: z.number().nullable(),
  last_at: timeField.nullable(),
  gaps: z.boolean().describe('The channel was silent for over three expected intervals within the range'),
  total: z
    .number()
    .nullable()
    .optional()
    .describe('Of an amount or a counter. A reading counts towards the period that ends at its time'),
  flagged: z.number().optional().describe("How many of a counter's rises were too fast to be counted"),
  hours_on: z.number().optional().describe('Of a state'),
  starts: z.number().optional().describe('How often a state went from off to on'),
  converting_before: timeField.optional().describe('After an upgrade, readings before this are not counted yet'),
});
export type Stats = z.infer<typeof statsSchema>;

export const getStats = defineCall({
  method: 'GET',
  path: '/channels/:id/stats',
  summary: "Sum up a channel's readings, in its own unit; the last 24 hours unless a range is given",
  access: 'viewer',
  query: z.object({ from: timeField.optional(), to: timeField.optional() }),
  response: statsSchema,
});

/** Drops the noise of adding decimals, so that 0.1 mm and 0.2 mm make 0.3. */
export function withoutNoise(value: number): number {
  return Number(value.toPrecision(12));
}

/** Wind from 350° and from 10° is from 0°. */
export function meanOf(sums: Sums, measure: Pick<Measure, 'quantity'>): number {
  // A faulty device's huge numbers can overflow the sum.
  if (!isDirection(measure)) return clamp(sums.sum / sums.count || 0, sums.min, sums.max);
  return Number((Math.atan2(sums.east, sums.north) / DEGREE + 360).toFixed(6)) % 360;
}

export function statsOf(sums: Sums, measure: Measure): Stats {
  const { count, last, gaps, total } = sums;
  const stats: Stats = {
    count,
    min: last && sums.min,
    max: last && sums.max,
    mean: last && meanOf(sums, measure),
    last: last && last.value,
    last_at: last && toIso(last.ts),
    gaps,
  };
  if (addsUp(measure)) stats.total = total && withoutNoise(total);
  if (measure.kind === 'counter') stats.flagged = sums.flagged;
  if (measure.kind === 'state') return { ...stats, hours_on: withoutNoise(sums.valueHours), starts: sums.starts };
  return stats;
}
