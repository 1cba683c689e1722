import { clearInterval, setInterval } from 'node:timers';

import { SECOND } from '@/domain/time';

const LONGEST_GAP = 30 * SECOND;

export interface Continuity {
  /** Since when this process has been able to store readings without a break. */
  since(now: number): number;
  interrupt(): void;
  interruptions(): number;
  stop(): void;
}

/** Time that the process did not live through is a break too: the machine slept or froze, or its clock was stepped. */
export function watchContinuity(start: number): Continuity {
  let unbrokenSince: number | undefined = start;
  let interruptions = 0;
  let lastTickAt = Date.now();
  function tick(): void {
    if (Math.abs(Date.now() - lastTickAt) > LONGEST_GAP) unbrokenSince = undefined;
    lastTickAt = Date.now();
  }
  const timer = setInterval(tick, SECOND).unref();
  return {
    since(now) {
      tick();
      unbrokenSince = Math.min(unbrokenSince ?? now, now);
      return unbrokenSince;
    },
    interrupt() {
      unbrokenSince = undefined;
      interruptions++;
    },
    interruptions: () => interruptions,
    stop: () => clearInterval(timer),
  };
}
