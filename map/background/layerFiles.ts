import { attempt } from 'es-toolkit';

import { TILE_SIZE } from '@/domain/layers/mercator';
import type { Layer, TileAddress } from '@/domain/layers/schemas';
import { SECOND } from '@/domain/time';

import { readVectorTile, type VectorDrawing } from './vectorTile';

/** So many tiles, or a plan of as many pixels, stay decoded besides what is on the screen. */
const SPARE_TILES = 160;
/** Few enough that tiles which have left the view are never waited for. */
const MAX_REQUESTS = 6;
/** A missing file is asked for again after this long, as it may have been the signal that was missing. */
const RETRY_AFTER = 30 * SECOND;

export type LayerFile = ImageBitmap | VectorDrawing;

export interface FileRequest {
  request: number;
  layerId: string;
  kind: Layer['kind'];
  tile: TileAddress | null;
}

interface Entry {
  file?: LayerFile;
  missingSince?: number;
  lastDrawing: number;
}

/** Asks the app for tiles and plans, and keeps the latest ones decoded. */
export class LayerFiles {
  /** Requests that the page has yet to pass on. */
  readonly unsent: FileRequest[] = [];
  private readonly entries = new Map<string, Entry>();
  private readonly requests = new Map<number, Entry>();
  private nextRequest = 0;
  private drawing = 0;

  get waiting(): boolean {
    return this.requests.size > 0;
  }

  /** Null where there is none, and undefined until that is known. */
  get(layer: Layer, tile: TileAddress | null, ask: boolean): LayerFile | null | undefined {
    const key = tile ? `${layer.id}/${tile.z}/${tile.x}/${tile.y}` : layer.id;
    let entry = this.entries.get(key);
    const due = !entry || Date.now() - (entry.missingSince ?? Infinity) > RETRY_AFTER;
    if (due && ask && this.requests.size < MAX_REQUESTS) {
      entry = { lastDrawing: this.drawing, missingSince: entry && Date.now() };
      this.entries.set(key, entry);
      this.nextRequest++;
      this.requests.set(this.nextRequest, entry);
      this.unsent.push({ request: this.nextRequest, layerId: layer.id, kind: layer.kind, tile });
    }
    if (entry) entry.lastDrawing = this.drawing;
    return entry?.missingSince ? null : entry?.file;
  }

  /** A picture, or the bytes of a vector tile. */
  receive(request: number, file: ImageBitmap | ArrayBuffer | undefined): void {
    const entry = this.requests.get(request);
    if (!entry) return;
    entry.file = file instanceof ArrayBuffer ? (attempt(() => readVectorTile(file))[1] ?? undefined) : file;
    entry.missingSince = entry.file ? undefined : Date.now();
    this.requests.delete(request);
  }

  finishDrawing(): void {
    const spare = [...this.entries].filter(([, entry]) => entry.lastDrawing < this.drawing);
    let room = SPARE_TILES;
    for (const [key, { file }] of spare.sort(([, a], [, b]) => b.lastDrawing - a.lastDrawing)) {
      room -= file instanceof ImageBitmap ? (file.width * file.height) / TILE_SIZE ** 2 : 1;
      if (room >= 0) continue;
      if (file instanceof ImageBitmap) file.close();
      this.entries.delete(key);
    }
    this.drawing++;
  }
}
