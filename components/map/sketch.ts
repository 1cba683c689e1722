import type { Area, Boundary, Circle } from '@/domain/sites/schemas';
import type { Sketch } from '@/map/protocol';

export function emptySketch(kind: Sketch['kind']): Sketch {
  return kind === 'circle' ? { kind, circle: null } : { kind, polygons: [[[]]] };
}

export function sketchOf({ geometry, circle }: Pick<Area, 'geometry' | 'circle'>): Sketch {
  if (circle) return { kind: 'circle', circle };
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return { kind: 'polygon', polygons: polygons.map((rings) => rings.map((ring) => ring.slice(0, -1))) };
}

/** What to save of a sketch. Null until it encloses something. */
export function shapeOf(sketch: Sketch): { circle: Circle } | { geometry: Boundary } | null {
  if (sketch.kind === 'circle') return sketch.circle && { circle: sketch.circle };
  if (sketch.polygons.flat().some((ring) => ring.length < 3)) return null;
  const closed = sketch.polygons.map((rings) => rings.map((ring) => [...ring, ring[0]]));
  return {
    geometry:
      closed.length === 1 ? { type: 'Polygon', coordinates: closed[0] } : { type: 'MultiPolygon', coordinates: closed },
  };
}
