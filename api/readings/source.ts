import { setImmediate as giveWay } from 'node:timers/promises';

import { prepared } from '@/api/platform/database/prepared';
import type { Db } from '@/api/platform/database/types';

import { blocksWithin, unpackWithTail, type PackedBlock } from './blocks';
import { within, type Columns, type TimeRange } from './columns';
import { correctColumns, loadAdjustments, type Adjustment } from './corrections';
import { seriesOf, type SeriesRef } from './series';
import { channelInTail, EMPTY_TAIL } from './tail';

/** Unpacked in a millisecond or two. */
const MOST_BLOCKS_A_PAGE = 32;

/** What it takes to read a channel, beside its blocks. */
export interface Source {
  series: number;
  tail: Columns;
  adjustments: Adjustment[];
}

export async function openSources(db: Db, channels: SeriesRef[]): Promise<Source[]> {
  const deviceIds = channels.map((channel) => channel.device_id);
  const rows = await db
    .selectFrom('device_states')
    .select(['device_id', 'tail'])
    .select(({ selectFrom }) =>
      selectFrom('corrections')
        .select('id')
        .whereRef('corrections.device_id', '=', 'device_states.device_id')
        .limit(1)
        .as('correction'),
    )
    .where('device_id', 'in', deviceIds)
    .$call(prepared)
    .execute();
  const tails = new Map(rows.map((row) => [row.device_id, row.tail]));
  const correctedIds = rows.filter((row) => row.correction).map((row) => row.device_id);
  const adjustments = correctedIds.length > 0 ? await loadAdjustments(db, correctedIds) : [];
  return channels.map((channel) => ({
    series: seriesOf(channel),
    tail: channelInTail(tails.get(channel.device_id) ?? EMPTY_TAIL, channel.slot),
    adjustments: channel.as_sent
      ? []
      : adjustments.filter((each) => each.device_id === channel.device_id && each.slot === channel.slot),
  }));
}

/** Every reading that the store gives out or summarises comes from here. The blocks are in time order. */
export function columnsOf({ tail, adjustments }: Source, blocks: PackedBlock[], range: TimeRange): Columns {
  return correctColumns(within(unpackWithTail(blocks, tail), range), adjustments);
}

/** Reads a range from one end, some blocks at a time. No page is empty. */
export async function* pagesOf(
  db: Db,
  source: Source,
  range: TimeRange,
  { end = 'first', blocks = Infinity }: { end?: 'first' | 'last'; blocks?: number } = {},
): AsyncGenerator<Columns> {
  const pageSize = Math.min(blocks, MOST_BLOCKS_A_PAGE);
  let { from, to } = range;
  while (from < to) {
    const rows = await blocksWithin(db, [source.series], { from, to })
      .select(['first_ts', 'last_ts', 'count', 'packed'])
      .orderBy('last_ts', end === 'first' ? 'asc' : 'desc')
      .limit(pageSize)
      .$call(prepared)
      .execute();
    const furthest = rows.at(pageSize - 1);
    const covered = { from, to };
    if (end === 'first') {
      if (furthest) covered.to = Math.min(to, furthest.last_ts + 1);
      from = covered.to;
    } else {
      if (furthest) covered.from = Math.max(from, furthest.first_ts);
      to = covered.from;
      rows.reverse();
    }
    const page = columnsOf(source, rows, covered);
    if (page.times.length > 0) yield page;
    if (from < to) await giveWay();
  }
}
