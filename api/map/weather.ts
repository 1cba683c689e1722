import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from 'es-toolkit';

import { PROFILE_COLUMNS, toProfile, toState } from '@/api/fleet/load';
import { devicesIn } from '@/api/fleet/select';
import { loadSites } from '@/api/places/load';
import type { Db } from '@/api/platform/database/types';
import { route, type Route } from '@/api/platform/http/route';
import { type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { getWeather, isFrostRisk, stationWeather, type Weather } from '@/domain/map/weather';
import type { Site } from '@/domain/sites/schemas';
import { HOUR, toIso } from '@/domain/time';

import { WeatherCache } from './weatherCache';

/** How long an answer waits for the source before it goes out with what is known. */
const PATIENCE_MS = 250;
const REPORT_FRESH_FOR = 3 * HOUR;

async function weatherFromStations(db: Db, scope: Scope, siteIds: string[], now: number): Promise<Weather[]> {
  const rows = await devicesIn(db, scope)
    .innerJoin('device_states', 'device_id', 'id')
    .select([...PROFILE_COLUMNS, 'version', 'state'])
    .where('site_id', 'in', siteIds)
    .where('type', '=', 'weather_station')
    .execute();
  const stations = rows.map((row) => ({ device: toProfile(row), state: toState(row, now) }));
  return Object.values(groupBy(stations, ({ device }) => device.site_id)).flatMap(
    (ofSite) => stationWeather(ofSite, now) ?? [],
  );
}

function weatherFromSource(cache: WeatherCache, site: Site, now: number): Weather[] {
  const report = cache.reportAt(site);
  if (!report || report.observedAt + REPORT_FRESH_FOR < now) return [];
  return [
    {
      site_id: site.id,
      temperature_c: report.temperatureC,
      wind_kmh: report.windKmh ?? null,
      low_c: report.lowC ?? null,
      frost_risk: isFrostRisk(report.temperatureC, report.lowC),
      source: cache.source.name,
      station_id: null,
      observed_at: toIso(report.observedAt),
      fresh_until: toIso(report.observedAt + REPORT_FRESH_FOR),
    },
  ];
}

export function weatherRoute(services: Services): Route {
  const { adapters, now } = services;
  const cache = adapters.weather && new WeatherCache(adapters.weather, services);
  return route(getWeather, async ({ db, scope, query }) => {
    const measured = await weatherFromStations(db, scope, query.site_ids, now());
    if (!cache) return { items: measured, pending: false };
    const withoutStation = query.site_ids.filter((id) => !measured.some((weather) => weather.site_id === id));
    const sites = await loadSites(db, scope, withoutStation);
    await Promise.race([Promise.all(sites.map((site) => cache.refresh(site))), sleep(PATIENCE_MS)]);
    return {
      items: measured.concat(sites.flatMap((site) => weatherFromSource(cache, site, now()))),
      pending: sites.some((site) => cache.isDue(site)),
    };
  });
}
