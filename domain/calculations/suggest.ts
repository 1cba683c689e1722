import { sortBy } from 'es-toolkit';

import type { ChannelSpec } from '../devices/schemas';
import type { Quantity } from '../measures/quantities';
import { nameKey } from '../search';
import { isSolarEnergy } from './methods/radiation';
import type { CalculationType } from './schemas';
import { TANK_SENSORS } from './tanks';
import { WEATHER_ROLES } from './types';

const AIR_ROLES = ['temperature', 'humidity'];

/** The roles that each type of weather calculation asks for. Reference ET takes a dew point as its humidity too. */
export const WEATHER_TYPES: Partial<Record<CalculationType, string[]>> = {
  dew_point: AIR_ROLES,
  wet_bulb: AIR_ROLES,
  delta_t: AIR_ROLES,
  vpd: AIR_ROLES,
  et0: [...AIR_ROLES, 'wind', 'radiation'],
  degree_days: ['temperature'],
  chill_hours: ['temperature'],
  chill_portions: ['temperature'],
};

function keyOf(channels: ChannelSpec[], ...quantities: Quantity[]): string | undefined {
  return quantities.flatMap((quantity) => channels.filter((channel) => channel.quantity === quantity)).at(0)?.key;
}

/** For each role of a type, the key of the device's channel that is likeliest to be meant, if there is one. */
export function suggestedInputs(type: CalculationType, channels: ChannelSpec[]): Record<string, string | undefined> {
  if (type === 'tank')
    return {
      value:
        keyOf(channels, ...TANK_SENSORS) ?? channels.find(({ unit }) => !unit)?.key ?? keyOf(channels, 'tank_level'),
    };
  if (type === 'formula') return { a: channels.at(0)?.key };
  if (type === 'root_zone') {
    const probes = channels.filter(({ quantity }) => quantity === 'soil_moisture');
    const placed = probes.filter(({ depth_cm }) => typeof depth_cm === 'number');
    // A single sensor at an unknown depth is no profile.
    const profile = placed.length > 0 || probes.length === 1 ? placed : probes;
    return probeInputs(sortBy(profile, [({ label }) => nameKey(label)]).map(({ key }) => key));
  }
  const roles = WEATHER_TYPES[type];
  if (!roles) return { value: channels.at(0)?.key };
  const inputs = Object.fromEntries(roles.map((role) => [role, keyOf(channels, WEATHER_ROLES[role].quantity)]));
  if (type !== 'et0') return inputs;
  const radiation = inputs.radiation ?? channels.find(isSolarEnergy)?.key;
  return { ...inputs, humidity: keyOf(channels, 'humidity', 'dew_point'), radiation };
}

export function probeInputs(references: string[]): Record<string, string> {
  return Object.fromEntries(references.map((reference, index) => [`probe${index + 1}`, reference]));
}

/** What the device has the inputs for, and has no channel of yet. */
export function offeredCalculations(channels: ChannelSpec[]): CalculationType[] {
  const types = ['root_zone', ...Object.keys(WEATHER_TYPES)] as CalculationType[];
  if (keyOf(channels, 'distance') || (keyOf(channels, 'tank_level') && keyOf(channels, ...TANK_SENSORS)))
    types.unshift('tank');
  return types.filter((type) => {
    const inputs = Object.values(suggestedInputs(type, channels));
    const isThere = channels.some(({ calculation, quantity }) => calculation?.type === type || quantity === type);
    return !isThere && inputs.length > 0 && inputs.every(Boolean);
  });
}
