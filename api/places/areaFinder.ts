import { uniq } from 'es-toolkit';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { mapInTurns } from '@/api/platform/mapInTurns';
import { found, type Scope } from '@/api/platform/scope';
import type { MeasuredDevice } from '@/domain/devices/measured';
import { areaFinder } from '@/domain/sites/geometry';

import { selectAreas, toArea } from './load';

type PlacedDevice = Pick<MeasuredDevice, 'id' | 'site_id' | 'position'>;

/** The id of the area that each device stands in, or null, by the device's id. */
export async function findAreasOf(db: Db, scope: Scope, devices: PlacedDevice[]): Promise<Map<string, string | null>> {
  const siteIds = uniq(devices.map((device) => device.site_id));
  const rows = await selectAreas(db, scope).where(among('site_id', siteIds)).execute();
  const areaAt = areaFinder(await mapInTurns(rows, toArea));
  const areaIdOf = (device: PlacedDevice): string | null =>
    areaAt(device.position, (area) => area.site_id === device.site_id)?.id ?? null;
  return new Map(await mapInTurns(devices, (device) => [device.id, areaIdOf(device)]));
}

export async function devicesInArea<Device extends PlacedDevice>(
  db: Db,
  scope: Scope,
  devices: Device[],
  areaId: string,
): Promise<Device[]> {
  const areaIds = await findAreasOf(db, scope, devices);
  return devices.filter((device) => areaIds.get(device.id) === areaId);
}

/** Refuses an `area_id` that is not one of the site's. */
export async function requireAreaOf(db: Db, siteId: string, areaId: string | undefined): Promise<void> {
  if (!areaId) return;
  const area = db.selectFrom('areas').select('id').where('id', '=', areaId).where('site_id', '=', siteId);
  found(await area.executeTakeFirst(), 'area', 'area_id');
}
