import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

export const CSV_TYPE = 'text/csv; charset=utf-8';

/** Without it Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run. Apostrophes in front count too, so that the one added here can be told from them. */
const FORMULA = /^'*[=+\-@\t\r]/;

/** Rows that each end with a line break. Text that looks like a formula gets an apostrophe; numbers never do. */
export function csvLines(rows: CsvCell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** A whole file, or the start of one that is continued with `csvLines`. */
export function csvFile(header: string[], rows: CsvCell[][] = []): string {
  return BYTE_ORDER_MARK + csvLines([header]) + csvLines(rows);
}

/** Undoes the apostrophe of `csvLines`. */
export function withoutFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
