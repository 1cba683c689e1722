import { boxAt, centreOf, extend, metresPerUnit, project, type Box, type Point } from '@/domain/layers/mercator';
import { formatHectares, formatNumber, withUnit } from '@/domain/measures/format';
import { convertValue } from '@/domain/measures/units';
import { hectaresOf } from '@/domain/sites/geometry';
import type { Circle } from '@/domain/sites/schemas';

import { toCanvas } from '../frame';
import { shapeOf, type LonLat, type Sketch } from '../protocol';
import { CHIP_HEIGHT, chipWidth, drawChip } from './chips';
import type { LabelSpace } from './labelSpace';
import { disc, FONTS, FULL_TURN, line, stroke, type Pen } from './pen';

export function drawTrail(pen: Pen): void {
  const { frame, colours, options } = pen;
  if (options.trail.length < 2) return;
  const points = options.trail.map(({ lat, lon }) => toCanvas(frame, project(lat, lon)));
  line(pen, points, { colour: colours.plate, width: 6 });
  line(pen, points, { colour: colours.info, width: 3 });
  disc(pen, points[0], 6, colours.info);
  disc(pen, points[0], 3, colours.plate);
}

/** A blue dot, in a circle as wide as the fix is uncertain. */
export function drawOwnPosition(pen: Pen): Box | undefined {
  const { frame, colours, options } = pen;
  if (!options.ownPosition) return undefined;
  const { lat, lon, accuracyM } = options.ownPosition;
  const at = toCanvas(frame, project(lat, lon));
  disc(pen, at, Math.max(17, ((accuracyM ?? 0) / metresPerUnit(lat)) * frame.scale), `${colours.info}33`);
  disc(pen, at, 8.5, '#ffffff');
  disc(pen, at, 6.5, colours.info);
  return boxAt(at, 10);
}

interface Size {
  at: Point;
  words: string;
}

function traceCircle({ context, frame, options: { units } }: Pen, { lat, lon, radius_m }: Circle): Size {
  const centre = toCanvas(frame, project(lat, lon));
  context.arc(centre.x, centre.y, (radius_m / metresPerUnit(lat)) * frame.scale, 0, FULL_TURN);
  const unit = units === 'us' ? 'ft' : 'm';
  const radius = withUnit(formatNumber(convertValue(radius_m, 'length', 'm', unit) ?? radius_m), unit);
  const size = formatHectares((Math.PI * radius_m ** 2) / 10_000, units);
  return { at: { x: centre.x, y: centre.y + 30 }, words: `${size} · radius ${radius}` };
}

function tracePolygons({ context, frame, options }: Pen, polygons: LonLat[][][]): Size | undefined {
  const rings = polygons.flat().map((ring) => ring.map(([lon, lat]) => toCanvas(frame, project(lat, lon))));
  for (const ring of rings) {
    ring.forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
    context.closePath();
  }
  const shape = shapeOf({ kind: 'polygon', polygons });
  if (!shape || !('geometry' in shape)) return undefined;
  const box = boxAt(rings[0][0]);
  for (const { x, y } of rings[0]) extend(box, x, y);
  return { at: centreOf(box), words: formatHectares(hectaresOf(shape.geometry), options.units) };
}

export function drawSketch(pen: Pen, space: LabelSpace, sketch: Sketch): void {
  const { context, colours } = pen;
  if (sketch.kind === 'line') {
    for (const path of sketch.paths) {
      const points = path.map(([lon, lat]) => toCanvas(pen.frame, project(lat, lon)));
      line(pen, points, { colour: colours.plate, width: 5.5 });
      stroke(pen, { colour: colours.accentText, width: 3 });
    }
    return;
  }
  context.beginPath();
  const size =
    sketch.kind === 'polygon' ? tracePolygons(pen, sketch.polygons) : sketch.circle && traceCircle(pen, sketch.circle);
  context.fillStyle = `${colours.accent}2e`;
  context.fill('evenodd');
  stroke(pen, { colour: colours.plate, width: 5 });
  stroke(pen, { colour: colours.accentText, width: 2.5 });
  if (!size) return;
  const chip = { words: size.words, font: FONTS.value, colour: colours.accentText };
  const box = boxAt(size.at, chipWidth(pen, chip) / 2, CHIP_HEIGHT / 2 + 2);
  space.reserve(box);
  drawChip(pen, chip, box);
}
