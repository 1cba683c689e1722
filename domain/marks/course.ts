import { median } from 'es-toolkit';

import type { Point } from '../monitor/readings';
import { HOUR } from '../time';

/** A level cannot be told between two readings that are further apart than this. */
const LONGEST_STEP = 25 * HOUR;

function middleOf(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

/** One point for each hour, counted back from the newest reading, without spikes of a single reading. */
export function hourlyCourse(points: readonly Point[]): Point[] {
  const course: Point[] = [];
  const last = points.length - 1;
  let index = last;
  while (index >= 0) {
    const end = points[index].ts;
    let [count, ages, sum] = [0, 0, 0];
    for (; index >= 0 && end - points[index].ts < HOUR; index--) {
      const { ts, value } = points[index];
      count++;
      ages += end - ts;
      sum += index === 0 || index === last ? value : middleOf(points[index - 1].value, value, points[index + 1].value);
    }
    course.push({ ts: Math.round(end - ages / count), value: sum / count });
  }
  return course.reverse();
}

/** The level at a time, read between its neighbours. NaN outside the course and within a long silence. */
export function levelAt(course: readonly Point[], time: number): number {
  let [low, high] = [0, course.length - 1];
  if (high < 0 || time < course[low].ts || time > course[high].ts) return NaN;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (course[middle].ts <= time) low = middle;
    else high = middle;
  }
  const [before, after] = [course[low], course[high]];
  if (time === after.ts) return after.value;
  if (after.ts - before.ts > LONGEST_STEP) return NaN;
  return before.value + ((after.value - before.value) * (time - before.ts)) / (after.ts - before.ts);
}

/** How far a point usually lies from the line between its neighbours. */
export function noiseOf(course: readonly Point[]): number {
  const bends = course.slice(2).map((after, index) => {
    const [before, point] = [course[index], course[index + 1]];
    const share = (point.ts - before.ts) / (after.ts - before.ts);
    return Math.abs(point.value - before.value - share * (after.value - before.value));
  });
  return median(bends);
}

export interface Refill {
  at: number;
  /** Where the level stood before. */
  low: Point;
  peak: Point;
}

/** The rises of more than `least`, oldest first. One ends when the level has fallen by half of that again. */
export function refillsOf(course: readonly Point[], least: number): Refill[] {
  const refills: Refill[] = [];
  let low = course[0];
  let rising: Refill | undefined;
  for (const point of course) {
    if (rising && point.value >= rising.peak.value) rising.peak = point;
    else if (rising ? point.value < rising.peak.value - least / 2 : point.value <= low.value) {
      rising = undefined;
      low = point;
    } else if (!rising && point.value > low.value + least) {
      rising = { at: point.ts, low, peak: point };
      refills.push(rising);
    }
  }
  return refills;
}
