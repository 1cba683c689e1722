import { QUARTER_HOUR } from '../../readings/summaries';
import { DAY, HOUR, instantOfWallClock, startOfLocalDay, zoneOffset } from '../../time';
import type { Period } from './specs';

const NIGHT_STARTS = -6 * HOUR;
const NIGHT_ENDS = 9 * HOUR;

export interface Span {
  from: number;
  to: number;
}

/** Every span starts on a quarter of an hour, as summaries do. */
export function spanOf(period: Period, now: number, timeZone: string): Span {
  if (period === 'today') return { from: startOfLocalDay(now, timeZone), to: now };
  if (period !== 'last_night')
    return { from: (Math.floor((now - period.hours * HOUR) / QUARTER_HOUR) + 1) * QUARTER_HOUR, to: now };
  const midnight = Math.floor((now + zoneOffset(now, timeZone)) / DAY) * DAY;
  return {
    from: instantOfWallClock(midnight + NIGHT_STARTS, timeZone),
    to: Math.min(now, instantOfWallClock(midnight + NIGHT_ENDS, timeZone) - 1),
  };
}
