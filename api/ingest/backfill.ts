// The second way in, for history. It leaves a device's liveness, latest values, alerts and webhooks as they are.
import { rangesOf, recalculateDependents } from '@/api/calculations/schedule';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { Tx } from '@/api/platform/database/types';
import { found } from '@/api/platform/scope';
import { inFormerUnits, loadAdjustments } from '@/api/readings/corrections';
import { nextDeviceToUndo, undoStep, type UndoneRange } from '@/api/readings/undo';
import { addMissing } from '@/api/readings/write';
import type { Reading } from '@/domain/monitor/readings';
import { raiseHighWater } from '@/domain/monitor/revise';

/** Adds readings, in any order, at the times that have none. With an `undoId` they can be taken away for 30 days. */
export function backfill(
  tx: Tx,
  deviceId: string,
  readings: Reading[],
  undoId?: string,
): Promise<{ added: Reading[]; duplicates: number }> {
  return withMonitors(tx, [deviceId], async (monitors) => {
    const monitor = found(monitors.at(0), 'device');
    const adjustments = monitor.state.corrected_until ? await loadAdjustments(tx.db, [deviceId]) : [];
    const added = await addMissing(tx, monitor, inFormerUnits(readings, adjustments), undoId);
    const changes = rangesOf(added);
    for (const { to } of changes) raiseHighWater(monitor.state, to - 1);
    await recalculateDependents(tx, monitor.config, changes);
    return { added, duplicates: readings.length - added.length };
  });
}

/** Takes away one part of what was added under this id. Call it, a write at a time, until it returns undefined. */
export async function undoBackfill(tx: Tx, undoId: string): Promise<UndoneRange | undefined> {
  const deviceId = await nextDeviceToUndo(tx.db, undoId);
  if (!deviceId) return undefined;
  const undone = await withMonitors(tx, [deviceId], async (monitors) => {
    const step = monitors.length > 0 ? await undoStep(tx, monitors[0], undoId) : undefined;
    if (step) await recalculateDependents(tx, monitors[0].config, [{ slot: step.channel.slot, ...step.range }]);
    return step;
  });
  // Another process may have taken that part while this one waited for the device.
  return undone ?? undoBackfill(tx, undoId);
}
