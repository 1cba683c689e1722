// Read here because the shapefile library keeps deleted rows, and takes a code page that it does not know for UTF-8.
import { range } from 'es-toolkit';
import iconv from 'iconv-lite';

import { checkLimit } from '@/domain/imports/limits';

import { damaged } from './faults';
import { encodingOf, textOf } from './text';

const ROW_COUNT_AT = 4;
const HEADER_LENGTH_AT = 8;
const ROW_LENGTH_AT = 10;
/** The header is one block, and then one for each column. */
const BLOCK = 32;
const TYPE_AT = 11;
const WIDTH_AT = 16;
const END_OF_HEADER = 0x0d;
const DELETED = 0x2a;

interface Dbf {
  /** Null for a row that is marked as deleted. */
  rows: (Record<string, string | number> | null)[];
  encoding: string;
}

/** A .cpg names ISO 8859-1 as "88591", and a code page as "1252", "ANSI 1252" or "OEM 850". */
export function encodingInCpg(cpg: string): string | undefined {
  const name = cpg
    .trim()
    .toLowerCase()
    .replace(/^8859[-_]?/, 'iso-8859-')
    .replace(/^(ansi )?(?=125\d$)/, 'windows-')
    .replace(/^(ansi |oem )?(?=\d+$)/, 'cp');
  return iconv.encodingExists(name) ? name : undefined;
}

/** The attribute table of a shapefile, in the dBASE format. */
export function readDbf(dbf: Buffer, knownEncoding: string | undefined): Dbf {
  if (dbf.length < BLOCK) throw damaged('shapefile', 'its .dbf is cut short');
  const rowCount = dbf.readUInt32LE(ROW_COUNT_AT);
  const headerLength = dbf.readUInt16LE(HEADER_LENGTH_AT);
  const rowLength = dbf.readUInt16LE(ROW_LENGTH_AT);
  checkLimit('rows', rowCount);
  if (headerLength + rowCount * rowLength > dbf.length) throw damaged('shapefile', 'its .dbf is cut short');
  const encoding = knownEncoding ?? encodingOf(dbf.subarray(headerLength));
  const textAt = (start: number, length: number): string =>
    textOf(dbf.subarray(start, start + length), encoding)
      .split('\0')[0]
      .trim();

  const columns: { name: string; isNumber: boolean; offset: number; width: number }[] = [];
  let offset = 1;
  for (let at = BLOCK; at + BLOCK <= headerLength && dbf[at] !== END_OF_HEADER; at += BLOCK) {
    const width = dbf[at + WIDTH_AT];
    if (width > 0)
      columns.push({ name: textAt(at, TYPE_AT), isNumber: /[NF]/.test(textAt(at + TYPE_AT, 1)), offset, width });
    offset += width;
  }
  if (offset > rowLength) throw damaged('shapefile', 'the columns of its .dbf are wider than the rows');

  const rows = range(rowCount).map((index) => {
    const start = headerLength + index * rowLength;
    if (dbf[start] === DELETED) return null;
    const cells = columns.map((column): [string, string | number] => {
      const text = textAt(start + column.offset, column.width);
      // A whole number stays as it is written, since an id can have more digits than a number holds.
      return [column.name, column.isNumber && /\D/.test(text) ? Number(text) : text];
    });
    return Object.fromEntries(cells);
  });
  return { rows, encoding };
}
