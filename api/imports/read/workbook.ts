import { orderBy } from 'es-toolkit';
import { zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';

import { choiceKey, quoted } from '@/domain/imports/cells';
import type { Kind } from '@/domain/imports/fields';
import { FileError } from '@/domain/imports/limits';
import { findHeader, tableOf, type Table } from '@/domain/imports/table';

import type { Archive } from './archive';
import { withLeadingZeros } from './padding';
import { cellOf } from './text';

export async function readWorkbook(archive: Archive, kind: Kind, wanted: string | undefined): Promise<Table> {
  // The library unpacks without a limit, so it is given only what has passed ours.
  const checked = zipSync(Object.fromEntries(withLeadingZeros(archive)), { level: 0 });
  const sheets = (
    await readSheets(Buffer.from(checked.buffer), { parseNumber: (text) => (/^\d+$/.test(text) ? text : Number(text)) })
  )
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
