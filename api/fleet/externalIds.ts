import { sql, type RawBuilder } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import { foldExternalId } from '@/domain/devices/externalId';

import type { DeviceRow } from './tables';

/** The expression of the index `devices_external_folded`. */
export const withoutSeparators = (id: unknown): RawBuilder<string> =>
  sql<string>`lower(replace(replace(replace(${id}, ' ', ''), ':', ''), '-', ''))`;

/** The organisation's devices with this external id, however it was typed. Those that are archived come last. */
export async function findByExternalId(
  db: Db,
  orgId: string,
  externalId: string,
): Promise<Pick<DeviceRow, 'id' | 'name' | 'archived' | 'lat'>[]> {
  const similar = await db
    .selectFrom('devices')
    .select(['id', 'name', 'archived', 'lat', 'external_id'])
    .where('external_id', 'is not', null)
    .where(withoutSeparators(sql.ref('external_id')), '=', withoutSeparators(externalId))
    .where('org_id', '=', orgId)
    .execute();
  const wanted = foldExternalId(externalId);
  return similar
    .filter((row) => foldExternalId(row.external_id ?? '') === wanted)
    .sort((a, b) => a.archived - b.archived);
}
