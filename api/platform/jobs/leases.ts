import { sql } from 'kysely';

import { MINUTE, SECOND } from '@/domain/time';

import type { Db, Tx } from '../database/types';
import { ID_LENGTH, type Job, type JobHandler } from './schedule';

/** A process that dies frees its jobs after this long. Leases measure real time, whatever the given clock says. */
export const LEASE_MS = 15 * SECOND;
const LONGEST_RETRY_DELAY = 5 * MINUTE;

export async function dueKinds(db: Db, kinds: string[], now: number): Promise<string[]> {
  const { rows } = await sql<{ kind: string }>`
    with wanted (kind) as (values ${sql.join(kinds.map((kind) => sql`(${sql.lit(kind)})`))})
    select kind from wanted where exists (
      select 1 from jobs where jobs.kind = wanted.kind and due_at <= ${now} and leased_until < ${Date.now()}
    )`.execute(db);
  return rows.map((row) => row.kind);
}

/** `held` are the leases of runs under way, which an outage or a step of the clock can make look expired. */
export function claimJobs(
  tx: Tx,
  { kind, batchSize }: JobHandler,
  lease: string,
  held: string[],
  busyOrgIds: string[],
): Promise<Job[]> {
  // As a list of keys, so that the index alone serves to pass over a busy organisation's backlog.
  const heldKeys = tx.db.selectFrom('jobs').select('key').where('lease', 'in', held).where('kind', '=', kind);
  const due = tx.db
    .selectFrom('jobs')
    .select('key')
    .where('kind', '=', kind)
    .where('due_at', '<=', tx.now)
    .where('leased_until', '<', Date.now())
    .$if(busyOrgIds.length > 0, (jobs) =>
      jobs.where(sql<string>`substr(key, 1, ${sql.lit(ID_LENGTH)})`, 'not in', busyOrgIds),
    )
    .where('key', 'not in', heldKeys)
    .orderBy('due_at')
    .limit(batchSize);
  return tx.db
    .with(
      (cte) => cte('due').materialized(),
      () => (tx.engine === 'postgres' ? due.forUpdate().skipLocked() : due),
    )
    .updateTable('jobs')
    .set({ lease, leased_until: Date.now() + LEASE_MS, rescheduled: 0 })
    .where('kind', '=', kind)
    .where('key', 'in', (builder) => builder.selectFrom('due').select('due.key'))
    .returning(['key', 'due_at', 'attempts'])
    .execute();
}

export async function renewLeases(tx: Tx, leases: string[]): Promise<void> {
  await tx.db
    .updateTable('jobs')
    .set({ leased_until: Date.now() + LEASE_MS })
    .where('lease', 'in', leases)
    .execute();
}

/** Without a lease, frees every job. */
export async function releaseJobs(tx: Tx, lease?: string): Promise<void> {
  await tx.db
    .updateTable('jobs')
    .set({ lease: null, leased_until: 0 })
    .where('lease', lease ? '=' : 'is not', lease ?? null)
    .execute();
}

export async function finishJobs(tx: Tx, lease: string): Promise<void> {
  await tx.db.deleteFrom('jobs').where('lease', '=', lease).where('rescheduled', '=', 0).execute();
  await releaseJobs(tx, lease);
}

/** Follow with `finishJobs`, which keeps these. */
export async function retryJobs(tx: Tx, lease: string, jobs: Job[]): Promise<void> {
  const attempts = Math.min(...jobs.map((job) => job.attempts));
  const keys = jobs.map(({ key }) => key);
  await tx.db
    .updateTable('jobs')
    .set({
      attempts: attempts + 1,
      due_at: tx.now + Math.min(SECOND * 2 ** attempts, LONGEST_RETRY_DELAY),
      rescheduled: 1,
    })
    .where('lease', '=', lease)
    .where('key', 'in', keys)
    .where('rescheduled', '=', 0)
    .execute();
}
