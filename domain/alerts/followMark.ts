import { MARK_STYLES, marksOf, markStyleOf, type MarkedChannel, type MarkSide } from '../marks/marks';
import type { Measure } from '../measures/quantities';
import { proposedClearThreshold } from './clearing';
import type { Trigger } from './schemas';

/** "refill mark" */
export function markName(side: MarkSide, channel: MarkedChannel | undefined): string {
  return `${MARK_STYLES[channel ? markStyleOf(channel) : 'limits'][side].toLowerCase()} mark`;
}

/** Only a level can be held against a mark. */
export function followedMark({
  condition,
  follows_mark: side,
}: Pick<Trigger, 'condition' | 'follows_mark'>): MarkSide | null {
  return condition === 'above' || condition === 'below' ? (side ?? null) : null;
}

/** A template's rule on a mark that nobody has set yet. It stays turned off until then. */
export function awaitsMark(
  rule: Pick<Trigger, 'condition' | 'follows_mark'>,
  channel: MarkedChannel & Measure,
): boolean {
  return followedMark(rule) !== null && !levelsAtMark(rule, channel);
}

/** The levels that a rule takes from a channel's mark. Undefined if it follows none, or the channel lacks that mark. */
export function levelsAtMark(
  rule: Pick<Trigger, 'condition' | 'follows_mark'>,
  channel: MarkedChannel & Measure,
): { threshold: number; clear_threshold: number | null } | undefined {
  const side = followedMark(rule);
  const threshold = side && marksOf(channel)?.[side];
  if (typeof threshold !== 'number') return undefined;
  return {
    threshold,
    clear_threshold: proposedClearThreshold({ condition: rule.condition, threshold }, channel, 'metric'),
  };
}
