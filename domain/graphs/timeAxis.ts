import { scaleUtc } from 'd3-scale';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { uniq } from 'es-toolkit';

import { formatWallClock, type DateStyle } from '../locale';
import { DAY, instantOfWallClock, MINUTE, zoneOffset } from '../time';
import type { Period } from './ranges';

dayjs.extend(utc);

export function wallClockAt(time: number, timeZone: string): dayjs.Dayjs {
  return dayjs.utc(time + zoneOffset(time, timeZone));
}

/** "07:42", with the date unless that is today, on the zone's clocks. */
export function formatSiteClock(time: number, timeZone: string, now: number): string {
  const [moment, today] = [wallClockAt(time, timeZone), wallClockAt(now, timeZone)];
  const clock = formatWallClock(+moment, 'clock');
  if (moment.isSame(today, 'day')) return clock;
  return `${formatWallClock(+moment, Math.abs(now - time) < 180 * DAY ? 'day' : 'date')} ${clock}`;
}

/** "Perth time", unless its clocks agree with the reader's at both ends of the period. */
export function foreignZoneName(timeZone: string, readerZone: string, { from, to }: Period): string | undefined {
  if ([from, to].every((time) => zoneOffset(time, timeZone) === zoneOffset(time, readerZone))) return undefined;
  return `${timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
}

function tickStyle(wallClock: dayjs.Dayjs, span: number): DateStyle {
  if (+wallClock % MINUTE !== 0) return 'clockWithSeconds';
  if (+wallClock % DAY !== 0) return 'clock';
  if (wallClock.date() !== 1 || span < 120 * DAY) return 'day';
  return wallClock.month() === 0 ? 'year' : 'month';
}

/** At most `most` round times on the zone's own clocks. */
export function timeTicks({ from, to }: Period, timeZone: string, most: number): { time: number; label: string }[] {
  const scale = scaleUtc().domain([+wallClockAt(from, timeZone), +wallClockAt(to, timeZone)]);
  let wanted = most;
  while (wanted > 1 && scale.ticks(wanted).length > most) wanted--;
  return uniq(scale.ticks(wanted).map((wallClock) => instantOfWallClock(+wallClock, timeZone)))
    .filter((time) => time >= from && time <= to)
    .map((time) => {
      const wallClock = wallClockAt(time, timeZone);
      return { time, label: formatWallClock(+wallClock, tickStyle(wallClock, to - from)) };
    });
}
