import { range } from 'es-toolkit';

import { commonest } from '../commonest';
import { checkLimit } from '../imports/limits';
import { isMissingMark, isValue } from './numbers';
import { readWrittenTime, spelledOut } from './times';

export type CellKind = 'date' | 'clock' | 'number' | 'text' | 'missing';

/** Where the rows of readings begin, and what their columns mostly hold. */
export interface Body {
  start: number;
  kinds: CellKind[];
  /** Higher for a grid that looks more like readings. It chooses between separators, and between sheets. */
  merit: number;
}

const ROWS_COMPARED = 40;

function kindOf(cell = ''): CellKind {
  if (isMissingMark(cell)) return 'missing';
  if (isValue(cell)) return 'number';
  if (readWrittenTime(spelledOut(cell))) return 'date';
  return readWrittenTime(`2000-01-01 ${cell}`) ? 'clock' : 'text';
}

function holdsData(cells: string[]): boolean {
  const kinds = cells.filter(Boolean).map(kindOf);
  const filled = kinds.filter((kind) => kind !== 'text');
  return filled.length >= 2 && filled.some((kind) => kind !== 'missing');
}

function lastRowsOfData(grid: string[][]): string[][] {
  const rows: string[][] = [];
  for (const cells of grid.toReversed()) {
    checkLimit('columns', cells.length);
    if (holdsData(cells)) rows.push(cells);
    if (rows.length === ROWS_COMPARED) break;
  }
  // In a short file these reach up to the notes above the header, whose serial numbers would pass for readings.
  const dated = rows.filter((cells) => cells.some((cell) => kindOf(cell) === 'date'));
  return dated.length >= rows.length / 2 ? dated : rows;
}

/** The last rows show what the data is like. It starts at the first row that is like them, whatever stands above. */
export function findBody(grid: string[][]): Body | undefined {
  const lastRows = lastRowsOfData(grid);
  const kinds = range(Math.max(0, ...lastRows.map(({ length }) => length))).map(
    (column) =>
      commonest(lastRows.map((cells) => kindOf(cells[column])).filter((kind) => kind !== 'missing')) ?? 'missing',
  );
  const dateColumn = kinds.indexOf('date');
  const valueColumns = range(kinds.length).filter((column) => ['number', 'missing'].includes(kinds[column]));
  const numberColumns = valueColumns.filter((column) => kinds[column] === 'number');

  const isDated = (cells: string[] = []): boolean => kindOf(cells[dateColumn]) === 'date';
  function isLikeData(cells: string[]): boolean {
    if (dateColumn >= 0)
      return isDated(cells) && valueColumns.some((column) => cells[column] && kindOf(cells[column]) !== 'text');
    const own = numberColumns.map((column) => kindOf(cells[column]));
    return !own.includes('text') && own.filter((kind) => kind === 'number').length > own.length / 2;
  }
  let start = grid.findIndex(isLikeData);
  if (start < 0) return undefined;
  while (isDated(grid[start - 1])) start--;
  const isHeaded = grid.slice(0, start).some(({ length }) => length > kinds.length * 0.75);
  return { start, kinds, merit: (dateColumn >= 0 ? 4000 : 0) + (isHeaded ? 2000 : 0) };
}
