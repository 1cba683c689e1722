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

export async function readWorkbook(archive: Archive, kind: Kind, wanted: string | undefined): Promise<Table> {
  const checked = await repack(withLeadingZeros(archive));
  const sheets = (await parsing('workbook', () => readSheets(checked, { parseNumber })))
    .map(({ sheet, data }) => ({ sheet, grid: data.map((cells) => cells.map(cellOf)) }))
    .filter(({ grid }) => grid.length > 0);
  const [best] = orderBy(
    sheets.filter(({ sheet }) => wanted === undefined || sheet === wanted),
    [({ sheet }) => choiceKey(sheet) === choiceKey(kind), ({ grid }) => findHeader(grid, kind).merit],
    ['desc'],
  );
  if (!best)
    throw new FileError(
      wanted ? `The workbook has no sheet ${quoted(wanted)} with rows in it.` : 'The workbook is empty.',
    );
  const table = tableOf(best.grid, kind);
  if (sheets.length > 1 && !wanted)
    table.notes.unshift(`Of the ${sheets.length} sheets, only ${quoted(best.sheet)} was read.`);
  return { ...table, sheet: best.sheet, sheets: sheets.map(({ sheet }) => sheet) };
}
