import type { Period } from '../../graphs/ranges';
import { wallClockAt } from '../../graphs/timeAxis';
import { FUTURE_ALLOWANCE } from '../../monitor/readings';
import { DAY, HOUR, instantOfWallClock, startOfLocalDay, zoneOffset } from '../../time';
import { startOfSeason, type SeasonalSite } from '../season';
import type { FigurePeriod } from './specs';

const NIGHT_STARTS = -6 * HOUR;
const NIGHT_ENDS = 9 * HOUR;

/** A period that runs up to now takes in readings from a device whose clock runs a little ahead. */
export function spanOf(period: Exclude<FigurePeriod, 'season'>, now: number, timeZone: string): Period {
  if (period === 'today') return { from: startOfLocalDay(now, timeZone), to: startOfLocalDay(now, timeZone, 1) };
  if (period !== 'last_night' && 'wholeDays' in period)
    return { from: startOfLocalDay(now, timeZone, -period.wholeDays), to: startOfLocalDay(now, timeZone) };
  if (period !== 'last_night') return { from: now - period.hours * HOUR, to: now + FUTURE_ALLOWANCE + 1 };
  const midnight = Math.floor((now + zoneOffset(now, timeZone)) / DAY) * DAY;
  return {
    from: instantOfWallClock(midnight + NIGHT_STARTS, timeZone),
    to: instantOfWallClock(midnight + NIGHT_ENDS, timeZone),
  };
}

/** This season so far, and last season up to the same date and hour. */
export function seasonsUpTo(now: number, site: SeasonalSite): [current: Period, last: Period] {
  const aYearAgo = instantOfWallClock(+wallClockAt(now, site.timezone).subtract(1, 'year'), site.timezone);
  return [
    { from: startOfSeason(site, now), to: startOfSeason(site, now, 1) },
    { from: startOfSeason(site, now, -1), to: aYearAgo + 1 },
  ];
}
