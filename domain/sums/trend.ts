import type { Point } from '../monitor/readings';
import { HOUR } from '../time';

/** The change per hour since the newest reading that is at least an hour older than the last. */
export function hourlyTrend(points: readonly Point[]): number | undefined {
  const latest = points[points.length - 1];
  const earlier = points.findLast(({ ts }) => ts <= latest.ts - HOUR);
  return earlier && ((latest.value - earlier.value) * HOUR) / (latest.ts - earlier.ts);
}
