// Long work is checked whole, committed as a plan, and applied in short slices that let readings in between.
// Others may see it part way, and it is never rolled back. The plans of one queue are applied in order.
import { randomUUID } from 'node:crypto';

import { countOf } from '@/domain/measures/format';
import { DAY, SECOND } from '@/domain/time';

import type { Database, Db, Tx } from '../database/types';
import { conflict } from '../http/errors';
import { scheduleJobs, type JobHandler } from '../jobs/schedule';
import { finishPlans, writeInTurn } from './apply';
import { decodeStep, encodePlan, type EncodedPlan, type Step } from './steps';

const FINISH = 'plans.finish';
const JOB_JOINS_AFTER = 5 * SECOND;

/** Commits a plan with this transaction. The write then resolves once all of the plan has been applied. */
export type CommitPlan = (tx: Tx) => Promise<void>;

type Write = (work: (tx: Tx) => Promise<unknown>) => Promise<unknown>;

/** The turn of the newest plan that is not finished, or 0 when there is none. */
export async function lastTurnIn(db: Db, queue: string): Promise<number> {
  const { turn } = await db
    .selectFrom('plans')
    .select(({ fn }) => fn.max('turn').as('turn'))
    .where('queue', '=', queue)
    .executeTakeFirstOrThrow();
  return turn ?? 0;
}

async function reportRefusals(database: Database, id: string): Promise<void> {
  const plan = await database.read.selectFrom('plans').selectAll().where('id', '=', id).executeTakeFirst();
  if (!plan) return;
  const leftOut = countOf(plan.refused, 'item');
  throw conflict('partly_done', `Done but for ${leftOut}, because of a change made meanwhile: ${plan.refusal}`);
}

async function storePlan(write: Write, queue: string, plan: EncodedPlan): Promise<CommitPlan> {
  if (plan.isTiny) {
    const steps = Array.from(plan.steps, decodeStep);
    return async (tx) => {
      for (const { task, items, context } of steps) await task.apply(tx, items, context);
    };
  }
  const id = randomUUID();
  await write((tx) => tx.db.insertInto('plans').values({ id, queue, created_at: tx.now }).execute());
  let stepCount = 0;
  for (const content of plan.steps) {
    await write((tx) => tx.db.insertInto('plan_steps').values({ plan_id: id, step: stepCount, content }).execute());
    stepCount++;
  }
  return async (tx) => {
    // First, because the job's row is also the lock under which turns are given out.
    await scheduleJobs(tx, FINISH, [{ key: queue, due_at: tx.now + JOB_JOINS_AFTER }]);
    const turn = (await lastTurnIn(tx.db, queue)) + 1;
    await tx.db.updateTable('plans').set({ turn, step_count: stepCount }).where('id', '=', id).execute();
    tx.afterCommit(async (database) => {
      await finishPlans(database, queue, { lastTurn: turn });
      await reportRefusals(database, id);
    });
  };
}

/** For a plan that is quick to store, such as a list of ids. A very small one is applied within the transaction. */
export async function runPlan(tx: Tx, queue: string, steps: Step[]): Promise<void> {
  const commit = await storePlan((work) => work(tx), queue, encodePlan(steps));
  await commit(tx);
}

/** For a plan of many megabytes: stores it in short writes, to no effect until it is committed. */
export function stagePlan(database: Database, queue: string, plan: Step[] | EncodedPlan): Promise<CommitPlan> {
  return storePlan((work) => writeInTurn(database, work), queue, Array.isArray(plan) ? encodePlan(plan) : plan);
}

export function planJobs(database: Database): JobHandler[] {
  const deleteOneUnused = async (tx: Tx): Promise<boolean> => {
    const unused = tx.db.selectFrom('plans').select('id').where('turn', 'is', null);
    const oldOne = unused.where('created_at', '<', tx.now - DAY).limit(1);
    return !!(await tx.db.deleteFrom('plans').where('id', 'in', oldOne).returning('id').executeTakeFirst());
  };
  return [
    { kind: FINISH, batchSize: 1, concurrency: 4, run: ([{ key }], signal) => finishPlans(database, key, { signal }) },
    {
      kind: 'plans.cleanup',
      batchSize: 1,
      every: DAY,
      async run(_jobs, signal) {
        do signal.throwIfAborted();
        while (await writeInTurn(database, deleteOneUnused));
      },
    },
  ];
}
