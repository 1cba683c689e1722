import { clamp, mapValues, takeWhile } from 'es-toolkit';

import type { TileAddress } from '@/domain/layers/schemas';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import type { Frame } from '../frame';
import { GROUND_EXTENT, groundTileId, groundTiles, type GroundLayer, type GroundTile } from './format';
import { paintShapes, type ShapeStyle } from './shapes';

/** Coasts are good to about a kilometre, so they fade before they could put a field in the sea. */
const FADE = { from: 10.5, to: 12.5 };
const LAST_TOWN_ZOOM = 14;

const STYLES: Record<GroundLayer, ShapeStyle> = {
  land: { colour: 'land' },
  rivers: { colour: 'river', width: 1.25 },
  lakes: { colour: 'water' },
  provinces: { colour: 'province', width: 1 },
  frontiers: { colour: 'frontier', width: 1 },
};

interface ReadTile {
  paths: Partial<Record<GroundLayer, Path2D>>;
  towns: (Place & { fromZoom: number })[];
}

const read = new Map<string, ReadTile>();

export function addBaseTile({ z, x, y }: TileAddress, json: string): void {
  const { towns = [], ...shapes } = JSON.parse(json) as GroundTile;
  const inWorld = (tile: number, offset: number): number => (tile + offset / GROUND_EXTENT) / 2 ** z;
  read.set(groundTileId(z, x, y), {
    paths: mapValues(shapes, (path) => new Path2D(path)),
    towns: towns.map(([name, across, down, fromZoom]) => ({
      name,
      x: inWorld(x, across),
      y: inWorld(y, down),
      fromZoom,
    })),
  });
}

function readTile({ z, x, y }: TileAddress): ReadTile {
  return read.get(groundTileId(z, x, y)) ?? { paths: {}, towns: [] };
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
    const tiles = groundTiles(frame);
    for (const layer of Object.keys(STYLES) as GroundLayer[])
      for (const tile of tiles) paintShapes(pen, readTile(tile).paths[layer], tile.box, GROUND_EXTENT, STYLES[layer]);
  }
  if (faded > 0) flood(colours.land, faded);
}

export function townsIn(frame: Frame): Place[] {
  if (frame.zoom > LAST_TOWN_ZOOM) return [];
  return groundTiles(frame)
    .flatMap((tile) => takeWhile(readTile(tile).towns, ({ fromZoom }) => fromZoom <= frame.zoom))
    .sort((a, b) => a.fromZoom - b.fromZoom);
}
