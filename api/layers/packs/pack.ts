import type { Layer, TileAddress } from '@/domain/layers/schemas';

export interface PackTile extends TileAddress {
  bytes: Uint8Array;
}

/** An opened tile pack of either format. */
export interface Pack {
  /** Both formats allow HTML here. */
  attribution: unknown;
  tiles: Iterable<PackTile> | AsyncIterable<PackTile>;
}

export type PackFormat = 'MBTiles' | 'PMTiles';

export type LayerContent = Pick<Layer, 'kind' | 'attribution' | 'bytes' | 'tiles'>;

/** What the reading process sends. It waits for a word from the server after each batch of tiles. */
export type PackMessage =
  { batch: [tile: number, bytes: Uint8Array][] } | { content: LayerContent } | { refusal: string };

/** A fault of the file, in words for whoever uploaded it. */
export class Refusal extends Error {}

export function isGzip(bytes: Uint8Array): boolean {
  return bytes[0] === 0x1f && bytes[1] === 0x8b;
}
