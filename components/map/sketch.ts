import { lineGeometryOf, pathsOf } from '@/domain/lines/geometry';
import type { Line, LineGeometry } from '@/domain/lines/schemas';
import { polygonsOf } from '@/domain/sites/geometry';
import type { Area } from '@/domain/sites/schemas';
import type { Sketch } from '@/map/protocol';

export { shapeOf } from '@/map/protocol';

export const EMPTY_SKETCHES: Record<Sketch['kind'], Sketch> = {
  polygon: { kind: 'polygon', polygons: [[[]]] },
  circle: { kind: 'circle', circle: null },
  line: { kind: 'line', paths: [[]] },
};

export function sketchOf(shape: Area | Line): Sketch {
  if ('kind' in shape) return { kind: 'line', paths: pathsOf(shape.geometry) };
  if (shape.circle) return { kind: 'circle', circle: shape.circle };
  const polygons = polygonsOf(shape.geometry).map((rings) => rings.map((ring) => ring.slice(0, -1)));
  return { kind: 'polygon', polygons, closed: true };
}

/** The line to save of a sketch. Null until it has two points. */
export function courseOf(sketch: Sketch): LineGeometry | null {
  return sketch.kind === 'line' && sketch.paths.every((path) => path.length > 1) ? lineGeometryOf(sketch.paths) : null;
}
