import { memoize } from 'es-toolkit';

import { channelIdOf } from '../devices/channelId';
import { isProbeDepth } from '../devices/measured';
import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { toMetric, type Quantity } from '../measures/quantities';

export interface Comparison {
  quantity: Quantity;
  /** A probe is shown at its first depth, and its others can be added. */
  channels: { id: string; deviceName: string; label: string; isOtherDepth: boolean }[];
  /** The devices whose unit for it is unknown, so that their values cannot share the axis. */
  leftOut: string[];
}

/** What can be compared across these devices, the most widely measured quantity first. */
export function comparisonsOf(byName: readonly DeviceProfile[]): Comparison[] {
  const found = new Map<Quantity, Comparison & { asMain: number }>();
  // Devices of one make share their channels.
  const hasKnownUnit = memoize((channel: ChannelSpec) => toMetric(0, channel) !== null);
  for (const device of byName) {
    for (const channel of device.channels) {
      const { quantity, slot, label, key, unit } = channel;
      if (!quantity) continue;
      const comparison = found.get(quantity) ?? { quantity, channels: [], leftOut: [], asMain: 0 };
      found.set(quantity, comparison);
      if (channel === device.channels[0]) comparison.asMain++;
      const isOtherDepth =
        isProbeDepth(channel) && device.channels.find((other) => other.quantity === quantity) !== channel;
      if (!hasKnownUnit(channel)) comparison.leftOut.push(`${device.name} (${unit || 'no unit'})`);
      else
        comparison.channels.push({
          id: channelIdOf(device.id, slot),
          deviceName: device.name,
          label: label || key,
          isOtherDepth,
        });
    }
  }
  // Nearly every device has a battery, but that is not what it is there to measure.
  return [...found.values()].sort((a, b) => b.asMain - a.asMain || b.channels.length - a.channels.length);
}
