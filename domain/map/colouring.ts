import { scaleLinear } from 'd3-scale';
import { memoize } from 'es-toolkit';

import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import { convertValue, type UnitSystem } from '../measures/units';
import { channelMeasuring } from './measuring';

/** ColorBrewer's YlGnBu, which darkens all the way, so that it reads in greyscale and with any colour blindness. */
const PALE_TO_BLUE = ['#ffffcc', '#a1dab4', '#41b6c4', '#2c7fb8', '#253494'];
const BLUE_TO_PALE = [...PALE_TO_BLUE].reverse();

/** A channel's value in its own unit, or null when it has no fresh one. */
export type ValueReader = (device: DeviceProfile, channel: ChannelSpec) => number | null;

/** Builds the reader of a quantity on devices of any make, all in one unit. */
export function measurer(
  quantity: Quantity,
  system: UnitSystem,
): (device: DeviceProfile, valueOf: ValueReader) => number | null {
  const { dimension, [system]: unit } = QUANTITIES[quantity];
  const channelOf = memoize((channels: ChannelSpec[]) => channelMeasuring(channels, quantity));
  return (device, valueOf) => {
    const channel = channelOf(device.channels);
    const value = channel ? valueOf(device, channel) : null;
    const converted = channel && value !== null ? convertValue(value, dimension, channel.unit, unit) : null;
    // Without rounding, 32 °F would be 3.55e-15 °C.
    return converted && Math.round(converted * 1e9) / 1e9;
  };
}

/** Its ends are round numbers, so that the colours hold still while readings arrive. Blue is wet, full or cold. */
export function colourScale(
  quantity: Quantity,
  system: UnitSystem,
  measures: number[],
): { min: number; max: number; unit: string; colours: string[] } {
  const { dimension, [system]: unit } = QUANTITIES[quantity];
  const lowest = measures.reduce((least, measure) => Math.min(least, measure), measures[0] ?? 0);
  const highest = measures.reduce((most, measure) => Math.max(most, measure), lowest);
  const margin = lowest === highest ? 1 : 0;
  const [min, max] = scaleLinear([lowest - margin, highest + margin], [0, 1])
    .nice(5)
    .domain();
  return { min, max, unit, colours: dimension === 'temperature' ? BLUE_TO_PALE : PALE_TO_BLUE };
}

/** The devices that measure the quantity only in a unit that cannot be converted, each named with that unit. */
export function withUnknownUnit(devices: DeviceProfile[], quantity: Quantity): string[] {
  const unknownIn = memoize((channels: ChannelSpec[]) =>
    channelMeasuring(channels, quantity) ? undefined : channels.find((channel) => channel.quantity === quantity),
  );
  return devices.flatMap(({ name, channels }) => {
    const channel = unknownIn(channels);
    return channel ? `${name} (${channel.unit || 'no unit'})` : [];
  });
}
