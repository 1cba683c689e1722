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

/** "07:42", with the date unless that is today, on the zone's clocks. */
export function formatSiteClock(time: number, timeZone: string, now: number): string {
  const [moment, today] = [wallClockAt(time, timeZone), wallClockAt(now, timeZone)];
  if (moment.isSame(today, 'day')) return moment.format('HH:mm');
  return moment.format(Math.abs(now - time) < 180 * DAY ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

/** "Perth time", unless its clocks agree with the reader's at both ends of the period. */
export function foreignZoneName(timeZone: string, readerZone: string, { from, to }: Period): string | undefined {
  if ([from, to].every((time) => zoneOffset(time, timeZone) === zoneOffset(time, readerZone))) return undefined;
  return `${timeZone.replace(/^.*\//, '').replaceAll('_', ' ')} time`;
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
