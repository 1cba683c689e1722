import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import { countBy, throttle, uniq } from 'es-toolkit';

import { toIso } from '@/domain/time';

import { databaseFault } from '../database/faults';
import { isolateFailure, type Failure } from '../database/isolate';
import type { Tx } from '../database/types';
import type { Services } from '../services';
import { claimJobs, dueKinds, finishJobs, LEASE_MS, releaseJobs, renewLeases, retryJobs } from './leases';
import { ID_LENGTH, scheduleJobs, type Job, type JobHandler } from './schedule';
import { clockMark, lastMarkedTime, recoverFromSetback, SMALLEST_SETBACK } from './setback';

const POLL_MS = 200;
const OUTAGE_WARNING_MS = 10_000;
const RECURRING_KEY = 'next';

export interface JobRunner {
  /** Resolves once no job is due or running. */
  settle(): Promise<void>;
  stop(): Promise<void>;
}

/** The jobs of one run. */
interface Claim {
  handler: JobHandler;
  lease: string;
  jobs: Job[];
  orgIds: string[];
}

/** The organisations that have their share of a kind's places. Once half are taken, the rest are for newcomers. */
function busyOrgIds({ concurrency = 1, concurrencyPerOrg = concurrency }: JobHandler, runs: Claim[]): string[] {
  const share = runs.length < concurrency / 2 ? concurrencyPerOrg : 1;
  const places = countBy(
    runs.flatMap((run) => run.orgIds),
    (orgId) => orgId,
  );
  return Object.keys(places).filter((orgId) => places[orgId] >= share);
}

/** Each kind of job has its own places, so that a slow one holds up no other. */
export async function startJobRunner({ database, now, log }: Services, given: JobHandler[]): Promise<JobRunner> {
  const handlers = [...given, clockMark];
  const running = new Map<string, Claim & { done: Promise<void> }>();
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const warnOfOutage = throttle((text: string) => log.warn(text), OUTAGE_WARNING_MS, {
    edges: ['leading'],
    signal: shutdown.signal,
  });
  let polling: Promise<void> | undefined;
  let runsStarted = 0;
  let lastPollAt = await lastMarkedTime(database.read);

  async function run(handler: JobHandler, jobs: Job[], lease: string): Promise<void> {
    const work = (part: Job[]): Promise<void> => handler.run(part, shutdown.signal);
    let failures: Failure<Job>[] = [];
    try {
      await work(jobs);
    } catch (error) {
      if (!shutdown.signal.aborted)
        log.error({ err: error, kind: handler.kind }, 'A job failed and will be tried again');
      failures = await isolateFailure({ items: jobs, error }, work, shutdown.signal);
    }
    const failed = failures.flatMap(({ items }) => items);
    await database.write(async (tx) => {
      if (failed.length > 0) await retryJobs(tx, lease, failed);
      else if (handler.every)
        await scheduleJobs(tx, handler.kind, [{ key: RECURRING_KEY, due_at: tx.now + handler.every }]);
      await finishJobs(tx, lease);
    });
  }

  async function claimFreePlaces(tx: Tx, handler: JobHandler): Promise<Claim[]> {
    const underWay = [...running.values()].filter((each) => each.handler === handler);
    const claims: Claim[] = [];
    while (!shutdown.signal.aborted && underWay.length + claims.length < (handler.concurrency ?? 1)) {
      const lease = randomUUID();
      const busy = busyOrgIds(handler, [...underWay, ...claims]);
      const jobs = await claimJobs(tx, handler, lease, [...running.keys()], busy);
      if (jobs.length === 0) break;
      const orgIds = handler.concurrencyPerOrg ? uniq(jobs.map(({ key }) => key.slice(0, ID_LENGTH))) : [];
      claims.push({ handler, lease, jobs, orgIds });
    }
    return claims;
  }

  /** In one transaction, since on a busy server each further one would wait its turn behind readings. */
  async function fillPlaces(due: JobHandler[]): Promise<void> {
    const claims = await database.write(async (tx) => {
      const all: Claim[] = [];
      for (const handler of due) all.push(...(await claimFreePlaces(tx, handler)));
      return all;
    });
    for (const claim of claims) {
      const done = run(claim.handler, claim.jobs, claim.lease)
        .catch(reportOutage)
        .finally(() => {
          running.delete(claim.lease);
          void pollForJobs();
        });
      runsStarted++;
      running.set(claim.lease, { ...claim, done });
    }
  }

  async function startDueJobs(): Promise<void> {
    if (shutdown.signal.aborted) return;
    const time = now();
    if (time < lastPollAt - SMALLEST_SETBACK) {
      await database.write((tx) => recoverFromSetback(tx, handlers));
      log.warn(`The clock was set back from ${toIso(lastPollAt)}, so every timer is set again`);
    }
    lastPollAt = time;
    const kinds = await dueKinds(
      database.inline.read,
      handlers.map(({ kind }) => kind),
      now(),
    );
    if (kinds.length > 0) await fillPlaces(handlers.filter(({ kind }) => kinds.includes(kind)));
  }

  function pollForJobs(): Promise<void> {
    polling ??= startDueJobs()
      .catch(reportOutage)
      .finally(() => {
        polling = undefined;
      });
    return polling;
  }

  function reportOutage(error: Error): void {
    if (databaseFault(error) === 'unavailable') database.noteOutage();
    warnOfOutage(`Jobs are waiting for the database: ${error.message}`);
  }

  await database.write(async (tx) => {
    // One process serves a SQLite file, so any lease found at the start belongs to a dead one.
    if (tx.engine === 'sqlite') await releaseJobs(tx);
    for (const { kind, every } of handlers)
      if (every) await scheduleJobs(tx, kind, [{ key: RECURRING_KEY, due_at: tx.now }]);
  });
  const poll = setInterval(pollForJobs, POLL_MS);
  const renewal = setInterval(() => {
    if (running.size > 0) database.write((tx) => renewLeases(tx, [...running.keys()])).catch(reportOutage);
  }, LEASE_MS / 3);
  const allDone = (): Promise<unknown> => Promise.all([...running.values()].map(({ done }) => done));

  return {
    async settle() {
      let seen: number;
      do {
        seen = runsStarted;
        await allDone();
        await polling;
        await pollForJobs();
      } while (seen !== runsStarted);
    },
    async stop() {
      shutdown.abort();
      clearInterval(poll);
      await polling;
      await allDone();
      clearInterval(renewal);
    },
  };
}
