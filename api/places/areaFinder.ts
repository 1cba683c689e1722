import { setImmediate as giveWay } from 'node:timers/promises';

import { chunk, uniq } from 'es-toolkit';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, type Scope } from '@/api/platform/scope';
import type { MeasuredDevice } from '@/domain/devices/measured';
import { areaFinder } from '@/domain/sites/geometry';

import { selectAreas, toArea } from './load';

/** Even in a boundary of 100,000 points, so many take a few milliseconds. */
const DEVICES_AT_A_TIME = 100;

/** Builds the search for the area that a device of these sites stands in. */
export async function loadAreaFinder(
  db: Db,
  scope: Scope,
  siteIds: string[],
): Promise<(device: Pick<MeasuredDevice, 'site_id' | 'position'>) => string | null> {
  const areaAt = areaFinder((await selectAreas(db, scope).where(among('site_id', siteIds)).execute()).map(toArea));
  return (device) => areaAt(device.position, (area) => area.site_id === device.site_id)?.id ?? null;
}

export async function devicesInArea<Device extends Pick<MeasuredDevice, 'site_id' | 'position'>>(
  db: Db,
  scope: Scope,
  devices: Device[],
  areaId: string,
): Promise<Device[]> {
  const areaOf = await loadAreaFinder(db, scope, uniq(devices.map((device) => device.site_id)));
  const inside: Device[] = [];
  for (const part of chunk(devices, DEVICES_AT_A_TIME)) {
    await giveWay();
    inside.push(...part.filter((device) => areaOf(device) === areaId));
  }
  return inside;
}

/** Refuses an `area_id` that is not one of the site's. */
export async function requireAreaOf(db: Db, siteId: string, areaId: string | undefined): Promise<void> {
  if (!areaId) return;
  const area = db.selectFrom('areas').select('id').where('id', '=', areaId).where('site_id', '=', siteId);
  found(await area.executeTakeFirst(), 'area', 'area_id');
}
