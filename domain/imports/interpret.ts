import { uniq } from 'es-toolkit';

import type { Preview, Skipped } from './calls';
import { columnsOf } from './columns';
import { entriesOf, type Entry } from './entries';
import type { Kind, Mapping } from './fields';
import { FileError } from './limits';
import { chooseColumns, mappingOf, mayCountRows } from './propose';
import { notesOn, problemWith } from './review';
import type { Table } from './table';
import { meaningsOf } from './vocabulary';

const EXAMPLES = 3;
const LONGEST_EXAMPLE = 40;
const LONGEST_FIELD_NUMBER = 6;

/** All that can be said of a file without looking at what the organisation already has. */
export interface Interpretation {
  total: number;
  entries: Entry[];
  skipped: Skipped[];
  mapping: Mapping;
  notes: string[];
  /** The ids mean something only within this file or its site, so another file's "1" is another thing. */
  idsAreLocal: boolean;
  layout: Pick<Preview, 'problem' | 'sheets' | 'sheet' | 'encoding' | 'has_geometry' | 'columns'>;
}

function idsAreLocal(kind: Kind, header: string, entries: Entry[]): boolean {
  if (/external/i.test(header)) return false;
  const ids = entries.flatMap((entry) => entry.external_id ?? []);
  if (kind === 'areas') return ids.every((id) => id.length <= LONGEST_FIELD_NUMBER);
  // "Serial no." also heads the row numbers of many a sheet, but those start at 1.
  return mayCountRows(ids) && (ids.includes('1') || !meaningsOf(header).has('serial'));
}

function encodingShown({ encoding: name, headers, rows }: Table): Preview['encoding'] {
  if (!name || name === 'ascii') return null;
  const isBeyondAscii = (cell: string): boolean => /[^\0-\x7f]/.test(cell);
  const cells = rows.find((row) => row.cells.some(isBeyondAscii))?.cells ?? headers;
  return { name, example: (cells.find(isBeyondAscii) ?? '').slice(0, LONGEST_EXAMPLE) };
}

export function interpret(table: Table, kind: Kind, given: Mapping, templateKeys: string[]): Interpretation {
  if (table.rows.length === 0)
    throw new FileError(
      table.hasGeometry ? 'The file holds no points or boundaries.' : 'The file has no rows below its header.',
    );
  const columns = columnsOf(table, kind);
  const chosen = chooseColumns(table, columns, kind, given, templateKeys);
  const problem = problemWith(table, columns, kind, chosen, given);
  const { entries, skipped } = problem ? { entries: [], skipped: [] } : entriesOf(table, kind, chosen);
  const mapping = mappingOf(chosen);
  return {
    total: table.rows.length,
    entries,
    skipped,
    mapping,
    notes: [...table.notes, ...notesOn(columns, chosen)],
    idsAreLocal: idsAreLocal(kind, String(mapping.external_id), entries),
    layout: {
      problem,
      sheets: table.sheets ?? [],
      sheet: table.sheet ?? null,
      encoding: encodingShown(table),
      has_geometry: table.hasGeometry,
      columns: columns.map(({ header, sample }) => ({
        header,
        examples: uniq(sample)
          .slice(0, EXAMPLES)
          .map((cell) => cell.slice(0, LONGEST_EXAMPLE)),
      })),
    },
  };
}
