import { worstStatus } from '@/domain/devices/status';
import { boxAt, centreOf, spanOf, type Box } from '@/domain/layers/mercator';
import { formatHectares } from '@/domain/measures/format';

import { toCanvas, toWorld } from '../frame';
import { meanOf } from '../model/tally';
import { areaContains, type Area } from '../model/features';
import { shortened } from './chips';
import { colourOn } from './colours';
import { meanText } from './labels';
import type { LabelSpace } from './labelSpace';
import { FONTS, stroke, text, widthOf, type Pen } from './pen';
import type { DrawnArea } from './drawList';

/** In pixels. */
const SMALLEST_NAMED = 56;
/** Where a name is tried, from the edges in, as fractions of the area's height and of its width from the middle. */
const NAME_ROWS = [0.1, 0.14, 0.18, 0.22, 0.27, 0.33, 0.4, 0.47].flatMap((row) => [row, 1 - row]);
const NAME_SPOTS = [0, -0.2, 0.2].flatMap((column) => NAME_ROWS.map((row) => ({ column, row })));

function trace({ context, frame }: Pen, { box, polygons }: Area): void {
  const corner = toCanvas(frame, { x: box.left, y: box.top });
  context.beginPath();
  for (const ring of polygons.flat()) {
    let [lastX, lastY] = [NaN, NaN];
    for (const point of ring) {
      const x = corner.x + (point[0] - box.left) * frame.scale;
      const y = corner.y + (point[1] - box.top) * frame.scale;
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1) continue;
      if (point === ring[0]) context.moveTo(x, y);
      else context.lineTo(x, y);
      lastX = x;
      lastY = y;
    }
    context.closePath();
  }
}

export function drawArea(pen: Pen, { area, tally }: DrawnArea): void {
  const { context, colours, options } = pen;
  const mean = meanOf(tally);
  const measured = options.scale && mean !== null && colourOn(options.scale, mean);
  const status = options.scale ? null : worstStatus(tally);
  const colour = measured || (status ? colours[status] : colours.outline);
  trace(pen, area);
  context.fillStyle = colour + (measured ? '80' : options.live ? '1c' : '0a');
  context.fill('evenodd');
  if (options.selected?.id === area.id) return stroke(pen, { colour: colours.text, width: 3 });
  const dash = status === 'offline' ? [6, 4] : undefined;
  stroke(pen, { colour: status === 'ok' ? `${colour}99` : colour, width: status === 'alarm' ? 2.5 : 1.5, dash });
}

/** Writes the name wholly inside the area, with its size or mean where there is room. */
export function drawAreaName(pen: Pen, space: LabelSpace, { area, tally }: DrawnArea): Box | undefined {
  const { frame, colours, options } = pen;
  if (spanOf(area.box) * frame.scale < SMALLEST_NAMED) return undefined;
  const top = toCanvas(frame, { x: centreOf(area.box).x, y: area.box.top });
  const width = (area.box.right - area.box.left) * frame.scale;
  const height = (area.box.bottom - area.box.top) * frame.scale;
  const isInside = ({ left, right, top: y, bottom }: Box): boolean =>
    [left, right].every((x) => [y, bottom].every((row) => areaContains(area, toWorld(frame, { x, y: row }))));
  const name = shortened(area.name);
  for (const words of [`${name} · ${meanText(pen, tally) ?? formatHectares(area.hectares, options.units)}`, name]) {
    const halfWidth = widthOf(pen, words, FONTS.plain) / 2 + 2;
    const places = NAME_SPOTS.map(({ column, row }) =>
      boxAt({ x: top.x + column * width, y: top.y + row * height }, halfWidth, 7),
    );
    const box = space.claim(places, isInside);
    if (!box) continue;
    const onBusyBackground = options.scale !== null || options.layers.length > 0;
    if (onBusyBackground) text(pen, words, centreOf(box), FONTS.plain, colours.text, colours.plate);
    else text(pen, words, centreOf(box), FONTS.plain, `${colours.text}c4`);
    return box;
  }
  return undefined;
}
