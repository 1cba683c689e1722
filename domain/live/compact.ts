import type { DeviceState } from '../devices/schemas';
import type { ServerMessage } from './protocol';

type Standing = Omit<DeviceState, 'id' | 'version' | 'last_seen_at' | 'values' | 'times'>;
type Times = (number | null)[];

/**
 * A state that deflates to a sixth less. `gaps` holds `last_seen_at` and then `times`, each as how much earlier it is
 * than the one before, starting from the message's `now`.
 */
type PackedState = [id: string, version: number, values: DeviceState['values'], gaps: Times, rest: Standing];

/** What a client that asked for `compact` messages gets. */
export type CompactMessage = ServerMessage & { packed_states?: PackedState[] };

function packState({ id, version, last_seen_at, values, times, ...rest }: DeviceState, now: number): PackedState {
  const gaps: Times = [];
  let previous = now;
  for (const time of [last_seen_at, ...times]) {
    gaps.push(time === null ? null : previous - time);
    previous = time ?? previous;
  }
  return [id, version, values, gaps, rest];
}

function unpackState([id, version, values, gaps, rest]: PackedState, now: number): DeviceState {
  const times: Times = [];
  let previous = now;
  for (const gap of gaps) {
    previous -= gap ?? 0;
    times.push(gap === null ? null : previous);
  }
  return { id, version, last_seen_at: times[0], values, times: times.slice(1), ...rest };
}

export function packMessage(message: ServerMessage): CompactMessage {
  if (message.type !== 'changes') return message;
  const { states, ...upserts } = message.upserts;
  return { ...message, upserts, packed_states: states?.map((state) => packState(state, message.now)) };
}

export function unpackMessage({ packed_states: packed, ...message }: CompactMessage): ServerMessage {
  if (message.type !== 'changes' || !packed) return message;
  const states = packed.map((state) => unpackState(state, message.now));
  return { ...message, upserts: { ...message.upserts, states } };
}
