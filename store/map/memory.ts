import { store, type RootState } from '../index';
import { selectOwner } from '../selectors';
import { mapRemembered, NOTHING_REMEMBERED, type MapMemory } from './slice';

function ownerKey(state: RootState): string {
  return Object.values(selectOwner(state) ?? {}).join(' ');
}

export function selectMapMemory(state: RootState): MapMemory {
  return state.map.byOwner[ownerKey(state)] ?? NOTHING_REMEMBERED;
}

/** For use in a handler. Subscribing to the camera would draw the screen again after every pan. */
export function recallMap(): MapMemory {
  return selectMapMemory(store.getState());
}

export function rememberMap(changes: Partial<MapMemory>): void {
  const owner = ownerKey(store.getState());
  if (owner) store.dispatch(mapRemembered({ owner, changes }));
}
