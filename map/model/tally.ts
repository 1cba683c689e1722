import { addToCounts, type StatusCounts } from '@/domain/devices/status';

import { APPEARANCES, type PinAppearance } from '../protocol';

/** What a set of pins adds up to. */
export interface Tally extends StatusCounts {
  blind: number;
  measured: number;
  measureSum: number;
}

export function emptyTally(): Tally {
  return { alarm: 0, warning: 0, offline: 0, ok: 0, total: 0, blind: 0, measured: 0, measureSum: 0 };
}

/** An appearance with what one pin of it counts as, worked out once. */
export interface CountedAppearance extends PinAppearance {
  tally: Tally;
}

export const COUNTED_APPEARANCES = APPEARANCES.map(({ status, alert_level, badge }): CountedAppearance => {
  const tally = emptyTally();
  addToCounts(tally, { status, alert_level }, 1);
  if (badge === 'no_data') tally.blind = 1;
  return { status, alert_level, badge, tally };
});

const NOTHING = emptyTally();

/** Every change of status comes through here, and naming each count is quicker than a loop over them. */
function recount(tally: Tally, added = NOTHING, taken = NOTHING): void {
  tally.alarm += added.alarm - taken.alarm;
  tally.warning += added.warning - taken.warning;
  tally.offline += added.offline - taken.offline;
  tally.ok += added.ok - taken.ok;
  tally.total += added.total - taken.total;
  tally.blind += added.blind - taken.blind;
}

/** Adds one pin, in place of what it was counted as `before`. */
export function countPin(
  tally: Tally,
  appearance: CountedAppearance | undefined,
  measure: number | null,
  before?: { appearance: CountedAppearance | undefined; measure: number | null },
): void {
  recount(tally, appearance?.tally, before?.appearance?.tally);
  const added = appearance ? measure : null;
  const taken = before?.appearance ? before.measure : null;
  if (added === taken) return;
  tally.measured += Number(added !== null) - Number(taken !== null);
  tally.measureSum = tally.measured === 0 ? 0 : tally.measureSum - (taken ?? 0) + (added ?? 0);
}

export function addTally(tally: Tally, other: Tally): void {
  recount(tally, other);
  tally.measured += other.measured;
  tally.measureSum += other.measureSum;
}

/** Rounding drops what adding and taking away has left in the sum. */
export function meanOf({ measured, measureSum }: Tally): number | null {
  return measured > 0 ? Number((measureSum / measured).toFixed(6)) : null;
}
