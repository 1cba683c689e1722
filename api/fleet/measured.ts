import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { mapInTurns } from '@/api/platform/mapInTurns';
import { inScope, type Scope } from '@/api/platform/scope';
import type { SeriesRef } from '@/api/readings/series';
import { channelIdOf } from '@/domain/devices/channelId';
import type { MeasuredChannel, MeasuredDevice } from '@/domain/devices/measured';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { hasFailed, positionOf } from '@/domain/devices/view';
import type { Quantity } from '@/domain/measures/quantities';
import type { MonitorState } from '@/domain/monitor/state';
import { extended } from '@/domain/objects';

import { parseChannels } from './load';
import { devicesIn, mayHaveChannel } from './select';

export type StoredChannel = MeasuredChannel & SeriesRef;

export interface MeasuredFilter {
  siteIds?: string[];
  deviceIds?: string[];
  /** Only channels of these quantities, and with `orMarked` those that have a mark. */
  quantities?: Quantity[];
  orMarked?: boolean;
}

/** The devices in use, with their positions and latest readings. */
export async function loadMeasuredDevices(
  db: Db,
  scope: Scope,
  { siteIds, deviceIds, quantities, orMarked }: MeasuredFilter,
): Promise<MeasuredDevice<StoredChannel>[]> {
  const isWanted = ({ quantity, low_mark: low, high_mark: high }: ChannelSpec): boolean =>
    !quantities || quantities.some((name) => name === quantity) || (!!orMarked && (low ?? high ?? null) !== null);
  let chosen = devicesIn(db, scope)
    .where(among('site_id', siteIds))
    .where(among('devices.id', deviceIds))
    .where('archived', '=', 0);
  if (quantities) chosen = chosen.where(await mayHaveChannel(chosen, isWanted));
  const rows = await chosen
    .innerJoin('device_states', 'device_id', 'devices.id')
    .innerJoin('sites', 'sites.id', 'site_id')
    .select(['devices.id', 'no', 'site_id', 'type', 'devices.lat', 'devices.lon', 'devices.created_at'])
    .select(['expected_interval_s', 'channels', 'version', 'state'])
    .select(['sites.lat as site_lat', 'sites.lon as site_lon', 'timezone'])
    .execute();

  function toDevice(row: (typeof rows)[number]): MeasuredDevice<StoredChannel> {
    const state = JSON.parse(row.state) as MonitorState;
    const toChannel = (spec: ChannelSpec): StoredChannel => {
      const [ts, value] = [state.times[spec.slot] ?? null, state.values[spec.slot] ?? null];
      return extended(spec, {
        id: channelIdOf(row.id, spec.slot),
        device_id: row.id,
        device_no: row.no,
        expected_interval_s: spec.expected_interval_s ?? row.expected_interval_s,
        latest: ts === null || value === null ? null : { ts, value },
        has_failed: hasFailed(state, spec.slot),
        device_version: row.version,
        device_made_at: row.created_at,
        device_seen_at: state.last_seen_at,
      });
    };
    return {
      id: row.id,
      site_id: row.site_id,
      timezone: row.timezone,
      type: row.type,
      position: positionOf(row, state, { lat: row.site_lat, lon: row.site_lon }),
      channels: parseChannels(row.channels).filter(isWanted).map(toChannel),
    };
  }

  return mapInTurns(rows, toDevice);
}

export async function hasMoreDevicesThan(
  db: Db,
  scope: Scope,
  { siteIds, deviceIds }: MeasuredFilter,
  count: number,
): Promise<boolean> {
  if (deviceIds) return deviceIds.length > count;
  const devices = db
    .selectFrom('devices')
    .select('id')
    .where(inScope(scope, 'devices'))
    .where(among('site_id', siteIds));
  return !!(await devices.limit(1).offset(count).executeTakeFirst());
}
