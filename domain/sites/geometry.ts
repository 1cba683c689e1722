import { area as squareMetresOf } from '@turf/area';
import { bbox } from '@turf/bbox';
import { circle as circleAround } from '@turf/circle';
import { round, sortBy, sumBy } from 'es-toolkit';

import type { Position } from '../devices/view';
import { isWithin } from './containment';
import type { Area, Boundary, Circle } from './schemas';
import { forEachCrossing, spansInside, stripsOver, type Ring } from './strips';

const SQUARE_METRES_IN_A_HECTARE = 10_000;
const CIRCLE_CORNERS = 96;
const METRES_IN_A_DEGREE = 111_195.08;
const STRIPS_TO_NOTICE = 32;
const STRIPS_TO_MEASURE = 1000;

export function polygonsOf(boundary: Boundary): Ring[][] {
  return boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
}

/** Where a ring crosses itself, the formula for its size takes one loop from the other. This is what that loses. */
function squareMetresLost(ring: Ring, stripCount: number): number {
  const strips = stripsOver(
    [ring],
    ring.map(([, lat]) => lat),
    stripCount,
  );
  const weights = strips.middles.map(
    (lat, strip) => strips.heights[strip] * Math.cos((lat * Math.PI) / 180) * METRES_IN_A_DEGREE ** 2,
  );
  const enclosed = sumBy(spansInside([ring], strips), ({ strip, west, east }) => (east - west) * weights[strip]);
  let signed = 0;
  forEachCrossing(ring, strips, (strip, lon, direction) => {
    signed += direction * (lon - ring[0][0]) * weights[strip];
  });
  const lost = enclosed - Math.abs(signed);
  return Math.abs(lost) > 1e-6 * enclosed ? lost : 0;
}

function ringCrossesItself(ring: Ring): boolean {
  return squareMetresLost(ring, STRIPS_TO_NOTICE) !== 0;
}

/** A loop too small to alter the size can go unnoticed. */
export function crossesItself(boundary: Boundary): boolean {
  return polygonsOf(boundary).flat().some(ringCrossesItself);
}

function hectaresWithin(ring: Ring): number {
  const lost = ringCrossesItself(ring) ? squareMetresLost(ring, STRIPS_TO_MEASURE) : 0;
  return (squareMetresOf({ type: 'Polygon', coordinates: [ring] }) + lost) / SQUARE_METRES_IN_A_HECTARE;
}

/** The ground that a boundary encloses: all its parts and loops, less its holes. */
export function hectaresOf(boundary: Boundary): number {
  return hectaresTogether(
    polygonsOf(boundary).map((rings) => ({
      geometry: { type: 'Polygon', coordinates: rings },
      hectares: hectaresWithin(rings[0]) - sumBy(rings.slice(1), hectaresWithin),
    })),
  );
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
    for (let band = bandOf(entry.box[1]); band <= bandOf(entry.box[3]); band++) {
      bands[band] ??= [];
      bands[band]?.push(entry);
    }
  }
  return ({ lat, lon }, accepts) =>
    bands[bandOf(lat)]?.find(
      ({ area, box }) =>
        lon >= box[0] &&
        lon <= box[2] &&
        lat >= box[1] &&
        lat <= box[3] &&
        (accepts?.(area) ?? true) &&
        isWithin(area.geometry, { lat, lon }),
    )?.area;
}

/** Ground that several areas cover counts once, as where a pivot lies in its field or two fields overlap. */
export function hectaresTogether(areas: readonly Pick<Area, 'geometry' | 'hectares'>[]): number {
  if (areas.length < 2) return areas[0]?.hectares ?? 0;
  const polygons = areas.map(({ geometry }) => polygonsOf(geometry));
  const ends = polygons.flat().flatMap((coordinates) => {
    const [, south, , north] = bbox({ type: 'Polygon', coordinates });
    return [south, north];
  });
  const strips = stripsOver(polygons.flat(2), ends, STRIPS_TO_MEASURE);
  const shares = areas.map(({ hectares }) => ({ hectares, whole: 0, counted: 0 }));
  const rows = strips.middles.map((): { west: number; east: number; area: number }[] => []);
  polygons.forEach((parts, area) => {
    for (const { strip, west, east } of parts.flatMap((part) => spansInside(part, strips)))
      rows[strip].push({ west, east, area });
  });
  rows.forEach((spans, strip) => {
    let reached = -Infinity;
    for (const { west, east, area } of spans.sort((a, b) => a.west - b.west || b.east - a.east)) {
      shares[area].whole += (east - west) * strips.heights[strip];
      shares[area].counted += Math.max(0, east - Math.max(west, reached)) * strips.heights[strip];
      reached = Math.max(reached, east);
    }
  });
  return sumBy(shares, ({ hectares, whole, counted }) => (whole > 0 ? hectares * (counted / whole) : hectares));
}
