import { groupBy, once } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Position } from '@/domain/devices/view';
import { isTimeZone } from '@/domain/time';

const CACHED_TILES = 100;
/** The world is cut as the library cuts it, into regions of fewer tiles than the cache holds. */
const REGIONS_ACROSS = 64;
const DEGREES_IN_AN_HOUR = 15;

type ZoneAt = (position: Position) => string;

/** The boundaries can be newer than Node's rules. A zone that it does not know yet gives way to the time at sea. */
function nauticalZone(lon: number): string {
  const hoursBehind = -Math.round(lon / DEGREES_IN_AN_HOUR);
  return `Etc/GMT${hoursBehind < 0 ? '-' : '+'}${Math.abs(hoursBehind)}`;
}

/** Loaded when a site is first placed, to spare the memory of a server that only takes readings. */
export const timeZoneFinder = once(async (): Promise<ZoneAt> => {
  const { find, setCache } = await import('geo-tz/all');
  setCache({ store: new LRUCache<string, object>({ max: CACHED_TILES }) });
  return ({ lat, lon }) => find(lat, lon).find(isTimeZone) ?? nauticalZone(lon);
});

function regionOf({ lat, lon }: Position): string {
  return `${Math.floor((lat / 180) * REGIONS_ACROSS)} ${Math.floor((lon / 360) * REGIONS_ACROSS)}`;
}

/** Looks these positions up beforehand, region by region, so that each tile of the boundaries is unpacked once. */
export async function timeZoneFinderFor(positions: Position[]): Promise<ZoneAt> {
  const zoneAt = await timeZoneFinder();
  const byRegion = Object.values(groupBy(positions, regionOf)).flat();
  const zones = new Map(byRegion.map((position) => [position, zoneAt(position)]));
  return (position) => zones.get(position) ?? zoneAt(position);
}

/** A zone that was chosen by hand stays. One that came from the position follows it. */
export function zoneAfterMove(site: Position & { timezone: string }, to: Position, zoneAt: ZoneAt): string {
  if (site.lat === to.lat && site.lon === to.lon) return site.timezone;
  return site.timezone === zoneAt(site) ? zoneAt(to) : site.timezone;
}
