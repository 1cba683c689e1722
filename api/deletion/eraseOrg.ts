import { range } from 'es-toolkit';

import { planHistoryRemoval } from '@/api/fleet/historyRemoval';
import { ALERT_TIMER, BLIND_NOTICE } from '@/api/fleet/monitor/alertTimers';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import { DEVICE_CHECK } from '@/api/fleet/monitor/save';
import { WEBHOOK_SEND } from '@/api/fleet/monitor/webhookQueue';
import { deviceIdsOf } from '@/api/fleet/select';
import { deleteDeviceRows, loadStoredDevices } from '@/api/fleet/store';
import { discardContent } from '@/api/layers/sweep';
import { withoutRevision } from '@/api/platform/database/assetGuard';
import type { Database, Db, Tx } from '@/api/platform/database/types';
import { cancelJobs, scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { runPlan, stagePlan } from '@/api/platform/plans/plans';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { Services } from '@/api/platform/services';
import { purgeReadings } from '@/api/readings/purge';
import { DUE_JOB } from '@/api/reports/scheduled/runs';

const ERASE = 'orgs.erase';
/** A shutdown waits for one round. */
const ROWS_PER_ROUND = 1000;

/** These would go on sending to outsiders, so they go at once, with their timers. */
const SENDING_TABLES = [
  { table: 'reports', timer: DUE_JOB },
  { table: 'webhooks', timer: WEBHOOK_SEND },
] as const;

/** Emptied in this order. Any table that is not named here must follow one of these, or `orgs`, by a cascade. */
const TABLES = [
  'devices',
  'messages',
  'layers',
  'files',
  'exports',
  'activity',
  'annotations',
  'areas',
  'lines',
  'sites',
  'projects',
  'device_groups',
  'device_templates',
  'map_views',
  'views',
  'unknown_devices',
  // Once more, for what a request that was already under way has added since.
  'reports',
  'webhooks',
  'api_tokens',
  'integration_keys',
] as const;
type Table = (typeof TABLES)[number];

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

async function eraseDevices(tx: Tx, ids: string[]): Promise<void> {
  const { db } = tx;
  await lockDevices(tx, ids);
  const devices = await loadStoredDevices(db, ids);
  const rules = await db.selectFrom('rules').select('id').where('device_id', 'in', ids).execute();
  const alerts = db.selectFrom('alerts').select('id').where('device_id', 'in', ids);
  await cancelJobs(tx, ALERT_TIMER, idsOf(await alerts.where('resolved_at', 'is', null).execute()));
  await cancelJobs(tx, BLIND_NOTICE, idsOf(rules));
  await cancelJobs(tx, DEVICE_CHECK, ids);
  await deleteDeviceRows(tx, ids);
  await purgeReadings(
    tx,
    devices.flatMap((device) => range(device.next_slot).map((slot) => ({ device_no: device.no, slot }))),
  );
}

const eraseStep = defineTask({
  kind: 'orgs.eraseRows',
  smallestSlice: 1,
  async apply(tx, ids: string[], table: Table) {
    withoutRevision(tx);
    if (table === 'devices') await eraseDevices(tx, ids);
    else await tx.db.deleteFrom(table).where('id', 'in', ids).execute();
  },
});

async function planErasing(db: Db, table: Table, ids: string[]): Promise<Step[]> {
  const history = table === 'devices' ? await planHistoryRemoval(db, ids) : [];
  return [...history, eraseStep(ids, table)];
}

/** The write waits for the first round of devices, so that a farm's keys are all refused by the time it answers. */
export async function startErasing(tx: Tx, orgId: string): Promise<void> {
  for (const { table, timer } of SENDING_TABLES) {
    const gone = await tx.db.deleteFrom(table).where('org_id', '=', orgId).returning('id').execute();
    await cancelJobs(tx, timer, idsOf(gone));
  }
  // An import that is under way need not be finished first.
  await tx.db.deleteFrom('plans').where('queue', '=', orgId).where('turn', 'is not', null).execute();
  await runPlan(tx, orgId, await planErasing(tx.db, 'devices', await deviceIdsOf(tx.db, orgId, ROWS_PER_ROUND)));
  await scheduleJobs(tx, ERASE, [{ key: orgId, due_at: tx.now }]);
}

/** Returns whether there was anything to erase. */
async function eraseRound(database: Database, orgId: string, table: Table, signal: AbortSignal): Promise<boolean> {
  const rows = database.read.selectFrom(table).select('id').where('org_id', '=', orgId).limit(ROWS_PER_ROUND);
  const ids = idsOf(await rows.execute());
  if (ids.length === 0) return false;
  await database.write(await stagePlan(database, orgId, await planErasing(database.read, table, ids)));
  if (table === 'layers') for (const id of ids) await discardContent(database, id, signal);
  return true;
}

async function eraseLastRows({ db }: Tx, orgId: string): Promise<void> {
  await db.deleteFrom('plans').where('queue', '=', orgId).execute();
  await db.deleteFrom('sending_counts').where('org_id', '=', orgId).execute();
  // Creating or joining an organisation is not a call within it, but its answer names it.
  await db
    .deleteFrom('idempotency_records')
    .where((record) => record('org_id', '=', orgId).or('answer', 'like', `%${orgId}%`))
    .execute();
  await db.deleteFrom('orgs').where('id', '=', orgId).execute();
}

export function eraseOrgJob({ database }: Services): JobHandler {
  return {
    kind: ERASE,
    batchSize: 1,
    concurrency: 4,
    async run([{ key: orgId }], signal) {
      // A job can run twice, and by then a new organisation may have been given this id.
      const members = database.read.selectFrom('memberships').select('id').where('org_id', '=', orgId);
      if (await members.executeTakeFirst()) return;
      for (const table of TABLES) {
        do signal.throwIfAborted();
        while (await eraseRound(database, orgId, table, signal));
      }
      await database.write((tx) => eraseLastRows(tx, orgId));
    },
  };
}
