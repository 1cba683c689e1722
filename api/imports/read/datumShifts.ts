import { once } from 'es-toolkit';
import type { Gdal } from 'gdal3.js/node';

/** In the library's own file system. GDAL does not say how good a conversion is, but the EPSG data there does. */
const EPSG_DATABASE = '/input/../usr/share/proj/proj.db';

/** A published conversion from a datum to WGS 84, and the box in which it holds. */
interface Shift {
  error_m: number;
  south: number;
  north: number;
  west: number;
  east: number;
}

const openEpsg = once(async (gdal: Gdal) => (await gdal.open(EPSG_DATABASE)).datasets[0]);

/** A query for the projection's datum. Only digits, letters and underscores of the file's text get into it. */
function datumOf(projection: string): string {
  const code = /^EPSG:(\d+)$/i.exec(projection)?.[1];
  if (code)
    return `select datum_code from geodetic_crs where auth_name = 'EPSG' and code in (
      select ${code} union select geodetic_crs_code from projected_crs where auth_name = 'EPSG' and code = ${code})`;
  // Programs write an underscore for a space or a sign, and to `like` it stands for any character.
  const name = /DATUM\s*\[\s*"(.{1,100}?)"/i.exec(projection)?.[1].replace(/\W/g, '_') ?? '';
  return `select code from geodetic_datum where auth_name = 'EPSG' and name like '${name}'
    union select code from alias_name where table_name = 'geodetic_datum' and alt_name like '${name}'`;
}

async function shiftsOf(gdal: Gdal, projection: string): Promise<Shift[]> {
  const query = `
    select accuracy as error_m, south_lat as south, north_lat as north, west_lon as west, east_lon as east
    from helmert_transformation_table as shift
    join geodetic_crs as crs on crs.auth_name = source_crs_auth_name and crs.code = source_crs_code
    join usage on object_table_name = 'helmert_transformation'
      and object_auth_name = shift.auth_name and object_code = shift.code
    join extent on extent.auth_name = extent_auth_name and extent.code = extent_code
    where shift.auth_name = 'EPSG' and target_crs_code = 4326 and not shift.deprecated and accuracy is not null
      and datum_code in (${datumOf(projection)})`;
  const { layers } = await gdal.ogrinfo<Shift>(await openEpsg(gdal), ['-features', '-sql', query.trim()]);
  return layers.flatMap(({ features }) => features.map(({ properties }) => properties));
}

function holdsAt({ south, north, west, east }: Shift, [lon, lat]: number[]): boolean {
  const isBetween = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isBetween && lat >= south && lat <= north;
}

/** The stated error, in metres, of the best shift at the worst of these places. It is 0 where none is listed. */
export async function shiftErrorAt(gdal: Gdal, projection: string, places: number[][]): Promise<number> {
  const shifts = (await shiftsOf(gdal, projection)).sort((a, b) => a.error_m - b.error_m);
  if (shifts.length === 0) return 0;
  const bestAt = (place: number[]): Shift => shifts.find((shift) => holdsAt(shift, place)) ?? shifts[0];
  return places.reduce((worst, place) => Math.max(worst, bestAt(place).error_m), 0);
}
