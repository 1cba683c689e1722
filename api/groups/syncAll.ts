import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

import { lockOrg } from '@/api/platform/database/queries';
import type { Database, Db, Tx } from '@/api/platform/database/types';
import { cancelJobs, scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { SECOND } from '@/domain/time';

import { syncGroupRules } from './sync';

const SYNC = 'groups.sync';
const DEVICES_IN_A_WRITE = 1000;
const TAKEN_OVER_AFTER = 30 * SECOND;

async function devicesOf(db: Db, orgId: string): Promise<string[]> {
  return (await db.selectFrom('devices').select('id').where('org_id', '=', orgId).execute()).map(({ id }) => id);
}

async function syncInParts(database: Database, orgId: string, signal?: AbortSignal): Promise<void> {
  for (const part of chunk((await devicesOf(database.read, orgId)).sort(), DEVICES_IN_A_WRITE)) {
    signal?.throwIfAborted();
    await database.write((tx) => syncGroupRules(tx, orgId, part, 'groups'));
  }
}

/**
 * Follows a change to a group or its rules. A large fleet is brought in line after the commit, in short writes that
 * let readings in between. The call answers once all is done, and a job finishes the work if it is cut short.
 */
export async function syncEveryDevice(tx: Tx, orgId: string): Promise<void> {
  await lockOrg(tx, orgId);
  const deviceIds = await devicesOf(tx.db, orgId);
  if (deviceIds.length <= DEVICES_IN_A_WRITE) return syncGroupRules(tx, orgId, deviceIds, 'groups');
  const key = `${orgId} ${randomUUID()}`;
  await scheduleJobs(tx, SYNC, [{ key, due_at: tx.now + TAKEN_OVER_AFTER }]);
  tx.afterCommit(async (database) => {
    await syncInParts(database, orgId);
    await database.write((last) => cancelJobs(last, SYNC, [key]));
  });
}

export function unfinishedSyncs({ database }: Services): JobHandler {
  return { kind: SYNC, batchSize: 1, run: ([{ key }], signal) => syncInParts(database, key.split(' ')[0], signal) };
}
