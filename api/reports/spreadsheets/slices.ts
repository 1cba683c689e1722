import { setTimeout as sleep } from 'node:timers/promises';

import type { VisibleChannel } from '@/api/fleet/channels';
import type { Database } from '@/api/platform/database/types';
import { readPoints } from '@/api/readings/read';
import type { Period } from '@/domain/graphs/ranges';
import { MAX_ROWS_IN_A_FILE } from '@/domain/reports/schemas';

export interface Selection {
  channel: VisibleChannel;
  period: Period;
}

/** Some of a channel's readings, in a form that crosses cheaply to another thread. */
export interface Slice {
  channel: VisibleChannel;
  times: Float64Array;
  values: Float64Array;
}

/** Under a millisecond of work for the thread that also takes readings in. */
const ROWS_IN_A_SLICE = 500;
const LONGEST_REST_MS = 20;

/** While others are writing, each call rests for twice as long as the work since the last one took. */
function wayGiver(database: Database): () => Promise<void> {
  let resumedAt = performance.now();
  return async () => {
    const now = performance.now();
    if (now - database.lastWriteAt() < LONGEST_REST_MS) await sleep(Math.min(2 * (now - resumedAt), LONGEST_REST_MS));
    resumedAt = performance.now();
  };
}

/** Raw readings, channel by channel and in time order, in slices that never straddle the end of a file. */
export async function* readSlices(
  database: Database,
  selections: Selection[],
  signal: AbortSignal,
): AsyncGenerator<Slice> {
  let count = 0;
  const giveWay = wayGiver(database);
  for (const { channel, period } of selections) {
    for (let { from } = period; from < period.to;) {
      await giveWay();
      signal.throwIfAborted();
      const limit = Math.min(ROWS_IN_A_SLICE, MAX_ROWS_IN_A_FILE - (count % MAX_ROWS_IN_A_FILE));
      // A snapshot for each slice, since one held for the whole export would stop SQLite from trimming its log.
      const points = await database.snapshot((db) => readPoints(db, channel, { from, to: period.to }, limit));
      if (points.length === 0) break;
      count += points.length;
      yield {
        channel,
        times: new Float64Array(points.map(({ ts }) => ts)),
        values: new Float64Array(points.map(({ value }) => value)),
      };
      if (points.length < limit) break;
      from = points[limit - 1].ts + 1;
    }
  }
}
