import { useMemo } from 'react';

import { sortByName } from '@/domain/search';
import { useEstate } from '@/hooks/useEstate';

import type { Option } from '../ui/Choices';

export function useOwnSiteOptions(): Option<string>[] {
  const estate = useEstate('sites');
  return useMemo(() => {
    const own = [...estate.sites.values()].filter(({ shared_by }) => !shared_by);
    return sortByName(own).map(({ id, name, location_label }) => ({ value: id, label: name, detail: location_label }));
  }, [estate]);
}
