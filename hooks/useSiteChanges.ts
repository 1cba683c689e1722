import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { MINUTE, SECOND } from '@/domain/time';
import { replica, type ReplicaChange } from '@/store/estate/replica';

const CHECK_EVERY = SECOND;
const SHORTEST_SPACING = 4 * SECOND;
/** Values go stale and days end without any change being announced. */
const LONGEST_SPACING = MINUTE;

function mayConcern(siteId: string, change: ReplicaChange): boolean {
  if (change === 'all' || change.devices || change.areas || change.sites?.includes(siteId)) return true;
  return change.states?.some((id) => replica.maps.devices.get(id)?.site_id === siteId) ?? false;
}

/** Keeps a read current while its screen is in sight: each minute, and sooner when something changes at its site. */
export function useSiteChanges(siteId: string | undefined, reload: () => void): void {
  const watch = useRef({ reload, reloadedAt: 0, changed: false });
  useEffect(() => {
    watch.current.reload = reload;
  });
  useEffect(() => {
    watch.current.reloadedAt = performance.now() - SHORTEST_SPACING;
    if (!siteId) return;
    return replica.subscribe((change) => {
      watch.current.changed ||= mayConcern(siteId, change);
    });
  }, [siteId]);
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        const { changed, reloadedAt } = watch.current;
        if (performance.now() - reloadedAt < (changed ? SHORTEST_SPACING : LONGEST_SPACING)) return;
        Object.assign(watch.current, { changed: false, reloadedAt: performance.now() }).reload();
      }, CHECK_EVERY);
      return () => clearInterval(timer);
    }, []),
  );
}
