import { among, containsText, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { found, inScope, type Scope } from '@/api/platform/scope';
import { toFlag } from '@/api/platform/tables';
import { withInputIds } from '@/domain/calculations/inputs';
import type { QueryOf } from '@/domain/call';
import type { listDevices } from '@/domain/devices/calls';
import type { listChannels } from '@/domain/devices/channelCalls';
import { channelIdOf, splitChannelId } from '@/domain/devices/channelId';
import type { Channel, Device } from '@/domain/devices/schemas';
import type { Page } from '@/domain/fields';
import { toIsoFast } from '@/domain/time';

import { PROFILE_COLUMNS, toProfile, toState } from './load';

function selectDevices(db: Db, scope: Scope) {
  return db
    .selectFrom('devices')
    .innerJoin('device_states', 'device_id', 'id')
    .select([...PROFILE_COLUMNS, 'org_id', 'version', 'state'])
    .where(inScope(scope, 'devices'));
}

type Row = Awaited<ReturnType<ReturnType<typeof selectDevices>['execute']>>[number];

function toDevice(row: Row, now: number): Device {
  const profile = toProfile(row);
  const state = toState(row, now);
  const channels = profile.channels.map((channel) => ({
    ...withInputIds(channel, profile),
    id: channelIdOf(row.id, channel.slot),
    device_id: row.id,
    last_value: state.values[channel.slot] ?? null,
    last_at: toIsoFast(state.times[channel.slot] ?? null),
    flag: state.flags?.[channel.slot],
    calculating: state.calculating?.[channel.slot],
  }));
  return {
    ...profile,
    org_id: row.org_id,
    status: state.status,
    last_seen_at: toIsoFast(state.last_seen_at),
    channels,
  };
}

function findRow(db: Db, scope: Scope, id: string): Promise<Row | undefined> {
  return selectDevices(db, scope).where('id', '=', id).executeTakeFirst();
}

export async function readDevice(db: Db, scope: Scope, id: string, now: number): Promise<Device> {
  return toDevice(found(await findRow(db, scope, id), 'device'), now);
}

export async function readChannel(db: Db, scope: Scope, id: string, now: number): Promise<Channel> {
  const row = await findRow(db, scope, splitChannelId(id).deviceId);
  return found(row && toDevice(row, now).channels.find((channel) => channel.id === id), 'channel');
}

export function pageOfDevices(
  db: Db,
  scope: Scope,
  query: QueryOf<typeof listDevices>,
  now: number,
): Promise<Page<Device>> {
  let matching = selectDevices(db, scope).where(containsText('name', query.q));
  if (query.site_id) matching = matching.where('site_id', '=', query.site_id);
  if (query.external_id) matching = matching.where('external_id', '=', query.external_id);
  if (query.archived !== undefined) matching = matching.where('archived', '=', toFlag(query.archived));
  return paginate(matching, query, { byText: 'devices.name' }, (row) => toDevice(row, now));
}

/** Channels are stored within their devices, so the cursor is the id of the last channel given. */
export async function pageOfChannels(
  db: Db,
  scope: Scope,
  { device_id: deviceId, limit, cursor }: QueryOf<typeof listChannels>,
  now: number,
): Promise<Page<Channel>> {
  const last = splitChannelId(cursor ?? '');
  if (cursor && last.slot < 0) throw invalid('cursor', 'Use the next_cursor of the previous page');
  const rows = await selectDevices(db, scope)
    .where(among('id', deviceId ? [deviceId] : undefined))
    .where('id', '>=', last.deviceId)
    .where('channels', '!=', '[]')
    .orderBy('id')
    .limit(limit + 2)
    .execute();
  const channels = rows
    .flatMap((row) => toDevice(row, now).channels.sort((a, b) => a.slot - b.slot))
    .filter((channel) => channel.device_id !== last.deviceId || channel.slot > last.slot);
  return { items: channels.slice(0, limit), next_cursor: channels.length > limit ? channels[limit - 1].id : null };
}
