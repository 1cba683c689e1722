import { createContext, use, useMemo, type ReactNode } from 'react';

import { SECOND } from '@/domain/time';
import { useEstate } from '@/hooks/useEstate';
import { useNow } from '@/hooks/useNow';
import { useRollups } from '@/hooks/useRollups';
import { overviewOfDevices, overviewOfEstate, type StatusReader, type Overview } from '@/store/map/overview';

import { useMapFilters } from './useMapFilters';

const NO_DEVICES = overviewOfDevices([], 0);
const OverviewContext = createContext(NO_DEVICES);

/** One pass over the estate serves the chips, the list and the notices. A new value alone does not cause one. */
export function OverviewProvider({
  statusReader,
  children,
}: {
  statusReader?: StatusReader;
  children: ReactNode;
}): ReactNode {
  const filters = useMapFilters();
  const estate = useRollups();
  const alerts = useEstate('alerts');
  const now = useNow(5 * SECOND);
  const overview = useMemo(
    () => (alerts.loaded ? overviewOfEstate(estate.rollups, now, filters, statusReader) : NO_DEVICES),
    [estate, alerts, now, filters, statusReader],
  );
  return <OverviewContext value={overview}>{children}</OverviewContext>;
}

export function useOverview(): Overview {
  return use(OverviewContext);
}
