import { Readable } from 'node:stream';

import { escape } from 'es-toolkit';
import { ZipFile } from 'yazl';

import { COLUMNS, rowsOf, type FileContent } from './rows';

const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';
const COLUMN_LETTERS = 'ABCDEFG';
const COLUMN_WIDTHS = [30, 24, 24, 22, 12, 8, 40];

function relationship(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONS}/${type}" Target="${target}"/>
  </Relationships>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${MEDIA}-officedocument.spreadsheetml.worksheet+xml"/>
  </Types>`,
  '_rels/.rels': relationship('officeDocument', 'xl/workbook.xml'),
  'xl/_rels/workbook.xml.rels': relationship('worksheet', 'worksheets/sheet1.xml'),
  'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}">
    <sheets><sheet name="Readings" sheetId="1" r:id="rId1"/></sheets>
  </workbook>`,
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
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

const sheetXml: FileContent = async function* (slices) {
  let rowNumber = 0;
  const rowXml = (row: (string | number)[]): string =>
    `<row r="${++rowNumber}">${row.map((cell, column) => cellXml(cell, COLUMN_LETTERS[column] + rowNumber)).join('')}</row>`;
  const columns = COLUMN_WIDTHS.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${PROLOGUE}<worksheet xmlns="${SPREADSHEET}"><cols>${columns.join('')}</cols><sheetData>${rowXml(COLUMNS)}`;
  for await (const slice of slices) yield rowsOf(slice, escapeText).map(rowXml).join('');
  yield '</sheetData></worksheet>';
};

/** A workbook of one sheet, compressed as it is pulled. The XLSX libraries' writers push, and buffer what is not taken. */
export const xlsxContent: FileContent = (slices) => {
  const zip = new ZipFile();
  for (const [name, xml] of Object.entries(FIXED_PARTS)) zip.addBuffer(Buffer.from(PROLOGUE + xml), name);
  zip.addReadStream(Readable.from(sheetXml(slices), { highWaterMark: 1 }), 'xl/worksheets/sheet1.xml', {
    compressionLevel: 1,
  });
  zip.end();
  return zip.outputStream;
};
