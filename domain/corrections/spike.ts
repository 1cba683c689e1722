import { maxBy, median } from 'es-toolkit';

import type { Line } from '../graphs/lines';
import type { Period } from '../graphs/ranges';
import type { Point } from '../monitor/readings';

/** A spike lies this many times further from the middle than most readings do. */
const STANDS_OUT = 8;
const LONGEST_SPIKE = 12;

/** Where to look for a spike in a span of a drawn line: around the point that lies furthest out. */
export function aroundExtreme(line: Line, span: Period): Period | undefined {
  const points = line.points.filter(({ ts, end }) => end >= span.from && ts < span.to);
  const middle = median(points.map(({ value }) => value));
  const extreme = maxBy(points, ({ min, max }) => Math.max(max - middle, middle - min));
  return extreme && { from: extreme.ts - 8 * line.freshFor, to: extreme.end + 8 * line.freshFor };
}

/** The few readings in a row, within the span, that stand far out from those around them. */
export function findSpike(points: Point[], span: Period): (Period & { peak: Point; count: number }) | undefined {
  const middle = median(points.map(({ value }) => value));
  const distance = ({ value }: Point): number => Math.abs(value - middle);
  const peak = maxBy(
    points.filter(({ ts }) => ts >= span.from && ts < span.to),
    distance,
  );
  if (!peak || distance(peak) <= STANDS_OUT * median(points.map(distance))) return undefined;
  const isOut = (point: Point | undefined): boolean =>
    point !== undefined && distance(point) > distance(peak) / STANDS_OUT;
  let first = points.indexOf(peak);
  let last = first;
  while (isOut(points[first - 1])) first--;
  while (isOut(points[last + 1])) last++;
  const count = last - first + 1;
  return count > LONGEST_SPIKE ? undefined : { from: points[first].ts, to: points[last].ts + 1, peak, count };
}
