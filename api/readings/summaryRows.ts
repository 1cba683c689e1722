import { prepared } from '@/api/platform/database/prepared';
import type { Db } from '@/api/platform/database/types';
import { DAY, HOUR } from '@/domain/time';

import { countBefore, type TimeRange } from './columns';
import { spanStartOf, unpackDays, unpackHours, type Periods } from './summaries';
import type { SummaryRow } from './tables';

/** The readings of a part day at each end come from the blocks, which only a long range makes up for. */
const SHORTEST_RANGE_BY_DAYS = 60 * DAY;

export interface Summary extends Pick<SummaryRow, 'start' | 'valid_to'> {
  periods: Periods;
}

function hourlyPeriods(packed: Uint8Array): Periods {
  const hours = unpackHours(packed);
  const ends = new Float64Array(hours.starts.length);
  for (let row = 0; row < ends.length; row++) ends[row] = hours.starts[row] + HOUR;
  return { ...hours, ends };
}

/** Edges cut days in two after a site's zone has changed. */
function isCutBy(innerEdges: Float64Array, { starts, ends }: Periods): boolean {
  return starts.some((start, row) => innerEdges[countBefore(innerEdges, start + 1)] < ends[row]);
}

/** The summaries that reach into the range: by days if those fit between the edges, and else by hours. */
export async function loadSummaries(db: Db, series: number, range: TimeRange, edges: number[]): Promise<Summary[]> {
  async function load(column: 'days' | 'packed', unpack: (packed: Uint8Array) => Periods): Promise<Summary[]> {
    const rows = await db
      .selectFrom('reading_summaries')
      .select(['start', 'valid_to', `${column} as bytes`])
      .where('series', '=', series)
      .where('start', '>=', spanStartOf(range.from))
      .where('start', '<', range.to)
      .where('valid_to', '>', range.from)
      .orderBy('start')
      .$call(prepared)
      .execute();
    return rows.flatMap(({ bytes, ...span }) => (bytes ? { ...span, periods: unpack(bytes) } : []));
  }
  const isWide = edges[1] - edges[0] >= DAY - HOUR;
  if (isWide && range.to - range.from >= SHORTEST_RANGE_BY_DAYS) {
    const byDays = await load('days', unpackDays);
    const innerEdges = Float64Array.from(edges.slice(1, -1));
    if (!byDays.some(({ periods }) => isCutBy(innerEdges, periods))) return byDays;
  }
  return load('packed', hourlyPeriods);
}
