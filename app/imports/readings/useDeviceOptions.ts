import { useMemo } from 'react';

import type { Option } from '@/components/ui/Choices';
import { useEstate, useListing } from '@/hooks/useEstate';

/** The organisation's own devices, after one other choice. */
export function useDeviceOptions(first: Option<string>): Option<string>[] {
  const { all } = useListing('devices');
  const { sites } = useEstate('sites');
  return useMemo(
    () => [
      first,
      ...all.flatMap(({ id, name, site_id: siteId }) => {
        const site = sites.get(siteId);
        return site?.shared_by ? [] : { value: id, label: name, detail: site?.name };
      }),
    ],
    [all, sites, first],
  );
}
