import { escape } from 'es-toolkit';

import { COLUMNS, type Row } from './rows';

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

/** An inline string is never read as a formula. */
function cellXml(cell: Row[number], address: string): string {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  const text = escape(cell).replace(
    SPELLED_OUT,
    (match) => `_x${match.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** A workbook of one sheet, compressed as it is pulled. The XLSX libraries' writers push, and buffer what is not taken. */
export async function* xlsxContent(slices: AsyncIterable<Row[]>): AsyncGenerator<Uint8Array> {
  const { Zip, ZipDeflate } = await import('fflate');
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  function startPart(name: string): (xml: string, isLast?: boolean) => void {
    const part = new ZipDeflate(name, { level: 1 });
    zip.add(part);
    return (xml, isLast) => part.push(Buffer.from(xml), isLast);
  }
  for (const [name, xml] of Object.entries(FIXED_PARTS)) startPart(name)(PROLOGUE + xml, true);

  let rowNumber = 0;
  const rowXml = (row: Row): string =>
    `<row r="${++rowNumber}">${row.map((cell, column) => cellXml(cell, COLUMN_LETTERS[column] + rowNumber)).join('')}</row>`;
  const columns = COLUMN_WIDTHS.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const write = startPart('xl/worksheets/sheet1.xml');
  write(`${PROLOGUE}<worksheet xmlns="${SPREADSHEET}"><cols>${columns.join('')}</cols><sheetData>${rowXml(COLUMNS)}`);
  for await (const rows of slices) {
    write(rows.map(rowXml).join(''));
    yield* ready.splice(0);
  }
  write('</sheetData></worksheet>', true);
  zip.end();
  yield* ready;
}
