import { omit } from 'es-toolkit';

import { paginate } from '@/api/platform/database/queries';
import { route } from '@/api/platform/http/route';
import { cancelJobs } from '@/api/platform/jobs/schedule';
import { requireRoom } from '@/api/platform/quotas';
import { resolvePatch } from '@/domain/patches';
import {
  createReport,
  deleteReport,
  getReport,
  listReportRuns,
  listReports,
  runReport,
  updateReport,
} from '@/domain/reports/calls';
import { newReportSchema, type Download, type ReportRun } from '@/domain/reports/schemas';
import { toIso } from '@/domain/time';

import { visibleDownloads } from '../downloads/downloads';
import type { RunRow } from '../tables';
import { DUE_JOB, startRun, trimRuns } from './runs';
import { loadReport, presentReports, reportsInScope, saveReport } from './store';

function toRun(run: RunRow, files: Download[]): ReportRun {
  return { ...omit(run, ['settled']), ts: toIso(run.ts), file_url: files.at(0)?.url ?? null, files };
}

export const reportRoutes = [
  route(createReport, ({ body, scope, write }) =>
    write(async (tx) => {
      await requireRoom(tx.db, 'reports', scope.org_id);
      return saveReport(tx, scope, body, 'insert');
    }),
  ),
  route(listReports, async ({ query, scope, db }) => {
    const page = await paginate(reportsInScope(db, scope), query, { newestFirst: 'reports.created_at' }, (row) => row);
    return { ...page, items: await presentReports(db, scope, page.items) };
  }),
  route(getReport, ({ params, scope, db }) => loadReport(db, scope, params.id)),
  route(updateReport, ({ params, body, scope, write }) =>
    write(async (tx) => {
      const report = await loadReport(tx.db, scope, params.id);
      const changed = newReportSchema.parse({ ...report, ...resolvePatch(updateReport, report, body) });
      return saveReport(tx, scope, changed, 'update');
    }),
  ),
  route(deleteReport, ({ params, scope, write }) =>
    write(async (tx) => {
      const { id } = await loadReport(tx.db, scope, params.id);
      await trimRuns(tx, id, 0);
      await cancelJobs(tx, DUE_JOB, [id]);
      await tx.db.deleteFrom('reports').where('id', '=', id).execute();
    }),
  ),
  route(runReport, ({ params, scope, write }) =>
    write(async (tx) => toRun(await startRun(tx, (await loadReport(tx.db, scope, params.id)).id), [])),
  ),
  route(listReportRuns, async (context) => {
    const { params, query, scope, db } = context;
    const { id } = await loadReport(db, scope, params.id);
    const runs = db.selectFrom('report_runs').selectAll().where('report_id', '=', id);
    // A note names other recipients, which a viewer may not learn.
    const page = await paginate(runs, query, { newestFirst: 'report_runs.ts' }, (run) =>
      scope.role === 'viewer' ? { ...run, note: '' } : run,
    );
    const downloads = await visibleDownloads(
      context,
      'made_for',
      page.items.map((run) => run.id),
    );
    const filesOf = (run: RunRow): Download[] =>
      downloads.flatMap(({ madeFor, file }) => (madeFor === run.id ? file : []));
    return { ...page, items: page.items.map((run) => toRun(run, filesOf(run))) };
  }),
];
