import { clamp, mean, range, sum } from 'es-toolkit';

import { periodToRead, type Period } from '../graphs/ranges';
import type { Point } from '../monitor/readings';
import type { Columns } from '../readings/columns';
import { hourlyTrend } from '../sums/trend';
import { DAY, HOUR } from '../time';
import { courseFrom, hourlyCourse, levelAt, noiseOf, pointOf, refillsOf, type Course, type Refill } from './course';
import { markThatMatters, type Marks, type MarkStyle } from './marks';

/** The readings that a forecast is made from. */
export function forecastPeriod(now: number): Period {
  return periodToRead('7d', now);
}

interface Patience {
  /** After a refill, nothing is said for this long: soil drains for a day before the crop's own use shows. */
  shortestFall: number;
  furthest: number;
}

const PATIENCE: Record<MarkStyle, Patience> = {
  soil: { shortestFall: DAY, furthest: 60 * DAY },
  tank: { shortestFall: 2 * HOUR, furthest: 365 * DAY },
  river: { shortestFall: 2 * HOUR, furthest: 3 * DAY },
  limits: { shortestFall: 2 * HOUR, furthest: 60 * DAY },
};

/** Shares of the range between the marks. A smaller rise is warmth or ripple, and a smaller fall is not sudden. */
const REFILL_SHARE = 0.08;
const SUDDEN_SHARE = 0.01;
const SUDDEN_SPAN = 2 * HOUR;
const SUDDEN_FACTOR = 2.5;
const STEEPER_DAY_FACTOR = 1.25;
/** A forecast reaches at most this many times as far ahead as its fall reaches back. */
const MOST_REACH = 40;

export interface Forecast {
  /** When the mark that matters will be reached or, if it has been, when that was. Null with too little to go on. */
  due_at: number | null;
  /** The change in an hour that this rests on, in the channel's unit. */
  per_hour: number | null;
  refilled_at: number | null;
}

/** The course of a level as its height above the mark, so that a river's rise is a fall too. */
interface Approach {
  course: Course;
  newest: Point;
  refills: Refill[];
  noise: number;
  /** The distance between the marks. */
  width: number;
}

interface Arrival {
  at: number;
  fall: number;
}

/** The fall in a millisecond over `span`, up to `end`. */
function fallOver(course: Course, end: number, span: number): number {
  return (levelAt(course, end - span) - levelAt(course, end)) / span;
}

/** The mean fall over the whole days that fit between two times, in which any daily cycle cancels. */
function dailyFall(course: Course, from: number, to: number): number {
  const ends = range(to, from + DAY - 1, -3 * HOUR);
  return mean(ends.map((end) => fallOver(course, end, DAY)).filter(Number.isFinite));
}

function fittedFall({ times, levels }: Course): number {
  const [midTime, midLevel] = [mean(times), mean(levels)];
  const covariance = sum(times.map((time, index) => (time - midTime) * (levels[index] - midLevel)));
  return -covariance / sum(times.map((time) => (time - midTime) ** 2));
}

/** The fall of the last two hours, if it is still going on and far steeper than around this time on earlier days. */
function suddenFall({ course, newest, noise, width }: Approach, since: number): number | undefined {
  const recent = fallOver(course, newest.ts, SUDDEN_SPAN);
  const hourly = [newest.ts, newest.ts - HOUR].map((end) => fallOver(course, end, HOUR));
  const isClear = recent * SUDDEN_SPAN > Math.max(SUDDEN_SHARE * width, 8 * noise) && Math.min(...hourly) > recent / 3;
  if (!isClear) return undefined;
  const earlierEnds = range(newest.ts - DAY, course.times[0], -DAY).flatMap((end) =>
    range(end - SUDDEN_SPAN, end + SUDDEN_SPAN + 1, HOUR),
  );
  const earlier = earlierEnds.map((end) => fallOver(course, end, SUDDEN_SPAN));
  const firstHalf = (newest.ts - since) / 2;
  const usual = Math.max(...[...earlier, fallOver(course, since + firstHalf, firstHalf)].filter(Number.isFinite));
  return recent > SUDDEN_FACTOR * usual ? Math.max(recent, hourly[0]) : undefined;
}

/**
 * A float valve, a timed pump or daily drip keep topping a level up, and the dips between mean nothing. Then only the
 * drift from day to day counts, from the bottom of the dips. Undefined once the level has sunk below those.
 */
function toppedUpArrival({ course, newest, refills, width }: Approach): Arrival | undefined {
  const topUps = refills.filter(({ peak }) => peak.ts > newest.ts - 54 * HOUR);
  if (topUps.length < 2 || topUps[topUps.length - 1].peak.ts < newest.ts - 26 * HOUR) return undefined;
  const [today, yesterday] = [0, DAY].map((ago) => dailyFall(course, newest.ts - ago - 2 * DAY, newest.ts - ago));
  const peaksFall = topUps[0].peak.value - topUps[topUps.length - 1].peak.value;
  const isDrifting = Math.min(today * DAY, yesterday * DAY, peaksFall) > SUDDEN_SHARE * width;
  const fall = isDrifting ? today : 0;
  const [bottom] = topUps.map(({ low }) => low).sort((a, b) => a.value - b.value);
  const hasSunk = newest.value < bottom.value - fall * DAY - REFILL_SHARE * width;
  return hasSunk ? undefined : { at: bottom.ts + bottom.value / fall, fall };
}

