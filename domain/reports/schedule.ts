import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { wallClockAt } from '../graphs/timeAxis';
import { formatInterval } from '../measures/format';
import { DAY, HOUR, instantOfWallClock, MINUTE } from '../time';

dayjs.extend(utc);

export const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm';

/** `longest` is the most that one step can last on the wall clock. */
export const SCHEDULES = {
  hourly: { label: 'Hourly', longest: HOUR, months: 0 },
  daily: { label: 'Daily', longest: DAY, months: 0 },
  weekly: { label: 'Weekly', longest: 7 * DAY, months: 0 },
  monthly: { label: 'Monthly', longest: 31 * DAY, months: 1 },
  yearly: { label: 'Yearly', longest: 366 * DAY, months: 12 },
  custom: { label: 'Custom interval', longest: HOUR, months: 0 },
};
export type ScheduleName = keyof typeof SCHEDULES;
export const SCHEDULE_NAMES = Object.keys(SCHEDULES) as [ScheduleName, ...ScheduleName[]];

export interface Timing {
  schedule: ScheduleName;
  custom_interval_min: number | null;
  /** In `LOCAL_TIME_FORMAT`, on the clocks of `timezone`. */
  first_run_local: string;
  timezone: string;
}

function stepOf({ schedule, custom_interval_min: minutes }: Timing): number {
  return schedule === 'custom' && minutes ? minutes * MINUTE : SCHEDULES[schedule].longest;
}

/** One step of the schedule before `time`: the same time last week, for a weekly report. */
export function stepBefore(timing: Timing, time: number): number {
  const { months } = SCHEDULES[timing.schedule];
  const step = stepOf(timing);
  if (step <= HOUR) return time - step;
  const onWall = wallClockAt(time, timing.timezone);
  return instantOfWallClock(months ? +onWall.subtract(months, 'month') : +onWall - step, timing.timezone);
}

/**
 * The first run later than `after`. Each run is counted from the first on the wall clock, never from the one before,
 * so 07:00 stays 07:00 and the 31st returns after February. Steps of up to an hour follow real time instead, so that
 * a clock change neither skips nor doubles one.
 */
export function nextRunAfter(timing: Timing, after: number): number {
  const { months } = SCHEDULES[timing.schedule];
  const step = stepOf(timing);
  const firstOnWall = dayjs.utc(timing.first_run_local);
  const first = instantOfWallClock(+firstOnWall, timing.timezone);
  const runAt = (index: number): number =>
    step <= HOUR
      ? first + index * step
      : instantOfWallClock(
          months ? +firstOnWall.add(index * months, 'month') : +firstOnWall + index * step,
          timing.timezone,
        );
  let index = Math.max(0, Math.floor((after - first - DAY) / step));
  while (runAt(index) <= after) index++;
  return runAt(index);
}

export function describeSchedule({ schedule, custom_interval_min: minutes }: Timing): string {
  return schedule === 'custom' && minutes ? `Every ${formatInterval(minutes * 60)}` : SCHEDULES[schedule].label;
}
