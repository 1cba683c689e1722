import { visibleChannels } from '@/api/fleet/channels';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import type { TimeRange } from '@/api/readings/read';
import { FUTURE_ALLOWANCE } from '@/domain/monitor/readings';
import { getReadings } from '@/domain/readings/calls';
import { DAY } from '@/domain/time';

import { rawRoute } from './rawRoute';
import { readSeries } from './series';

/** Left to choose its buckets, such a range comes from summaries. Any other may add up a great many readings. */
function isBrief({ from, to }: TimeRange, bucketS: number | undefined): boolean {
  return bucketS === undefined && to - from >= 11 * DAY && to - from <= 400 * DAY;
}

export const readingRoutes = [
  rawRoute,
  route(getReadings, async ({ params, query, scope, services: { database, now } }) => {
    const to = query.to ? Date.parse(query.to) : now() + FUTURE_ALLOWANCE + 1;
    const from = query.from ? Date.parse(query.from) : Math.min(to, now()) - DAY;
    if (from >= to) throw invalid('to', 'Must be later than from');
    return (isBrief({ from, to }, query.bucket) ? database.brief : database).snapshot(async (db) => {
      const [channel] = await visibleChannels(db, scope, [params.id]);
      return readSeries(db, found(channel, 'channel'), { from, to }, query.agg, query.bucket);
    });
  }),
];
