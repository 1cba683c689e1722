import { clamp, Mutex } from 'es-toolkit';

import { locked } from '../database/queries';
import type { Database, Tx } from '../database/types';
import { toApiError } from '../http/errors';
import type { PlanRow } from '../tables';
import { decodeStep, type Step } from './steps';

/** About the longest that a reading waits for long work, apart from the commit. */
const SLICE_MS = 50;

const turns = new WeakMap<Database, Mutex>();

/** However much long work is under way, a reading finds at most one such write ahead of it. */
export async function writeInTurn<Result>(database: Database, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  const turn = turns.get(database) ?? new Mutex();
  turns.set(database, turn);
  await turn.acquire();
  return database.write(work).finally(() => turn.release());
}

/** Works through the plans of one queue. Several may do so at once, because each slice locks its plan. */
class PlanRunner {
  private loaded: { place: string; step: Step } | undefined;
  private size = 0;
  /** The last slice that was begun, and why it was refused if it was. */
  private tried: { place: string; count: number; refusal?: string } | undefined;

  constructor(
    private readonly queue: string,
    private readonly lastTurn: number,
  ) {}

  /** Returns whether there may be more to do. */
  async applySlice(tx: Tx): Promise<boolean> {
    const waiting = tx.db.selectFrom('plans').selectAll().where('queue', '=', this.queue);
    const oldest = waiting.where('turn', '<=', this.lastTurn).orderBy('turn').orderBy('id').limit(1);
    const plan = await locked(tx, oldest).executeTakeFirst();
    if (!plan) return false;
    const { task, items, context } = await this.stepOf(tx, plan);
    const place = `${plan.id} ${plan.step} ${plan.item}`;

    if (this.tried?.place === place && this.tried.count === 1 && this.tried.refusal) {
      const skipped = { item: plan.item + 1, refused: plan.refused + 1, refusal: plan.refusal ?? this.tried.refusal };
      await saveProgress(tx, { ...plan, ...skipped }, items.length);
      return true;
    }
    const slice = items.slice(plan.item, plan.item + this.size);
    this.tried = { place, count: slice.length };
    const startedAt = performance.now();
    await task.apply(tx, slice, context);
    const elapsed = performance.now() - startedAt;
    // The few items at the end of a step say little about the pace, unless even they were slow.
    if (slice.length === this.size || elapsed > SLICE_MS) {
      const fitting = Math.max(task.smallestSlice, Math.floor((slice.length * SLICE_MS) / elapsed));
      this.size = clamp(fitting, 2 * this.size);
    }
    await saveProgress(tx, { ...plan, item: plan.item + slice.length }, items.length);
    return true;
  }

  /** Halves the slice until the item that was refused stands alone. */
  narrowDown(error: unknown): true {
    const { status, message } = toApiError(error);
    if (status >= 500 || !this.tried) throw error;
    this.tried.refusal = message;
    this.size = Math.ceil(this.tried.count / 2);
    return true;
  }

  private async stepOf(tx: Tx, plan: PlanRow): Promise<Step> {
    const place = `${plan.id} ${plan.step}`;
    if (this.loaded?.place === place) return this.loaded.step;
    const { content } = await tx.db
      .selectFrom('plan_steps')
      .select('content')
      .where('plan_id', '=', plan.id)
      .where('step', '=', plan.step)
      .executeTakeFirstOrThrow();
    const step = decodeStep(content);
    const continues = this.loaded?.place.startsWith(plan.id) && this.loaded.step.task === step.task;
    if (!continues) this.size = step.task.smallestSlice;
    this.loaded = { place, step };
    return step;
  }
}

async function saveProgress({ db }: Tx, plan: PlanRow, itemsInStep: number): Promise<void> {
  const { id, refused, refusal } = plan;
  let { step, item, turn } = plan;
  if (item === itemsInStep) {
    await db.deleteFrom('plan_steps').where('plan_id', '=', id).where('step', '=', step).execute();
    step++;
    item = 0;
  }
  if (step === plan.step_count) turn = null;
  // A finished plan stays only to tell its caller what was refused.
  if (turn === null && refused === 0) await db.deleteFrom('plans').where('id', '=', id).execute();
  else await db.updateTable('plans').set({ step, item, turn, refused, refusal }).where('id', '=', id).execute();
}

/** Applies the committed plans of a queue, oldest first: all of them, or those up to `lastTurn`. */
export async function finishPlans(
  database: Database,
  queue: string,
  { lastTurn = Number.MAX_SAFE_INTEGER, signal }: { lastTurn?: number; signal?: AbortSignal } = {},
): Promise<void> {
  const runner = new PlanRunner(queue, lastTurn);
  do signal?.throwIfAborted();
  while (
    await writeInTurn(database, (tx) => runner.applySlice(tx)).catch((error: unknown) => runner.narrowDown(error))
  );
}
