import type { Db } from '@/api/platform/database/types';
import { unavailable } from '@/api/platform/http/errors';

import { seriesOf, type SeriesRef } from './series';

const RETRY_AFTER_S = 60;

/** While a database of 0.1 is being converted: for each channel, the time before which its history is incomplete. */
export async function unconvertedBefore(db: Db, channels: SeriesRef[]): Promise<(number | null)[]> {
  const rows = await db
    .selectFrom('unconverted_series')
    .select(['series', 'before_ts'])
    .where('series', 'in', channels.map(seriesOf))
    .execute();
  const times = new Map(rows.map((row) => [row.series, row.before_ts]));
  return channels.map((channel) => times.get(seriesOf(channel)) ?? null);
}

/** For work that would go wrong, and not merely look short, without all the readings since `from`. */
export async function requireConverted(db: Db, channels: SeriesRef[], from: number): Promise<void> {
  if ((await unconvertedBefore(db, channels)).some((before) => before !== null && before > from))
    throw unavailable('Older readings are still being converted after an upgrade. Try again later.', RETRY_AFTER_S);
}
