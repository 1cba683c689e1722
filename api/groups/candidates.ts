import { loadProfiles, loadStates } from '@/api/devices/load';
import type { Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import { loadSites } from '@/api/sites/load';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { filterTest, membershipTest } from '@/domain/groups/filter';
import type { Group } from '@/domain/groups/schemas';
import type { Site } from '@/domain/sites/schemas';

/** A device with all that a filter asks of it, apart from its status. */
export interface Candidate {
  device: DeviceProfile;
  site: Site;
}

export async function loadCandidates(db: Db, scope: Scope, deviceIds?: string[]): Promise<Candidate[]> {
  const devices = await loadProfiles(db, scope, deviceIds);
  const sites = await loadSites(db, scope, [...new Set(devices.map((device) => device.site_id))]);
  const siteById = new Map(sites.map((site) => [site.id, site]));
  return devices.flatMap((device) => {
    const site = siteById.get(device.site_id);
    return site ? [{ device, site }] : [];
  });
}

/** Whether a device is a member, or would be if it had the status that the filter asks for. */
export function candidateTest({
  device_ids: picked,
  filter,
}: Pick<Group, 'device_ids' | 'filter'>): (candidate: Candidate) => boolean {
  const isMember = membershipTest({ device_ids: picked, filter: filter && { ...filter, statuses: [] } });
  return ({ device, site }) => isMember(device, site, { status: 'ok', alert_level: 'ok' });
}

/** The members at this moment, without archived devices. */
export async function presentMembers(db: Db, scope: Scope, group: Group, now: number): Promise<Candidate[]> {
  const candidates = await loadCandidates(db, scope, group.filter ? undefined : group.device_ids);
  const possible = candidates.filter(({ device }) => !device.archived).filter(candidateTest(group));
  if (!group.filter?.statuses?.length) return possible;
  const states = await loadStates(
    db,
    scope,
    possible.map(({ device }) => device.id),
    now,
  );
  const stateById = new Map(states.map((state) => [state.id, state]));
  const passes = filterTest(group.filter);
  return possible.filter(({ device, site }) => {
    const state = stateById.get(device.id);
    return state && passes(device, site, state);
  });
}
