import type { ChannelSpec } from '../devices/schemas';
import { QUANTITIES, QUANTITY_NAMES, toMetric, type Quantity } from '../measures/quantities';

/** An amount depends on its device's interval and a counter on its age, so only gauges compare across devices. */
export const COMPARABLE_QUANTITIES = QUANTITY_NAMES.filter(
  (name) => QUANTITIES[name].kind === 'gauge' && QUANTITIES[name].dimension !== 'angle',
);

/** A device's first channel of this quantity whose unit can be converted. */
export function channelMeasuring(channels: ChannelSpec[], quantity: Quantity): ChannelSpec | undefined {
  return channels.find((channel) => channel.quantity === quantity && toMetric(0, channel) !== null);
}

/** The channel whose value a pin shows: that of the quantity which colours the map, else the main one. */
export function pinChannel(channels: ChannelSpec[], quantity: Quantity | null | undefined): ChannelSpec | undefined {
  return quantity ? channelMeasuring(channels, quantity) : channels[0];
}
