import { HEARTBEAT_MS, LIVE_PATH, type Changes, type Hello, type ServerMessage } from '@/domain/live/protocol';
import { getSnapshot, unpackSnapshot, type Snapshot } from '@/domain/live/snapshot';
import { MINUTE, SECOND } from '@/domain/time';

import { noteServerTime } from '../server/clock';
import { connectionChanged, type LinkStatus } from '../connection';
import { failureOf, send } from '../server/http';
import { store } from '../index';
import { sendQueue } from '../queue/sender';
import { refreshTopics } from '../server/request';
import { runInSlices } from '../timeSlicing';
import type { Owner } from '../storage/cache';
import { EstateKeeper } from './keeper';
import { forgetDeliveredBefore, SOCKET_LAG } from './overlay';
import { replica } from './replica';

const SILENCE_LIMIT = 2.5 * HEARTBEAT_MS;
/** Changes that take this long to arrive are not live. The signal is too weak for them, so fewer are asked for. */
const LAG_LIMIT = 2 * HEARTBEAT_MS;
const LONGEST_RETRY_DELAY = 10 * SECOND;
/** Without a socket, as behind a proxy that blocks them, the snapshot is loaded again this often. */
const POLL_SPACING = 30 * SECOND;
const SNAPSHOT_TIMEOUT = 3 * MINUTE;
/** What a new snapshot changed is drawn before it is stored. */
const KEEP_DELAY = 300;

/** Keeps the replica current for one user in one organisation: from the phone first, then over the live socket. */
export class EstateLink {
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private loading?: AbortController;
  /** Changes that arrive while the snapshot is on its way. */
  private early: Changes[] = [];
  private failures = 0;
  private asOf: number | null = null;
  private loadedAt = -Infinity;
  private live = false;
  private lagging = false;
  private stopped = false;
  readonly keeper: EstateKeeper;

  constructor(readonly owner: Owner) {
    this.keeper = new EstateKeeper(owner, () => (this.stopped ? null : this.asOf));
    this.report('connecting');
    void this.restore();
    this.connect();
  }

  /** Starts over, as when the network has changed or the app returns from the background. */
  reconnect(status?: LinkStatus): void {
    [this.failures, this.lagging] = [0, false];
    if (status || this.live) this.report(status ?? 'reconnecting');
    this.connect();
  }

  stop(): void {
    this.stopped = true;
    this.keeper.cancel();
    this.hangUp();
    forgetDeliveredBefore(Infinity);
    replica.replace();
  }

  private async restore(): Promise<void> {
    const cached = await this.keeper.read();
    if (!cached || this.stopped || this.asOf !== null) return;
    this.asOf = cached.asOf;
    store.dispatch(connectionChanged({ asOf: cached.asOf }));
    replica.replace(unpackSnapshot(cached.data));
  }

  private hangUp(): void {
    clearTimeout(this.timer);
    this.loading?.abort();
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
  }

  private connect(): void {
    this.hangUp();
    const { session, credentials, settings } = store.getState();
    const hello: Hello = {
      type: 'hello',
      token: credentials.token ?? '',
      org_id: this.owner.orgId,
      low_data: settings.lowData || this.lagging,
    };
    const socket = (this.socket = new WebSocket(
      (session.serverUrl || location.origin).replace(/^http/, 'ws') + LIVE_PATH,
    ));
    const expectWord = (): void => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.lost(), SILENCE_LIMIT);
    };
    expectWord();
    socket.onopen = () => socket.send(JSON.stringify(hello));
    socket.onclose = () => void this.lost();
    let quickest = Infinity;
    socket.onmessage = ({ data }: { data: string }) => {
      expectWord();
      const message = JSON.parse(data) as ServerMessage;
      const delay = performance.now() - message.now;
      quickest = Math.min(quickest, delay);
      if (delay - quickest <= LAG_LIMIT) return this.receive(message, delay - quickest);
      this.lagging = true;
      void this.lost();
    };
  }

  private receive(message: ServerMessage, lateness: number): void {
    noteServerTime(message.now);
    if (message.type === 'ready') return void this.goLive();
    if (message.type === 'changes') this.take(message);
    if (!this.live) return;
    this.asOf = message.now;
    forgetDeliveredBefore(performance.now() - lateness - SOCKET_LAG);
  }

  private take(message: Changes): void {
    if (this.loading) this.early.push(message);
    if (message.stale.length > 0) void refreshTopics(message.stale);
    if (!this.live) return;
    replica.apply(message);
    this.keeper.noteChange();
  }

  private async goLive(): Promise<void> {
    const outcome = await this.loadSnapshot();
    if (outcome === 'superseded') return;
    if (outcome === 'failed') return this.lost();
    this.failures = 0;
    this.report('live');
    void refreshTopics();
    void sendQueue();
  }

  private async loadSnapshot(): Promise<'loaded' | 'failed' | 'superseded'> {
    this.loading?.abort();
    const { signal } = (this.loading = new AbortController());
    this.early = [];
    const startedAt = performance.now();
    const snapshot = await send<Snapshot>(store, { url: getSnapshot.path, timeout: SNAPSHOT_TIMEOUT, signal }).catch(
      () => undefined,
    );
    const estate = snapshot && unpackSnapshot(snapshot);
    if (estate) await runInSlices(replica.reuseUnchanged(estate), signal);
    if (signal.aborted) return 'superseded';
    this.loading = undefined;
    if (!estate) return 'failed';
    [this.asOf, this.loadedAt] = [snapshot.now, startedAt];
    replica.replace(estate);
    this.early.splice(0).forEach((changes) => replica.apply(changes));
    forgetDeliveredBefore(startedAt);
    this.keeper.keepAfter(KEEP_DELAY);
    return 'loaded';
  }

  /** A closed socket does not say why, so a plain call finds out whether the server is there and still knows us. */
  private async lost(): Promise<void> {
    this.hangUp();
    if (this.live) this.report('reconnecting');
    const { signal } = (this.loading = new AbortController());
    const reachable = await send(store, { url: '/me', timeout: 8 * SECOND, signal }).then(
      () => true,
      (error: unknown) => failureOf(error).status === 401,
    );
    if (signal.aborted) return;
    if (reachable) {
      void refreshTopics(['me']);
      void sendQueue();
      const pollIsDue = this.failures > 0 && performance.now() - this.loadedAt > POLL_SPACING;
      if (pollIsDue && (await this.loadSnapshot()) === 'superseded') return;
    }
    this.report(reachable ? 'reconnecting' : 'offline');
    const delay = Math.min(LONGEST_RETRY_DELAY, 500 * 2 ** this.failures++);
    this.timer = setTimeout(() => this.connect(), delay * (0.5 + Math.random() / 2));
  }

  private report(status: LinkStatus): void {
    if (this.live && status !== 'live') this.keeper.keepAfter(0);
    this.live = status === 'live';
    store.dispatch(connectionChanged({ status, asOf: this.asOf }));
  }
}
