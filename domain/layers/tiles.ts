import { boxAt, distance, nearestCopy, project, unproject, type Box } from './mercator';
import { LAYER_LIMITS, type Layer, type TileAddress, type TileSet } from './schemas';

export function isTileAddress({ z, x, y }: TileAddress): boolean {
  const within = (value: number, end: number): boolean => Number.isInteger(value) && value >= 0 && value < end;
  return within(z, LAYER_LIMITS.zoom + 1) && within(x, 2 ** z) && within(y, 2 ** z);
}

/** One number for each tile of every zoom. */
export function tileNumber({ z, x, y }: TileAddress): number {
  return 4 ** z + x * 2 ** z + y;
}

export function tileBox({ z, x, y }: TileAddress): Box {
  const across = 2 ** z;
  return { left: x / across, top: y / across, right: (x + 1) / across, bottom: (y + 1) / across };
}

function boxOfBounds([west, south, east, north]: TileSet['bounds']): Box {
  const [from, to] = [project(north, west), project(south, east)];
  return { left: from.x, top: from.y, right: to.x, bottom: to.y };
}

/** A box that holds all of a layer. However a plan is turned, it stays in the circle through its corners. */
export function reachOf({ tiles, corners }: Layer): Box {
  if (!corners) return boxOfBounds(tiles?.bounds ?? [0, 0, 0, 0]);
  const [from, far] = [corners.top_left, corners.bottom_right].map(({ lat, lon }) => project(lat, lon));
  const centre = { x: (from.x + nearestCopy(far.x, from.x)) / 2, y: (from.y + far.y) / 2 };
  return boxAt(centre, distance(from, centre));
}

/**
 * What a pack covers, from the box around its tiles at each zoom. The finest level tells it best, but a coarser one
 * counts where it reaches a whole tile farther, as when a district's map has one town in more detail.
 */
export function boundsOfLevels(levels: Map<number, Box>): TileSet['bounds'] {
  const [[, finest], ...coarser] = [...levels].sort(([a], [b]) => b - a);
  const box = { ...finest };
  for (const [z, level] of coarser) {
    for (const edge of ['left', 'top'] as const) if (box[edge] - level[edge] >= 2 ** -z) box[edge] = level[edge];
    for (const edge of ['right', 'bottom'] as const) if (level[edge] - box[edge] >= 2 ** -z) box[edge] = level[edge];
  }
  const latAt = (y: number): number => unproject({ x: 0, y }).lat;
  return [box.left * 360 - 180, latAt(box.bottom), box.right * 360 - 180, latAt(box.top)];
}

/** The tiles of a pack that cover a box: whole levels, from the coarsest, for as long as they number at most `most`. */
export function tilesCovering(box: Box, { bounds, min_zoom, max_zoom }: TileSet, most: number): TileAddress[] {
  const pack = boxOfBounds(bounds);
  // A box that crosses 180° is taken in two parts.
  const parts = [-1, 0, 1]
    .map((copy) => ({
      left: Math.max(box.left + copy, pack.left),
      right: Math.min(box.right + copy, pack.right),
      top: Math.max(box.top, pack.top),
      bottom: Math.min(box.bottom, pack.bottom),
    }))
    .filter(({ left, right, top, bottom }) => left < right && top < bottom);
  const tiles: TileAddress[] = [];
  for (let z = min_zoom; z <= max_zoom; z++) {
    const whole = tiles.length;
    for (const { left, right, top, bottom } of parts)
      for (let x = Math.floor(left * 2 ** z); x < right * 2 ** z; x++)
        for (let y = Math.floor(top * 2 ** z); y < bottom * 2 ** z; y++)
          if (tiles.push({ z, x, y }) > most) return tiles.slice(0, whole);
  }
  return tiles;
}
