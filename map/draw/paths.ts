import type { Box, Point } from '@/domain/layers/mercator';

import { toCanvas, type Frame } from '../frame';

/** A ring or a path of the shape in `box`, on the canvas, without the points that are within a pixel of the last. */
export function onCanvas(frame: Frame, box: Box, path: number[][]): Point[] {
  const corner = toCanvas(frame, { x: box.left, y: box.top });
  const points: Point[] = [];
  let last = { x: NaN, y: NaN };
  for (const point of path) {
    const x = corner.x + (point[0] - box.left) * frame.scale;
    const y = corner.y + (point[1] - box.top) * frame.scale;
    if (Math.abs(x - last.x) + Math.abs(y - last.y) < 1) continue;
    last = { x, y };
    points.push(last);
  }
  return points;
}
