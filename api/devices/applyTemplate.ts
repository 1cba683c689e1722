import { chunk, difference, isEqual, uniq } from 'es-toolkit';

import { loadOwnRules, requireRoomForRules } from '@/api/alerts/ownRules';
import { checkRecipients, insertRules, updateRules, type NewRule, type RuleUpdate } from '@/api/alerts/rules';
import { loadProfiles, loadStates } from '@/api/fleet/load';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import type { Db, Tx } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import { recipientIdsOf } from '@/domain/alerts/reach';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { DeviceChanges } from '@/domain/devices/calls';
import type { TemplateAnswer } from '@/domain/devices/pairing';
import type { DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { planChannels, planRules } from '@/domain/devices/templatePlan';
import type { Template } from '@/domain/devices/templates';

import { ActionTally } from './activity';
import { applyEdits, checkEdits } from './edit';
import { applyAnswer } from './matchFields';

/** So many keep the serving thread busy for a few tens of milliseconds. */
export const DEVICES_PLANNED_AT_ONCE = 200;

export async function statesById(db: Db, scope: Scope, ids: string[], now: number): Promise<Map<string, DeviceState>> {
  return new Map((await loadStates(db, scope, ids, now)).map((state) => [state.id, state]));
}

/** A device that an import gives another template only gains the channels that it lacks. */
export function changesForTemplate(
  device: DeviceProfile,
  template: Template | undefined,
): DeviceChanges & Pick<DeviceProfile, 'template_id'> {
  const planned = template ? planChannels(template, device.channels).channels : [];
  const missing = planned.filter(({ slot }) => slot < 0);
  return {
    template_id: template?.id ?? null,
    ...(missing.length > 0 && { channels: [...device.channels, ...missing] }),
  };
}

/** For devices that have the template's channels. */
async function rulesFor(
  db: Db,
  devices: DeviceProfile[],
  template: Template,
  policy: NotificationPolicy,
): Promise<{ added: NewRule[]; updates: RuleUpdate[] }> {
  const ownRules = await loadOwnRules(
    db,
    devices.map(({ id }) => id),
  );
  const added: NewRule[] = [];
  const updates: RuleUpdate[] = [];
  for (const { id, channels } of devices) {
    const existing = ownRules[id] ?? [];
    const plan = planRules(template, { ...planChannels(template, channels), channels }, existing);
    requireRoomForRules(existing.length + plan.added.length);
    added.push(...plan.added.map((rule) => ({ ...rule, ...policy, device_id: id })));
    updates.push(...plan.changed.map(({ before, after }) => ({ ...after, id: before.id })));
  }
  return { added, updates };
}

/** Gives devices that have the template's channels those of its rules that they lack. */
export async function addTemplateRules(
  tx: Tx,
  scope: Scope,
  devices: DeviceProfile[],
  template: Template,
  policy: NotificationPolicy,
): Promise<void> {
  await insertRules(tx, scope.org_id, (await rulesFor(tx.db, devices, template, policy)).added);
}

interface TemplateChange {
  scope: Scope;
  template: Template;
  answers: TemplateAnswer[];
  policy: NotificationPolicy;
}

async function applyTemplate(
  tx: Tx,
  ids: string[],
  { scope, template, answers, policy }: TemplateChange,
): Promise<void> {
  await lockDevices(tx, ids);
  const states = await statesById(tx.db, scope, ids, tx.now);
  const planned = new Map<string, DeviceProfile['channels']>();
  for (const { id, channels } of await loadProfiles(tx.db, scope, ids)) {
    const plan = planChannels(template, channels, states.get(id)?.times, answers);
    for (const merge of plan.merges) await applyAnswer(tx, scope, id, merge);
    if (!isEqual(plan.channels, channels)) planned.set(id, plan.channels);
  }
  const shared = { template_id: template.id, type: template.type };
  const edits = await applyEdits(tx, scope, ids, ({ id }) => ({ ...shared, channels: planned.get(id) }));
  const { added, updates } = await rulesFor(
    tx.db,
    edits.map(({ after }) => after),
    template,
    policy,
  );
  await updateRules(tx, scope.org_id, updates);
  await insertRules(tx, scope.org_id, added);
}

const templateStep = defineTask({ kind: 'devices.template', smallestSlice: FEW_DEVICES, apply: applyTemplate });
/** A merge moves a channel's readings, so one device may be a whole slice. */
const mergingStep = defineTask({ kind: 'devices.templateWithMerges', smallestSlice: 1, apply: applyTemplate });

/** Refuses the template unless it suits every one of the devices. */
export async function planTemplate(db: Db, deviceIds: string[], change: TemplateChange, now: number): Promise<Step[]> {
  const { scope, template, answers, policy } = change;
  const ids = uniq(deviceIds).sort();
  const merging: string[] = [];
  const tally = new ActionTally();
  await checkRecipients(db, scope.org_id, recipientIdsOf(policy));
  for (const part of chunk(ids, DEVICES_PLANNED_AT_ONCE)) {
    const states = await statesById(db, scope, part, now);
    await checkEdits(db, scope, part, ({ id, site_id, name, channels: present }) => {
      const { channels, merges } = planChannels(template, present, states.get(id)?.times, answers);
      const merged = present.filter(({ key }) => merges.some(({ field }) => field === key));
      if (merges.length > 0) merging.push(id);
      tally.add([{ site_id, name, action: `gave % the template ${template.name}` }]);
      return { channels, remove_slots: merged.map(({ slot }) => slot) };
    });
  }
  return [
    templateStep(difference(ids, merging), change),
    mergingStep(merging, change),
    activityStep(tally.entries(), scope),
  ];
}
