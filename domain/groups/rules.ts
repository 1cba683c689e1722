import type { WatchedMeasure } from '../alerts/describe';
import { followedMark, levelsAtMark, markName } from '../alerts/followMark';
import { levelsInNewUnit, thresholdInNewUnit } from '../alerts/thresholds';
import type { ChannelSpec } from '../devices/schemas';
import { QUANTITIES } from '../measures/quantities';
import { findUnit } from '../measures/units';
import type { OnlyWhile } from '../monitor/state';
import type { Group, GroupRule } from './schemas';

/** Its own alerts would move a device out of the group, which would take the rule away and close them again. */
export const NO_RULES_BY_STATUS =
  'A group that filters on status cannot carry rules, because its alerts would change its members.';

export function canCarryRules({ filter }: Pick<Group, 'filter'>): boolean {
  return !filter?.statuses?.length;
}

type Watch = Pick<
  GroupRule,
  'quantity' | 'unit' | 'condition' | 'threshold' | 'clear_threshold' | 'follows_mark' | 'only_while'
>;
type Measured = Pick<GroupRule, 'quantity' | 'unit'>;

/** Where a group's rule lands on one device. The slot is null for a rule on the device as a whole. */
export interface RulePlacement {
  slot: number | null;
  threshold: number;
  clear_threshold: number | null;
  only_while: OnlyWhile | null;
}

/** The channels of the quantity whose unit is known. */
function comparableChannels({ quantity }: Measured, channels: readonly ChannelSpec[]): ChannelSpec[] {
  if (!quantity) return [];
  const { dimension } = QUANTITIES[quantity];
  return channels.filter(
    (channel) => channel.quantity === quantity && (dimension === 'none' || findUnit(dimension, channel.unit)),
  );
}

export function placementsOf(rule: Watch, channels: readonly ChannelSpec[]): RulePlacement[] {
  if (rule.condition === 'offline') return [{ slot: null, threshold: 0, clear_threshold: null, only_while: null }];
  let onlyWhile: OnlyWhile | null = null;
  if (rule.only_while) {
    const others = comparableChannels(rule.only_while, channels);
    if (others.length !== 1) return [];
    const threshold = thresholdInNewUnit(rule.only_while, rule.only_while, others[0]);
    onlyWhile = { slot: others[0].slot, condition: rule.only_while.condition, threshold };
  }
  return comparableChannels(rule, channels).flatMap((channel) => {
    const levels = followedMark(rule) ? levelsAtMark(rule, channel) : levelsInNewUnit(rule, rule, channel);
    return levels ? { slot: channel.slot, only_while: onlyWhile, ...levels } : [];
  });
}

function whyNotMeasured(measured: Measured, channels: readonly ChannelSpec[]): string | null {
  if (!measured.quantity || comparableChannels(measured, channels).length > 0) return null;
  const channel = channels.find(({ quantity }) => quantity === measured.quantity);
  if (!channel) return `Has no channel for ${QUANTITIES[measured.quantity].label}`;
  return channel.unit ? `The unit “${channel.unit}” of ${channel.label} is unknown` : `${channel.label} has no unit`;
}

/** Why a member cannot have the rule, or null when it can. */
export function whyUnfit(
  rule: Omit<Watch, 'threshold'>,
  channels: readonly ChannelSpec[],
  sharedBy: string | null,
): string | null {
  if (sharedBy !== null) return `Belongs to ${sharedBy}`;
  if (rule.condition === 'offline') return null;
  const { only_while: onlyWhile } = rule;
  const [mark, watched] = [followedMark(rule), comparableChannels(rule, channels)];
  if (mark && watched.length > 0 && !watched.some((channel) => levelsAtMark(rule, channel)))
    return `Has no ${markName(mark, watched[0])}`;
  if (!onlyWhile) return whyNotMeasured(rule, channels);
  if (comparableChannels(onlyWhile, channels).length > 1)
    return `Has several channels for ${QUANTITIES[onlyWhile.quantity].label}`;
  return whyNotMeasured(rule, channels) ?? whyNotMeasured(onlyWhile, channels);
}

/** The quantity in the form of a channel, for the words and fields that rules share. */
export function watchedBy(measured: Measured | null | undefined): WatchedMeasure | undefined {
  if (!measured?.quantity) return undefined;
  const { quantity, unit } = measured;
  return { quantity, unit, kind: QUANTITIES[quantity].kind, label: QUANTITIES[quantity].label };
}
