import { convertValue, recogniseUnit } from '../measures/units';
import type { ChannelSpec } from './schemas';

/** The unit in which one of a channel's other keys is sent, if it has one of its own. */
export function aliasUnit({ alias_units: units }: ChannelSpec, key: string): string | undefined {
  return units && Object.hasOwn(units, key) ? units[key] : undefined;
}

/** A value in a unit that is not known, or cannot be converted, is taken to be in the channel's. */
export function inChannelsUnit(value: number, unit: string | undefined, channel: Pick<ChannelSpec, 'unit'>): number {
  if (!unit || unit === channel.unit) return value;
  const dimension = recogniseUnit(unit)?.dimension;
  const converted = dimension && convertValue(value, dimension, unit, channel.unit);
  // Rounding drops the noise of conversion, which would put 35.6 °F beside a threshold of 2 °C and not on it.
  return typeof converted === 'number' ? Number(converted.toFixed(9)) : value;
}
