import { foldText } from '../search';
import { DAY, HOUR, MINUTE, SECOND, toIsoFast } from '../time';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A time as a file has it, before the order of its date and its zone are known. */
export interface WrittenTime {
  date: string;
  /** Milliseconds into the day. Absent for a date alone. */
  clock?: number;
  zone?: string;
}

/** English, German, French, Spanish, Portuguese, Italian and Dutch. */
const MONTHS =
  'jan|ene|gen fe[bv] mar|mrt a[pvb]r ma[yig]|mei jun|juin|giu jul|juil|lug aug|aou|ago se[pt] o[cktu]t nov de[cz]|dic'
    .split(' ')
    .map((starts) => new RegExp(`^(${starts})`));

const DATE = [
  String.raw`\d{1,4}[-/]\d{1,2}[-/]\d{1,4}`,
  String.raw`\d{1,4}\. ?\d{1,2}\. ?\d{2,4}`,
  String.raw`\d{1,4}[-/. ]{1,2}[a-zäéû]{3,10}[-/., ]{1,2}\d{2,4}`,
  String.raw`[a-zäéû]{3,10}[-/. ]{1,2}\d{1,2}[-/, ]{1,2}\d{2,4}`,
].join('|');
const WEEKDAY = String.raw`(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?`;
const CLOCK = String.raw`(\d{1,2})[:.h](\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.? ?(?:m\.?)?(?![a-z]))?`;
const ZONE = String.raw`[a-z]{1,5}|(?:UTC|GMT)?[+-]\d\d?(?::?\d\d)?`;
const TIME = new RegExp(String.raw`^${WEEKDAY}(${DATE})(?:[T_,\s-]+${CLOCK}\s*(${ZONE})?)?$`, 'i');
const CLOCK_FIRST = /^(\d\d?:\d\d(?::\d\d)?) +(\S+)$/;
const LONGEST_TIME = 60;

const COMPACT = /^((?:19|20)\d\d)(0[1-9]|1[0-2])([0-3]\d)(?:[T _]?(\d\d):?(\d\d)?:?(\d\d)?(Z)?)?$/;
const EPOCH = /^1\d{9}(\d{3}|\.\d+)?$/;
const SPREADSHEET_DAYS = /^[2-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_START = Date.UTC(1899, 11, 30);

/** Writes out a time that is only digits: `202401311500`, epoch seconds or milliseconds, or a spreadsheet's days. */
export function spelledOut(cell: string): string {
  const [, year, month, day, hour, minute = '00', second = '00', zone = ''] = COMPACT.exec(cell) ?? [];
  if (year) return `${year}-${month}-${day}${hour ? ` ${hour}:${minute}:${second}${zone}` : ''}`;
  if (EPOCH.test(cell)) return toIsoFast(Math.round(Number(cell) * (/^\d{13}$/.test(cell) ? 1 : SECOND)));
  if (!SPREADSHEET_DAYS.test(cell)) return cell;
  const seconds = Math.round((Number(cell.replace(',', '.')) * DAY) / SECOND);
  return toIsoFast(SPREADSHEET_START + seconds * SECOND).slice(0, -1);
}

export function readWrittenTime(text: string): WrittenTime | undefined {
  const match = text.length <= LONGEST_TIME && (TIME.exec(text) ?? TIME.exec(text.replace(CLOCK_FIRST, '$2 $1')));
  if (!match) return undefined;
  const [, date, hours, minutes, seconds = '0', half, zone] = match;
  if (hours === undefined) return { date };
  const isAfternoon = half === 'p' || half === 'P';
  const hour = half ? (Number(hours) % 12) + (isAfternoon ? 12 : 0) : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  const clock = hour * HOUR + Number(minutes) * MINUTE + Math.round(second * SECOND);
  return Number(minutes) < 60 && second <= 60 && clock <= DAY ? { date, clock, zone } : undefined;
}

/** The order that a date's own spelling settles, by a long year in front or a month's name. */
function ownOrder([first, second]: string[]): DateOrder | undefined {
  if (/^\d{4}$/.test(first)) return 'ymd';
  if (/\D/.test(first)) return 'mdy';
  return /\D/.test(second) ? 'dmy' : undefined;
}

/** The midnight that starts a date, counted as if in UTC. Undefined if there is no such date. */
export function readDate(date: string, fileOrder: DateOrder): number | undefined {
  const parts = foldText(date).split(/[-/., ]+/);
  const order = ownOrder(parts) ?? fileOrder;
  const [yearText, monthText, dayText] = ['y', 'm', 'd'].map((letter) => parts[order.indexOf(letter)]);
  if (yearText.length !== 2 && yearText.length !== 4) return undefined;
  const century = Number(yearText) < 70 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const month = /\D/.test(monthText) ? MONTHS.findIndex((name) => name.test(monthText)) : Number(monthText) - 1;
  const midnight = new Date(Date.UTC(year, month, Number(dayText)));
  return midnight.getUTCMonth() === month && midnight.getUTCDate() === Number(dayText) ? midnight.getTime() : undefined;
}
