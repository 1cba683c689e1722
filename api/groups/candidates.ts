import { chunk } from 'es-toolkit';
import { sql } from 'kysely';

import { loadStates, parseChannels } from '@/api/fleet/load';
import { DEVICES_READ_AT_ONCE, devicesIn, visibleDeviceIds } from '@/api/fleet/select';
import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { type Scope } from '@/api/platform/scope';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { filterTest, membershipTest, type FilteredDevice } from '@/domain/groups/filter';
import type { DeviceFilter, Group } from '@/domain/groups/schemas';
import type { Site } from '@/domain/sites/schemas';

/** A device with all that a filter asks of it, apart from its status. */
export interface Candidate {
  device: FilteredDevice & Pick<DeviceProfile, 'name' | 'archived'>;
  site: Pick<Site, 'id' | 'use' | 'project_id' | 'shared_by'>;
}

/** Channels are most of a device's bytes, so a caller that will not look at them can leave them empty. */
export async function loadCandidates(
  db: Db,
  scope: Scope,
  deviceIds?: string[],
  withChannels = true,
): Promise<Candidate[]> {
  const rows = await devicesIn(db, scope)
    .innerJoin('sites', 'sites.id', 'site_id')
    .leftJoin('orgs', (owner) => owner.onRef('orgs.id', '=', 'sites.org_id').on('sites.org_id', '!=', scope.org_id))
    .select([
      'devices.id',
      'devices.name',
      'site_id',
      'type',
      'tags',
      'archived',
      'use',
      'project_id',
      'orgs.name as owner',
    ])
    .select((withChannels ? sql<string>`channels` : sql.lit('[]')).as('channels'))
    .where(among('devices.id', deviceIds))
    .execute();
  return rows.map(({ id, name, site_id, type, tags, archived, channels, use, project_id, owner }) => ({
    device: {
      id,
      name,
      site_id,
      type,
      tags: JSON.parse(tags) as string[],
      archived: archived === 1,
      channels: parseChannels(channels),
    },
    site: { id: site_id, use, project_id, shared_by: owner },
  }));
}

/** Whether a device is a member, or would be if it had the status that the filter asks for. */
export function candidateTest({
  device_ids: picked,
  filter,
}: Pick<Group, 'device_ids' | 'filter'>): (candidate: Candidate) => boolean {
  const isMember = membershipTest({ device_ids: picked, filter: filter && { ...filter, statuses: [] } });
  return ({ device, site }) => isMember(device, site, { status: 'ok', alert_level: 'ok' });
}

async function withStatusOf(
  db: Db,
  scope: Scope,
  filter: DeviceFilter,
  possible: Candidate[],
  now: number,
): Promise<Candidate[]> {
  const states = await loadStates(
    db,
    scope,
    possible.map(({ device }) => device.id),
    now,
  );
  const stateById = new Map(states.map((state) => [state.id, state]));
  const passes = filterTest(filter);
  return possible.filter(({ device, site }) => {
    const state = stateById.get(device.id);
    return state && passes(device, site, state);
  });
}

/** The members at this moment, without archived devices. */
export async function presentMembers(
  db: Db,
  scope: Scope,
  group: Group,
  now: number,
  { withChannels = false } = {},
): Promise<Candidate[]> {
  const { filter } = group;
  const ids = filter ? await visibleDeviceIds(db, scope) : group.device_ids;
  const mayBeMember = candidateTest(group);
  const members: Candidate[] = [];
  for (const part of chunk(ids, DEVICES_READ_AT_ONCE)) {
    const candidates = await loadCandidates(db, scope, part, withChannels || !!filter?.quantities?.length);
    const possible = candidates.filter(({ device }) => !device.archived).filter(mayBeMember);
    members.push(...(filter?.statuses?.length ? await withStatusOf(db, scope, filter, possible, now) : possible));
  }
  return members;
}
