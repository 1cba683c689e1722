import { scaleUtc } from 'd3-scale';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { uniq } from 'es-toolkit';

import { DAY, instantOfWallClock, MINUTE, zoneOffset } from '../time';
import type { Period } from './ranges';

dayjs.extend(utc);

export function wallClockAt(time: number, timeZone: string): dayjs.Dayjs {
  return dayjs.utc(time + zoneOffset(time, timeZone));
}

export function formatMoment(time: number | string, timeZone: string): string {
  return wallClockAt(new Date(time).getTime(), timeZone).format('D MMM YYYY, HH:mm');
}

function tickFormat(wallClock: dayjs.Dayjs, span: number): string {
  if (+wallClock % MINUTE !== 0) return 'HH:mm:ss';
  if (+wallClock % DAY !== 0) return 'HH:mm';
  if (wallClock.date() !== 1 || span < 120 * DAY) return 'D MMM';
  return wallClock.month() === 0 ? 'YYYY' : 'MMM';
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
      return { time, label: wallClock.format(tickFormat(wallClock, to - from)) };
    });
}
