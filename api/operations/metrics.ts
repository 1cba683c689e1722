import { Router } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { Intake } from '@/api/ingest/intake';
import { unauthorized } from '@/api/platform/http/errors';
import { bearerToken, routePattern } from '@/api/platform/http/replies';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { SECOND } from '@/domain/time';

/** Times the calls that pass through it, and serves `/metrics` to the holder of the token. */
export function metricsRouter(
  { database, now, settings }: Services,
  intake: Intake,
  countSockets: () => number,
): Router {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  new Counter({
    registers,
    name: 'lapwing_readings_total',
    help: 'Readings received, by what became of them',
    labelNames: ['outcome'],
    collect() {
      this.reset();
      for (const [outcome, count] of Object.entries(intake.totals)) this.inc({ outcome }, count);
    },
  });
  new Gauge({
    registers,
    name: 'lapwing_live_sockets',
    help: 'Open live sockets',
    collect() {
      this.set(countSockets());
    },
  });
  new Gauge({
    registers,
    name: 'lapwing_ingest_thread',
    help: '1 while the server is so busy that readings have a thread of their own',
    collect() {
      this.set(Number(intake.hasThread()));
    },
  });
  new Gauge({
    registers,
    name: 'lapwing_job_delay_seconds',
    help: 'How long the oldest due job of each kind has waited',
    labelNames: ['kind'],
    async collect() {
      const oldest = await database.read
        .selectFrom('jobs')
        .select(({ fn }) => ['kind', fn.min('due_at').as('due_at')])
        .where('due_at', '<=', now())
        .groupBy('kind')
        .execute();
      this.reset();
      for (const job of oldest) this.set({ kind: job.kind }, (now() - job.due_at) / SECOND);
    },
  });
  const durations = new Histogram({
    registers,
    name: 'lapwing_request_seconds',
    help: 'Time taken by calls other than POST /ingest',
    labelNames: ['method', 'route', 'status'],
  });

  return Router()
    .get('/metrics', async (request, response) => {
      const token = bearerToken(request);
      if (!token || hashSecret(token) !== hashSecret(settings.metricsToken ?? ''))
        throw unauthorized('Send LAPWING_METRICS_TOKEN as the bearer token.');
      response.type(registry.contentType).send(await registry.metrics());
    })
    .use((request, response, next) => {
      const stop = durations.startTimer();
      response.once('finish', () =>
        stop({ method: request.method, route: routePattern(request), status: response.statusCode }),
      );
      next();
    });
}
