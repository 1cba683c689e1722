import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { chunk, clamp } from 'es-toolkit';

import type { Severity } from '../alerts/schemas';
import { formatWallClock } from '../locale';
import type { Annotation } from './annotations';
import type { Line } from './lines';
import { drawCorrections } from './correctionShapes';
import { drawForecast, drawMarks, endWithForecast, type MarkHandle } from './markShapes';
import type { Period } from './ranges';
import { barShapes, lineShapes, rectanglePath, type Shape } from './shapes';
import { timeTicks } from './timeAxis';
import { valueAxes, type ValueAxis } from './valueAxis';

export interface GraphColours extends Record<
  Severity | 'grid' | 'text' | 'event' | 'ok' | 'rain' | 'irrigation',
  string
> {
  lines: string[];
}

export interface GraphInput {
  lines: Line[];
  /** Rain and irrigation, drawn as small bars under the first panel. */
  water: Line[];
  annotations: Annotation[];
  period: Period;
  timeZone: string;
  width: number;
  panelHeight: number;
  /** 0 draws the lines alone, as a sparkline does. */
  fontSize: number;
  colours: GraphColours;
}

/** `y` is the baseline. */
export interface Label {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  colour: string;
}

export interface Marker {
  annotation: Annotation;
  left: number;
  right: number;
}

export interface GraphLayout {
  height: number;
  frame: { left: number; right: number; top: number; bottom: number };
  x: ScaleLinear<number, number>;
  shapes: Shape[];
  labels: Label[];
  markers: Marker[];
  markHandles: MarkHandle[];
}

interface Panel {
  /** The left one, then the right. */
  axes: ValueAxis[];
  top: number;
  /** Where the value axes end. The rest, down to `bottom`, is for rain and irrigation. */
  floor: number;
  bottom: number;
}

/** Back to front. */
const LAYERS: Shape['part'][] = ['grid', 'marks', 'event', 'bars', 'band', 'threshold', 'line', 'dots', 'forecast'];
/** Under other panels, on and off need little height. */
const STATE_PANEL_SHARE = 0.25;
const WATER_SHARE = 0.22;
const EDGE = 4;
const DIGIT_WIDTH = 0.64;

function stackPanels({ lines, water, panelHeight, fontSize }: GraphInput): Panel[] {
  const pairs = chunk(valueAxes(lines), 2);
  let top = EDGE + 2 * fontSize;
  return (pairs.length > 0 ? pairs : [[]]).map((axes, index) => {
    const isLow = index > 0 && axes.every((axis) => axis.lines[0].kind === 'state');
    const floor = top + panelHeight * (isLow ? STATE_PANEL_SHARE : 1);
    const hasWater = index === 0 && water.length > 0;
    const panel = { axes, top, floor, bottom: hasWater ? floor + WATER_SHARE * panelHeight : floor };
    top = panel.bottom + 3 * fontSize;
    return panel;
  });
}

function gutterFor(panels: Panel[], side: number, fontSize: number): number {
  const longest = Math.max(
    0,
    ...panels.flatMap(({ axes }) => axes[side]?.ticks.map(({ label }) => label.length) ?? []),
  );
  return EDGE + (longest && (Math.min(longest, 10) * DIGIT_WIDTH + 0.5) * fontSize);
}

/** In font sizes. "10:00 PM" needs more than "28 Dec". */
function timeLabelRoom(): number {
  const sample = Date.UTC(2000, 11, 28, 22);
  const longest = Math.max(formatWallClock(sample, 'clock').length, formatWallClock(sample, 'day').length);
  return 0.75 * longest;
}

function drawTimeAxis({ frame, x, shapes, labels }: GraphLayout, input: GraphInput, panels: Panel[]): void {
  const { period, timeZone, width, fontSize, colours } = input;
  const most = Math.max(2, Math.floor((frame.right - frame.left) / (fontSize * timeLabelRoom())));
  for (const { time, label } of timeTicks(period, timeZone, most)) {
    const half = (label.length * DIGIT_WIDTH * fontSize) / 2;
    const path = panels.map(({ top, bottom }) => `M${x(time)},${top}V${bottom}`).join('');
    shapes.push({ part: 'grid', path, stroke: colours.grid, opacity: 0.5 });
    labels.push({
      text: label,
      x: clamp(x(time), half, width - half),
      y: frame.bottom + fontSize * 1.5,
      anchor: 'middle',
      colour: colours.text,
    });
  }
}

