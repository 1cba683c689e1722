import { createContext, use, useMemo, type RefObject } from 'react';

import type { MapHandle } from '@/components/map/MapCanvas';
import { isFiltering, type MapFilters } from '@/domain/map/filters';
import { useEstate } from '@/hooks/useEstate';
import { useAppSelector } from '@/hooks/useStore';
import { rememberMap, selectMapMemory } from '@/store/map/memory';

import type { Replay } from './replay/useReplay';

interface Filtering {
  filters: MapFilters;
  /** Also moves the map to what passes them. */
  setFilters(filters: MapFilters): void;
}

export const FilteringContext = createContext<Filtering>({ filters: {}, setFilters() {} });

/**
 * The remembered filters, or a replay's own, which end with it. A group or project that has since gone is left out,
 * as it could not be unticked.
 */
export function useFiltering(map: RefObject<MapHandle | null>, replay: Replay | undefined): Filtering {
  const remembered = useAppSelector((state) => selectMapMemory(state).filters);
  const estate = useEstate('groups', 'projects');
  const chosen = replay?.filters ?? remembered;
  const changeReplay = replay?.change;
  return useMemo(
    () => ({
      filters: {
        ...chosen,
        group_ids: chosen.group_ids?.filter((id) => estate.groups.has(id)),
        project_ids: chosen.project_ids?.filter((id) => estate.projects.has(id)),
      },
      setFilters(filters) {
        (changeReplay ?? rememberMap)({ filters });
        if (isFiltering(filters)) map.current?.fit();
      },
    }),
    [chosen, estate, changeReplay, map],
  );
}

export function useMapFilters(): MapFilters {
  return use(FilteringContext).filters;
}

export function useSetMapFilters(): Filtering['setFilters'] {
  return use(FilteringContext).setFilters;
}