/** When the level reaches the mark if each coming day repeats the last one, lower by a day's fall. */
function repeatLastDay({ course: { times, levels }, newest }: Approach, fall: number): number {
  const dayStart = newest.ts - DAY;
  let earliest = Infinity;
  for (let index = times.length - 1; index >= 0 && times[index] > dayStart; index--) {
    const days = Math.max(1, Math.ceil(levels[index] / (fall * DAY)));
    const step = times[index] - Math.max(times[index - 1] ?? dayStart, dayStart);
    earliest = Math.min(earliest, times[index] + Math.max(levels[index] / fall, days * DAY - step));
  }
  return earliest;
}

function steadyArrival(approach: Approach, since: number): Arrival {
  const { course, newest, noise } = approach;
  // The first day after a refill is left out once there is another to go by.
  const lastDays = dailyFall(course, clamp(since + DAY, newest.ts - 3 * DAY, newest.ts - DAY), newest.ts);
  if (newest.ts - since < DAY || Number.isNaN(lastDays)) {
    const fall = fittedFall(courseFrom(course, course.times.indexOf(since)));
    return { at: newest.ts + newest.value / fall, fall };
  }
  const lastDay = fallOver(course, newest.ts, DAY);
  const fall = lastDay > STEEPER_DAY_FACTOR * lastDays + (8 * noise) / DAY ? lastDay : lastDays;
  return { at: repeatLastDay(approach, fall), fall };
}

function arrivalOf(approach: Approach, latest: Point, style: MarkStyle): Arrival | undefined {
  const { course, newest, refills, noise, width } = approach;
  const toppedUp = toppedUpArrival(approach);
  if (toppedUp) return toppedUp;

  const since = refills.at(-1)?.peak.ts ?? course.times[0];
  const age = newest.ts - since;
  const isFilling =
    style !== 'soil' && latest.value - levelAt(course, latest.ts - SUDDEN_SPAN) > (REFILL_SHARE / 2) * width;
  const hasFewPoints = course.times[course.times.length - 3] < since;
  if (isFilling || age < PATIENCE[style].shortestFall || hasFewPoints) return undefined;
  const sudden = suddenFall(approach, since);
  if (sudden) return { at: latest.ts + latest.value / sudden, fall: sudden };
  const steady = steadyArrival(approach, since);
  return steady.fall * age > 5 * noise && steady.at - newest.ts <= MOST_REACH * age ? steady : undefined;
}

/** A soil probe's reading swings with the day's warmth, so it has been watered only if it beats the day before. */
function isWatering({ peak }: Refill, course: Course, width: number): boolean {
  return !(peak.value <= levelAt(course, peak.ts - DAY) + (REFILL_SHARE / 2) * width);
}

/** When a level will reach the mark that matters, from its readings of the last week. */
export function forecast(readings: Columns, marks: Marks): Forecast {
  const nothing: Forecast = { due_at: null, per_hour: null, refilled_at: null };
  const { times, values } = readings;
  const last = times.length - 1;
  const mark = last >= 0 && markThatMatters(values[last], marks);
  if (!mark) return nothing;

  const sign = mark.side === 'low' ? 1 : -1;
  const heightOf = (value: number): number => sign * (value - mark.value);
  const latest = { ts: times[last], value: heightOf(values[last]) };
  const course = hourlyCourse(readings);
  const { levels } = course;
  for (let index = 0; index < levels.length; index++) levels[index] = heightOf(levels[index]);
  const width = marks.low !== null && marks.high !== null ? marks.high - marks.low : Math.max(...levels);
  const refills = refillsOf(course, REFILL_SHARE * width).filter(
    (refill) => marks.style !== 'soil' || isWatering(refill, course, width),
  );
  const known = { ...nothing, refilled_at: refills.at(-1)?.at ?? null };
  if (latest.value <= 0) return { ...known, due_at: times[values.findLastIndex((value) => heightOf(value) > 0) + 1] };
  if (levels.length < 3) return known;

  const noise = noiseOf(courseFrom(course, -48));
  // A river that has passed its crest is not about to flood, however steeply it rose.
  const lastHour = sign * (hourlyTrend(readings) ?? NaN);
  if (marks.style === 'river' && lastHour >= Math.min(5 * noise, SUDDEN_SHARE * width)) return known;
  const approach = { course, newest: pointOf(course, levels.length - 1), refills, noise, width };
  const arrival = arrivalOf(approach, latest, marks.style);
  if (!arrival || !(arrival.fall > 0 && arrival.at - latest.ts <= PATIENCE[marks.style].furthest)) return known;
  return { ...known, due_at: Math.round(Math.max(arrival.at, latest.ts)), per_hour: -sign * arrival.fall * HOUR };
}
