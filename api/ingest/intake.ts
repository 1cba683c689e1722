import { isolateFailure } from '@/api/platform/database/isolate';
import type { Services } from '@/api/platform/services';
import type { IngestResult } from '@/domain/readings/calls';

import type { Delivery } from './identify';
import { ingest, type Outcome } from './pipeline';

/** Work is weighed in readings. A message costs about as much again as this many. */
const MESSAGE_WEIGHT = 30;
const COMMIT_WEIGHT = 20_000;
const WAITING_WEIGHT = 500_000;

/** Why a message was not taken. After the last two, the sender should try again. */
export type Refusal = 'unknown_key' | 'archived' | 'overloaded' | 'not_stored';

export interface Intake {
  /** Resolves once the readings are on disk, or the message is refused. It never rejects. */
  submit(delivery: Delivery): Promise<IngestResult | Refusal>;
  isFull(): boolean;
  /** Readings since the process started. */
  totals: Record<keyof IngestResult, number>;
}

interface Waiting extends Delivery {
  weight: number;
  settle(outcome: Outcome | 'not_stored'): void;
}

/** Messages that arrive while one commit is under way share the next, so that one fsync serves them all. */
export function createIntake({ database, log }: Services): Intake {
  const queue: Waiting[] = [];
  let queuedWeight = 0;
  let committing = false;
  const totals = { accepted: 0, duplicates: 0, rejected: 0 };

  function takeBatch(): Waiting[] {
    let count = 0;
    let weight = 0;
    while (count < queue.length && weight < COMMIT_WEIGHT) weight += queue[count++].weight;
    queuedWeight -= weight;
    return queue.splice(0, count);
  }

  async function commit(batch: () => Waiting[]): Promise<void> {
    const outcomes = await database.write((tx) => ingest(tx, batch()));
    // The answers go out while the database is already at work on the next batch.
    setImmediate(() => batch().forEach((waiting, index) => waiting.settle(outcomes[index])));
  }

  async function commitAll(): Promise<void> {
    committing = true;
    while (queue.length > 0) {
      let batch: Waiting[] | undefined;
      // The batch is taken once the transaction has begun, to gather all that came meanwhile.
      const take = (): Waiting[] => (batch ??= takeBatch());
      await commit(take).catch(async (error: unknown) => {
        const failures = await isolateFailure({ items: take(), error }, (part) => commit(() => part));
        log.error({ err: failures.at(0)?.error ?? error }, 'Readings could not be stored');
        for (const waiting of failures.flatMap(({ items }) => items)) waiting.settle('not_stored');
      });
    }
    committing = false;
  }

  const isFull = (): boolean => queuedWeight >= WAITING_WEIGHT;
  return {
    isFull,
    totals,
    async submit({ sender, message }) {
      if (isFull()) return 'overloaded';
      const weight = MESSAGE_WEIGHT + message.readings.length + message.rejected.length;
      const outcome = await new Promise<Outcome | 'not_stored'>((settle) => {
        queue.push({ sender, message, weight, settle });
        queuedWeight += weight;
        if (!committing) void commitAll();
      });
      if (typeof outcome === 'string' || message.fault) return outcome;
      totals.accepted += outcome.accepted;
      totals.duplicates += outcome.duplicates;
      totals.rejected += outcome.rejected.length;
      return outcome;
    },
  };
}
