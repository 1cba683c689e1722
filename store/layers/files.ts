import { fromByteArray } from 'base64-js';
import { LRUCache } from 'lru-cache';

import { getLayerImage, getLayerTile } from '@/domain/layers/calls';
import type { TileAddress } from '@/domain/layers/schemas';

import { store } from '../index';
import { selectOwner } from '../selectors';
import { send, urlOf } from '../server/http';
import { download } from '../server/request';
import { keyOf, type Owner } from '../storage/cache';
import { readDocument } from '../storage/documents';

/** One tile of a pack, or without a tile the image of a plan. */
export interface LayerFile {
  layerId: string;
  tile: TileAddress | null;
}

/** Spares a poor signal a second download. An HTTP cache would do that too, but would outlast signing out. */
const recentFiles = new LRUCache<string, string>({
  maxSize: 24 * 2 ** 20,
  sizeCalculation: (text, key) => text.length + key.length,
});

function urlOfFile({ layerId: id, tile }: LayerFile): string {
  if (!tile) return urlOf(getLayerImage, { params: { id } });
  return urlOf(getLayerTile, { params: { id, z: String(tile.z), x: String(tile.x), y: String(tile.y) } });
}

export function documentKeyOf(owner: Owner, file: LayerFile): string {
  return keyOf(owner, urlOfFile(file));
}

/** As base64, which is how it crosses to the map page. Empty where the pack has no such tile. */
export async function fetchLayerFile(file: LayerFile): Promise<string> {
  const url = urlOfFile(file);
  const bytes = await (file.tile
    ? send<ArrayBuffer | null>(store, { url, responseType: 'arraybuffer' })
    : download(url));
  return bytes ? fromByteArray(new Uint8Array(bytes)) : '';
}

/** The copy on the phone if there is one, since a layer's content never changes. Null when it cannot be had. */
export async function loadLayerFile(layerId: string, tile: TileAddress | null): Promise<string | null> {
  const state = store.getState();
  const owner = selectOwner(state);
  if (!owner) return null;
  const key = documentKeyOf(owner, { layerId, tile });
  try {
    const copy = recentFiles.get(key) ?? (await readDocument(key));
    if (copy !== undefined || state.connection.status === 'offline') return copy || null;
    const fetched = await fetchLayerFile({ layerId, tile });
    recentFiles.set(key, fetched);
    return fetched || null;
  } catch {
    return null;
  }
}
