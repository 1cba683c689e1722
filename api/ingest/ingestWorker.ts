import { parentPort, workerData } from 'node:worker_threads';

import { rememberStatesFromNow } from '@/api/fleet/monitor/lockedStates';
import type { DatabaseLocation } from '@/api/platform/database/open';
import { openThreadWriter, type ThreadWriter } from '@/api/platform/database/threadWriter';
import type { Committed, Moment } from '@/api/platform/database/types';

import { flattenOutcomes, restoreMessages } from './crossing';
import { ingest } from './pipeline';

export interface IngestRequest {
  moment: Moment;
  messages: unknown[];
}

/** An error loses its `code` between threads. */
export type IngestReply = Committed<unknown[]> | { error: Error; code: string | undefined };

function answer(writer: ThreadWriter, { moment, messages }: IngestRequest): Promise<IngestReply> {
  return writer
    .write(moment, (tx) => ingest(tx, restoreMessages(messages)).then(flattenOutcomes))
    .catch((error: NodeJS.ErrnoException) => {
      rememberStatesFromNow();
      return { error, code: error.code };
    });
}

rememberStatesFromNow();
void openThreadWriter(workerData as DatabaseLocation).then((writer) => {
  parentPort?.on('message', (request: IngestRequest | 'close') => {
    if (request === 'close') void writer.close().finally(() => parentPort?.close());
    else void answer(writer, request).then((reply) => parentPort?.postMessage(reply));
  });
  parentPort?.postMessage('ready');
});
