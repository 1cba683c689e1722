import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import { refreshSummaries } from '@/api/readings/summaries';
import type { CorrectionRow } from '@/api/readings/tables';

import { recalculateDependents } from './schedule';

/** Every read of a device loads them all. */
const MOST_FOR_A_DEVICE = 20_000;

/** Summaries and calculated channels follow a span that now reads otherwise. */
export async function followCorrection(tx: Tx, monitor: DeviceMonitor, row: CorrectionRow): Promise<void> {
  const range = { from: row.from_ts, to: row.to_ts };
  await refreshSummaries(tx, monitor, row.slot, range);
  await recalculateDependents(tx, monitor.config, [{ slot: row.slot, ...range }]);
}

export async function addCorrection(
  tx: Tx,
  monitor: DeviceMonitor,
  fields: Omit<CorrectionRow, 'device_id' | 'created_at'>,
): Promise<CorrectionRow> {
  const { config, state } = monitor;
  const earlier = await tx.db
    .selectFrom('corrections')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max<number | null>('created_at').as('newest')])
    .where('device_id', '=', config.id)
    .executeTakeFirstOrThrow();
  if (earlier.count >= MOST_FOR_A_DEVICE)
    throw conflict('limit_reached', 'A device keeps at most 20,000 corrections and entered readings. Undo some first.');
  // They apply in the order of this time, so no two may share it.
  const row = { ...fields, device_id: config.id, created_at: Math.max(tx.now, (earlier.newest ?? 0) + 1) };
  await tx.db.insertInto('corrections').values(row).execute();
  state.corrected_until = Math.max(state.corrected_until ?? 0, row.to_ts);
  await followCorrection(tx, monitor, row);
  return row;
}
