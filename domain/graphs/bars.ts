import { formatTime } from '../clockText';
import type { DateStyle } from '../locale';
import { formatInterval } from '../measures/format';
import { bucketsFor, type Buckets } from '../readings/buckets';
import { DAY, HOUR, MINUTE, SECOND, startOfLocalDay, zoneOffset } from '../time';
import type { Period } from './ranges';
import { wallClockAt } from './timeAxis';

const WEEK = 7 * DAY;
const MOST_BARS = 63;
const BAR_WIDTHS = [5 * MINUTE, 15 * MINUTE, HOUR, DAY, WEEK];
const PERIOD_NAMES: Record<number, string | undefined> = { [HOUR]: 'hour', [DAY]: 'day', [WEEK]: 'week' };

/** Weeks begin on Monday. */
export function startOfLocalWeek(time: number, timeZone: string): number {
  return startOfLocalDay(time, timeZone, -((wallClockAt(time, timeZone).day() + 6) % 7));
}

/** The site's hours, days or weeks that cover a period. A channel that reports once a day gets no hourly bars. */
export function barsFor({ from, to }: Period, timeZone: string, expectedIntervalS: number): Buckets {
  const narrowest = Math.max((to - from) / MOST_BARS, Math.min(DAY, expectedIntervalS * SECOND));
  const width = BAR_WIDTHS.find((candidate) => candidate >= narrowest) ?? 4 * WEEK;
  if (width >= DAY) return bucketsFor(width >= WEEK ? startOfLocalWeek(from, timeZone) : from, to, timeZone, width);
  const offset = zoneOffset(from, timeZone);
  return { width, edges: bucketsFor(from + offset, to + offset, 'UTC', width).edges.map((edge) => edge - offset) };
}

export function barPeriodName(width: number): string {
  return PERIOD_NAMES[width] ?? formatInterval(width / SECOND);
}

/** "4 Jan, 06:00 to 07:00", "Mon 4 Jan" or "4 Jan to 10 Jan 2027". */
export function barCaption({ ts, end }: { ts: number; end: number }, timeZone: string): string {
  const at = (time: number, style: DateStyle): string => formatTime(time, style, timeZone);
  if (end - ts <= HOUR) return `${at(ts, 'day')}, ${at(ts, 'clock')} to ${at(end, 'clock')}`;
  return end - ts < 2 * DAY ? `${at(ts, 'weekday')} ${at(ts, 'day')}` : `${at(ts, 'day')} to ${at(end - 1, 'date')}`;
}
