import { keyBy, uniq } from 'es-toolkit';

import { addTemplateRules, changesForTemplate } from '@/api/devices/applyTemplate';
import { checkBulkEdit } from '@/api/devices/bulk';
import { additionOf, insertDevices, prepareDevices, type KeyedDevice } from '@/api/devices/create';
import { applyEdits, type Change } from '@/api/devices/edit';
import { addToGroups, removeFromGroups } from '@/api/groups/members';
import { syncGroupRules } from '@/api/groups/sync';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { DeviceChanges } from '@/domain/devices/calls';
import { withRowMarks, type RowMarks } from '@/domain/imports/marks';

import type { ImportJob } from './plan';

type Context = Pick<ImportJob, 'scope' | 'templates' | 'audience'>;

interface Update {
  id: string;
  fields: DeviceChanges;
  marks: RowMarks;
  /** Undefined where the template stays. */
  templateId?: string | null;
  /** Ids of groups. */
  joins: string[];
  leaves: string[];
}

function editOf(updates: Update[], { templates }: Context): { ids: string[]; change: Change } {
  const byId = keyBy(updates, ({ id }) => id);
  const change: Change = (device) => {
    const { fields, marks, templateId } = byId[device.id];
    const template = templates.find(({ id }) => id === templateId);
    const changes = templateId === undefined ? fields : { ...fields, ...changesForTemplate(device, template) };
    const channels = withRowMarks(changes.channels ?? device.channels, marks);
    return channels ? { ...changes, channels } : changes;
  };
  return { ids: Object.keys(byId), change };
}

const createStep = defineTask({
  kind: 'imports.createDevices',
  smallestSlice: FEW_DEVICES,
  apply: (tx, devices: KeyedDevice[], { scope, templates, audience }: Context) =>
    insertDevices(tx, scope, prepareDevices(devices, templates, audience)),
});

const updateStep = defineTask({
  kind: 'imports.updateDevices',
  smallestSlice: FEW_DEVICES,
  async apply(tx, updates: Update[], context: Context) {
    const { scope, templates, audience } = context;
    const idsWhere = (test: (update: Update) => boolean): string[] => updates.filter(test).map(({ id }) => id);
    const { ids, change } = editOf(updates, context);
    const devices = (await applyEdits(tx, scope, ids, change)).map(({ after }) => after);
    for (const template of templates) {
      const takerIds = new Set(idsWhere(({ templateId }) => templateId === template.id));
      const takers = devices.filter(({ id }) => takerIds.has(id));
      if (takers.length > 0) await addTemplateRules(tx, scope, takers, template, audience);
    }
    const members = updates.flatMap(({ id, joins }) => joins.map((group_id) => ({ group_id, device_id: id })));
    await addToGroups(tx, scope.org_id, members);
    for (const groupId of uniq(updates.flatMap(({ leaves }) => leaves))) {
      const leaverIds = idsWhere(({ leaves }) => leaves.includes(groupId));
      await removeFromGroups(tx, scope.org_id, leaverIds, [groupId]);
    }
    const regrouped = idsWhere(({ joins, leaves }) => joins.length + leaves.length > 0);
    await syncGroupRules(tx, scope.org_id, regrouped);
  },
});

export async function deviceSteps(
  db: Db,
  context: Context,
  additions: KeyedDevice[],
  updates: Update[],
): Promise<Step[]> {
  const { scope } = context;
  const { ids, change } = editOf(updates, context);
  const tally = await checkBulkEdit(db, scope, ids, change);
  const activity = tally.add(additions.map(additionOf)).entries();
  return [createStep(additions, context), updateStep(updates, context), activityStep(activity, scope)];
}
