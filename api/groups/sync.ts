import { chunk, groupBy, memoize } from 'es-toolkit';

import { deleteRules, insertRules, updateRules, type NewRule, type RuleUpdate } from '@/api/alerts/rules';
import type { RuleRow } from '@/api/alerts/tables';
import { lockOrg } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { ownScope } from '@/api/platform/scope';
import { notificationPolicySchema, triggerSchema } from '@/domain/alerts/schemas';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { placementsOf } from '@/domain/groups/rules';

import { candidateTest, loadCandidates, type Candidate } from './candidates';
import { parseFilter, toGroupRule } from './load';
import type { GroupRuleRow } from './tables';

/** Fifty rules on 50,000 devices are too many to hold in memory together. */
const DEVICES_AT_ONCE = 2000;

/** What a member's rule takes over from the group's. */
const COPIED = [
  ...triggerSchema.keyof().options,
  ...notificationPolicySchema.keyof().options,
  'only_while',
  'enabled',
] as const;

type Changed = 'devices' | 'groups';

function placeOf(rule: Pick<RuleRow, 'group_rule_id' | 'device_id' | 'slot'>): string {
  return `${rule.group_rule_id} ${rule.device_id} ${rule.slot}`;
}

/** For each group that has a rule, which of the devices are its members. */
async function membersAmong(
  tx: Tx,
  orgId: string,
  ruledIds: string[],
  deviceIds: string[],
  changed: Changed,
): Promise<Map<string, Candidate[]>> {
  const groups = await tx.db
    .selectFrom('device_groups')
    .select(['id', 'filter'])
    .where('org_id', '=', orgId)
    .where((where) =>
      where.or([where('id', 'in', ruledIds), ...(changed === 'devices' ? [where('filter', 'is not', null)] : [])]),
    )
    .execute();
  if (groups.length === 0) return new Map();
  const candidates = await loadCandidates(tx.db, ownScope(orgId), deviceIds);
  const picks = await tx.db
    .selectFrom('group_members')
    .selectAll()
    .where('group_id', 'in', ruledIds)
    .where('device_id', 'in', deviceIds)
    .execute();
  const picksByGroup = groupBy(picks, (pick) => pick.group_id);
  const members = new Map<string, Candidate[]>();
  const joined: string[] = [];
  for (const { id, filter } of groups) {
    const isMember = candidateTest({
      filter: parseFilter(filter),
      device_ids: (picksByGroup[id] ?? []).map((pick) => pick.device_id),
    });
    if (ruledIds.includes(id)) members.set(id, candidates.filter(isMember));
    if (changed === 'devices' && filter && candidates.some(isMember)) joined.push(id);
  }
  // What a viewer of some sites sees of a filter depends on its members there.
  if (joined.length > 0) tx.announce({ topic: 'groups', org_id: orgId, ids: joined });
  return members;
}

async function syncPart(
  tx: Tx,
  orgId: string,
  groupRules: GroupRuleRow[],
  deviceIds: string[],
  members: Map<string, Candidate[]>,
): Promise<void> {
  const given = await tx.db
    .selectFrom('rules')
    .selectAll()
    .where('device_id', 'in', deviceIds)
    .where('group_rule_id', 'is not', null)
    .execute();

  const surplus = new Map(given.filter((rule) => rule.org_id === orgId).map((rule) => [placeOf(rule), rule]));
  const missing: NewRule[] = [];
  const outdated: RuleUpdate[] = [];
  for (const row of groupRules) {
    const { id, ...rule } = toGroupRule(row);
    // Devices of one make share their list of channels.
    const placementsFor = memoize((channels: ChannelSpec[]) => placementsOf(rule, channels));
    for (const { device } of members.get(row.group_id) ?? []) {
      for (const placement of placementsFor(device.channels)) {
        const copy = { group_rule_id: id, device_id: device.id, ...rule, ...placement };
        const present = surplus.get(placeOf(copy));
        const wanted = {
          ...row,
          ...placement,
          only_while: placement.only_while && JSON.stringify(placement.only_while),
        };
        surplus.delete(placeOf(copy));
        if (!present) missing.push(copy);
        else if (COPIED.some((column) => present[column] !== wanted[column]))
          outdated.push({ id: present.id, ...copy });
      }
    }
  }
  await deleteRules(
    tx,
    orgId,
    Array.from(surplus.values(), ({ id }) => id),
  );
  await updateRules(tx, orgId, outdated);
  await insertRules(tx, orgId, missing);
}

/**
 * Gives devices the rules of their groups, and takes back those that no longer apply. Call it after
 * creating devices or changing their site, type, tags or channels. A rule that stays keeps its id and its open alert.
 */
export async function syncGroupRules(
  tx: Tx,
  orgId: string,
  deviceIds: string[],
  changed: Changed = 'devices',
): Promise<void> {
  if (deviceIds.length === 0) return;
  // Otherwise a device and a rule that are made at the same moment could each miss the other.
  await lockOrg(tx, orgId);
  const groupRules = await tx.db.selectFrom('group_rules').selectAll().where('org_id', '=', orgId).execute();
  const ruledIds = groupRules.map((rule) => rule.group_id);
  // In id order, as all locks on devices are taken.
  for (const part of chunk(deviceIds.toSorted(), DEVICES_AT_ONCE))
    await syncPart(tx, orgId, groupRules, part, await membersAmong(tx, orgId, ruledIds, part, changed));
}
