import { randomUUID } from 'node:crypto';
import { clamp, pick, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';

import { withoutSeparators } from '@/api/fleet/externalIds';
import { locked, paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { route, type Route } from '@/api/platform/http/route';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { hasRoom } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { foldExternalId } from '@/domain/devices/externalId';
import { DEFAULT_INTERVAL_S, MAX_CHANNELS } from '@/domain/devices/schemas';
import { dismissUnknownDevice, listUnknownDevices } from '@/domain/integrations/lorawanCalls';
import type { Uplink } from '@/domain/integrations/uplinks';
import type { DecodedReading } from '@/domain/readings/decode';
import { DAY, MINUTE, SECOND, toIso } from '@/domain/time';

import type { IntegrationTables } from '../tables';

const LISTED_FOR = 30 * DAY;

export type UnknownRow = IntegrationTables['unknown_devices'];

type StoredReading = Pick<DecodedReading, 'value' | 'ts' | 'unit' | 'sentAs' | 'about'> & { channel: string };

export function readingsOf(row?: UnknownRow): DecodedReading[] {
  const stored = JSON.parse(row?.readings ?? '[]') as StoredReading[];
  return stored.map(({ channel, ...reading }, index) => ({ ...reading, key: channel, index }));
}

function newestOfEachKey(readings: DecodedReading[], now: number): StoredReading[] {
  const dated = readings.map(({ key, value, ts, unit, sentAs, about }) => ({
    channel: key,
    value,
    ts: ts ?? now,
    unit,
    sentAs,
    about,
  }));
  return uniqBy(
    dated.sort((a, b) => b.ts - a.ts),
    ({ channel }) => channel,
  ).slice(0, MAX_CHANNELS);
}

/** From the last gap between uplinks, so that an hourly probe is not shown as offline once it is added. */
function intervalOf(earlier: UnknownRow | undefined, now: number): number {
  if (!earlier) return DEFAULT_INTERVAL_S;
  const minutes = Math.round((now - earlier.last_seen_at) / MINUTE);
  return minutes === 0 ? earlier.expected_interval_s : clamp(minutes * 60, DEFAULT_INTERVAL_S, DAY / SECOND);
}

export async function noteUnknownDevice(tx: Tx, orgId: string, uplink: Uplink): Promise<void> {
  const identity = { org_id: orgId, external_id: foldExternalId(uplink.externalId) };
  const earlier = await tx.db
    .selectFrom('unknown_devices')
    .selectAll()
    .where((where) => where.and(identity))
    .executeTakeFirst();
  if (!earlier && !(await hasRoom(tx.db, 'unknown_devices', orgId))) return;
  const heard = {
    ...uplink.position,
    name: uplink.name,
    expected_interval_s: intervalOf(earlier, tx.now),
    readings: JSON.stringify(newestOfEachKey([...uplink.message.readings, ...readingsOf(earlier)], tx.now)),
    last_seen_at: tx.now,
  };
  await tx.db
    .insertInto('unknown_devices')
    .values({ id: randomUUID(), ...identity, ...heard })
    .onConflict((clash) => clash.columns(['org_id', 'external_id']).doUpdateSet(heard))
    .execute();
  if (!earlier) for (const topic of listUnknownDevices.topics) tx.announce({ topic, org_id: orgId });
}

/** Without those that have since been added by hand or by an import. */
function stillUnknown(db: Db, scope: Scope) {
  return db.selectFrom('unknown_devices').selectAll().where('org_id', '=', scope.org_id).where(sql<SqlBool>`not exists (
    select 1 from devices where devices.org_id = unknown_devices.org_id
      and devices.external_id is not null
      and ${withoutSeparators(sql.ref('devices.external_id'))} = ${withoutSeparators(sql.ref('unknown_devices.external_id'))})`);
}

/** Returns those of them that were still listed. */
export async function takeOffList(tx: Tx, scope: Scope, ids: string[]): Promise<UnknownRow[]> {
  const rows = await locked(tx, stillUnknown(tx.db, scope).where('id', 'in', ids)).execute();
  await tx.db.deleteFrom('unknown_devices').where('org_id', '=', scope.org_id).where('id', 'in', ids).execute();
  return rows;
}

export const unknownDeviceRoutes: Route[] = [
  route(listUnknownDevices, ({ db, scope, query }) =>
    paginate(stillUnknown(db, scope), query, { byText: 'unknown_devices.name' }, (row) => ({
      ...pick(row, ['id', 'external_id', 'name', 'lat', 'lon']),
      channel_keys: readingsOf(row).map(({ key }) => key),
      last_seen_at: toIso(row.last_seen_at),
    })),
  ),

  route(dismissUnknownDevice, ({ scope, params, write }) =>
    write(async (tx) => void found((await takeOffList(tx, scope, [params.id])).at(0), 'new device')),
  ),
];

export function unknownDeviceCleanup({ database }: Services): JobHandler {
  return {
    kind: 'unknown-devices.cleanup',
    batchSize: 1,
    every: DAY,
    run: () =>
      database.write(async (tx) => {
        await tx.db
          .deleteFrom('unknown_devices')
          .where('last_seen_at', '<', tx.now - LISTED_FOR)
          .execute();
      }),
  };
}
