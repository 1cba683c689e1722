// A logger's file can be far longer than a list of sites, so its text is read a piece at a time, as often as is needed.
import { attempt, isPlainObject, maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { FileError, MAX_LOGGER_WORKBOOK_BYTES } from '@/domain/imports/limits';
import type { Row } from '@/domain/imports/table';
import { findBody } from '@/domain/loggers/body';

import { spacedLineReader } from './aligned';
import { unpack } from './archive';
import { isBinary, SEPARATORS, tidy, withPlainLineEnds } from './delimited';
import { isZip, refuseKnownMistakes, type ReadOptions } from './file';
import { cellOf, decoderOf, encodingOf, timedCellOf } from './text';
import { sheetsOf, withPlainDates } from './workbook';

/** Gives up to `length` of a file's bytes, and none past its end. */
export type ByteSource = (position: number, length: number) => Buffer;

export interface StreamedTable {
  /** The first rows, from which the layout is found. */
  head: string[][];
  separator?: string;
  rows(): Iterable<Row>;
  sheets: string[];
  sheet?: string;
  encoding?: string;
}

type Cells = Omit<Row, 'row'>;

const FIRST_PIECE_BYTES = 2 ** 18;
const PIECE_BYTES = 2 ** 15;
const LONGEST_LINE = 2 ** 17;
const HEAD_ROWS = 2000;
/** A few signs such as ° and µ are too little to tell other code pages from these. */
const LOGGERS_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const NO_TABLE = 'This kind of file cannot be imported. Export the readings as CSV, text or XLSX.';

/** Where the last whole row ends. A line break within quotes ends none, unless the quote is never closed. */
function endOfRows(text: string): number {
  const end = text.lastIndexOf('\n') + 1;
  const isInQuotes = text.slice(0, end).split('"').length % 2 === 0;
  return (isInQuotes && text.lastIndexOf('\n', text.lastIndexOf('"', end - 1)) + 1) || end;
}

/** Each piece ends with a line break, but for a last line that has none. */
function* piecesOf(source: ByteSource, encoding: string): Generator<string, undefined> {
  const decoder = decoderOf(encoding);
  let rest = '';
  let position = 0;
  for (let bytes = source(0, FIRST_PIECE_BYTES); bytes.length > 0; bytes = source(position, PIECE_BYTES)) {
    position += bytes.length;
    const text = rest + decoder.write(bytes);
    // The other half of a CRLF may be in the next piece.
    const held = text.endsWith('\r') ? '\r' : '';
    const lines = withPlainLineEnds(held ? text.slice(0, -1) : text);
    const end = endOfRows(lines);
    rest = lines.slice(end) + held;
    if (rest.length > LONGEST_LINE && !rest.includes('\n')) throw new FileError(NO_TABLE);
    if (end > 0) yield lines.slice(0, end);
  }
  yield* withPlainLineEnds(rest).match(/^[^]*\n|[^]+/g) ?? [];
}

/** A row that a power cut has damaged must not take those after it along, so then each line is read by itself. */
function delimitedRows(lines: string, delimiter: string): Cells[] {
  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, newline: '\n' });
  if (errors.length === 0) return lines ? data.map((cells) => ({ cells: cells.map(tidy) })) : [{ cells: [] }];
  if (lines.includes('\n')) return lines.split('\n').flatMap((line) => delimitedRows(line, delimiter));
  return [{ cells: data[0], fault: 'It has a quotation mark that is not closed, or text after one' }];
}

/** One JSON object on each line, as in Lapwing's export, whose opening bracket stands in for the header. */
function jsonLineReader(sample: string[]): (line: string) => Cells {
  const objectIn = (line: string): Record<string, unknown> | undefined => {
    const [, value] = attempt((): unknown => JSON.parse(line.replace(/,$/, '')));
    return isPlainObject(value) ? value : undefined;
  };
  const names = Object.keys(objectIn(sample[1]) ?? {});
  return (line) => {
    if (['[', ']', ''].includes(line)) return { cells: line === '[' ? names : [] };
    const object = objectIn(line);
    return object
      ? { cells: names.map((name) => cellOf(object[name])) }
      : { cells: [line], fault: 'It is not valid JSON' };
  };
}

