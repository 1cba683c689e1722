import * as z from 'zod';

import type { ChannelSpec } from '../devices/schemas';
import { textField } from '../fields';
import { QUANTITIES, QUANTITY_NAMES } from '../measures/quantities';
import { convertValue, findUnit } from '../measures/units';
import type { Point } from '../monitor/readings';
import type { Series } from '../readings/calls';
import { DAY } from '../time';
import { MARK_STYLES, marksOf, type MarkedChannel, type MarkSide, type MarkStyle } from './marks';

/** Why a channel cannot have its marks, if it cannot. */
export function marksProblem(channel: MarkedChannel): string | undefined {
  const marks = marksOf(channel);
  if (!marks || marks.low === null || marks.high === null || marks.low < marks.high) return undefined;
  const { low, high } = MARK_STYLES[marks.style];
  return `The ${high.toLowerCase()} mark must be above the ${low.toLowerCase()} mark`;
}

export function checkMarks(channel: MarkedChannel, context: z.RefinementCtx): void {
  const message = marksProblem(channel);
  if (message) context.addIssue({ code: 'custom', path: ['high_mark'], message });
}

/** Marks for every channel of a quantity. One that is left out stays as it is, and null clears it. */
export const sharedMarksSchema = z
  .object({
    quantity: z.enum(QUANTITY_NAMES),
    unit: textField(20),
    low_mark: z.number().nullish(),
    high_mark: z.number().nullish(),
  })
  .superRefine(checkMarks)
  .refine(({ quantity, unit }) => findUnit(QUANTITIES[quantity].dimension, unit), {
    path: ['unit'],
    error: 'Use a unit of this quantity',
  });
export type SharedMarks = z.infer<typeof sharedMarksSchema>;

/** The channel with these marks in its own unit. One of another quantity, or of an unknown unit, stays as it is. */
export function withSharedMarks(channel: ChannelSpec, shared: SharedMarks): ChannelSpec {
  const { dimension } = QUANTITIES[shared.quantity];
  if (channel.quantity !== shared.quantity || !findUnit(dimension, channel.unit)) return channel;
  function markOf(field: 'low_mark' | 'high_mark'): number | null | undefined {
    const mark = shared[field];
    if (mark === undefined) return channel[field];
    const converted = mark === null ? null : convertValue(mark, dimension, shared.unit, channel.unit);
    return converted && Number(converted.toFixed(9));
  }
  return { ...channel, low_mark: markOf('low_mark'), high_mark: markOf('high_mark') };
}

export const MARKS_HISTORY = 120 * DAY;
export const MAX_DEVICES_MARKED_FROM_HISTORY = 200;
const FEWEST_POINTS = 10;
const SHORTEST_HISTORY = 7 * DAY;

/** As many digits as anyone would type: 138, 21.5 or 0.215, but 412.36 for a dam that moves by little. */
export function roundMark(value: number, spread: number): number {
  const decimals = 2 - Math.floor(Math.log10(3 * spread || 1));
  return Number(value.toFixed(Math.min(9, Math.max(0, decimals))));
}

/** Values for the marks from a channel's history. "Usual" leaves out the extreme twentieth, such as soil still draining. */
export function offeredMarks(
  points: Omit<Series['points'][number], 'ts'>[],
  style: MarkStyle,
): Record<MarkSide, { label: string; value: number }[]> {
  if (points.length < FEWEST_POINTS) return { low: [], high: [] };
  const sorted = points.map(({ value }) => value).sort((a, b) => a - b);
  const at = (share: number): number => sorted[Math.round(share * (sorted.length - 1))];
  return {
    low: [
      style === 'river' ? { label: 'Usual level', value: at(0.5) } : { label: 'Usual low', value: at(0.05) },
      { label: 'Lowest', value: Math.min(...points.map(({ value, min = value }) => min)) },
    ],
    high: [
      { label: 'Usual high', value: at(0.95) },
      { label: 'Highest', value: Math.max(...points.map(({ value, max = value }) => max)) },
    ],
  };
}

/** A probe's usual low and high. Undefined with too short a history, or one that never changes. */
export function usualMarks(readings: Point[]): { low_mark: number; high_mark: number } | undefined {
  // A sensor that is unplugged, or not yet in the ground, reads 0.
  const points = readings.filter(({ value }) => value !== 0);
  if (points.length < FEWEST_POINTS || points[points.length - 1].ts - points[0].ts < SHORTEST_HISTORY) return undefined;
  const offers = offeredMarks(points, 'soil');
  const [low, high] = [offers.low[0].value, offers.high[0].value];
  return low < high ? { low_mark: roundMark(low, high - low), high_mark: roundMark(high, high - low) } : undefined;
}
