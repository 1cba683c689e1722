import { worstStatus } from '@/domain/devices/status';
import { boxAt, centreOf, type Box } from '@/domain/layers/mercator';
import { formatHectares } from '@/domain/measures/format';

import { toCanvas, toWorld } from '../frame';
import { areaContains, type Area } from '../model/features';
import { haloOf, shortened } from './chips';
import { measuredColour } from './colours';
import type { DrawnArea } from './drawList';
import type { LabelSpace } from './labelSpace';
import { onCanvas } from './paths';
import { FONTS, stroke, text, widthOf, type Pen } from './pen';

/** Where a name is tried, from the edges in, as fractions of the area's height and of its width from the middle. */
const NAME_ROWS = [0.1, 0.14, 0.18, 0.22, 0.27, 0.33, 0.4, 0.47].flatMap((row) => [row, 1 - row]);
const NAME_SPOTS = [0, -0.2, 0.2].flatMap((column) => NAME_ROWS.map((row) => ({ column, row })));
/** A name that fits nowhere inside may be this many times as wide as its area, and lie across its edge. */
const MOST_SPILL = 1.5;
const SPILL_SPOTS = [0.5, 0.3, 0.2, 0.12, 0.05, 0.7, 0.8, 0.88, 0.95].map((row) => ({ column: 0, row }));

function trace({ context, frame }: Pen, { box, polygons }: Area): void {
  context.beginPath();
  for (const ring of polygons.flat()) {
    onCanvas(frame, box, ring).forEach(({ x, y }, index) =>
      index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
    );
    context.closePath();
  }
}

export function drawArea(pen: Pen, { area, tally, reading }: DrawnArea): void {
  const { context, colours, options } = pen;
  const measured = measuredColour(options.scale, reading);
  const status = options.scale ? null : worstStatus(tally);
  const onImagery = options.layers.length > 0;
  const plain = onImagery ? colours.text : colours.outline;
  const colour = measured ?? (status ? colours[status] : plain);
  trace(pen, area);
  context.fillStyle = colour + (measured ? '80' : options.live ? '1c' : '0a');
  context.fill('evenodd');
  // A photo can have any colour, so there the outline gets an edge that it stands out from.
  if (onImagery) stroke(pen, { colour: colours.plate, width: 5 });
  if (options.selected?.id === area.id) return stroke(pen, { colour: colours.text, width: 3 });
  stroke(pen, {
    colour: status === 'ok' && !onImagery ? `${colour}99` : colour,
    width: status === 'alarm' || onImagery ? 2.5 : 1.5,
    dash: status === 'offline' ? [6, 4] : undefined,
  });
}

/** Writes the name inside the area, with its size or its worst value where there is room. */
export function drawAreaName(pen: Pen, space: LabelSpace, { area, reading }: DrawnArea): Box | undefined {
  const { frame, colours, options } = pen;
  const top = toCanvas(frame, { x: centreOf(area.box).x, y: area.box.top });
  const width = (area.box.right - area.box.left) * frame.scale;
  const height = (area.box.bottom - area.box.top) * frame.scale;
  const isInside = ({ left, right, top: y, bottom }: Box): boolean =>
    [left, right].every((x) => [y, bottom].every((row) => areaContains(area, toWorld(frame, { x, y: row }))));
  const isCentredInside = (box: Box): boolean => areaContains(area, toWorld(frame, centreOf(box)));
  const name = shortened(area.name);
  const figure = reading?.label?.text || formatHectares(area.hectares, options.units);
  for (const { words, spots, widest, suits } of [
    { words: `${name} · ${figure}`, spots: NAME_SPOTS, widest: width, suits: isInside },
    { words: name, spots: NAME_SPOTS, widest: width, suits: isInside },
    { words: name, spots: SPILL_SPOTS, widest: width * MOST_SPILL, suits: isCentredInside },
  ]) {
    const halfWidth = widthOf(pen, words, FONTS.name) / 2 + 2;
    if (2 * halfWidth > widest) continue;
    const places = spots.map(({ column, row }) =>
      boxAt({ x: top.x + column * width, y: top.y + row * height }, halfWidth, 6),
    );
    const box = space.claim(places, suits);
    if (!box) continue;
    const halo = haloOf(pen);
    if (halo === colours.land) text(pen, words, centreOf(box), FONTS.name, `${colours.text}d9`);
    else text(pen, words, centreOf(box), FONTS.name, colours.text, halo);
    return box;
  }
  return undefined;
}
