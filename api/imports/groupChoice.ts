import { groupBy } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import { nameKey, quoted } from '@/domain/imports/cells';

import { NamedList, type Named } from './namedLists';

export interface GroupChoice {
  list: NamedList;
  groupsOf(deviceId: string): Named[];
  /** The groups with these names, the device's own first where two share one. Those that are new will be made. */
  named(names: string[], deviceId: string): Named[];
  notes(): string[];
}

export async function groupChoice(db: Db, orgId: string): Promise<GroupChoice> {
  const groups = await db.selectFrom('device_groups').selectAll().where('org_id', '=', orgId).orderBy('id').execute();
  const members = await db
    .selectFrom('group_members')
    .innerJoin('device_groups', 'id', 'group_id')
    .select(['device_id', 'id', 'name'])
    .where('org_id', '=', orgId)
    .execute();
  const memberships = groupBy(members, (member) => member.device_id);
  const handPicked = groups.filter(({ filter }) => filter === null);
  const byFilter = new Set(groups.map(({ name }) => nameKey(name)));
  for (const { name } of handPicked) byFilter.delete(nameKey(name));
  const list = new NamedList('groups', handPicked);
  const refused = new Set<string>();
  const groupsOf = (deviceId: string): Named[] => memberships[deviceId] ?? [];
  return {
    list,
    groupsOf,
    named: (names, deviceId) =>
      names.flatMap((name) => {
        const key = nameKey(name);
        if (!byFilter.has(key))
          return groupsOf(deviceId).find((group) => nameKey(group.name) === key) ?? { id: list.idOf(name), name };
        refused.add(name);
        return [];
      }),
    notes: () =>
      Array.from(
        refused,
        (name) => `The group ${quoted(name)} picks its members by a filter, so no device was added to it.`,
      ),
  };
}