function readersFor(sample: string[]): { separator?: string; read(lines: string): Cells[] }[] {
  const isJson = sample[0] === '[';
  const readLine = isJson ? jsonLineReader(sample) : spacedLineReader(sample);
  return [
    ...(isJson ? [] : SEPARATORS).map((separator) => ({
      separator,
      read: (lines: string) => delimitedRows(lines, separator),
    })),
    { read: (lines) => lines.split('\n').map(readLine) },
  ];
}

function merit(grid: string[][], mostColumnsCounted = Infinity): number {
  const [error, body] = attempt(() => findBody(grid.slice(0, HEAD_ROWS)));
  // A grid with too many columns is chosen over one with no readings, so that its limit is named.
  if (error) return 1;
  if (!body) return 0;
  return body.merit + Math.min(body.kinds.filter((kind) => kind === 'number').length, mostColumnsCounted);
}

function streamText(source: ByteSource, chosenEncoding?: string): StreamedTable {
  const encoding = chosenEncoding ?? encodingOf(source(0, FIRST_PIECE_BYTES), LOGGERS_ENCODINGS);
  const [first = '', second = ''] = piecesOf(source, encoding);
  if (isBinary(first)) throw new FileError(NO_TABLE);
  const sample = (first + second).split('\n').slice(0, HEAD_ROWS);
  const tried = readersFor(sample).map((reader) => ({
    ...reader,
    head: reader.read(sample.join('\n')).map(({ cells }) => cells),
  }));
  // Spaces also part "Bore 7", so finding more numbers must not make them win over a tab.
  const { read, head, separator } = maxBy(tried, (each) => merit(each.head, each.separator ? Infinity : 1)) ?? tried[0];

  function* rows(): Generator<Row> {
    let row = 0;
    let widthBefore = 0;
    for (const piece of piecesOf(source, encoding)) {
      const isWhole = piece.endsWith('\n');
      for (const { cells, fault } of read(isWhole ? piece.slice(0, -1) : piece)) {
        row++;
        const isCut = !isWhole && cells.length < widthBefore;
        yield { row, cells, fault: isCut ? 'The file ends in the middle of it' : fault };
        widthBefore = cells.length;
      }
    }
  }
  return { head, separator, rows, encoding, sheets: [] };
}

export function bytesAsSource(bytes: Buffer): ByteSource {
  return (position, length) => bytes.subarray(position, position + length);
}

/** A workbook or a zip is unpacked whole. */
export async function streamTable(source: ByteSource, options: ReadOptions): Promise<StreamedTable> {
  const start = source(0, PIECE_BYTES);
  refuseKnownMistakes(start);
  if (!isZip(start)) return streamText(source, options.encoding);

  const archive = await unpack(source(0, Infinity));
  if (!archive.has('xl/workbook.xml')) {
    const tables = [...archive].filter(([path]) => /\.([ct]sv|json)$/i.test(path));
    if (tables.length === 1) return streamText(bytesAsSource(tables[0][1]), options.encoding);
    throw new FileError(archive.has('content.xml') ? NO_TABLE : 'Unpack the zip, and choose the files in it.');
  }
  if (sumBy([...archive.values()], ({ length }) => length) > MAX_LOGGER_WORKBOOK_BYTES)
    throw new FileError(
      'The workbook is over the limit of about a million cells. Save the sheet as CSV, and import that.',
    );
  const { names, sheets } = await sheetsOf(archive, options.sheet, timedCellOf);
  const { sheet, grid: cellsAsRead } =
    sheets.find((each) => findBody(each.grid.slice(0, HEAD_ROWS))?.kinds.includes('date')) ??
    maxBy(sheets, (each) => merit(each.grid)) ??
    sheets[0];
  const grid = withPlainDates(cellsAsRead, archive);
  const rows = grid.map((cells, place) => ({ row: place + 1, cells }));
  return { head: grid.slice(0, HEAD_ROWS), rows: () => rows, sheet, sheets: names };
}
