import { once } from 'es-toolkit';
import { z } from 'zod';

import { getServerInfo } from '@/domain/accounts/calls';
import { defineCall, type Call } from '@/domain/call';
import { version } from '@/package.json';

import { idempotencyCleanup } from './http/idempotency';
import { route, type Feature } from './http/route';
import type { Services } from './services';

const getHealth = defineCall({
  method: 'GET',
  path: '/healthz',
  summary: 'Answer 200 while the database can be reached',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

const getOpenApi = defineCall({
  method: 'GET',
  path: '/openapi.json',
  summary: 'Describe the whole API',
  access: 'public',
  response: z.unknown(),
});

export function platformFeature(
  { database, settings, publicUrl, mailer, adapters }: Services,
  allCalls: () => Call[],
): Feature {
  const describeApi = once(async () => (await import('./http/openapi')).openApiDocument(allCalls(), version));
  return {
    routes: [
      route(getHealth, async ({ db }) => {
        await db.selectFrom('counters').select('name').limit(1).execute();
        return { status: 'ok' as const };
      }),
      route(getOpenApi, describeApi),
      route(getServerInfo, async () => ({
        product: 'lapwing' as const,
        version,
        public_url: publicUrl,
        signup: settings.signup,
        senders: { email: !!mailer, push: !!adapters.push, sms: !!adapters.sms, voice: !!adapters.voice },
      })),
    ],
    jobs: [idempotencyCleanup(database)],
  };
}
