import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet } from 'react-native';

import { MapCanvas, type MapCanvasProps, type MapHandle } from '@/components/map/MapCanvas';
import type { PinStyle } from '@/components/map/pinStyle';
import { useEstateFeed } from '@/components/map/useEstateFeed';
import { useMapLayers } from '@/components/map/useMapLayers';
import type { Position } from '@/domain/devices/view';
import { filtersDevices, siteShownTest } from '@/domain/map/filters';
import { getTrail } from '@/domain/map/trail';
import { weatherLabel } from '@/domain/map/weather';
import { MINUTE } from '@/domain/time';
import { useEntity, useEstate } from '@/hooks/useEstate';
import { useOwnPosition } from '@/hooks/useOwnPosition';
import { useRead } from '@/hooks/useRead';
import { useIsLive, useUnits } from '@/hooks/useSession';
import type { MapTarget, WeatherLabel } from '@/map/protocol';
import { recallMap, rememberMap } from '@/store/map/memory';
import { shownTest, type StatusReader } from '@/store/map/overview';

import { loadDeferredScreens } from '../navigation/deferred';
import { useMapFilters } from './useMapFilters';
import { useWeather } from './useWeather';

const NO_SITES: string[] = [];

function useTrail(target: MapTarget | null | undefined): Position[] {
  const state = useEntity('states', target?.kind === 'device' ? target.id : null);
  const { data } = useRead(getTrail, state?.fix ? { params: { id: state.id } } : null, {
    cache: true,
    everyMs: MINUTE,
  });
  if (!data || !state?.fix) return [];
  return [...data.points.map(({ lat, lon }) => ({ lat, lon })), { lat: state.fix[0], lon: state.fix[1] }];
}

function useWeatherLabels(siteIds: string[]): Record<string, WeatherLabel> {
  const units = useUnits();
  return Object.fromEntries(
    useWeather(siteIds).map((weather) => [
      weather.site_id,
      { icon: weather.frost_risk ? 'snowflake' : 'thermometer', text: weatherLabel(weather, units) },
    ]),
  );
}

interface EstateMapProps extends Omit<MapCanvasProps, 'ref'> {
  map: RefObject<MapHandle | null>;
  pinStyle: PinStyle | undefined;
  /** Set during a replay, which shows nothing of the present. */
  past: StatusReader | undefined;
}

/** The organisation on the map, through the user's filters, opening where they left it. */
export function EstateMap({ map, pinStyle, past, ...canvas }: EstateMapProps): ReactNode {
  const filters = useMapFilters();
  const { uses, project_ids: projectIds } = filters;
  const source = useEstateFeed({
    siteFilter: useMemo(() => siteShownTest({ uses, project_ids: projectIds }), [uses, projectIds]),
    deviceFilter: useMemo(() => (filtersDevices(filters) ? shownTest(filters, past) : undefined), [filters, past]),
    pinStyle,
  });
  const [sitesInSight, setSitesInSight] = useState(NO_SITES);
  const ownPosition = useOwnPosition();
  const focused = useIsFocused();

  const [initialView] = useState(() => recallMap().camera);

  // An empty map has no view worth keeping, so it goes to its first site.
  const { sites, loaded } = useEstate('sites');
  const hasSites = sites.size > 0;
  const wasEmpty = useRef(false);
  useEffect(() => {
    // Behind an editor or an import, the map has neither its size nor yet all of the devices.
    if (!focused) return;
    if (wasEmpty.current && hasSites) map.current?.fit();
    wasEmpty.current = loaded && !hasSites;
  }, [loaded, hasSites, focused, map]);

  // Once the page has answered, the pins need no more of the connection. One that comes back is tried again.
  const drawn = loaded && sitesInSight !== NO_SITES;
  const isLive = useIsLive();
  useEffect(() => void (drawn && loadDeferredScreens()), [drawn, isLive]);

  return (
    <MapCanvas
      {...canvas}
      {...useMapLayers()}
      ref={map}
      source={source}
      initialView={initialView}
      live={past && false}
      weather={useWeatherLabels(past || !focused ? NO_SITES : sitesInSight)}
      trail={useTrail(past ? null : canvas.selected)}
      ownPosition={past ? null : ownPosition}
      onInSight={({ siteIds }) => setSitesInSight(siteIds)}
      onViewChange={(camera) => hasSites && rememberMap({ camera })}
      style={StyleSheet.absoluteFill}
    />
  );
}
