import { Mutex, partition } from 'es-toolkit';

import type { Change } from '@/api/platform/database/types';
import { toApiError } from '@/api/platform/http/errors';
import type { Authenticator } from '@/api/platform/http/router';
import { viewKey, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { CLOSE_CODES, HEARTBEAT_MS } from '@/domain/live/protocol';

import { paceOf } from './routineValues';
import { sendToAll, type Subscriber } from './subscriber';
import { SubscriberGroup } from './subscriberGroup';

const BATCH_MS = 100;
const TRY_AGAIN_LATER = 1013;

interface Subscription {
  scope: Scope;
  groupKey: string;
}

export interface Hub {
  join(subscriber: Subscriber): void;
  stop(): Promise<void>;
}

function closeCodeFor(status: number): number {
  if (status === 401) return CLOSE_CODES.signedOut;
  return status < 500 ? CLOSE_CODES.noAccess : TRY_AGAIN_LATER;
}

/** Sorts subscribers into groups by what they may see, and hands each group its changes in batches. */
export function startHub(services: Services, authenticator: Authenticator): Hub {
  const subscriptions = new Map<Subscriber, Subscription>();
  const groups = new Map<string, SubscriberGroup>();
  let pending: Change[] = [];
  let lastBeat = performance.now();

  // Joining and flushing take turns, so that no change of access slips between a check and a send.
  const turn = new Mutex();
  async function inTurn(work: () => Promise<void>): Promise<void> {
    await turn.acquire();
    await work()
      .catch(dropEveryone)
      .finally(() => turn.release());
  }

  /** When changes may have been missed, no app may go on showing "Live". */
  function dropEveryone(error?: unknown): void {
    if (error) services.log.warn({ err: error }, 'Live updates were interrupted');
    for (const subscriber of subscriptions.keys()) dismiss(subscriber, TRY_AGAIN_LATER);
  }

  function dismiss(subscriber: Subscriber, code: number): void {
    unsubscribe(subscriber);
    subscriber.socket.close(code);
  }

  function unsubscribe(subscriber: Subscriber): void {
    const key = subscriptions.get(subscriber)?.groupKey ?? '';
    subscriptions.delete(subscriber);
    groups.get(key)?.subscribers.delete(subscriber);
    if (groups.get(key)?.subscribers.size === 0) groups.delete(key);
  }

  async function subscribe(subscriber: Subscriber): Promise<void> {
    const { socket, hello } = subscriber;
    try {
      const scope = await authenticator.scope(hello.token, hello.org_id);
      const groupKey = `${viewKey(scope)} ${paceOf(hello)}`;
      if (subscriptions.get(subscriber)?.groupKey === groupKey) return;
      unsubscribe(subscriber);
      const existing = groups.get(groupKey);
      const group = existing ?? new SubscriberGroup(services, { ...scope, user_id: null }, paceOf(hello));
      if (!existing) await group.learnWhatIsSeen();
      if (socket.readyState !== socket.OPEN) return;
      groups.set(groupKey, group);
      group.subscribers.add(subscriber);
      subscriptions.set(subscriber, { scope, groupKey });
      sendToAll([subscriber], { type: 'ready', now: services.now() });
    } catch (error) {
      dismiss(subscriber, closeCodeFor(toApiError(error).status));
    }
  }

  async function followAccess(change: Change): Promise<void> {
    for (const [subscriber, { scope }] of [...subscriptions]) {
      const isNamed = change.ids?.includes(scope.user_id ?? '');
      if (isNamed || change.org_id === scope.org_id) await subscribe(subscriber);
      // The user's access may have changed in another organisation than the one that they have open.
      if (isNamed && subscriptions.has(subscriber))
        sendToAll([subscriber], { type: 'changes', now: services.now(), upserts: {}, removed: {}, stale: ['me'] });
    }
  }

  async function flush(): Promise<void> {
    const [ofAccess, others] = partition(pending, ({ topic }) => topic === 'access');
    pending = [];
    for (const change of ofAccess) await followAccess(change);
    for (const group of groups.values()) for (const change of others) group.note(change);
    await Promise.all([...groups.values()].map((group) => group.flush()));
    // The heartbeat follows a flush, so that it stops when changes cannot be read.
    if (performance.now() - lastBeat < HEARTBEAT_MS) return;
    lastBeat = performance.now();
    sendToAll(subscriptions.keys(), { type: 'heartbeat', now: services.now() });
  }

  services.database.onChanges((changes) => {
    if (changes === 'lost') dropEveryone();
    else for (const change of changes) pending.push(change);
  });
  const batches = setInterval(() => void (turn.isLocked || inTurn(flush)), BATCH_MS);

  return {
    join(subscriber) {
      subscriber.socket.once('close', () => unsubscribe(subscriber));
      void inTurn(() => flush().then(() => subscribe(subscriber)));
    },
    async stop() {
      clearInterval(batches);
      await inTurn(async () => dropEveryone());
    },
  };
}
