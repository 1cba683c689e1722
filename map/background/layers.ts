import { distance, grown, overlapsAnyCopy, project, spanOf, type Box } from '@/domain/layers/mercator';
import type { Corners, Layer, TileSet } from '@/domain/layers/schemas';
import { reachOf, tileBox } from '@/domain/layers/tiles';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import { tilesIn, toCanvas, type Frame, type PlacedTile } from '../frame';
import type { LayerFile, LayerFiles } from './layerFiles';
import { paintShapes } from './shapes';
import { VECTOR_EXTENT } from './vectorTile';

/** A pack shows from this many levels below its coarsest tiles. */
const UNDERZOOM = 2;
/** In pixels. A layer that would be a speck is not worth fetching. */
const SMALLEST_SHOWN = 32;

function parentOf({ z, x, y, box }: PlacedTile): PlacedTile {
  const size = box.right - box.left;
  const [left, top] = [box.left - (x % 2) * size, box.top - (y % 2) * size];
  return { z: z - 1, x: x >> 1, y: y >> 1, box: { left, top, right: left + 2 * size, bottom: top + 2 * size } };
}

/** The tile itself, or a coarser one while it is on its way or where the pack or the phone lacks it. */
function bestFile(
  files: LayerFiles,
  layer: Layer,
  wanted: PlacedTile,
  coarsest: number,
): [PlacedTile, LayerFile] | undefined {
  let ask = true;
  for (let tile = wanted; tile.z >= coarsest; tile = parentOf(tile)) {
    const file: LayerFile | null | undefined = files.get(layer, { z: tile.z, x: tile.x, y: tile.y }, ask);
    if (file) return [tile, file];
    ask &&= file === null;
  }
  return undefined;
}

/** Whole pixels leave no seam between neighbours. */
function snapped({ left, top, right, bottom }: Box): [x: number, y: number, width: number, height: number] {
  return [
    Math.round(left),
    Math.round(top),
    Math.round(right) - Math.round(left),
    Math.round(bottom) - Math.round(top),
  ];
}

function drawPack(pen: Pen, files: LayerFiles, layer: Layer, tiles: TileSet): Place[] {
  const { context, frame } = pen;
  // Vector tiles are made to be drawn twice as large as pictures.
  const ideal = Math.round(frame.zoom) - (layer.kind === 'vector' ? 1 : 0);
  if (ideal < tiles.min_zoom - UNDERZOOM) return [];
  const z = Math.min(tiles.max_zoom, Math.max(tiles.min_zoom, ideal));
  const reach = grown(reachOf(layer), -1e-9);
  const places = new Map<LayerFile, Place[]>();
  for (const wanted of tilesIn(frame, z)) {
    const best = overlapsAnyCopy(tileBox(wanted), reach) && bestFile(files, layer, wanted, tiles.min_zoom);
    if (!best) continue;
    const [tile, file] = best;
    context.save();
    context.beginPath();
    context.rect(...snapped(wanted.box));
    context.clip();
    if (file instanceof ImageBitmap) context.drawImage(file, ...snapped(tile.box));
    else {
      for (const [style, path] of file.shapes) paintShapes(pen, path, tile.box, VECTOR_EXTENT, style);
      const across = 2 ** tile.z;
      const inWorld = ({ name, x, y }: Place): Place => ({ name, x: (tile.x + x) / across, y: (tile.y + y) / across });
      places.set(file, file.places.map(inWorld));
    }
    context.restore();
  }
  return [...places.values()].flat();
}

/** Turns and scales the image so that its diagonal runs from one corner to the other. */
function drawPlan({ context, frame }: Pen, image: ImageBitmap, corners: Corners): void {
  const [from, to] = [corners.top_left, corners.bottom_right].map(({ lat, lon }) => toCanvas(frame, project(lat, lon)));
  const size = distance(from, to) / Math.hypot(image.width, image.height);
  context.save();
  context.translate(from.x, from.y);
  context.rotate(Math.atan2(to.y - from.y, to.x - from.x) - Math.atan2(image.height, image.width));
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, 0, 0, image.width * size, image.height * size);
  context.restore();
}

export function layersIn(frame: Frame, layers: Layer[]): Layer[] {
  return layers.filter((layer) => {
    const reach = reachOf(layer);
    return overlapsAnyCopy(reach, frame.world) && spanOf(reach) * frame.scale >= SMALLEST_SHOWN;
  });
}

/** Draws the organisation's own layers, and returns the named places in them for the labels to make room for. */
export function drawLayers(pen: Pen, files: LayerFiles): Place[] {
  const inView = layersIn(pen.frame, pen.options.layers);
  const places = inView.flatMap((layer) => {
    if (layer.tiles) return drawPack(pen, files, layer, layer.tiles);
    const image = files.get(layer, null, true);
    if (image instanceof ImageBitmap && layer.corners) drawPlan(pen, image, layer.corners);
    return [];
  });
  files.finishDrawing();
  return places;
}
