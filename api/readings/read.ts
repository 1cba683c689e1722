// Give these the `db` of a snapshot or a write, so that a tail moved meanwhile is read exactly once.
import { chunk, groupBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';

import type { Db } from '@/api/platform/database/types';
import { readAhead } from '@/api/platform/readAhead';
import type { Point } from '@/domain/monitor/readings';

import { BLOCK_SIZE, blocksWithin, unpackBlock, type PackedBlock } from './blocks';
import { sliceRows, toPoints, within, join, type Columns, type TimeRange } from './columns';
import type { SeriesRef } from './series';
import { columnsOf, openSources, pagesOf, type Source } from './source';

export { ALL_TIME, byTime, toColumns, toPoints, type TimeRange } from './columns';

const CHANNELS_A_QUERY = 100;

/** The first `limit` readings of a range, or the last, always in time order. Page by moving `from` past the last. */
export async function readPoints(
  db: Db,
  channel: SeriesRef,
  range: TimeRange,
  limit = Infinity,
  end: 'first' | 'last' = 'first',
): Promise<Point[]> {
  const [source] = await openSources(db, [channel]);
  const pages: Columns[] = [];
  let wanted = limit;
  for await (const page of pagesOf(db, source, range, { end, blocks: Math.ceil(limit / BLOCK_SIZE) + 1 })) {
    if (end === 'first') pages.push(sliceRows(page, 0, wanted));
    else pages.unshift(sliceRows(page, -wanted));
    wanted -= page.times.length;
    if (wanted <= 0) break;
  }
  return toPoints(join(pages));
}

/** A range of any length, oldest first, in pages that are never empty. */
export async function* scanPoints(db: Db, channel: SeriesRef, range: TimeRange): AsyncGenerator<Point[]> {
  const [source] = await openSources(db, [channel]);
  for await (const page of pagesOf(db, source, range)) yield toPoints(page);
}

/** The blocks of each source, for a hundred sources at a time. */
async function* blocksOfEach(db: Db, sources: Source[], range: TimeRange): AsyncGenerator<PackedBlock[][]> {
  for (const part of chunk(sources, CHANNELS_A_QUERY)) {
    const allSeries = part.map((source) => source.series);
    const rows = await blocksWithin(db, allSeries, range)
      .select(['series', 'count', 'packed'])
      .orderBy('series')
      .orderBy('last_ts')
      .execute();
    const blocks = groupBy(rows, (row) => row.series);
    yield allSeries.map((series) => blocks[series] ?? []);
  }
}

/** Some hundreds of channels over a short range, in the order given. Only one of them is unpacked at a time. */
export async function* columnsOfEach<Channel extends SeriesRef>(
  db: Db,
  channels: Channel[],
  range: TimeRange,
): AsyncGenerator<[Channel, Columns]> {
  const sources = await openSources(db, channels);
  let index = 0;
  for await (const page of readAhead(blocksOfEach(db, sources, range))) {
    for (const blocks of page) {
      yield [channels[index], columnsOf(sources[index], blocks, range)];
      index++;
    }
  }
}

/** How many readings the channels have in all, as sent. Only the blocks at the range's ends are unpacked. */
export async function countReadings(db: Db, channels: SeriesRef[], range: TimeRange): Promise<number> {
  const sources = await openSources(db, channels);
  const series = sources.map((source) => source.series);
  const blocks = blocksWithin(db, series, range);
  const isInside = sql<boolean>`(first_ts >= ${range.from} and last_ts < ${range.to})`;
  const inside = await blocks
    .select(({ fn }) => fn.sum('count').as('count'))
    .where(isInside)
    .executeTakeFirstOrThrow();
  const ends = await blocks
    .select('packed')
    .where(({ not }) => not(isInside))
    .execute();
  const rest = [...ends.map(unpackBlock), ...sources.map(({ tail }) => tail)];
  return Number(inside.count) + sumBy(rest, (readings) => within(readings, range).times.length);
}
