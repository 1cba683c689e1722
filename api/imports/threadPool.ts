import { clearTimeout, setTimeout } from 'node:timers';
import type { Worker } from 'node:worker_threads';

import { memoize, Semaphore } from 'es-toolkit';

import { ApiError, unavailable } from '@/api/platform/http/errors';
import { startThread } from '@/api/platform/threads';
import { MINUTE } from '@/domain/time';

const READ_AT_ONCE = 2;
const HEAP_MB = 1024;
const LONGEST_REST = MINUTE;

export const BUSY = unavailable('The server is busy with other imports. Try again shortly.');

export function badFile(message: string): ApiError {
  return new ApiError(400, 'bad_file', message, [{ field: 'file', message }]);
}

/** A preview is soon followed by another or by the import, so a thread waits a while before it frees its memory. */
const restingThreads = memoize((_script: string) => new Map<Worker, NodeJS.Timeout>());

/** Lends a thread. After an `ApiError` it must be idle, as it is used again. */
export type WithThread = <Result>(work: (thread: Worker) => Promise<Result>) => Promise<Result>;

/** Files are read on threads with limits of their own, so that none can stall ingest or end the server. */
export function threadPool(script: string, mostInHand = 10): WithThread {
  const turns = new Semaphore(READ_AT_ONCE);
  const resting = restingThreads(script);
  let inHand = 0;

  function takeThread(): Worker {
    for (const [thread, timer] of resting) {
      clearTimeout(timer);
      resting.delete(thread);
      return thread;
    }
    return startThread(script, { resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } });
  }

  function rest(thread: Worker): void {
    thread.unref();
    resting.set(thread, setTimeout(() => resting.delete(thread) && void thread.terminate(), LONGEST_REST).unref());
  }

  const lend: WithThread = async (work) => {
    const thread = takeThread();
    try {
      const result = await work(thread);
      rest(thread);
      return result;
    } catch (error) {
      if (error instanceof ApiError) rest(thread);
      else void thread.terminate();
      const { code } = error as NodeJS.ErrnoException;
      if (code === 'ABORT_ERR') throw badFile('The file took too long to read. Split or simplify it.');
      if (code === 'ERR_WORKER_OUT_OF_MEMORY')
        throw badFile('The file takes too much memory to read. Split or simplify it.');
      throw error;
    }
  };

  return async (work) => {
    if (inHand >= mostInHand) throw BUSY;
    inHand++;
    await turns.acquire();
    try {
      return await lend(work);
    } finally {
      inHand--;
      turns.release();
    }
  };
}
