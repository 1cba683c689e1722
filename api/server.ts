import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { once as onlyOnce } from 'es-toolkit';
import { destination, pino } from 'pino';

import type { Call } from '@/domain/call';
import { SECOND } from '@/domain/time';

import { createAuthenticator } from './accounts/authenticate';
import { createFeatures } from './features';
import { postedFileHandler } from './imports/readings/live';
import { DEVICE_CALLS, withDeviceEndpoints } from './ingest/endpoint';
import { createIntake } from './ingest/intake';
import { attachLiveSocket } from './live/socket';
import type { Adapters } from './platform/adapters';
import { locationOf, openDatabase } from './platform/database/open';
import { claimDataFolder } from './platform/database/soleServer';
import { platformFeature } from './platform/feature';
import { createHttpApp } from './platform/http/app';
import { createRouter } from './platform/http/router';
import { webAppRouter } from './platform/http/webApp';
import { startJobRunner, type JobRunner } from './platform/jobs/runner';
import { listen } from './platform/listen';
import { defaultSender, smtpMailer } from './platform/mailer';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import { beginConversion } from './readings/conversion';

const STANDARD_OUTPUT = 1;
const SHUTDOWN_GRACE = 5 * SECOND;
/** Longer than proxies keep an idle connection, so that they never reuse one that is being closed. */
const KEEP_ALIVE = 75 * SECOND;

export interface ServerOptions {
  settings: Settings;
  adapters: Adapters;
  webDirectory: string;
  now?: () => number;
}

export interface RunningServer {
  port: number;
  services: Services;
  calls: Call[];
  jobs: JobRunner;
  stop(): Promise<void>;
}

export async function startServer({
  settings,
  adapters,
  webDirectory,
  now = Date.now,
}: ServerOptions): Promise<RunningServer> {
  const log = pino({ level: settings.logLevel, base: undefined }, destination(STANDARD_OUTPUT));
  const location = locationOf(settings);
  const metricsRouter = settings.metricsToken ? (await import('./operations/metrics')).metricsRouter : undefined;
  const database = await openDatabase(location, { log, now });
  const letGoOfData = claimDataFolder(location);
  await beginConversion(database, log);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE });
  await listen(server, settings.host, settings.port, 'PORT');
  const { port } = server.address() as AddressInfo;
  const publicUrl = settings.publicUrl ?? `http://localhost:${port}`;
  const { smtpUrl, mailFrom } = settings;
  const mailer = smtpUrl ? smtpMailer(smtpUrl, mailFrom ?? defaultSender(publicUrl, smtpUrl)) : undefined;
  const services: Services = { settings, publicUrl, database, now, log, mailer, adapters };

  const intake = createIntake(services);
  const features = [platformFeature(services, () => calls), ...createFeatures(services, intake)];
  const routes = features.flatMap((feature) => feature.routes ?? []);
  const calls: Call[] = [...DEVICE_CALLS, ...routes.map(({ call }) => call)];
  const authenticator = createAuthenticator(services);
  const live = attachLiveSocket(server, services, authenticator);
  const app = createHttpApp(services, [
    ...(metricsRouter ? [metricsRouter(services, intake, live.count)] : []),
    createRouter(routes, services, authenticator),
    webAppRouter(webDirectory),
  ]);
  server.on('request', withDeviceEndpoints(intake, postedFileHandler(services, intake), services, app));
  const listeners = features.flatMap((feature) => feature.listeners ?? []);
  for (const listener of listeners) await listener.start();
  const jobs = await startJobRunner(
    services,
    features.flatMap((feature) => feature.jobs ?? []),
  );

  async function stop(): Promise<void> {
    const closed = once(server.close(), 'close');
    const idleSweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE);
    await Promise.all([live.close(), jobs.stop(), closed, ...listeners.map((listener) => listener.stop())]);
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await intake.stop();
    await database.close();
    letGoOfData();
  }

  return { port, services, calls, jobs, stop: onlyOnce(stop) };
}
