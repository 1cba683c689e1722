import { visibleChannels } from '@/api/fleet/channels';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import { readPoints } from '@/api/readings/read';
import { requireConverted } from '@/api/readings/unconverted';
import { getRawReadings } from '@/domain/readings/rawCall';
import { toIsoFast } from '@/domain/time';

export const rawRoute = route(getRawReadings, async ({ params, query, scope, services: { database } }) => {
  const from = query.from ? Date.parse(query.from) : 0;
  const to = query.to ? Date.parse(query.to) : Number.MAX_SAFE_INTEGER;
  if (from >= to) throw invalid('to', 'Must be later than from');
  const range = { from: Math.max(from, Number(query.cursor ?? from)), to };
  const points = await database.snapshot(async (db) => {
    const channel = found((await visibleChannels(db, scope, [params.id])).at(0), 'channel');
    await requireConverted(db, [channel], range.from);
    return readPoints(db, { ...channel, as_sent: query.as_sent }, range, query.limit + 1);
  });
  const next = points.length > query.limit ? points.pop() : undefined;
  return {
    items: points.map(({ ts, value }) => ({ ts: toIsoFast(ts), value })),
    next_cursor: next ? String(next.ts) : null,
  };
});
