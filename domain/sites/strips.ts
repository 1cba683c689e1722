// Ground that outlines cover twice is measured along thin east-west strips. Clipping the polygons would be exact, but
// takes quadratic time on a tangle, and a boundary can have 100,000 points.

import { range, sumBy, uniq } from 'es-toolkit';

export type Ring = [lon: number, lat: number][];

export interface Strips {
  /** The latitude along the middle of each, from south to north. */
  middles: number[];
  heights: number[];
}

/** A tangled outline gets fewer strips, so that the work stays within this many crossings. */
const MOST_CROSSINGS = 500_000;

function stripsBetween(latitudes: number[], count: number): Strips {
  const step = Math.ceil(latitudes.length / count);
  const edges = latitudes.filter((_lat, index) => index % step === 0 || index === latitudes.length - 1);
  const parts = Math.ceil(count / edges.length);
  const strips: Strips = { middles: [], heights: [] };
  for (let index = 1; index < edges.length; index++) {
    const height = (edges[index] - edges[index - 1]) / parts;
    for (const part of range(parts)) {
      strips.middles.push(edges[index - 1] + (part + 0.5) * height);
      strips.heights.push(height);
    }
  }
  return strips;
}

/** For each corner, the first strip to its north. */
function stripIndexes(ring: Ring, { middles }: Strips): number[] {
  return ring.map(([, lat]) => {
    let [low, high] = [0, middles.length];
    while (low < high) {
      const half = (low + high) >> 1;
      if (middles[half] < lat) low = half + 1;
      else high = half;
    }
    return low;
  });
}

/** About `count` strips over these rings. Where it can, it ends them at the latitudes given, which makes them exact. */
export function stripsOver(rings: Ring[], latitudes: number[], count: number): Strips {
  const sorted = uniq([...Float64Array.from(latitudes).sort()]);
  const strips = stripsBetween(sorted, count);
  const crossings = sumBy(rings, (ring) =>
    stripIndexes(ring, strips).reduce((sum, strip, index, all) => sum + Math.abs(strip - (all[index - 1] ?? strip)), 0),
  );
  return crossings > MOST_CROSSINGS ? stripsBetween(sorted, Math.ceil((count * MOST_CROSSINGS) / crossings)) : strips;
}

/** Visits each place where a side of the ring crosses the middle of a strip. `direction` is 1 going north, else -1. */
export function forEachCrossing(
  ring: Ring,
  strips: Strips,
  visit: (strip: number, lon: number, direction: number) => void,
): void {
  const indexes = stripIndexes(ring, strips);
  for (let corner = 1; corner < ring.length; corner++) {
    const [from, to] = [ring[corner - 1], ring[corner]];
    const slope = (to[0] - from[0]) / (to[1] - from[1]);
    const end = Math.max(indexes[corner - 1], indexes[corner]);
    for (let strip = Math.min(indexes[corner - 1], indexes[corner]); strip < end; strip++)
      visit(strip, from[0] + slope * (strips.middles[strip] - from[1]), Math.sign(to[1] - from[1]));
  }
}

export interface Span {
  strip: number;
  west: number;
  east: number;
}

/** The stretches of each strip that lie inside a polygon, as the map fills it. */
export function spansInside(polygon: Ring[], strips: Strips): Span[] {
  const crossings = new Map<number, number[]>();
  for (const ring of polygon) {
    forEachCrossing(ring, strips, (strip, lon) => {
      if (!crossings.has(strip)) crossings.set(strip, []);
      crossings.get(strip)?.push(lon);
    });
  }
  const spans: Span[] = [];
  for (const [strip, lons] of crossings) {
    lons.sort((a, b) => a - b);
    for (let index = 0; index < lons.length; index += 2)
      spans.push({ strip, west: lons[index], east: lons[index + 1] });
  }
  return spans;
}
