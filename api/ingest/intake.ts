import { cachedOrgOf } from '@/api/fleet/monitor/configs';
import { isolateFailure } from '@/api/platform/database/isolate';
import type { Services } from '@/api/platform/services';
import type { IngestResult } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

import type { InboundMessage } from './identify';
import { Postponed, splitMessage } from './parts';
import { ingest, type Outcome } from './pipeline';
import { FairQueue, type Load } from './queue';

/** Work is weighed in readings. A message costs about as much again as this many. */
const MESSAGE_WEIGHT = 30;
const BYTES_IN_A_READING = 50;

/** Why a message was not taken. After the last two, the sender should try again. */
export type Refusal = 'unknown_key' | 'archived' | 'overloaded' | 'not_stored';

/** A long message can be left to be decoded in its turn, so that hundreds arriving together hold nobody up. */
export interface Submission {
  sender: InboundMessage['sender'];
  /** `decode` is called more than once, so it should remember its result. */
  message: DecodedMessage | { bytes: number; decode(): DecodedMessage };
}

export interface Intake {
  /** Resolves once the readings are on disk, or the message is refused. It never rejects. */
  submit(submission: Submission): Promise<IngestResult | Refusal>;
  /** Whether a message of this size is worth receiving now. */
  hasRoomFor(sender: InboundMessage['sender'], bytes: number): boolean;
  /** Readings since the process started. */
  totals: Record<keyof IngestResult, number>;
}

interface Waiting extends Submission, Load {
  /** Of a message that is taken in parts: those after `message`, and the sum of those before it. */
  laterParts: DecodedMessage[];
  result: IngestResult | undefined;
  settle(outcome: IngestResult | Refusal): void;
}

export function decoded({ message }: Submission): DecodedMessage {
  return 'decode' in message ? message.decode() : message;
}

function weightOf(message: DecodedMessage | { bytes: number }): number {
  if ('bytes' in message) return MESSAGE_WEIGHT + Math.ceil(message.bytes / BYTES_IN_A_READING);
  return MESSAGE_WEIGHT + message.readings.length + message.rejected.length;
}

function loadOf(sender: InboundMessage['sender'], weight: number): Load {
  const senderKey = 'keyHash' in sender ? sender.keyHash : sender.deviceId;
  return { senderKey, orgId: cachedOrgOf(senderKey), weight };
}

/** Returns the answer for the sender, or undefined when there is more of the message to take. */
function noteOutcome(waiting: Waiting, outcome: Outcome): IngestResult | Refusal | undefined {
  if (typeof outcome === 'string') return outcome;
  if (outcome instanceof Postponed) waiting.laterParts.unshift(...splitMessage(decoded(waiting), outcome.mostReadings));
  else waiting.result = outcome;
  const next = waiting.laterParts.shift();
  if (!next) return waiting.result;
  waiting.message = next;
  waiting.weight = weightOf(next);
  return undefined;
}

/** Messages that arrive while one commit is under way share the next, so that one fsync serves them all. */
export function createIntake({ database, log }: Services): Intake {
  const queue = new FairQueue<Waiting>();
  let committing = false;
  const totals = { accepted: 0, duplicates: 0, rejected: 0 };

  async function commit(batch: () => Waiting[]): Promise<void> {
    const outcomes = await database.write((tx) =>
      ingest(
        tx,
        batch().map((waiting) => ({ sender: waiting.sender, message: decoded(waiting), resultSoFar: waiting.result })),
      ),
    );
    const answers = batch().map((waiting, index) => noteOutcome(waiting, outcomes[index]));
    queue.putBack(batch().filter((_waiting, index) => !answers[index]));
    // The answers go out while the database is already at work on the next batch.
    setImmediate(() => answers.forEach((answer, index) => answer && batch()[index].settle(answer)));
  }

  async function commitAll(): Promise<void> {
    committing = true;
    while (!queue.isEmpty) {
      let batch: Waiting[] | undefined;
      // The batch is taken once the transaction has begun, to gather all that came meanwhile.
      const take = (): Waiting[] => {
        batch ??= queue.takeBatch();
        return batch;
      };
      await commit(take).catch(async (error: unknown) => {
        const failures = await isolateFailure({ items: take(), error }, (part) => commit(() => part));
        log.error({ err: failures.at(0)?.error ?? error }, 'Readings could not be stored');
        for (const waiting of failures.flatMap(({ items }) => items)) waiting.settle('not_stored');
      });
    }
    committing = false;
  }

  return {
    totals,
    hasRoomFor: (sender, bytes) => queue.hasRoomFor(loadOf(sender, weightOf({ bytes }))),
    async submit(submission) {
      const { sender, message } = submission;
      const load = loadOf(sender, weightOf(message));
      if (!queue.hasRoomFor(load)) return 'overloaded';
      const { senderKey, orgId, weight } = load;
      const outcome = await new Promise<IngestResult | Refusal>((settle) => {
        queue.push({ senderKey, orgId, weight, sender, message, laterParts: [], result: undefined, settle });
        if (!committing) void commitAll();
      });
      if (typeof outcome === 'string' || decoded(submission).fault) return outcome;
      totals.accepted += outcome.accepted;
      totals.duplicates += outcome.duplicates;
      totals.rejected += outcome.rejected.length;
      return outcome;
    },
  };
}
