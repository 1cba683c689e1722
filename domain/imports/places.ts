import { round, sortBy } from 'es-toolkit';

import type { Position } from '../devices/view';
import { NEAREST_WITHIN_KM } from './fields';

const RADIANS = Math.PI / 180;
const KM_IN_A_DEGREE = 111.2;
const FARTHEST_FROM_MIDDLE_KM = 5;

/** As on a flat map, which is close enough to tell near from far. It holds across 180°. */
function kilometresBetween(from: Position, to: Position): number {
  const east = ((to.lon - from.lon + 540) % 360) - 180;
  return KM_IN_A_DEGREE * Math.hypot(to.lat - from.lat, east * Math.cos(from.lat * RADIANS));
}

export function areNear(one: Position, other: Position): boolean {
  return kilometresBetween(one, other) <= NEAREST_WITHIN_KM;
}

export type Extent = [west: number, south: number, east: number, north: number];

/** Whether at least half of the smaller lies in the other. The extents of neighbouring fields overlap a little. */
export function mostlyOverlap(one: Extent, other: Extent): boolean {
  const sizeOf = ([west, south, east, north]: number[]): number =>
    Math.max(0, east - west) * Math.max(0, north - south);
  const common = one.map((edge, side) => (side < 2 ? Math.max(edge, other[side]) : Math.min(edge, other[side])));
  return sizeOf(common) >= Math.min(sizeOf(one), sizeOf(other)) / 2;
}

function firstNorthOf(sorted: Position[], lat: number): number {
  let [start, end] = [0, sorted.length];
  while (start < end) {
    const middle = (start + end) >> 1;
    if (sorted[middle].lat < lat) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Finds the places within an extent, without trying them all. */
export function extentFinder<Place extends Position>(places: Place[]): (extent: Extent) => Place[] {
  const sorted = sortBy(places, ['lat']);
  return ([west, south, east, north]) =>
    sorted
      .slice(firstNorthOf(sorted, south), firstNorthOf(sorted, north))
      .filter(({ lon }) => lon >= west && lon <= east);
}

/** Searches outwards by latitude, so that thousands of rows do not each try thousands of sites. */
export function nearestFinder<Place extends Position>(
  places: Place[],
  withinKm = Infinity,
): (to: Position) => Place | undefined {
  const sorted = sortBy(places, ['lat']);
  return (to) => {
    const start = firstNorthOf(sorted, to.lat);
    let nearest: Place | undefined;
    let least = withinKm;
    for (const step of [1, -1]) {
      for (let index = step > 0 ? start : start - 1; sorted[index]; index += step) {
        if (Math.abs(sorted[index].lat - to.lat) * KM_IN_A_DEGREE >= least) break;
        const distance = kilometresBetween(to, sorted[index]);
        if (distance < least) [nearest, least] = [sorted[index], distance];
      }
    }
    return nearest;
  };
}

/** Longitudes are averaged as directions, so that the middle of Fiji is not in Africa. */
export function middleOf(positions: Position[]): Position {
  const sum = (part: (position: Position) => number): number =>
    positions.reduce((total, position) => total + part(position), 0);
  const lon =
    Math.atan2(
      sum(({ lon }) => Math.sin(lon * RADIANS)),
      sum(({ lon }) => Math.cos(lon * RADIANS)),
    ) / RADIANS;
  return { lat: round(sum(({ lat }) => lat) / positions.length, 6), lon: round(lon, 6) };
}

/** Where to put a new site: amid its things or, when they are scattered, at the one nearest their middle. */
export function sitePositionFor(positions: Position[]): Position {
  const middle = middleOf(positions);
  const nearest = nearestFinder(positions)(middle) ?? middle;
  return kilometresBetween(middle, nearest) <= FARTHEST_FROM_MIDDLE_KM
    ? middle
    : { lat: nearest.lat, lon: nearest.lon };
}
