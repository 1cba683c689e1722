import type { Feature } from '@/api/platform/http/route';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { queuedMailJob } from '@/api/platform/mailQueue';
import type { Services } from '@/api/platform/services';
import { DAY } from '@/domain/time';

import { addressRoutes } from './address';
import { SESSION_IDLE_LIMIT } from './authenticate';
import { createLimits } from './limits';
import { linkMailJob } from './linkMail';
import { magicLinkRoutes } from './magicLinks';
import { orgRoutes } from './orgs';
import { passwordRoutes } from './passwords';
import { profileRoutes } from './profile';
import { signInRoutes } from './signIns';
import { signUpRoutes } from './signUp';

function cleanupJob({ database }: Services): JobHandler {
  return {
    kind: 'accounts.cleanup',
    batchSize: 1,
    every: DAY,
    run: () =>
      database.write(async ({ db, now }) => {
        // Counted from the newest use, so that a clock that is years ahead for a moment signs nobody out.
        const { newest } = await db
          .selectFrom('sessions')
          .select(({ fn }) => fn.max<number | null>('last_used_at').as('newest'))
          .executeTakeFirstOrThrow();
        await db
          .deleteFrom('sessions')
          .where('last_used_at', '<', Math.min(now, newest ?? now) - SESSION_IDLE_LIMIT)
          .execute();
        await db.deleteFrom('mailed_links').where('expires_at', '<', now).execute();
      }),
  };
}

export function accountFeature(services: Services): Feature {
  const limits = createLimits();
  return {
    routes: [
      ...signUpRoutes(limits),
      ...passwordRoutes(limits),
      ...magicLinkRoutes(limits),
      ...addressRoutes(limits),
      ...profileRoutes,
      ...signInRoutes,
      ...orgRoutes(limits),
    ],
    jobs: [linkMailJob(services), queuedMailJob(services), cleanupJob(services)],
  };
}
