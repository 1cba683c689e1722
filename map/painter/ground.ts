import { isEqual } from 'es-toolkit';

import type { TileAddress } from '@/domain/layers/schemas';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import type { Plan } from '../draw/plan';
import { addBaseTile, drawBaseMap, townsIn } from '../ground/baseMap';
import { drawGrid } from '../ground/grid';
import { LayerFiles } from '../ground/layerFiles';
import { drawLayers } from '../ground/layers';
import { Surface } from './surface';

/** The ground has no text, so more pixels would only cost memory. */
const MAX_PIXEL_RATIO = 2;

/** All that lies under the markers. It is kept, since they change far more often. */
export class Ground {
  readonly files = new LayerFiles();
  places: Place[] = [];
  private readonly surface = new Surface({ alpha: false });
  private drawnFrom: unknown;
  private outdated = false;

  onLoss(listener: () => void): void {
    this.surface.onLoss(() => {
      this.outdated = true;
      listener();
    });
  }

  addBaseTile(tile: TileAddress, json: string): void {
    addBaseTile(tile, json);
    this.outdated = true;
  }

  receiveFile(request: number, file: ImageBitmap | ArrayBuffer | undefined): void {
    this.files.receive(request, file);
    this.outdated = true;
  }

  prepare({ frame, options }: Plan, pixelRatio: number): void {
    const from = [frame, pixelRatio, options.theme, options.units, options.layers];
    if (!this.outdated && isEqual(from, this.drawnFrom)) return;
    this.drawnFrom = from;
    this.outdated = false;
    const pen = this.surface.penFor({ frame, options });
    this.surface.clear(frame, Math.min(pixelRatio, MAX_PIXEL_RATIO));
    drawBaseMap(pen);
    drawGrid(pen);
    const layerPlaces = drawLayers(pen, this.files);
    this.places = layerPlaces.length > 0 ? layerPlaces : townsIn(frame);
  }

  layUnder({ context }: Pen): void {
    if (!this.drawnFrom) return;
    context.save();
    context.resetTransform();
    context.drawImage(this.surface.canvas, 0, 0, context.canvas.width, context.canvas.height);
    context.restore();
  }
}
