// Two things that the format allows, and that the workbook library gets wrong.
import { withSheetsEdited, type Archive } from './archive';

const CELL_WITHOUT_ADDRESS = /<(\w+:)?c(?=[\s/>])(?![^<>]*\sr=)/;
const ROW_OR_CELL = /<(?:\w+:)?(row|c)(?=[\s/>])(?=([^<>]*))/g;
const LETTERS = 26;

function columnLetters(column: number): string {
  if (column === 0) return '';
  return columnLetters(Math.floor((column - 1) / LETTERS)) + String.fromCharCode(65 + ((column - 1) % LETTERS));
}

function columnNumber(letters: string): number {
  return [...letters].reduce((column, letter) => column * LETTERS + letter.charCodeAt(0) - 64, 0);
}

/** A row or a cell that gives no address follows the one before it. */
function withAddresses(sheet: string): string {
  if (!CELL_WITHOUT_ADDRESS.test(sheet)) return sheet;
  let row = 0;
  let column = 0;
  return sheet.replace(ROW_OR_CELL, (tagStart, name: string, attributes: string) => {
    const [address, letters, digits] = /\sr=["']([A-Z]{0,3})(\d+)/.exec(attributes) ?? [];
    if (name === 'row') {
      row = address ? Number(digits) : row + 1;
      column = 0;
      return tagStart;
    }
    column = address ? columnNumber(letters) : column + 1;
    return address ? tagStart : `${tagStart} r="${columnLetters(column)}${row}"`;
  });
}

export function mendWorkbook(archive: Archive): Archive {
  // The library knows only "1", and would put every date four years early.
  const workbook = String(archive.get('xl/workbook.xml')).replace(/date1904=["']true["']/, 'date1904="1"');
  return withSheetsEdited(archive, withAddresses).set('xl/workbook.xml', Buffer.from(workbook));
}
