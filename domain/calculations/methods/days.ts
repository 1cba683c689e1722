// What one input's readings say of one day. They are in time order, and all within the day.
import { meanBy } from 'es-toolkit';

import type { Period } from '../../graphs/ranges';
import type { Point } from '../../monitor/readings';
import { DAY, HOUR } from '../../time';
import type { Extremes } from './et0';

/** A longer silence could hide the day's frost or its heat. */
const LONGEST_GAP = 3 * HOUR;
const SHARE_NEEDED = 0.75;

/** Whether there are enough readings, spread well enough, from a channel that reports every `interval` milliseconds. */
export function coversDay(points: Point[], day: Period, interval: number): boolean {
  if (points.length < (SHARE_NEEDED * DAY) / Math.max(interval, HOUR)) return false;
  const longestGap = Math.max(LONGEST_GAP, 1.5 * interval);
  let previous = day.from;
  for (const { ts } of points) {
    if (ts - previous > longestGap) return false;
    previous = ts;
  }
  return day.to - previous <= longestGap;
}

export function extremesOf(points: Point[]): Extremes {
  const extremes = { min: Infinity, max: -Infinity };
  for (const { value } of points) {
    extremes.min = Math.min(extremes.min, value);
    extremes.max = Math.max(extremes.max, value);
  }
  return extremes;
}

/**
 * Weighted by time, so that readings lost at noon do not dim the day. The last reading is joined to the first, which
 * makes it the plain mean when they are evenly spaced.
 */
export function meanOverDay(points: Point[], day: Period): number {
  const length = day.to - day.from;
  const last = points[points.length - 1];
  let previous = { ts: last.ts - length, value: last.value };
  let area = 0;
  for (const point of points) {
    area += ((previous.value + point.value) / 2) * (point.ts - previous.ts);
    previous = point;
  }
  return area / length;
}

function valueBetween(before: Point | undefined, after: Point | undefined, time: number): number | undefined {
  if (before && after) {
    const gap = after.ts - before.ts;
    return gap > LONGEST_GAP ? undefined : before.value + ((after.value - before.value) * (time - before.ts)) / gap;
  }
  const nearest = before ?? after;
  return nearest && Math.abs(nearest.ts - time) <= LONGEST_GAP ? nearest.value : undefined;
}

/** The mean of each hour. Empty hours are filled in only if all of them can be; otherwise they are left out. */
export function hourlyValues(points: Point[], day: Period): { values: number[]; isWhole: boolean } {
  const measured: number[] = [];
  const filled: (number | undefined)[] = [];
  let next = 0;
  for (let hour = day.from; hour < day.to; hour += HOUR) {
    const first = next;
    while (next < points.length && points[next].ts < hour + HOUR) next++;
    if (next === first) {
      filled.push(valueBetween(points[first - 1], points[first], hour));
    } else {
      const mean = Math.round(meanBy(points.slice(first, next), ({ value }) => value) * 1e6) / 1e6;
      measured.push(mean);
      filled.push(mean);
    }
  }
  return filled.every((value) => value !== undefined)
    ? { values: filled, isWhole: true }
    : { values: measured, isWhole: false };
}
