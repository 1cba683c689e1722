import { MINUTE, SECOND } from '@/domain/time';

import { store } from '../index';
import type { QueuedWrite } from '../queue/slice';
import { selectPendingWrites } from '../selectors';
import { replica, type Edit } from './replica';

/** A live socket has reported a write by this long after its answer. */
export const SOCKET_LAG = 2 * SECOND;
/** An open list has been read again by then, even on a poor signal. */
const READ_LAG = MINUTE;

/** Writes that the server has taken but the app's copies may not hold yet. Hiding them sooner would flicker. */
let delivered: { write: QueuedWrite; at: number; number: number; inReplica: boolean }[] = [];
let deliveries = 0;

export function countDeliveries(): number {
  return deliveries;
}

/** The writes that the server has taken since `countDeliveries` gave this count. */
export function deliveredSince(count: number): QueuedWrite[] {
  return delivered.filter(({ number }) => number > count).map(({ write }) => write);
}

export function showQueuedEdits(): void {
  const state = store.getState();
  const unreported = delivered.filter(({ inReplica }) => !inReplica).map(({ write }) => write);
  const edits = [...unreported, ...selectPendingWrites(state)]
    .filter(({ orgId }) => orgId === state.session.orgId)
    .flatMap((write) => write.edits);
  replica.showEdits(edits.filter((edit): edit is Edit => edit.kind in replica.maps));
}

export function noteDelivered(write: QueuedWrite): void {
  const at = performance.now();
  deliveries += 1;
  delivered = delivered.filter((earlier) => !earlier.inReplica || earlier.at > at - READ_LAG);
  if (write.edits.length > 0) delivered.push({ write, at, number: deliveries, inReplica: false });
}

/** Called once the replica holds all that the server had done by `time`. */
export function forgetDeliveredBefore(time: number): void {
  const reported = delivered.filter(({ at, inReplica }) => at <= time && !inReplica);
  for (const delivery of reported) delivery.inReplica = true;
  if (reported.length > 0) showQueuedEdits();
}
