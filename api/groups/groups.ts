import { randomUUID } from 'node:crypto';
import { difference, uniq } from 'es-toolkit';

import { loadProjects, loadSites } from '@/api/places/load';
import { among, paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { invalid, notFound } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { checkCount } from '@/api/platform/quotas';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { BodyOf } from '@/domain/call';
import { createGroup, deleteGroup, getGroup, listGroups, updateGroup } from '@/domain/groups/calls';
import { canCarryRules, NO_RULES_BY_STATUS } from '@/domain/groups/rules';
import type { Group } from '@/domain/groups/schemas';
import { isListChange, resolvePatch } from '@/domain/patches';

import { presentMembers } from './candidates';
import { loadGroups } from './load';
import { addToGroups } from './members';
import { syncEveryDevice } from './syncAll';

export async function seenGroup(db: Db, scope: Scope, id: string, field?: string): Promise<Group> {
  return found((await loadGroups(db, scope, [id]))[0], 'group', field);
}

export async function countRules(db: Db, groupId: string): Promise<number> {
  return (await db.selectFrom('group_rules').select('id').where('group_id', '=', groupId).execute()).length;
}

async function withMembers(db: Db, scope: Scope, group: Group, now: number): Promise<Group> {
  if (!group.filter) return group;
  return { ...group, device_ids: (await presentMembers(db, scope, group, now)).map(({ device }) => device.id) };
}

/** Only new ids are checked. A filter keeps the id of a deleted site, since dropping its last would admit every site. */
async function checkReferences(db: Db, scope: Scope, before: Group, after: Group): Promise<void> {
  async function check(
    thing: string,
    field: string,
    idsOf: (group: Group) => string[] | undefined,
    load: (ids: string[]) => Promise<unknown[]>,
  ): Promise<void> {
    const added = difference(uniq(idsOf(after) ?? []), idsOf(before) ?? []);
    if (added.length > 0 && (await load(added)).length < added.length) throw notFound(thing, field);
  }
  const devices = db.selectFrom('devices').select('id').where(inScope(scope, 'devices'));
  await check(
    'device',
    'device_ids',
    (group) => group.device_ids,
    (ids) => devices.where('id', 'in', ids).execute(),
  );
  await check(
    'site',
    'filter.site_ids',
    ({ filter }) => filter?.site_ids,
    (ids) => loadSites(db, scope, ids),
  );
  await check(
    'project',
    'filter.project_ids',
    ({ filter }) => filter?.project_ids,
    (ids) => loadProjects(db, scope, ids),
  );
}

async function changeGroup(tx: Tx, scope: Scope, before: Group, patch: BodyOf<typeof updateGroup>): Promise<Group> {
  if (before.filter && isListChange(patch.device_ids))
    throw invalid('device_ids', `${before.name} now picks its members by a filter`);
  const body = resolvePatch(updateGroup, before, patch);
  if (body.filter && body.device_ids?.length)
    throw invalid('device_ids', 'Give a list of devices or a filter, not both');
  const { id } = before;
  const { name = before.name, filter = body.device_ids ? null : before.filter } = body;
  const after = { ...before, name, filter, device_ids: filter ? [] : uniq(body.device_ids ?? before.device_ids) };
  await checkReferences(tx.db, scope, before, after);
  await tx.db
    .updateTable('device_groups')
    .set({ name, filter: filter && JSON.stringify(filter) })
    .where('id', '=', id)
    .execute();
  const hasRules = (await countRules(tx.db, id)) > 0;
  if (hasRules && !canCarryRules(after)) throw invalid('filter.statuses', NO_RULES_BY_STATUS);

  if (body.device_ids || body.filter !== undefined) {
    await tx.db.deleteFrom('group_members').where('group_id', '=', id).execute();
    await addToGroups(
      tx,
      scope.org_id,
      after.device_ids.map((deviceId) => ({ group_id: id, device_id: deviceId })),
    );
    if (hasRules) await syncEveryDevice(tx, scope.org_id);
  }
  tx.announce({ topic: 'groups', org_id: scope.org_id, ids: [id] });
  return withMembers(tx.db, scope, after, tx.now);
}

export const groupRoutes = [
  route(createGroup, ({ body: { id = randomUUID(), ...body }, scope, write }) =>
    write(async (tx) => {
      const empty = { id, org_id: scope.org_id, name: body.name, filter: null };
      await tx.db.insertInto('device_groups').values(empty).execute();
      await checkCount(tx.db, 'device_groups', scope.org_id);
      return changeGroup(tx, scope, { ...empty, device_ids: [] }, body);
    }),
  ),

  route(listGroups, async ({ query, scope, db }) => {
    const seen = scope.site_ids === 'all' ? undefined : await loadGroups(db, scope);
    const names = db
      .selectFrom('device_groups')
      .select(['id', 'name'])
      .where('org_id', '=', scope.org_id)
      .where(
        among(
          'id',
          seen?.map(({ id }) => id),
        ),
      );
    const page = await paginate(names, query, { byText: 'device_groups.name' }, ({ id }) => id);
    const groups = new Map((seen ?? (await loadGroups(db, scope, page.items))).map((group) => [group.id, group]));
    return { ...page, items: page.items.flatMap((id) => groups.get(id) ?? []) };
  }),

  route(getGroup, async ({ params, scope, db, services }) =>
    withMembers(db, scope, await seenGroup(db, scope, params.id), services.now()),
  ),

  route(updateGroup, ({ params, body, scope, write }) =>
    write(async (tx) => changeGroup(tx, scope, await seenGroup(tx.db, scope, params.id), body)),
  ),

  route(deleteGroup, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await seenGroup(tx.db, scope, id);
      await tx.db.deleteFrom('device_groups').where('id', '=', id).execute();
      await syncEveryDevice(tx, scope.org_id);
      tx.announce({ topic: 'groups', org_id: scope.org_id, ids: [id] });
    }),
  ),
];
