// How the build packs the base map: JSON files of a few tiles each, read only when they come into view.

import type { TileAddress } from '@/domain/layers/schemas';

import { tilesIn, type Frame, type PlacedTile } from '../frame';

/** Each level of detail is cut into tiles of zoom `z`, and drawn until the map's zoom reaches `until`. */
export const BASE_MAP_LEVELS = [
  { z: 0, until: 3 },
  { z: 2, until: 5.5 },
  { z: 5, until: Infinity },
] as const;

/** The width of a tile in the units of its paths and towns. */
export const BASE_MAP_EXTENT = 4096;

export type BaseMapLayer = 'land' | 'lakes' | 'rivers' | 'provinces' | 'frontiers';

export type Town = [name: string, x: number, y: number, fromZoom: number];

/** Shapes are SVG paths. Towns come in the order in which they appear. */
export type BaseTile = Partial<Record<BaseMapLayer, string>> & { towns?: Town[] };

/** By tile id. */
export type BaseMapFile = Record<string, BaseTile>;

/** Closer in, even its towns are left out. */
const LAST_ZOOM = 14;

export function baseTileId({ z, x, y }: TileAddress): string {
  return `${z}-${x}-${y}`;
}

/** The finest tiles go sixteen to a file, so that storing the world for offline use takes few requests. */
export function baseMapFileOf({ z, x, y }: TileAddress): string {
  return z === BASE_MAP_LEVELS[2].z ? baseTileId({ z, x: x - (x % 4), y: y - (y % 4) }) : baseTileId({ z, x, y });
}

export function baseTilesIn(frame: Frame): PlacedTile[] {
  if (frame.zoom > LAST_ZOOM) return [];
  return tilesIn(frame, BASE_MAP_LEVELS.find(({ until }) => frame.zoom < until)?.z ?? 0);
}