function drawEvents({ frame, x, shapes, markers }: GraphLayout, { annotations, period, colours }: GraphInput): void {
  for (const annotation of annotations) {
    const start = Date.parse(annotation.start_ts);
    const end = Date.parse(annotation.end_ts ?? annotation.start_ts);
    if (start < period.to && end >= period.from) markers.push({ annotation, left: x(start), right: x(end) });
  }
  markers.sort((a, b) => a.left - b.left);
  for (const { left, right } of markers) {
    const span = rectanglePath(left, frame.top, right, frame.bottom);
    if (right > left) shapes.push({ part: 'event', path: span, fill: colours.event, opacity: 0.12 });
    shapes.push({ part: 'event', path: `M${left},${frame.top}V${frame.bottom}`, stroke: colours.event, opacity: 0.8 });
  }
}

function drawValueAxis(layout: GraphLayout, input: GraphInput, axis: ValueAxis, { axes, top, floor }: Panel): void {
  const { frame, x, shapes, labels } = layout;
  const { lines, width, fontSize, colours } = input;
  const y = scaleLinear(axis.domain, [floor, top]);
  const level = (value: number): string => `M${frame.left},${y(value).toFixed(1)}H${frame.right}`;
  const colourOf = (line: Line): string => colours.lines[lines.indexOf(line)];
  for (const { value, severity } of axis.thresholds)
    shapes.push({ part: 'threshold', path: level(value), stroke: colours[severity], dashed: true });
  for (const line of axis.lines) shapes.push(...lineShapes(line, axis.lines, x, y, colourOf(line)));
  drawMarks(layout, input, axis, y);
  if (!fontSize) return;

  drawForecast(layout, input, axis, y);
  const isLeft = axis === axes[0];
  const colour = axis.lines.length === 1 && lines.length > 1 ? colourOf(axis.lines[0]) : colours.text;
  const [inward, outward] = isLeft ? (['end', 'start'] as const) : (['start', 'end'] as const);
  const tickX = isLeft ? frame.left - fontSize / 2 : frame.right + fontSize / 2;
  labels.push({ text: axis.unit, x: isLeft ? 0 : width, y: top - fontSize, anchor: outward, colour });
  for (const { value, label } of axis.ticks) {
    labels.push({ text: label, x: tickX, y: y(value) + fontSize / 3, anchor: inward, colour });
    if (isLeft) shapes.push({ part: 'grid', path: level(value), stroke: colours.grid });
  }
}

/** Each has a scale of its own, since rain and irrigation rarely share a unit. The legend gives their sizes. */
function drawWater({ x, shapes }: GraphLayout, { water, colours }: GraphInput, { floor, bottom }: Panel): void {
  const wet = water.map((line) => ({ ...line, points: line.points.filter(({ value }) => value > 0) }));
  for (const line of wet) {
    const y = scaleLinear([0, Math.max(...line.points.map(({ value }) => value))], [bottom, floor + 2 * EDGE]);
    shapes.push(...barShapes(line, wet, x, y, waterColour(line, colours)));
  }
}

export function waterColour({ quantity }: Line, colours: GraphColours): string {
  return quantity === 'rain' ? colours.rain : colours.irrigation;
}

/** Everything to draw, as paths and labels. Two units share a panel; further ones stack on the same time axis. */
export function layOutGraph(given: GraphInput): GraphLayout {
  const { period, width, fontSize } = given;
  const lines = given.lines.map((line) => ({
    ...line,
    points: line.points.filter(({ ts, end }) => end >= period.from && ts < period.to),
  }));
  const input = { ...given, lines, water: fontSize ? given.water : [] };
  const panels = stackPanels(input);
  const frame = {
    left: gutterFor(panels, 0, fontSize),
    right: width - gutterFor(panels, 1, fontSize),
    top: panels[0].top,
    bottom: panels[panels.length - 1].bottom,
  };
  const layout: GraphLayout = {
    height: frame.bottom + EDGE + 1.5 * fontSize,
    frame,
    x: scaleLinear([period.from, endWithForecast(input)], [frame.left, frame.right]).clamp(true),
    shapes: [],
    labels: [],
    markers: [],
    markHandles: [],
  };
  if (fontSize) drawTimeAxis(layout, input, panels);
  drawEvents(layout, input);
  if (fontSize) drawCorrections(layout, input);
  drawWater(layout, input, panels[0]);
  for (const panel of panels) for (const axis of panel.axes) drawValueAxis(layout, input, axis, panel);
  layout.shapes.sort((a, b) => LAYERS.indexOf(a.part) - LAYERS.indexOf(b.part));
  return layout;
}

/** The markers that have room for an icon or a number of their own. */
export function spacedOut(markers: Marker[], spacing: number): Marker[] {
  const kept: Marker[] = [];
  for (const marker of markers) if (marker.left - (kept.at(-1)?.left ?? -Infinity) >= spacing) kept.push(marker);
  return kept;
}
