import { on } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import type { Worker } from 'node:worker_threads';

import type { DatabaseLocation } from '@/api/platform/database/open';
import { ApiError } from '@/api/platform/http/errors';
import type { Kind } from '@/domain/imports/fields';
import type { Interpretation } from '@/domain/imports/interpret';
import { MINUTE } from '@/domain/time';

import type { ImportJob } from './plan';
import type { PreparedImport } from './prepare';
import { threadPool } from './threadPool';

const LONGEST_READ = MINUTE;

export const FILE_READ = 'read';

export interface ThreadJob {
  bytes: Uint8Array;
  kind: Kind;
  job: Omit<ImportJob, 'file'>;
  /** Without a database that it can reach, the thread only reads the file. */
  location: DatabaseLocation | undefined;
}

type ThreadResult = PreparedImport | { file: Interpretation };
export type ThreadReply =
  ThreadResult | { refusal: Pick<ApiError, 'status' | 'code' | 'message' | 'details' | 'retryAfterS'> };

async function readOnThread(thread: Worker, job: ThreadJob): Promise<ThreadResult> {
  // Only reading is timed. What follows is bounded by the limits on rows, however slow the machine.
  const tooSlow = new AbortController();
  const timer = setTimeout(() => tooSlow.abort(), LONGEST_READ).unref();
  const messages = on(thread, 'message', { signal: tooSlow.signal }) as AsyncIterable<[ThreadReply | typeof FILE_READ]>;
  thread.postMessage(job);
  for await (const [message] of messages) {
    clearTimeout(timer);
    if (message === FILE_READ) continue;
    if (!('refusal' in message)) return message;
    const { status, code, message: text, details, retryAfterS } = message.refusal;
    throw new ApiError(status, code, text, details, retryAfterS);
  }
  throw new Error('The import thread gave no answer');
}

export function fileReader(): (job: ThreadJob) => Promise<ThreadResult> {
  const withThread = threadPool('importWorker');
  return (job) => withThread((thread) => readOnThread(thread, job));
}
