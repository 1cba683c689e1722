import { area as squareMetresOf } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { circle as circleAround } from '@turf/circle';
import { round, sortBy } from 'es-toolkit';

import type { Position } from '../devices/view';
import type { Area, Boundary, Circle } from './schemas';

const SQUARE_METRES_IN_A_HECTARE = 10_000;
const CIRCLE_CORNERS = 96;

/** Holes are taken off, and parts added up. */
export function hectaresOf(boundary: Boundary): number {
  return squareMetresOf(boundary) / SQUARE_METRES_IN_A_HECTARE;
}

export function circleBoundary({ lat, lon, radius_m: radius }: Circle): Boundary {
  const [ring] = circleAround([lon, lat], radius, { steps: CIRCLE_CORNERS, units: 'meters' }).geometry.coordinates;
  return { type: 'Polygon', coordinates: [ring.map(([x, y]) => [round(x, 7), round(y, 7)])] };
}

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
export function areaFinder<Item extends Pick<Area, 'id' | 'geometry' | 'hectares'>>(
  areas: readonly Item[],
): (position: Position) => Item | undefined {
  const boxed = sortBy(areas, ['hectares', 'id']).map((area) => ({ area, box: bbox(area.geometry) }));
  const south = boxed.reduce((least, { box }) => Math.min(least, box[1]), 90);
  const north = boxed.reduce((most, { box }) => Math.max(most, box[3]), -90);
  const bandCount = Math.ceil(Math.sqrt(boxed.length));
  const bandOf = (lat: number): number => Math.floor(((lat - south) / (north - south || 1)) * bandCount);
  const bands: (typeof boxed | undefined)[] = [];
  for (const entry of boxed) {
    for (let band = bandOf(entry.box[1]); band <= bandOf(entry.box[3]); band++) (bands[band] ??= []).push(entry);
  }
  return ({ lat, lon }) =>
    bands[bandOf(lat)]?.find(
      ({ area, box }) =>
        lon >= box[0] &&
        lon <= box[2] &&
        lat >= box[1] &&
        lat <= box[3] &&
        booleanPointInPolygon([lon, lat], area.geometry),
    )?.area;
}
