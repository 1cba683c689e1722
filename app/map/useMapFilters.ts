import { useMemo } from 'react';

import type { MapFilters } from '@/domain/map/filters';
import { useEstate } from '@/hooks/useEstate';
import { useAppSelector } from '@/hooks/useStore';
import { selectMapMemory } from '@/store/map/memory';

/** The remembered filters, less any group or project that has since gone, which could not be unticked. */
export function useMapFilters(): MapFilters {
  const filters = useAppSelector((state) => selectMapMemory(state).filters);
  const estate = useEstate('groups', 'projects');
  return useMemo(
    () => ({
      ...filters,
      group_ids: filters.group_ids?.filter((id) => estate.groups.has(id)),
      project_ids: filters.project_ids?.filter((id) => estate.projects.has(id)),
    }),
    [filters, estate],
  );
}
