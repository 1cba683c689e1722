import { on } from 'node:events';

import { chunk, groupBy } from 'es-toolkit';

import { storeFile } from '@/api/files/store';
import type { Database, Db } from '@/api/platform/database/types';
import { ApiError } from '@/api/platform/http/errors';
import { startThread } from '@/api/platform/threads';
import { countReadings } from '@/api/readings/read';
import { requireConverted } from '@/api/readings/unconverted';
import { CSV_TYPE } from '@/domain/csv';
import { countOf } from '@/domain/measures/format';
import { MAX_ROWS_IN_A_FILE, type ExportFormat } from '@/domain/reports/schemas';

import type { BuiltFile } from '../downloads/downloads';
import type { RowsMessage } from './rowsWorker';
import type { Selection, Slice } from './slices';

const MOST_ROWS = 50 * MAX_ROWS_IN_A_FILE;
const TOO_MANY_ROWS = `That is over the limit of ${countOf(MOST_ROWS, 'reading')}. Choose fewer channels or a shorter range.`;
const CHANNELS_COUNTED_AT_ONCE = 100;

const CONTENT_TYPES: Record<ExportFormat, string> = {
  csv: CSV_TYPE,
  json: 'application/json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** How many readings there are. Refuses as soon as they are more than a job may write. */
export async function expectRows(db: Db, selections: Selection[]): Promise<number> {
  const byPeriod = Object.values(groupBy(selections, ({ period }) => `${period.from} ${period.to}`));
  let total = 0;
  for (const group of byPeriod.flatMap((alike) => chunk(alike, CHANNELS_COUNTED_AT_ONCE))) {
    const { period } = group[0];
    const channels = group.map(({ channel }) => channel);
    await requireConverted(db, channels, period.from);
    total += await countReadings(db, channels, period);
    if (total > MOST_ROWS) throw new ApiError(413, 'too_large', TOO_MANY_ROWS);
  }
  return total;
}

/** Streams rows into as many files as they need, and into none when there are no rows. A thread writes each file. */
export async function storeRows(
  database: Database,
  { orgId, name, format }: { orgId: string; name: string; format: ExportFormat },
  slices: AsyncIterator<Slice>,
): Promise<BuiltFile[]> {
  let next = await slices.next();
  async function* packedFile(counts: { rows: number; size: number }): AsyncGenerator<Uint8Array> {
    const thread = startThread('rowsWorker', {
      workerData: format,
      resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
    });
    try {
      for await (const [message] of on(thread, 'message') as AsyncIterable<[RowsMessage]>) {
        if (message !== 'more') {
          if ('size' in message) {
            counts.size = message.size;
            return;
          }
          yield message.packed;
        } else if (next.done || counts.rows === MAX_ROWS_IN_A_FILE) {
          thread.postMessage(undefined);
        } else {
          thread.postMessage(next.value);
          counts.rows += next.value.times.length;
          next = await slices.next();
        }
      }
    } finally {
      await thread.terminate();
    }
  }
  const files: BuiltFile[] = [];
  while (!next.done) {
    const fileName = `${name}${files.length > 0 ? ` part ${files.length + 1}` : ''}.${format}`;
    const counts = { rows: 0, size: 0 };
    const description = { org_id: orgId, name: fileName, content_type: CONTENT_TYPES[format] };
    files.push({ ...(await storeFile(database, description, packedFile(counts))), ...counts });
  }
  return files;
}
