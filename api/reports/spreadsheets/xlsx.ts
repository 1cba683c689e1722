import { Readable } from 'node:stream';
import { ReadableStream as WebStream } from 'node:stream/web';

import { TextReader, ZipWriter } from '@zip.js/zip.js';
import { escape } from 'es-toolkit';

import { DAY, HOUR, zoneOffset } from '@/domain/time';

import { COLUMNS, rowsOf, type FileContent } from './rows';
import type { Slice } from './slices';

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';
// A spreadsheet's dates know no zone, so each is on the site's clocks, with its offset in a column of its own.
const SHEET_COLUMNS = [...COLUMNS, 'utc_offset_h'];
const COLUMN_LETTERS = 'ABCDEFGH';
const COLUMN_WIDTHS = [20, 24, 24, 22, 12, 8, 40, 12];
/** Spreadsheets count days from the end of 1899. */
const DAYS_BEFORE_1970 = 25_569;
/** A fraction of a day is not exact, and some readers would cut 02:00 down to 01:59:59.999. */
const NUDGE_MS = 0.002;

function relationships(targets: Record<string, string>): string {
  const entries = Object.entries(targets).map(
    ([type, target], index) => `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.worksheet+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.styles+xml"/>
  </Types>`,
  '_rels/.rels': relationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': relationships({ worksheet: 'worksheets/sheet1.xml', styles: 'styles.xml' }),
  'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}">
    <sheets><sheet name="Readings" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${SPREADSHEET}">
    <numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy-mm-dd hh:mm:ss"/></numFmts>
    <fonts count="1"><font><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills count="1"><fill><patternFill patternType="none"/></fill></fills>
    <borders count="1"><border/></borders>
    <cellXfs count="2"><xf numFmtId="0"/><xf numFmtId="164" applyNumberFormat="1"/></cellXfs>
  </styleSheet>`,
};

/** XML has no way to hold these characters, so the format spells them `_x0001_`, and guards that spelling likewise. */
const SPELLED_OUT = /[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g;

function escapeText(text: string): string {
  return escape(text).replace(
    SPELLED_OUT,
    (match) => `_x${match.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** An inline string is never read as a formula. */
function cellXml(cell: string | number, address: string): string {
  const dateStyle = address.startsWith('A') ? ' s="1"' : '';
  if (typeof cell === 'number') return `<c r="${address}"${dateStyle}><v>${cell}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function sheetRowsOf(slice: Slice): (string | number)[][] {
  const offsetAt = (ts: number): number => zoneOffset(ts, slice.channel.timezone);
  const rows = rowsOf(slice, escapeText, (ts) => DAYS_BEFORE_1970 + (ts + offsetAt(ts) + NUDGE_MS) / DAY);
  rows.forEach((row, index) => row.push(offsetAt(slice.times[index]) / HOUR));
  return rows;
}

const sheetXml: FileContent = async function* (slices) {
  let rowNumber = 0;
  const rowXml = (row: (string | number)[]): string => {
    rowNumber++;
    const cells = row.map((cell, column) => cellXml(cell, COLUMN_LETTERS[column] + rowNumber));
    return `<row r="${rowNumber}">${cells.join('')}</row>`;
  };
  const columns = COLUMN_WIDTHS.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${PROLOGUE}<worksheet xmlns="${SPREADSHEET}"><cols>${columns.join('')}</cols><sheetData>${rowXml(SHEET_COLUMNS)}`;
  for await (const slice of slices) yield sheetRowsOf(slice).map(rowXml).join('');
  yield '</sheetData></worksheet>';
};

async function writeWorkbook(output: WritableStream, sheet: Readable): Promise<void> {
  // Not every spreadsheet opens Zip64, which is the default for an entry of unknown size.
  const zip = new ZipWriter(output, { level: 1, zip64: false });
  for (const [name, xml] of Object.entries(FIXED_PARTS)) await zip.add(name, new TextReader(PROLOGUE + xml));
  await zip.add('xl/worksheets/sheet1.xml', WebStream.from(sheet) as ReadableStream);
  await zip.close();
}

/** A workbook of one sheet, compressed as it is pulled. The XLSX libraries' writers push, and buffer what is not taken. */
export const xlsxContent: FileContent = (slices) => {
  const { readable, writable } = new TransformStream();
  const output = Readable.fromWeb(readable as WebStream);
  const sheet = Readable.from(sheetXml(slices), { objectMode: false });
  writeWorkbook(writable, sheet).catch((error: Error) => output.destroy(error));
  return output;
};
