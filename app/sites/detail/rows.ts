import { groupBy } from 'es-toolkit';

import type { Alert } from '@/domain/alerts/schemas';
import { byUrgency } from '@/domain/alerts/standing';
import { orderDevices } from '@/domain/devices/order';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { countOf } from '@/domain/measures/format';
import { searchTest, sortByName } from '@/domain/search';
import { worstFirst } from '@/domain/sites/listing';
import type { Activity, Area, Site } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';
import type { CountedEstate } from '@/hooks/useRollups';
import type { EstateMaps } from '@/store/estate/replica';

/** Everything under a site's tabs is one virtual list, so that the map above it scrolls away with it. */
export type SiteRow = { id: string } & (
  | { type: 'heading'; title: string; detail?: string }
  | { type: 'area'; area: Area }
  | { type: 'device'; device: DeviceProfile; first: boolean; last: boolean }
  | { type: 'alert'; alert: Alert; first: boolean }
  | { type: 'activity'; entry: Activity }
);

function cardOf(devices: DeviceProfile[] = []): SiteRow[] {
  return devices.map((device, index) => ({
    type: 'device',
    id: device.id,
    device,
    first: index === 0,
    last: index === devices.length - 1,
  }));
}

/** Devices under the area that they stand in, with the worst area, and the worst device in it, first. */
export function deviceRows(site: Site, byName: DeviceProfile[], search: string, estate: CountedEstate): SiteRow[] {
  const { rollups } = estate;
  const areas = sortByName(rollups.areasAt(site.id));
  const areaOf = new Map<DeviceProfile, Area>();
  for (const area of areas) for (const device of rollups.area(area.id).devices) areaOf.set(device, area);
  const matches = searchTest(search);
  const wordsOf = (area?: Area): string => (area ? `${area.name} ${area.purpose}` : '');
  const found = search
    ? byName.filter((device) => matches(`${device.name} ${device.tags.join(' ')} ${wordsOf(areaOf.get(device))}`))
    : byName;
  const ordered = orderDevices(found, 'worst', estate);
  if (areas.length === 0) return cardOf(ordered);

  const byArea: Partial<Record<string, DeviceProfile[]>> = groupBy(
    ordered,
    (device) => areaOf.get(device)?.id ?? site.id,
  );
  const sections = worstFirst(
    [...areas, undefined],
    (area) => (area ? rollups.area(area.id) : rollups.outsideAreas(site.id)).counts,
  );
  return sections.flatMap((area): SiteRow[] => {
    const devices = byArea[area?.id ?? site.id];
    if (area) return devices || matches(wordsOf(area)) ? [{ type: 'area', id: area.id, area }, ...cardOf(devices)] : [];
    const title = `In no ${USES[site.use].areaWord}`;
    return devices
      ? [{ type: 'heading', id: site.id, title, detail: countOf(devices.length, 'device') }, ...cardOf(devices)]
      : [];
  });
}

export function alertRows(
  site: Site,
  { alerts, devices }: Pick<EstateMaps, 'alerts' | 'devices'>,
  resolved: Alert[] = [],
): SiteRow[] {
  const current = [...alerts.values()]
    .filter((alert) => devices.get(alert.device_id)?.site_id === site.id)
    .sort(byUrgency);
  const rowOf = (alert: Alert): SiteRow => ({ type: 'alert', id: alert.id, alert, first: alert === current[0] });
  const past = resolved.filter(({ id }) => !alerts.has(id)).map(rowOf);
  const heading: SiteRow[] =
    past.length > 0
      ? [
          {
            type: 'heading',
            id: 'resolved',
            title: 'Recently resolved',
            detail: current.length === 0 ? 'All clear now' : undefined,
          },
        ]
      : [];
  return [...current.map(rowOf), ...heading, ...past];
}
