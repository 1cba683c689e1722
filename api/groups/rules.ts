import { randomUUID } from 'node:crypto';
import { difference, uniq } from 'es-toolkit';

import { checkRecipients } from '@/api/alerts/rules';
import { loadReach } from '@/api/members/people';
import { among, locked, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { conflict, invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { toFlag } from '@/api/platform/tables';
import { defaultRuleName } from '@/domain/alerts/describe';
import { audienceWarnings, defaultAudience } from '@/domain/alerts/reach';
import * as calls from '@/domain/groups/calls';
import { canCarryRules, NO_RULES_BY_STATUS, watchedBy, whyUnfit } from '@/domain/groups/rules';
import type { GroupRule } from '@/domain/groups/schemas';
import { QUANTITIES } from '@/domain/measures/quantities';
import { findUnit } from '@/domain/measures/units';
import { resolvePatch } from '@/domain/patches';
import { sortByName } from '@/domain/search';

import { presentMembers } from './candidates';
import { countRules, seenGroup } from './groups';
import { toGroupRule } from './load';
import { syncEveryDevice } from './syncAll';
import type { GroupRuleRow } from './tables';

function toRow(rule: GroupRule, orgId: string): GroupRuleRow {
  return {
    ...rule,
    org_id: orgId,
    notify: JSON.stringify(uniq(rule.notify)),
    recipient_user_ids: JSON.stringify(uniq(rule.recipient_user_ids)),
    enabled: toFlag(rule.enabled),
  };
}

function targetOf({
  condition,
  quantity,
  unit,
  threshold,
}: Partial<GroupRule>): Pick<GroupRule, 'quantity' | 'unit' | 'threshold'> {
  if (condition === 'offline') return { quantity: null, unit: '', threshold: 0 };
  if (!quantity) throw invalid('quantity', 'Choose what the rule watches');
  if (threshold === undefined) throw invalid('threshold', 'Enter a number');
  const { dimension, metric, label } = QUANTITIES[quantity];
  const known = findUnit(dimension, unit ?? metric);
  if (!known) throw invalid('unit', `This is not a known unit for ${label}`);
  return { quantity, threshold, unit: known.symbol };
}

async function seenRule(db: Db, scope: Scope, id: string): Promise<GroupRule> {
  const row = await db
    .selectFrom('group_rules')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where('id', '=', id)
    .executeTakeFirst();
  return toGroupRule(found(row, 'rule'));
}

async function withOutcome(db: Db, scope: Scope, services: Services, rule: GroupRule): Promise<calls.AppliedRule> {
  const members = await presentMembers(db, scope, await seenGroup(db, scope, rule.group_id), services.now(), {
    withChannels: true,
  });
  const skipped = members.flatMap(({ device, site }) => {
    const reason = whyUnfit(rule, device.channels, site.shared_by);
    return reason ? [{ device_id: device.id, name: device.name, reason }] : [];
  });
  return {
    ...rule,
    applied: members.length - skipped.length,
    skipped_count: skipped.length,
    skipped: sortByName(skipped).slice(0, calls.MOST_NAMED_MEMBERS),
    warnings: audienceWarnings(rule, await loadReach(db, services, scope.org_id)),
  };
}

export const groupRuleRoutes = [
  route(calls.createGroupRule, ({ body: { id = randomUUID(), ...body }, scope, services, write }) =>
    write(async (tx) => {
      // So that the group does not gain a status filter while it gains its first rule.
      await locked(
        tx,
        tx.db
          .selectFrom('device_groups')
          .select('id')
          .where('org_id', '=', scope.org_id)
          .where('id', '=', body.group_id),
      ).execute();
      const group = await seenGroup(tx.db, scope, body.group_id, 'group_id');
      if (!canCarryRules(group)) throw invalid('group_id', NO_RULES_BY_STATUS);
      if ((await countRules(tx.db, group.id)) >= calls.MAX_RULES_IN_A_GROUP) {
        throw conflict('too_many', `A group can carry at most ${calls.MAX_RULES_IN_A_GROUP} rules.`);
      }
      const target = targetOf(body);
      const rule: GroupRule = {
        name: defaultRuleName({ ...body, ...target }, watchedBy(target)),
        duration_s: 0,
        severity: 'warning',
        enabled: true,
        ...defaultAudience(scope.user_id, await loadReach(tx.db, services, scope.org_id)),
        ...body,
        ...target,
        id,
      };
      await checkRecipients(tx.db, scope.org_id, rule.recipient_user_ids);
      await tx.db.insertInto('group_rules').values(toRow(rule, scope.org_id)).execute();
      await syncEveryDevice(tx, scope.org_id);
      return withOutcome(tx.db, scope, services, rule);
    }),
  ),

  route(calls.listGroupRules, ({ query, scope, db }) => {
    const rules = db
      .selectFrom('group_rules')
      .selectAll()
      .where('org_id', '=', scope.org_id)
      .where(among('group_id', query.group_id ? [query.group_id] : undefined));
    return paginate(rules, query, { byText: 'group_rules.name' }, toGroupRule);
  }),

  route(calls.getGroupRule, async ({ params, scope, services, db }) =>
    withOutcome(db, scope, services, await seenRule(db, scope, params.id)),
  ),

  route(calls.updateGroupRule, ({ params: { id }, body: patch, scope, services, write }) =>
    write(async (tx) => {
      const { unit, threshold, ...before } = await seenRule(tx.db, scope, id);
      const body = resolvePatch(calls.updateGroupRule, before, patch);
      // A threshold means nothing for another quantity.
      const kept = before.quantity && (body.quantity ?? before.quantity) === before.quantity ? { unit, threshold } : {};
      const rule = { ...before, ...body, ...targetOf({ ...before, ...kept, ...body }) };
      await checkRecipients(tx.db, scope.org_id, difference(rule.recipient_user_ids, before.recipient_user_ids));
      await tx.db.updateTable('group_rules').set(toRow(rule, scope.org_id)).where('id', '=', id).execute();
      await syncEveryDevice(tx, scope.org_id);
      return withOutcome(tx.db, scope, services, rule);
    }),
  ),

  route(calls.deleteGroupRule, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await seenRule(tx.db, scope, id);
      await tx.db.deleteFrom('group_rules').where('id', '=', id).execute();
      await syncEveryDevice(tx, scope.org_id);
    }),
  ),
];
