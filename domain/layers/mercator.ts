// Web Mercator, with the world one unit wide. An x outside 0 to 1 is in a neighbouring copy.

import type { Position } from '../devices/view';

export const TILE_SIZE = 256;
export const MAX_ZOOM = 21;
const EQUATOR_METRES = 40_075_017;
const RADIANS = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function project(lat: number, lon: number): Point {
  const y = 0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI);
  return { x: lon / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

/** To seven decimals, which is about a centimetre. */
export function unproject({ x, y }: Point): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
  const lon = (x - Math.floor(x) - 0.5) * 360;
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

/** The width of the world in pixels. */
export function scaleAt(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which a distance takes so many pixels. */
export function zoomFor(distance: number, pixels: number): number {
  return Math.log2(pixels / distance / TILE_SIZE);
}

export function metresPerUnit(lat: number): number {
  return EQUATOR_METRES * Math.cos(lat * RADIANS);
}

/** The same meridian as `x`, in the copy of the world that is nearest to `reference`. */
export function nearestCopy(x: number, reference: number): number {
  return x - Math.round(x - reference);
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function boxAt({ x, y }: Point, halfWidth = 0, halfHeight = halfWidth): Box {
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function extend(box: Box, x: number, y: number): void {
  if (x < box.left) box.left = x;
  if (x > box.right) box.right = x;
  if (y < box.top) box.top = y;
  if (y > box.bottom) box.bottom = y;
}

export function grown({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function centreOf(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function spanOf(box: Box): number {
  return Math.max(box.right - box.left, box.bottom - box.top);
}

export function overlaps(a: Box, b: Box): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function encloses(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left && inner.right <= outer.right && inner.top >= outer.top && inner.bottom <= outer.bottom
  );
}

export function overlapsAnyCopy(a: Box, b: Box): boolean {
  return a.top <= b.bottom && b.top <= a.bottom && Math.ceil(b.left - a.right) <= b.right - a.left;
}

/** The narrowest box around these, which crosses 180° when that is the short way round. */
export function boxAround(boxes: Box[]): Box | null {
  if (boxes.length === 0) return null;
  const sorted = boxes
    .map((box) => ({ ...box, left: box.left - Math.floor(box.left), right: box.right - Math.floor(box.left) }))
    .sort((a, b) => a.left - b.left);
  const around = { ...sorted[0] };
  for (const box of sorted) {
    extend(around, box.left, box.top);
    extend(around, box.right, box.bottom);
  }
  // The box is what remains of the world without the widest gap.
  let reached = around.right - 1;
  let widestGap = 0;
  for (const box of sorted) {
    if (box.left - reached > widestGap) {
      widestGap = box.left - reached;
      around.left = box.left;
      around.right = Math.max(box.left, reached + 1);
    }
    reached = Math.max(reached, box.right);
  }
  return around;
}
