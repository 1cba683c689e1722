import type { Columns } from '../readings/columns';
import { HOUR } from '../time';

/** The change per hour since the newest reading that is at least an hour older than the last. */
export function hourlyTrend({ times, values }: Columns): number | undefined {
  const last = times.length - 1;
  const earlier = times.findLastIndex((time) => time <= times[last] - HOUR);
  return earlier < 0 ? undefined : ((values[last] - values[earlier]) * HOUR) / (times[last] - times[earlier]);
}
