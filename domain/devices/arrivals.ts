import { isEqual, minBy, sortBy } from 'es-toolkit';

import { QUANTITIES, type Quantity } from '../measures/quantities';
import { convertValue } from '../measures/units';
import { asRepeat, type FieldDescription } from '../messages/description';
import { completeChannel, keysOf, type ChannelInput } from './channels';
import type { ChannelSpec } from './schemas';

export interface ChannelUse {
  /** Whether the device has ever fed the channel, or history was imported into it. */
  hasReadings(channel: ChannelSpec): boolean;
  /** How many channels may be added. */
  room: number;
}

/** What a pin shows, the most telling first. */
const MAIN_QUANTITIES: Quantity[] = [
  'soil_moisture',
  'soil_tension',
  'tank_level',
  'water_level',
  'distance',
  'leaf_wetness',
  'flow',
  'air_temperature',
];
const HOUSEKEEPING: Quantity[] = ['latitude', 'longitude', 'battery_level', 'battery_voltage', 'signal_strength'];
const HOUSEKEEPING_KEY = /bat|volt|vdd|rssi|snr|signal|linkquality|flag|interrupt/i;

const RANK = { measured: 20, state: 21, unknown: 22, housekeeping: 23 };

/** The lower, the better a channel says what its device is for. */
function rankOf({ key, quantity, kind }: ChannelInput): number {
  if (quantity && MAIN_QUANTITIES.includes(quantity)) return MAIN_QUANTITIES.indexOf(quantity);
  if (quantity) return HOUSEKEEPING.includes(quantity) ? RANK.housekeeping : RANK.measured;
  if (HOUSEKEEPING_KEY.test(key)) return RANK.housekeeping;
  return kind === 'state' ? RANK.state : RANK.unknown;
}

/** It tells of the device itself, and not of what the device is there to measure. */
export function isHousekeeping(channel: ChannelInput): boolean {
  return rankOf(channel) === RANK.housekeeping;
}

/** A channel that has no readings yet, in the unit and kind of the field that is to feed it. */
export function adaptedTo(channel: ChannelSpec, field: Omit<FieldDescription, 'key' | 'label'>): ChannelSpec {
  const unit = field.unit || channel.unit;
  const kind = field.quantity ? field.kind : channel.kind;
  function converted(amount: number | null | undefined): number | null | undefined {
    if (typeof amount !== 'number' || !channel.quantity) return amount;
    return Number(
      (convertValue(amount, QUANTITIES[channel.quantity].dimension, channel.unit, unit) ?? amount).toFixed(6),
    );
  }
  return completeChannel(
    {
      ...channel,
      unit,
      kind,
      depth_cm: channel.depth_cm ?? field.depth_cm,
      expected_interval_s: channel.expected_interval_s ?? field.expected_interval_s,
      low_mark: converted(channel.low_mark),
      high_mark: converted(channel.high_mark),
      max_rise_per_hour: converted(channel.max_rise_per_hour),
      rules_judge_rise: channel.kind === 'amount' && kind === 'counter' ? true : channel.rules_judge_rise,
    },
    channel.slot,
  );
}

/** Nobody has said more of this channel than its key and perhaps its unit. */
export function isUnnamed({ key, label, quantity, calculation }: ChannelSpec): boolean {
  return label === key && quantity === null && !calculation;
}

/** Whether a channel that has no readings may take a field of another name. */
export function isAwaitingField(channel: ChannelSpec): boolean {
  return !channel.from_device && !channel.calculation && !isUnnamed(channel) && channel.aliases.length === 0;
}

export function measuresTheSame(channel: ChannelSpec, other: ChannelInput): boolean {
  return channel.quantity
    ? channel.quantity === other.quantity
    : channel.kind === 'state' && channel.label === other.label;
}

/** The first channel is on the pin. It gives way to a measurement if it is a battery, or shows nothing. */
function withMainFirst(channels: ChannelInput[], arrived: (channel: ChannelInput) => boolean): ChannelInput[] {
  const [first] = channels;
  const best = minBy(channels.filter(arrived), rankOf);
  if (!best || isHousekeeping(best) || first.calculation) return channels;
  const showsNothing =
    rankOf(best) < RANK.measured &&
    !channels.some((channel) => arrived(channel) && channel.quantity === first.quantity);
  const givesWay = isHousekeeping(first) || showsNothing;
  return givesWay ? [best, ...channels.filter((channel) => channel !== best)] : channels;
}

/**
 * A device's channels once these fields have arrived, or undefined if they stay as they are. A channel that waits for
 * its first reading takes the one field of its quantity. Other new fields get channels of their own.
 */
export function channelsAfterArrival(
  channels: ChannelSpec[],
  arriving: FieldDescription[],
  { hasReadings, room }: ChannelUse,
): ChannelInput[] | undefined {
  const arrivingKeys = new Set(arriving.map(({ key }) => key));
  const arrived = (channel: ChannelInput): boolean => keysOf(channel).some((key) => arrivingKeys.has(key));
  // A template's channel that was fed under its own key, and is not now, may have had only a trial value.
  const hasRain = channels.some(
    (channel) => channel.quantity === 'rain' && hasReadings(channel) && (arrived(channel) || !isAwaitingField(channel)),
  );
  const fields = arriving.map((field) => (hasRain && field.quantity === 'rain' ? asRepeat(field) : field));
  const knownKeys = new Set(channels.flatMap(keysOf));
  const unplaced = new Set(fields.filter(({ key }) => !knownKeys.has(key)));

  function update(channel: ChannelSpec): ChannelSpec {
    const own = fields.find(({ key }) => key === channel.key);
    if (own && isUnnamed(channel) && (channel.unit === '' || channel.unit === own.unit)) {
      // One word among a channel's numbers does not make it a state.
      const keepsKind = channel.kind !== 'gauge' || (own.kind === 'state' && hasReadings(channel));
      const kind = keepsKind ? channel.kind : own.kind;
      const described = {
        ...adaptedTo({ ...channel, kind }, { ...own, kind }),
        label: own.label,
        quantity: own.quantity,
      };
      return isEqual(described, channel) ? channel : { ...described, from_device: true };
    }
    if (hasReadings(channel) || !isAwaitingField(channel)) return channel;
    if (own)
      return own.isUnitGuessed || !own.quantity || own.quantity !== channel.quantity
        ? channel
        : adaptedTo(channel, own);

    const [field, ...rivals] = fields.filter((candidate) => measuresTheSame(channel, candidate));
    const hasTwin = channels.some((other) => other !== channel && measuresTheSame(channel, other));
    if (!field || rivals.length > 0 || hasTwin || !unplaced.delete(field)) return channel;
    return { ...adaptedTo(channel, field), aliases: [field.key] };
  }

  const updated = channels.map(update);
  const added = sortBy([...unplaced], [rankOf])
    .slice(0, room)
    .map((field): ChannelInput => ({
      ...field,
      from_device: true,
      rules_judge_rise: field.quantity === 'rain' && field.kind === 'counter' ? true : null,
    }));
  if (added.length === 0 && isEqual(updated, channels)) return undefined;

  // Where a measurement already had its place, the order is somebody's choice.
  const isOrderChosen = channels.some(
    (channel) => !isHousekeeping(channel) && !isUnnamed(channel) && (hasReadings(channel) || arrived(channel)),
  );
  return isOrderChosen ? [...updated, ...added] : withMainFirst([...updated, ...added], arrived);
}
