import type { Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { countSending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';

import { memberScope } from './scopes';

const JOB = 'members.removal';
const RETRIES = 4;

/** Someone who is removed stops getting alerts, and must not take the silence for calm. */
export async function queueRemovalMail(tx: Tx, orgId: string, userId: string): Promise<void> {
  await scheduleJobs(tx, JOB, [{ key: `${orgId} ${userId}`, due_at: tx.now }]);
}

async function sendRemovalMail(services: Services, orgId: string, userId: string, signal: AbortSignal): Promise<void> {
  const { database, mailer, settings } = services;
  const db = database.read;
  if (!mailer || (await memberScope(db, userId, orgId))) return;
  const { name } = await db.selectFrom('orgs').select('name').where('id', '=', orgId).executeTakeFirstOrThrow();
  const { email } = await db.selectFrom('users').select('email').where('id', '=', userId).executeTakeFirstOrThrow();
  const sending = { org_id: orgId, channel: 'email', purpose: 'routine' } as const;
  const { allowed } = await database.write((tx) => countSending(tx, settings, sending));
  const text = `An admin has removed you from ${name} on Lapwing. You no longer see its sites, and get none of its alerts or reports.\n\nTo come back, ask one of its admins for an invitation.`;
  if (allowed) await mailer.send({ to: email, subject: `You were removed from ${name} on Lapwing`, text }, signal);
}

export function removalMailJob(services: Services): JobHandler {
  return {
    kind: JOB,
    batchSize: 1,
    async run([{ key, attempts }], signal) {
      const [orgId, userId] = key.split(' ');
      await sendRemovalMail(services, orgId, userId, signal).catch((error: Error) => {
        if (attempts < RETRIES || signal.aborted) throw error;
        services.log.warn(`An email about a member's removal was given up: ${error.message}`);
      });
    },
  };
}
