import * as z from 'zod';

import { formatHour } from '../clockText';
import { listOf } from '../names';
import { HOUR, instantOfWallClock, zoneOffset } from '../time';

export const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const hourField = z.number().int().min(0).max(23);

/** When a rule may open alerts, by its site's clock. */
export const scheduleSchema = z
  .strictObject({
    months: z
      .array(z.number().int().min(1).max(12))
      .min(1, 'Choose at least one month')
      .max(12)
      .describe('1 is January. All year if left out'),
    hours: z
      .object({ from: hourField, to: hourField })
      .refine(({ from, to }) => from !== to, 'Choose two different hours')
      .describe('From 22 to 6 is overnight, and ends at 06:00. All day if left out'),
  })
  .partial();
export type Schedule = z.infer<typeof scheduleSchema>;

function includesHour({ hours }: Schedule, hour: number): boolean {
  if (!hours) return true;
  return hours.from < hours.to ? hour >= hours.from && hour < hours.to : hour >= hours.from || hour < hours.to;
}

/** `time` itself when it lies within the schedule, and otherwise the moment at which the schedule next begins. */
export function nextScheduledTime(schedule: Schedule | null | undefined, time: number, timeZone: string): number {
  if (!schedule || time === Infinity) return time;
  const wallClock = time + zoneOffset(time, timeZone);
  let candidate = wallClock;
  for (;;) {
    const date = new Date(candidate);
    if (schedule.months?.length && !schedule.months.includes(date.getUTCMonth() + 1))
      candidate = Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1);
    else if (!includesHour(schedule, date.getUTCHours())) candidate = (Math.floor(candidate / HOUR) + 1) * HOUR;
    else return candidate === wallClock ? time : instantOfWallClock(candidate, timeZone);
  }
}

/** "Mar and Nov to Jan". Nothing for the whole year, in which no run of months has a start. */
function describeMonths(months: number[]): string {
  const includes = (index: number): boolean => months.includes(((index + 12) % 12) + 1);
  const runs = MONTH_NAMES.flatMap((name, first) => {
    if (!includes(first) || includes(first - 1)) return [];
    let last = first;
    while (includes(last + 1)) last++;
    return last === first ? name : `${name} to ${MONTH_NAMES[last % 12]}`;
  });
  return listOf(runs);
}

/** "between 22:00 and 06:00 in Sep to Nov". */
export function describeSchedule(schedule: Schedule | null | undefined): string {
  const { hours, months = [] } = schedule ?? {};
  const season = describeMonths(months);
  const parts = [hours && `between ${formatHour(hours.from)} and ${formatHour(hours.to)}`, season && `in ${season}`];
  return parts.filter(Boolean).join(' ');
}
