import type { SelectQueryBuilder } from 'kysely';

import { locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import type { Tables } from '@/api/tables';
import type { MonitorState } from '@/domain/monitor/state';

import type { DeviceStateRow } from '../tables';

const MOST_REMEMBERED = 20_000;

type StateVersion = Pick<DeviceStateRow, 'device_id' | 'config_stamp' | 'version'>;

export interface LockedState extends StateVersion, Pick<DeviceStateRow, 'tail'> {
  state: MonitorState;
}

/** What this thread last saved. An entry holds while its row has the same version and stamp. */
let remembered: Map<string, LockedState> | undefined;

/**
 * Spares a thread reading back the states that it has saved itself. It must run one transaction at a time, and call
 * this again when one fails, which forgets all that went before.
 */
export function rememberStatesFromNow(): void {
  remembered = new Map();
}

export function noteSavedState(saved: LockedState): void {
  if (remembered && remembered.size < MOST_REMEMBERED) remembered.set(saved.device_id, saved);
}

function selectLocked(tx: Tx, deviceIds: string[]): SelectQueryBuilder<Tables, 'device_states', StateVersion> {
  const states = tx.db.selectFrom('device_states').select(['device_id', 'config_stamp', 'version']);
  return locked(tx, states.where('device_id', 'in', deviceIds).orderBy('device_id'));
}

async function readStates(tx: Tx, deviceIds: string[]): Promise<LockedState[]> {
  const rows = await selectLocked(tx, deviceIds).select(['state', 'tail']).execute();
  return rows.map((row) => Object.assign(row, { state: JSON.parse(row.state) as MonitorState }));
}

/** The same lock as `lockStates`, for work that needs nothing from the engine. */
export function lockDevices(tx: Tx, deviceIds: string[]): Promise<StateVersion[]> {
  return selectLocked(tx, deviceIds).execute();
}

/** Locks devices, in id order so that no two transactions wait for each other. The caller may change the states. */
export async function lockStates(tx: Tx, deviceIds: string[]): Promise<LockedState[]> {
  if (!remembered) return readStates(tx, deviceIds);
  const states: LockedState[] = [];
  const unknown: string[] = [];
  for (const { device_id: id, config_stamp: stamp, version } of await lockDevices(tx, deviceIds)) {
    const saved = remembered.get(id);
    remembered.delete(id);
    if (saved?.version === version && saved.config_stamp === stamp) states.push(saved);
    else unknown.push(id);
  }
  return unknown.length > 0 ? states.concat(await readStates(tx, unknown)) : states;
}
