// Every query of devices outside this folder starts from one of these, so none can forget whose devices it reads.
import { chunk } from 'es-toolkit';
import { expressionBuilder, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import { inScope, ownScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { ChannelSpec } from '@/domain/devices/schemas';

import { parseChannels } from './load';

/** So many rows keep the serving thread busy for a few milliseconds. */
export const DEVICES_READ_AT_ONCE = 1000;

const MOST_LISTS_TESTED = 2000;

type DeviceQuery = SelectQueryBuilder<Tables, 'devices', object>;

/** Archived devices too. */
export function devicesIn(db: Db, scope: Scope): DeviceQuery {
  return db.selectFrom('devices').where(inScope(scope, 'devices'));
}

/** Archived devices too. The caller has checked the sites. */
export function devicesAt(db: Db, siteIds: string[]): DeviceQuery {
  return db.selectFrom('devices').where('devices.site_id', 'in', siteIds);
}

/**
 * A condition that spares reading those of `devices` that have no such channel. Devices of one make share a list of
 * channels, so each list is tested once. Among thousands of different lists some pass untested, so test what is read.
 */
export async function mayHaveChannel(
  devices: DeviceQuery,
  isWanted: (channel: ChannelSpec) => boolean,
): Promise<Expression<SqlBool>> {
  const lists = await devices.select('channels').distinct().limit(MOST_LISTS_TESTED).execute();
  const unwanted = lists.map((row) => row.channels).filter((list) => !parseChannels(list).some(isWanted));
  const where = expressionBuilder<Tables, 'devices'>();
  return where.not(where('channels', 'in', unwanted));
}

async function idsOf(devices: DeviceQuery): Promise<string[]> {
  return (await devices.select('id').execute()).map(({ id }) => id);
}

export function deviceIdsAt(db: Db, siteIds: string[]): Promise<string[]> {
  return idsOf(devicesAt(db, siteIds));
}

/** Those among `ids` that the scope sees, or without them all that it sees. */
export async function visibleDeviceIds(db: Db, scope: Scope, ids?: string[]): Promise<string[]> {
  if (!ids) return idsOf(devicesIn(db, scope));
  const seen: string[] = [];
  for (const part of chunk(ids, DEVICES_READ_AT_ONCE))
    seen.push(...(await idsOf(devicesIn(db, scope).where('id', 'in', part))));
  return seen;
}

/** All of an organisation's own devices, in the order in which they are locked, or any `most` of them. */
export function deviceIdsOf(db: Db, orgId: string, most?: number): Promise<string[]> {
  const devices = devicesIn(db, ownScope(orgId));
  return idsOf(most ? devices.limit(most) : devices.orderBy('id'));
}

/** The one query that starts from no organisation, since a device's key is what names it. */
export function findKeyHolder(db: Db, keyHash: string): Promise<{ id: string; org_id: string } | undefined> {
  return db.selectFrom('devices').select(['id', 'org_id']).where('key_hash', '=', keyHash).executeTakeFirst();
}
