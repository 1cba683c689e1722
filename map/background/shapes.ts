import type { Box } from '@/domain/layers/mercator';

import type { Colours } from '../draw/colours';
import type { Pen } from '../draw/pen';

/** A line of this many pixels, or without a width a fill. */
export interface ShapeStyle {
  colour: keyof Colours;
  width?: number;
}

/** Paints a tile's path, whose units run from 0 to `extent`, into its box on the canvas. */
export function paintShapes(pen: Pen, path: Path2D | undefined, box: Box, extent: number, style: ShapeStyle): void {
  if (!path) return;
  const { context, colours } = pen;
  const ratio = (box.right - box.left) / extent;
  context.save();
  context.transform(ratio, 0, 0, ratio, box.left, box.top);
  if (style.width) {
    context.strokeStyle = colours[style.colour];
    context.lineWidth = style.width / ratio;
    context.stroke(path);
  } else {
    context.fillStyle = colours[style.colour];
    context.fill(path);
  }
  context.restore();
}
