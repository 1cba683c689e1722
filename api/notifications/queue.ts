import { hash, randomUUID } from 'node:crypto';

import { groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { locked } from '@/api/platform/database/queries';
import type { BulkInsert, BulkValue, Tx } from '@/api/platform/database/types';
import { orgJobKey, scheduleJobs } from '@/api/platform/jobs/schedule';
import { listDeliveries } from '@/domain/alerts/calls';
import type { Sender } from '@/domain/alerts/schemas';
import { sendTimeInStorm, STORM_WINDOW } from '@/domain/notifications/group';
import type { Priority, RoutedMessage } from '@/domain/notifications/route';
import { DAY, SECOND } from '@/domain/time';

const INSERT_MESSAGES: BulkInsert = {
  table: 'messages',
  columns: {
    id: 'text',
    org_id: 'text',
    user_id: 'text',
    way: 'text',
    kind: 'text',
    status: 'text',
    reason: 'text',
    gathering: 'bigint',
    storm_key: 'text',
    created_at: 'bigint',
    send_at: 'bigint',
    give_up_at: 'bigint',
  },
};
const INSERT_SUBJECTS: BulkInsert = {
  table: 'message_subjects',
  columns: { message_id: 'text', rule_id: 'text', alert_id: 'text' },
};
const INSERT_RECIPIENTS: BulkInsert = {
  table: 'alert_recipients',
  columns: { alert_id: 'text', user_id: 'text', way: 'text', status: 'text' },
  onConflict: 'on conflict (alert_id, user_id, way) do nothing',
};

interface PlacedMessage extends RoutedMessage {
  id: string;
  orgId: string;
  sendAt: number;
  /** False when its notices join a message that is waiting already. */
  isNew: boolean;
}

/** Each is a kind of job of its own, so that neither a sender that hangs nor a flood of warnings holds up another. */
export function sendJobKind({ way, priority }: { way: Sender; priority: Priority }): string {
  return `notify.${way}.${priority}`;
}

const storedKeyOf = ({ stormKey }: RoutedMessage): string => hash('sha256', stormKey, 'base64url');

/** A rule can still name somebody whose account is gone. */
async function withoutDeletedUsers(tx: Tx, messages: RoutedMessage[]): Promise<RoutedMessage[]> {
  const named = uniq(messages.map((message) => message.user_id));
  const users = await tx.db.selectFrom('users').select('id').where('id', 'in', named).execute();
  const existing = new Set(users.map(({ id }) => id));
  return messages.filter((message) => existing.has(message.user_id));
}

async function placeInStorms(tx: Tx, messages: RoutedMessage[]): Promise<PlacedMessage[]> {
  const recent = tx.db
    .selectFrom('messages')
    .select(['id', 'storm_key', 'send_at', 'gathering'])
    .select(sql<number>`(select count(*) from message_subjects where message_id = messages.id)`.as('subject_count'))
    .where('storm_key', 'in', messages.map(storedKeyOf))
    .where('send_at', '>', tx.now - STORM_WINDOW)
    // Not those from before the clock was set back.
    .where('created_at', '<', tx.now + STORM_WINDOW)
    .where('status', '!=', 'skipped')
    .orderBy('id');
  // Locked, so that no message is sent while it gains subjects.
  const storms = groupBy(await locked(tx, recent).execute(), (row) => row.storm_key);
  return messages.map((message) => {
    const earlier = storms[storedKeyOf(message)] ?? [];
    const waiting = earlier.find((row) => row.gathering);
    return {
      ...message,
      id: waiting?.id ?? randomUUID(),
      orgId: message.notices[0].subject.org_id,
      sendAt: sendTimeInStorm(earlier, message.way, tx.now),
      isNew: !waiting,
    };
  });
}

function rowOf(message: PlacedMessage, now: number): BulkValue[] {
  const { id, orgId, user_id: userId, way, sendAt } = message;
  const [{ kind, subject, mutedBecause }] = message.notices;
  // The next reminder takes over from one that could not be sent, so none pile up behind a broken sender.
  const giveUpAt = sendAt + (kind === 'reminder' ? Math.min(subject.repeat_s * SECOND, DAY) : DAY);
  const standing = mutedBecause ? ['skipped', mutedBecause, 0] : ['pending', null, 1];
  return [id, orgId, userId, way, kind, ...standing, storedKeyOf(message), now, sendAt, giveUpAt];
}

function recipientRowsOf({ user_id: userId, way, notices }: RoutedMessage): BulkValue[] {
  return notices
    .filter(({ kind, subject, mutedBecause }) => subject.alert_id && kind !== 'reminder' && !mutedBecause)
    .flatMap(({ subject }) => [subject.alert_id, userId, way, 'pending']);
}

/** The last stage: writes the messages and the jobs that send them, or adds to a storm's message that still waits. */
export async function queueMessages(tx: Tx, routed: RoutedMessage[]): Promise<void> {
  if (routed.length === 0) return;
  const messages = await placeInStorms(tx, await withoutDeletedUsers(tx, routed));
  const added = messages.filter(({ isNew }) => isNew);
  await tx.bulkInsert(
    INSERT_MESSAGES,
    added.flatMap((message) => rowOf(message, tx.now)),
  );
  await tx.bulkInsert(
    INSERT_SUBJECTS,
    messages.flatMap(({ id, notices }) => notices.flatMap(({ subject }) => [id, subject.rule_id, subject.alert_id])),
  );
  await tx.bulkInsert(INSERT_RECIPIENTS, messages.flatMap(recipientRowsOf));

  const toSend = added.filter(({ notices }) => !notices[0].mutedBecause);
  for (const [kind, own] of Object.entries(groupBy(toSend, sendJobKind))) {
    const jobs = own.map(({ id, orgId, sendAt }) => ({ key: orgJobKey(orgId, id), due_at: sendAt }));
    await scheduleJobs(tx, kind, jobs);
  }
  for (const orgId of new Set(messages.map((message) => message.orgId)))
    for (const topic of listDeliveries.topics) tx.announce({ topic, org_id: orgId });
}
