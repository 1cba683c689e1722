import { minBy } from 'es-toolkit';

import type { Position } from '@/domain/devices/view';
import { metresBetween } from '@/domain/sites/distances';
import { areaFinder } from '@/domain/sites/geometry';
import type { Site } from '@/domain/sites/schemas';

import { replica } from '../estate/replica';
import { rollups } from '../estate/rollups';

/** Outside every area, a place is another site's when it is this close to it, and this many times nearer. */
const NEAR_M = 5000;
const CLEARLY_NEARER = 3;

export interface Surroundings {
  /** The site whose ground this is, when that is not the one asked about. */
  otherSite: Site | undefined;
  /** From the site's centre or its nearest device. 0 within one of its areas. */
  metresFromSite: number;
}

/** Where a place lies in relation to a site. `deviceId` is the device being put there, which is left out. */
export function surroundingsOf(position: Position, site: Site, deviceId?: string): Surroundings {
  const { sites, areas } = replica.maps;
  const areaAt = areaFinder([...areas.values()]);
  if (areaAt(position, (area) => area.site_id === site.id)) return { otherSite: undefined, metresFromSite: 0 };

  const metresTo = (place: Position): number => metresBetween(position, place);
  const neighbours = [...rollups.site(site.id).members].filter(({ device }) => device.id !== deviceId);
  const metresFromSite = metresTo(minBy([site, ...neighbours], metresTo));
  const area = areaAt(position);
  if (area) return { otherSite: sites.get(area.site_id), metresFromSite };

  const nearest = minBy([...sites.values()], metresTo);
  const isClearlyOther = nearest && metresTo(nearest) < Math.min(NEAR_M, metresFromSite / CLEARLY_NEARER);
  return { otherSite: isClearlyOther ? nearest : undefined, metresFromSite };
}
