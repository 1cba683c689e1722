import { groupBy } from 'es-toolkit';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { DeviceFilter, Group } from '@/domain/groups/schemas';

/** A group defined by a filter comes without members: `membershipTest` finds them, and stays current. */
export async function loadGroups(db: Db, scope: Scope, ids?: string[]): Promise<Group[]> {
  const rows = await db
    .selectFrom('device_groups')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where(among('id', ids))
    .execute();
  const members = await db
    .selectFrom('group_members')
    .innerJoin('devices', 'devices.id', 'device_id')
    .select(['group_id', 'device_id'])
    .where(
      'group_id',
      'in',
      rows.map(({ id }) => id),
    )
    .where(inScope(scope, 'devices'))
    .execute();
  const membersByGroup = groupBy(members, (member) => member.group_id);
  return rows
    .map((row) => ({
      ...row,
      filter: JSON.parse(row.filter ?? 'null') as DeviceFilter | null,
      device_ids: (membersByGroup[row.id] ?? []).map((member) => member.device_id),
    }))
    .filter((group) => scope.site_ids === 'all' || group.device_ids.length > 0);
}
