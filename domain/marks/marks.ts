import * as z from 'zod';

import { fromMetric, type Measure, type Quantity } from '../measures/quantities';

export const MARK_SIDES = ['low', 'high'] as const;
export type MarkSide = (typeof MARK_SIDES)[number];

interface MarkStyleInfo extends Record<MarkSide, string> {
  /** The marks that the value should stay clear of. */
  bad: readonly MarkSide[];
}

/** What a channel's two marks are called, and which of them matters. */
export const MARK_STYLES = {
  soil: { low: 'Refill', high: 'Full', bad: ['low'] },
  tank: { low: 'Empty', high: 'Full', bad: ['low'] },
  river: { low: 'Normal', high: 'Flood', bad: ['high'] },
  limits: { low: 'Low', high: 'High', bad: ['low', 'high'] },
} satisfies Record<string, MarkStyleInfo>;
export type MarkStyle = keyof typeof MARK_STYLES;
export const MARK_STYLE_NAMES = Object.keys(MARK_STYLES) as [MarkStyle, ...MarkStyle[]];

const USUAL_STYLES: Partial<Record<Quantity, MarkStyle>> = {
  soil_moisture: 'soil',
  soil_moisture_index: 'soil',
  root_zone: 'soil',
  tank_level: 'tank',
  water_level: 'river',
};

/** Today lists these even before they have marks. */
export const MARKED_QUANTITIES = Object.keys(USUAL_STYLES) as Quantity[];

export interface MarkedChannel extends Pick<Measure, 'quantity' | 'unit'> {
  low_mark?: number | null;
  high_mark?: number | null;
  mark_style?: MarkStyle | null;
}

/** In the channel's unit. At least one of the two is set. */
export const marksSchema = z.object({
  low: z.number().nullable(),
  high: z.number().nullable(),
  style: z.enum(MARK_STYLE_NAMES),
});
export type Marks = z.infer<typeof marksSchema>;

export function markStyleOf(channel: MarkedChannel): MarkStyle {
  return channel.mark_style ?? (channel.quantity && USUAL_STYLES[channel.quantity]) ?? 'limits';
}

/** Null for a channel without marks. A tank's level has them from the start: empty at 0 % and full at 100 %. */
export function marksOf(channel: MarkedChannel): Marks | null {
  const isTank = channel.quantity === 'tank_level';
  const low = channel.low_mark ?? (isTank ? fromMetric(0, channel) : null);
  const high = channel.high_mark ?? (isTank ? fromMetric(100, channel) : null);
  return low === null && high === null ? null : { low, high, style: markStyleOf(channel) };
}

/** 0 at the low mark and 100 at the high one, and beyond them outside. Null unless both are set. */
export function percentBetween(value: number, { low, high }: Marks): number | null {
  return low === null || high === null || high <= low ? null : (100 * (value - low)) / (high - low);
}

/** The mark to stay clear of. Where both are, it is the nearer. Null when that mark is not set. */
export function markThatMatters(value: number, marks: Marks): { side: MarkSide; value: number } | null {
  const { bad } = MARK_STYLES[marks.style];
  const isNearerHigh = (marks.high ?? Infinity) - value < value - (marks.low ?? -Infinity);
  const side = bad.length > 1 && isNearerHigh ? 'high' : bad[0];
  const mark = marks[side];
  return mark === null ? null : { side, value: mark };
}

export function isPastMark(value: number, marks: Marks): boolean {
  const mark = markThatMatters(value, marks);
  return mark !== null && (mark.side === 'low' ? value <= mark.value : value >= mark.value);
}

/** How much of the range, in per cent, is left before the mark that matters: 0 or less is past it. For ranking. */
export function percentLeft(value: number, marks: Marks): number | null {
  const percent = percentBetween(value, marks);
  if (percent === null) return null;
  return markThatMatters(value, marks)?.side === 'high' ? 100 - percent : percent;
}
