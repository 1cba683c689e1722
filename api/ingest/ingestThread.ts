import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';

import type { Logger } from 'pino';

import type { DatabaseLocation } from '@/api/platform/database/open';
import type { Committed, Moment } from '@/api/platform/database/types';
import { startThread } from '@/api/platform/threads';

import { flattenMessages, restoreOutcomes } from './crossing';
import type { IngestReply, IngestRequest } from './ingestWorker';
import type { InboundMessage, Outcome } from './pipeline';

/** Room for all that a commit makes, so that little of it is ever copied. */
const HEAP = { maxYoungGenerationSizeMb: 48 };

/** Runs the path of a reading beside the serving thread, with its own connection to the database. */
export class IngestThread {
  state: 'starting' | 'ready' | 'ended' = 'starting';
  private readonly thread: Worker;
  private readonly exited: Promise<unknown>;

  constructor(location: DatabaseLocation, log: Logger) {
    this.thread = startThread('ingestWorker', { workerData: location, resourceLimits: HEAP });
    this.exited = new Promise((resolve) => this.thread.once('exit', resolve));
    this.thread.once('message', () => {
      if (this.state === 'starting') this.state = 'ready';
    });
    this.thread.on('error', (err) => {
      this.state = 'ended';
      log.error({ err }, 'The thread that takes readings has failed');
    });
  }

  /** One at a time. */
  async ask(moment: Moment, inbound: InboundMessage[]): Promise<Committed<Outcome[]>> {
    if (this.state !== 'ready') throw new Error('The thread that takes readings has ended');
    this.thread.postMessage({ moment, messages: flattenMessages(inbound) } satisfies IngestRequest);
    const [reply] = (await once(this.thread, 'message')) as [IngestReply];
    if ('error' in reply) throw Object.assign(reply.error, { code: reply.code });
    return { result: restoreOutcomes(reply.result), changes: reply.changes };
  }

  /** Not while a request is under way. */
  async stop(): Promise<void> {
    this.state = 'ended';
    this.thread.postMessage('close');
    await this.exited;
  }
}
