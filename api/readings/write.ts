// These write at once, where `appendReadings` writes when the device is saved: use one or the other for a time.
import type { Tx } from '@/api/platform/database/types';
import type { Point, Reading } from '@/domain/monitor/readings';

import {
  byChannel,
  includes,
  join,
  merge,
  outside,
  toColumns,
  within,
  without,
  type Columns,
  type TimeRange,
} from './columns';
import { editHistory, loadPlaces } from './edit';
import { channelOf, seriesOf, type LockedDevice } from './series';
import { channelInTail } from './tail';
import { requireConverted } from './unconverted';
import { keepOnUndo, recordForUndo } from './undo';

/** Makes the range hold exactly these points. */
export async function replaceRange(
  tx: Tx,
  device: LockedDevice,
  slot: number,
  range: TimeRange,
  points: Point[],
): Promise<void> {
  await requireConverted(tx.db, [channelOf(device, slot)], range.from);
  const readings = within(toColumns(points), range);
  await editHistory(tx, device, slot, range, (stored, place) => merge(outside(stored, range), within(readings, place)));
}

/** Stores those readings whose channel has none at their time, and returns them. `undoId` makes a note of them. */
export async function addMissing(
  tx: Tx,
  device: LockedDevice,
  readings: Reading[],
  undoId?: string,
): Promise<Reading[]> {
  const allAdded: Reading[] = [];
  for (const [slot, offered] of byChannel(readings)) {
    const channel = channelOf(device, slot);
    await requireConverted(tx.db, [channel], offered.times[0]);
    const parts: Columns[] = [];
    await editHistory(tx, device, slot, offered.times, (stored, place) => {
      const missing = without(within(offered, place), stored.times);
      parts.push(missing);
      return merge(stored, missing);
    });
    const { times, values } = join(parts);
    if (undoId && times.length > 0) await recordForUndo(tx, undoId, channel, times);
    for (let row = 0; row < times.length; row++) allAdded.push({ slot, ts: times[row], value: values[row] });
  }
  return allAdded;
}

/**
 * By slot, the times at which a device has sent a reading that the store has already. If an import put it there,
 * undoing the import now leaves it, since the device has been told that it is stored.
 */
export async function noteRepeats(tx: Tx, device: LockedDevice, sent: Reading[]): Promise<Map<number, Set<number>>> {
  const repeats = new Map<number, Set<number>>();
  for (const [slot, { times }] of byChannel(sent)) {
    const series = seriesOf(channelOf(device, slot));
    const places = await loadPlaces(tx.db, series, times);
    const stored = merge(join(places.map(({ readings }) => readings)), channelInTail(device.tail, slot));
    const repeated = times.filter((time) => includes(stored.times, time));
    if (repeated.length > 0) await keepOnUndo(tx, series, repeated);
    repeats.set(slot, new Set(repeated));
  }
  return repeats;
}
