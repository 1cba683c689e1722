import type { Point } from '../monitor/readings';
import type { Columns } from '../readings/columns';
import { HOUR } from '../time';

/** A level cannot be told between two readings that are further apart than this. */
const LONGEST_STEP = 25 * HOUR;

function middleOf(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

/** A level over time, oldest first. Two lists take a fifth of the memory of as many points. */
export interface Course {
  times: number[];
  levels: number[];
}

export function pointOf({ times, levels }: Course, index: number): Point {
  return { ts: times[index], value: levels[index] };
}

/** The part from this index on. A negative one counts from the end. */
export function courseFrom({ times, levels }: Course, index: number): Course {
  return { times: times.slice(index), levels: levels.slice(index) };
}

/** One point for each hour, counted back from the newest reading, without spikes of a single reading. */
export function hourlyCourse({ times, values }: Columns): Course {
  const course: Course = { times: [], levels: [] };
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
    course.times.push(Math.round(end - ages / count));
    course.levels.push(sum / count);
  }
  return { times: course.times.reverse(), levels: course.levels.reverse() };
}

/** The level at a time, read between its neighbours. NaN outside the course and within a long silence. */
export function levelAt({ times, levels }: Course, time: number): number {
  let before = 0;
  let after = times.length - 1;
  if (after < 0 || time < times[before] || time > times[after]) return NaN;
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (times[middle] <= time) before = middle;
    else after = middle;
  }
  const step = times[after] - times[before];
  if (time === times[after]) return levels[after];
  if (step > LONGEST_STEP) return NaN;
  return levels[before] + ((levels[after] - levels[before]) * (time - times[before])) / step;
}

/** How far a point usually lies from the line between its neighbours. */
export function noiseOf({ times, levels }: Course): number {
  const bends: number[] = [];
  for (let before = 0; before + 2 < times.length; before++) {
    const share = (times[before + 1] - times[before]) / (times[before + 2] - times[before]);
    bends.push(Math.abs(levels[before + 1] - levels[before] - share * (levels[before + 2] - levels[before])));
  }
  return new Float64Array(bends).sort()[bends.length >> 1];
}

export interface Refill {
  at: number;
  /** Where the level stood before. */
  low: Point;
  peak: Point;
}

/** The rises of more than `least`, oldest first. One ends when the level has fallen by half of that again. */
export function refillsOf(course: Course, least: number): Refill[] {
  const { times, levels } = course;
  const refills: Refill[] = [];
  let lowest = 0;
  let rising: Refill | undefined;
  for (let index = 0; index < levels.length; index++) {
    const level = levels[index];
    if (rising && level >= rising.peak.value) rising.peak = pointOf(course, index);
    else if (rising ? level < rising.peak.value - least / 2 : level <= levels[lowest]) {
      rising = undefined;
      lowest = index;
    } else if (!rising && level > levels[lowest] + least) {
      rising = { at: times[index], low: pointOf(course, lowest), peak: pointOf(course, index) };
      refills.push(rising);
    }
  }
  return refills;
}
