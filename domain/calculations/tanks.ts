import { omit } from 'es-toolkit';

import { completeChannel, type ChannelDraft } from '../devices/channels';
import { formatValue } from '../measures/format';
import { toMetric, type Measure } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';

/** What a sensor on a tank may measure. */
export const TANK_SENSORS = ['distance', 'water_level', 'pressure'] as const;
export type TankSensor = (typeof TANK_SENSORS)[number];

export const TANK_SENSOR_NAMES: Record<TankSensor, { key: string; label: string }> = {
  distance: { key: 'distance', label: 'Distance to water' },
  water_level: { key: 'depth', label: 'Depth of water' },
  pressure: { key: 'pressure', label: 'Pressure' },
};

export function tankSensorChannel(quantity: TankSensor, unit: string): ChannelDraft {
  return omit(completeChannel({ ...TANK_SENSOR_NAMES[quantity], quantity, unit }, 0), ['slot']);
}

export const LITRES: Measure = { quantity: 'water_volume', unit: 'L', kind: 'gauge' };

/** What a tank holds at this level, if its capacity is known. */
export function formatContents(level: number, channel: ChannelDraft, system: UnitSystem): string | undefined {
  const capacity = channel.calculation?.type === 'tank' ? channel.calculation.capacity_l : undefined;
  const percent = toMetric(level, channel);
  return capacity && percent !== null ? formatValue((percent / 100) * capacity, LITRES, system) : undefined;
}
