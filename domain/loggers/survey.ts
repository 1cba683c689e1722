import { nameKey } from '../imports/cells';
import { checkLimit, FileError } from '../imports/limits';
import type { Row } from '../imports/table';
import { Calendar, type DateReading } from './calendar';
import type { Layout } from './layout';
import { readNumber, readWorded } from './numbers';
import type { Series, SeriesIndex, Station } from './series';
import { timeReader } from './timeColumns';
import type { DateOrder } from './times';

/** What a first pass over all the rows finds, before anything is stored. */
export interface Survey {
  layout: Layout;
  stations: Station[];
  series: Series[];
  /** More than one if the file leaves the order of its dates open. */
  dateReadings: DateReading[];
  nightTimes: number[];
  /** The zone of the first row, if it states one. */
  zone: string | undefined;
}

/** Files that are joined end to end repeat their header. If it has changed, values would go to the wrong channels. */
function checkForOtherHeader({ row, cells }: Row, { names, time }: Layout): void {
  const isSame = (column: number): boolean => nameKey(cells[column] ?? '') === nameKey(names[column]);
  const timeColumn = time.columns.date ?? time.columns.year ?? 0;
  if (names[timeColumn] && isSame(timeColumn) && !names.every((_name, column) => isSame(column)))
    throw new FileError(`Row ${row} starts a table with other columns. Split the file there, and import each part.`);
}

export function survey(
  rows: Iterable<Row>,
  layout: Layout,
  index: SeriesIndex,
  now: number,
  order?: DateOrder,
): Survey {
  const { decimalMark, time: timeColumns } = layout;
  const timeOf = timeReader(timeColumns);
  const calendar = new Calendar();
  let zone: string | undefined;
  for (const row of rows) {
    const { cells } = row;
    const time = timeOf(cells);
    if (!time) checkForOtherHeader(row, layout);
    if (!time || row.fault) continue;
    if (calendar.size === 0) zone = time.zone ?? (cells[timeColumns.columns.zone ?? -1] || timeColumns.zone);
    calendar.add(time);
    checkLimit('dates', calendar.size);
    for (const series of index.known(cells) ?? index.add(cells)) {
      const cell = cells[series.column];
      if (!cell || (series.sample && !series.sample.sentAs)) continue;
      const value = readNumber(cell, decimalMark ?? '.');
      if (series.missing.includes(value)) continue;
      series.sample = Number.isNaN(value) ? (readWorded(cell, decimalMark) ?? series.sample) : { value };
      series.unit ??= series.sample?.unit;
    }
  }
  const dateReadings = calendar.likelyReadings(now);
  const nightTimes = zone ? [] : calendar.nightTimes(order ?? dateReadings[0].order);
  return { layout, stations: index.stations, series: index.series, dateReadings, nightTimes, zone };
}
