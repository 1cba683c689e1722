// A channel's readings lie in blocks that never overlap. The newest is the open block, which exists from the first
// write on and may be empty. It is left undeflated, since it is written again and again until it is full and sealed.
import { range as numbersBelow, sumBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import type { Tables } from '@/api/tables';

import { pack, packMore, stepsToTimes, timesToSteps, unpack, unpackInto } from './codec';
import { merge, newColumns, sliceRows, type Columns, type TimeRange } from './columns';
import type { Block } from './tables';

export const BLOCK_SIZE = 1024;
/** The `last_ts` of an open block, so that it keeps its key as it grows. */
export const OPEN = Number.MAX_SAFE_INTEGER;

const UPSERT_BLOCKS: BulkInsert = {
  table: 'reading_blocks',
  columns: { series: 'bigint', last_ts: 'bigint', first_ts: 'bigint', count: 'bigint', packed: 'bytea' },
  onConflict: `on conflict (series, last_ts) do update
    set first_ts = excluded.first_ts, count = excluded.count, packed = excluded.packed`,
};

export type PackedBlock = Pick<Block, 'count' | 'packed'>;

export function unpackBlock({ packed }: Pick<Block, 'packed'>): Columns {
  const [steps, values] = unpack(packed);
  return { times: stepsToTimes(steps), values };
}

/** A channel's blocks, which are in time order, and its part of the tail, as one pair of columns. */
export function unpackWithTail(blocks: PackedBlock[], tail: Columns): Columns {
  const all = newColumns(sumBy(blocks, ({ count }) => count) + tail.times.length);
  let row = 0;
  for (const { count, packed } of blocks) {
    const { times, values } = sliceRows(all, row, row + count);
    unpackInto([times, values], packed);
    stepsToTimes(times);
    row += count;
  }
  const hasLateReadings = tail.times[0] <= all.times[row - 1];
  if (hasLateReadings) return merge(sliceRows(all, 0, row), tail);
  all.times.set(tail.times, row);
  all.values.set(tail.values, row);
  return all;
}

function packBlock(series: number, { times, values }: Columns, firstTs: number, lastTs: number): Block {
  const packed = pack([timesToSteps(times), values], { deflate: lastTs !== OPEN });
  return { series, last_ts: lastTs, first_ts: firstTs, count: times.length, packed };
}

/** Cut evenly, so that one late reading in a full block leaves two halves and no splinter. */
function sealBlocks(series: number, readings: Columns): Block[] {
  const blockCount = Math.ceil(readings.times.length / BLOCK_SIZE);
  const edge = (index: number): number => Math.round((index * readings.times.length) / blockCount);
  return numbersBelow(blockCount).map((index) => {
    const part = sliceRows(readings, edge(index), edge(index + 1));
    return packBlock(series, part, part.times[0], part.times[part.times.length - 1]);
  });
}

/** The blocks that take the place of one whose readings have changed. */
export function repack(old: Pick<Block, 'series' | 'first_ts' | 'last_ts'>, readings: Columns): Block[] {
  if (old.last_ts !== OPEN) return sealBlocks(old.series, readings);
  const sealedCount = Math.max(0, Math.ceil(readings.times.length / BLOCK_SIZE) - 1) * BLOCK_SIZE;
  const rest = sliceRows(readings, sealedCount);
  return [
    ...sealBlocks(old.series, sliceRows(readings, 0, sealedCount)),
    packBlock(old.series, rest, rest.times.at(0) ?? old.first_ts, OPEN),
  ];
}

/** Readings added a few at a time form no runs, so a block is packed whole now and then. It divides `BLOCK_SIZE`. */
const REPACK_EVERY = 256;
const scratch = newColumns(BLOCK_SIZE);

/** Nearly always the readings are later than the block's and fit in it, and then only they need packing. */
export function addToOpenBlock(open: Block, readings: Columns): Block[] {
  const count = open.count + readings.times.length;
  if (Math.ceil(open.count / REPACK_EVERY) === Math.ceil(count / REPACK_EVERY)) {
    const { times, values } = sliceRows(scratch, 0, open.count);
    const old = unpackInto([times, values], open.packed);
    const lastTs = stepsToTimes(times)[open.count - 1];
    const packed =
      readings.times[0] > lastTs && packMore(old, open.count, [timesToSteps(readings.times, lastTs), readings.values]);
    if (packed) return [{ series: open.series, last_ts: OPEN, first_ts: open.first_ts, count, packed }];
  }
  return repack(open, merge(unpackBlock(open), readings));
}

export function saveBlocks(tx: Tx, blocks: Block[]): Promise<void> {
  return tx.bulkInsert(
    UPSERT_BLOCKS,
    blocks.flatMap((block) => [block.series, block.last_ts, block.first_ts, block.count, block.packed]),
  );
}

/** The blocks that reach into the range. */
export function blocksWithin(
  db: Db,
  series: number[],
  { from, to }: TimeRange,
): SelectQueryBuilder<Tables, 'reading_blocks', object> {
  const blocks = db.selectFrom('reading_blocks').where('last_ts', '>=', from).where('first_ts', '<', to);
  if (series.length !== 1) return blocks.where('series', 'in', series);
  // Without this bound, the index would be walked on to the channel's newest block.
  const bound = sql<number>`(select min(last_ts) from reading_blocks where series = ${series[0]} and last_ts >= ${to - 1})`;
  return blocks.where('series', '=', series[0]).where('last_ts', '<=', bound);
}
