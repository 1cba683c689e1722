import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { listDeliveries } from '@/domain/alerts/calls';
import { NOTICE_KINDS } from '@/domain/alerts/schemas';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { attemptSending, type AttemptOutcome } from './attempt';
import { compose, type MessageRow } from './compose';
import type { SendQueue } from './outbox';

const FIRST_RETRY_DELAY = 5 * SECOND;
const LONGEST_RETRY_DELAY = 5 * MINUTE;
/** Once one of a person's phones has it, another that keeps failing is likely gone for good. */
const TRIES_FOR_OTHER_PHONES = 5;
const KEPT_FOR = { reminder: 7 * DAY, other: 90 * DAY };

async function tryMessage(
  services: Services,
  { urgency }: SendQueue,
  message: MessageRow,
  signal: AbortSignal,
): Promise<AttemptOutcome> {
  const composed = await compose(services, message);
  if ('reason' in composed) return { status: 'skipped', reason: composed.reason };
  const purpose = `${urgency} ${message.kind === 'reminder' ? 'reminder' : 'notice'}` as const;
  return attemptSending(services, {
    ...composed,
    way: message.way,
    allowance: message.attempts === 0 ? { org_id: message.org_id, purpose } : undefined,
    reached: JSON.parse(message.reached) as string[],
    signal,
  });
}

function nextTryAt(message: MessageRow, { status, reason, cappedUntil }: AttemptOutcome, now: number): number | null {
  // A reminder need not wait for room under the cap, since another follows it.
  if (cappedUntil) return message.kind === 'reminder' ? null : cappedUntil;
  const othersFailed = status === 'sent' && reason !== null && message.attempts + 1 < TRIES_FOR_OTHER_PHONES;
  const delay = Math.min(FIRST_RETRY_DELAY * 2 ** message.attempts, LONGEST_RETRY_DELAY);
  return status === 'failed' || othersFailed ? now + delay : null;
}

async function deliver(services: Services, queue: SendQueue, id: string, signal: AbortSignal): Promise<void> {
  const { database } = services;
  const message = await database.read.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
  if (!message || (message.status !== 'pending' && message.retry_at === null)) return;
  const tried = await tryMessage(services, queue, message, signal);
  const { status, reason, reached = [] } = tried;
  await database.write(async (tx) => {
    const attempts = message.attempts + (status === 'skipped' ? 0 : 1);
    const nextTry = nextTryAt(message, tried, tx.now);
    const retryAt = nextTry !== null && nextTry < message.give_up_at ? nextTry : null;
    const outcome = [message.status, status].includes('sent')
      ? { status: 'sent' as const, reason: null }
      : { status: status === 'skipped' && retryAt ? ('pending' as const) : status, reason };
    await tx.db
      .updateTable('messages')
      .set({ ...outcome, attempts, reached: JSON.stringify(retryAt ? reached : []), retry_at: retryAt })
      .where('id', '=', id)
      .execute();
    if (retryAt) await scheduleJobs(tx, queue.jobKind, [{ key: id, due_at: retryAt }]);
    for (const topic of listDeliveries.topics) tx.announce({ topic, org_id: message.org_id });
  });
}

export function deliveries(services: Services, queue: SendQueue): JobHandler {
  return {
    kind: queue.jobKind,
    batchSize: 1,
    concurrency: 4,
    run: ([{ key }], signal) => deliver(services, queue, key, signal),
  };
}

export function messageCleanup({ database }: Services): JobHandler {
  return {
    kind: 'messages.cleanup',
    batchSize: 1,
    every: HOUR,
    run: () =>
      database.write(async (tx) => {
        for (const kind of NOTICE_KINDS) {
          const before = tx.now - KEPT_FOR[kind === 'reminder' ? kind : 'other'];
          await tx.db
            .deleteFrom('messages')
            .where('kind', '=', kind)
            .where('created_at', '<', before)
            .where('status', '!=', 'pending')
            .where('retry_at', 'is', null)
            .execute();
        }
      }),
  };
}
