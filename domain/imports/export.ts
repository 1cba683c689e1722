import { stringify as toWkt, type GeoJSONGeometry } from 'wellknown';

import { csvFile, csvLines, type CsvCell } from '../csv';
import type { LineGeometry } from '../lines/schemas';
import type { Boundary } from '../sites/schemas';
import type { AssetFormat } from './calls';
import { isShape, KINDS, type Field, type Kind } from './fields';
import { TANK_FIELDS } from './tanks';

export type ExportedRow = Partial<Record<Field, CsvCell>> & { shape?: Boundary | LineGeometry };

/** A file is its start, then its pages with `between` between them, then its end. */
interface AssetWriter {
  start: string;
  page(rows: ExportedRow[]): string;
  between: string;
  end: string;
}

export function assetWriter(kind: Kind, format: AssetFormat): AssetWriter {
  // Marks are written with their channels.
  const fields = KINDS[kind].fields.filter(
    (field) => !['position', 'low_mark', 'high_mark', ...TANK_FIELDS].includes(field),
  );
  if (format === 'csv') {
    const cells = (row: ExportedRow): CsvCell[] =>
      fields.map((field) => (field === 'geometry' ? toWkt(row.shape as GeoJSONGeometry) : row[field]));
    return { start: csvFile(fields), page: (rows) => csvLines(rows.map(cells)), between: '', end: '' };
  }
  // A pivot's centre is not its geometry, so it stays among the properties.
  const properties = fields.filter((field) =>
    isShape(kind) ? field !== 'geometry' : field !== 'lat' && field !== 'lon',
  );
  const feature = (row: ExportedRow): string =>
    JSON.stringify({
      type: 'Feature',
      properties: Object.fromEntries(properties.map((field) => [field, row[field] ?? null])),
      geometry: row.shape ?? (row.lat === null ? null : { type: 'Point', coordinates: [row.lon, row.lat] }),
    });
  return {
    start: '{"type":"FeatureCollection","features":[\n',
    page: (rows) => rows.map(feature).join(',\n'),
    between: ',\n',
    end: '\n]}\n',
  };
}
