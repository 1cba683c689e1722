import { checkBulkEdit } from '@/api/devices/bulk';
import { additionOf, insertDevices, prepareDevices, type KeyedDevice } from '@/api/devices/create';
import { applyEdits, type Change } from '@/api/devices/edit';
import { addToGroups } from '@/api/groups/members';
import { syncGroupRules } from '@/api/groups/sync';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { DeviceChanges } from '@/domain/devices/calls';

import type { ImportJob } from './plan';

type Context = Pick<ImportJob, 'scope' | 'templates' | 'audience'>;

interface Update {
  id: string;
  fields: DeviceChanges;
  groupIds: string[];
}

function editOf(updates: Update[]): { ids: string[]; change: Change } {
  const changes = new Map(updates.map(({ id, fields }) => [id, fields]));
  return { ids: [...changes.keys()], change: ({ id }) => changes.get(id) ?? {} };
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
  async apply(tx, updates: Update[], scope: Context['scope']) {
    const { ids, change } = editOf(updates);
    const members = updates.flatMap(({ id, groupIds }) => groupIds.map((group_id) => ({ group_id, device_id: id })));
    const regrouped = updates.filter(({ groupIds }) => groupIds.length > 0).map(({ id }) => id);
    await applyEdits(tx, scope, ids, change);
    await addToGroups(tx, scope.org_id, members);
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
  const { ids, change } = editOf(updates);
  const tally = await checkBulkEdit(db, scope, ids, change);
  const activity = tally.add(additions.map(additionOf)).entries();
  return [createStep(additions, context), updateStep(updates, scope), activityStep(activity, scope)];
}
