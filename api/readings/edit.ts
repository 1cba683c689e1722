// Changes anywhere in a channel's history. Only the blocks that a change touches are unpacked and written again.
import type { Db, Tx } from '@/api/platform/database/types';

import { OPEN, repack, saveBlocks, unpackBlock } from './blocks';
import { countBefore, merge, NO_READINGS, within, type Columns, type TimeRange } from './columns';
import { seriesOf, type LockedDevice } from './series';
import { refreshSummaries, summariseDenseBlocks } from './summaries';
import type { Block } from './tables';
import { channelInTail, withoutSlots } from './tail';

type BlockKey = Pick<Block, 'series' | 'first_ts' | 'last_ts'>;

/** A block, with the times that belong in it: its own, and those of the gap before it. */
interface Place {
  block: BlockKey;
  range: TimeRange;
  readings: Columns;
}

/** Ascending times, or all the times of a range. */
type Reach = Float64Array | TimeRange;

function spanOf(reach: Reach): TimeRange {
  return 'length' in reach ? { from: reach[0], to: reach[reach.length - 1] + 1 } : reach;
}

function touches(reach: Reach, { from, to }: TimeRange): boolean {
  return 'from' in reach || countBefore(reach, from) < countBefore(reach, to);
}

export async function loadPlaces(db: Db, series: number, reach: Reach): Promise<Place[]> {
  const { from, to } = spanOf(reach);
  const blocks = db.selectFrom('reading_blocks').where('series', '=', series);
  const bound = blocks.select(({ fn }) => fn.min('last_ts').as('last_ts')).where('last_ts', '>=', to - 1);
  const keys = await blocks
    .select(['series', 'first_ts', 'last_ts'])
    .where('last_ts', '>=', from)
    .where('last_ts', '<=', bound)
    .orderBy('last_ts')
    .execute();
  if (keys.length === 0) keys.push({ series, first_ts: from, last_ts: OPEN });

  const touched = keys
    .map((block, index) => ({
      block,
      range: { from: index ? keys[index - 1].last_ts + 1 : from, to: block.last_ts + 1 },
    }))
    .filter(({ range }) => touches(reach, range));
  const lastTimes = touched.map(({ block }) => block.last_ts);
  const rows = await blocks.select(['last_ts', 'packed']).where('last_ts', 'in', lastTimes).execute();
  const stored = new Map(rows.map((row) => [row.last_ts, unpackBlock(row)]));
  return touched.map((place) => ({ ...place, readings: stored.get(place.block.last_ts) ?? NO_READINGS }));
}

/** `change` is given each touched block's readings and the range that belongs in it, and returns what it is to hold. */
type Change = (stored: Columns, range: TimeRange) => Columns;

async function changeBlocks(tx: Tx, device: LockedDevice, slot: number, reach: Reach, change: Change): Promise<void> {
  const series = seriesOf({ device_no: device.config.no, slot });
  const replaced: BlockKey[] = [];
  const written: Block[] = [];
  for (const { block, range, readings } of await loadPlaces(tx.db, series, reach)) {
    const changed = change(readings, range);
    if (changed === readings) continue;
    replaced.push(block);
    written.push(...repack(block, changed));
  }
  if (replaced.length === 0) return;
  const lastTimes = replaced.map((block) => block.last_ts);
  await tx.db.deleteFrom('reading_blocks').where('series', '=', series).where('last_ts', 'in', lastTimes).execute();
  await saveBlocks(tx, written);
  // Appending refreshes no summary, so none may reach into an open block that now begins earlier.
  const { from, to } = spanOf(reach);
  await refreshSummaries(tx, device, slot, { from, to: lastTimes.includes(OPEN) ? OPEN : to });
  await summariseDenseBlocks(tx, [{ device, blocks: written }]);
}

/** For readings that are in neither the blocks nor the tail. */
export async function addToBlocks(tx: Tx, device: LockedDevice, slot: number, readings: Columns): Promise<void> {
  await changeBlocks(tx, device, slot, readings.times, (stored, range) => merge(stored, within(readings, range)));
}

/** The channel's part of the tail goes into the blocks first, so that `change` sees all of its readings. */
export async function editHistory(
  tx: Tx,
  device: LockedDevice,
  slot: number,
  reach: Reach,
  change: Change,
): Promise<void> {
  if ('length' in reach ? reach.length === 0 : reach.from >= reach.to) return;
  const recent = channelInTail(device.tail, slot);
  if (recent.times.length > 0) {
    device.tail = withoutSlots(device.tail, (each) => each === slot);
    // A new stamp tells whoever remembers this row that it has changed.
    await tx.db
      .updateTable('device_states')
      .set((column) => ({ tail: device.tail, config_stamp: column('config_stamp', '+', 1) }))
      .where('device_id', '=', device.config.id)
      .execute();
    await addToBlocks(tx, device, slot, recent);
  }
  await changeBlocks(tx, device, slot, reach, change);
}
