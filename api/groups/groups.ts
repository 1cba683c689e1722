import { randomUUID } from 'node:crypto';
import { difference, intersection, isEqual, uniq } from 'es-toolkit';

import { visibleDeviceIds } from '@/api/fleet/select';
import { loadProjects, loadSites } from '@/api/places/load';
import { among, locked, lockOrg, paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { invalid, notFound } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { runPlan } from '@/api/platform/plans/plans';
import { defineTask } from '@/api/platform/plans/steps';
import { checkCount } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import type { BodyOf } from '@/domain/call';
import { createGroup, deleteGroup, getGroup, listGroups, updateGroup } from '@/domain/groups/calls';
import { changeFilter, emptiesAList } from '@/domain/groups/changes';
import { canCarryRules, NO_RULES_BY_STATUS } from '@/domain/groups/rules';
import type { Group } from '@/domain/groups/schemas';
import { isListChange, resolvePatch } from '@/domain/patches';

import { presentMembers } from './candidates';
import { loadGroups, parseFilter } from './load';
import { joinStep, leaveStep } from './members';
import { syncGroupRules } from './sync';
import { syncEveryDevice } from './syncAll';

type Patch = BodyOf<typeof updateGroup>;

export async function seenGroup(db: Db, scope: Scope, id: string, field?: string): Promise<Group> {
  return found((await loadGroups(db, scope, [id]))[0], 'group', field);
}

/** Locks a group without reading its members, for which readings would wait. */
export async function lockGroup(tx: Tx, scope: Scope, id: string, field?: string): Promise<Omit<Group, 'device_ids'>> {
  const group = tx.db.selectFrom('device_groups').selectAll().where('org_id', '=', scope.org_id).where('id', '=', id);
  const row = found(await locked(tx, group).executeTakeFirst(), 'group', field);
  return { ...row, filter: parseFilter(row.filter) };
}

/** The only devices that a patch can add or remove. Undefined if it can change any. */
function devicesNamedIn({ device_ids: change = {}, filter, change_filter: filterChange }: Patch): string[] | undefined {
  if (!isListChange(change) || filter !== undefined || filterChange) return undefined;
  return [...(change.add ?? []), ...(change.remove ?? [])];
}

/**
 * A group as it is now, with its members among `deviceIds`. Readings wait for this, so only members who joined since
 * the group was read are looked up.
 */
async function rereadGroup(tx: Tx, scope: Scope, earlier: Group, deviceIds: string[] | undefined): Promise<Group> {
  const group = await lockGroup(tx, scope, earlier.id);
  const members = await tx.db
    .selectFrom('group_members')
    .select('device_id')
    .where('group_id', '=', group.id)
    .where(among('device_id', deviceIds))
    .execute();
  const ids = members.map((member) => member.device_id);
  const joined = await visibleDeviceIds(tx.db, scope, difference(ids, earlier.device_ids));
  return { ...group, device_ids: [...intersection(earlier.device_ids, ids), ...joined] };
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
  await check(
    'device',
    'device_ids',
    (group) => group.device_ids,
    (ids) => visibleDeviceIds(db, scope, ids),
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

function wholeFilter(before: Group, { filter, change_filter: change }: Patch): Patch['filter'] {
  if (!change) return filter;
  const base = filter ?? before.filter;
  if (!base) throw invalid('change_filter', `${before.name} now has members that are picked by hand`);
  if (emptiesAList(base, change))
    throw invalid('change_filter', `This would empty a list of ${before.name}'s filter, and so let more devices in`);
  return changeFilter(base, change);
}

function patched(before: Group, patch: Patch): Group {
  if (before.filter && isListChange(patch.device_ids))
    throw invalid('device_ids', `${before.name} now picks its members by a filter`);
  const body = resolvePatch(updateGroup, before, { ...patch, filter: wholeFilter(before, patch) });
  if (body.filter && body.device_ids?.length)
    throw invalid('device_ids', 'Give a list of devices or a filter, not both');
  const { name = before.name, filter = body.device_ids ? null : before.filter } = body;
  return { ...before, name, filter, device_ids: filter ? [] : uniq(body.device_ids ?? before.device_ids) };
}

/** Checks a change and finds the members that it gives. In a large fleet both take too long for a transaction. */
async function previewChange(db: Db, scope: Scope, before: Group, patch: Patch, now: number): Promise<Group> {
  const after = patched(before, patch);
  await checkReferences(db, scope, before, after);
  return withMembers(db, scope, after, now);
}

async function changeGroup(tx: Tx, scope: Scope, before: Group, patch: Patch, preview: Group): Promise<Group> {
  const after = patched(before, patch);
  const { id, org_id: orgId, name, filter } = after;
  await tx.db
    .updateTable('device_groups')
    .set({ name, filter: filter && JSON.stringify(filter) })
    .where('id', '=', id)
    .execute();
  const hasRules = (await countRules(tx.db, id)) > 0;
  if (hasRules && !canCarryRules(after)) throw invalid('filter.statuses', NO_RULES_BY_STATUS);

  await runPlan(tx, orgId, [
    leaveStep(difference(before.device_ids, after.device_ids), { orgId, groupId: id }),
    joinStep(difference(after.device_ids, before.device_ids), { orgId, groupId: id }),
  ]);
  if (hasRules && !isEqual(before.filter, filter)) await syncEveryDevice(tx, orgId);
  tx.announce({ topic: 'groups', org_id: orgId, ids: [id] });
  if (filter && isEqual(filter, preview.filter)) return { ...after, device_ids: preview.device_ids };
  return withMembers(tx.db, scope, after, tx.now);
}

/** Few members are left by now, or none. */
const deleteStep = defineTask({
  kind: 'groups.delete',
  smallestSlice: 1,
  async apply(tx, [id]: string[], orgId: string) {
    // So that no device joins, and gains the group's rules, unseen.
    await lockOrg(tx, orgId);
    const members = await tx.db.deleteFrom('group_members').where('group_id', '=', id).returning('device_id').execute();
    await tx.db.deleteFrom('device_groups').where('id', '=', id).execute();
    const memberIds = members.map((member) => member.device_id);
    await syncGroupRules(tx, orgId, memberIds, 'groups');
    tx.announce({ topic: 'groups', org_id: orgId, ids: [id] });
  },
});

export const groupRoutes = [
  route(createGroup, async ({ body: { id = randomUUID(), ...body }, scope, services, db, write }) => {
    const row = { id, org_id: scope.org_id, name: body.name, filter: null };
    const empty = { ...row, device_ids: [] };
    const preview = await previewChange(db, scope, empty, body, services.now());
    return write(async (tx) => {
      await tx.db.insertInto('device_groups').values(row).execute();
      await checkCount(tx.db, 'device_groups', scope.org_id);
      return changeGroup(tx, scope, empty, body, preview);
    });
  }),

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

  route(updateGroup, async ({ params: { id }, body, scope, services, db, write }) => {
    const earlier = await seenGroup(db, scope, id);
    const preview = await previewChange(db, scope, earlier, body, services.now());
    const named = devicesNamedIn(body);
    return write(async (tx) => {
      const changed = await changeGroup(tx, scope, await rereadGroup(tx, scope, earlier, named), body, preview);
      return named && !changed.filter ? { ...changed, device_ids: preview.device_ids } : changed;
    });
  }),

  route(deleteGroup, async ({ params: { id }, scope, db, write }) => {
    const { org_id: orgId, device_ids: memberIds } = await seenGroup(db, scope, id);
    return write(async (tx) => {
      const { filter } = await lockGroup(tx, scope, id);
      await runPlan(tx, orgId, [leaveStep(filter ? [] : memberIds, { orgId, groupId: id }), deleteStep([id], orgId)]);
      if (filter) await syncEveryDevice(tx, orgId);
    });
  }),
];
