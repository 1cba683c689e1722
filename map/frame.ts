import { centreOf, nearestCopy, scaleAt, type Box, type Point } from '@/domain/layers/mercator';

/** The part of the world that one drawing covers, which is the view and a margin around it. */
export interface Frame {
  zoom: number;
  scale: number;
  world: Box;
  /** The same in pixels, from 0, 0. */
  canvas: Box;
  /** The part of the canvas that was on the screen, and under no control, when the drawing was asked for. */
  inSight?: Box;
  /** Where the app's search bar, chips and buttons float. No label is put there. */
  controls?: Box[];
}

export function frameOf(origin: Point, width: number, height: number, zoom: number): Frame {
  const scale = scaleAt(zoom);
  const world = { left: origin.x, top: origin.y, right: origin.x + width / scale, bottom: origin.y + height / scale };
  return { zoom, scale, world, canvas: { left: 0, top: 0, right: width, bottom: height } };
}

/** Where a point is drawn, in the copy of the world that is nearest to the middle of the frame. */
export function toCanvas({ world, scale }: Frame, { x, y }: Point): Point {
  return { x: (nearestCopy(x, centreOf(world).x) - world.left) * scale, y: (y - world.top) * scale };
}

export function toWorld({ world, scale }: Frame, { x, y }: Point): Point {
  return { x: world.left + x / scale, y: world.top + y / scale };
}

export interface PlacedTile {
  z: number;
  x: number;
  y: number;
  /** On the canvas. */
  box: Box;
}

/** The tiles of zoom `z` that a frame touches. */
export function tilesIn({ world, scale }: Frame, z: number): PlacedTile[] {
  const across = 2 ** z;
  const size = scale / across;
  const tiles: PlacedTile[] = [];
  for (let column = Math.floor(world.left * across); column < world.right * across; column++) {
    for (let y = Math.max(0, Math.floor(world.top * across)); y < Math.min(1, world.bottom) * across; y++) {
      const [left, top] = [column * size - world.left * scale, y * size - world.top * scale];
      const x = column - Math.floor(column / across) * across;
      tiles.push({ z, x, y, box: { left, top, right: left + size, bottom: top + size } });
    }
  }
  return tiles;
}
