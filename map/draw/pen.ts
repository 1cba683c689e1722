import type { Point } from '@/domain/layers/mercator';

import type { Frame } from '../frame';
import type { MapOptions } from '../protocol';
import type { Colours } from './colours';

/** SVG paths on a 24-unit square, by Material Design Icons name. The build fills this in. */
declare const ICON_PATHS: Record<string, string>;

/** What every drawing function is handed. */
export interface Pen {
  context: OffscreenCanvasRenderingContext2D;
  frame: Frame;
  colours: Colours;
  options: MapOptions;
}

export const FONTS = {
  plain: '400 12px Inter, sans-serif',
  name: '600 12px Inter, sans-serif',
  value: '700 12px "Space Mono", Inter, monospace',
} as const;

export const FULL_TURN = 2 * Math.PI;

export function disc({ context }: Pen, { x, y }: Point, radius: number, colour: string): void {
  context.beginPath();
  context.arc(x, y, radius, 0, FULL_TURN);
  context.fillStyle = colour;
  context.fill();
}

export interface Stroke {
  colour: string;
  width: number;
  dash?: number[];
}

/** Strokes the current path. */
export function stroke({ context }: Pen, { colour, width, dash }: Stroke): void {
  context.strokeStyle = colour;
  context.lineWidth = width;
  if (dash) context.setLineDash(dash);
  context.stroke();
  if (dash) context.setLineDash([]);
}

/** `from` and `to` are fractions of a turn, clockwise from the top. */
export function ring(pen: Pen, { x, y }: Point, radius: number, style: Stroke, from = 0, to = 1): void {
  pen.context.beginPath();
  pen.context.arc(x, y, radius, (from - 0.25) * FULL_TURN, (to - 0.25) * FULL_TURN);
  stroke(pen, style);
}

export function line(pen: Pen, points: Point[], style: Stroke): void {
  pen.context.beginPath();
  for (const { x, y } of points) pen.context.lineTo(x, y);
  stroke(pen, style);
}

const icons: Record<string, Path2D> = {};

export function icon({ context }: Pen, name: string, { x, y }: Point, size: number, colour: string): void {
  context.save();
  context.transform(size / 24, 0, 0, size / 24, x - size / 2, y - size / 2);
  context.fillStyle = colour;
  icons[name] ??= new Path2D(ICON_PATHS[name]);
  context.fill(icons[name]);
  context.restore();
}

/** Centred on the point. A halo keeps it readable without a plate. */
export function text({ context }: Pen, words: string, at: Point, font: string, colour: string, halo?: string): void {
  const baseline = at.y + 4.3;
  context.font = font;
  context.textAlign = 'center';
  if (halo) {
    context.strokeStyle = halo;
    context.lineWidth = 4;
    context.strokeText(words, at.x, baseline);
  }
  context.fillStyle = colour;
  context.fillText(words, at.x, baseline);
}

export function widthOf({ context }: Pen, words: string, font: string): number {
  context.font = font;
  return context.measureText(words).width;
}
