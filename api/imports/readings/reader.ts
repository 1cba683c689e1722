import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';

import { noop } from 'es-toolkit';

import type { Batch, ReadPlan } from '@/domain/loggers/batches';
import type { ReadingOptions } from '@/domain/loggers/calls';
import type { Survey } from '@/domain/loggers/survey';
import { MINUTE } from '@/domain/time';

import { badFile, threadPool } from '../threadPool';

const LONGEST_STEP = 5 * MINUTE;

export interface OpenRequest {
  /** Its bytes, or the descriptor of an open file. */
  file: Uint8Array | number;
  options: ReadingOptions;
  now: number;
}

export type FileSurvey = Survey & { sheets: string[]; sheet?: string; encoding?: string };
/** Once a file is open, each request is for the next batch. The first of those brings the plan. */
export type ReaderRequest = OpenRequest | { plan?: ReadPlan };
export type ReaderReply = { result: FileSurvey | Batch | undefined } | { refusal: string };

/** A file that has been gone through once, and whose readings can now be asked for. */
export interface LoggerFile {
  survey: FileSurvey;
  batches(plan: ReadPlan): AsyncIterable<Batch>;
}

export type WithLoggerFile = <Result>(
  request: OpenRequest,
  work: (file: LoggerFile) => Promise<Result>,
) => Promise<Result>;

async function ask<Result>(thread: Worker, request: ReaderRequest): Promise<Result> {
  thread.postMessage(request);
  const [reply] = (await once(thread, 'message', { signal: AbortSignal.timeout(LONGEST_STEP) })) as [ReaderReply];
  if ('refusal' in reply) throw badFile(reply.refusal);
  return reply.result as Result;
}

async function readOnThread<Result>(
  thread: Worker,
  request: OpenRequest,
  work: (file: LoggerFile) => Promise<Result>,
): Promise<Result> {
  let coming: Promise<Batch | undefined> | undefined;
  // The thread is only ever one batch ahead, so memory does not grow with the file.
  async function* batches(plan: ReadPlan): AsyncGenerator<Batch> {
    coming = ask(thread, { plan });
    for (let batch = await coming; batch; batch = await coming) {
      coming = ask(thread, {});
      coming.catch(noop);
      yield batch;
    }
  }
  try {
    return await work({ survey: await ask(thread, request), batches });
  } finally {
    await Promise.allSettled([coming]);
    thread.postMessage('close');
  }
}

export function loggerFileReader(mostInHand?: number): WithLoggerFile {
  const withThread = threadPool('loggerWorker', mostInHand);
  return (request, work) => withThread((thread) => readOnThread(thread, request, work));
}
