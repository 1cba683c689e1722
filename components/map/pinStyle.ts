import type { DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { latestOf } from '@/domain/devices/view';
import { formatAge, formatValue } from '@/domain/measures/format';
import type { UnitSystem } from '@/domain/measures/units';
import type { PinAppearance } from '@/map/protocol';

export interface PinLabel {
  text: string;
  /** Drawn muted. */
  stale?: boolean;
}

/** Overrides how pins look, as for a measurement or a replay. What it leaves out stays as it is live. */
export interface PinStyle {
  appearance?(device: DeviceProfile, state: DeviceState): PinAppearance;
  /** In the unit of the map's colour scale. Null draws the pin grey. */
  measure?(device: DeviceProfile, state: DeviceState, now: number): number | null;
  /** Asked only for the pins in sight. */
  label?(device: DeviceProfile, state: DeviceState, now: number): PinLabel;
}

/** The main value while it is fresh, and after that its age. */
export function liveLabel(device: DeviceProfile, state: DeviceState, now: number, units: UnitSystem): PinLabel {
  const [channel] = device.channels;
  const latest = channel && latestOf(device, state, channel, now);
  if (!latest) return { text: '' };
  if (latest.stale) return { text: `${formatAge(now - latest.at)} ago`, stale: true };
  return { text: formatValue(latest.value, channel, units) };
}
