import { visibleChannels } from '@/api/fleet/channels';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import type { TimeRange } from '@/api/readings/read';
import { FUTURE_ALLOWANCE } from '@/domain/monitor/readings';
import { getReadings } from '@/domain/readings/calls';
import { getStats } from '@/domain/sums/stats';
import { DAY } from '@/domain/time';

import { rawRoute } from './rawRoute';
import { readSeries } from './series';
import { presentSums, readSums } from './sums';

function rangeOf(query: { from?: string; to?: string }, now: number): TimeRange {
  const to = query.to ? Date.parse(query.to) : now + FUTURE_ALLOWANCE + 1;
  const from = query.from ? Date.parse(query.from) : Math.min(to, now) - DAY;
  if (from >= to) throw invalid('to', 'Must be later than from');
  return { from, to };
}

export const readingRoutes = [
  rawRoute,
  route(getReadings, async ({ params, query, scope, services: { database, now } }) => {
    const range = rangeOf(query, now());
    return database.snapshot(async (db) => {
      const channel = found((await visibleChannels(db, scope, [params.id]))[0], 'channel');
      return readSeries(db, channel, range, query.agg, query.bucket);
    });
  }),
  route(getStats, ({ params, query, scope, services: { database, now } }) =>
    database.snapshot(async (db) => {
      const range = rangeOf(query, now());
      const channel = found((await visibleChannels(db, scope, [params.id]))[0], 'channel');
      const [sums] = await readSums(db, channel, [range.from, range.to], now());
      return presentSums(db, channel, sums, range);
    }),
  ),
];
