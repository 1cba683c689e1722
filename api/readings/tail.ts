import type { Reading } from '@/domain/monitor/readings';

import { toColumns, type Columns } from './columns';

/**
 * A device's newest readings are kept in its state row, so that a small message writes one page instead of one for
 * each channel. An entry is little-endian: the slot as a uint16, then the time and the value as float64s.
 */
const ENTRY_BYTES = 18;
/** Keeps the row under the 2 kB from which PostgreSQL moves values out of it. */
export const TAIL_CAPACITY = 64;

export const EMPTY_TAIL = new Uint8Array(0);

export function tailLength(tail: Uint8Array): number {
  return tail.length / ENTRY_BYTES;
}

export function appendToTail(tail: Uint8Array, readings: Reading[]): Uint8Array {
  const longer = new Uint8Array(tail.length + readings.length * ENTRY_BYTES);
  longer.set(tail);
  const view = new DataView(longer.buffer, tail.length);
  readings.forEach(({ slot, ts, value }, index) => {
    view.setUint16(index * ENTRY_BYTES, slot, true);
    view.setFloat64(index * ENTRY_BYTES + 2, ts, true);
    view.setFloat64(index * ENTRY_BYTES + 10, value, true);
  });
  return longer;
}

/** In the order of arrival. */
export function readTail(tail: Uint8Array): Reading[] {
  const view = new DataView(tail.buffer, tail.byteOffset, tail.length);
  const readings: Reading[] = [];
  for (let at = 0; at < tail.length; at += ENTRY_BYTES) {
    readings.push({
      slot: view.getUint16(at, true),
      ts: view.getFloat64(at + 2, true),
      value: view.getFloat64(at + 10, true),
    });
  }
  return readings;
}

export function channelInTail(tail: Uint8Array, channelSlot: number): Columns {
  return toColumns(readTail(tail).filter(({ slot }) => slot === channelSlot));
}

export function withoutSlots(tail: Uint8Array, isGone: (slot: number) => boolean): Uint8Array {
  return tail.length === 0
    ? tail
    : appendToTail(
        EMPTY_TAIL,
        readTail(tail).filter(({ slot }) => !isGone(slot)),
      );
}
