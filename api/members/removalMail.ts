import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { mailJob } from '@/api/platform/mailQueue';
import { countSending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';

import { memberScope } from './scopes';

const JOB = 'members.removal';

/** Someone who is removed stops getting alerts, and must not take the silence for calm. */
export async function queueRemovalMail(tx: Tx, orgId: string, userId: string): Promise<void> {
  await scheduleJobs(tx, JOB, [{ key: `${orgId} ${userId}`, due_at: tx.now }]);
}

async function sendRemovalMail(services: Services, orgId: string, userId: string, signal: AbortSignal): Promise<void> {
  const { database, mailer, settings } = services;
  const db = database.read;
  if (!mailer || (await memberScope(db, userId, orgId))) return;
  const org = await db.selectFrom('orgs').select('name').where('id', '=', orgId).executeTakeFirst();
  const user = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirst();
  if (!org || !user) return;
  const sending = { org_id: orgId, channel: 'email', purpose: 'routine' } as const;
  const { allowed } = await database.write((tx) => countSending(tx, settings, sending));
  const text = `An admin has removed you from ${org.name} on Lapwing. You no longer see its sites, and get none of its alerts or reports.\n\nTo come back, ask one of its admins for an invitation.`;
  if (allowed)
    await mailer.send({ to: user.email, subject: `You were removed from ${org.name} on Lapwing`, text }, signal);
}

export function removalMailJob(services: Services): JobHandler {
  return mailJob(services, { kind: JOB, what: "An email about a member's removal" }, (key, signal) => {
    const [orgId, userId] = key.split(' ');
    return sendRemovalMail(services, orgId, userId, signal);
  });
}
