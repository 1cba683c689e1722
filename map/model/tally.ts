import { addToCounts, type StatusCounts } from '@/domain/devices/status';

import { APPEARANCES, type PinAppearance } from '../protocol';

/** What a set of pins adds up to. */
export interface Tally extends StatusCounts {
  blind: number;
}

export function emptyTally(): Tally {
  return { alarm: 0, warning: 0, offline: 0, ok: 0, total: 0, blind: 0 };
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
export function recount(tally: Tally, added = NOTHING, taken = NOTHING): void {
  tally.alarm += added.alarm - taken.alarm;
  tally.warning += added.warning - taken.warning;
  tally.offline += added.offline - taken.offline;
  tally.ok += added.ok - taken.ok;
  tally.total += added.total - taken.total;
  tally.blind += added.blind - taken.blind;
}
