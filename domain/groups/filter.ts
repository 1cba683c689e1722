import type { DeviceProfile } from '../devices/schemas';
import { countsAs, type Standing } from '../devices/status';
import type { Site } from '../sites/schemas';
import type { DeviceFilter, Group } from './schemas';

export type FilteredDevice = Pick<DeviceProfile, 'id' | 'site_id' | 'type' | 'tags' | 'channels'>;
export type DeviceTest = (
  device: FilteredDevice,
  site: Pick<Site, 'use' | 'project_id'>,
  standing: Standing,
) => boolean;

export function filterTest(filter: DeviceFilter): DeviceTest {
  const { types = [], uses = [], quantities = [], statuses = [] } = filter;
  const siteIds = new Set(filter.site_ids);
  const projectIds = new Set<string | null>(filter.project_ids);
  const tags = new Set(filter.tags?.map((tag) => tag.toLowerCase()));
  return (device, site, standing) =>
    (types.length === 0 || types.includes(device.type)) &&
    (siteIds.size === 0 || siteIds.has(device.site_id)) &&
    (projectIds.size === 0 || projectIds.has(site.project_id)) &&
    (uses.length === 0 || uses.includes(site.use)) &&
    (tags.size === 0 || device.tags.some((tag) => tags.has(tag.toLowerCase()))) &&
    (quantities.length === 0 || device.channels.some(({ quantity }) => quantity && quantities.includes(quantity))) &&
    (statuses.length === 0 || statuses.some((status) => countsAs(standing, status)));
}

export function membershipTest(group: Pick<Group, 'device_ids' | 'filter'>): DeviceTest {
  if (group.filter) return filterTest(group.filter);
  const picked = new Set(group.device_ids);
  return (device) => picked.has(device.id);
}
