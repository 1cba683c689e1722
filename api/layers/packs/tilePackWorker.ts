// Reads and checks one uploaded pack. It is a process and not a thread, because a damaged SQLite file can keep a query
// running for ever, and only a process can be stopped in the middle of one.

import { once } from 'node:events';
import { gunzipSync } from 'node:zlib';

import { convert as htmlToText } from 'html-to-text';

import { extend, type Box } from '@/domain/layers/mercator';
import { formatBytes, LAYER_LIMITS, MAX_ATTRIBUTION_LENGTH } from '@/domain/layers/schemas';
import { boundsOfLevels, isTileAddress, tileBox, tileNumber } from '@/domain/layers/tiles';
import { countOf } from '@/domain/measures/format';

import { isCutOff, pictureSize } from '../pictures';
import { openMbTiles } from './mbtiles';
import { isGzip, Refusal, type LayerContent, type Pack, type PackMessage, type PackTile } from './pack';
import { openPmTiles } from './pmtiles';

/** Each batch is one short write, so that readings are not kept waiting. */
const BATCH = { tiles: 500, bytes: 2 ** 20 };
/** A vector tile is a list of layers, each of which starts with this byte. */
const VECTOR_LAYER_TAG = 0x1a;

/** Null for a tile with nothing in it. */
function kindOf({ bytes, ...address }: PackTile): 'raster' | 'vector' | null {
  const name = `Tile ${address.z}/${address.x}/${address.y}`.slice(0, 40);
  if (!isTileAddress(address))
    throw new Refusal(`${name} is outside the Web Mercator grid of zooms 0 to ${LAYER_LIMITS.zoom}`);
  if (bytes.length > LAYER_LIMITS.tileBytes)
    throw new Refusal(`${name} is over ${formatBytes(LAYER_LIMITS.tileBytes)}`);
  const plain = isGzip(bytes) ? gunzipSync(bytes, { maxOutputLength: LAYER_LIMITS.tileBytes }) : bytes;
  if (plain.length === 0) return null;
  if (plain[0] === VECTOR_LAYER_TAG) return 'vector';
  const size = pictureSize(plain);
  if (!size) throw new Refusal(`${name} is not PNG, JPEG, WebP or a Mapbox vector tile`);
  if (isCutOff(plain)) throw new Refusal(`${name} is incomplete`);
  if (Math.max(size.width, size.height) > LAYER_LIMITS.tilePixels)
    throw new Refusal(`${name} is over ${LAYER_LIMITS.tilePixels} pixels wide`);
  return 'raster';
}

function plainCredit(attribution: unknown): string {
  if (typeof attribution !== 'string') return '';
  const selectors = [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ];
  const text = htmlToText(attribution.slice(0, 10 * MAX_ATTRIBUTION_LENGTH), { selectors });
  return text
    .replace(/[\s\0]+/g, ' ')
    .slice(0, MAX_ATTRIBUTION_LENGTH)
    .trim();
}

async function tell(message: PackMessage): Promise<void> {
  process.send?.(message);
  await once(process, 'message');
}

async function sendTiles(pack: Pack): Promise<LayerContent> {
  const levels = new Map<number, Box>();
  let kind: LayerContent['kind'] | undefined;
  let batch: [number, Uint8Array][] = [];
  let [count, bytes, sentBytes, seen] = [0, 0, 0, 0];
  for await (const tile of pack.tiles) {
    seen++;
    if (seen > LAYER_LIMITS.packTiles)
      throw new Refusal(`This pack has over ${countOf(LAYER_LIMITS.packTiles, 'tile')}`);
    const tileKind = kindOf(tile);
    if (!tileKind) continue;
    kind ??= tileKind;
    if (tileKind !== kind) throw new Refusal('This pack mixes picture tiles and vector tiles');
    count++;
    bytes += tile.bytes.length;
    if (bytes > LAYER_LIMITS.packBytes)
      throw new Refusal(`With its repeated tiles counted, this pack is over ${formatBytes(LAYER_LIMITS.packBytes)}`);
    const box = tileBox(tile);
    const level = levels.get(tile.z) ?? box;
    extend(level, box.left, box.top);
    extend(level, box.right, box.bottom);
    levels.set(tile.z, level);
    batch.push([tileNumber(tile), tile.bytes]);
    if (batch.length < BATCH.tiles && bytes - sentBytes < BATCH.bytes) continue;
    await tell({ batch });
    [batch, sentBytes] = [[], bytes];
  }
  if (!kind) throw new Refusal('This pack holds no tiles');
  await tell({ batch });
  const zooms = [...levels.keys()];
  const tiles = { count, min_zoom: Math.min(...zooms), max_zoom: Math.max(...zooms), bounds: boundsOfLevels(levels) };
  return { kind, bytes, tiles, attribution: plainCredit(pack.attribution) };
}

async function readPack(format: string, path: string): Promise<PackMessage> {
  try {
    return { content: await sendTiles(format === 'MBTiles' ? openMbTiles(path) : await openPmTiles(path)) };
  } catch (error) {
    const { message } = error as Error;
    return { refusal: error instanceof Refusal ? message : `This ${format} file is damaged: ${message}` };
  }
}

void readPack(process.argv[2], process.argv[3]).then(tell);
