import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { orderBy } from 'es-toolkit';
import readSheets from 'read-excel-file/node';

import { choiceKey, quoted } from '@/domain/imports/cells';
import type { Kind } from '@/domain/imports/fields';
import { FileError } from '@/domain/imports/limits';
import { findHeader, tableOf, type Table } from '@/domain/imports/table';

import type { Archive } from './archive';
import { parsing } from './faults';
import { withLeadingZeros } from './padding';
import { cellOf } from './text';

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
  const checked = await repack(withLeadingZeros(archive));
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
