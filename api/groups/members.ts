import { uniq } from 'es-toolkit';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import { invalid, notFound } from '@/api/platform/http/errors';
import { defineTask } from '@/api/platform/plans/steps';

import { syncGroupRules } from './sync';
import { FEW_DEVICES } from './syncAll';
import type { GroupMember } from './tables';

const INSERT_MEMBERS: BulkInsert = {
  table: 'group_members',
  columns: { group_id: 'text', device_id: 'text' },
  onConflict: 'on conflict do nothing',
};

export async function checkHandPicked(db: Db, orgId: string, groupIds: string[]): Promise<void> {
  const groups = await db
    .selectFrom('device_groups')
    .select(['name', 'filter'])
    .where('org_id', '=', orgId)
    .where('id', 'in', groupIds)
    .execute();
  if (groups.length < new Set(groupIds).size) throw notFound('group', 'group_ids');
  const filtered = groups.find(({ filter }) => filter !== null);
  if (filtered) throw invalid('group_ids', `${filtered.name} picks its members by a filter. Change its filter instead`);
}

/** The caller has checked the devices, and follows this with `syncGroupRules`. The groups are checked here. */
export async function addToGroups(tx: Tx, orgId: string, members: GroupMember[]): Promise<void> {
  if (members.length === 0) return;
  const groupIds = uniq(members.map((member) => member.group_id));
  await checkHandPicked(tx.db, orgId, groupIds);
  await tx.bulkInsert(
    INSERT_MEMBERS,
    members.flatMap((member) => [member.group_id, member.device_id]),
  );
  tx.announce({ topic: 'groups', org_id: orgId, ids: groupIds });
}

/** Takes devices out of the named groups, or out of all the organisation's. Follow it with `syncGroupRules`. */
export async function removeFromGroups(tx: Tx, orgId: string, deviceIds: string[], groupIds?: string[]): Promise<void> {
  if (groupIds) await checkHandPicked(tx.db, orgId, groupIds);
  const removed = await tx.db
    .deleteFrom('group_members')
    .where('device_id', 'in', deviceIds)
    .where('group_id', 'in', groupIds ?? tx.db.selectFrom('device_groups').select('id').where('org_id', '=', orgId))
    .returning('group_id')
    .execute();
  tx.announce({ topic: 'groups', org_id: orgId, ids: uniq(removed.map((member) => member.group_id)) });
}

interface GroupRef {
  orgId: string;
  groupId: string;
}

export const joinStep = defineTask({
  kind: 'groups.join',
  smallestSlice: FEW_DEVICES,
  async apply(tx, deviceIds: string[], { orgId, groupId }: GroupRef) {
    await addToGroups(
      tx,
      orgId,
      deviceIds.map((id) => ({ group_id: groupId, device_id: id })),
    );
    await syncGroupRules(tx, orgId, deviceIds, 'groups');
  },
});

/** The group may by now pick its members by a filter. */
export const leaveStep = defineTask({
  kind: 'groups.leave',
  smallestSlice: FEW_DEVICES,
  async apply(tx, deviceIds: string[], { orgId, groupId }: GroupRef) {
    await tx.db
      .deleteFrom('group_members')
      .where('group_id', '=', groupId)
      .where('device_id', 'in', deviceIds)
      .execute();
    tx.announce({ topic: 'groups', org_id: orgId, ids: [groupId] });
    await syncGroupRules(tx, orgId, deviceIds, 'groups');
  },
});
