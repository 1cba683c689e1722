import { isBeyondTable, isFailure } from '../calculations/flags';
import { formatValue } from '../measures/format';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';
import { DEVICE_TYPES, type ChannelSpec, type DeviceProfile, type DeviceState, type DeviceType } from './schemas';
import { isFresh } from './status';

export interface Position {
  lat: number;
  lon: number;
}

export interface LatestValue {
  value: number;
  at: number;
  stale: boolean;
  /** The value is the end of a table, which the reading has passed. */
  beyond?: 'over' | 'under';
}

/** Whether the channel's newest word is a failure, so that its last value is out of date however recent. */
export function hasFailed(state: Pick<DeviceState, 'failed_at' | 'flags'>, slot: number): boolean {
  return Boolean(state.failed_at?.[slot]) || isFailure(state.flags?.[slot]);
}

export function latestOf(
  device: Pick<DeviceProfile, 'expected_interval_s'>,
  state: Pick<DeviceState, 'values' | 'times' | 'failed_at' | 'flags'>,
  channel: ChannelSpec,
  now: number,
): LatestValue | null {
  const value = state.values[channel.slot] ?? null;
  const at = state.times[channel.slot] ?? null;
  if (value === null || at === null) return null;
  const flag = state.flags?.[channel.slot];
  const stale =
    hasFailed(state, channel.slot) || !isFresh(at, channel.expected_interval_s ?? device.expected_interval_s, now);
  return { value, at, stale, beyond: isBeyondTable(flag) ? flag : undefined };
}

export function formatLatest(
  { value, beyond }: Pick<LatestValue, 'value' | 'beyond'>,
  channel: ChannelSpec,
  system: UnitSystem,
): string {
  const text = formatValue(value, channel, system);
  return beyond ? `${beyond} ${text}` : text;
}

/** Where the device last said it was, else where an admin put it, else at its site. */
export function positionOf(
  device: Pick<DeviceProfile, 'lat' | 'lon'>,
  state: Pick<DeviceState, 'fix'> | undefined,
  site: Position,
): Position {
  if (state?.fix) return { lat: state.fix[0], lon: state.fix[1] };
  return { lat: device.lat ?? site.lat, lon: device.lon ?? site.lon };
}

export type DeviceIcon = (typeof QUANTITIES)[Quantity]['icon'] | (typeof DEVICE_TYPES)[DeviceType]['icon'];

/** A plain sensor wears the icon of what it measures, and a tracker that of its position. */
export function iconOf(device: { type: DeviceType; channels: Pick<ChannelSpec, 'quantity'>[] }): DeviceIcon {
  const isTracker = device.type === 'other' && device.channels.some((channel) => channel.quantity === 'latitude');
  const quantity = isTracker ? 'latitude' : device.channels[0]?.quantity;
  const isGeneric = device.type === 'sensor' || device.type === 'other';
  return isGeneric && quantity ? QUANTITIES[quantity].icon : DEVICE_TYPES[device.type].icon;
}

export function inMaintenance(device: Pick<DeviceProfile, 'maintenance_until'>, now: number): boolean {
  return device.maintenance_until !== null && Date.parse(device.maintenance_until) > now;
}
