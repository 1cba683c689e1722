import { countBy, maxBy, range } from 'es-toolkit';

import type { Kind } from './fields';
import { fitsOf, PLAIN_FIT } from './headers';
import { checkLimit } from './limits';

export interface Row {
  /** As a spreadsheet shows it, or the place of a feature in its file. */
  row: number;
  cells: string[];
  /** Unchecked GeoJSON, for a file of features. */
  geometry?: unknown;
  /** Why the row cannot be used, whichever columns are chosen. */
  fault?: string;
}

/** What every format is read into. */
export interface Table {
  headers: string[];
  rows: Row[];
  hasGeometry: boolean;
  notes: string[];
  sheets?: string[];
  sheet?: string;
  /** Absent for a workbook, which states its own. */
  encoding?: string;
}

/** Added to a shapefile's attributes. */
export const LAYER_COLUMN = 'File name';

/** Some agencies put hundreds of comment lines above the header. */
export const HEADER_SEARCH_ROWS = 1000;

const MOST_CANDIDATES = 50;
const LONGEST_HEADER = 200;

/** No header is a decimal, a negative number or an angle such as 34-10S. */
const MEASUREMENT = /^([+\-−]?\d+[.,]\d+|[-−]\d+|\d+[-°º: ][-\d.,°º:'"′″ ]{1,20}[NSEW]|\d{6,7}[NSEW])$/;
const YEAR = /^(19|20)\d\d$/;
const UNIT = /^(|-|[([].*[)\]]|°|deg(rees)?|dd|m|s|min)$/i;
const TOTALS = /^((grand |sub)?totals?|sum|summe|gesamt):?$/i;

function filledCount(cells: string[]): number {
  return cells.reduce((count, cell) => (cell ? count + 1 : count), 0);
}

function isComment(cells: string[]): boolean {
  return /^(#|\/\/|```|---|===)/.test(cells[0] ?? '');
}

/** Whether a row is of a piece with the next: 12 above 13, or "Tank 1" above "Tank 2". A year may head numbers. */
function resembles(cells: string[], next: string[]): boolean {
  const withoutDigits = (cell: string): string => cell.replace(/\d+/g, '0');
  return cells.some(
    (cell, column) => /\d/.test(cell) && !YEAR.test(cell) && withoutDigits(cell) === withoutDigits(next[column] ?? ''),
  );
}

interface Header {
  /** The header's row or, when there is none, the first row of data. */
  index: number;
  exists: boolean;
  /** Higher for a grid that looks more like a list of this kind. It chooses between separators, and between sheets. */
  merit: number;
}

/** The row that names the most fields. Failing that, the first that is as wide as most. */
export function findHeader(grid: string[][], kind: Kind): Header {
  const rows = grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells, index) => ({
      cells,
      index,
      filled: filledCount(cells),
      isData: cells.some((cell) => MEASUREMENT.test(cell)),
    }))
    .filter(({ filled }) => filled > 0);
  const body = rows.filter(({ cells }) => !isComment(cells));
  const widths = Object.entries(countBy(body, ({ filled }) => filled));
  const width = Number(maxBy(widths, ([filled, count]) => count * Math.sqrt(Number(filled)))?.[0] ?? 1);
  checkLimit('columns', width);

  const candidates = rows
    // Of a run of comments, only the last can be the header.
    .filter(
      ({ cells }, place) => !(isComment(cells) && isComment(rows[place + 1]?.cells ?? []) && !rows[place + 1].isData),
    )
    .filter(({ isData, filled }) => !isData && filled >= width / 2)
    .slice(0, MOST_CANDIDATES)
    .map(({ cells, index, filled }) => {
      const fits = cells.flatMap((cell) => (cell ? Object.entries(fitsOf(cell, kind)) : []));
      return { index, filled, named: new Set(fits.filter(([, fit]) => fit >= PLAIN_FIT).map(([field]) => field)).size };
    });
  const best = maxBy(candidates, ({ named, filled }) => Math.min(named, filled));
  if (best && Math.min(best.named, best.filled) >= 2)
    return { index: best.index, exists: true, merit: 1000 * best.named + width };

  const first = body.find(({ filled }) => filled >= width);
  if (!first) return { index: 0, exists: false, merit: 0 };
  const startsWithData = first.isData || resembles(first.cells, body[body.indexOf(first) + 1]?.cells ?? []);
  if (best?.named && (best.index < first.index || width === 1 || (best.index === first.index && !startsWithData)))
    return { index: best.index, exists: true, merit: 1000 + best.filled };
  return { index: first.index, exists: !startsWithData, merit: width };
}

/** Gives a name that was given before a number: `Temp`, `Temp (2)`. */
export function numbering(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    let distinct = name;
    for (let count = 2; taken.has(distinct); count++) distinct = `${name} (${count})`;
    taken.add(distinct);
    return distinct;
  };
}

function distinctHeaders(cells: string[], width: number): string[] {
  const distinct = numbering();
  return range(width).map((index) => {
    const header =
      cells[index]
        ?.slice(0, LONGEST_HEADER)
        .replace(/^#\s*(?=\S)/, '')
        .replace(/\s+/g, ' ') || `Column ${index + 1}`;
    return distinct(header);
  });
}

export function extraCellsFault(cells: string[], width: number): string | undefined {
  if (cells.length <= width || !cells.slice(width).some(Boolean)) return undefined;
  return `It has ${cells.length} cells where the header has ${width}. Put quotes around a value that holds the separator`;
}

/** Finds the table in a sheet of trimmed cells, among its title, notes, empty rows and totals. */
export function tableOf(grid: string[][], kind: Kind): Table {
  const { index, exists } = findHeader(grid, kind);
  const headerCells = exists ? grid[index] : [];
  const rows: Row[] = grid
    .map((cells, place) => ({ row: place + 1, cells }))
    .slice(exists ? index + 1 : index)
    .filter(({ cells }) => cells.some(Boolean));
  checkLimit('rows', rows.length);
  const width = grid[index]?.length ?? 0;
  checkLimit('columns', width);

  const lastFull = rows.findLast(({ cells }) => filledCount(cells) > 1);
  const gapAfterTable = lastFull && grid.findIndex((cells, place) => place >= lastFull.row && !cells.some(Boolean));
  for (const row of rows) {
    const { cells, row: number } = row;
    const standsAlone = filledCount(cells) === 1 && lastFull !== undefined;
    if ((standsAlone && isComment(cells)) || (gapAfterTable && gapAfterTable > 0 && number > gapAfterTable))
      row.fault = 'It is a note';
    else if (exists && cells.every((cell, column) => cell === headerCells[column])) row.fault = 'It repeats the header';
    else if (row === rows[0] && cells.every((cell) => UNIT.test(cell))) row.fault = 'It holds units';
    else if (
      number >= (lastFull?.row ?? Infinity) &&
      cells.filter((cell) => /\p{L}/u.test(cell)).length === 1 &&
      TOTALS.test(cells.find(Boolean) ?? '')
    )
      row.fault = 'It is a total';
    else row.fault = extraCellsFault(cells, width);
  }
  const notes = exists
    ? index > 0
      ? [`Row ${index + 1} was taken as the header.`]
      : []
    : ['No header was found, so the columns are numbered.'];
  return { headers: distinctHeaders(headerCells, width), rows, hasGeometry: false, notes };
}
