import { sortByName } from '../search';
import type { DeviceProfile, DeviceState } from './schemas';
import { countsAs, STATUSES, type Status } from './status';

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

function rankingFor(order: 'silence' | 'site', { states, sites }: Surroundings): (device: DeviceProfile) => number {
  if (order === 'silence') return ({ id }) => states.get(id)?.last_seen_at ?? 0;
  const ranks = new Map(sortByName(sites.values()).map(({ id }, rank) => [id, rank]));
  return (device) => ranks.get(device.site_id) ?? 0;
}

function byStatus(devices: DeviceProfile[], { states }: Surroundings): DeviceProfile[] {
  const lists: Record<Status, DeviceProfile[]> = { alarm: [], warning: [], offline: [], ok: [] };
  for (const device of devices) {
    const state = states.get(device.id);
    lists[state && countsAs(state, 'alarm') ? 'alarm' : (state?.status ?? 'offline')].push(device);
  }
  return ([] as DeviceProfile[]).concat(...STATUSES.map((status) => lists[status]));
}

/** Takes devices sorted by name, which is then the order among equals. */
export function orderDevices(byName: DeviceProfile[], order: DeviceOrder, estate: Surroundings): DeviceProfile[] {
  if (order === 'name') return byName;
  if (order === 'worst') return byStatus(byName, estate);
  const rankOf = rankingFor(order, estate);
  return byName
    .map((device) => ({ device, rank: rankOf(device) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ device }) => device);
}
