import { useMemo, useState } from 'react';

import { getWeather, MAX_WEATHER_SITES, stationWeather, type Weather } from '@/domain/map/weather';
import { MINUTE, SECOND } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { useRollups } from '@/hooks/useRollups';
import { useValuesOnScreen } from '@/hooks/useValuesOnScreen';

/** Stations are read from the live estate. The server is asked only about the sites that have no fresh one. */
export function useWeather(siteIds: readonly string[]): Weather[] {
  const estate = useRollups();
  const now = useNow(5 * SECOND);
  const stationsBySite = useMemo(
    () => siteIds.map((id) => estate.rollups.site(id).devices.filter(({ type }) => type === 'weather_station')),
    [siteIds, estate],
  );
  useValuesOnScreen(useMemo(() => stationsBySite.flat(), [stationsBySite]));
  const measured = useMemo(
    () =>
      stationsBySite.map((stations) => {
        const reporters = stations.map((device) => ({ device, state: estate.states.get(device.id) }));
        return stationWeather(reporters, now);
      }),
    [stationsBySite, estate, now],
  );

  const others = siteIds
    .filter((_id, index) => !measured[index])
    .slice(0, MAX_WEATHER_SITES)
    .sort()
    .join();
  const [pending, setPending] = useState(false);
  const { data } = useRead(getWeather, others ? { query: { site_ids: others } } : null, {
    cache: siteIds.length === 1 ? 'site-weather' : 'map-weather',
    everyMs: pending ? 3 * SECOND : 10 * MINUTE,
  });
  if (data && data.pending !== pending) setPending(data.pending);

  const reported = data?.items.filter(
    (weather) => others.includes(weather.site_id) && Date.parse(weather.fresh_until) >= now,
  );
  return [...measured.filter((weather) => weather !== undefined), ...(reported ?? [])];
}
