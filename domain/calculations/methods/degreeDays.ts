import type { Extremes } from './et0';

/** The mean height above a threshold of one sine wave between the day's extremes. */
function meanAbove({ min, max }: Extremes, threshold: number): number {
  const mean = (min + max) / 2;
  if (threshold >= max) return 0;
  if (threshold <= min) return mean - threshold;
  const amplitude = (max - min) / 2;
  const crossing = Math.asin((threshold - mean) / amplitude);
  return ((mean - threshold) * (Math.PI / 2 - crossing) + amplitude * Math.cos(crossing)) / Math.PI;
}

/** The single sine with a horizontal cut-off (Zalom and others, 1983). */
export function degreeDays(temperature: Extremes, base: number, cap = Infinity): number {
  return meanAbove(temperature, base) - meanAbove(temperature, cap);
}
