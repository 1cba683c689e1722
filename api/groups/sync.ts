import { chunk, groupBy } from 'es-toolkit';

import { deleteRules, insertRules, updateRules, type NewRule, type RuleUpdate } from '@/api/alerts/rules';
import type { RuleRow } from '@/api/alerts/tables';
import { among, locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { ownScope } from '@/api/platform/scope';
import { audienceSchema, triggerSchema } from '@/domain/alerts/schemas';
import { fittingsOf } from '@/domain/groups/rules';
import type { DeviceFilter } from '@/domain/groups/schemas';

import { candidateTest, loadCandidates, type Candidate } from './candidates';
import { toGroupRule } from './load';
import type { GroupRuleRow } from './tables';

/** Fifty rules on 50,000 devices are too many to hold in memory together. */
const DEVICES_AT_ONCE = 2000;

/** What a member's rule takes over from the group's. */
const COPIED = [...triggerSchema.keyof().options, ...audienceSchema.keyof().options, 'enabled'] as const;

function placeOf(rule: Pick<RuleRow, 'group_rule_id' | 'device_id' | 'slot'>): string {
  return `${rule.group_rule_id} ${rule.device_id} ${rule.slot}`;
}

/** For each group that has a filter or a rule, which of the devices are its members. */
async function membersAmong(
  tx: Tx,
  orgId: string,
  ruledIds: string[],
  deviceIds?: string[],
): Promise<Map<string, Candidate[]>> {
  const groups = await tx.db
    .selectFrom('device_groups')
    .select(['id', 'filter'])
    .where('org_id', '=', orgId)
    .where((where) => where.or([where('id', 'in', ruledIds), ...(deviceIds ? [where('filter', 'is not', null)] : [])]))
    .execute();
  if (groups.length === 0) return new Map();
  const candidates = await loadCandidates(tx.db, ownScope(orgId), deviceIds);
  const picks = await tx.db
    .selectFrom('group_members')
    .selectAll()
    .where('group_id', 'in', ruledIds)
    .where(among('device_id', deviceIds))
    .execute();
  const picksByGroup = groupBy(picks, (pick) => pick.group_id);
  const members = new Map<string, Candidate[]>();
  const joined: string[] = [];
  for (const { id, filter } of groups) {
    const isMember = candidateTest({
      filter: JSON.parse(filter ?? 'null') as DeviceFilter | null,
      device_ids: (picksByGroup[id] ?? []).map((pick) => pick.device_id),
    });
    if (ruledIds.includes(id)) members.set(id, candidates.filter(isMember));
    if (deviceIds && filter && candidates.some(isMember)) joined.push(id);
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
  const inPart = new Set(deviceIds);
  const missing: NewRule[] = [];
  const outdated: RuleUpdate[] = [];
  for (const row of groupRules) {
    const { id, ...rule } = toGroupRule(row);
    for (const { device } of members.get(row.group_id) ?? []) {
      if (!inPart.has(device.id)) continue;
      for (const fitting of fittingsOf(rule, device.channels)) {
        const copy = { ...rule, ...fitting, group_rule_id: id, device_id: device.id };
        const present = surplus.get(placeOf(copy));
        const wanted = { ...row, ...fitting };
        surplus.delete(placeOf(copy));
        if (!present) missing.push(copy);
        else if (COPIED.some((column) => present[column] !== wanted[column]))
          outdated.push({ ...copy, id: present.id });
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
 * Gives devices (by default all) the rules of their groups, and takes back those that no longer apply. Call it after
 * creating devices or changing their site, type, tags or channels. A rule that stays keeps its id and its open alert.
 */
export async function syncGroupRules(tx: Tx, orgId: string, deviceIds?: string[]): Promise<void> {
  if (deviceIds?.length === 0) return;
  // Otherwise a device and a rule that are made at the same moment could each miss the other.
  await locked(tx, tx.db.selectFrom('orgs').select('id').where('id', '=', orgId)).execute();
  const groupRules = await tx.db.selectFrom('group_rules').selectAll().where('org_id', '=', orgId).execute();
  const members = await membersAmong(
    tx,
    orgId,
    groupRules.map((rule) => rule.group_id),
    deviceIds,
  );
  const ids =
    deviceIds ??
    (await tx.db.selectFrom('devices').select('id').where('org_id', '=', orgId).execute()).map(({ id }) => id);
  // In id order, as all locks on devices are taken.
  for (const part of chunk(ids.toSorted(), DEVICES_AT_ONCE)) await syncPart(tx, orgId, groupRules, part, members);
}
