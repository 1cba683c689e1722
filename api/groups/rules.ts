import { randomUUID } from 'node:crypto';
import { difference } from 'es-toolkit';

import { toRuleColumns } from '@/api/alerts/ruleColumns';
import { checkRecipients } from '@/api/alerts/rules';
import { requireValidLevels } from '@/api/alerts/ruleTarget';
import { loadReach } from '@/api/members/people';
import { among, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { conflict, invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { clearThresholdAfterEdit } from '@/domain/alerts/clearing';
import { defaultRuleName, nameAfterEdit } from '@/domain/alerts/describe';
import { withMergedEscalation } from '@/domain/alerts/escalationEdits';
import { followedMark } from '@/domain/alerts/followMark';
import { recipientWarnings, defaultPolicy, recipientIdsOf } from '@/domain/alerts/reach';
import * as calls from '@/domain/groups/calls';
import { canCarryRules, NO_RULES_BY_STATUS, watchedBy, whyUnfit } from '@/domain/groups/rules';
import type { GroupRule } from '@/domain/groups/schemas';
import { QUANTITIES, type Quantity } from '@/domain/measures/quantities';
import { findUnit } from '@/domain/measures/units';
import { resolvePatch } from '@/domain/patches';
import { sortByName } from '@/domain/search';

import { presentMembers, type Candidate } from './candidates';
import { countRules, lockGroup, seenGroup } from './groups';
import { toGroupRule } from './load';
import { syncEveryDevice } from './syncAll';
import type { GroupRuleRow } from './tables';

function toRow(rule: GroupRule, orgId: string): GroupRuleRow {
  return { ...rule, ...toRuleColumns(rule), org_id: orgId };
}

function knownUnit(quantity: Quantity, unit: string | undefined, field: string): string {
  const { dimension, metric, label } = QUANTITIES[quantity];
  const known = findUnit(dimension, unit ?? metric);
  if (!known) throw invalid(field, `This is not a known unit for ${label}`);
  return known.symbol;
}

function targetOf(
  rule: Partial<GroupRule> & Pick<GroupRule, 'condition'>,
): Pick<GroupRule, 'quantity' | 'unit' | 'threshold' | 'clear_threshold' | 'follows_mark' | 'only_while'> {
  const { condition, quantity, only_while: onlyWhile } = rule;
  const mark = followedMark(rule);
  // Each member takes its levels from its own mark.
  const { threshold, clear_threshold = null } = mark ? { threshold: 0 } : rule;
  if (condition === 'offline')
    return { quantity: null, unit: '', threshold: 0, clear_threshold: null, follows_mark: null, only_while: null };
  if (!quantity) throw invalid('quantity', 'Choose what the rule watches');
  if (threshold === undefined) throw invalid('threshold', 'Enter a number');
  requireValidLevels({ condition, threshold, clear_threshold });
  if (onlyWhile?.quantity === quantity)
    throw invalid('only_while.quantity', 'Choose another quantity than the one that is watched');
  return {
    quantity,
    threshold,
    clear_threshold,
    follows_mark: mark,
    unit: knownUnit(quantity, rule.unit, 'unit'),
    only_while: onlyWhile
      ? { ...onlyWhile, unit: knownUnit(onlyWhile.quantity, onlyWhile.unit, 'only_while.unit') }
      : null,
  };
}

function withChanges(before: GroupRule, changes: Partial<GroupRule>): GroupRule {
  // A threshold means nothing for another quantity.
  const sameQuantity = before.quantity && (changes.quantity ?? before.quantity) === before.quantity;
  const carriedOver: Parameters<typeof targetOf>[0] = sameQuantity
    ? { ...before }
    : { ...before, unit: undefined, threshold: undefined };
  if (before.follows_mark) carriedOver.threshold = undefined;
  if (changes.threshold) carriedOver.follows_mark = null;
  const rule = { ...before, ...changes, ...targetOf({ ...carriedOver, clear_threshold: null, ...changes }) };
  if (changes.clear_threshold === undefined && sameQuantity && rule.unit === before.unit)
    rule.clear_threshold = clearThresholdAfterEdit(before, rule);
  rule.name = nameAfterEdit({ ...before, watched: watchedBy(before) }, { ...rule, watched: watchedBy(rule) });
  return rule;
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

/** Call it ahead of a transaction, since readings would wait while a large group is read. */
async function membersOf(db: Db, scope: Scope, groupId: string, now: number): Promise<Candidate[]> {
  return presentMembers(db, scope, await seenGroup(db, scope, groupId, 'group_id'), now, { withChannels: true });
}

async function withOutcome(
  db: Db,
  scope: Scope,
  services: Services,
  rule: GroupRule,
  members: Candidate[],
): Promise<calls.AppliedRule> {
  const skipped = members.flatMap(({ device, site }) => {
    const reason = whyUnfit(rule, device.channels, site.shared_by);
    return reason ? [{ device_id: device.id, name: device.name, reason }] : [];
  });
  return {
    ...rule,
    applied: members.length - skipped.length,
    skipped_count: skipped.length,
    skipped: sortByName(skipped).slice(0, calls.MOST_NAMED_MEMBERS),
    warnings: recipientWarnings(rule, await loadReach(db, services, scope.org_id)),
  };
}

export const groupRuleRoutes = [
  route(calls.createGroupRule, async ({ body: { id = randomUUID(), ...body }, scope, services, db, write }) => {
    const members = await membersOf(db, scope, body.group_id, services.now());
    return write(async (tx) => {
      // So that the group does not gain a status filter while it gains its first rule.
      const { filter } = await lockGroup(tx, scope, body.group_id, 'group_id');
      if (!canCarryRules({ filter })) throw invalid('group_id', NO_RULES_BY_STATUS);
      if ((await countRules(tx.db, body.group_id)) >= calls.MAX_RULES_IN_A_GROUP) {
        throw conflict('too_many', `A group can carry at most ${calls.MAX_RULES_IN_A_GROUP} rules.`);
      }
      const target = targetOf(body);
      const rule: GroupRule = {
        name: defaultRuleName({ ...body, ...target }, watchedBy(target)),
        duration_s: 0,
        severity: 'warning',
        enabled: true,
        schedule: null,
        escalation: [],
        ...defaultPolicy(scope.user_id, await loadReach(tx.db, services, scope.org_id)),
        ...body,
        ...target,
        id,
      };
      await checkRecipients(tx.db, scope.org_id, recipientIdsOf(rule));
      await tx.db.insertInto('group_rules').values(toRow(rule, scope.org_id)).execute();
      await syncEveryDevice(tx, scope.org_id);
      return withOutcome(tx.db, scope, services, rule, members);
    });
  }),

  route(calls.listGroupRules, ({ query, scope, db }) => {
    const rules = db
      .selectFrom('group_rules')
      .selectAll()
      .where('org_id', '=', scope.org_id)
      .where(among('group_id', query.group_id ? [query.group_id] : undefined));
    return paginate(rules, query, { byText: 'group_rules.name' }, toGroupRule);
  }),

  route(calls.getGroupRule, async ({ params, scope, services, db }) => {
    const rule = await seenRule(db, scope, params.id);
    return withOutcome(db, scope, services, rule, await membersOf(db, scope, rule.group_id, services.now()));
  }),

  route(calls.updateGroupRule, async ({ params: { id }, body: patch, scope, services, db, write }) => {
    const members = await membersOf(db, scope, (await seenRule(db, scope, id)).group_id, services.now());
    return write(async (tx) => {
      const before = await seenRule(tx.db, scope, id);
      const rule = withChanges(
        before,
        resolvePatch(calls.updateGroupRule, before, withMergedEscalation(before, patch)),
      );
      await checkRecipients(tx.db, scope.org_id, difference(recipientIdsOf(rule), recipientIdsOf(before)));
      await tx.db.updateTable('group_rules').set(toRow(rule, scope.org_id)).where('id', '=', id).execute();
      await syncEveryDevice(tx, scope.org_id);
      return withOutcome(tx.db, scope, services, rule, members);
    });
  }),

  route(calls.deleteGroupRule, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await seenRule(tx.db, scope, id);
      await tx.db.deleteFrom('group_rules').where('id', '=', id).execute();
      await syncEveryDevice(tx, scope.org_id);
    }),
  ),
];
