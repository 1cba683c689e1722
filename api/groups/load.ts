import { groupBy } from 'es-toolkit';

import { fromRuleColumns } from '@/api/alerts/ruleColumns';
import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { DeviceFilter, Group, GroupRule } from '@/domain/groups/schemas';

import { candidateTest, loadCandidates } from './candidates';
import type { GroupRuleRow } from './tables';

export function parseFilter(stored: string | null): DeviceFilter | null {
  return JSON.parse(stored ?? 'null') as DeviceFilter | null;
}

/** A viewer of some sites sees a group only through its members there, and a filter names nothing beyond those. */
async function narrowToScope(db: Db, scope: Scope, groups: Group[]): Promise<Group[]> {
  const candidates = groups.some(({ filter }) => filter) ? await loadCandidates(db, scope) : [];
  return groups.flatMap((group) => {
    const { filter } = group;
    if (!filter) return group.device_ids.length > 0 ? [group] : [];
    const members = candidates.filter(candidateTest(group));
    if (members.length === 0) return [];
    const known = new Set(
      members.flatMap(({ device, site }) => [site.id, site.project_id, ...device.tags.map((tag) => tag.toLowerCase())]),
    );
    const narrow = (values?: string[]): string[] | undefined =>
      values?.filter((value) => known.has(value.toLowerCase()));
    const lists = {
      site_ids: narrow(filter.site_ids),
      project_ids: narrow(filter.project_ids),
      tags: narrow(filter.tags),
    };
    return [{ ...group, filter: { ...filter, ...lists } }];
  });
}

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
    .orderBy('group_id')
    .orderBy('device_id')
    .execute();
  const membersByGroup = groupBy(members, (member) => member.group_id);
  const groups = rows.map((row) => ({
    ...row,
    filter: parseFilter(row.filter),
    device_ids: (membersByGroup[row.id] ?? []).map((member) => member.device_id),
  }));
  return scope.site_ids === 'all' ? groups : narrowToScope(db, scope, groups);
}

export function toGroupRule({ org_id, ...row }: GroupRuleRow): GroupRule {
  return { ...row, ...fromRuleColumns<NonNullable<GroupRule['only_while']>>(row) };
}
