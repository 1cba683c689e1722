import { sql, type SelectQueryBuilder } from 'kysely';

import { devicesIn } from '@/api/fleet/select';
import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { Annotation } from '@/domain/graphs/annotations';
import { toIso } from '@/domain/time';

import type { AnnotationRow } from './tables';

export function toAnnotation({ site_id: siteId, device_id: deviceId, ...row }: AnnotationRow): Annotation {
  return {
    ...row,
    scope: deviceId ? 'device' : siteId ? 'site' : 'org',
    scope_id: deviceId ?? siteId ?? row.org_id,
    start_ts: toIso(row.start_ts),
    end_ts: toIso(row.end_ts),
  };
}

/** The organisation's own events on what the scope sees. A share carries none across, in either direction. */
export function annotationsInScope(
  db: Db,
  scope: Scope,
  { deviceIds, from, to }: { deviceIds?: string[]; from?: string; to?: string } = {},
): SelectQueryBuilder<Tables, 'annotations', AnnotationRow> {
  const devices = devicesIn(db, scope).where(among('devices.id', deviceIds));
  const siteIds = deviceIds
    ? devices.select('devices.site_id as id')
    : db.selectFrom('sites').select('sites.id').where(inScope(scope, 'sites'));
  let query = db
    .selectFrom('annotations')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where((where) =>
      where.or([
        where('device_id', 'is', null).and('site_id', 'is', null),
        where('device_id', 'in', devices.select('devices.id')),
        where('site_id', 'in', siteIds),
      ]),
    );
  if (from) query = query.where(sql`coalesce(end_ts, start_ts)`, '>=', Date.parse(from));
  return to ? query.where('start_ts', '<', Date.parse(to)) : query;
}
