// How the build packs the world into the page: a JSON element for each tile, read only when it comes into view.

import { tilesIn, type Frame, type PlacedTile } from '../frame';

/** Each level of detail is cut into tiles of zoom `z`, and drawn until the map's zoom reaches `until`. */
export const GROUND_LEVELS = [
  { z: 0, until: 3 },
  { z: 2, until: 5.5 },
  { z: 5, until: Infinity },
] as const;

/** The width of a tile in the units of its paths and towns. */
export const GROUND_EXTENT = 4096;

export type GroundLayer = 'land' | 'lakes' | 'rivers' | 'provinces' | 'frontiers';

export type Town = [name: string, x: number, y: number, fromZoom: number];

/** Shapes are SVG paths. Towns come in the order in which they appear. */
export type GroundTile = Partial<Record<GroundLayer, string>> & { towns?: Town[] };

export function groundTileId(z: number, x: number, y: number): string {
  return `ground-${z}-${x}-${y}`;
}

export function groundTiles(frame: Frame): PlacedTile[] {
  return tilesIn(frame, GROUND_LEVELS.find(({ until }) => frame.zoom < until)?.z ?? 0);
}
