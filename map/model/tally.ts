import { addToCounts, countStatuses, type StatusCounts } from '@/domain/devices/status';

import { APPEARANCES, type PinAppearance } from '../protocol';

/** What a set of pins adds up to. */
export type Tally = StatusCounts;

export function emptyTally(): Tally {
  return countStatuses([]);
}

/** An appearance with what one pin of it counts as, worked out once. */
export interface CountedAppearance extends PinAppearance {
  tally: Tally;
}

export const COUNTED_APPEARANCES = APPEARANCES.map(({ status, alert_level, badge }): CountedAppearance => {
  const tally = emptyTally();
  addToCounts(tally, { status, alert_level, blind: badge === 'no_data' }, 1);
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
