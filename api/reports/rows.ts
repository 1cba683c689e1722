import { setTimeout as sleep } from 'node:timers/promises';

import { chunk } from 'es-toolkit';

import type { Database } from '@/api/platform/database/types';
import { readPoints } from '@/api/readings/read';
import type { VisibleChannel } from '@/api/readings/series';
import type { Period } from '@/domain/graphs/ranges';
import { isoWithOffset } from '@/domain/reports/isoWithOffset';
import { MAX_ROWS_IN_A_FILE } from '@/domain/reports/schemas';

export const COLUMNS = ['time', 'site', 'device', 'channel', 'value', 'unit', 'channel_id'];
/** One cell for each of `COLUMNS`. */
export type Row = (string | number)[];

export interface Selection {
  channel: VisibleChannel;
  period: Period;
}

/** Each is about a millisecond of work for the thread that also takes readings in. */
const ROWS_READ_AT_ONCE = 1000;
const ROWS_WRITTEN_AT_ONCE = 200;

/** Raw readings, channel by channel and in time order, in slices that never straddle the end of a file. */
export async function* readRows(
  database: Database,
  selections: Selection[],
  signal: AbortSignal,
): AsyncGenerator<Row[]> {
  let count = 0;
  for (const { channel, period } of selections) {
    const { id, site_name: site, device_name: device, label, key, unit } = channel;
    const timeText = isoWithOffset(channel.timezone);
    for (let { from } = period; from < period.to;) {
      signal.throwIfAborted();
      const limit = Math.min(ROWS_READ_AT_ONCE, MAX_ROWS_IN_A_FILE - (count % MAX_ROWS_IN_A_FILE));
      // A snapshot for each slice, since one held for the whole export would stop SQLite from trimming its log.
      const points = await database.snapshot((db) => readPoints(db, channel, { from, to: period.to }, limit));
      count += points.length;
      for (const slice of chunk(points, ROWS_WRITTEN_AT_ONCE)) {
        yield slice.map(({ ts, value }) => [timeText(ts), site, device, label || key, value, unit, id]);
        await sleep(1);
      }
      if (points.length < limit) break;
      from = points[limit - 1].ts + 1;
    }
  }
}
