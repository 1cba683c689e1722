import { setImmediate as giveWay } from 'node:timers/promises';

import { memoize, uniq } from 'es-toolkit';

import { findByExternalId } from '@/api/fleet/externalIds';
import { DEVICES_READ_AT_ONCE, devicesIn, visibleDeviceIds } from '@/api/fleet/select';
import { loadStoredDevices, requireOwned, type StoredDevice } from '@/api/fleet/store';
import type { Db } from '@/api/platform/database/types';
import { ownScope, type Scope } from '@/api/platform/scope';
import { nameKey, quoted } from '@/domain/imports/cells';
import { yearRoundOffset } from '@/domain/loggers/calendar';
import type { ReadingOptions } from '@/domain/loggers/calls';
import { placeSeries, type MappedSeries } from '@/domain/loggers/channels';
import type { StationZones } from '@/domain/loggers/clock';
import type { ReadPlan } from '@/domain/loggers/batches';
import type { Series, Station } from '@/domain/loggers/series';
import type { Survey } from '@/domain/loggers/survey';

/** A device that a file has readings for. */
export interface Target {
  device: StoredDevice;
  zones: StationZones;
  placed: MappedSeries[];
}

type Match = { deviceId: string } | { reason: string };

async function idsByName(db: Db, orgId: string, stations: Station[]): Promise<Map<string, string[]>> {
  const ids = new Map(stations.map(({ name }): [string, string[]] => [nameKey(name), []]));
  const devices = devicesIn(db, ownScope(orgId)).select(['id', 'name']).where('archived', '=', 0).orderBy('id');
  let page = await devices.limit(DEVICES_READ_AT_ONCE).execute();
  while (page.length > 0) {
    for (const { id, name } of page) ids.get(nameKey(name))?.push(id);
    page = await devices
      .where('id', '>', page[page.length - 1].id)
      .limit(DEVICES_READ_AT_ONCE)
      .execute();
  }
  return ids;
}

async function matchStations(
  db: Db,
  orgId: string,
  { stations, layout }: Survey,
  options: ReadingOptions,
): Promise<Match[]> {
  const { device_id: onlyId, stations: chosen = {} } = options;
  if (onlyId && stations.filter(({ name }) => name).length <= 1) return stations.map(() => ({ deviceId: onlyId }));
  if (layout.station === undefined) return stations.map(() => ({ reason: 'No column says which device it is of' }));

  const named = await idsByName(db, orgId, stations);
  const exported = new Set(
    await visibleDeviceIds(
      db,
      ownScope(orgId),
      stations.flatMap(({ deviceId }) => deviceId ?? []),
    ),
  );
  async function match({ name, deviceId }: Station): Promise<Match> {
    if (Object.hasOwn(chosen, name))
      return chosen[name] ? { deviceId: chosen[name] } : { reason: `${quoted(name)} was left out` };
    const labelled = name ? await findByExternalId(db, orgId, name) : [];
    const clues = [
      deviceId && exported.has(deviceId) ? [deviceId] : [],
      labelled.map(({ id }) => id),
      named.get(nameKey(name)) ?? [],
    ];
    const ids = clues.find(({ length }) => length > 0) ?? [];
    // Rows of several stations are never mixed into one device unasked.
    if (onlyId)
      return ids.includes(onlyId) ? { deviceId: onlyId } : { reason: `It is of another station, ${quoted(name)}` };
    if (ids.length === 1) return { deviceId: ids[0] };
    return {
      reason: `${ids.length > 1 ? 'Several devices have' : 'No device has'} the name or external id ${quoted(name)}`,
    };
  }
  const matches: Match[] = [];
  for (const station of stations) matches.push(await match(station));
  return matches;
}

/** For each station of a file its device, or why it has none. Stations that go to one device share their target. */
export async function findTargets(
  db: Db,
  scope: Scope,
  survey: Survey,
  options: ReadingOptions,
): Promise<(Target | string)[]> {
  const matches = await matchStations(db, scope.org_id, survey, options);
  const seriesByDevice = new Map(
    matches.flatMap((match): [string, Series[]][] => ('deviceId' in match ? [[match.deviceId, []]] : [])),
  );
  for (const series of survey.series) {
    const match = matches[series.station];
    if (!series.sample || !('deviceId' in match)) continue;
    const isSameDevice = survey.stations[series.station].deviceId === match.deviceId;
    seriesByDevice.get(match.deviceId)?.push(isSameDevice ? series : { ...series, slot: undefined });
  }
  await requireOwned(db, scope, 'device', [...seriesByDevice.keys()], 'stations');
  const devices = await loadStoredDevices(db, [...seriesByDevice.keys()]);
  const siteIds = uniq(devices.map((device) => device.site_id));
  const sites = await db.selectFrom('sites').select(['id', 'timezone']).where('id', 'in', siteIds).execute();
  const siteZones = new Map(sites.map(({ id, timezone }) => [id, timezone]));
  const loggerZone = memoize((site: string) => options.timezone ?? yearRoundOffset(survey.nightTimes, site) ?? site);

  const targets = new Map<string, Target>();
  for (const device of devices) {
    const site = siteZones.get(device.site_id) ?? 'UTC';
    const placed = placeSeries(seriesByDevice.get(device.id) ?? [], device, options.columns);
    targets.set(device.id, { device, zones: { site, logger: loggerZone(site) }, placed });
    await giveWay();
  }
  return matches.map((match) =>
    'reason' in match ? match.reason : (targets.get(match.deviceId) ?? 'Its device was deleted'),
  );
}

export function distinctTargets(targets: (Target | string)[]): Target[] {
  return uniq(targets.filter((target) => typeof target !== 'string'));
}

export function planOf(survey: Survey, targets: (Target | string)[]): Pick<ReadPlan, 'stations' | 'series'> {
  const series = survey.series.map((): ReadPlan['series'][number] => 'left_out');
  for (const {
    series: { index },
    field,
    leftOut,
  } of distinctTargets(targets).flatMap(({ placed }) => placed))
    if (!leftOut) series[index] = field.kind === 'amount' ? 'amount' : 'instant';
  return { series, stations: targets.map((target) => (typeof target === 'string' ? target : target.zones)) };
}
