import { range } from 'es-toolkit';

import { quoted } from '../imports/cells';
import { FileError } from '../imports/limits';
import { roleOfName } from '../messages/names';
import { findBody } from './body';
import { readHeader, type Header, type Heading } from './header';
import { unitInCell } from './names';
import { decimalMarkOf, type DecimalMark } from './numbers';
import { findTimeColumns, type TimeColumns } from './timeColumns';
import { folded, LONG_TABLE, NOT_MEASURED, STATION_NAMES } from './vocabulary';

/** What each column of a logger's file is for. Columns are given by their place. */
export interface Layout extends Header {
  /** How many rows stand above the data. */
  start: number;
  time: TimeColumns;
  decimalMark: DecimalMark | undefined;
  station?: number;
  /** Set for a table with a row for each reading, which has a single column of values. */
  long?: { variable: number; unit?: number; channelId?: number };
  values: number[];
  unused: { column: string; reason: string }[];
}

const ROWS_FOR_DECIMALS = 300;

function whyNotMeasured({ key, name }: Heading, column: number): string | undefined {
  if (key === '#' || (column === 0 && key === 'Column 1')) return 'Row numbers';
  if (/_cd$/i.test(key)) return 'Flags';
  // A unit marks a measurement, whatever its name: "NO (ppb)", "Well (m)".
  const [reason] = NOT_MEASURED.find(([, pattern]) => pattern.test(folded(name))) ?? [];
  const hasUnit = key.replace(/ \(\d+\)$/, '') !== name;
  if (hasUnit && reason !== 'A position' && reason !== 'Times') return undefined;
  const isId = roleOfName(name) === 'identifier' || STATION_NAMES.some((pattern) => pattern.test(folded(name)));
  return reason ?? (isId ? 'Ids' : undefined);
}

/** Works a file's layout out from its first rows. `stationColumn` names that column, or with null says that there is none. */
export function findLayout(grid: string[][], separator?: string, stationColumn?: string | null): Layout {
  const body = findBody(grid);
  if (!body) throw new FileError('No readings were found. The file needs a header, and rows with a date and a number.');
  const header = readHeader(grid, body);
  const { headings } = header;
  const rows = grid.slice(body.start).filter((cells) => cells.some(Boolean));
  const time = findTimeColumns(header, body.kinds, rows);

  const free = range(headings.length).filter((column) => !Object.values(time.columns).includes(column));
  const named = (patterns: RegExp[], among = free): number | undefined =>
    patterns.flatMap((pattern) => among.filter((column) => pattern.test(folded(headings[column].name)))).at(0);
  const labels = free.filter((column) => !rows.some((cells) => /^-?\d+[.,]\d+$/.test(cells[column])));
  const [value, variable] = [named([LONG_TABLE.value]), named(LONG_TABLE.variable, labels)];
  const isLong = value !== undefined && variable !== undefined && body.kinds[value] !== 'text';

  const stations = labels.filter(
    (column) => headings[column].key === headings[column].name && !(isLong && column === variable),
  );
  const station =
    stationColumn === undefined
      ? named(STATION_NAMES, stations)
      : free.find((column) => headings[column].key === stationColumn);
  if (stationColumn && station === undefined) throw new FileError(`The file has no column ${quoted(stationColumn)}.`);

  const others = isLong ? [] : free.filter((column) => column !== station);
  const values = isLong ? [value] : others.filter((column) => !whyNotMeasured(headings[column], column));
  // Some meters follow each value with a column for its unit.
  for (const column of isLong ? [] : values) {
    if (LONG_TABLE.unit.test(folded(header.names[column + 1] ?? '')))
      headings[column].unit ??= unitInCell(rows[0][column + 1]);
  }
  const valueCells = rows.slice(0, ROWS_FOR_DECIMALS).flatMap((cells) => values.map((column) => cells[column] ?? ''));
  return {
    ...header,
    start: body.start,
    time,
    decimalMark: decimalMarkOf(valueCells, separator),
    station,
    long: isLong ? { variable, unit: named([LONG_TABLE.unit]), channelId: named([LONG_TABLE.channelId]) } : undefined,
    values,
    unused: others.flatMap((column) => {
      const reason = whyNotMeasured(headings[column], column);
      return reason ? { column: headings[column].key, reason } : [];
    }),
  };
}
