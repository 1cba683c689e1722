import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { isolateFailure } from '@/api/platform/database/isolate';
import type { Services } from '@/api/platform/services';
import type { IngestResult } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

import { createCommitter } from './committer';
import type { Sender } from './identify';
import type { InboundMessage, Outcome, Taken } from './pipeline';
import { FairQueue, type Load } from './queue';
import { ReplyQueue } from './replies';

/** Work is weighed in readings. A message costs about as much again as this many. */
const MESSAGE_WEIGHT = 30;
const BYTES_IN_A_READING = 50;
const SENDERS_REMEMBERED = 250_000;

/** Why a message was not taken. After the last two, the sender should try again. */
export type Refusal = 'unknown_key' | 'archived' | 'overloaded' | 'not_stored';

export interface Intake {
  /** Resolves once the readings are on disk, or the message is refused. It never rejects. */
  submit(inbound: InboundMessage): Promise<Taken | Refusal>;
  /** Whether a message of this size is worth receiving now. */
  hasRoomFor(sender: Sender, bytes: number): boolean;
  /** Readings since the process started. */
  totals: Record<keyof IngestResult, number>;
  /** Whether the server is so busy that readings have a thread of their own. */
  hasThread(): boolean;
  stop(): Promise<void>;
}

interface Waiting extends Load {
  inbound: InboundMessage;
  /** Of a message that is taken in parts: those after the one in `inbound`. */
  laterParts: DecodedMessage[];
  settle(outcome: Taken | Refusal): void;
}

function weightOfBytes(bytes: number): number {
  return MESSAGE_WEIGHT + Math.ceil(bytes / BYTES_IN_A_READING);
}

function weightOf(message: InboundMessage['message']): number {
  if ('format' in message) return weightOfBytes(message.text.length);
  return MESSAGE_WEIGHT + message.readings.length + message.rejected.length;
}

/** Returns the answer for the sender, or undefined when there is more of the message to take. */
function noteOutcome(waiting: Waiting, outcome: Outcome): Taken | Refusal | undefined {
  if (typeof outcome === 'string' || ('result' in outcome && waiting.laterParts.length === 0)) return outcome;
  const [message, ...laterParts] = 'parts' in outcome ? [...outcome.parts, ...waiting.laterParts] : waiting.laterParts;
  const resultSoFar = 'result' in outcome ? outcome.result : waiting.inbound.resultSoFar;
  waiting.inbound = { sender: waiting.inbound.sender, message, resultSoFar };
  waiting.laterParts = laterParts;
  waiting.weight = weightOf(message);
  return undefined;
}

/** Messages that arrive while one commit is under way share the next, so that one fsync serves them all. */
export function createIntake(services: Services): Intake {
  const queue = new FairQueue<Waiting>();
  const replies = new ReplyQueue();
  const committer = createCommitter(services);
  // Unlike `max`, a size sets no memory aside.
  const orgsOfSenders = new LRUCache<string, string>({ maxSize: SENDERS_REMEMBERED, sizeCalculation: () => 1 });
  const totals = { accepted: 0, duplicates: 0, rejected: 0 };
  let committing = false;

  function loadOf(sender: Sender, weight: number): Load {
    const senderKey = 'keyHash' in sender ? sender.keyHash : sender.deviceId;
    return { senderKey, orgId: orgsOfSenders.peek(senderKey), weight };
  }

  function answer({ senderKey, orgId, settle }: Waiting, outcome: Taken | Refusal): void {
    settle(outcome);
    if (typeof outcome === 'string') return;
    if (outcome.orgId !== orgId) orgsOfSenders.set(senderKey, outcome.orgId);
    if (outcome.fault) return;
    totals.accepted += outcome.result.accepted;
    totals.duplicates += outcome.result.duplicates;
    totals.rejected += outcome.result.rejected.length;
  }

  async function commit(batch: () => Waiting[]): Promise<void> {
    const outcomes = await committer.commit(() => batch().map(({ inbound }) => inbound));
    committer.noteWeight(sumBy(batch(), ({ weight }) => weight));
    const unfinished: Waiting[] = [];
    batch().forEach((waiting, index) => {
      const outcome = noteOutcome(waiting, outcomes[index]);
      if (outcome) replies.add(() => answer(waiting, outcome));
      else unfinished.push(waiting);
    });
    queue.putBack(unfinished);
  }

  async function commitAll(): Promise<void> {
    committing = true;
    while (!queue.isEmpty) {
      let batch: Waiting[] | undefined;
      const take = (): Waiting[] => {
        batch ??= queue.takeBatch();
        return batch;
      };
      await commit(take).catch(async (error: unknown) => {
        const failures = await isolateFailure({ items: take(), error }, (part) => commit(() => part));
        services.log.error({ err: failures.at(0)?.error ?? error }, 'Readings could not be stored');
        for (const waiting of failures.flatMap(({ items }) => items)) waiting.settle('not_stored');
      });
    }
    committing = false;
  }

  return {
    totals,
    hasThread: committer.hasThread,
    stop: committer.stop,
    hasRoomFor: (sender, bytes) => queue.hasRoomFor(loadOf(sender, weightOfBytes(bytes))),
    submit(inbound) {
      const load = loadOf(inbound.sender, weightOf(inbound.message));
      if (!queue.hasRoomFor(load)) return Promise.resolve('overloaded');
      const { senderKey, orgId, weight } = load;
      return new Promise((settle) => {
        queue.push({ senderKey, orgId, weight, inbound, laterParts: [], settle });
        if (!committing) void commitAll();
      });
    },
  };
}
