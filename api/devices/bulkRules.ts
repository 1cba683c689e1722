import { chunk, omit, pick, uniq } from 'es-toolkit';

import { loadOwnRules, requireRoomForRules, type OwnRule } from '@/api/alerts/ownRules';
import { policyOf } from '@/api/alerts/ruleColumns';
import { checkRecipients, insertRules, updateRules, type NewRule, type RuleUpdate } from '@/api/alerts/rules';
import { loadProfiles } from '@/api/fleet/load';
import { DEVICES_READ_AT_ONCE } from '@/api/fleet/select';
import { requireOwned } from '@/api/fleet/store';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { route, type Route } from '@/api/platform/http/route';
import { stagePlan } from '@/api/platform/plans/plans';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import { found, type Scope } from '@/api/platform/scope';
import { copyRule, setDeviceRecipients, type RuleEdit } from '@/domain/alerts/bulkCalls';
import { recipientIdsOf } from '@/domain/alerts/reach';
import type { NotificationPolicy, Severity } from '@/domain/alerts/schemas';
import { sharesKey, unitsAgree } from '@/domain/devices/pairing';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { carriedRule, type TemplateRule } from '@/domain/devices/templates';

import { ActionTally } from './activity';
import { toTemplateRule } from './templates';

/** Refuses unless all the devices are the caller's, and returns the step that notes the action on their sites. */
async function checkedActivity(db: Db, scope: Scope, ids: string[], action: string): Promise<Step> {
  const tally = new ActionTally();
  for (const part of chunk(ids, DEVICES_READ_AT_ONCE)) {
    await requireOwned(db, scope, 'device', part, 'device_ids');
    tally.add((await loadProfiles(db, scope, part)).map(({ site_id, name }) => ({ site_id, name, action })));
  }
  return activityStep(tally.entries(), scope);
}

const recipientsStep = defineTask({
  kind: 'devices.recipients',
  smallestSlice: FEW_DEVICES,
  async apply(tx, ids: string[], change: { orgId: string; severities: Severity[]; policy: NotificationPolicy }) {
    const rules = Object.values(await loadOwnRules(tx.db, ids)).flatMap((own = []) => own);
    const chosen = rules.filter(({ severity }) => change.severities.includes(severity));
    await updateRules(
      tx,
      change.orgId,
      chosen.map(({ id }) => ({ id, ...change.policy })),
    );
  },
});

interface Original {
  scope: Scope;
  rule: TemplateRule;
  settings: Pick<NewRule, keyof NotificationPolicy | 'enabled'>;
  channels: ChannelSpec[];
  edit?: RuleEdit;
}

function copyFor(device: DeviceProfile, { rule, settings, channels }: Original): NewRule | undefined {
  const carried = carriedRule(rule, channels, device.channels, (wanted) =>
    device.channels.find((channel) => sharesKey(wanted, channel) && unitsAgree(wanted, channel)),
  );
  return carried && { ...carried, ...settings, device_id: device.id };
}

function updateFor(copy: NewRule, existing: OwnRule[], { earlier_name: name, fields }: RuleEdit): RuleUpdate[] {
  const named = existing.filter((rule) => rule.name === name);
  const movesChannel = fields.includes('channel_id') && named.length === 1;
  const rule = movesChannel ? named[0] : named.find(({ slot }) => slot === copy.slot);
  const columns = fields.map((field) => (field === 'channel_id' ? 'slot' : field));
  return rule ? [{ id: rule.id, ...pick(copy, columns) }] : [];
}

const copyStep = defineTask({
  kind: 'devices.copyRule',
  smallestSlice: FEW_DEVICES,
  async apply(tx, ids: string[], original: Original) {
    const { scope, edit } = original;
    const rules = await loadOwnRules(tx.db, ids);
    const added: NewRule[] = [];
    const updates: RuleUpdate[] = [];
    for (const device of await loadProfiles(tx.db, scope, ids)) {
      const copy = copyFor(device, original);
      const existing = rules[device.id] ?? [];
      if (!copy) continue;
      if (edit) updates.push(...updateFor(copy, existing, edit));
      else if (!existing.some(({ name, slot }) => name === copy.name && slot === copy.slot)) {
        requireRoomForRules(existing.length + 1);
        added.push(copy);
      }
    }
    await updateRules(tx, scope.org_id, updates);
    await insertRules(tx, scope.org_id, added);
  },
});

export const bulkRuleRoutes: Route[] = [
  route(setDeviceRecipients, async ({ body, scope, db, services, write }) => {
    const ids = uniq(body.device_ids).sort();
    const policy = omit(body, ['device_ids', 'severities']);
    const activity = await checkedActivity(db, scope, ids, 'changed who is told about %');
    await checkRecipients(db, scope.org_id, recipientIdsOf(policy));
    const change = recipientsStep(ids, { orgId: scope.org_id, severities: body.severities, policy });
    return write(await stagePlan(services.database, scope.org_id, [change, activity]));
  }),

  route(copyRule, async ({ params, body: { device_ids: deviceIds, edit }, scope, db, services, write }) => {
    const stored = db.selectFrom('rules').selectAll().where('id', '=', params.id).where('org_id', '=', scope.org_id);
    const row = found(await stored.executeTakeFirst(), 'rule');
    const { channels } = found((await loadProfiles(db, scope, [row.device_id])).at(0), 'device');
    const ids = uniq(deviceIds).sort();
    const activity = await checkedActivity(
      db,
      scope,
      ids,
      `${edit ? 'changed a rule of' : 'added a rule to'} %: ${row.name}`,
    );
    const settings = { ...policyOf(row), enabled: row.enabled === 1 };
    const copy = copyStep(ids, { scope, rule: toTemplateRule(row, channels), settings, channels, edit });
    return write(await stagePlan(services.database, scope.org_id, [copy, activity]));
  }),
];
