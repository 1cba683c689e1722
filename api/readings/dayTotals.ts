import type { Db } from '@/api/platform/database/types';
import type { MonitorState } from '@/domain/monitor/state';
import { addTotals, summariseDays, type Totals } from '@/domain/readings/summaries';
import { DAY, startOfLocalDay } from '@/domain/time';

import { pointsInTail, type TimeRange } from './read';
import { seriesOf, type VisibleChannel } from './series';
import { readTail } from './tail';
import { readTotals } from './totals';

/** `readTotals` for buckets of whole local days, from the daily summaries while those follow the site's zone. */
export async function readDayTotals(
  db: Db,
  channel: VisibleChannel,
  range: TimeRange,
  edges: number[],
): Promise<(Totals | undefined)[]> {
  const { timezone } = channel;
  const whole = { from: startOfLocalDay(range.from - 1, timezone, 1), to: startOfLocalDay(range.to, timezone) };
  const device = await db
    .selectFrom('device_states')
    .select(['state', 'tail'])
    .where('device_id', '=', channel.device_id)
    .executeTakeFirst();
  if (!device || (JSON.parse(device.state) as MonitorState).day_zone !== timezone || whole.from >= whole.to) {
    return readTotals(db, channel, range, edges);
  }

  const parts = await db
    .selectFrom('summaries')
    .select(['start', 'count', 'sum', 'min', 'max'])
    .where('series', '=', seriesOf(channel))
    .where('width', '=', DAY)
    .where('start', '>=', whole.from)
    .where('start', '<', whole.to)
    .execute();
  parts.push(...summariseDays(pointsInTail(readTail(device.tail), channel.slot, whole), timezone).values());
  for (const [from, to] of [
    [range.from, whole.from],
    [whole.to, range.to],
  ]) {
    const [partOfDay] = from < to ? await readTotals(db, channel, { from, to }, [from, to]) : [];
    if (partOfDay) parts.push({ ...partOfDay, start: from });
  }

  const totals = new Array<Totals | undefined>(edges.length - 1).fill(undefined);
  let index = 0;
  for (const part of parts.sort((a, b) => a.start - b.start)) {
    while (edges[index + 1] <= part.start) index++;
    const bucket = totals[index];
    if (bucket) addTotals(bucket, part);
    else totals[index] = part;
  }
  return totals;
}
