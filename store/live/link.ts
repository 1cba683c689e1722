import { withTimeout } from 'es-toolkit';

import { getMe } from '@/domain/accounts/calls';
import type { Me } from '@/domain/accounts/schemas';
import { listStates } from '@/domain/live/catchUp';
import type { Hello, ServerMessage } from '@/domain/live/protocol';
import { MINUTE, SECOND } from '@/domain/time';

import { forgetDeliveredBefore, SOCKET_LAG } from '../estate/overlay';
import { replica } from '../estate/replica';
import { store } from '../index';
import { sendQueue } from '../queue/sender';
import { noteServerTime } from '../server/clock';
import { failureOf, send } from '../server/http';
import { holdReads } from '../server/reads';
import { refreshTopics, updateMe } from '../server/request';
import type { Owner } from '../storage/cache';
import { EstateCache } from './estateCache';
import { Replicator, type CaughtUp, type Get } from './replicator';
import { connectionChanged, type LinkStatus } from './slice';
import { LiveSocket, type SocketLoss } from './socket';
import { loadMissedValues, watchScreen } from './values';

const FIRST_RETRY_DELAY = SECOND / 2;
const LONGEST_RETRY_DELAY = 10 * SECOND;
/** Without a socket, as behind a proxy that blocks them, the replica catches up this often. */
const POLL_SPACING = 30 * SECOND;
/** What has been loaded is drawn before it is stored. */
const CACHE_DELAY = 300;
const RESTORE_TIMEOUT = 15 * SECOND;

const get: Get = (call, query, signal) => {
  const timeout = call.path === listStates.path ? MINUTE : 3 * MINUTE;
  return send(store, { url: call.path, params: query, timeout, signal });
};

/** A closed socket does not say why, so a plain call finds out whether the server is there and still knows us. */
async function serverAnswers(signal: AbortSignal): Promise<boolean> {
  try {
    updateMe(await send<Me>(store, { url: getMe.path, timeout: 8 * SECOND, signal }));
    return true;
  } catch (error) {
    return failureOf(error).status === 401;
  }
}

/** Keeps the replica current for one user in one organisation: from the phone first, then over the live socket. */
export class EstateLink {
  readonly cache: EstateCache;
  private readonly replicator = new Replicator(replica, get);
  private readonly restoring: Promise<void>;
  private readonly releaseReads = holdReads();
  private socket?: LiveSocket;
  private retry?: ReturnType<typeof setTimeout>;
  /** The requests that belong to the present socket, or follow its loss. */
  private requests = new AbortController();
  private polling?: AbortController;
  private failures = 0;
  /** Those of the failures, in a row, after which the server answered a plain call. */
  private refusals = 0;
  private caughtUpAt = -Infinity;
  private live = false;
  private lagging = false;
  private stopped = false;

  constructor(readonly owner: Owner) {
    this.cache = new EstateCache(owner, () => (this.stopped ? undefined : this.replicator.toStored()));
    this.report('connecting');
    // A copy that cannot be read must not keep the server's from loading.
    this.restoring = withTimeout(() => this.restore(), RESTORE_TIMEOUT).catch(() => {});
    this.connect();
  }

  /** Starts over, as when the network has changed or the app returns from the background. */
  reconnect(status?: LinkStatus): void {
    this.failures = 0;
    this.lagging = false;
    this.polling?.abort();
    if (status || this.live) this.report(status ?? 'reconnecting');
    this.connect();
  }

  stop(): void {
    this.stopped = true;
    this.releaseReads();
    this.cache.cancel();
    this.polling?.abort();
    this.hangUp();
    forgetDeliveredBefore(Infinity);
    replica.replace();
  }

  private async restore(): Promise<void> {
    const cached = await this.cache.read();
    if (!cached) return this.releaseReads();
    if (this.stopped || this.replicator.asOf !== null) return;
    store.dispatch(connectionChanged({ asOf: cached.asOf }));
    this.replicator.restore(cached.data, cached.asOf);
  }

  private hangUp(): void {
    clearTimeout(this.retry);
    this.requests.abort();
    this.socket?.close();
  }

  private replaceRequests(): AbortSignal {
    this.requests.abort();
    this.requests = new AbortController();
    return this.requests.signal;
  }

