import { addToCounts, STATUSES, type StatusCounts } from '@/domain/devices/status';

import type { PinLook } from '../protocol';

/** What a set of pins adds up to. */
export interface Tally extends StatusCounts {
  blind: number;
  measured: number;
  measureSum: number;
}

export function emptyTally(): Tally {
  return { alarm: 0, warning: 0, offline: 0, ok: 0, total: 0, blind: 0, measured: 0, measureSum: 0 };
}

export function countPin(tally: Tally, pin: { look?: PinLook; measure: number | null }, sign: 1 | -1): void {
  if (!pin.look) return;
  addToCounts(tally, pin.look, sign);
  if (pin.look.badge === 'no_data') tally.blind += sign;
  if (pin.measure === null) return;
  tally.measured += sign;
  tally.measureSum = tally.measured === 0 ? 0 : tally.measureSum + sign * pin.measure;
}

export function addTally(tally: Tally, other: Tally): void {
  for (const status of STATUSES) tally[status] += other[status];
  tally.total += other.total;
  tally.blind += other.blind;
  tally.measured += other.measured;
  tally.measureSum += other.measureSum;
}

/** Rounding drops what adding and taking away has left in the sum. */
export function meanOf({ measured, measureSum }: Tally): number | null {
  return measured > 0 ? Number((measureSum / measured).toFixed(6)) : null;
}
