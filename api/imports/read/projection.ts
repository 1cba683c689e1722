import { dirname, relative } from 'node:path';

import { groupBy, noop, round } from 'es-toolkit';
import initGdal, { type Gdal } from 'gdal3.js/node';

import { checkLimit, FileError } from '@/domain/imports/limits';

import { shiftErrorAt } from './datumShifts';
import type { Layer } from './features';

/** About a millimetre. */
const DECIMALS = 8;
const LARGEST_ERROR_M = 10;
const LONGEST_NAME = 80;
const WGS_84 = 'EPSG:4326';
const WGS_72 = 'EPSG:4322';

/** GDAL would take anything else for the name of a file. */
const WKT_OR_CODE = /^(\w+CR?S\s*\[|EPSG:\d+$)/i;
/** Datums on the ellipsoids of WGS 84 and GRS 80, unless EPSG lists a shift for them, lie within metres of GPS. */
const MODERN_ELLIPSOID = /,\s*6378137(\.0*)?\s*,/;
const PLAIN_DEGREES = /^GEOGCS\["(GCS_WGS_1984|WGS ?84)"/i;

/** Every coordinate pair of unchecked GeoJSON. */
function collectPoints(value: unknown, points: number[][], depth: number): void {
  checkLimit('levels of nesting', depth);
  if (typeof value !== 'object' || value === null) return;
  if (!Array.isArray(value)) {
    const { coordinates, geometries } = value as Record<string, unknown>;
    collectPoints(coordinates ?? geometries, points, depth + 1);
  } else if (Number.isFinite(value[0]) && Number.isFinite(value[1])) points.push(value as number[]);
  else for (const member of value) collectPoints(member, points, depth + 1);
}

function loadGdal(): Promise<Gdal> {
  // The library looks for its data from the working directory.
  const path = relative(process.cwd(), dirname(require.resolve('gdal3.js')));
  return initGdal({ path, errorHandler: noop });
}

async function transform(points: number[][], from: string, to: string): Promise<number[][]> {
  const gdal = await loadGdal();
  const pairs = points.map(([x, y]) => [x, y]);
  const moved = await gdal.gdaltransform(pairs, ['-s_srs', from, '-t_srs', to, '-output_xy']);
  return moved.map((point) => point.map((degrees) => round(degrees, DECIMALS)));
}

/**
 * Where EPSG lists no shift for a datum, PROJ silently applies none, which can be hundreds of metres out. It then
 * gives the same longitude in WGS 72 as in WGS 84, though those two lie 0.554″ apart everywhere.
 */
async function lacksDatumShift(points: number[][], projection: string, placed: number[][]): Promise<boolean> {
  if (MODERN_ELLIPSOID.test(projection)) return false;
  return (await transform(points, projection, WGS_72)).some(([lon], index) => lon === placed[index][0]);
}

function cannotPlace(projection: string, why: string): FileError {
  const name = (/"(.+?)"/.exec(projection)?.[1] ?? projection).slice(0, LONGEST_NAME);
  return new FileError(`The projection "${name}" ${why}. Save the file in degrees (WGS 84, EPSG:4326).`);
}

/** Rewrites the layers' coordinates as degrees. Layers of one projection go together, as each look-up is slow. */
export async function convertToDegrees(layers: Layer[]): Promise<void> {
  const projected = layers.filter(({ projection }) => projection && !PLAIN_DEGREES.test(projection));
  for (const { projection = '' } of projected) {
    if (!WKT_OR_CODE.test(projection)) throw cannotPlace(projection, 'is not known');
  }
  for (const [projection, alike] of Object.entries(groupBy(projected, (layer) => layer.projection ?? ''))) {
    const points: number[][] = [];
    for (const { geometry } of alike.flatMap((layer) => layer.features)) collectPoints(geometry, points, 1);
    checkLimit('boundary points', points.length);
    if (points.length === 0) continue;
    const placed = await transform(points, projection, WGS_84);
    // For a projection that it cannot read, the library gives zeros.
    if (placed.every(([lon, lat]) => !lon && !lat)) throw cannotPlace(projection, 'is not known');
    if (await lacksDatumShift(points, projection, placed))
      throw cannotPlace(projection, 'has no known conversion to GPS positions at this place');
    if ((await shiftErrorAt(await loadGdal(), projection, placed)) > LARGEST_ERROR_M)
      throw cannotPlace(
        projection,
        `has no conversion to GPS positions that is good to ${LARGEST_ERROR_M} m at this place`,
      );
    points.forEach((point, index) => point.splice(0, 2, ...placed[index]));
  }
}
