import { sortBy } from 'es-toolkit';

import {
  boxAt,
  centreOf,
  distance,
  encloses,
  extend,
  grown,
  overlaps,
  type Box,
  type Point,
} from '@/domain/layers/mercator';
import type { LineKind } from '@/domain/lines/kinds';

import type { Line } from '../model/features';
import { haloOf, shortened } from './chips';
import type { Colours } from './colours';
import type { LabelSpace } from './labelSpace';
import { onCanvas } from './paths';
import { FONTS, stroke, text, widthOf, type Pen } from './pen';

const STYLES: Record<LineKind, { colour: keyof Colours; nameColour?: keyof Colours; width: number; dash?: number[] }> =
  {
    track: { colour: 'track', width: 2.25, dash: [7, 4] },
    pipe: { colour: 'info', width: 1.5 },
    channel: { colour: 'channel', width: 3 },
    fence: { colour: 'muted', width: 1.25, dash: [2, 3] },
    creek: { colour: 'creek', nameColour: 'waterName', width: 3.5 },
  };

/** How far a name's middle is from its line, in pixels. */
const NAME_OFFSET = 10;
const MOST_PLACES_TRIED = 12;

export function drawLine(pen: Pen, { id, lineKind, box, paths }: Line): void {
  const { context, frame, colours, options } = pen;
  const { colour, width, dash } = STYLES[lineKind];
  context.beginPath();
  for (const points of paths.map((path) => onCanvas(frame, box, path))) {
    points.forEach(({ x, y }, index) => {
      const side = boxAt(points[index - 1] ?? points[0]);
      extend(side, x, y);
      // Dashes cost time even where they cannot be seen.
      if (index > 0 && overlaps(side, frame.canvas)) context.lineTo(x, y);
      else context.moveTo(x, y);
    });
  }
  if (options.selected?.id === id) stroke(pen, { colour: `${colours.text}59`, width: width + 8 });
  if (options.layers.length > 0) stroke(pen, { colour: colours.plate, width: width + 2.5 });
  stroke(pen, { colour: colours[colour], width, dash });
}

/** Places along a path where it runs on for at least `length`, each with its slope. */
function stretchesOf(points: Point[], length: number): (Point & { angle: number })[] {
  const stretches = [];
  let [from] = points;
  for (const to of points) {
    const count = Math.min(Math.floor(distance(from, to) / length), 200);
    if (count === 0) continue;
    const angle = Math.atan((to.y - from.y) / (to.x - from.x));
    for (let part = 0.5; part < count; part++)
      stretches.push({
        x: from.x + ((to.x - from.x) * part) / count,
        y: from.y + ((to.y - from.y) * part) / count,
        angle,
      });
    from = to;
  }
  return stretches;
}

/** Writes the name along the line, as near to the middle of the view as there is room. */
export function drawLineName(pen: Pen, space: LabelSpace, line: Line): Box | undefined {
  const { context, frame, colours } = pen;
  const { colour, nameColour = colour } = STYLES[line.lineKind];
  const name = shortened(line.name);
  const width = widthOf(pen, name, FONTS.plain);
  const inView = line.paths
    .flatMap((path) => stretchesOf(onCanvas(frame, line.box, path), width))
    .filter((stretch) => encloses(frame.canvas, boxAt(stretch)));
  const nearestFirst = sortBy(inView, [(stretch) => distance(stretch, centreOf(frame.canvas))]);
  for (const { x, y, angle } of nearestFirst.slice(0, MOST_PLACES_TRIED)) {
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    const centre = { x: x + sin * NAME_OFFSET, y: y - cos * NAME_OFFSET };
    const box = space.claim([grown(boxAt(centre, (cos * width) / 2, (Math.abs(sin) * width) / 2), 6)]);
    if (!box) continue;
    context.save();
    context.translate(centre.x, centre.y);
    context.rotate(angle);
    text(pen, name, { x: 0, y: 0 }, FONTS.plain, colours[nameColour], haloOf(pen));
    context.restore();
    return box;
  }
  return undefined;
}
