import * as z from 'zod';

import { idField } from '../fields';
import { filterTest, membershipTest, type DeviceTest } from '../groups/filter';
import { deviceFilterSchema, type Group } from '../groups/schemas';
import type { Site } from '../sites/schemas';

const chosenIds = z.array(idField).max(200, 'Choose at most 200');

/** A device is shown when it matches one value of every list that is not empty. */
export const mapFiltersSchema = deviceFilterSchema
  .pick({ statuses: true, types: true, uses: true })
  .extend({ group_ids: chosenIds, project_ids: chosenIds })
  .partial();
export type MapFilters = z.infer<typeof mapFiltersSchema>;

export function isFiltering(filters: MapFilters): boolean {
  return Object.values(filters).some((chosen) => chosen?.length);
}

/** `groups` are those that the filters name. */
export function deviceShownTest(filters: MapFilters, groups: Group[]): DeviceTest {
  const passes = filterTest(filters);
  const memberships = groups.map((group) => membershipTest(group));
  if (memberships.length === 0) return passes;
  return (device, site, standing) =>
    passes(device, site, standing) && memberships.some((isMember) => isMember(device, site, standing));
}

/** Only its use and its project leave a site out as a whole. */
export function siteShownTest({ uses = [], project_ids: projectIds = [] }: MapFilters): (site: Site) => boolean {
  return (site) =>
    (uses.length === 0 || uses.includes(site.use)) &&
    (projectIds.length === 0 || projectIds.some((id) => id === site.project_id));
}

export function filtersDevices({ statuses, types, group_ids }: MapFilters): boolean {
  return isFiltering({ statuses, types, group_ids });
}

type Known = Pick<ReadonlySet<string>, 'has'>;

/** What the filters chose by and is now all deleted. Without it they would let every device through. */
export function deletedChoice(
  filters: MapFilters,
  estate: { groups: Known; projects: Known },
): 'group' | 'project' | null {
  const allGone = (ids: string[] = [], known: Known): boolean => ids.length > 0 && !ids.some((id) => known.has(id));
  if (allGone(filters.group_ids, estate.groups)) return 'group';
  return allGone(filters.project_ids, estate.projects) ? 'project' : null;
}
