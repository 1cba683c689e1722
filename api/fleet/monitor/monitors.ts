import { randomUUID } from 'node:crypto';

import type { Tx } from '@/api/platform/database/types';
import { EMPTY_TAIL, withoutSlots } from '@/api/readings/tail';
import { reconcile } from '@/domain/monitor/edits';
import { initialState, isBlind } from '@/domain/monitor/state';

import { configsOf, newConfigStamp } from './configs';
import { lockDevices, lockStates } from './lockedStates';
import { saveMonitors, UPSERT_STATES } from './save';
import type { DeviceMonitor } from './types';

export async function insertInitialStates(tx: Tx, deviceIds: string[]): Promise<void> {
  const state = JSON.stringify(initialState());
  const stamp = newConfigStamp();
  await tx.bulkInsert(
    UPSERT_STATES,
    deviceIds.flatMap((id) => [id, stamp, 0, state, EMPTY_TAIL, tx.now, 0]),
  );
}

/** Follow with `saveMonitors`. */
export async function lockMonitors(tx: Tx, deviceIds: string[]): Promise<DeviceMonitor[]> {
  const rows = await lockStates(tx, deviceIds);
  const configs = await configsOf(tx.db, rows);
  return rows.map(({ state, version, tail }, index) => ({
    config: configs[index],
    state,
    events: [],
    newAlertId: randomUUID,
    version,
    tail,
    accepted: [],
    before: { blind: isBlind(state), last_seen_at: state.last_seen_at },
  }));
}

/** Whatever changes a device's alerts goes through here, or through `reconfigureDevices`. */
export async function withMonitors<Result>(
  tx: Tx,
  deviceIds: string[],
  work: (monitors: DeviceMonitor[]) => Result | Promise<Result>,
): Promise<Result> {
  const monitors = await lockMonitors(tx, deviceIds);
  const result = await work(monitors);
  await saveMonitors(tx, monitors);
  return result;
}

/**
 * Every edit of existing devices (key, channels, interval, archiving) or of their rules is made inside `edit`.
 * The devices are locked first; afterwards their alerts and status are brought in line, in every process.
 */
export async function reconfigureDevices<Result>(
  tx: Tx,
  deviceIds: string[],
  edit: () => Promise<Result>,
): Promise<Result> {
  const rows = await lockDevices(tx, deviceIds);
  const result = await edit();
  await tx.db
    .updateTable('device_states')
    .set({ config_stamp: newConfigStamp() })
    .where('device_id', 'in', deviceIds)
    .execute();
  // A device still in its first state, as all are during an import, has nothing to bring in line.
  const begun = rows.filter(({ version }) => version > 0).map((row) => row.device_id);
  await withMonitors(tx, begun, (monitors) => {
    for (const monitor of monitors) {
      reconcile(monitor, tx.now);
      monitor.tail = withoutSlots(monitor.tail, (slot) => !monitor.config.channels.some((each) => each.slot === slot));
    }
  });
  return result;
}
