import { randomUUID } from 'node:crypto';

import { groupBy } from 'es-toolkit';

import type { BulkInsert, BulkValue, Tx } from '@/api/platform/database/types';
import { scheduleJobs } from '@/api/platform/jobs/schedule';
import { listDeliveries, listRecentPushes } from '@/domain/alerts/calls';
import { sendersOf } from '@/domain/alerts/reach';
import { SENDERS, type Audience, type NoticeKind, type Sender, type Trigger } from '@/domain/alerts/schemas';
import { DAY, SECOND } from '@/domain/time';

/** Up to this many alerts of one name at one site get a message each. More at once share one. */
const MOST_SEPARATE_MESSAGES = 5;

export const IN_MAINTENANCE = 'The device is in maintenance';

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
    created_at: 'bigint',
    give_up_at: 'bigint',
  },
};
const INSERT_SUBJECTS: BulkInsert = {
  table: 'message_subjects',
  columns: { message_id: 'text', rule_id: 'text', alert_id: 'text' },
};

/** Something that a rule's audience is to hear of. */
export interface Notice extends Pick<Trigger, 'name' | 'condition' | 'severity'> {
  kind: NoticeKind;
  org_id: string;
  site_id: string;
  rule_id: string;
  alert_id: string | null;
  audience: Audience;
  held?: boolean;
}

interface Message {
  id: string;
  userId: string;
  way: Sender;
  notices: Notice[];
}

export interface SendQueue {
  way: Sender;
  urgency: 'critical' | 'lesser';
  jobKind: string;
}

/** Each is a kind of job of its own, so that neither a sender that hangs nor a flood of warnings holds up another. */
export const SEND_QUEUES: SendQueue[] = SENDERS.flatMap((way) =>
  (['critical', 'lesser'] as const).map((urgency) => ({ way, urgency, jobKind: `notify.${way}.${urgency}` })),
);

function urgencyOf({ notices }: Message): SendQueue['urgency'] {
  return notices.some(({ severity }) => severity === 'critical') ? 'critical' : 'lesser';
}

function bundle(notices: Notice[], userIds: Set<string>): Message[] {
  const addressed = notices.flatMap((notice) =>
    notice.audience.recipient_user_ids
      .filter((userId) => userIds.has(userId))
      .flatMap((userId) => sendersOf(notice.audience).map((way) => ({ userId, way, notice }))),
  );
  const isSilence = ({ kind, condition }: Notice): boolean => kind === 'blind' || condition === 'offline';
  const alike = groupBy(addressed, ({ userId, way, notice }) =>
    [userId, way, notice.site_id, notice.kind, !!notice.held, isSilence(notice) ? '' : notice.name].join(),
  );
  return Object.values(alike).flatMap((entries) => {
    const [{ userId, way, notice }] = entries;
    const all = entries.map((entry) => entry.notice);
    const parts = isSilence(notice) || all.length > MOST_SEPARATE_MESSAGES ? [all] : all.map((one) => [one]);
    return parts.map((part) => ({ id: randomUUID(), userId, way, notices: part }));
  });
}

/** Writes a message for each person and way, and the jobs that send them. */
export async function queueMessages(tx: Tx, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const named = new Set(notices.flatMap(({ audience }) => audience.recipient_user_ids));
  const users = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [...named])
    .execute();
  const messages = bundle(notices, new Set(users.map(({ id }) => id)));

  await tx.bulkInsert(
    INSERT_MESSAGES,
    messages.flatMap(({ id, userId, way, notices: [{ org_id: orgId, kind, held, audience }] }): BulkValue[] => {
      // The next reminder takes over from one that could not be sent, so none pile up behind a broken sender.
      const giveUpAt = tx.now + (kind === 'reminder' ? Math.min(audience.repeat_s * SECOND, DAY) : DAY);
      return [
        id,
        orgId,
        userId,
        way,
        kind,
        held ? 'skipped' : 'pending',
        held ? IN_MAINTENANCE : null,
        tx.now,
        giveUpAt,
      ];
    }),
  );
  await tx.bulkInsert(
    INSERT_SUBJECTS,
    messages.flatMap((message) => message.notices.flatMap((notice) => [message.id, notice.rule_id, notice.alert_id])),
  );
  for (const { way, urgency, jobKind } of SEND_QUEUES) {
    const due = messages.filter(
      (message) => message.way === way && urgencyOf(message) === urgency && !message.notices[0].held,
    );
    await scheduleJobs(
      tx,
      jobKind,
      due.map(({ id }) => ({ key: id, due_at: tx.now })),
    );
  }
  for (const orgId of new Set(messages.map((message) => message.notices[0].org_id)))
    for (const topic of [...listDeliveries.topics, ...listRecentPushes.topics]) tx.announce({ topic, org_id: orgId });
}
