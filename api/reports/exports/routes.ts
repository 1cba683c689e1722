import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Tx } from '@/api/platform/database/types';
import { ApiError, unavailable } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import { found } from '@/api/platform/scope';
import { toFlag } from '@/api/platform/tables';
import { periodOf } from '@/domain/graphs/ranges';
import { createExport, getExport } from '@/domain/reports/calls';
import type { Export } from '@/domain/reports/schemas';
import { DAY } from '@/domain/time';

import { visibleDownloads, type Reader } from '../downloads/downloads';
import { expectRows } from '../spreadsheets/storeRows';
import type { ExportRow } from '../tables';
import { EXPORT_JOB, exportedChannels } from './job';

const MOST_RUNNING_FOR_A_USER = 5;
const POLL_MS = 100;

async function loadExport(reader: Reader, id: string): Promise<Export> {
  const row = await reader.db
    .selectFrom('exports')
    .select(['id', 'status', 'error', 'written_rows as rows', 'expected_rows'])
    .where('id', '=', id)
    .where('org_id', '=', reader.scope.org_id)
    .where('user_id', '=', reader.scope.user_id)
    .executeTakeFirst();
  return { ...found(row, 'export'), files: (await visibleDownloads(reader, 'made_for', [id])).map(({ file }) => file) };
}

async function queueExport(
  tx: Tx,
  job: Omit<ExportRow, 'status' | 'error' | 'written_rows' | 'created_at'>,
): Promise<void> {
  await tx.db
    .deleteFrom('exports')
    .where('created_at', '<', tx.now - DAY)
    .execute();
  const running = await tx.db
    .selectFrom('exports')
    .select('id')
    .where('user_id', '=', job.user_id)
    .where('status', '=', 'running')
    .execute();
  if (running.length >= MOST_RUNNING_FOR_A_USER)
    throw new ApiError(429, 'rate_limited', 'Your earlier exports are still being written. Try again shortly.', [], 10);
  await tx.db
    .insertInto('exports')
    .values({ ...job, status: 'running', written_rows: 0, created_at: tx.now })
    .execute();
  await scheduleJobs(tx, EXPORT_JOB, [{ key: job.id, due_at: tx.now }]);
}

export const exportRoutes = [
  route(createExport, async (context) => {
    const { body, scope, db, services, response, write } = context;
    const id = randomUUID();
    const period = periodOf(body, services.now());
    const channels = await exportedChannels(db, scope, body.channel_ids);
    const job = {
      id,
      org_id: scope.org_id,
      user_id: scope.user_id,
      channel_ids: JSON.stringify(body.channel_ids),
      from_ts: period.from,
      to_ts: period.to,
      format: body.format,
      as_sent: toFlag(body.as_sent ?? false),
      expected_rows: await expectRows(
        db,
        channels.map((channel) => ({ channel, period })),
      ),
    };
    await services.database.write((tx) => queueExport(tx, job));
    let result = await loadExport(context, id);
    while (body.wait && result.status === 'running') {
      await sleep(POLL_MS);
      if (response.destroyed) return result;
      result = await loadExport(context, id);
    }
    if (result.error) throw unavailable(result.error);
    return write(async () => result);
  }),
  route(getExport, (context) => loadExport(context, context.params.id)),
];
