import type { Tx } from '@/api/platform/database/types';
import type { Reading } from '@/domain/monitor/readings';

import { addToOpenBlock, OPEN, repack, saveBlocks } from './blocks';
import { byChannel, type Columns } from './columns';
import { addToBlocks } from './edit';
import { seriesOf, type LockedDevice } from './series';
import { summariseDenseBlocks } from './summaries';
import type { Block } from './tables';
import { appendToTail, EMPTY_TAIL, readTail, TAIL_CAPACITY, tailLength } from './tail';

/** One channel's part of a full tail. */
interface Overflow {
  device: LockedDevice;
  slot: number;
  series: number;
  readings: Columns;
}

/** Nearly always they belong in the open blocks, which are read with one query and written with one more. */
async function moveToBlocks(tx: Tx, overflows: Overflow[]): Promise<void> {
  const allSeries = overflows.map(({ series }) => series);
  const rows = await tx.db
    .selectFrom('reading_blocks')
    .selectAll()
    .where('series', 'in', allSeries)
    .where('last_ts', '=', OPEN)
    .execute();
  const openBlocks = new Map(rows.map((row) => [row.series, row]));
  const written: { device: LockedDevice; blocks: Block[] }[] = [];
  for (const { device, slot, series, readings } of overflows) {
    const open = openBlocks.get(series);
    if (open && readings.times[0] < open.first_ts) {
      await addToBlocks(tx, device, slot, readings);
    } else if (open) {
      written.push({ device, blocks: addToOpenBlock(open, readings) });
    } else {
      written.push({ device, blocks: repack({ series, first_ts: readings.times[0], last_ts: OPEN }, readings) });
    }
  }
  await saveBlocks(
    tx,
    written.flatMap(({ blocks }) => blocks),
  );
  await summariseDenseBlocks(tx, written);
}

/**
 * Adds each device's `accepted` readings, none of them a duplicate, to its `tail`, which the caller saves with the
 * device's state. A tail that they would overfill moves into the blocks with them.
 */
export async function appendReadings(tx: Tx, devices: (LockedDevice & { accepted: Reading[] })[]): Promise<void> {
  const overflows: Overflow[] = [];
  for (const device of devices) {
    const { config, accepted, tail } = device;
    if (accepted.length === 0) continue;
    if (tailLength(tail) + accepted.length <= TAIL_CAPACITY) {
      device.tail = appendToTail(tail, accepted);
      continue;
    }
    device.tail = EMPTY_TAIL;
    for (const [slot, readings] of byChannel(readTail(tail).concat(accepted)))
      overflows.push({ device, slot, series: seriesOf({ device_no: config.no, slot }), readings });
  }
  if (overflows.length > 0) await moveToBlocks(tx, overflows);
}
