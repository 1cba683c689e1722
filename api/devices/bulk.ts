import { chunk, uniq } from 'es-toolkit';

import { DEVICES_READ_AT_ONCE } from '@/api/fleet/select';
import { requireOwned } from '@/api/fleet/store';
import { addToGroups, checkHandPicked, removeFromGroups } from '@/api/groups/members';
import { syncGroupRules } from '@/api/groups/sync';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { loadReach } from '@/api/members/people';
import { activityStep } from '@/api/places/activity';
import type { Db, Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { stagePlan } from '@/api/platform/plans/plans';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import { defaultPolicy } from '@/domain/alerts/reach';
import { renewKeys, updateDevices, type BulkChanges } from '@/domain/devices/calls';
import { changesFor } from '@/domain/devices/changes';
import { MAX_IDS_IN_A_CALL } from '@/domain/fields';

import { ActionTally } from './activity';
import { planTemplate } from './applyTemplate';
import { bulkRuleRoutes } from './bulkRules';
import { applyEdits, checkEdits, type Change } from './edit';
import { templatePreviewRoute } from './templatePreview';
import { loadTemplate } from './templates';
import { planUsualMarks } from './usualMarks';

const MOST_MEMBERSHIPS_IN_A_CALL = 5 * MAX_IDS_IN_A_CALL;

export async function regroup(tx: Tx, scope: Scope, ids: string[], changes: BulkChanges): Promise<void> {
  const { add_group_ids: joined = [], remove_group_ids: left = [] } = changes;
  if (joined.length + left.length === 0) return;
  await addToGroups(
    tx,
    scope.org_id,
    joined.flatMap((group_id) => ids.map((device_id) => ({ group_id, device_id }))),
  );
  await removeFromGroups(tx, scope.org_id, ids, left);
  await syncGroupRules(tx, scope.org_id, ids);
}

const editStep = defineTask({
  kind: 'devices.edit',
  smallestSlice: FEW_DEVICES,
  async apply(tx, ids: string[], { scope, changes }: { scope: Scope; changes: BulkChanges }) {
    const edits = await applyEdits(tx, scope, ids, (device) => changesFor(device, changes));
    await regroup(
      tx,
      scope,
      edits.map(({ after }) => after.id),
      changes,
    );
  },
});

const newKeysStep = defineTask({
  kind: 'devices.keys',
  smallestSlice: FEW_DEVICES,
  apply(tx, entries: [id: string, keyHash: string][], scope: Scope) {
    const hashes = new Map(entries);
    return applyEdits(tx, scope, [...hashes.keys()], ({ id }) => ({ key_hash: hashes.get(id) }));
  },
});

/** Checks a change against every device, and counts what it will do. */
export async function checkBulkEdit(db: Db, scope: Scope, ids: string[], change: Change): Promise<ActionTally> {
  const tally = new ActionTally();
  for (const part of chunk(ids, DEVICES_READ_AT_ONCE)) tally.add(await checkEdits(db, scope, part, change));
  return tally;
}

/** Refuses the change unless it suits every one of the devices. */
export async function planBulkEdit(db: Db, scope: Scope, deviceIds: string[], changes: BulkChanges): Promise<Step[]> {
  // In id order, a slice finds its rows on few pages.
  const ids = uniq(deviceIds).sort();
  const { add_group_ids: joined = [], remove_group_ids: left = [] } = changes;
  if (joined.length * ids.length > MOST_MEMBERSHIPS_IN_A_CALL)
    throw invalid('add_group_ids', 'Add this many devices to fewer groups at a time');
  const tally = await checkBulkEdit(db, scope, ids, (device) => changesFor(device, changes));
  if (changes.site_id) await requireOwned(db, scope, 'site', [changes.site_id], 'site_id');
  await checkHandPicked(db, scope.org_id, [...joined, ...left]);
  return [editStep(ids, { scope, changes }), activityStep(tally.entries(), scope)];
}

export const bulkRoutes: Route[] = [
  ...bulkRuleRoutes,
  templatePreviewRoute,

  route(updateDevices, async ({ body, scope, services, db, write }) => {
    const { ids, template_id: templateId, answers = [], audience, usual_marks: markedQuantity, ...changes } = body;
    const hasNoPlainEdit = (templateId ?? markedQuantity) && Object.keys(changes).length === 0;
    const steps = hasNoPlainEdit ? [] : await planBulkEdit(db, scope, ids, changes);
    if (templateId) {
      const template = await loadTemplate(db, scope.org_id, templateId, 'template_id');
      const policy = audience ?? defaultPolicy(scope.user_id, await loadReach(db, services, scope.org_id));
      steps.unshift(...(await planTemplate(db, ids, { scope, template, answers, policy }, services.now())));
    }
    const marking = markedQuantity && (await planUsualMarks(db, scope, ids, markedQuantity, services.now()));
    if (marking) steps.push(...marking.steps);
    const commit = await stagePlan(services.database, scope.org_id, steps);
    const count = marking?.count ?? new Set(ids).size;
    return write(async (tx) => {
      await commit(tx);
      return { count };
    });
  }),

  route(renewKeys, async ({ body, scope, services, db, write }) => {
    const keys: { id: string; key: string }[] = [];
    const hashes: [string, string][] = [];
    const tally = await checkBulkEdit(db, scope, uniq(body.ids).sort(), ({ id }) => {
      const key = newSecret('deviceKey');
      const keyHash = hashSecret(key);
      keys.push({ id, key });
      hashes.push([id, keyHash]);
      return { key_hash: keyHash };
    });
    const steps = [newKeysStep(hashes, scope), activityStep(tally.entries(), scope)];
    const commit = await stagePlan(services.database, scope.org_id, steps);
    return write(async (tx) => {
      await commit(tx);
      return { keys };
    });
  }),
];
