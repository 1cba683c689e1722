import { on } from 'node:events';
import { join } from 'node:path';
import { clearTimeout, setTimeout } from 'node:timers';
import type { Worker } from 'node:worker_threads';

import { Semaphore } from 'es-toolkit';

import type { DatabaseLocation } from '@/api/platform/database/open';
import { ApiError, unavailable } from '@/api/platform/http/errors';
import { startThread } from '@/api/platform/threads';
import type { Kind } from '@/domain/imports/fields';
import type { Interpretation } from '@/domain/imports/interpret';
import { MINUTE } from '@/domain/time';

import type { ImportJob } from './plan';
import type { WorkedOutImport } from './workOut';

const READ_AT_ONCE = 2;
const MOST_IN_HAND = 10;
const HEAP_MB = 1024;
const LONGEST_READ = MINUTE;
const LONGEST_REST = MINUTE;

export const FILE_READ = 'read';

export interface ThreadJob {
  bytes: Uint8Array;
  kind: Kind;
  job: Omit<ImportJob, 'file'>;
  /** Without a database that it can reach, the thread only reads the file. */
  location: DatabaseLocation | undefined;
}

type ThreadResult = WorkedOutImport | { file: Interpretation };
export type ThreadReply =
  ThreadResult | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details' | 'retryAfterS'> };

export function badFile(message: string): ApiError {
  return new ApiError(400, 'bad_file', message, [{ field: 'file', message }]);
}

/** A preview is soon followed by another or by the import, so a thread waits a while before it frees its memory. */
const resting = new Map<Worker, NodeJS.Timeout>();

function takeThread(): Worker {
  for (const [thread, timer] of resting) {
    clearTimeout(timer);
    resting.delete(thread);
    return thread;
  }
  return startThread(join(__dirname, 'importWorker'), { resourceLimits: { maxOldGenerationSizeMb: HEAP_MB } });
}

function rest(thread: Worker): void {
  thread.unref();
  resting.set(thread, setTimeout(() => resting.delete(thread) && void thread.terminate(), LONGEST_REST).unref());
}

async function readOnThread(job: ThreadJob): Promise<ThreadReply> {
  const thread = takeThread();
  // Only reading is timed. What follows is bounded by the limits on rows, however slow the machine.
  const tooSlow = new AbortController();
  const timer = setTimeout(() => tooSlow.abort(), LONGEST_READ).unref();
  try {
    const messages = on(thread, 'message', { signal: tooSlow.signal }) as AsyncIterable<
      [ThreadReply | typeof FILE_READ]
    >;
    thread.postMessage(job);
    for await (const [message] of messages) {
      clearTimeout(timer);
      if (message === FILE_READ) continue;
      rest(thread);
      return message;
    }
    throw new Error('The import thread gave no answer');
  } catch (error) {
    void thread.terminate();
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ABORT_ERR') return { refusal: badFile('The file took over a minute to read. Split or simplify it.') };
    if (code === 'ERR_WORKER_OUT_OF_MEMORY')
      return { refusal: badFile('The file takes too much memory to read. Split or simplify it.') };
    throw error;
  }
}

/** Files are read and matched on threads with limits of their own, so that none can stall ingest or end the server. */
export function fileReader(): (job: ThreadJob) => Promise<ThreadResult> {
  const turns = new Semaphore(READ_AT_ONCE);
  let inHand = 0;
  return async (job) => {
    if (inHand >= MOST_IN_HAND) throw unavailable('The server is busy with other imports. Try again shortly.');
    inHand++;
    await turns.acquire();
    try {
      const reply = await readOnThread(job);
      if (!('refusal' in reply)) return reply;
      const { status, code, message, details, retryAfterS } = reply.refusal;
      throw new ApiError(status, code, message, details, retryAfterS);
    } finally {
      inHand--;
      turns.release();
    }
  };
}
