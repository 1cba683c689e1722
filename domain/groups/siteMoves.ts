import { union, without } from 'es-toolkit';

import type { Site } from '../sites/schemas';
import { filterTest, type FilteredDevice } from './filter';
import type { DeviceFilter, Group } from './schemas';

/** A filter that names a deleted site names instead the one that its devices went to, so that they keep its rules. */
export function filterAfterMove(filter: DeviceFilter, fromId: string, toId: string): DeviceFilter {
  if (!filter.site_ids?.includes(fromId)) return filter;
  return { ...filter, site_ids: union(without(filter.site_ids, fromId), [toId]) };
}

const ANY_STANDING = { status: 'ok', alert_level: 'ok' } as const;

/** The groups that lose devices of the deleted site, and those that gain devices of the site that takes them in. */
export function groupsChangedByMove(
  groups: Group[],
  devices: FilteredDevice[],
  from: Site,
  to: Site,
): { losing: Group[]; gaining: Group[] } {
  const moved = devices.filter((device) => device.site_id === from.id);
  const resident = devices.filter((device) => device.site_id === to.id);
  const losing: Group[] = [];
  const gaining: Group[] = [];
  for (const group of groups.filter(({ filter }) => filter)) {
    const filter = { ...group.filter, statuses: [] };
    const before = filterTest(filter);
    const after = filterTest(filterAfterMove(filter, from.id, to.id));
    const leaves = (device: FilteredDevice): boolean =>
      before(device, from, ANY_STANDING) && !after({ ...device, site_id: to.id }, to, ANY_STANDING);
    const joins = (device: FilteredDevice): boolean =>
      !before(device, to, ANY_STANDING) && after(device, to, ANY_STANDING);
    if (moved.some(leaves)) losing.push(group);
    if (resident.some(joins)) gaining.push(group);
  }
  return { losing, gaining };
}
