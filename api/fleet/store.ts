import { pick, uniq } from 'es-toolkit';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { inScope, owned, type Scope } from '@/api/platform/scope';
import { toFlag } from '@/api/platform/tables';
import { SLOTS_PER_DEVICE } from '@/api/readings/series';
import { repeatedKey, repeatedKeyMessage } from '@/domain/devices/channels';
import { MAX_ALIASES, MAX_CHANNELS, MAX_TAGS, type ChannelSpec, type DeviceProfile } from '@/domain/devices/schemas';
import { marksProblem } from '@/domain/marks/setting';
import { extended } from '@/domain/objects';

import { toProfile } from './load';
import type { DeviceRow } from './tables';

export type StoredDevice = DeviceProfile & Pick<DeviceRow, 'no' | 'key_hash' | 'next_slot'>;

const FIXED_COLUMNS = { id: 'text', no: 'bigint', org_id: 'text', created_at: 'bigint' } as const;
const EDITABLE_COLUMNS = {
  site_id: 'text',
  name: 'text',
  template_id: 'text',
  type: 'text',
  expected_interval_s: 'bigint',
  key_hash: 'text',
  lat: 'float8',
  lon: 'float8',
  external_id: 'text',
  tags: 'text',
  maintenance_until: 'bigint',
  archived: 'bigint',
  channels: 'text',
  next_slot: 'bigint',
} as const;

const INSERT: BulkInsert = { table: 'devices', columns: { ...FIXED_COLUMNS, ...EDITABLE_COLUMNS } };
const ASSIGNMENTS = Object.keys(EDITABLE_COLUMNS).map((column) => `${column} = excluded.${column}`);
const STATEMENTS = {
  insert: INSERT,
  update: { ...INSERT, onConflict: `on conflict (id) do update set ${ASSIGNMENTS.join()}` },
};
const COLUMN_NAMES = Object.keys(INSERT.columns) as (keyof DeviceRow)[];

function checkedChannels({ name, channels }: DeviceProfile): string {
  const key = repeatedKey(channels);
  if (key !== undefined) throw invalid('channels', repeatedKeyMessage(key));
  if (channels.length > MAX_CHANNELS || channels.some(({ slot }) => slot >= SLOTS_PER_DEVICE))
    throw invalid('channels', `${name} has no room for more channels: the limit is ${MAX_CHANNELS}`);
  if (channels.some(({ aliases }) => aliases.length > MAX_ALIASES))
    throw invalid('channels', `A channel takes at most ${MAX_ALIASES} other keys`);
  const problem = channels.map(marksProblem).find(Boolean);
  if (problem) throw invalid('high_mark', `${problem}, on ${name}`);
  return JSON.stringify(channels);
}

/** Refuses a device that is past a limit. Returns the channels of each as they are stored. */
export function checkDevices(devices: DeviceProfile[]): string[] {
  const channelTexts = new Map<ChannelSpec[], string>();
  return devices.map((device) => {
    if ((device.lat === null) !== (device.lon === null))
      throw invalid(device.lat === null ? 'lat' : 'lon', 'Give both lat and lon, or neither');
    if (device.tags.length > MAX_TAGS) throw invalid('tags', `${device.name} would have more than ${MAX_TAGS} tags`);
    const channels = channelTexts.get(device.channels) ?? checkedChannels(device);
    channelTexts.set(device.channels, channels);
    return channels;
  });
}

export async function loadStoredDevices(db: Db, ids: string[]): Promise<StoredDevice[]> {
  const rows = await db.selectFrom('devices').selectAll().where('id', 'in', ids).execute();
  return rows.map((row) => Object.assign(toProfile(row), pick(row, ['no', 'key_hash', 'next_slot'])));
}

/** Every device is written here, so that no way of making or changing one gets past its limits. */
export async function writeDevices(
  tx: Tx,
  orgId: string,
  action: keyof typeof STATEMENTS,
  devices: StoredDevice[],
): Promise<void> {
  const channelTexts = checkDevices(devices);
  const values = devices.flatMap((device, index) => {
    const row: DeviceRow = extended(device, {
      channels: channelTexts[index],
      tags: JSON.stringify(device.tags),
      archived: toFlag(device.archived),
      maintenance_until: device.maintenance_until === null ? null : Date.parse(device.maintenance_until),
      org_id: orgId,
      created_at: tx.now,
    });
    return COLUMN_NAMES.map((column) => row[column]);
  });
  await tx.bulkInsert(STATEMENTS[action], values);
  tx.announce({ topic: 'devices', org_id: orgId, ids: devices.map(({ id }) => id) });
}

/** Their states, rules, alerts and memberships go with them. */
export function deleteDeviceRows(tx: Tx, ids: string[]): Promise<Pick<DeviceRow, 'id' | 'site_id' | 'name'>[]> {
  return tx.db.deleteFrom('devices').where('id', 'in', ids).returning(['id', 'site_id', 'name']).execute();
}

/** Refuses unless the caller's organisation owns every one of these. */
export async function requireOwned(
  db: Db,
  scope: Scope,
  thing: 'site' | 'device',
  ids: string[],
  field?: string,
): Promise<void> {
  const table = `${thing}s` as const;
  const wanted = uniq(ids);
  if (wanted.length === 0) return;
  const rows = await db
    .selectFrom(table)
    .select('org_id')
    .where('id', 'in', wanted)
    .where(inScope(scope, table))
    .execute();
  wanted.forEach((_id, index) => owned(scope, rows.at(index), thing, field));
}
