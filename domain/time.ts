import { memoize } from 'es-toolkit';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const MOST_REMEMBERED = 5000;

/** For look-ups that are slow, and mostly repeat. */
function remembering<Value>(lookUp: (key: number) => Value): (key: number) => Value {
  const known = new Map<number, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      value = lookUp(key);
      known.set(key, value);
    }
    return value;
  };
}

const dateText = remembering((utcDay) => new Date(utcDay * DAY).toISOString().slice(0, -13));
const minuteText = remembering((minute) => new Date(minute * MINUTE).toISOString().slice(-13, -7));
const secondText = remembering((second) => new Date(second * SECOND).toISOString().slice(-7, -5));
const millisecondText = remembering((millisecond) => new Date(millisecond).toISOString().slice(-5));

export function toIso(time: number): string;
export function toIso(time: number | null): string | null;
export function toIso(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

export function toIsoFast(time: number): string;
export function toIsoFast(time: number | null): string | null;
/** Only for loops over readings, where `toISOString` would be the larger part of writing a graph or an export. */
export function toIsoFast(time: number | null): string | null {
  if (time === null) return null;
  const utcDay = Math.floor(time / DAY);
  const inDay = Math.floor(time - utcDay * DAY);
  const clock = minuteText(Math.floor(inDay / MINUTE)) + secondText(Math.floor(inDay / SECOND) % 60);
  return dateText(utcDay) + clock + millisecondText(inDay % SECOND);
}

// dayjs's `tz()` builds a formatter on every call, too slow for a year of day edges or a million export rows.
const wallClockFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    }),
  // A zone's name is valid in any mix of cases, which would make the cache endless.
  { getCacheKey: (timeZone) => timeZone.toLowerCase() },
);

export function isTimeZone(name: string): boolean {
  try {
    return Boolean(wallClockFormat(name));
  } catch {
    return false;
  }
}

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function lookUpOffset(time: number, timeZone: string): number {
  const wallClock = wallClockFormat(timeZone).format(time);
  const [hour, minute] = wallClock.slice(-5).split(':').map(Number);
  const utc = new Date(time);
  const daysAhead = ((WEEKDAYS.indexOf(wallClock.slice(0, 3)) - utc.getUTCDay() + 8) % 7) - 1;
  return daysAhead * DAY + ((hour % 24) - utc.getUTCHours()) * HOUR + (minute - utc.getUTCMinutes()) * MINUTE;
}

const offsetsByDay = memoize((timeZone: string) => remembering((utcDay) => lookUpOffset(utcDay * DAY, timeZone)));

/** How far the zone's clocks are ahead of UTC at this instant, in milliseconds. */
export function zoneOffset(time: number, timeZone: string): number {
  const offsetAtStartOf = offsetsByDay(timeZone);
  const utcDay = Math.floor(time / DAY);
  const offset = offsetAtStartOf(utcDay);
  return offset === offsetAtStartOf(utcDay + 1) ? offset : lookUpOffset(time, timeZone);
}

/** Gives the first instant of the local day that lies `daysLater` days after the one holding `time`. */
export function localDaysFrom(time: number, timeZone: string): (daysLater: number) => number {
  const day = Math.floor((time + zoneOffset(time, timeZone)) / DAY);
  return (daysLater) => instantOfWallClock((day + daysLater) * DAY, timeZone);
}

export function startOfLocalDay(time: number, timeZone: string, daysLater = 0): number {
  return localDaysFrom(time, timeZone)(daysLater);
}

/**
 * The instant at which the zone's clocks show `wallClock` (a local date and time, counted as if in UTC).
 * A time that occurs twice gives the first; one that a clock change skips is moved forward by the change.
 */
export function instantOfWallClock(wallClock: number, timeZone: string): number {
  const offsets = [zoneOffset(wallClock - DAY, timeZone), zoneOffset(wallClock + DAY, timeZone)];
  if (offsets[0] === offsets[1]) return wallClock - offsets[0];
  return wallClock - (offsets.find((offset) => zoneOffset(wallClock - offset, timeZone) === offset) ?? offsets[0]);
}
