import { visibleChannels, type VisibleChannel } from '@/api/fleet/channels';
import { memberScope } from '@/api/members/scopes';
import type { Db } from '@/api/platform/database/types';
import { notFound } from '@/api/platform/http/errors';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { wallClockAt } from '@/domain/graphs/timeAxis';

import { offerDownloads } from '../downloads/downloads';
import { reasonOfFailure } from '../failure';
import { readSlices, type Slice } from '../spreadsheets/slices';
import { storeRows } from '../spreadsheets/storeRows';
import type { ExportRow } from '../tables';

export const EXPORT_JOB = 'exports.build';
const ROWS_BETWEEN_PROGRESS_NOTES = 25_000;

/** An export holds all that was asked for, or is refused. */
export async function exportedChannels(db: Db, scope: Scope, ids: string[]): Promise<VisibleChannel[]> {
  const channels = await visibleChannels(db, scope, ids);
  if (channels.length < ids.length) throw notFound('channel', 'channel_ids');
  return channels;
}

async function updateExport(db: Db, id: string, changes: Partial<ExportRow>): Promise<void> {
  await db.updateTable('exports').set(changes).where('id', '=', id).execute();
}

async function buildExport({ database }: Services, job: ExportRow, signal: AbortSignal): Promise<void> {
  const scope = found(await memberScope(database.read, job.user_id, job.org_id), 'organisation');
  const channels = await exportedChannels(database.read, scope, JSON.parse(job.channel_ids) as string[]);
  const period = { from: job.from_ts, to: job.to_ts };
  const selections = channels.map((channel) => ({ channel: { ...channel, as_sent: job.as_sent === 1 }, period }));
  let written = 0;
  async function* notingProgress(): AsyncGenerator<Slice> {
    let noted = 0;
    for await (const slice of readSlices(database, selections, signal)) {
      yield slice;
      written += slice.times.length;
      if (written - noted < ROWS_BETWEEN_PROGRESS_NOTES) continue;
      noted = written;
      await database.write((tx) => updateExport(tx.db, job.id, { written_rows: written }));
    }
  }
  const days = [job.from_ts, job.to_ts - 1].map((time) => wallClockAt(time, channels[0].timezone).format('YYYY-MM-DD'));
  const name = `Readings ${job.as_sent ? 'as sent ' : ''}${days.join(' to ')}`;
  const files = await storeRows(database, { orgId: job.org_id, name, format: job.format }, notingProgress());
  await database.write(async (tx) => {
    await offerDownloads(tx, job.id, files, { user_ids: [job.user_id], team: false, sites: channels });
    await updateExport(tx.db, job.id, { status: 'ok', written_rows: written });
  });
}

export function exportJob(services: Services): JobHandler {
  const { database, log } = services;
  return {
    kind: EXPORT_JOB,
    batchSize: 1,
    concurrency: 3,
    async run([{ key }], signal) {
      const job = await database.read.selectFrom('exports').selectAll().where('id', '=', key).executeTakeFirst();
      if (job?.status !== 'running') return;
      await buildExport(services, job, signal).catch((cause: unknown) => {
        const error = reasonOfFailure(cause, signal, log);
        return database.write((tx) => updateExport(tx.db, key, { status: 'failed', error }));
      });
    },
  };
}
