// A device's past alerts and statuses would go with its row, but years of them are too many for one transaction.
import type { Db } from '@/api/platform/database/types';
import { defineTask, type Step } from '@/api/platform/plans/steps';

import { lockDevices } from './monitor/lockedStates';

/** An item of these steps is a device's id, and stands for this many of its oldest rows. */
const ROWS_AN_ITEM = 500;

const HISTORY_TABLES = ['alerts', 'status_changes'] as const;
type HistoryTable = (typeof HISTORY_TABLES)[number];

function deleteOldestAlerts(db: Db, deviceId: string): Promise<unknown> {
  const past = db
    .selectFrom('alerts')
    .select('id')
    .where('device_id', '=', deviceId)
    .where('resolved_at', 'is not', null);
  return db.deleteFrom('alerts').where('id', 'in', past.orderBy('opened_at').limit(ROWS_AN_ITEM)).execute();
}

function deleteOldestStatusChanges(db: Db, deviceId: string): Promise<unknown> {
  const times = db.selectFrom('status_changes').select('at').where('device_id', '=', deviceId);
  return db
    .deleteFrom('status_changes')
    .where('device_id', '=', deviceId)
    .where('at', 'in', times.orderBy('at').limit(ROWS_AN_ITEM))
    .execute();
}

const deleteHistoryStep = defineTask({
  kind: 'devices.deleteHistory',
  smallestSlice: 1,
  async apply(tx, deviceIds: string[], table: HistoryTable) {
    await lockDevices(tx, deviceIds);
    const deleteOldest = table === 'alerts' ? deleteOldestAlerts : deleteOldestStatusChanges;
    for (const id of deviceIds) await deleteOldest(tx.db, id);
  },
});

/** Steps that leave these devices with so little history that they are quick to delete. */
export async function planHistoryRemoval(db: Db, deviceIds: string[]): Promise<Step[]> {
  const steps: Step[] = [];
  for (const table of HISTORY_TABLES) {
    const counts = await db
      .selectFrom(table)
      .select(({ fn }) => ['device_id as id', fn.countAll().as('rows')])
      .where('device_id', 'in', deviceIds)
      .groupBy('device_id')
      .execute();
    const items = counts.flatMap(({ id, rows }) => Array<string>(Math.floor(Number(rows) / ROWS_AN_ITEM)).fill(id));
    steps.push(deleteHistoryStep(items, table));
  }
  return steps;
}
