import { useSyncExternalStore } from 'react';

import { SECOND } from '@/domain/time';
import { serverNow } from '@/store/server/clock';

const TICK = 5 * SECOND;

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) ticker = setInterval(() => listeners.forEach((notify) => notify()), TICK);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(ticker);
  };
}

/** The server's time, rounded down to `step`. It moves every few seconds, so that ages keep counting. */
export function useNow(step = SECOND): number {
  return useSyncExternalStore(subscribe, () => Math.floor(serverNow() / step) * step);
}
