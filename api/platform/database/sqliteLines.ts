import { once } from 'node:events';

import { startThread } from '../threads';
import { SqliteConnection } from './sqliteConnection';
import type { SqliteOptions, SqliteReply, SqliteRequest } from './sqliteProtocol';

/** The way to one SQLite connection. Replies come in the order of the requests. */
export interface Line {
  send(request: SqliteRequest): void;
  close(): Promise<unknown>;
}

export type OpenLine = (onReply: (reply: SqliteReply) => void) => Line;

/** No query or fsync on such a connection holds up the sockets. */
export function onOwnThread(options: SqliteOptions): OpenLine {
  return (onReply) => {
    const thread = startThread('sqliteWorker', {
      workerData: options,
      resourceLimits: { maxYoungGenerationSizeMb: 3 },
    }).on('message', onReply);
    return {
      send: (request) => thread.postMessage(request),
      close() {
        thread.postMessage('close');
        return once(thread, 'exit');
      },
    };
  };
}

/** Finding a few rows by their key takes less time than waking another thread. */
export function onThisThread(options: SqliteOptions): OpenLine {
  return (onReply) => {
    const connection = new SqliteConnection(options);
    return {
      send: (request) => onReply(connection.answer(request)),
      close: async () => connection.close(),
    };
  };
}
