import type { ChannelSpec } from '../devices/schemas';
import { failedProbeTest } from '../measures/failedProbes';
import { withUnit } from '../measures/format';
import { possibleValueTest, QUANTITIES } from '../measures/quantities';
import type { Reading } from '../monitor/readings';

/** Why a working probe cannot have sent a value, or undefined if it can. */
type Check = (value: number, lastValue: number | null) => string | undefined;

export interface Validated<Item> {
  valid: Item[];
  invalid: { reading: Item; reason: string }[];
}

function checkFor(channel: ChannelSpec): Check {
  const isPossible = possibleValueTest(channel);
  const isCode = failedProbeTest(channel);
  const measured = channel.quantity ? QUANTITIES[channel.quantity].label : 'Temperature';
  return (value, lastValue) => {
    if (!isPossible(value))
      return `${withUnit(value, channel.unit)} is impossible for ${measured}: the probe may have failed`;
    return isCode(value, lastValue) ? `${withUnit(value, channel.unit)} is what a failed probe sends` : undefined;
  };
}

const checkLists = new WeakMap<ChannelSpec[], Check[]>();

function checksBySlot(channels: ChannelSpec[]): Check[] {
  let checks = checkLists.get(channels);
  if (!checks) {
    checks = [];
    for (const channel of channels) checks[channel.slot] = checkFor(channel);
    checkLists.set(channels, checks);
  }
  return checks;
}

/**
 * Sets aside impossible values and failed probes' codes. Takes readings in time order, and each channel's last
 * accepted value before them, by slot.
 */
export function validate<Item extends Reading>(
  channels: ChannelSpec[],
  readings: Item[],
  lastValues: (number | null)[] = [],
): Validated<Item> {
  const checks = checksBySlot(channels);
  const last = [...lastValues];
  const result: Validated<Item> = { valid: [], invalid: [] };
  for (const reading of readings) {
    const reason = checks[reading.slot](reading.value, last[reading.slot]);
    if (reason) {
      result.invalid.push({ reading, reason });
    } else {
      result.valid.push(reading);
      last[reading.slot] = reading.value;
    }
  }
  return result;
}

/** Sets aside a coordinate that lacks its partner. Paired with an older one, it is a place where the device never was. */
export function withoutHalfPositions<Item extends Reading>(
  channels: ChannelSpec[],
  { valid, invalid }: Validated<Item>,
): Validated<Item> {
  const slots = channels.filter(isCoordinate).map(({ slot }) => slot);
  const coordinates = valid.filter(({ slot }) => slots.includes(slot));
  const halves = new Set(
    coordinates.filter(({ ts, slot }, index) =>
      [coordinates[index - 1], coordinates[index + 1]].every((other) => other?.ts !== ts || other.slot === slot),
    ),
  );
  return {
    valid: valid.filter((reading) => !halves.has(reading)),
    invalid: [
      ...invalid,
      ...[...halves].map((reading) => ({ reading, reason: 'the other half of the position is unusable' })),
    ],
  };
}

export function isCoordinate(channel: ChannelSpec | undefined): boolean {
  return channel?.quantity === 'latitude' || channel?.quantity === 'longitude';
}
