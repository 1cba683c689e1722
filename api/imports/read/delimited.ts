import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { withoutFormulaGuard } from '@/domain/csv';
import type { Kind } from '@/domain/imports/fields';
import { checkLimit, FileError } from '@/domain/imports/limits';
import { findHeader, HEADER_SEARCH_ROWS, tableOf, type Table } from '@/domain/imports/table';

export const SEPARATORS = [',', ';', '\t', '|'];
/** A spreadsheet can save all of its 1,048,576 rows, though most are empty. */
const LINES_PER_ROW = 11;

/** After ", " the parser takes a quote for text. */
export function tidy(cell: string): string {
  return withoutFormulaGuard((cell.startsWith(' ') ? cell.replace(/^ +"(.*)" *$/, '$1') : cell).trim());
}

export function isBinary(text: string): boolean {
  return /[\x01-\x08]|\0\0\0/.test(text.slice(0, 1000));
}

export function withPlainLineEnds(text: string): string {
  return text.replace(/\r+\n?/g, '\n');
}

export function readDelimited(text: string, kind: Kind): Table {
  if (isBinary(text))
    throw new FileError(
      'This kind of file cannot be imported. Use CSV, TSV, XLSX, GeoJSON, KML, KMZ or a zipped shapefile.',
    );
  const lines = withPlainLineEnds(text);
  // The parser's own guess is misled by titles and by decimal commas, so the separator is the one that yields a header.
  const delimiter = maxBy(SEPARATORS, (separator) => {
    const { data } = Papa.parse<string[]>(lines.slice(0, 2 ** 19), {
      delimiter: separator,
      preview: HEADER_SEARCH_ROWS,
    });
    return findHeader(
      data.map((cells) => cells.map(tidy)),
      kind,
    ).merit;
  });

  const grid: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(lines, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      if (errors.length > 0)
        throw new FileError(
          `Row ${grid.length + 1} has a quotation mark that is not closed, or text after one. The file may be cut short.`,
        );
      grid.push(data.map(tidy));
      if (data.some(Boolean)) filled++;
      checkLimit('rows', Math.max(filled - HEADER_SEARCH_ROWS, grid.length / LINES_PER_ROW));
    },
  });
  return tableOf(grid, kind);
}
