import { prepared } from '@/api/platform/database/prepared';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { SeriesRef } from '@/api/readings/series';
import { splitChannelId } from '@/domain/devices/channelId';
import type { ChannelSpec } from '@/domain/devices/schemas';

import { parseChannels } from './load';

export interface VisibleChannel extends ChannelSpec, SeriesRef {
  id: string;
  org_id: string;
  device_name: string;
  /** The channel's own, or else the device's. */
  expected_interval_s: number;
  site_id: string;
  site_name: string;
  timezone: string;
}

/** The channels that exist and that the scope may see, in the order asked for. */
export async function visibleChannels(db: Db, scope: Scope, channelIds: string[]): Promise<VisibleChannel[]> {
  const wanted = channelIds.map((id) => ({ id, ...splitChannelId(id) }));
  const rows = await db
    .selectFrom('devices')
    .innerJoin('sites', 'sites.id', 'devices.site_id')
    .select([
      'devices.id as device_id',
      'no as device_no',
      'devices.org_id',
      'devices.name as device_name',
      'expected_interval_s',
      'channels',
    ])
    .select(['site_id', 'sites.name as site_name', 'timezone'])
    .where(
      'devices.id',
      'in',
      wanted.map(({ deviceId }) => deviceId),
    )
    .where(inScope(scope, 'devices'))
    .$call(prepared)
    .execute();
  const devices = new Map(rows.map((row) => [row.device_id, row]));
  return wanted.flatMap(({ id, deviceId, slot }) => {
    const row = devices.get(deviceId);
    if (!row) return [];
    const { channels, ...device } = row;
    const spec = parseChannels(channels).find((channel) => channel.slot === slot);
    return spec
      ? [{ ...spec, ...device, id, expected_interval_s: spec.expected_interval_s ?? device.expected_interval_s }]
      : [];
  });
}
