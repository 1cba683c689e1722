import { useMemo, useSyncExternalStore } from 'react';

import type { StatusCounts } from '@/domain/devices/status';
import { replica, type EstateMaps } from '@/store/estate/replica';
import { rollups, type Rollups } from '@/store/estate/rollups';

import { useFromEstate } from './useEstate';

export type RollupKind = 'site' | 'area' | 'project' | 'group';

/** The live status counts of one thing, without drawing the screen around it again. */
export function useCounts(kind: RollupKind, id: string): StatusCounts {
  return useSyncExternalStore(replica.subscribe, () => rollups[kind](id).counts);
}

export type CountedEstate = EstateMaps & { rollups: Rollups };

/** The estate with its roll-ups, as a new object when anything but a value has changed. */
export function useRollups(): CountedEstate {
  const revision = useFromEstate(() => rollups.revision);
  return useMemo(() => ({ ...replica.maps, rollups, revision }), [revision]);
}
