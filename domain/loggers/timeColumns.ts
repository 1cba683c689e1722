import { range } from 'es-toolkit';

import { FileError } from '../imports/limits';
import { toIsoFast } from '../time';
import type { CellKind } from './body';
import type { Header } from './header';
import { readWrittenTime, spelledOut, type WrittenTime } from './times';
import { folded, MENTIONS_TIME, TIME_PARTS } from './vocabulary';
import { zoneIn } from './zones';

type Part = keyof typeof TIME_PARTS;

export interface TimeColumns {
  columns: Partial<Record<Part | 'date' | 'halfOfDay', number>>;
  /** A clock of 130 is half past one. Otherwise a bare number is an hour. */
  isClockPacked: boolean;
  /** Stated in the header, or above it. */
  zone?: string;
}

const ZONE_NOTE = /(?:time ?zone|utc offset|(?:times|timestamps) (?:are )?in)\b.{0,60}/i;
/** Open-Meteo puts a table of one row above its readings. */
const ZONE_IN_TABLE = /timezone_abbreviation\n.*/;

function findColumns({ headings }: Header, kinds: CellKind[], rows: string[][]): TimeColumns['columns'] {
  const all = range(headings.length);
  const names = headings.map(({ name }) => folded(name.replace(/\(.*\)/, '')));
  const numbers = all.filter((column) => kinds[column] === 'number');
  const named = (part: Part): number | undefined => numbers.find((column) => TIME_PARTS[part].test(names[column]));
  const timesIn = (column: number): WrittenTime[] =>
    rows.flatMap((cells) => readWrittenTime(spelledOut(cells[column] ?? '')) ?? []);

  const dated = all
    .filter((column) => kinds[column] === 'date' || (kinds[column] === 'number' && MENTIONS_TIME.test(names[column])))
    .map((column) => ({ column, times: timesIn(column) }))
    .filter(({ times }) => times.length >= rows.length / 4);
  // Further times, such as that of a day's highest value, are not the row's own. The same time with its zone is.
  const date =
    dated.find(
      ({ column, times: [first] }) =>
        MENTIONS_TIME.test(names[column]) && first.clock !== undefined && (first.zone ?? zoneIn(headings[column].key)),
    ) ?? dated.at(0);
  const extras = { zone: all.find((column) => TIME_PARTS.zone.test(names[column])), millisecond: named('millisecond') };
  if (date?.times.some(({ clock, zone }) => clock || zone)) return { date: date.column, ...extras };

  const month = date ? undefined : named('month');
  const besideDate = date ? [date.column + 1, date.column - 1] : [];
  const clock =
    [...besideDate, ...all.filter((column) => TIME_PARTS.clock.test(names[column]))].find(
      (column) => kinds[column] === 'clock',
    ) ?? numbers.find((column) => column !== date?.column && TIME_PARTS.clock.test(names[column]));
  // "Min" is a minute only where it follows the hour.
  const following = (column: number | undefined, name: RegExp): number | undefined =>
    column !== undefined && kinds[column] === 'number' && name.test(names[column + 1] ?? '') ? column + 1 : undefined;
  const minute = following(clock, TIME_PARTS.minute);
  const halfOfDay = clock !== undefined && /^[ap]\.?m\.?$/i.test(rows[0][clock + 1]) ? clock + 1 : undefined;
  const ofDay = { clock, halfOfDay, minute, second: following(minute, TIME_PARTS.second), ...extras };
  if (date) return { date: date.column, ...ofDay };

  const year = named('year');
  const day = named(month === undefined ? 'dayOfYear' : 'day');
  if (year === undefined || day === undefined)
    throw new FileError('No column of dates was found. Each row needs its date, such as 2027-01-31 06:00.');
  return month === undefined ? { year, dayOfYear: day, ...ofDay } : { year, month, day, ...ofDay };
}

export function findTimeColumns(header: Header, kinds: CellKind[], rows: string[][]): TimeColumns {
  const columns = findColumns(header, kinds, rows);
  const { date, clock } = columns;
  const headings = [date, clock].flatMap((column) => (column === undefined ? [] : header.headings[column]));
  return {
    columns,
    isClockPacked: clock !== undefined && rows.some((cells) => /^\d{3,}$/.test(cells[clock])),
    zone:
      zoneIn(headings.map(({ key, unit = '' }) => `${key} ${unit}`).join(' ')) ??
      zoneIn((ZONE_IN_TABLE.exec(header.text) ?? ZONE_NOTE.exec(header.text))?.[0] ?? ''),
  };
}

function dateText({ date, year = 0, month, day = 0, dayOfYear = 0 }: TimeColumns['columns'], cells: string[]): string {
  if (date !== undefined) return spelledOut(cells[date] ?? '');
  const whole = (column: number): string => (cells[column] ?? '').replace(/[.,]0+$/, '');
  if (month !== undefined) return `${whole(year)}-${whole(month)}-${whole(day)}`;
  const days = Number(whole(dayOfYear));
  const isDay = /^\d{4}$/.test(whole(year)) && days >= 1 && days < 367;
  return isDay ? toIsoFast(Date.UTC(Number(whole(year)), 0, days)).slice(0, 10) : '';
}

function clockText(
  { columns: { clock = 0, halfOfDay, minute, second }, isClockPacked }: TimeColumns,
  cells: string[],
): string {
  const cell = cells[clock] ?? '';
  if (halfOfDay !== undefined) return `${cell} ${cells[halfOfDay]}`;
  if (!/^\d{1,6}([.,]\d+)?$/.test(cell)) return cell;
  if (isClockPacked) return cell.padStart(cell.length > 4 ? 6 : 4, '0').replace(/\d\d(?=\d)/g, '$&:');
  const hours = Number(cell.replace(',', '.'));
  const minutes = minute === undefined ? String(Math.round((hours % 1) * 60)) : (cells[minute] ?? '');
  const seconds = second === undefined ? '' : (cells[second] ?? '');
  return `${Math.floor(hours)}:${minutes.padStart(2, '0')}:${seconds.padStart(2, '0')}`;
}

/** A row's date and time of day as one text, however many columns they are spread over. */
export function timeText(time: TimeColumns, cells: string[]): string {
  const date = dateText(time.columns, cells);
  // A spreadsheet gives a date the time of midnight.
  return time.columns.clock === undefined ? date : `${date.replace(/[T ]0?0:00[:0.]*$/, '')} ${clockText(time, cells)}`;
}

/** In the time itself, in a column of zones or in the header. */
export function statedZone({ columns, zone }: TimeColumns, time: WrittenTime, cells: string[]): string | undefined {
  return time.zone ?? ((columns.zone !== undefined && cells[columns.zone]) || zone);
}

/** Neighbouring rows often share their time, which is then read once. */
export function timeReader(time: TimeColumns): (cells: string[]) => WrittenTime | undefined {
  let lastText = '';
  let last: WrittenTime | undefined;
  return (cells) => {
    const text = timeText(time, cells);
    if (text !== lastText) last = readWrittenTime(text);
    lastText = text;
    return last;
  };
}
