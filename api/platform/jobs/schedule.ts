import type { BulkInsert, Tx } from '../database/types';

export interface Job {
  key: string;
  due_at: number;
  /** How many earlier runs of this job threw. */
  attempts: number;
}

export interface JobHandler {
  kind: string;
  /** The most jobs that one call of `run` is given. */
  batchSize: number;
  /** How many calls of `run` may be under way in one process. One unless given. */
  concurrency?: number;
  /** How many of those one organisation may take, so that its backlog holds up no other. Keys come from `orgJobKey`. */
  concurrencyPerOrg?: number;
  /** Makes the runner keep one job of this kind, which comes round again after this many milliseconds. */
  every?: number;
  /** When the clock has been set back, all jobs run at once, however early. This adds any others that are needed. */
  afterSetback?(tx: Tx): Promise<void>;
  /**
   * Runs at least once for each job, so it must be safe to repeat. When it returns, its jobs are removed unless they
   * were scheduled again meanwhile. When it throws, they are tried again later. `signal` aborts at shutdown.
   */
  run(jobs: Job[], signal: AbortSignal): Promise<void>;
}

/** The length of a UUID. */
export const ID_LENGTH = 36;

export function orgJobKey(orgId: string, id: string): string {
  return `${orgId} ${id}`;
}

/** For a key that is an id, alone or after its organisation's. */
export function idInJobKey({ key }: Job): string {
  return key.slice(-ID_LENGTH);
}

const UPSERT_JOBS: BulkInsert = {
  table: 'jobs',
  columns: { kind: 'text', key: 'text', due_at: 'bigint' },
  onConflict: 'on conflict (kind, key) do update set due_at = excluded.due_at, attempts = 0, rescheduled = 1',
};

/** Sets the due time of each key's job, making the job if there is none. */
export async function scheduleJobs(tx: Tx, kind: string, jobs: Pick<Job, 'key' | 'due_at'>[]): Promise<void> {
  const dueTimes = new Map(jobs.map((job) => [job.key, Math.ceil(job.due_at)]));
  await tx.bulkInsert(
    UPSERT_JOBS,
    [...dueTimes].flatMap(([key, dueAt]) => [kind, key, dueAt]),
  );
}

export async function cancelJobs(tx: Tx, kind: string, keys: string[]): Promise<void> {
  if (keys.length > 0) await tx.db.deleteFrom('jobs').where('kind', '=', kind).where('key', 'in', keys).execute();
}
