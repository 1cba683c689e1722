import type { ServerOptions } from '@/api/server';
import { startFromSource } from '@/dev/sourceServer';

import { emptyStorage } from './storage';

export interface TestServerOptions extends Partial<ServerOptions> {
  env?: Record<string, string>;
  /** Where the clock starts. It stands still between moves unless `ticking`. */
  startAt?: number;
  ticking?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on empty storage, with a clock that the test moves. */
export async function startTestServer({ env, startAt = Date.now(), ticking, ...options }: TestServerOptions = {}) {
  const storage = await emptyStorage();
  const began = Date.now();
  let moved = 0;
  const now = () => startAt + moved + (ticking ? Date.now() - began : 0);
  const start = (port: number) =>
    startFromSource({ PORT: String(port), LAPWING_LOG_LEVEL: 'error', ...storage.env, ...env }, { now, ...options });
  let running = await start(0);
  let halted = false;

  const server = {
    url: `http://127.0.0.1:${running.port}`,
    now,
    get services() {
      return running.services;
    },
    calls: running.calls,
    /** Waits until every job that is due has run. */
    settle: () => running.jobs.settle(),
    /** No job runs again until a restart. */
    stopJobs: () => running.jobs.stop(),
    async advance(milliseconds: number) {
      moved += milliseconds;
      if (!halted) await server.settle();
    },
    /** A further server on the same storage and clock. The test stops it. */
    startPeer: () => start(0),
    async halt() {
      if (!halted) await running.stop();
      halted = true;
    },
    async resume() {
      running = await start(running.port);
      halted = false;
    },
    async restart(downFor = 0) {
      await server.halt();
      moved += downFor;
      await server.resume();
    },
    async stop() {
      await server.halt();
      await storage.remove();
    },
  };
  return server;
}
