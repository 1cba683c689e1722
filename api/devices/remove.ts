import { followDeviceRemoval } from '@/api/calculations/follow';
import { planHistoryRemoval } from '@/api/fleet/historyRemoval';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import { DEVICE_CHECK } from '@/api/fleet/monitor/save';
import { deleteDeviceRows, requireOwned } from '@/api/fleet/store';
import type { Tx } from '@/api/platform/database/types';
import { cancelJobs } from '@/api/platform/jobs/schedule';
import { runPlan } from '@/api/platform/plans/plans';
import { defineTask } from '@/api/platform/plans/steps';
import { found, type Scope } from '@/api/platform/scope';
import { purgeReadings } from '@/api/readings/purge';

import { recordActions } from './activity';

async function deleteNow(tx: Tx, scope: Scope, id: string): Promise<void> {
  const { db } = tx;
  const { config } = found((await lockMonitors(tx, [id])).at(0), 'device');
  const alerts = await db
    .selectFrom('alerts')
    .select('id')
    .where('device_id', '=', id)
    .where('resolved_at', 'is', null)
    .execute();
  const groups = await db.selectFrom('group_members').select('group_id as id').where('device_id', '=', id).execute();
  const devices = await deleteDeviceRows(tx, [id]);

  await followDeviceRemoval(tx, id);
  await cancelJobs(tx, DEVICE_CHECK, [id]);
  await purgeReadings(
    tx,
    config.channels.map(({ slot }) => ({ device_no: config.no, slot })),
  );
  await recordActions(tx, scope, [{ ...devices[0], action: 'deleted %' }]);
  for (const [topic, rows] of Object.entries({ alerts, groups, devices }))
    tx.announce({ topic, org_id: scope.org_id, ids: rows.map((row) => row.id) });
  tx.announce({ topic: 'rules', org_id: scope.org_id });
}

const deleteStep = defineTask({
  kind: 'devices.delete',
  smallestSlice: 1,
  apply: (tx, [id]: string[], scope: Scope) => deleteNow(tx, scope, id),
});

export async function removeDevice(tx: Tx, scope: Scope, id: string): Promise<void> {
  await requireOwned(tx.db, scope, 'device', [id]);
  await runPlan(tx, scope.org_id, [...(await planHistoryRemoval(tx.db, [id])), deleteStep([id], scope)]);
}
