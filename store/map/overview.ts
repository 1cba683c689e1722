import type { DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { addToCounts, countsAs, countStatuses, type Standing, type StatusCounts } from '@/domain/devices/status';
import { inMaintenance } from '@/domain/devices/view';
import type { DeviceTest } from '@/domain/groups/filter';
import { deviceShownTest, filtersDevices, isFiltering, siteShownTest, type MapFilters } from '@/domain/map/filters';
import { problemsOf, worstFirst, type Problem } from '@/domain/map/problems';
import type { Site } from '@/domain/sites/schemas';
import type { MapTarget } from '@/map/protocol';

import { alertedDeviceIds, openAlertsOf } from '../estate/alertIndex';
import { replica } from '../estate/replica';
import { rollups, type Rollups } from '../estate/rollups';
import type { Counted } from '../estate/tally';

export const NOT_HEARD: Standing = { status: 'offline', alert_level: 'ok' };

/** How devices stand at one time: now, or in a frame of a replay. */
export interface StatusReader {
  /** Undefined for a device that had not begun to report. */
  standingOf(device: DeviceProfile, state: DeviceState | undefined): Standing | undefined;
  problemsOf(device: DeviceProfile, state: DeviceState | undefined, now: number): readonly Problem[];
}

const PRESENT: StatusReader = {
  standingOf: (_device, state) => state ?? NOT_HEARD,
  problemsOf: (device, state, now) => problemsOf(device, state, openAlertsOf(device.id), now),
};

function passesTest(filters: MapFilters): DeviceTest {
  return deviceShownTest(filters, filters.group_ids?.flatMap((id) => replica.maps.groups.get(id) ?? []) ?? []);
}

export function shownTest(
  filters: MapFilters,
  statusReader = PRESENT,
): (device: DeviceProfile, state: DeviceState | undefined, site?: Site) => boolean {
  const passes = passesTest(filters);
  return (device, state, site = replica.maps.sites.get(device.site_id)) => {
    const standing = statusReader.standingOf(device, state);
    return !device.archived && site !== undefined && standing !== undefined && passes(device, site, standing);
  };
}

export function hiddenByFilters({ kind, id }: MapTarget, filters: MapFilters): boolean {
  const { sites, devices, states } = replica.maps;
  const isShown = shownTest(filters);
  if (kind === 'device') {
    const device = devices.get(id);
    return device !== undefined && !device.archived && !isShown(device, states.get(id));
  }
  const site = sites.get(kind === 'site' ? id : (replica.maps[`${kind}s`].get(id)?.site_id ?? ''));
  if (!site) return false;
  if (!siteShownTest(filters)(site)) return true;
  return (
    filtersDevices(filters) && !rollups.site(site.id).devices.some((device) => isShown(device, states.get(device.id)))
  );
}

export interface Overview {
  /** The status filter is not applied, so that each chip says what choosing it would show. */
  counts: StatusCounts;
  /** Of the devices shown, worst first. */
  problems: Problem[];
  /** Those of `counts` that are not OK but in maintenance, and so have no problem listed. */
  inMaintenance: StatusCounts;
  shownDevices: number;
  troubledDevices: number;
  hiddenAlarms: number;
}

export function overviewOfDevices(
  devices: Iterable<Counted>,
  now: number,
  filters: MapFilters = {},
  statusReader = PRESENT,
): Overview {
  const { statuses = [], ...others } = filters;
  const isCounted = passesTest(others);
  const overview: Overview = {
    counts: countStatuses([]),
    problems: [],
    inMaintenance: countStatuses([]),
    shownDevices: 0,
    troubledDevices: 0,
    hiddenAlarms: 0,
  };
  for (const { device, site, state } of devices) {
    const standing = statusReader.standingOf(device, state);
    if (!standing) continue;
    const counted = isCounted(device, site, standing);
    if (counted) addToCounts(overview.counts, standing, 1);
    if (counted && statusReader === PRESENT && standing.status !== 'ok' && inMaintenance(device, now))
      addToCounts(overview.inMaintenance, standing, 1);
    if (counted && (statuses.length === 0 || statuses.some((status) => countsAs(standing, status)))) {
      const problems = statusReader.problemsOf(device, state, now);
      overview.shownDevices++;
      if (problems.length > 0) overview.troubledDevices++;
      for (const problem of problems) overview.problems.push(problem);
    } else if (countsAs(standing, 'alarm')) overview.hiddenAlarms++;
  }
  overview.problems.sort(worstFirst);
  return overview;
}

/** Most devices are OK and have no alert. Where no filter or replay could tell those apart, they are only counted. */
export function overviewOfEstate(
  { counted, unwell }: Rollups,
  now: number,
  filters: MapFilters,
  past?: StatusReader,
): Overview {
  if (past || isFiltering({ ...filters, statuses: [] })) return overviewOfDevices(counted.values(), now, filters, past);
  const alerted = [...alertedDeviceIds()].flatMap((id) => counted.get(id) ?? []);
  const overview = overviewOfDevices([...unwell, ...alerted.filter((entry) => !unwell.has(entry))], now, filters);
  const skipped = counted.size - overview.counts.total;
  if (!filters.statuses?.length || filters.statuses.includes('ok')) overview.shownDevices += skipped;
  overview.counts.ok += skipped;
  overview.counts.total = counted.size;
  return overview;
}
