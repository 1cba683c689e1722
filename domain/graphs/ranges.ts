import * as z from 'zod';

import { timeField } from '../fields';
import { FUTURE_ALLOWANCE } from '../monitor/readings';
import { DAY, HOUR } from '../time';

export const ROLLING_RANGES = {
  '1h': { label: '1 h', span: HOUR },
  '24h': { label: '24 h', span: DAY },
  '7d': { label: '7 d', span: 7 * DAY },
  '30d': { label: '30 d', span: 30 * DAY },
  '1y': { label: '1 y', span: 365 * DAY },
};
export type RollingRange = keyof typeof ROLLING_RANGES;
export const ROLLING_RANGE_NAMES = Object.keys(ROLLING_RANGES) as [RollingRange, ...RollingRange[]];

export const fixedRangeSchema = z
  .object({ from: timeField, to: timeField })
  .refine(({ from, to }) => !(Date.parse(from) >= Date.parse(to)), {
    path: ['to'],
    error: 'Must be later than the start',
  });
export type FixedRange = z.infer<typeof fixedRangeSchema>;

export const rangeSchema = z.union(
  [z.enum(ROLLING_RANGE_NAMES), fixedRangeSchema],
  `Use ${ROLLING_RANGE_NAMES.join(', ')} or {from, to}`,
);
export type Range = z.infer<typeof rangeSchema>;

export type RangeParams = { range?: string; from?: string; to?: string };

/** A range as the query of a URL. */
export function rangeParams(range: Range): { range: RollingRange } | FixedRange {
  return typeof range === 'string' ? { range } : range;
}

/** The range that a screen's parameters hold, if any. */
export function rangeIn(params: RangeParams = {}): Range | undefined {
  return rangeSchema.safeParse(params.range ?? params).data;
}

/** From `from`, included, to `to`, excluded, in epoch milliseconds. */
export interface Period {
  from: number;
  to: number;
}

/** A rolling range includes `now` itself. */
export function periodOf(range: Range, now: number): Period {
  if (typeof range === 'string') return { from: now + 1 - ROLLING_RANGES[range].span, to: now + 1 };
  return { from: Date.parse(range.from), to: Date.parse(range.to) };
}

/** What to read for a range. A rolling one takes in readings from a device whose clock runs a little ahead. */
export function periodToRead(range: Range, now: number): Period {
  const { from, to } = periodOf(range, now);
  return { from, to: typeof range === 'string' ? to + FUTURE_ALLOWANCE : to };
}

/** The same stretches of time, in order and without overlaps. */
export function mergePeriods(periods: Period[]): Period[] {
  const merged: Period[] = [];
  for (const { from, to } of [...periods].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else merged.push({ from, to });
  }
  return merged;
}
