import { SECOND } from '@/domain/time';

import { store } from '../index';
import type { QueuedWrite } from '../queue/slice';
import { selectPendingWrites } from '../selectors';
import { replica } from './replica';

/** A live socket has reported a write by this long after its answer. */
export const SOCKET_LAG = 2 * SECOND;

/** Writes that the server has taken but the socket may not have reported yet. Hiding them sooner would flicker. */
let delivered: { write: QueuedWrite; at: number }[] = [];

export function showQueuedEdits(): void {
  const state = store.getState();
  const writes = [...delivered.map(({ write }) => write), ...selectPendingWrites(state)];
  replica.showEdits(writes.filter(({ orgId }) => orgId === state.session.orgId).flatMap(({ edits }) => edits));
}

export function noteDelivered(write: QueuedWrite): void {
  if (write.edits.length > 0) delivered.push({ write, at: performance.now() });
}

/** Called once the replica holds all that the server had done by `time`. */
export function forgetDeliveredBefore(time: number): void {
  if (!delivered.some(({ at }) => at <= time)) return;
  delivered = delivered.filter(({ at }) => at > time);
  showQueuedEdits();
}
