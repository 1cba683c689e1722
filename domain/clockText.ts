import dayjs from 'dayjs';

import { formatWallClock, type DateStyle } from './locale';
import { HOUR, MINUTE, zoneOffset } from './time';

/** An instant on the clocks of a zone, or else of the reader's own. */
export function formatTime(time: number | string, style: DateStyle, timeZone?: string): string {
  const instant = new Date(time);
  const offset = timeZone ? zoneOffset(+instant, timeZone) : -instant.getTimezoneOffset() * MINUTE;
  return formatWallClock(+instant + offset, style);
}

/** "9 Jan 2027, 07:42". */
export function formatMoment(time: number | string, timeZone?: string): string {
  return `${formatTime(time, 'date', timeZone)}, ${formatTime(time, 'clock', timeZone)}`;
}

/** A time in the reader's own zone: "07:42", with the date when that is not today. */
export function formatClock(time: number | string, now: number): string {
  const moment = dayjs(time);
  const clock = formatTime(time, 'clock');
  if (moment.isSame(now, 'day')) return clock;
  return `${clock}, ${formatTime(time, moment.isSame(now, 'year') ? 'day' : 'date')}`;
}

/** An hour of the day: "18:00" or "6:00 PM". */
export function formatHour(hour: number): string {
  return formatWallClock(hour * HOUR, 'clock');
}
