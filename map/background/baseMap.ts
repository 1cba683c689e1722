import { clamp, mapValues, takeWhile } from 'es-toolkit';

import type { TileAddress } from '@/domain/layers/schemas';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import type { Frame } from '../frame';
import {
  BASE_MAP_EXTENT,
  baseMapFileOf,
  baseTileId,
  baseTilesIn,
  type BaseMapFile,
  type BaseMapLayer,
  type BaseTile,
} from './baseMapFormat';
import { paintShapes, type ShapeStyle } from './shapes';

/** Coasts are good to about a kilometre, so they fade before they could put a field in the sea. */
const FADE = { from: 10.5, to: 12.5 };

const STYLES: Record<BaseMapLayer, ShapeStyle> = {
  land: { colour: 'land' },
  rivers: { colour: 'river', width: 1.25 },
  lakes: { colour: 'water' },
  provinces: { colour: 'province', width: 1 },
  frontiers: { colour: 'frontier', width: 1 },
};

interface ReadTile {
  paths: Partial<Record<BaseMapLayer, Path2D>>;
  towns: (Place & { fromZoom: number })[];
}

const files = new Map<string, BaseMapFile>();
const read = new Map<BaseTile, ReadTile>();

export function addBaseMapFile(name: string, json: string): void {
  files.set(name, JSON.parse(json) as BaseMapFile);
}

function decode({ z, x, y }: TileAddress, { towns = [], ...shapes }: BaseTile): ReadTile {
  const inWorld = (tile: number, offset: number): number => (tile + offset / BASE_MAP_EXTENT) / 2 ** z;
  return {
    paths: mapValues(shapes, (path) => new Path2D(path)),
    towns: towns.map(([name, across, down, fromZoom]) => ({
      name,
      x: inWorld(x, across),
      y: inWorld(y, down),
      fromZoom,
    })),
  };
}

/** Until its file has come a tile is all land, so that no farm seems to lie at sea. */
const NOT_LOADED: ReadTile = {
  paths: { land: new Path2D(`M-16 -16H${BASE_MAP_EXTENT + 16}V${BASE_MAP_EXTENT + 16}H-16z`) },
  towns: [],
};

function readTile(address: TileAddress): ReadTile {
  const tile = files.get(baseMapFileOf(address))?.[baseTileId(address)];
  if (!tile) return NOT_LOADED;
  const decoded = read.get(tile) ?? decode(address, tile);
  read.set(tile, decoded);
  return decoded;
}

export function drawBaseMap(pen: Pen): void {
  const { context, frame, colours } = pen;
  const flood = (colour: string, opacity: number): void => {
    context.globalAlpha = opacity;
    context.fillStyle = colour;
    context.fillRect(0, 0, frame.canvas.right, frame.canvas.bottom);
    context.globalAlpha = 1;
  };
  const faded = clamp((frame.zoom - FADE.from) / (FADE.to - FADE.from), 0, 1);
  if (faded < 1) {
    flood(colours.water, 1);
    const tiles = baseTilesIn(frame);
    for (const layer of Object.keys(STYLES) as BaseMapLayer[])
      for (const tile of tiles) paintShapes(pen, readTile(tile).paths[layer], tile.box, BASE_MAP_EXTENT, STYLES[layer]);
  }
  if (faded > 0) flood(colours.land, faded);
}

export function townsIn(frame: Frame): Place[] {
  return baseTilesIn(frame)
    .flatMap((tile) => takeWhile(readTile(tile).towns, ({ fromZoom }) => fromZoom <= frame.zoom))
    .sort((a, b) => a.fromZoom - b.fromZoom);
}
