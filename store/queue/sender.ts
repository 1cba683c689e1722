import type { Call, ResponseOf } from '@/domain/call';
import { SECOND } from '@/domain/time';

import { forgetDeliveredBefore, noteDelivered, SOCKET_LAG } from '../estate/overlay';
import { persistor, store } from '../index';
import { selectOwner, selectPendingWrites } from '../selectors';
import { CallError, failureOf, send, urlOf, type CallInput, type Failure } from '../server/http';
import { refreshTopics } from '../server/request';
import { toastShown } from '../toasts/slice';
import { newId } from '../writes/ids';
import { nextToSend } from './order';
import { writeFailed, writeQueued, writeRefused, writesRemoved, type QueuedWrite } from './slice';
import { isSaved } from './storage';

/** How long a screen waits for the answer before it moves on and shows the write as pending. */
const PATIENCE = 4 * SECOND;
const RETRY_AFTER = 5 * SECOND;
/** A fault of the server seldom mends itself in seconds. */
const RETRY_FAULT_AFTER = 30 * SECOND;

export type Submitted<Data> = { pending: false; data: Data } | { pending: true };

type Reply = { data: unknown } | { failure: Failure } | 'later';

const waiting = new Map<string, (reply: Reply) => void>();
let sending = false;
let retry: ReturnType<typeof setTimeout> | undefined;

function mayPassLater({ status }: Failure): boolean {
  return status === 0 || status === 401 || status === 408 || status === 429 || status > 500;
}

async function deliver(write: QueuedWrite): Promise<Reply> {
  try {
    const headers = { 'X-Org-Id': write.orgId, 'Idempotency-Key': write.id };
    return { data: await send(store, { method: write.method, url: write.url, data: write.body, headers }) };
  } catch (error) {
    return mayPassLater(failureOf(error)) ? 'later' : { failure: failureOf(error) };
  }
}

function settle(write: QueuedWrite, reply: Exclude<Reply, 'later'>): void {
  const screen = waiting.get(write.id);
  if ('data' in reply) {
    noteDelivered(write);
    const deliveredAt = performance.now();
    setTimeout(() => store.getState().connection.status === 'live' && forgetDeliveredBefore(deliveredAt), SOCKET_LAG);
  }
  store.dispatch(
    'failure' in reply && !screen
      ? writeRefused({ id: write.id, refusal: reply.failure.message })
      : writesRemoved([write.id]),
  );
  void refreshTopics(write.topics);
  screen?.(reply);
}

/** Sends what can be sent, and tells how long to wait before the rest is tried again. */
async function sendInOrder(): Promise<number | undefined> {
  const failed = new Set<string>();
  for (;;) {
    const write = nextToSend(selectPendingWrites(store.getState()), failed);
    if (!write || !isSaved(write.id)) return failed.size > 0 ? RETRY_FAULT_AFTER : undefined;
    const reply = await deliver(write);
    if (reply === 'later') return RETRY_AFTER;
    if ('failure' in reply && reply.failure.status === 500) {
      failed.add(write.id);
      store.dispatch(writeFailed(write.id));
    } else {
      settle(write, reply);
    }
  }
}

/** Sends the signed-in user's saved writes, one at a time and in order. */
export async function sendQueue(): Promise<void> {
  if (sending) return;
  sending = true;
  clearTimeout(retry);
  const pause = await sendInOrder();
  sending = false;
  if (pause === undefined) return;
  waiting.forEach((screen) => screen('later'));
  retry = setTimeout(sendQueue, pause);
}

/** Gives up a write that the server keeps failing on, which lets those behind it go. */
export function discardWrite({ id, topics }: QueuedWrite): void {
  store.dispatch(writesRemoved([id]));
  void refreshTopics(topics);
  void sendQueue();
}

/**
 * Saves a write on the phone and then sends it. It resolves with the server's answer, or as pending when that does not
 * come soon, and throws a `CallError` when the server refuses it or the phone cannot save it.
 */
export async function submit<C extends Call>(
  call: C,
  input: CallInput<C>,
  { label, edits = [] }: { label: string; edits?: QueuedWrite['edits'] },
): Promise<Submitted<ResponseOf<C>>> {
  const state = store.getState();
  const owner = selectOwner(state);
  if (!owner) throw new Error('Sign in to make this change.');
  const id = newId();
  const order = Math.max(Date.now(), ...state.queue.writes.map((write) => write.order + 1));
  const { body } = input as { body?: unknown };
  store.dispatch(
    writeQueued({
      ...owner,
      id,
      order,
      label,
      edits,
      body,
      method: call.method,
      url: urlOf(call, input),
      topics: [...(call.topics ?? [])],
    }),
  );
  await persistor.flush();
  if (!isSaved(id)) {
    store.dispatch(writesRemoved([id]));
    throw new Error('This device has no room to save the change. Free some space, or make it in smaller parts.');
  }
  const reply = await new Promise<Reply>((resolve) => {
    waiting.set(id, resolve);
    setTimeout(() => resolve('later'), state.connection.status === 'offline' ? 0 : PATIENCE);
    void sendQueue();
  });
  waiting.delete(id);
  if (reply === 'later') {
    // A site or a device leaves the map at once, which would look as if the server had deleted it.
    if (call.method === 'DELETE') store.dispatch(toastShown(`Pending until it reaches the server: ${label}.`, 'info'));
    return { pending: true };
  }
  if ('failure' in reply) throw new CallError(reply.failure);
  return { pending: false, data: reply.data as ResponseOf<C> };
}
