import type { ChannelSpec } from '../devices/schemas';
import { marksOf } from '../marks/marks';
import { QUANTITIES, QUANTITY_NAMES, toMetric, type Quantity } from '../measures/quantities';

/** An amount depends on its device's interval and a counter on its age, so only gauges compare across devices. */
export const COMPARABLE_QUANTITIES = QUANTITY_NAMES.filter(
  (name) => QUANTITIES[name].kind === 'gauge' && QUANTITIES[name].dimension !== 'angle',
);

/** Of a device's channels of this quantity whose unit can be converted, the first with marks, or else the first. */
export function channelMeasuring(channels: ChannelSpec[], quantity: Quantity): ChannelSpec | undefined {
  const measuring = channels.filter((channel) => channel.quantity === quantity && toMetric(0, channel) !== null);
  return measuring.find(marksOf) ?? measuring[0];
}

/** The channel whose value a pin shows: that of the quantity which colours the map, else the main one. */
export function pinChannel(channels: ChannelSpec[], quantity: Quantity | null | undefined): ChannelSpec | undefined {
  return quantity ? channelMeasuring(channels, quantity) : channels[0];
}
