import { meanBy, sumBy } from 'es-toolkit';

import type { Point } from '../../monitor/readings';
import type { Summary } from '../../readings/summaries';
import { DAY, HOUR } from '../../time';
import type { Span } from './periods';

/** A counter that falls by less than this share has wobbled or run backwards a little; it has not been reset. */
const WOBBLE = 0.1;
/** After a reset, a value of more than this many ordinary steps is a new meter's starting count, not use. */
const MOST_STEPS_AT_ONCE = 10;

/** How much a running total has grown over the points, through resets. */
export function counterGrowth(points: readonly Point[]): number {
  const largestStep = points
    .slice(1)
    .reduce((most, { value }, index) => Math.max(most, value - points[index].value), 0);
  let growth = 0;
  let mark = points[0]?.value;
  for (let index = 1; index < points.length; index++) {
    const { value } = points[index];
    const tolerance = Math.abs(mark) * WOBBLE;
    if (value >= mark) {
      growth += value - mark;
      mark = value;
    } else if (value < mark - tolerance && value !== 0) {
      if (value > 0 && value <= (largestStep * MOST_STEPS_AT_ONCE || tolerance)) growth += value;
      mark = value;
    } else if (value === 0) {
      // A logger that cannot reach its meter sends 0, and then carries on from where it was.
      while (points[index + 1]?.value === 0) index++;
      const resumed = points[index + 1]?.value;
      if (!(resumed >= mark && resumed <= mark + tolerance)) mark = 0;
    }
  }
  return growth;
}

/** The sum of value times hours within the span. Each value stands until the next, or until it goes stale. */
export function valueHours(points: readonly Point[], { from, to }: Span, freshForMs: number): number {
  return points.reduce((sum, { ts, value }, index) => {
    const until = Math.min(points[index + 1]?.ts ?? to, ts + freshForMs, to);
    return sum + (value * Math.max(0, until - Math.max(ts, from))) / HOUR;
  }, 0);
}

/** Whether the channel was stale at some time between the start of the span and its last summary. */
export function hasGaps(summaries: readonly Summary[], { from }: Span, freshForMs: number): boolean {
  return summaries.some(
    (summary, index) => summary.first_ts - Math.max(from, summaries[index - 1]?.last_ts ?? from) > freshForMs,
  );
}

/** The change per hour since the newest point that is at least an hour older than the latest. */
export function hourlyTrend(points: readonly Point[], latest: Point): number | undefined {
  const earlier = points.filter(({ ts }) => ts <= latest.ts - HOUR).pop();
  return earlier && ((latest.value - earlier.value) * HOUR) / (latest.ts - earlier.ts);
}

/** A level that rises by more than this many per cent has been filled; less is warmth or ripple. */
const REFILL = 5;
const SHORTEST_FALL = 3 * HOUR;
const FURTHEST_FORECAST_DAYS = 365;

/** Fits a line to the levels (in per cent) since the last refill. Undefined unless the tank is clearly falling. */
export function daysUntilEmpty(levels: readonly Point[], level: number): number | undefined {
  let start = 0;
  let lowest = Infinity;
  levels.forEach(({ value }, index) => {
    const stillFilling = index === start + 1 && value > levels[start].value;
    if (value > lowest + REFILL || stillFilling) [start, lowest] = [index, value];
    lowest = Math.min(lowest, value);
  });
  const falling = levels.slice(start);
  if (level <= 0) return 0;
  if (level > lowest + REFILL || falling.length < 3 || falling[falling.length - 1].ts - falling[0].ts < SHORTEST_FALL)
    return undefined;
  const [midTime, midLevel] = [meanBy(falling, ({ ts }) => ts), meanBy(falling, ({ value }) => value)];
  const slope =
    sumBy(falling, ({ ts, value }) => (ts - midTime) * (value - midLevel)) /
    sumBy(falling, ({ ts }) => (ts - midTime) ** 2);
  const days = level / -slope / DAY;
  return days > 0 && days <= FURTHEST_FORECAST_DAYS ? days : undefined;
}

/** The share, from 0 to 1, of the span's expected readings. A burst does not make up for a silence. */
export function shareReceived(
  summaries: readonly Summary[],
  width: number,
  { from, to }: Span,
  intervalMs: number,
): number {
  const expected = Math.floor((to - from) / intervalMs);
  const received = sumBy(summaries, ({ count }) => Math.min(count, Math.ceil(width / intervalMs)));
  return expected < 1 ? 1 : Math.min(1, received / expected);
}
