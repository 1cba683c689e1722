import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, type Scope } from '@/api/platform/scope';
import type { MeasuredDevice } from '@/domain/devices/measured';
import { areaFinder } from '@/domain/sites/geometry';

import { selectAreas, toArea } from './load';

/** Builds the search for the area that a device of these sites stands in. */
export async function loadAreaFinder(
  db: Db,
  scope: Scope,
  siteIds: string[],
): Promise<(device: Pick<MeasuredDevice, 'site_id' | 'position'>) => string | null> {
  const areaAt = areaFinder((await selectAreas(db, scope).where(among('site_id', siteIds)).execute()).map(toArea));
  return (device) => areaAt(device.position, (area) => area.site_id === device.site_id)?.id ?? null;
}

/** Refuses an `area_id` that is not one of the site's. */
export async function requireAreaOf(db: Db, siteId: string, areaId: string | undefined): Promise<void> {
  if (!areaId) return;
  const area = db.selectFrom('areas').select('id').where('id', '=', areaId).where('site_id', '=', siteId);
  found(await area.executeTakeFirst(), 'area', 'area_id');
}
