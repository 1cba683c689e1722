import { isEqual } from 'es-toolkit';

import type { Position } from '../devices/view';
import { lineGeometryOf, pathsOf } from '../lines/geometry';
import type { LineGeometry } from '../lines/schemas';
import { withThousands } from '../measures/format';
import { MAX_BOUNDARY_POINTS, type Boundary } from '../sites/schemas';
import { RowFault } from './cells';
import { checkLimit } from './limits';
import { middleOf } from './places';

type Point = [number, number];
type Ring = Point[];

export const OUT_OF_RANGE = 'Its coordinates are out of range';

/** What a feature holds, out of however many collections. */
export interface Parts {
  points: Point[];
  polygons: Ring[][];
  /** One that ends where it began is among the polygons too. */
  paths: Point[][];
  /** Kept even for one part, so that an export comes back as it was. */
  isMultiPolygon?: boolean;
}

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new RowFault('Its coordinates cannot be read');
  return value;
}

function pointOf(value: unknown): Point {
  const [lon, lat] = listOf(value).map((part) => (typeof part === 'string' && part ? Number(part) : part));
  if (typeof lon !== 'number' || typeof lat !== 'number' || Number.isNaN(lon + lat))
    throw new RowFault('Its coordinates cannot be read');
  if (Math.abs(lon) > 180 || Math.abs(lat) > 90) throw new RowFault(OUT_OF_RANGE);
  return [lon, lat];
}

function isClosed(ring: Ring): boolean {
  return isEqual(ring[0], ring.at(-1));
}

/** Takes unchecked GeoJSON. Heights are dropped, open rings closed, and a path that ends where it began is a boundary. */
export function partsOf(geometry: unknown, parts: Parts = { points: [], polygons: [], paths: [] }, depth = 1): Parts {
  checkLimit('levels of nesting', depth);
  const { type, coordinates, geometries } = (geometry ?? {}) as Record<string, unknown>;
  if (typeof type !== 'string') return parts;
  if (type === 'GeometryCollection') {
    for (const member of listOf(geometries)) partsOf(member, parts, depth + 1);
    return parts;
  }
  if (type === 'MultiPolygon') parts.isMultiPolygon = true;
  for (const member of type.startsWith('Multi') ? listOf(coordinates) : [coordinates]) {
    if (type.endsWith('Point')) parts.points.push(pointOf(member));
    else if (type.endsWith('Polygon')) {
      const rings = listOf(member)
        .map((ring) => listOf(ring).map(pointOf))
        .map((ring) => (isClosed(ring) ? ring : [...ring, ring[0]]));
      if (rings[0]?.length >= 4) parts.polygons.push(rings.filter((ring) => ring.length >= 4));
    } else {
      const line = listOf(member).map(pointOf);
      if (line.length >= 4 && isClosed(line)) parts.polygons.push([line]);
      if (line.length > 1) parts.paths.push(line);
    }
  }
  return parts;
}

export function pointCount({ polygons }: Parts): number {
  return polygons.flat().reduce((count, ring) => count + ring.length, 0);
}

export function boundaryOf(parts: Parts): Boundary | undefined {
  const { polygons } = parts;
  if (pointCount(parts) > MAX_BOUNDARY_POINTS)
    throw new RowFault(`Its boundary has more than ${withThousands(MAX_BOUNDARY_POINTS)} points`);
  if (polygons.length === 0) return undefined;
  return polygons.length === 1 && !parts.isMultiPolygon
    ? { type: 'Polygon', coordinates: polygons[0] }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** The feature's point, or else the middle of its boundary. */
export function positionOfParts({ points, polygons }: Parts): Position | undefined {
  if (points.length > 0) return { lon: points[0][0], lat: points[0][1] };
  const corners = polygons.flatMap(([outer]) => outer.slice(1));
  return corners.length > 0 ? middleOf(corners.map(([lon, lat]) => ({ lat, lon }))) : undefined;
}

const OUTLINE_CORNERS = 48;

function thinned(ring: Ring): Ring {
  const step = Math.ceil(ring.length / OUTLINE_CORNERS);
  return ring.filter((_point, index) => index % step === 0 || index === ring.length - 1);
}

/** Enough of a line to recognise it on the preview's small map. */
export function thinnedLine(line: LineGeometry): LineGeometry {
  return lineGeometryOf(pathsOf(line).map(thinned));
}

/** The same for a boundary. */
export function outlineOf(boundary: Boundary): Boundary {
  const polygons = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(thinned)) };
}
