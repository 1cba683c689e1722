import { area, curveLinear, curveStepAfter, line as polyline } from 'd3-shape';
import { partition } from 'es-toolkit';

import { isDirection } from '../sums/sums';
import { stretchesOf, type Line, type LinePoint } from './lines';

/** An SVG path, which the app and the PDF draw alike. */
export interface Shape {
  part: 'grid' | 'event' | 'threshold' | 'band' | 'line' | 'dots' | 'bars' | 'marks' | 'forecast';
  path: string;
  stroke?: string;
  fill?: string;
  width?: number;
  dashed?: boolean;
  opacity?: number;
}

type Scale = (value: number) => number;

export function rectanglePath(left: number, top: number, right: number, bottom: number): string {
  return `M${left.toFixed(1)},${top.toFixed(1)}H${right.toFixed(1)}V${bottom.toFixed(1)}H${left.toFixed(1)}Z`;
}

export function dotPath(x: number, y: number, radius = 2.5): string {
  const halfCircle = (direction: number): string => `a${radius},${radius} 0 1 0 ${2 * radius * direction},0`;
  return `M${(x - radius).toFixed(1)},${y.toFixed(1)}${halfCircle(1)}${halfCircle(-1)}Z`;
}

/** The bars of several lines stand side by side within their period. One that covers only part of it is hollow. */
export function barShapes(line: Line, neighbours: Line[], x: Scale, y: Scale, colour: string): Shape[] {
  const pathOf = ({ ts, end, value }: LinePoint): string => {
    const room = (x(end) - x(ts)) / neighbours.length;
    const left = x(ts) + room * (neighbours.indexOf(line) + 0.1);
    // A sliver for zero tells "no rain" from "no readings".
    return rectanglePath(left, value === 0 ? y(0) - 1 : y(value), left + Math.max(1.5, room * 0.8), y(0));
  };
  const [partial, whole] = partition(line.points, (point) => point.partial === true);
  const shapes: Shape[] = [
    { part: 'bars', path: whole.map(pathOf).join(''), fill: colour, opacity: 0.8 },
    { part: 'bars', path: partial.map(pathOf).join(''), stroke: colour },
  ];
  return shapes.filter(({ path }) => path);
}

/** `neighbours` are the lines of the same axis, this one among them. */
export function lineShapes(line: Line, neighbours: Line[], x: Scale, y: Scale, colour: string): Shape[] {
  if (line.isBars) return barShapes(line, neighbours, x, y, colour);
  const middle = ({ ts }: LinePoint): number => x(ts + line.bucket / 2);
  // A line from 359° to 1° would sweep through south.
  if (isDirection(line)) {
    const path = line.points.map((point) => dotPath(middle(point), y(point.value), 1.5)).join('');
    return [{ part: 'dots', path, fill: colour }];
  }
  const curve = line.kind === 'state' ? curveStepAfter : curveLinear;
  const trace = polyline<LinePoint>(middle, ({ value }) => y(value)).curve(curve);
  const band = area<LinePoint>(
    middle,
    ({ min }) => y(min),
    ({ max }) => y(max),
  ).curve(curve);
  const stretches = stretchesOf(line);
  const envelopes = stretches.filter((points) => points.some(({ min, max }) => min < max));
  const joined = stretches.filter((points) => points.length > 1);
  const alone = stretches.filter((points) => points.length === 1).flat();
  const shapes: Shape[] = [
    // The outline keeps a spike visible when its bucket is narrower than a pixel.
    {
      part: 'band',
      path: envelopes.map((points) => band(points)).join(''),
      fill: colour,
      stroke: colour,
      opacity: 0.35,
    },
    { part: 'line', path: joined.map((points) => trace(points)).join(''), stroke: colour, width: 1.75 },
    { part: 'dots', path: alone.map((point) => dotPath(middle(point), y(point.value))).join(''), fill: colour },
  ];
  return shapes.filter(({ path }) => path);
}
