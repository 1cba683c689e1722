import { delay, isEqual, uniq } from 'es-toolkit';

import { MOST_WATCHED, type Watch } from '@/domain/live/protocol';
import { SECOND } from '@/domain/time';

import { replica } from '../estate/replica';
import { deviceIdsOnScreen } from './onScreen';
import type { CaughtUp, Replicator } from './replicator';
import type { LiveSocket } from './socket';

const SCREEN_CHECK_SPACING = SECOND;

interface Following extends CaughtUp {
  socket: LiveSocket;
  replicator: Replicator;
  signal: AbortSignal;
}

function urgentIds(recoveredIds: string[]): string[] {
  return uniq([...deviceIdsOnScreen(), ...recoveredIds.filter((id) => replica.awaitsState(id))]);
}

/** Fetches the values that were missed. Those on screen do not wait for their page. */
export async function loadMissedValues(following: Following): Promise<void> {
  const { socket, replicator, signal, hasAllValues, recoveredIds } = following;
  if (hasAllValues) return;
  const asked = new Set<string>();
  function askForUrgent(): void {
    const ids = urgentIds(recoveredIds)
      .filter((id) => replica.awaitsState(id) && !asked.has(id))
      .slice(0, MOST_WATCHED - asked.size);
    for (const id of ids) asked.add(id);
    if (ids.length > 0 && !signal.aborted) socket.watch(ids);
  }
  const timer = setInterval(askForUrgent, SCREEN_CHECK_SPACING);
  askForUrgent();
  await replicator.loadValues(signal).finally(() => clearInterval(timer));
}

/** In low-data mode, keeps the server told of what is on screen until the signal is aborted. */
export async function watchScreen({ socket, replicator, signal, recoveredIds }: Following): Promise<void> {
  let watched: Watch['device_ids'] = [];
  let loadingAll = new AbortController();
  signal.addEventListener('abort', () => loadingAll.abort());
  while (!signal.aborted) {
    const ids = urgentIds(recoveredIds);
    const wanted = ids.length > MOST_WATCHED ? 'all' : ids.sort();
    if (!isEqual(wanted, watched)) {
      watched = wanted;
      socket.watch(wanted);
      loadingAll.abort();
      loadingAll = new AbortController();
      if (wanted === 'all') replicator.loadValues(loadingAll.signal).catch(() => {});
    }
    await delay(SCREEN_CHECK_SPACING);
  }
}
