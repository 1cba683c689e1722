import type { MessageRow } from '@/api/alerts/tables';
import type { Tx } from '@/api/platform/database/types';
import { idInJobKey, scheduleJobs, type Job, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { toFlag } from '@/api/platform/tables';
import { listDeliveries, listRecentPushes } from '@/domain/alerts/calls';
import { NOTICE_KINDS, SENDERS, type Outcome } from '@/domain/alerts/schemas';
import { PRIORITIES, type Priority } from '@/domain/notifications/route';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { issueAcknowledgeLink } from './acknowledgeLinks';
import { attemptSending, type AttemptOutcome } from './attempt';
import { compose, type Composition } from './compose';
import { sendJobKind } from './queue';

const FIRST_RETRY_DELAY = 5 * SECOND;
const LONGEST_RETRY_DELAY = 5 * MINUTE;
/** Once one of a person's phones has it, another that keeps failing is likely gone for good. */
const TRIES_FOR_OTHER_PHONES = 5;
const RETENTION = { reminder: 7 * DAY, other: 90 * DAY };

/** Closes a message to further subjects. Undefined if nothing is left to do for it. */
async function beginSending(
  tx: Tx,
  { publicUrl }: Services,
  id: string,
): Promise<{ message: MessageRow; link?: string } | undefined> {
  const message = await tx.db
    .updateTable('messages')
    .set({ gathering: 0 })
    .where('id', '=', id)
    .where((row) => row('status', '=', 'pending').or('retry_at', 'is not', null))
    .returningAll()
    .executeTakeFirst();
  return message && { message, link: await issueAcknowledgeLink(tx, publicUrl, message) };
}

async function trySending(
  services: Services,
  message: MessageRow,
  composition: Composition,
  priority: Priority,
  signal: AbortSignal,
): Promise<AttemptOutcome> {
  if ('reason' in composition) return { status: 'skipped', reason: composition.reason };
  const { person, wording, isOver } = composition;
  const purpose = isOver ? 'cleared' : priority;
  return attemptSending(services, {
    person,
    wording,
    way: message.way,
    allowance: message.attempts === 0 ? { org_id: message.org_id, purpose } : undefined,
    reached: JSON.parse(message.reached) as string[],
    signal,
  });
}

function nextTryAt(message: MessageRow, { status, mayRetry, cappedUntil }: AttemptOutcome, now: number): number | null {
  // A reminder need not wait for room under the cap, since another follows it.
  if (cappedUntil) return message.kind === 'reminder' ? null : cappedUntil;
  const reachedOnePhone = status === 'sent' && message.attempts + 1 >= TRIES_FOR_OTHER_PHONES;
  if (!mayRetry || reachedOnePhone) return null;
  return now + Math.min(FIRST_RETRY_DELAY * 2 ** message.attempts, LONGEST_RETRY_DELAY);
}

/** Keeps what the cards of the message's alerts say of who was told. */
async function noteRecipient(tx: Tx, message: MessageRow, status: Outcome['status']): Promise<void> {
  const changed = await tx.db
    .updateTable('alert_recipients')
    .set({ status })
    .where(
      'alert_id',
      'in',
      tx.db.selectFrom('message_subjects').select('alert_id').where('message_id', '=', message.id),
    )
    .where('user_id', '=', message.user_id)
    .where('way', '=', message.way)
    .where('status', 'not in', ['sent', status])
    .returning('alert_id')
    .execute();
  tx.announce({ topic: 'alerts', org_id: message.org_id, ids: changed.map((row) => row.alert_id) });
}

/** Returns when to try again, if at all. */
async function recordOutcome(tx: Tx, message: MessageRow, tried: AttemptOutcome): Promise<number | null> {
  const { status, reason, reached = [] } = tried;
  const nextTry = nextTryAt(message, tried, tx.now);
  const retryAt = nextTry !== null && nextTry < message.give_up_at ? nextTry : null;
  const waitsForCap = status === 'skipped' && retryAt !== null;
  const outcome: Outcome =
    message.status === 'sent' ? { status: 'sent', reason: null } : { status: waitsForCap ? 'pending' : status, reason };
  await tx.db
    .updateTable('messages')
    .set({
      ...outcome,
      attempts: message.attempts + (status === 'skipped' ? 0 : 1),
      reached: JSON.stringify(retryAt ? reached : []),
      retry_at: retryAt,
      // While it waits it gathers the rest of its storm, so that no backlog builds up behind the cap.
      gathering: toFlag(waitsForCap),
      send_at: waitsForCap ? retryAt : message.send_at,
    })
    .where('id', '=', message.id)
    .execute();
  await noteRecipient(tx, message, tried.unconfirmed ? 'skipped' : status);
  const topics = [...listDeliveries.topics, ...(message.way === 'push' ? listRecentPushes.topics : [])];
  for (const topic of topics) tx.announce({ topic, org_id: message.org_id });
  return retryAt;
}

async function deliver(services: Services, priority: Priority, job: Job, signal: AbortSignal): Promise<void> {
  const { database } = services;
  const begun = await database.write((tx) => beginSending(tx, services, idInJobKey(job)));
  if (!begun) return;
  const { message, link } = begun;
  const tried = await trySending(services, message, await compose(services, message, link), priority, signal);
  await database.write(async (tx) => {
    const retryAt = await recordOutcome(tx, message, tried);
    if (retryAt) await scheduleJobs(tx, sendJobKind({ ...message, priority }), [{ key: job.key, due_at: retryAt }]);
  });
}

export function sendJobs(services: Services): JobHandler[] {
  return PRIORITIES.flatMap((priority) =>
    SENDERS.map((way) => ({
      kind: sendJobKind({ way, priority }),
      batchSize: 1,
      concurrency: priority === 'critical' ? 24 : 8,
      concurrencyPerOrg: 4,
      run: ([job], signal) => deliver(services, priority, job, signal),
    })),
  );
}

export function messageCleanup({ database }: Services): JobHandler {
  return {
    kind: 'messages.cleanup',
    batchSize: 1,
    every: HOUR,
    run: () =>
      database.write(async (tx) => {
        await tx.db.deleteFrom('acknowledge_links').where('expires_at', '<', tx.now).execute();
        for (const kind of NOTICE_KINDS) {
          const before = tx.now - RETENTION[kind === 'reminder' ? kind : 'other'];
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
