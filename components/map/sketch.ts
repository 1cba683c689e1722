import type { Area } from '@/domain/sites/schemas';
import type { Sketch } from '@/map/protocol';

export { shapeOf } from '@/map/protocol';

export function emptySketch(kind: Sketch['kind']): Sketch {
  return kind === 'circle' ? { kind, circle: null } : { kind, polygons: [[[]]] };
}

export function sketchOf({ geometry, circle }: Pick<Area, 'geometry' | 'circle'>): Sketch {
  if (circle) return { kind: 'circle', circle };
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return { kind: 'polygon', polygons: polygons.map((rings) => rings.map((ring) => ring.slice(0, -1))) };
}
