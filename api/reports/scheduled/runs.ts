import { randomUUID } from 'node:crypto';

import { setFileExpiry } from '@/api/files/store';
import { locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { nextRunAfter } from '@/domain/reports/schedule';

import type { RunRow } from '../tables';

export const DUE_JOB = 'reports.due';
export const SEND_JOB = 'reports.send';
const RUNS_KEPT = 50;

export async function discardFiles(tx: Tx, runIds: string[]): Promise<void> {
  const files = await tx.db.selectFrom('downloads').select('file_id').where('made_for', 'in', runIds).execute();
  await setFileExpiry(
    tx,
    files.map((file) => file.file_id),
    tx.now,
  );
}

/** Discards all but the newest runs, with their files. */
export async function trimRuns(tx: Tx, reportId: string, limit: number): Promise<void> {
  const runs = await tx.db
    .selectFrom('report_runs')
    .select('id')
    .where('report_id', '=', reportId)
    .orderBy('ts', 'desc')
    .execute();
  const old = runs.slice(limit).map(({ id }) => id);
  await discardFiles(tx, old);
  await tx.db.deleteFrom('report_runs').where('id', 'in', old).execute();
}

/** While a run is under way, asking again gives that run. */
export async function startRun(tx: Tx, reportId: string): Promise<RunRow> {
  const runs = tx.db.selectFrom('report_runs').selectAll().where('report_id', '=', reportId);
  const underWay = await runs.where('status', '=', 'running').executeTakeFirst();
  if (underWay) return underWay;
  await trimRuns(tx, reportId, RUNS_KEPT - 1);
  const run: RunRow = { id: randomUUID(), report_id: reportId, ts: tx.now, status: 'running', note: '', settled: '{}' };
  await tx.db.insertInto('report_runs').values(run).execute();
  await scheduleJobs(tx, SEND_JOB, [{ key: run.id, due_at: tx.now }]);
  return run;
}

/** The next run is sought from now, so runs missed while the server was down make one. */
export function dueReportsJob({ database }: Services): JobHandler {
  return {
    kind: DUE_JOB,
    batchSize: 1,
    run: ([{ key }]) =>
      database.write(async (tx) => {
        const report = await locked(
          tx,
          tx.db.selectFrom('reports').selectAll().where('id', '=', key),
        ).executeTakeFirst();
        if (!report) return;
        if (report.next_run_at <= tx.now) await startRun(tx, key);
        const next = nextRunAfter(report, tx.now);
        await tx.db.updateTable('reports').set({ next_run_at: next }).where('id', '=', key).execute();
        await scheduleJobs(tx, DUE_JOB, [{ key, due_at: next }]);
        tx.announce({ topic: 'reports', org_id: report.org_id });
      }),
  };
}
