import { orderBy } from 'es-toolkit';

import { isBlank } from './cells';
import type { Field, Kind } from './fields';
import { fitsOf, type FieldScores } from './headers';
import type { Table } from './table';

const SAMPLE_SIZE = 200;

/** A column as evidence of what it holds. */
export interface Column {
  index: number;
  header: string;
  fits: FieldScores;
  /** Filled cells from all along the file. */
  sample: string[];
  /** The share of rows in which it is filled. */
  filled: number;
}

export function columnsOf(table: Table, kind: Kind): Column[] {
  const rows = table.rows.filter(({ fault }) => !fault);
  return table.headers.map((header, index) => {
    const cells = rows.map((row) => row.cells[index] ?? '').filter((cell) => !isBlank(cell));
    const step = Math.ceil(cells.length / SAMPLE_SIZE);
    const sample = cells.filter((_cell, place) => place % step === 0);
    return { index, header, fits: fitsOf(header, kind), sample, filled: cells.length / (rows.length || 1) };
  });
}

export function shareOf({ sample }: Column, test: RegExp | ((cell: string) => unknown)): number {
  return sample.filter((cell) => (test instanceof RegExp ? test.test(cell) : test(cell))).length / (sample.length || 1);
}

/** 1 when these columns together tell apart every row in which they are filled. */
export function distinctShare({ rows }: Table, ...columns: Column[]): number {
  const keys = rows
    .filter(({ fault, cells }) => !fault && !isBlank(cells[columns[0].index] ?? ''))
    .map(({ cells }) => columns.map(({ index }) => cells[index]).join('\0'));
  return new Set(keys).size / (keys.length || 1);
}

export function fitOf(column: Column, field: Field): number {
  return column.fits[field] ?? 0;
}

/** The best first, and among equals the leftmost. */
export function candidateColumns(columns: Column[], field: Field): Column[] {
  return orderBy(
    columns.filter((column) => fitOf(column, field) > 0),
    [(column) => fitOf(column, field)],
    ['desc'],
  );
}
