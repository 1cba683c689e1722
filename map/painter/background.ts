import { isEqual } from 'es-toolkit';

import type { Place } from '../draw/labels';
import type { Pen } from '../draw/pen';
import type { DrawList } from '../draw/drawList';
import { addBaseMapFile, drawBaseMap, townsIn } from '../background/baseMap';
import { drawGrid } from '../background/grid';
import { LayerFiles } from '../background/layerFiles';
import { drawLayers } from '../background/layers';
import { Surface } from './surface';

/** The background has no text, so more pixels would only cost memory. */
const MAX_PIXEL_RATIO = 2;

/** All that lies under the markers. It is kept, since they change far more often. */
export class Background {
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

  addBaseMapFile(name: string, json: string): void {
    addBaseMapFile(name, json);
    this.outdated = true;
  }

  receiveFile(request: number, file: ImageBitmap | ArrayBuffer | undefined): void {
    this.files.receive(request, file);
    this.outdated = true;
  }

  prepare({ frame, options }: DrawList, pixelRatio: number): void {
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
