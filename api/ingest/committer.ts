import { clamp, debounce, Mutex } from 'es-toolkit';

import { locationOf } from '@/api/platform/database/open';
import { canBeShared } from '@/api/platform/database/reader';
import type { Services } from '@/api/platform/services';
import { MINUTE, SECOND } from '@/domain/time';

import { IngestThread } from './ingestThread';
import { ingest, type InboundMessage, type Outcome } from './pipeline';

/** Commits stay above this weight, about 15 small messages, only while the serving thread is falling behind. */
const BUSY_WEIGHT = 500;
const COMMITS_AVERAGED = 20;
/** A burst, as after a restart, is over before a thread would help. */
const BUSY_BEFORE_STARTING = 3 * SECOND;
/** Bursts add up if they fill more than this share of the time. */
const BUSY_SHARE = 0.2;
const THREAD_LINGERS = MINUTE;

export interface Committer {
  /** `batch` is called once it is the commit's turn, to gather all that came meanwhile. */
  commit(batch: () => InboundMessage[]): Promise<Outcome[]>;
  noteWeight(weight: number): void;
  hasThread(): boolean;
  stop(): Promise<void>;
}

/**
 * Chooses where the path of a reading runs. While the server is busy, that is on a thread of its own, which leaves the
 * serving thread with only the sockets. At other times the thread is not worth its memory.
 */
export function createCommitter({ database, settings, log }: Services): Committer {
  const location = locationOf(settings);
  const turn = new Mutex();
  let thread: IngestThread | undefined;
  let mayStartThread = canBeShared(location);
  let usualWeight = 0;
  let busyFor = 0;
  let lastCommitAt = performance.now();

  async function stopThread(): Promise<void> {
    await turn.acquire();
    const stopping = thread?.stop();
    thread = undefined;
    usualWeight = 0;
    busyFor = 0;
    turn.release();
    await stopping;
  }
  const stopThreadLater = debounce(() => void stopThread(), THREAD_LINGERS);

  function noteWeight(weight: number): void {
    // One long backlog does not make a busy server.
    usualWeight += (Math.min(weight, 3 * BUSY_WEIGHT) - usualWeight) / COMMITS_AVERAGED;
    const elapsed = performance.now() - lastCommitAt;
    lastCommitAt += elapsed;
    const isBusy = usualWeight >= BUSY_WEIGHT && elapsed < SECOND;
    busyFor = clamp(busyFor + (isBusy ? elapsed : -BUSY_SHARE * elapsed), 0, 2 * BUSY_BEFORE_STARTING);
    if (busyFor < BUSY_BEFORE_STARTING || !mayStartThread) return;
    thread ??= new IngestThread(location, log);
    stopThreadLater();
  }

  function write(batch: () => InboundMessage[]): Promise<Outcome[]> {
    const own = thread;
    return own?.state === 'ready'
      ? database.lendTurn((moment) => own.ask(moment, batch()))
      : database.write((tx) => ingest(tx, batch()));
  }

  return {
    async commit(batch) {
      await turn.acquire();
      return write(batch).finally(() => turn.release());
    },
    noteWeight,
    hasThread: () => thread?.state === 'ready',
    stop() {
      mayStartThread = false;
      stopThreadLater.cancel();
      return stopThread();
    },
  };
}
