import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type RefObject } from 'react';

import type { MapHandle } from '@/components/map/MapCanvas';
import type { ScreenParams } from '@/constants/screens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntity } from '@/hooks/useEstate';
import type { MapTarget } from '@/map/protocol';
import { rememberMap } from '@/store/map/memory';
import { revealOnMap } from '@/store/map/reveal';

export interface MapRoute {
  selected: MapTarget | null;
  /** The site of whatever was selected last, also once its sheet is closed. */
  lastSiteId: string | undefined;
  /** Opens a sheet, or with null closes it, and leaves the view where it is. */
  select(target: MapTarget | null): void;
  /** Selects something that is on the map, and flies there. */
  visit(target: MapTarget): void;
  /** The same for something that the filters may hide, as a link does. */
  show(target: MapTarget): void;
  /** Starts a new area or line on the site, or reshapes the one named. */
  draw(kind: 'area' | 'line', siteId: string, id?: string): void;
}

type Params = NonNullable<ScreenParams['Map']>;

function targetOf({
  deviceId,
  areaId,
  lineId,
  drawAreaIn,
  drawLineIn,
  siteId = drawAreaIn ?? drawLineIn,
}: Params = {}): MapTarget | null {
  if (deviceId) return { kind: 'device', id: deviceId };
  if (areaId) return { kind: 'area', id: areaId };
  if (lineId) return { kind: 'line', id: lineId };
  return siteId ? { kind: 'site', id: siteId } : null;
}

function paramsOf(target: MapTarget | null): Params {
  return target ? { [`${target.kind}Id`]: target.id } : {};
}

/** The selection lives in the route's parameters, so the address of an open sheet is a link to it. */
export function useMapRoute(params: Params | undefined, map: RefObject<MapHandle | null>): MapRoute {
  const navigation = useAppNavigation();
  const selected = useMemo(() => targetOf(params), [params]);
  const focused = useIsFocused();
  const entity = useEntity(`${selected?.kind ?? 'site'}s`, selected?.id);
  const siteId = entity && ('site_id' in entity ? entity.site_id : entity.id);
  const [lastSiteId, setLastSiteId] = useState(siteId);
  if (siteId && siteId !== lastSiteId) setLastSiteId(siteId);

  // A link can arrive before the thing that it names.
  const hasArrived = [entity, useEntity('groups', params?.groupId), useEntity('projects', params?.projectId)].some(
    Boolean,
  );
  const followed = useRef<{ params?: Params; holdStill?: boolean }>({});

  useEffect(() => {
    if (!focused || !hasArrived || followed.current.params === params) return;
    const { holdStill } = followed.current;
    followed.current = { params };
    if (holdStill) return;
    if (selected) {
      revealOnMap(selected);
      return map.current?.flyTo(selected);
    }
    const { groupId, projectId } = params ?? {};
    rememberMap({ filters: { group_ids: groupId ? [groupId] : [], project_ids: projectId ? [projectId] : [] } });
    map.current?.fit();
    navigation.replaceParams({});
  }, [params, selected, focused, hasArrived, map, navigation]);

  const open = useCallback(
    (next: Params, holdStill: boolean) => {
      followed.current.holdStill = holdStill;
      navigation.replaceParams(next);
    },
    [navigation],
  );
  return {
    selected,
    lastSiteId,
    select: useCallback((target) => open(paramsOf(target), target !== null), [open]),
    visit: (target) => (open(paramsOf(target), true), map.current?.flyTo(target)),
    show: useCallback((target) => open(paramsOf(target), false), [open]),
    draw(kind, siteId, id) {
      const site = kind === 'area' ? { drawAreaIn: siteId } : { drawLineIn: siteId };
      open({ ...site, ...paramsOf(id ? { kind, id } : null) }, !id);
    },
  };
}
