import { createSelector } from '@reduxjs/toolkit';
import { NavigationContext } from '@react-navigation/native';
import { throttle } from 'es-toolkit';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Alert } from '@/domain/alerts/schemas';
import type { EstateKind } from '@/domain/live/protocol';
import { openAlertsOf } from '@/store/estate/alertIndex';
import { directories, type ListedKind, type Listing } from '@/store/estate/directory';
import { replica, type Entity, type EstateMaps } from '@/store/estate/replica';
import { selectPendingWrites } from '@/store/selectors';

import { useAppSelector } from './useStore';
import { useValuesOnScreen } from './useValuesOnScreen';

/** Views over the whole estate work at most this often, however fast readings arrive. */
const REDRAW_SPACING_MS = 400;

/** Something worked out from the replica. A screen that is out of sight catches up when it is shown again. */
export function useFromEstate<Value>(select: () => Value): Value {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const spaced = throttle(() => navigation?.isFocused() !== false && onChange(), REDRAW_SPACING_MS);
      const stops = [
        replica.subscribe((change) => (change === 'all' ? onChange() : spaced())),
        navigation?.addListener('focus', onChange),
        spaced.cancel,
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, select);
}

/** Every site or device by name, ready to be searched. */
export function useListing<Kind extends ListedKind>(kind: Kind): Listing<Entity<Kind>> {
  return useFromEstate(() => directories[kind].listing);
}

/** The estate, as a new object whenever one of the named kinds has changed, so it can be a dependency of `useMemo`. */
export function useEstate<Kind extends EstateKind>(...kinds: Kind[]): Pick<EstateMaps, Kind> & { loaded: boolean } {
  const revision = useFromEstate(() => kinds.reduce((sum, kind) => sum + replica.revisions[kind], 0));
  return useMemo(() => ({ ...replica.maps, loaded: replica.loaded, revision }), [revision]);
}

/** One entity, kept current without drawing the screen around it again. */
export function useEntity<Kind extends EstateKind>(
  kind: Kind,
  id: string | null | undefined,
): Entity<Kind> | undefined {
  useValuesOnScreen(useMemo(() => (kind === 'states' && id ? [{ id }] : undefined), [kind, id]));
  return useSyncExternalStore(replica.subscribe, () => (id ? (replica.maps[kind].get(id) as Entity<Kind>) : undefined));
}

export function useEstateLoaded(): boolean {
  return useSyncExternalStore(replica.subscribe, () => replica.loaded);
}

const selectPendingIds = createSelector(
  [selectPendingWrites],
  (writes) => new Set(writes.flatMap(({ edits }) => edits.map(({ id }) => id))),
);

/** Whether a write that changes this entity has yet to reach the server. */
export function useIsPending(id: string): boolean {
  return useAppSelector((state) => selectPendingIds(state).has(id));
}

export function useOpenAlerts(deviceId: string): readonly Alert[] {
  return useSyncExternalStore(replica.subscribe, () => openAlertsOf(deviceId));
}
