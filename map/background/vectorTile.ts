import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';

import type { Place } from '../draw/labels';
import type { ShapeStyle } from './shapes';

export const VECTOR_EXTENT = 4096;

const POINT = 1;
const POLYGON = 3;

/**
 * A pack brings no style, so its layers are told apart by the names that Protomaps, OpenMapTiles and Shortbread give
 * them, and drawn in the map's own colours. The first rule that fits is taken; `order` is the order of painting.
 */
const RULES: (ShapeStyle & { layer: RegExp; polygons: boolean; order: number })[] = [
  { layer: /water|ocean|lake/i, polygons: true, order: 2, colour: 'water' },
  { layer: /^earth$/i, polygons: true, order: 0, colour: 'land' },
  { layer: /land|natural|park|sites/i, polygons: true, order: 1, colour: 'green' },
  { layer: /building/i, polygons: true, order: 4, colour: 'building' },
  { layer: /water|river|physical/i, polygons: false, order: 3, colour: 'river', width: 1.5 },
  { layer: /road|street|transport|transit/i, polygons: false, order: 5, colour: 'road', width: 1.75 },
];
const OTHER = { order: 6, colour: 'frontier', width: 1 } as const;

export interface VectorDrawing {
  shapes: [ShapeStyle, Path2D][];
  /** From 0 to 1 across the tile. */
  places: Place[];
}

export function readVectorTile(bytes: ArrayBuffer): VectorDrawing {
  const paths = new Map<ShapeStyle & { order: number }, Path2D>();
  const places: Place[] = [];
  for (const [layerName, layer] of Object.entries(new VectorTile(new Pbf(bytes)).layers)) {
    const rules = RULES.filter((rule) => rule.layer.test(layerName));
    const ratio = VECTOR_EXTENT / layer.extent;
    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      const rings = feature.loadGeometry();
      if (feature.type === POINT) {
        const name = feature.properties.name ?? feature.properties.NAME;
        const [x, y] = [rings[0][0].x / layer.extent, rings[0][0].y / layer.extent];
        if (name && x >= 0 && x < 1 && y >= 0 && y < 1) places.push({ name: String(name), x, y });
        continue;
      }
      const style = rules.find(({ polygons }) => polygons === (feature.type === POLYGON)) ?? OTHER;
      const path = paths.get(style) ?? new Path2D();
      paths.set(style, path);
      for (const ring of rings)
        ring.forEach(({ x, y }, at) =>
          at === 0 ? path.moveTo(x * ratio, y * ratio) : path.lineTo(x * ratio, y * ratio),
        );
    }
  }
  return { shapes: [...paths].sort(([a], [b]) => a.order - b.order), places };
}
