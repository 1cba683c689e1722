import { chunk, groupBy, zipObject } from 'es-toolkit';

import type { Database, Db } from '@/api/platform/database/types';
import { ApiError } from '@/api/platform/http/errors';
import { seriesOf } from '@/api/readings/series';
import { CSV_TYPE, csvFile, csvLines } from '@/domain/csv';
import { countOf } from '@/domain/measures/format';
import { MAX_ROWS_IN_A_FILE, type ExportFormat } from '@/domain/reports/schemas';
import { HOUR } from '@/domain/time';

import type { BuiltFile } from './downloads';
import { storePacked } from './packedFiles';
import { COLUMNS, type Row, type Selection } from './rows';
import { xlsxContent } from './xlsx';

const MOST_ROWS = 50 * MAX_ROWS_IN_A_FILE;
const TOO_MANY_ROWS = `That is over the limit of ${countOf(MOST_ROWS, 'reading')}. Choose fewer channels or a shorter range.`;
const CHANNELS_COUNTED_AT_ONCE = 100;

interface Format {
  contentType: string;
  content(slices: AsyncIterable<Row[]>): AsyncGenerator<string | Uint8Array>;
}

const FORMATS: Record<ExportFormat, Format> = {
  csv: {
    contentType: CSV_TYPE,
    async *content(slices) {
      yield csvFile(COLUMNS);
      for await (const rows of slices) yield csvLines(rows);
    },
  },
  json: {
    contentType: 'application/json',
    async *content(slices) {
      let before = '[\n';
      for await (const rows of slices) {
        yield before + rows.map((row) => JSON.stringify(zipObject(COLUMNS, row))).join(',\n');
        before = ',\n';
      }
      yield '\n]\n';
    },
  },
  xlsx: {
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content: xlsxContent,
  },
};

/** About how many readings there are, from the hourly summaries. Refuses as soon as they are more than a job may write. */
export async function expectRows(db: Db, selections: Selection[]): Promise<number> {
  const byPeriod = Object.values(groupBy(selections, ({ period }) => `${period.from} ${period.to}`));
  let total = 0;
  for (const group of byPeriod.flatMap((alike) => chunk(alike, CHANNELS_COUNTED_AT_ONCE))) {
    const { from, to } = group[0].period;
    const { count } = await db
      .selectFrom('summaries')
      .select(({ fn }) => fn.sum('count').as('count'))
      .where(
        'series',
        'in',
        group.map(({ channel }) => seriesOf(channel)),
      )
      .where('width', '=', HOUR)
      .where('start', '>', from - HOUR)
      .where('start', '<', to)
      .executeTakeFirstOrThrow();
    total += Number(count);
    if (total > MOST_ROWS) throw new ApiError(413, 'too_large', TOO_MANY_ROWS);
  }
  return total;
}

/** Streams rows into as many files as they need, and into none when there are no rows. */
export async function storeRows(
  database: Database,
  { orgId, name, format }: { orgId: string; name: string; format: ExportFormat },
  slices: AsyncIterator<Row[]>,
): Promise<BuiltFile[]> {
  const { contentType, content } = FORMATS[format];
  const files: BuiltFile[] = [];
  let next = await slices.next();
  let rows = 0;
  async function* untilFileIsFull(): AsyncGenerator<Row[]> {
    for (rows = 0; !next.done && rows < MAX_ROWS_IN_A_FILE; next = await slices.next()) {
      rows += next.value.length;
      yield next.value;
    }
  }
  while (!next.done) {
    const fileName = `${name}${files.length > 0 ? ` part ${files.length + 1}` : ''}.${format}`;
    const file = await storePacked(
      database,
      { org_id: orgId, name: fileName, content_type: contentType },
      content(untilFileIsFull()),
    );
    files.push({ ...file, rows });
  }
  return files;
}
