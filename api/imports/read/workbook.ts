import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { orderBy } from 'es-toolkit';
import readSheets from 'read-excel-file/node';

import { choiceKey, quoted } from '@/domain/imports/cells';
import type { Kind } from '@/domain/imports/fields';
import { FileError } from '@/domain/imports/limits';
import { findHeader, tableOf, type Table } from '@/domain/imports/table';

import type { Archive } from './archive';
import { showsMidnight, withLeadingZeros } from './cellStyles';
import { parsing } from './faults';
import { mendWorkbook } from './mendWorkbook';
import { cellOf } from './text';

const DATE_AND_TIME = /^\d{4}-\d\d-\d\dT/;
const MIDNIGHT = 'T00:00:00.000';

/** The workbook library unpacks without a limit, so it is given only what has passed ours. */
async function repack(archive: Archive): Promise<Buffer> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0, dataDescriptor: false });
  for (const [path, bytes] of archive) await zip.add(path, new Uint8ArrayReader(bytes));
  return Buffer.from(await zip.close());
}

function parseNumber(text: string): string | number {
  return /^\d+$/.test(text) ? text : Number(text);
}

/** The names of the sheets that have rows, and the cells of those or of the `wanted` one. There is at least one. */
export async function sheetsOf(
  archive: Archive,
  wanted: string | undefined,
  toCell: (value: unknown) => string,
): Promise<{ names: string[]; sheets: { sheet: string; grid: string[][] }[] }> {
  const checked = await repack(withLeadingZeros(mendWorkbook(archive)));
  const filled = (await parsing('workbook', () => readSheets(checked, { parseNumber }))).filter(
    ({ data }) => data.length > 0,
  );
  const sheets = filled
    .filter(({ sheet }) => wanted === undefined || sheet === wanted)
    .map(({ sheet, data }) => ({ sheet, grid: data.map((cells) => cells.map(toCell)) }));
  if (sheets.length === 0)
    throw new FileError(
      wanted ? `The workbook has no sheet ${quoted(wanted)} with rows in it.` : 'The workbook is empty.',
    );
  return { names: filled.map(({ sheet }) => sheet), sheets };
}

/** A workbook holds a date alone as its midnight, under which a day's rain would belong to the day before. */
export function withPlainDates(grid: string[][], archive: Archive): string[][] {
  const hasTimes = grid.some((cells) => cells.some((cell) => DATE_AND_TIME.test(cell) && !cell.endsWith(MIDNIGHT)));
  if (hasTimes || showsMidnight(archive)) return grid;
  return grid.map((cells) => cells.map((cell) => (DATE_AND_TIME.test(cell) ? cell.replace(MIDNIGHT, '') : cell)));
}

export async function readWorkbook(archive: Archive, kind: Kind, wanted: string | undefined): Promise<Table> {
  const { names, sheets } = await sheetsOf(archive, wanted, cellOf);
  const [best] = orderBy(
    sheets,
    [({ sheet }) => choiceKey(sheet) === choiceKey(kind), ({ grid }) => findHeader(grid, kind).merit],
    ['desc'],
  );
  const table = tableOf(best.grid, kind);
  if (names.length > 1 && !wanted)
    table.notes.unshift(`Of the ${names.length} sheets, only ${quoted(best.sheet)} was read.`);
  return { ...table, sheet: best.sheet, sheets: names };
}
