import type { Point } from '../monitor/readings';
import { HOUR, MINUTE, startOfLocalDay } from '../time';

export const QUARTER_HOUR = 15 * MINUTE;
/** Finest first. Every time zone's midnight falls on a quarter of an hour. */
export const SUMMARY_WIDTHS = [QUARTER_HOUR, HOUR];

export interface Totals {
  count: number;
  sum: number;
  min: number;
  max: number;
}

export interface Summary extends Totals {
  start: number;
  first_ts: number;
  first: number;
  last_ts: number;
  last: number;
}

export function addTotals(into: Totals, other: Totals): void {
  into.count += other.count;
  into.sum += other.sum;
  into.min = Math.min(into.min, other.min);
  into.max = Math.max(into.max, other.max);
}

/** Adds points, in any order, to the summaries of the given width, which are keyed by their start. */
export function summarise(points: Point[], width: number, into = new Map<number, Summary>()): Map<number, Summary> {
  return summariseBy(points, (ts) => Math.floor(ts / width) * width, into);
}

export function summariseDays(points: Point[], timeZone: string): Map<number, Summary> {
  let [start, end] = [0, 0];
  const dayOf = (ts: number): number => {
    if (ts < start || ts >= end) [start, end] = [startOfLocalDay(ts, timeZone), startOfLocalDay(ts, timeZone, 1)];
    return start;
  };
  return summariseBy(points, dayOf, new Map());
}

function summariseBy(
  points: Point[],
  startOf: (ts: number) => number,
  into: Map<number, Summary>,
): Map<number, Summary> {
  let summary: Summary | undefined;
  for (const { ts, value } of points) {
    const start = startOf(ts);
    if (summary?.start !== start) summary = into.get(start);
    if (!summary) {
      summary = {
        start,
        count: 0,
        sum: 0,
        min: value,
        max: value,
        first_ts: ts,
        first: value,
        last_ts: ts,
        last: value,
      };
      into.set(start, summary);
    }
    summary.count++;
    summary.sum += value;
    if (value < summary.min) summary.min = value;
    if (value > summary.max) summary.max = value;
    if (ts < summary.first_ts) {
      summary.first_ts = ts;
      summary.first = value;
    }
    if (ts > summary.last_ts) {
      summary.last_ts = ts;
      summary.last = value;
    }
  }
  return into;
}
