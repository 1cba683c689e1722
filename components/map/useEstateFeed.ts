import { useEffect, useState } from 'react';

import { useUnits, useValuesAreCurrent } from '@/hooks/useSession';

import { EstateFeed, type FeedOptions } from './estateFeed';
import type { MapSource } from './source';

/**
 * The organisation's sites, areas and devices as a source for one `MapCanvas`. Changes reach the map without a render.
 * Every pin is looked at again when an option is a new object, so memoise them.
 */
export function useEstateFeed({ siteFilter, deviceFilter, pinStyle }: FeedOptions = {}): MapSource {
  const [feed] = useState(() => new EstateFeed());
  const units = useUnits();
  useEffect(
    () => feed.configure({ siteFilter, deviceFilter, pinStyle }, units),
    [feed, siteFilter, deviceFilter, pinStyle, units],
  );
  const valuesAreCurrent = useValuesAreCurrent();
  useEffect(() => feed.showAges(!valuesAreCurrent), [feed, valuesAreCurrent]);
  return feed;
}
