import { area as squareMetresOf } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { circle as circleAround } from '@turf/circle';
import { meanBy, round, sortBy, sumBy } from 'es-toolkit';

import type { Position } from '../devices/view';
import type { Area, Boundary, Circle } from './schemas';

const SQUARE_METRES_IN_A_HECTARE = 10_000;
const CIRCLE_CORNERS = 96;
const CORNERS_TRIED = 8;
const INSET = 0.02;

/** Holes are taken off, and parts added up. */
export function hectaresOf(boundary: Boundary): number {
  return squareMetresOf(boundary) / SQUARE_METRES_IN_A_HECTARE;
}

function circleBoundary({ lat, lon, radius_m: radius }: Circle): Boundary {
  const [ring] = circleAround([lon, lat], radius, { steps: CIRCLE_CORNERS, units: 'meters' }).geometry.coordinates;
  return { type: 'Polygon', coordinates: [ring.map(([x, y]) => [round(x, 7), round(y, 7)])] };
}

type Outline = Pick<Area, 'id' | 'geometry' | 'hectares'>;
export type Shape = Pick<Area, 'geometry' | 'circle' | 'hectares'>;

/** What an area stores of a circle, or else of a boundary. Undefined when given neither. */
export function shapeOf({ geometry, circle }: Partial<Pick<Area, 'geometry' | 'circle'>>): Shape | undefined {
  if (!circle) return geometry && { geometry, circle: null, hectares: hectaresOf(geometry) };
  const hectares = (Math.PI * circle.radius_m ** 2) / SQUARE_METRES_IN_A_HECTARE;
  return { geometry: circleBoundary(circle), circle, hectares };
}

/**
 * Builds the search for the area that a point stands in. Where areas overlap, the smallest wins.
 * Areas are sorted into bands of latitude, so that thousands of them are not each tried for every device.
 */
export function areaFinder<Item extends Outline>(
  areas: readonly Item[],
): (position: Position, accepts?: (area: Item) => boolean) => Item | undefined {
  const boxed = sortBy(areas, ['hectares', 'id']).map((area) => ({ area, box: bbox(area.geometry) }));
  const south = boxed.reduce((least, { box }) => Math.min(least, box[1]), 90);
  const north = boxed.reduce((most, { box }) => Math.max(most, box[3]), -90);
  const bandCount = Math.ceil(Math.sqrt(boxed.length));
  const bandOf = (lat: number): number => Math.floor(((lat - south) / (north - south || 1)) * bandCount);
  const bands: (typeof boxed | undefined)[] = [];
  for (const entry of boxed) {
    for (let band = bandOf(entry.box[1]); band <= bandOf(entry.box[3]); band++) (bands[band] ??= []).push(entry);
  }
  return ({ lat, lon }, accepts) =>
    bands[bandOf(lat)]?.find(
      ({ area, box }) =>
        lon >= box[0] &&
        lon <= box[2] &&
        lat >= box[1] &&
        lat <= box[3] &&
        (accepts?.(area) ?? true) &&
        booleanPointInPolygon([lon, lat], area.geometry),
    )?.area;
}

/** Some corners of each part, moved a little inward, since a fence that two boundaries share is never drawn alike. */
function innerCorners(boundary: Boundary): Position[] {
  return (boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates).flatMap(([ring]) => {
    const step = Math.ceil(ring.length / CORNERS_TRIED);
    const corners = ring.slice(1).filter((_corner, index) => index % step === 0);
    const [middleLon, middleLat] = [0, 1].map((axis) => meanBy(corners, (corner) => corner[axis]));
    return corners.map(([lon, lat]) => ({
      lon: lon + (middleLon - lon) * INSET,
      lat: lat + (middleLat - lat) * INSET,
    }));
  });
}

/** An area that lies within a larger one, as a pivot in its field or a field in the farm's boundary, adds nothing. */
export function hectaresTogether(areas: readonly Outline[]): number {
  const areaAt = areaFinder(areas);
  return sumBy(areas, ({ id, geometry, hectares }) => {
    const isLarger = (other: Outline): boolean =>
      other.hectares > hectares || (other.hectares === hectares && other.id > id);
    const [first, ...others] = innerCorners(geometry);
    const holder = areaAt(
      first,
      (other) => isLarger(other) && others.every(({ lon, lat }) => booleanPointInPolygon([lon, lat], other.geometry)),
    );
    return holder ? 0 : hectares;
  });
}
