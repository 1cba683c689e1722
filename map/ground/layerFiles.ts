import { TILE_SIZE } from '@/domain/layers/mercator';
import type { Layer, TileAddress } from '@/domain/layers/schemas';
import { SECOND } from '@/domain/time';

import { emit } from '../bridge';
import { readVectorTile, type VectorDrawing } from './vectorTile';

/** So many tiles, or a plan of as many pixels, stay decoded besides what is on the screen. */
const SPARE_TILES = 160;
/** Few enough that tiles which have left the view are never waited for. */
const MAX_REQUESTS = 6;
/** A missing file is asked for again after this long, as it may have been the signal that was missing. */
const RETRY_AFTER = 30 * SECOND;

export type LayerFile = ImageBitmap | VectorDrawing;

interface Entry {
  file?: LayerFile;
  missingSince?: number;
  lastDrawing: number;
}

/** Asks the app for tiles and plans, and keeps the latest ones decoded. */
export class LayerFiles {
  private readonly entries = new Map<string, Entry>();
  private readonly requests = new Map<number, { entry: Entry; kind: Layer['kind'] }>();
  private readonly onArrival: () => void;
  private nextRequest = 0;
  private drawing = 0;

  constructor(onArrival: () => void) {
    this.onArrival = onArrival;
  }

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
      this.requests.set(++this.nextRequest, { entry, kind: layer.kind });
      emit({ type: 'needFile', request: this.nextRequest, layerId: layer.id, tile });
    }
    if (entry) entry.lastDrawing = this.drawing;
    return entry?.missingSince ? null : entry?.file;
  }

  async receive(request: number, base64: string | null): Promise<void> {
    const asked = this.requests.get(request);
    if (!asked) return;
    // A damaged tile leaves a gap, as a missing one does.
    asked.entry.file = base64 ? await decode(base64, asked.kind).catch(() => undefined) : undefined;
    asked.entry.missingSince = asked.entry.file ? undefined : Date.now();
    this.requests.delete(request);
    this.onArrival();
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

async function decode(base64: string, kind: Layer['kind']): Promise<LayerFile> {
  const body = await fetch(`data:application/octet-stream;base64,${base64}`);
  return kind === 'vector' ? readVectorTile(await body.arrayBuffer()) : createImageBitmap(await body.blob());
}
