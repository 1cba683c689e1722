import type { Corners, Layer } from '@/domain/layers/schemas';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import { tilesIn, toCanvas, type PlacedTile } from '../frame';
import { overlapsAnyCopy, project, type Box } from '../geo';
import type { LayerFile, LayerFiles } from './layerFiles';
import { paintShapes } from './shapes';
import { VECTOR_EXTENT } from './vectorTile';

/** A pack shows from this many levels below its coarsest tiles. */
const UNDERZOOM = 2;

function boxOf({ bounds: [west, south, east, north] }: Layer): Box {
  const [from, to] = [project(north, west), project(south, east)];
  return { left: from.x, top: from.y, right: to.x + (east < west ? 1 : 0), bottom: to.y };
}

function parentOf({ z, x, y, box }: PlacedTile): PlacedTile {
  const size = box.right - box.left;
  const [left, top] = [box.left - (x % 2) * size, box.top - (y % 2) * size];
  return { z: z - 1, x: x >> 1, y: y >> 1, box: { left, top, right: left + 2 * size, bottom: top + 2 * size } };
}

/** The tile itself, or a coarser one while it is on its way or where the pack or the phone lacks it. */
function bestFile(files: LayerFiles, layer: Layer, wanted: PlacedTile): [PlacedTile, LayerFile] | undefined {
  let ask = true;
  for (let tile = wanted; tile.z >= layer.min_zoom; tile = parentOf(tile)) {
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

function drawPack(pen: Pen, files: LayerFiles, layer: Layer): Place[] {
  const { context, frame } = pen;
  // Vector tiles are made to be drawn twice as large as pictures.
  const ideal = Math.round(frame.zoom) - (layer.kind === 'vector' ? 1 : 0);
  if (ideal < layer.min_zoom - UNDERZOOM) return [];
  const z = Math.min(layer.max_zoom, Math.max(layer.min_zoom, ideal));
  const bounds = boxOf(layer);
  const places = new Map<LayerFile, Place[]>();
  for (const wanted of tilesIn(frame, z)) {
    const [left, top, right, bottom] = [wanted.x, wanted.y, wanted.x + 1, wanted.y + 1].map((edge) => edge / 2 ** z);
    const best = overlapsAnyCopy({ left, top, right, bottom }, bounds) && bestFile(files, layer, wanted);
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

function drawPlan({ context, frame }: Pen, image: ImageBitmap, corners: Corners): void {
  const [origin, right, down] = [corners.top_left, corners.top_right, corners.bottom_left].map(({ lat, lon }) =>
    toCanvas(frame, project(lat, lon)),
  );
  context.save();
  context.transform(right.x - origin.x, right.y - origin.y, down.x - origin.x, down.y - origin.y, origin.x, origin.y);
  context.drawImage(image, 0, 0, 1, 1);
  context.restore();
}

/** Draws the organisation's own layers, and returns the named places in them for the labels to make room for. */
export function drawLayers(pen: Pen, files: LayerFiles): Place[] {
  const inView = pen.options.layers.filter((layer) => overlapsAnyCopy(boxOf(layer), pen.frame.world));
  const places = inView.flatMap((layer) => {
    if (!layer.corners) return drawPack(pen, files, layer);
    const image = files.get(layer, null, true);
    if (image instanceof ImageBitmap) drawPlan(pen, image, layer.corners);
    return [];
  });
  files.finishDrawing();
  return places;
}
