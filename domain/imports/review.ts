import { quoted } from './cells';
import { candidateColumns, shareOf, type Column } from './columns';
import type { Kind, Mapping } from './fields';
import { countsBackwards, numberIn } from './positions';
import type { ColumnsByField } from './propose';
import { readableShare } from './proposePosition';
import type { Table } from './table';

export const NOT_DEGREES =
  'Save the file with latitude and longitude in degrees (WGS 84, EPSG:4326), or as a zipped shapefile with its .prj.';

/** One stray value is a fault of its row. This many make it a fault of the column. */
const FEWEST_TO_JUDGE = 2;

/** What stands in the way of the whole import until other columns are chosen, or the file is mended. */
export function problemWith(
  table: Table,
  columns: Column[],
  kind: Kind,
  chosen: ColumnsByField,
  given: Mapping,
): string | null {
  if (table.hasGeometry || chosen.position?.length || chosen.geometry?.length) return null;
  if (kind === 'lines')
    return 'No lines were found. They come from GPX, GeoJSON, KML, KMZ, a zipped shapefile or a column of WKT.';
  const [lat, lon] = [chosen.lat?.[0], chosen.lon?.[0]];
  if (kind === 'areas' && !chosen.radius_m?.length)
    return 'No boundaries were found. Areas come from GeoJSON, KML, KMZ or a zipped shapefile, a column of WKT, or a centre with a radius in metres.';

  if (lat && lon) {
    const names = `${quoted(lat.header)} and ${quoted(lon.header)}`;
    const inMetres = [lat, lon].every((column) => shareOf(column, (cell) => Math.abs(numberIn(cell)) > 10_000) > 0.5);
    if (inMetres) return `${names} do not hold degrees, and may be metres on a grid. ${NOT_DEGREES}`;
    const onlyLongitudes = readableShare(lat, 'lon') - readableShare(lat, 'lat');
    const swapped =
      onlyLongitudes > 0.2 && onlyLongitudes * lat.sample.length >= FEWEST_TO_JUDGE && readableShare(lon, 'lat') > 0.95;
    return swapped && !given.lat
      ? `${names} look swapped: latitude runs only from -90 to 90. Choose the columns for each.`
      : null;
  }
  if (lat || lon) return `No column was found for the ${lat ? 'longitude' : 'latitude'}. Choose it.`;

  const angles = columns.filter((column) => shareOf(column, /^[+-]?\d{1,3}[.,]\d{3,}$/) > 0.5);
  if (angles.length >= 2 && given.lat === undefined)
    return `It is not clear whether ${quoted(angles[0].header)} or ${quoted(angles[1].header)} is the latitude. Choose the columns for latitude and longitude.`;
  if (kind === 'sites') return 'No positions were found. Choose the columns for latitude and longitude.';
  return chosen.name?.length || chosen.external_id?.length
    ? null
    : 'No names, ids or positions were found. Choose the column that names each device.';
}

export function notesOn(columns: Column[], chosen: ColumnsByField): string[] {
  const notes = (['lat', 'lon'] as const).flatMap((axis) => {
    const header = chosen[axis]?.[0]?.header;
    return header && countsBackwards(header, axis)
      ? [`${quoted(header)} was read as degrees ${axis === 'lat' ? 'south' : 'west'}.`]
      : [];
  });
  const [interval] = candidateColumns(columns, 'expected_interval_s');
  if (interval?.filled && !chosen.expected_interval_s)
    notes.push(
      `${quoted(interval.header)} was left out, as it has no unit. Write "15 min", or put the unit in the header.`,
    );
  return notes;
}
