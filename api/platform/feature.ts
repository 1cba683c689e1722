import { mapValues, once } from 'es-toolkit';
import * as z from 'zod';

import { getServerInfo } from '@/domain/accounts/calls';
import { defineCall, type Call } from '@/domain/call';
import { version } from '@/package.json';

import { idempotencyCleanup } from './http/idempotency';
import { route, type Feature } from './http/route';
import { planJobs } from './plans/plans';
import { sendersIn } from './senders';
import type { Services } from './services';

const getHealth = defineCall({
  method: 'GET',
  path: '/healthz',
  summary: 'Answer 200 while the database can be read and written',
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
  let outagesOver = 0;
  /** A full disk can still be read, so after a failure only a write shows that all is well. */
  async function proveWritable(): Promise<void> {
    const outages = database.outages();
    if (outages === outagesOver) return;
    await database.write((tx) =>
      tx.db
        .insertInto('counters')
        .values({ name: 'probed_at', value: tx.now })
        .onConflict((clash) => clash.column('name').doUpdateSet({ value: tx.now }))
        .execute(),
    );
    outagesOver = outages;
  }
  return {
    routes: [
      route(getHealth, async ({ db }) => {
        await db.selectFrom('counters').select('name').limit(1).execute();
        await proveWritable();
        return { status: 'ok' as const };
      }),
      route(getOpenApi, describeApi),
      route(getServerInfo, async () => ({
        product: 'lapwing' as const,
        version,
        public_url: publicUrl,
        signup: settings.signup,
        privacy_url: settings.privacyUrl ?? null,
        senders: mapValues(sendersIn({ mailer, adapters }), Boolean),
        mqtt: settings.mqttPort ? { port: settings.mqttPort, tls: Boolean(settings.mqttTls) } : undefined,
      })),
    ],
    jobs: [idempotencyCleanup(database), ...planJobs(database)],
  };
}
