import { once } from 'node:events';
import { join } from 'node:path';
import type { Worker } from 'node:worker_threads';

import { Semaphore } from 'es-toolkit';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';

import { startThread } from '../threads';
import type { SqliteReply, SqliteRequest, SqliteWorkerOptions } from './sqliteProtocol';

export type SqliteQuery = CompiledQuery & Pick<SqliteRequest, 'rowWidth'>;

/** Not waiting for a few bulk inserts lets this thread prepare the next while SQLite works. */
const MOST_INSERTS_AHEAD = 3;

/** One SQLite connection on a thread of its own, so that no query or fsync holds up the sockets. */
class ThreadConnection implements DatabaseConnection {
  inTransaction = false;
  private insertsAhead = 0;
  private readonly worker: Worker;
  private readonly waiting: ((reply: SqliteReply) => void)[] = [];

  constructor(options: SqliteWorkerOptions) {
    this.worker = startThread(join(__dirname, 'sqliteWorker'), {
      workerData: options,
      resourceLimits: { maxYoungGenerationSizeMb: 6 },
    });
    this.worker.on('message', (reply: SqliteReply) => this.waiting.shift()?.(reply));
  }

  async executeQuery<Row>({ sql, parameters, rowWidth }: SqliteQuery): Promise<QueryResult<Row>> {
    const { inTransaction } = this;
    const silent = inTransaction && rowWidth !== undefined && this.insertsAhead < MOST_INSERTS_AHEAD;
    this.insertsAhead = silent ? this.insertsAhead + 1 : 0;
    this.worker.postMessage({ sql, parameters, rowWidth, inTransaction, silent } satisfies SqliteRequest);
    if (silent) return { rows: [] };
    const reply = await new Promise<SqliteReply>((resolve) => this.waiting.push(resolve));
    if ('error' in reply) throw Object.assign(new Error(reply.error.message), { code: reply.error.code });
    if ('changes' in reply) return { rows: [], numAffectedRows: BigInt(reply.changes) };
    const { columns } = reply;
    const rows = reply.rows.map((values) => {
      const row: Record<string, unknown> = {};
      for (let index = 0; index < columns.length; index++) row[columns[index]] = values[index];
      return row as Row;
    });
    return { rows };
  }

  begin(sql: string): void {
    this.worker.postMessage({ sql, parameters: [], inTransaction: false, silent: true } satisfies SqliteRequest);
    this.inTransaction = true;
  }

  streamQuery(): never {
    throw new Error('Read long results in pages, so that no connection is held meanwhile');
  }

  async close(): Promise<void> {
    this.worker.postMessage('close');
    await once(this.worker, 'exit');
  }
}

/** A pool whose threads start when first needed. The writer is a pool of one, which makes it a queue. */
export class SqliteThreadDriver implements Driver {
  private readonly idle: ThreadConnection[] = [];
  private readonly places: Semaphore;
  private closed = false;

  constructor(
    private readonly options: SqliteWorkerOptions,
    private readonly size: number,
  ) {
    this.places = new Semaphore(size);
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<ThreadConnection> {
    if (this.closed) throw new Error('The database is closed');
    await this.places.acquire();
    return this.idle.pop() ?? new ThreadConnection(this.options);
  }

  async releaseConnection(connection: ThreadConnection): Promise<void> {
    this.idle.push(connection);
    this.places.release();
  }

  async beginTransaction(connection: ThreadConnection): Promise<void> {
    connection.begin(this.options.readonly ? 'begin' : 'begin immediate');
  }

  async commitTransaction(connection: ThreadConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('commit'));
    connection.inTransaction = false;
  }

  async rollbackTransaction(connection: ThreadConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback')).finally(() => (connection.inTransaction = false));
  }

  async destroy(): Promise<void> {
    this.closed = true;
    for (let place = 0; place < this.size; place++) await this.places.acquire();
    await Promise.all(this.idle.splice(0).map((connection) => connection.close()));
  }
}
