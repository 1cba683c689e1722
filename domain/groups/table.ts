import { sortBy } from 'es-toolkit';

import type { ChannelSpec, DeviceProfile, DeviceState } from '../devices/schemas';
import { latestOf } from '../devices/view';
import { formatValue } from '../measures/format';
import { QUANTITIES } from '../measures/quantities';
import { convertValue, type UnitSystem } from '../measures/units';

export interface TableColumn {
  id: string;
  label: string;
}

const channelsByColumn = new WeakMap<readonly ChannelSpec[], Map<string, ChannelSpec>>();

/**
 * Makes are compared by quantity, and channels without one by key and unit. A probe's second depth gets a second
 * column. Devices of one make share their list of channels, so this is worked out once for each make.
 */
export function columnChannels({ channels }: Pick<DeviceProfile, 'channels'>): ReadonlyMap<string, ChannelSpec> {
  const known = channelsByColumn.get(channels);
  if (known) return known;
  const columns = new Map<string, ChannelSpec>();
  channelsByColumn.set(channels, columns);
  for (const channel of channels) {
    let id: string = channel.quantity ?? JSON.stringify([channel.key, channel.unit]);
    while (columns.has(id)) id += '+';
    columns.set(id, channel);
  }
  return columns;
}

/** How many of the devices share each list of channels. */
export function countMakes(devices: readonly DeviceProfile[]): Map<ChannelSpec[], number> {
  const makes = new Map<ChannelSpec[], number>();
  for (const { channels } of devices) makes.set(channels, (makes.get(channels) ?? 0) + 1);
  return makes;
}

/** What most members measure comes first, and a main channel counts double. */
export function tableColumns(devices: readonly DeviceProfile[]): TableColumn[] {
  const columns = new Map<string, TableColumn & { weight: number }>();
  for (const [channels, count] of countMakes(devices)) {
    for (const [id, channel] of columnChannels({ channels })) {
      const label = id === channel.quantity ? QUANTITIES[channel.quantity].label : channel.label || channel.key;
      const column = columns.get(id) ?? { id, label, weight: 0 };
      column.weight += channel === channels[0] ? 2 * count : count;
      columns.set(id, column);
    }
  }
  return sortBy([...columns.values()], [({ weight }) => -weight]);
}

/** The value in the one unit of its column. Null when its own unit is unknown, so that it cannot be compared. */
function inColumnUnit(
  value: number,
  { quantity, unit, kind }: ChannelSpec,
  system: UnitSystem,
): { value: number; unit: string } | null {
  if (!quantity || kind === 'state') return { value, unit };
  const info = QUANTITIES[quantity];
  const converted = convertValue(value, info.dimension, unit, info[system]);
  return converted === null ? null : { value: Math.round(converted * 1e9) / 1e9, unit: info[system] };
}

export function cellText(
  value: number,
  channel: ChannelSpec,
  system: UnitSystem,
): { text: string; comparable: boolean } {
  const shown = inColumnUnit(value, channel, system);
  return {
    text: formatValue(shown?.value ?? value, { ...channel, unit: shown?.unit ?? channel.unit }, system),
    comparable: shown !== null,
  };
}

export interface TableOrder {
  column: string;
  descending: boolean;
}

/** Members with no fresh value that can be compared come last in either direction. */
export function orderByColumn(
  devices: readonly DeviceProfile[],
  { column, descending }: TableOrder,
  states: ReadonlyMap<string, DeviceState>,
  now: number,
): DeviceProfile[] {
  function rankOf(device: DeviceProfile): number {
    const [channel, state] = [columnChannels(device).get(column), states.get(device.id)];
    const latest = channel && state && latestOf(device, state, channel, now);
    const comparable = latest && !latest.stale && inColumnUnit(latest.value, channel, 'metric');
    return comparable ? comparable.value * (descending ? -1 : 1) : Number.MAX_VALUE;
  }
  return devices
    .map((device) => ({ device, rank: rankOf(device) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ device }) => device);
}
