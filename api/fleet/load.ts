import type { SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { ChannelSpec, DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { statusAt } from '@/domain/devices/status';
import { isBlind, type MonitorState } from '@/domain/monitor/state';
import { toIso } from '@/domain/time';

import type { DeviceRow } from './tables';

export const PROFILE_COLUMNS = [
  'id',
  'site_id',
  'name',
  'type',
  'expected_interval_s',
  'lat',
  'lon',
  'external_id',
  'tags',
  'template_id',
  'maintenance_until',
  'archived',
  'channels',
] as const;

const channelLists = new LRUCache<string, ChannelSpec[]>({
  max: 2000,
  memoMethod: (text) => JSON.parse(text) as ChannelSpec[],
});

/** Devices of one make share the returned list, so it must not be changed. */
export function parseChannels(text: string): ChannelSpec[] {
  return channelLists.memo(text);
}

export function toProfile(row: Pick<DeviceRow, (typeof PROFILE_COLUMNS)[number]>): DeviceProfile {
  return {
    id: row.id,
    site_id: row.site_id,
    name: row.name,
    type: row.type,
    expected_interval_s: row.expected_interval_s,
    lat: row.lat,
    lon: row.lon,
    external_id: row.external_id,
    tags: JSON.parse(row.tags) as string[],
    template_id: row.template_id,
    maintenance_until: toIso(row.maintenance_until),
    archived: row.archived === 1,
    channels: parseChannels(row.channels),
  };
}

interface StateRow {
  id: string;
  expected_interval_s: number;
  version: number;
  state: string;
}

/** The status is worked out for `now`, so it is right even before the offline check has run. */
export function toState(row: StateRow, now: number): DeviceState {
  const state = JSON.parse(row.state) as MonitorState;
  return {
    id: row.id,
    version: row.version,
    status: statusAt(state, row.expected_interval_s, now),
    alert_level: state.alert_level,
    blind: isBlind(state),
    last_seen_at: state.last_seen_at,
    values: state.values,
    times: state.times,
    fix: state.fix,
    failed_at: state.failed_at,
    flags: state.flags,
    calculating: state.calculating,
  };
}

export async function loadProfiles(db: Db, scope: Scope, ids?: string[]): Promise<DeviceProfile[]> {
  const rows = await db
    .selectFrom('devices')
    .select(PROFILE_COLUMNS)
    .where(inScope(scope, 'devices'))
    .where(among('id', ids))
    .execute();
  return rows.map(toProfile);
}

export function selectStates(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'devices' | 'device_states', StateRow> {
  return db
    .selectFrom('devices')
    .innerJoin('device_states', 'device_id', 'id')
    .select(['id', 'expected_interval_s', 'version', 'state'])
    .where(inScope(scope, 'devices'));
}

export async function loadStates(db: Db, scope: Scope, ids: string[] | undefined, now: number): Promise<DeviceState[]> {
  const rows = await selectStates(db, scope).where(among('id', ids)).execute();
  return rows.map((row) => toState(row, now));
}

/** The version of each device's state, which rises with every message. */
export async function loadVersions(db: Db, deviceIds: string[]): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('device_states')
    .select(['device_id', 'version'])
    .where('device_id', 'in', deviceIds)
    .execute();
  return new Map(rows.map((row) => [row.device_id, row.version]));
}
