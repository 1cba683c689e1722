import { loadPeople } from '@/api/members/people';
import { attemptSending } from '@/api/notifications/attempt';
import type { Db, Tx } from '@/api/platform/database/types';
import { scheduleJobs, type Job, type JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { DAY, MINUTE } from '@/domain/time';

import type { WebhookRow } from '../tables';

const STOPPED_NOTICE = 'webhook.stopped';
const WAYS = ['email', 'push'] as const;
const RETRY_AFTER = 5 * MINUTE;

async function adminIdsOf(db: Db, orgId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('memberships')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('role', '=', 'admin')
    .execute();
  return admins.flatMap((admin) => admin.user_id ?? []);
}

/** A job for each admin and way, so that one that must be repeated repeats no other. */
export async function queueStoppedNotices(tx: Tx, webhook: WebhookRow): Promise<void> {
  const adminIds = await adminIdsOf(tx.db, webhook.org_id);
  const jobs = adminIds.flatMap((userId) =>
    WAYS.map((way) => ({ key: `${webhook.id} ${userId} ${way}`, due_at: tx.now })),
  );
  await scheduleJobs(tx, STOPPED_NOTICE, jobs);
}

async function tellAdmin(services: Services, { key }: Job, signal: AbortSignal): Promise<void> {
  const { database, publicUrl, now } = services;
  const db = database.read;
  const [id, userId, way] = key.split(' ') as [string, string, (typeof WAYS)[number]];
  const webhook = await db
    .selectFrom('webhooks')
    .select(['name', 'org_id'])
    .where('id', '=', id)
    .where('stopped_at', '>', now() - DAY)
    .executeTakeFirst();
  if (!webhook || !(await adminIdsOf(db, webhook.org_id)).includes(userId)) return;
  const [person] = await loadPeople(db, services, webhook.org_id, [userId]);
  const wording = {
    title: `Webhook disabled: ${webhook.name}`,
    text: 'Its deliveries have failed for 24 hours. Mend the target and enable it again, and the readings that have waited are sent.',
    link: `${publicUrl}/app/more/webhook/${id}?org=${webhook.org_id}`,
    severity: 'warning',
  } as const;
  const { status } = await attemptSending(services, { person, way, wording, signal });
  if (status === 'failed')
    await database.write((tx) => scheduleJobs(tx, STOPPED_NOTICE, [{ key, due_at: tx.now + RETRY_AFTER }]));
}

export function stoppedNotices(services: Services): JobHandler {
  return {
    kind: STOPPED_NOTICE,
    batchSize: 1,
    concurrency: 2,
    run: ([job], signal) => tellAdmin(services, job, signal),
  };
}
