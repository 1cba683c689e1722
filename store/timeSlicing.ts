import { delay } from 'es-toolkit';
import { AppState } from 'react-native';

const SLICE_MS = 6;

/**
 * Works through a generator's steps, and lets touches and drawing have their turn every few milliseconds. In the
 * background nobody waits and timers may stand still, so it does not pause there.
 */
export async function runInSlices(steps: Iterator<void>, signal?: AbortSignal): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  while (!signal?.aborted && !steps.next().done) {
    if (performance.now() < sliceEnd || AppState.currentState === 'background') continue;
    await delay(0);
    sliceEnd = performance.now() + SLICE_MS;
  }
}
