import { randomUUID } from 'node:crypto';

import { deviceIdsAt, deviceIdsOf } from '@/api/fleet/select';
import { lockOrg } from '@/api/platform/database/queries';
import type { Database, Tx } from '@/api/platform/database/types';
import { cancelJobs, scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { runPlan, stagePlan } from '@/api/platform/plans/plans';
import { defineTask } from '@/api/platform/plans/steps';
import type { Services } from '@/api/platform/services';
import { SECOND } from '@/domain/time';

import { syncGroupRules } from './sync';

const SYNC = 'groups.sync';
const TAKEN_OVER_AFTER = 30 * SECOND;

/** Quick to change even when each of them has the fifty rules of a group. */
export const FEW_DEVICES = 20;

export const syncRulesStep = defineTask({
  kind: 'groups.rules',
  smallestSlice: FEW_DEVICES,
  apply: (tx, deviceIds: string[], { orgId, changed }: { orgId: string; changed?: 'groups' }) =>
    syncGroupRules(tx, orgId, deviceIds, changed),
});

/** Follows a change to the use or the project of sites, by which groups can pick their members. */
export async function syncDevicesAt(tx: Tx, orgId: string, siteIds: string[]): Promise<void> {
  await runPlan(tx, orgId, [syncRulesStep(await deviceIdsAt(tx.db, siteIds), { orgId })]);
}

async function planSync(database: Database, jobKey: string): Promise<void> {
  const [orgId] = jobKey.split(' ');
  const deviceIds = await deviceIdsOf(database.read, orgId);
  const commit = await stagePlan(database, orgId, [syncRulesStep(deviceIds, { orgId, changed: 'groups' })]);
  await database.write(async (tx) => {
    await commit(tx);
    await cancelJobs(tx, SYNC, [jobKey]);
  });
}

/** Follows a change to a group or its rules. Even listing a large fleet takes long, so that waits for the commit. */
export async function syncEveryDevice(tx: Tx, orgId: string): Promise<void> {
  await lockOrg(tx, orgId);
  const deviceIds = await deviceIdsOf(tx.db, orgId, FEW_DEVICES + 1);
  if (deviceIds.length <= FEW_DEVICES) return syncGroupRules(tx, orgId, deviceIds, 'groups');
  const key = `${orgId} ${randomUUID()}`;
  await scheduleJobs(tx, SYNC, [{ key, due_at: tx.now + TAKEN_OVER_AFTER }]);
  tx.afterCommit((database) => planSync(database, key));
}

export function unfinishedSyncs({ database }: Services): JobHandler {
  return { kind: SYNC, batchSize: 1, run: ([{ key }]) => planSync(database, key) };
}
