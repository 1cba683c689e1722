import { formatHour } from '../clockText';
import { wallClockAt } from '../graphs/timeAxis';
import { DAY, HOUR } from '../time';
import { isPastMark, percentLeft, type Marks } from './marks';

/** A place that will reach its mark within this time, or has less than this share of its range left, is due soon. */
export const DUE_SOON = 48 * HOUR;
const LITTLE_LEFT = 15;

/** "about 14:00", "tomorrow", "Thursday" or "in 12 days"; for the past "today", "yesterday" or "3 days ago". */
export function whenText(time: number, timeZone: string, now: number): string {
  const dayOf = (moment: number): number => Math.floor(+wallClockAt(moment, timeZone) / DAY);
  const days = dayOf(time) - dayOf(now);
  if (days < 0) return days === -1 ? 'yesterday' : `${-days} days ago`;
  if (time <= now) return 'today';
  if (time - now < HOUR) return 'within the hour';
  const hour = formatHour(wallClockAt(time + HOUR / 2, timeZone).hour());
  if (days === 0 || time - now < 12 * HOUR) return `about ${hour}`;
  if (days === 1) return 'tomorrow';
  return days < 7 ? wallClockAt(time, timeZone).format('dddd') : `in ${days} days`;
}

export function markTone(value: number, marks: Marks, dueAt: number | null, now: number): 'alarm' | 'warning' | 'ok' {
  if (isPastMark(value, marks)) return 'alarm';
  const isNear = (percentLeft(value, marks) ?? Infinity) < LITTLE_LEFT;
  return isNear || (dueAt !== null && dueAt - now <= DUE_SOON) ? 'warning' : 'ok';
}
