import type { Db } from '@/api/platform/database/types';
import { nameKey, quoted } from '@/domain/imports/cells';
import type { Entry } from '@/domain/imports/entries';

import { NamedList } from './namedLists';

interface GroupChoice {
  list: NamedList;
  /** The groups that the row names and its device is not yet in. An import never takes a device out of one. */
  idsToJoin(entry: Entry, deviceId: string): string[];
  notes(): string[];
}

export async function groupChoice(db: Db, orgId: string): Promise<GroupChoice> {
  const groups = await db.selectFrom('device_groups').selectAll().where('org_id', '=', orgId).orderBy('id').execute();
  const keys = new Map(groups.map(({ id, name }) => [id, nameKey(name)]));
  const members = await db
    .selectFrom('group_members')
    .selectAll()
    .where('group_id', 'in', [...keys.keys()])
    .execute();
  const memberships = new Set(members.map((member) => member.device_id + keys.get(member.group_id)));
  const handPicked = groups.filter(({ filter }) => filter === null);
  const byFilter = new Set(keys.values());
  for (const { name } of handPicked) byFilter.delete(nameKey(name));
  const list = new NamedList('groups', handPicked);
  const refused = new Set<string>();
  return {
    list,
    idsToJoin: ({ groups: names = [] }, deviceId) =>
      names.flatMap((name) => {
        if (byFilter.has(nameKey(name))) refused.add(name);
        return refused.has(name) || memberships.has(deviceId + nameKey(name)) ? [] : list.idOf(name);
      }),
    notes: () =>
      Array.from(
        refused,
        (name) => `The group ${quoted(name)} picks its members by a filter, so no device was added to it.`,
      ),
  };
}
