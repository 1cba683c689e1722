import { pick } from 'es-toolkit';

import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import { selectCorrections, toCorrection } from '@/api/fleet/corrections';
import { loadVersions } from '@/api/fleet/load';
import { readDueTime, readLine } from '@/api/graphs/line';
import { findWaterChannels } from '@/api/graphs/water';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import type { Scope } from '@/api/platform/scope';
import { getGraphData } from '@/domain/graphs/calls';
import { fixedRangeSchema, periodOf, periodToRead } from '@/domain/graphs/ranges';
import type { GraphData, GraphSeries, Plot } from '@/domain/graphs/schemas';
import { marksOf, markStyleOf } from '@/domain/marks/marks';
import { toIso } from '@/domain/time';

import { annotationsInScope, toAnnotation } from './annotations';

const MOST_EVENTS = 500;

function describeChannel(channel: VisibleChannel): Omit<GraphSeries, 'bucket_s' | 'points'> {
  return {
    ...pick(channel, ['device_id', 'device_name', 'site_id', 'site_name', 'timezone']),
    ...pick(channel, ['unit', 'kind', 'quantity', 'expected_interval_s']),
    channel_id: channel.id,
    label: channel.label || channel.key,
    marks: marksOf(channel),
    device_version: 0,
    thresholds: [],
  };
}

/** Give it the `db` of a snapshot. */
export async function readGraphData(
  db: Db,
  scope: Scope,
  plot: Omit<Plot, 'show_annotations'> & { as_sent?: boolean },
  now: number,
): Promise<GraphData> {
  const period = periodToRead(plot.range, now);
  const range = { from: toIso(period.from), to: toIso(periodOf(plot.range, now).to) };
  const channels = await visibleChannels(db, scope, plot.channel_ids);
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
    .orderBy('threshold')
    .orderBy('severity')
    .execute();
  const events = await annotationsInScope(db, scope, { deviceIds, ...range })
    .orderBy('start_ts', 'desc')
    .orderBy('id')
    .limit(MOST_EVENTS)
    .execute();
  const corrections = await selectCorrections(db, scope)
    .where('device_id', 'in', deviceIds)
    .where('from_ts', '<', period.to)
    .where('to_ts', '>', period.from)
    .orderBy('corrections.created_at', 'desc')
    .orderBy('corrections.id')
    .limit(MOST_EVENTS)
    .execute();
  const versions = await loadVersions(db, deviceIds);
  const series: GraphSeries[] = [];
  for (const channel of channels) {
    series.push({
      ...describeChannel(channel),
      device_version: versions.get(channel.device_id) ?? 0,
      thresholds: rules
        .filter((rule) => rule.device_id === channel.device_id && rule.slot === channel.slot)
        .map(({ threshold, severity }) => ({ value: threshold, severity })),
      ...(await readLine(db, { ...channel, as_sent: plot.as_sent }, period, plot.aggregation, now)),
      corrections: corrections.map(toCorrection).filter((each) => each.channel_id === channel.id),
      due_at: channels.length === 1 && typeof plot.range === 'string' ? await readDueTime(db, channel, now) : null,
    });
  }
  const isOneProbe = new Set(deviceIds).size === 1 && channels.every((channel) => markStyleOf(channel) === 'soil');
  const waterIds = isOneProbe ? await findWaterChannels(db, scope, channels[0]) : [];
  const water: GraphSeries[] = [];
  for (const channel of await visibleChannels(db, scope, waterIds))
    water.push({ ...describeChannel(channel), ...(await readLine(db, channel, period, 'raw', now)) });
  return { ...range, series, water, annotations: events.map(toAnnotation) };
}

export const graphDataRoute = route(getGraphData, ({ query, scope, services: { database, now } }) => {
  const range = query.from || query.to ? fixedRangeSchema.parse(query) : query.range;
  const plot = { channel_ids: query.channel_ids, range, aggregation: query.agg, as_sent: query.as_sent };
  return database.snapshot((db) => readGraphData(db, scope, plot, now()));
});
