import { parentPort, workerData } from 'node:worker_threads';

import { SqliteConnection } from './sqliteConnection';
import type { SqliteOptions, SqliteRequest } from './sqliteProtocol';

const connection = new SqliteConnection(workerData as SqliteOptions);

parentPort?.on('message', (request: SqliteRequest | 'close') => {
  if (request === 'close') {
    connection.close();
    parentPort?.close();
    return;
  }
  parentPort?.postMessage(connection.answer(request));
});
