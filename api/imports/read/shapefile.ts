import { basename } from 'node:path';

import { LAYER_COLUMN } from '@/domain/imports/table';

import type { Archive } from './archive';
import { encodingInCpg, readDbf } from './dbf';
import { damaged, parsing } from './faults';
import type { Layer } from './features';

const HEADER_LENGTH = 100;
const FILE_LENGTH_AT = 24;

/** Reads the .shp at `path` with the files that lie beside it. */
export async function readShapefile(archive: Archive, path: string, shp: Buffer, encoding?: string): Promise<Layer> {
  // Its CommonJS build runs only in browsers.
  const { parseShp } = await import('shpjs');
  const stem = path.slice(0, -'.shp'.length);
  const beside = (ending: string): Buffer | undefined =>
    archive.get(stem + ending) ?? archive.get(stem + ending.toUpperCase());
  // The library stops without a word where a file is cut short.
  if (shp.length < HEADER_LENGTH || shp.readInt32BE(FILE_LENGTH_AT) * 2 > shp.length)
    throw damaged('shapefile', `${path} is cut short`);
  const dbf = beside('.dbf');
  const table = dbf && readDbf(dbf, encoding ?? encodingInCpg(beside('.cpg')?.toString() ?? ''));
  const geometries = await parsing('shapefile', () => parseShp(shp));
  if (table && table.rows.length !== geometries.length)
    throw damaged('shapefile', `${path} has ${geometries.length} shapes, but its .dbf has ${table.rows.length} rows`);

  const features = geometries.flatMap((geometry, index) => {
    const attributes = table?.rows[index];
    return attributes === null ? [] : { attributes: { ...attributes, [LAYER_COLUMN]: basename(stem) }, geometry };
  });
  return { features, projection: beside('.prj')?.toString().trim() || undefined, encoding: table?.encoding };
}
