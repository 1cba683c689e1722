import { groupBy } from 'es-toolkit';

import { sortByName } from '../search';
import type { DeviceProfile, DeviceState } from './schemas';
import { countsAs, STATUSES } from './status';

export const DEVICE_ORDERS = {
  worst: 'Worst first',
  name: 'Name',
  site: 'Site',
  silence: 'Longest silent',
} as const;
export type DeviceOrder = keyof typeof DEVICE_ORDERS;

interface Surroundings {
  states: ReadonlyMap<string, DeviceState>;
  sites: ReadonlyMap<string, { id: string; name: string }>;
}

function rankingFor(order: DeviceOrder, { states, sites }: Surroundings): (device: DeviceProfile) => number {
  if (order === 'silence') return ({ id }) => states.get(id)?.last_seen_at ?? 0;
  if (order === 'site') {
    const ranks = new Map(sortByName(sites.values()).map(({ id }, rank) => [id, rank]));
    return (device) => ranks.get(device.site_id) ?? 0;
  }
  return ({ id }) => {
    const standing = states.get(id) ?? { status: 'offline', alert_level: 'ok' };
    return STATUSES.findIndex((status) => countsAs(standing, status));
  };
}

/** Takes devices sorted by name, which is then the order among equals. */
export function orderDevices(byName: DeviceProfile[], order: DeviceOrder, estate: Surroundings): DeviceProfile[] {
  if (order === 'name') return byName;
  const rankOf = rankingFor(order, estate);
  // Whole-number keys are walked in rising order, which spares a sort where there are only a few ranks.
  if (order === 'worst') return ([] as DeviceProfile[]).concat(...Object.values(groupBy(byName, rankOf)));
  return byName
    .map((device) => ({ device, rank: rankOf(device) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ device }) => device);
}
