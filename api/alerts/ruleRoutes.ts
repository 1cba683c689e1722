import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';

import { parseChannels } from '@/api/fleet/load';
import { devicesIn } from '@/api/fleet/select';
import { loadReach } from '@/api/members/people';
import { recordActivity } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { conflict, notFound } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { owned, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import * as calls from '@/domain/alerts/calls';
import { clearThresholdAfterEdit } from '@/domain/alerts/clearing';
import { defaultRuleName, nameAfterEdit, watchedChannel } from '@/domain/alerts/describe';
import { withMergedEscalation } from '@/domain/alerts/escalationEdits';
import { defaultPolicy } from '@/domain/alerts/reach';
import type { Rule } from '@/domain/alerts/schemas';
import { channelIdOf } from '@/domain/devices/channelId';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { resolvePatch } from '@/domain/patches';

import { requireRoomForRules } from './ownRules';
import { targetOf } from './ruleTarget';
import { loadRule, pageOfRules, pageOfUnheardRules, type RuleReader } from './ruleViews';
import { deleteRules, insertRules, updateRules, type NewRule, type RuleUpdate } from './rules';

type RuleDevice = Pick<DeviceProfile, 'id' | 'site_id' | 'name' | 'channels'>;

async function readerOf(db: Db, scope: Scope, services: Services): Promise<RuleReader> {
  return { db, scope, reach: await loadReach(db, services, scope.org_id) };
}

async function ownDevice(db: Db, scope: Scope, id: string): Promise<RuleDevice> {
  const row = await devicesIn(db, scope)
    .select(['id', 'org_id', 'site_id', 'name', 'channels'])
    .where('id', '=', id)
    .executeTakeFirst();
  const device = owned(scope, row, 'device', 'device_id');
  return { ...device, channels: parseChannels(device.channels) };
}

function changesTo(rule: Rule, device: RuleDevice, body: calls.RuleChanges): RuleUpdate {
  // A new number takes the place of a mark.
  const mark = (body.threshold ?? rule.threshold) === rule.threshold ? rule.follows_mark : null;
  const edited = {
    ...rule,
    threshold: rule.condition === 'offline' ? null : rule.threshold,
    follows_mark: mark,
    ...body,
  };
  const target = targetOf(device, { ...edited, clear_threshold: body.clear_threshold });
  if (body.clear_threshold === undefined && edited.channel_id === rule.channel_id)
    target.clear_threshold = clearThresholdAfterEdit(rule, target);
  const name = nameAfterEdit(
    { ...rule, watched: watchedChannel(device, rule.channel_id) },
    { ...target, name: edited.name, watched: watchedChannel(device, edited.channel_id) },
  );
  return { ...body, ...target, name, id: rule.id };
}

function refuseGroupCopies(rules: Pick<NewRule, 'group_rule_id'>[]): void {
  if (rules.some((rule) => rule.group_rule_id))
    throw conflict('group_rule', 'This rule comes from a group. Change it there, or take the device out of the group.');
}

export const ruleRoutes = [
  route(calls.getReach, ({ db, scope, services }) => loadReach(db, services, scope.org_id)),
  route(calls.listRules, async ({ db, scope, services, query }) =>
    pageOfRules(await readerOf(db, scope, services), query),
  ),
  route(calls.getUnheardRules, async ({ db, scope, services, query }) =>
    pageOfUnheardRules(await readerOf(db, scope, services), query),
  ),
  route(calls.getRule, async ({ db, scope, services, params }) =>
    loadRule(await readerOf(db, scope, services), params.id),
  ),

  route(calls.createRule, ({ body: { id = randomUUID(), channel_key: key, ...body }, scope, services, write }) =>
    write(async (tx) => {
      const device = await ownDevice(tx.db, scope, body.device_id);
      const keyed = device.channels.find((channel) => channel.key === key);
      if (keyed) body.channel_id = channelIdOf(device.id, keyed.slot);
      const target = targetOf(device, body);
      const siblings = await tx.db.selectFrom('rules').select('id').where('device_id', '=', device.id).execute();
      requireRoomForRules(siblings.length + 1);
      const reader = await readerOf(tx.db, scope, services);
      const rule: NewRule = {
        name: defaultRuleName({ ...body, ...target }, watchedChannel(device, body.channel_id ?? null)),
        duration_s: 0,
        severity: 'warning',
        ...defaultPolicy(scope.user_id, reader.reach),
        ...body,
        ...target,
        id,
      };
      await insertRules(tx, scope.org_id, [rule]);
      await recordActivity(tx, scope, [{ ...device, text: `added the rule ${rule.name} to ${device.name}` }]);
      return loadRule(reader, id);
    }),
  ),

  route(calls.updateRule, ({ params: { id }, body: patch, scope, services, write }) =>
    write(async (tx) => {
      const reader = await readerOf(tx.db, scope, services);
      const rule = await loadRule(reader, id);
      refuseGroupCopies([rule]);
      const device = await ownDevice(tx.db, scope, rule.device_id);
      const body = resolvePatch(calls.updateRule, rule, withMergedEscalation(rule, patch));
      await updateRules(tx, scope.org_id, [changesTo(rule, device, body)]);
      await recordActivity(tx, scope, [{ ...device, text: `changed the rule ${rule.name} of ${device.name}` }]);
      return loadRule(reader, id);
    }),
  ),

  route(calls.deleteRule, ({ params: { id }, scope, services, write }) =>
    write(async (tx) => {
      const rule = await loadRule(await readerOf(tx.db, scope, services), id);
      refuseGroupCopies([rule]);
      const device = await ownDevice(tx.db, scope, rule.device_id);
      await deleteRules(tx, scope.org_id, [id]);
      await recordActivity(tx, scope, [{ ...device, text: `deleted the rule ${rule.name} of ${device.name}` }]);
    }),
  ),

  route(calls.setRuleRecipients, ({ body: { rule_ids: ids, ...policy }, scope, write }) =>
    write(async (tx) => {
      const rules = await tx.db
        .selectFrom('rules')
        .select(['id', 'group_rule_id'])
        .where('org_id', '=', scope.org_id)
        .where('id', 'in', ids)
        .execute();
      if (rules.length < uniq(ids).length) throw notFound('rule', 'rule_ids');
      refuseGroupCopies(rules);
      await updateRules(
        tx,
        scope.org_id,
        rules.map(({ id }) => ({ id, ...policy })),
      );
    }),
  ),
];
