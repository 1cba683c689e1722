import { openSync, readSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { Compression, PMTiles, ResolvedValueCache, tileIdToZxy, type DecompressFunc, type Source } from 'pmtiles';

import { LAYER_LIMITS } from '@/domain/layers/schemas';

import { Refusal, type Pack, type PackTile } from './pack';

/** The format allows a root directory and three levels of leaves. */
const DEEPEST_DIRECTORY = 3;

function checkCompression(compression: Compression): void {
  if (compression > Compression.Gzip)
    throw new Refusal('This pack uses Brotli or Zstandard. Make it with gzip instead');
}

const decompress: DecompressFunc = async (bytes, compression) => {
  checkCompression(compression);
  if (compression !== Compression.Gzip) return bytes;
  return new Uint8Array(gunzipSync(bytes, { maxOutputLength: LAYER_LIMITS.tileBytes })).buffer;
};

export async function openPmTiles(path: string): Promise<Pack> {
  const file = openSync(path, 'r');
  function read(offset: number, length: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(Math.min(length, LAYER_LIMITS.tileBytes + 1));
    // The library starts by asking for more than a small file holds.
    const whole = readSync(file, bytes, 0, bytes.length, offset) === bytes.length || offset === 0;
    if (!whole) throw new Refusal('This PMTiles file is cut short. Copy or download it again');
    return bytes;
  }
  const source: Source = {
    getKey: () => path,
    getBytes: async (offset, length) => ({ data: read(offset, length).buffer }),
  };
  const cache = new ResolvedValueCache(4, false, decompress);
  const header = await cache.getHeader(source);
  checkCompression(header.tileCompression);

  async function* tilesUnder(offset: number, length: number, depth: number): AsyncGenerator<PackTile> {
    if (depth > DEEPEST_DIRECTORY) throw new Error('its directories nest too deeply');
    for (const entry of await cache.getDirectory(source, offset, length, header)) {
      if (entry.runLength === 0) {
        yield* tilesUnder(header.leafDirectoryOffset + entry.offset, entry.length, depth + 1);
        continue;
      }
      const bytes = read(header.tileDataOffset + entry.offset, entry.length);
      for (let repeat = 0; repeat < entry.runLength; repeat++) {
        const [z, x, y] = tileIdToZxy(entry.tileId + repeat);
        yield { z, x, y, bytes };
      }
    }
  }

  const metadata = (await new PMTiles(source, cache, decompress).getMetadata()) as { attribution?: unknown } | null;
  return {
    attribution: metadata?.attribution,
    tiles: tilesUnder(header.rootDirectoryOffset, header.rootDirectoryLength, 0),
  };
}
