import { clamp } from 'es-toolkit';

import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { formatLatest, latestOf } from '@/domain/devices/view';
import { formatAge } from '@/domain/measures/format';
import { toMetric } from '@/domain/measures/quantities';
import type { UnitSystem } from '@/domain/measures/units';
import type { PinAppearance } from '@/map/protocol';
import { openAlertsOf } from '@/store/estate/alertIndex';

export interface PinLabel {
  text: string;
  /** When the value was read. */
  at?: number | null;
  /** Drawn muted. */
  stale?: boolean;
  /** How full a tank is, from 0 to 1. */
  level?: number;
}

/** Overrides how pins look, as for a measurement or a replay. What it leaves out stays as it is live. */
export interface PinStyle {
  /** Undefined leaves the pin out. */
  appearance?(device: DeviceProfile, state: DeviceState): PinAppearance | undefined;
  /** In the terms of the map's colour scale. Null draws the pin grey. */
  measure?(device: DeviceProfile, state: DeviceState, now: number): number | null;
  /** Asked only for the pins in sight. */
  label?(device: DeviceProfile, state: DeviceState, now: number): PinLabel;
}

/** An arrow while an alert says that the value is changing fast. */
function trendOf(device: DeviceProfile, channel: ChannelSpec): string {
  const channelId = channelIdOf(device.id, channel.slot);
  const alert = openAlertsOf(device.id).find(
    (open) => open.condition === 'rate_change' && open.channel_id === channelId,
  );
  if (!alert) return '';
  return (alert.threshold ?? 0) < 0 ? ' ↓' : ' ↑';
}

/** A tank's level or else the main value, while it is fresh, and after that its age. */
export function liveLabel(device: DeviceProfile, state: DeviceState, now: number, units: UnitSystem): PinLabel {
  const tank = device.channels.find(({ quantity }) => quantity === 'tank_level');
  const channel = tank ?? device.channels[0];
  const latest = channel && latestOf(device, state, channel, now);
  if (!latest) return { text: '' };
  if (latest.stale) return { text: `${formatAge(now - latest.at)} ago`, stale: true };
  const text = formatLatest(latest, channel, units) + trendOf(device, channel);
  const percent = tank ? toMetric(latest.value, tank) : null;
  return percent === null
    ? { text, at: latest.at }
    : { text, at: latest.at, level: clamp(Math.round(percent) / 100, 0, 1) };
}
