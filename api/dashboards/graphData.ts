import { pick } from 'es-toolkit';

import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import { readSeries } from '@/api/graphs/series';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import type { Scope } from '@/api/platform/scope';
import { getGraphData } from '@/domain/graphs/calls';
import { fixedRangeSchema, periodOf, type Period } from '@/domain/graphs/ranges';
import type { GraphData, GraphSeries, Plot } from '@/domain/graphs/schemas';
import type { Series } from '@/domain/readings/calls';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { annotationsInScope, toAnnotation } from './annotations';

const MOST_EVENTS = 500;
const MOST_BARS = 62;
const BAR_WIDTHS = [5 * MINUTE, HOUR, DAY, 7 * DAY];

/** Amounts add up whatever the aggregation, in buckets that people count in: rain per hour, day or week. */
function readLine(db: Db, channel: VisibleChannel, period: Period, aggregation: Plot['aggregation']): Promise<Series> {
  if (channel.kind !== 'amount') return readSeries(db, channel, period, aggregation);
  const width = BAR_WIDTHS.find((candidate) => period.to - period.from <= candidate * MOST_BARS) ?? 28 * DAY;
  return readSeries(db, channel, period, 'sum', width / SECOND);
}

/** Give it the `db` of a snapshot. */
export async function readGraphData(
  db: Db,
  scope: Scope,
  channelIds: string[],
  period: Period,
  aggregation: Plot['aggregation'],
): Promise<GraphData> {
  const range = { from: toIso(period.from), to: toIso(period.to) };
  const channels = await visibleChannels(db, scope, channelIds);
  const deviceIds = channels.map((channel) => channel.device_id);
  // Only the organisation's own rules: a share gives none.
  const rules = await db
    .selectFrom('rules')
    .select(['device_id', 'slot', 'threshold', 'severity'])
    .where(
      'device_id',
      'in',
      channels.filter((channel) => channel.org_id === scope.org_id).map((channel) => channel.device_id),
    )
    .where('enabled', '=', 1)
    .where('condition', 'in', ['above', 'below'])
    .execute();
  const events = await annotationsInScope(db, scope, { deviceIds, ...range })
    .orderBy('start_ts', 'desc')
    .limit(MOST_EVENTS)
    .execute();
  const states = await db
    .selectFrom('device_states')
    .select(['device_id', 'version'])
    .where('device_id', 'in', deviceIds)
    .execute();
  const series: GraphSeries[] = [];
  for (const channel of channels) {
    series.push({
      ...pick(channel, ['device_id', 'device_name', 'site_id', 'site_name']),
      ...pick(channel, ['unit', 'kind', 'quantity', 'expected_interval_s']),
      channel_id: channel.id,
      device_version: states.find((state) => state.device_id === channel.device_id)?.version ?? 0,
      label: channel.label || channel.key,
      thresholds: rules
        .filter((rule) => rule.device_id === channel.device_id && rule.slot === channel.slot)
        .map(({ threshold, severity }) => ({ value: threshold, severity })),
      ...(await readLine(db, channel, period, aggregation)),
    });
  }
  return { ...range, series, annotations: events.map(toAnnotation) };
}

export const graphDataRoute = route(getGraphData, ({ query, scope, services: { database, now } }) => {
  const period = periodOf(query.from || query.to ? fixedRangeSchema.parse(query) : query.range, now());
  return database.snapshot((db) => readGraphData(db, scope, query.channel_ids, period, query.agg));
});
