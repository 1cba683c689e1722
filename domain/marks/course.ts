import type { Point } from '../monitor/readings';
import type { Columns } from '../readings/columns';
import { HOUR } from '../time';

/** A level cannot be told between two readings that are further apart than this. */
const LONGEST_STEP = 25 * HOUR;

function middleOf(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

/** One point for each hour, counted back from the newest reading, without spikes of a single reading. */
export function hourlyCourse({ times, values }: Columns): Point[] {
  const course: Point[] = [];
  const last = times.length - 1;
  let index = last;
  while (index >= 0) {
    const end = times[index];
    let count = 0;
    let ages = 0;
    let sum = 0;
    for (; index >= 0 && end - times[index] < HOUR; index--) {
      const isEnd = index === 0 || index === last;
      count++;
      ages += end - times[index];
      sum += isEnd ? values[index] : middleOf(values[index - 1], values[index], values[index + 1]);
    }
    course.push({ ts: Math.round(end - ages / count), value: sum / count });
  }
  return course.reverse();
}

/** The level at a time, read between its neighbours. NaN outside the course and within a long silence. */
export function levelAt(course: readonly Point[], time: number): number {
  let low = 0;
  let high = course.length - 1;
  if (high < 0 || time < course[low].ts || time > course[high].ts) return NaN;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (course[middle].ts <= time) low = middle;
    else high = middle;
  }
  const before = course[low];
  const after = course[high];
  if (time === after.ts) return after.value;
  if (after.ts - before.ts > LONGEST_STEP) return NaN;
  return before.value + ((after.value - before.value) * (time - before.ts)) / (after.ts - before.ts);
}

/** How far a point usually lies from the line between its neighbours. */
export function noiseOf(course: readonly Point[]): number {
  const bends = course.slice(2).map((after, index) => {
    const before = course[index];
    const point = course[index + 1];
    const share = (point.ts - before.ts) / (after.ts - before.ts);
    return Math.abs(point.value - before.value - share * (after.value - before.value));
  });
  return new Float64Array(bends).sort()[bends.length >> 1];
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
