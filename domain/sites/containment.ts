import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { sumBy } from 'es-toolkit';
import type { MultiPolygon, Position as Corner } from 'geojson';

import type { Position } from '../devices/view';
import type { Boundary } from './schemas';

/** So few corners are quickly tried one by one. */
const FEW_CORNERS = 128;
/** Long edges lie in many cells. All cells together hold at most about this many times the boundary's corners. */
const MOST_COPIES = 32;

/** A box, and a shape that is the same as the boundary within it and as simple as can be outside. */
interface Cell {
  box: number[];
  depth: number;
  shape: MultiPolygon;
  corners: number;
  halves: (Cell | undefined)[];
}

const wholeCells = new WeakMap<Boundary, Cell>();

function cellOf(box: number[], depth: number, coordinates: Corner[][][]): Cell {
  const corners = sumBy(coordinates, (rings) => sumBy(rings, (ring) => ring.length));
  return { box, depth, shape: { type: 'MultiPolygon', coordinates }, corners, halves: [] };
}

/** Of each run of corners on the far side of a line, only the first and last matter to the near side. */
function shorten(ring: Corner[], isFar: (corner: Corner) => boolean): Corner[] {
  const far = ring.map(isFar);
  const last = ring.length - 1;
  return ring.filter(
    (_corner, index) => index === 0 || index === last || !(far[index - 1] && far[index] && far[index + 1]),
  );
}

function halfAround(cell: Cell, point: Corner): Cell {
  const axis = cell.depth % 2;
  const middle = (cell.box[axis] + cell.box[axis + 2]) / 2;
  const isUpper = point[axis] >= middle;
  const known = cell.halves[Number(isUpper)];
  if (known) return known;

  const isFar = (corner: Corner): boolean => (isUpper ? corner[axis] < middle : corner[axis] > middle);
  const parts = cell.shape.coordinates
    .filter(([outline]) => !outline.every(isFar))
    .map((rings) => rings.filter((ring) => !ring.every(isFar)).map((ring) => shorten(ring, isFar)));
  const box = [...cell.box];
  box[isUpper ? axis : axis + 2] = middle;
  const half = cellOf(box, cell.depth + 1, parts);
  cell.halves[Number(isUpper)] = half;
  return half;
}

/** The edge counts as inside. A detailed boundary is cut into cells as it is asked, so each point meets few corners. */
export function isWithin(boundary: Boundary, { lon, lat }: Position): boolean {
  let cell = wholeCells.get(boundary);
  if (!cell) {
    cell = cellOf(bbox(boundary), 0, boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates);
    wholeCells.set(boundary, cell);
  }
  const point = [lon, lat];
  const mostCorners = MOST_COPIES * cell.corners;
  while (cell.corners > FEW_CORNERS && cell.corners * 2 ** cell.depth < mostCorners) cell = halfAround(cell, point);
  return booleanPointInPolygon(point, cell.shape);
}
