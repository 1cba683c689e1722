import { basename } from 'node:path';

import { checkLimit } from '@/domain/imports/limits';
import { LAYER_COLUMN } from '@/domain/imports/table';

import type { Archive } from './archive';
import type { RawFeature } from './features';
import { inDegrees } from './projection';
import { encodingOf } from './text';

const SHP_LENGTH_AT = 24;
const DBF_COUNT_AT = 4;
const DBF_HEADER_LENGTH_AT = 8;

/** Reads the .shp at `path` with the files that lie beside it. */
export async function readShapefile(archive: Archive, path: string, shp: Buffer): Promise<RawFeature[]> {
  // Its CommonJS build runs only in browsers.
  const { parseDbf, parseShp } = await import('shpjs');
  const stem = path.slice(0, -'.shp'.length);
  const beside = (ending: string): Buffer | undefined =>
    archive.get(stem + ending) ?? archive.get(stem + ending.toUpperCase());
  // The library stops without a word where a file is cut short.
  if (shp.readInt32BE(SHP_LENGTH_AT) * 2 > shp.length) throw new Error(`${path} is cut short`);
  const dbf = beside('.dbf');
  checkLimit('rows', dbf?.readUInt32LE(DBF_COUNT_AT) ?? 0);
  const attributes =
    dbf &&
    parseDbf(dbf, beside('.cpg')?.toString() ?? encodingOf(dbf.subarray(dbf.readUInt16LE(DBF_HEADER_LENGTH_AT))));
  const geometries = parseShp(shp);
  if (attributes && attributes.length !== geometries.length)
    throw new Error(`${path} has ${geometries.length} shapes, but its .dbf has ${attributes.length} rows`);

  const features = geometries.map((geometry, index) => ({
    attributes: { ...attributes?.[index], [LAYER_COLUMN]: basename(stem) },
    geometry,
  }));
  const projection = beside('.prj')?.toString().trim();
  return projection ? inDegrees(features, projection) : features;
}
