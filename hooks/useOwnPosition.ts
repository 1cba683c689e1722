import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';

import type { Position } from '@/domain/devices/view';
import { distanceAndDirection } from '@/domain/sites/distances';
import { watchIfAllowed, type Fix } from '@/store/platform/location';

import { useUnits } from './useSession';

const listeners = new Set<() => void>();
let latest: Fix | null = null;
let watch: ReturnType<typeof watchIfAllowed> | undefined;

function report(fix: Fix | null): void {
  latest = fix;
  listeners.forEach((listener) => listener());
}

/** One watch serves every listener, and ends with the last, to spare the battery. */
function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  // With location switched off there is simply no position to show.
  watch ??= watchIfAllowed(report).catch(() => undefined);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    void watch?.then((stop) => stop?.());
    watch = undefined;
    latest = null;
  };
}

const stayIdle = (): (() => void) => noop;

/** Where the user is, while the screen is in sight and if they have already allowed location. */
export function useOwnPosition(): Fix | null {
  return useSyncExternalStore(useIsFocused() ? subscribe : stayIdle, () => latest);
}

/** "11 km NE", when the user's own position is known. */
export function useDistanceTo(place: Position | undefined): string | undefined {
  const own = useOwnPosition();
  const units = useUnits();
  return own && place ? distanceAndDirection(own, place, units) : undefined;
}
