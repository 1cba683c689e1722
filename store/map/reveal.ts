import type { MapTarget } from '@/map/protocol';

import { replica } from '../estate/replica';
import { store } from '../index';
import { toastShown } from '../toasts/slice';
import { recallMap, rememberMap } from './memory';
import { hiddenByFilters } from './overview';

/** Clears the map's filters if they would hide something that the user has just added or asked for. */
export function revealOnMap(target: MapTarget): void {
  // A new device reaches the replica just after the server's answer.
  const hasArrived = (): boolean => replica.maps[`${target.kind}s`].has(target.id);
  if (!hasArrived()) {
    const unsubscribe = replica.subscribe(() => {
      if (!hasArrived()) return;
      unsubscribe();
      revealOnMap(target);
    });
  }
  if (!hiddenByFilters(target, recallMap().filters)) return;
  rememberMap({ filters: {} });
  store.dispatch(toastShown(`Map filters cleared to show this ${target.kind}`));
}
