import type { Watched } from '../alerts/describe';
import type { ChannelSpec } from '../devices/schemas';
import { QUANTITIES } from '../measures/quantities';
import { convertValue } from '../measures/units';
import type { Group, GroupRule } from './schemas';

/** Its own alerts would move a device out of the group, which would take the rule away and close them again. */
export const NO_RULES_BY_STATUS =
  'A group that filters on status cannot carry rules, because its alerts would change its members.';

export function canCarryRules({ filter }: Pick<Group, 'filter'>): boolean {
  return !filter?.statuses?.length;
}

type Watch = Pick<GroupRule, 'quantity' | 'unit' | 'condition' | 'threshold'>;

/** Where a group's rule lands on one device. The slot is null for a rule on the device as a whole. */
export interface Fitting {
  slot: number | null;
  threshold: number;
}

export function fittingsOf(
  { quantity, unit, condition, threshold }: Watch,
  channels: readonly ChannelSpec[],
): Fitting[] {
  if (condition === 'offline') return [{ slot: null, threshold: 0 }];
  return channels.flatMap((channel) => {
    if (!quantity || channel.quantity !== quantity) return [];
    if (QUANTITIES[quantity].dimension === 'none') return [{ slot: channel.slot, threshold }];
    const [value, zero] = [threshold, 0].map((amount) =>
      convertValue(amount, QUANTITIES[quantity].dimension, unit, channel.unit),
    );
    if (value === null || zero === null) return [];
    // A fall of 5 °C is a fall of 9 °F. Rounding keeps 0 °C at exactly 32 °F, as the comparison is strict.
    const converted = condition === 'rate_change' ? value - zero : value;
    return [{ slot: channel.slot, threshold: Number(converted.toFixed(9)) }];
  });
}

/** Why a member cannot have the rule, or null when it can. */
export function whyUnfit(rule: Watch, channels: readonly ChannelSpec[], sharedBy: string | null): string | null {
  if (sharedBy !== null) return `Belongs to ${sharedBy}`;
  if (!rule.quantity || fittingsOf(rule, channels).length > 0) return null;
  const channel = channels.find(({ quantity }) => quantity === rule.quantity);
  if (!channel) return `Has no channel for ${QUANTITIES[rule.quantity].label}`;
  return channel.unit ? `The unit “${channel.unit}” of ${channel.label} is unknown` : `${channel.label} has no unit`;
}

/** The quantity in the form of a channel, for the words and fields that rules share. */
export function watchedBy({ quantity, unit }: Pick<GroupRule, 'quantity' | 'unit'>): Watched | undefined {
  return quantity ? { quantity, unit, kind: QUANTITIES[quantity].kind, label: QUANTITIES[quantity].label } : undefined;
}
