import { area, curveLinear, curveStepAfter, line as polyline } from 'd3-shape';

import { stretchesOf, type Line, type LinePoint } from './lines';

/** An SVG path, which the app and the PDF draw alike. */
export interface Shape {
  part: 'grid' | 'event' | 'threshold' | 'band' | 'line' | 'dots' | 'bars';
  path: string;
  stroke?: string;
  fill?: string;
  width?: number;
  dashed?: boolean;
  opacity?: number;
}

type Scale = (value: number) => number;

const DOT_RADIUS = 2.5;

export function rectanglePath(left: number, top: number, right: number, bottom: number): string {
  return `M${left.toFixed(1)},${top.toFixed(1)}H${right.toFixed(1)}V${bottom.toFixed(1)}H${left.toFixed(1)}Z`;
}

function dotPath(x: number, y: number): string {
  const halfCircle = (direction: number): string =>
    `a${DOT_RADIUS},${DOT_RADIUS} 0 1 0 ${2 * DOT_RADIUS * direction},0`;
  return `M${(x - DOT_RADIUS).toFixed(1)},${y.toFixed(1)}${halfCircle(1)}${halfCircle(-1)}Z`;
}

/** The bars of several lines stand side by side within their bucket. */
function barsPath(line: Line, neighbours: Line[], x: Scale, y: Scale): string {
  return line.points
    .map(({ ts, value }) => {
      const room = (x(ts + line.bucket) - x(ts)) / neighbours.length;
      const left = x(ts) + room * neighbours.indexOf(line);
      // A sliver for zero tells "no rain" from "no readings".
      return rectanglePath(left, value === 0 ? y(0) - 1 : y(value), left + Math.max(1.5, room * 0.8), y(0));
    })
    .join('');
}

/** `neighbours` are the lines of the same axis, this one among them. */
export function lineShapes(line: Line, neighbours: Line[], x: Scale, y: Scale, colour: string): Shape[] {
  if (line.kind === 'amount')
    return [{ part: 'bars', path: barsPath(line, neighbours, x, y), fill: colour, opacity: 0.55 }];
  const middle = ({ ts }: LinePoint): number => x(ts + line.bucket / 2);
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