  private connect(): void {
    this.hangUp();
    const { session, credentials, settings } = store.getState();
    const hello: Hello = {
      type: 'hello',
      token: credentials.token ?? '',
      org_id: this.owner.orgId,
      low_data: settings.lowData || this.lagging,
      compact: true,
    };
    const socket: LiveSocket = new LiveSocket(session.serverUrl || location.origin, hello, {
      onMessage: (message, lateness) => this.receive(socket, message, lateness),
      onLoss: (loss) => void this.recover(loss),
    });
    this.socket = socket;
  }

  private receive(socket: LiveSocket, message: ServerMessage, lateness: number): void {
    noteServerTime(message.now);
    if (message.type === 'ready') return void this.goLive(socket);
    if (message.type === 'changes') {
      if (message.stale.length > 0) void refreshTopics(message.stale);
      this.replicator.take(message, this.live);
      if (this.live) this.cache.noteChange();
    }
    if (!this.live) return;
    this.replicator.asOf = message.now;
    if (store.getState().connection.valuesCurrent) this.replicator.valuesAsOf = message.now;
    forgetDeliveredBefore(performance.now() - lateness - SOCKET_LAG);
  }

  private async goLive(socket: LiveSocket): Promise<void> {
    const signal = this.replaceRequests();
    this.polling?.abort();
    store.dispatch(connectionChanged({ valuesCurrent: false }));
    try {
      const caughtUp = await this.catchUp(signal);
      this.failures = 0;
      this.refusals = 0;
      this.report('live');
      void refreshTopics();
      void sendQueue();
      const following = { ...caughtUp, socket, replicator: this.replicator, signal };
      if (socket.hello.low_data) return await watchScreen(following);
      await loadMissedValues(following);
      store.dispatch(connectionChanged({ valuesCurrent: true }));
      this.cache.noteChange();
    } catch {
      if (!signal.aborted) await this.recover();
    }
  }

  private async catchUp(signal: AbortSignal): Promise<CaughtUp> {
    const startedAt = performance.now();
    const caughtUp = await this.replicator.catchUp(signal, this.restoring);
    this.caughtUpAt = startedAt;
    forgetDeliveredBefore(startedAt);
    this.cache.writeAfter(CACHE_DELAY);
    return caughtUp;
  }

  private async recover(loss?: SocketLoss): Promise<void> {
    // The signal is too weak for all the values, so the next socket asks for fewer.
    if (loss === 'lagging') this.lagging = true;
    this.hangUp();
    if (this.live) {
      this.report('reconnecting');
      // Most breaks are brief, and on a weak signal asking why takes as long as coming back.
      if (loss === 'broken') return this.retrySoon();
    }
    const signal = this.replaceRequests();
    const reachable = await serverAnswers(signal);
    if (signal.aborted) return;
    this.refusals = reachable ? this.refusals + 1 : 0;
    if (reachable) void sendQueue();
    if (this.refusals > 1) void this.poll();
    this.report(reachable ? 'reconnecting' : 'offline');
    this.retrySoon();
  }

  private retrySoon(): void {
    const delay = Math.min(LONGEST_RETRY_DELAY, FIRST_RETRY_DELAY * 2 ** this.failures);
    this.failures += 1;
    this.retry = setTimeout(() => this.connect(), delay * (0.5 + Math.random() / 2));
  }

  private async poll(): Promise<void> {
    if (this.polling || performance.now() - this.caughtUpAt < POLL_SPACING) return;
    this.polling = new AbortController();
    const { signal } = this.polling;
    try {
      const { hasAllValues } = await this.catchUp(signal);
      store.dispatch(connectionChanged({ asOf: this.replicator.asOf }));
      if (!hasAllValues) await this.replicator.loadValues(signal);
    } catch {
      // The next refused socket tries again.
    } finally {
      this.polling = undefined;
    }
  }

  private report(status: LinkStatus): void {
    if (this.live && status !== 'live') this.cache.writeAfter(0);
    this.live = status === 'live';
    if (status !== 'connecting') this.releaseReads();
    store.dispatch(connectionChanged({ status, asOf: this.replicator.asOf, valuesCurrent: false }));
  }
}
