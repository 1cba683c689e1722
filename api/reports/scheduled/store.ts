import { randomUUID } from 'node:crypto';

import { groupBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';

import { findView } from '@/api/dashboards/views';
import type { Db, Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import { found, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { BodyOf } from '@/domain/call';
import { wallClockAt } from '@/domain/graphs/timeAxis';
import type { createReport } from '@/domain/reports/calls';
import { LOCAL_TIME_FORMAT, nextRunAfter } from '@/domain/reports/schedule';
import type { Report } from '@/domain/reports/schemas';
import { toIso } from '@/domain/time';

import type { ReportRow } from '../tables';
import { saveRecipients } from './recipients';
import { DUE_JOB } from './runs';

/** A viewer learns of no recipient but themself. */
function recipientsInScope(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'report_recipients', object> {
  const recipients = db.selectFrom('report_recipients');
  if (scope.role !== 'viewer') return recipients;
  const ownEmail = db.selectFrom('users').select('users.email').where('users.id', '=', scope.user_id);
  return recipients.where((where) => where('user_id', '=', scope.user_id).or('email', 'in', ownEmail));
}

export function reportsInScope(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'reports', ReportRow> {
  const reports = db.selectFrom('reports').selectAll().where('org_id', '=', scope.org_id);
  if (scope.role === 'viewer') return reports.where('id', 'in', recipientsInScope(db, scope).select('report_id'));
  const privateToOthers = db
    .selectFrom('views')
    .select('views.id')
    .where('views.org_id', '=', scope.org_id)
    .where('visibility', '=', 'private')
    .where('views.owner_id', 'is distinct from', scope.user_id);
  // Whoever saved a report keeps it when its source is made private, so as to give it another.
  return reports.where((where) => where('source_id', 'not in', privateToOthers).or('owner_id', '=', scope.user_id));
}

export async function presentReports(db: Db, scope: Scope, rows: ReportRow[]): Promise<Report[]> {
  const recipients = groupBy(
    await recipientsInScope(db, scope)
      .selectAll()
      .where(
        'report_id',
        'in',
        rows.map(({ id }) => id),
      )
      .orderBy('email')
      .execute(),
    (recipient) => recipient.report_id,
  );
  return rows.map(({ owner_id, created_at, ...row }) => ({
    ...row,
    recipients: (recipients[row.id] ?? []).map(({ email }) => email),
    next_run_at: toIso(row.next_run_at),
    last_run_at: toIso(row.last_run_at),
  }));
}

export async function loadReport(db: Db, scope: Scope, id: string): Promise<Report> {
  const [report] = await presentReports(db, scope, await reportsInScope(db, scope).where('id', '=', id).execute());
  return found(report, 'report');
}

/** Whoever saves a report must see its source, and becomes the one with whose access it is built. */
export async function saveReport(
  tx: Tx,
  scope: Scope,
  { id = randomUUID(), recipients, ...fields }: BodyOf<typeof createReport>,
  action: 'insert' | 'update',
): Promise<Report> {
  const { db, now } = tx;
  const source = found(
    await findView(db, scope, fields.source_type, fields.source_id),
    fields.source_type,
    'source_id',
  );
  const org = await db.selectFrom('orgs').select('timezone').where('id', '=', scope.org_id).executeTakeFirstOrThrow();
  const timezone = fields.timezone ?? org.timezone;
  const settings = {
    ...fields,
    name: fields.name ?? source.name,
    timezone,
    first_run_local: fields.first_run_local ?? wallClockAt(now, timezone).format(LOCAL_TIME_FORMAT),
  };
  const row = {
    ...settings,
    id,
    org_id: scope.org_id,
    owner_id: scope.user_id,
    next_run_at: nextRunAfter(settings, now),
  };
  if (action === 'update') await db.updateTable('reports').set(row).where('id', '=', id).execute();
  else
    await db
      .insertInto('reports')
      .values({ ...row, created_at: now })
      .execute();
  await saveRecipients(tx, row, recipients);
  await scheduleJobs(tx, DUE_JOB, [{ key: id, due_at: row.next_run_at }]);
  return loadReport(db, scope, id);
}
