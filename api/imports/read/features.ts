import { checkLimit } from '@/domain/imports/limits';
import type { Table } from '@/domain/imports/table';

import { cellOf } from './text';

export interface RawFeature {
  attributes: Record<string, unknown>;
  geometry: unknown;
}

export interface Layer {
  features: RawFeature[];
  /** The text of a .prj, or a name such as EPSG:32755. Without one, coordinates are degrees. */
  projection?: string;
  encoding?: string;
}

/** Each attribute that any feature has becomes a column. */
export function tableOfFeatures(features: RawFeature[]): Table {
  checkLimit('rows', features.length);
  const columns = new Map<string, number>();
  const rows = features.map(({ attributes, geometry }, index) => {
    const cells: string[] = [];
    for (const [header, value] of Object.entries(attributes)) {
      const column = columns.get(header) ?? columns.size;
      checkLimit('columns', columns.set(header, column).size);
      cells[column] = cellOf(value);
    }
    return { row: index + 1, cells, geometry };
  });
  return { headers: [...columns.keys()], rows, hasGeometry: true, notes: [] };
}
