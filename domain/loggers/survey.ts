import { nameKey } from '../imports/cells';
import { checkLimit, FileError } from '../imports/limits';
import type { Row } from '../imports/table';
import { Calendar, type DateReading } from './calendar';
import { RunningTotalDetector, IntervalDetector } from './detectors';
import type { Layout } from './layout';
import { readNumber, readWorded } from './numbers';
import type { Series, SeriesIndex, Station } from './series';
import { statedZone, timeReader } from './timeColumns';
import type { DateOrder } from './times';
import { MENTIONS_RAIN } from './vocabulary';
import { readZone } from './zones';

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
  const spacings: IntervalDetector[] = [];
  const movements: (RunningTotalDetector | undefined)[] = [];
  let stated: string | undefined;

  function addSeries(cells: string[]): Series[] {
    const added = index.add(cells);
    const spacing = new IntervalDetector();
    for (const { name } of added) {
      spacings.push(spacing);
      movements.push(MENTIONS_RAIN.test(name) ? new RunningTotalDetector() : undefined);
    }
    return added;
  }

  function noteCell(series: Series, cell: string): void {
    const movement = movements[series.index];
    const hasNumber = series.sample && !series.sample.sentAs;
    if (!cell || (hasNumber && !movement)) return;
    const value = readNumber(cell, decimalMark ?? '.');
    if (series.missing.includes(value)) return;
    if (!Number.isNaN(value)) movement?.add(value);
    if (hasNumber) return;
    series.sample = Number.isNaN(value) ? (readWorded(cell, decimalMark) ?? series.sample) : { value };
    series.unit ??= series.sample?.unit;
  }

  for (const row of rows) {
    const { cells } = row;
    const time = timeOf(cells);
    if (!time) checkForOtherHeader(row, layout);
    if (!time || row.fault) continue;
    if (calendar.size === 0) stated = statedZone(timeColumns, time, cells);
    calendar.add(time);
    checkLimit('dates', calendar.size);
    const inRow = index.known(cells) ?? addSeries(cells);
    spacings[inRow[0]?.index]?.add(time);
    for (const series of inRow) noteCell(series, cells[series.column]);
  }
  const zone = stated && readZone(stated, 'UTC', now) !== undefined ? stated : undefined;
  const dateReadings = calendar.likelyReadings(now);
  const dateOrder = order ?? dateReadings[0].order;
  for (const series of index.series) {
    const spacing = spacings[series.index];
    series.intervalS = spacing.usualSeconds();
    series.isRunningTotal = movements[series.index]?.isRunningTotal(spacing.isNewestFirst(dateOrder));
  }
  const nightTimes = zone ? [] : calendar.nightTimes(dateOrder);
  return { layout, stations: index.stations, series: index.series, dateReadings, nightTimes, zone };
}
