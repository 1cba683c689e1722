import { parentPort, workerData } from 'node:worker_threads';

import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

import { ROWS_MARK, type SqliteReply, type SqliteRequest, type SqliteWorkerOptions } from './sqliteProtocol';

const ROWS_PER_STATEMENT = [128, 8, 1];

let connection: Sqlite.Database | undefined;

/** Opened by the first request, so that a failure reaches its caller like any other. */
function connect(): Sqlite.Database {
  if (connection) return connection;
  const { file, readonly } = workerData as SqliteWorkerOptions;
  const opened = new Sqlite(file, { readonly, timeout: 15_000 });
  if (!readonly) {
    opened.pragma('journal_mode = WAL');
    opened.pragma('synchronous = FULL');
    opened.pragma('wal_autocheckpoint = 16000');
    opened.pragma('journal_size_limit = 134217728');
  }
  opened.pragma(`cache_size = ${readonly ? -2000 : -16_000}`);
  opened.pragma('temp_store = MEMORY');
  // The built-in function folds only ASCII.
  opened.function('lower', { deterministic: true }, (text: unknown) =>
    typeof text === 'string' ? text.toLowerCase() : text,
  );
  return (connection = opened);
}

const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (sql) => connect().prepare(sql) });

function insertRows(sql: string, values: readonly unknown[], rowWidth: number): number {
  const row = `(${Array(rowWidth).fill('?').join()})`;
  let done = 0;
  let changes = 0;
  for (const rowCount of ROWS_PER_STATEMENT) {
    const step = rowCount * rowWidth;
    if (done + step > values.length) continue;
    const statement = statements.memo(sql.replace(ROWS_MARK, Array(rowCount).fill(row).join()));
    for (; done + step <= values.length; done += step)
      changes += statement.run(...values.slice(done, done + step)).changes;
  }
  return changes;
}

function execute({ sql, parameters, rowWidth, inTransaction }: SqliteRequest): SqliteReply {
  // A full disk rolls the transaction back by itself; what follows must not be committed alone.
  if (inTransaction && !connect().inTransaction) {
    if (sql === 'rollback') return { changes: 0 };
    throw new Sqlite.SqliteError('The transaction was rolled back', 'SQLITE_ABORT');
  }
  if (rowWidth) return { changes: insertRows(sql, parameters, rowWidth) };
  const statement = statements.memo(sql);
  if (!statement.reader) return { changes: statement.run(parameters).changes };
  const rows = statement.raw().all(parameters) as unknown[][];
  return { rows, columns: rows.length > 0 ? statement.columns().map(({ name }) => name) : [] };
}

let unreported: SqliteReply | undefined;

function answer(request: SqliteRequest): SqliteReply {
  if (request.sql === 'rollback') unreported = undefined;
  try {
    return unreported ?? execute(request);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const failure = { error: { message, code } };
    if (request.silent) unreported = failure;
    return failure;
  }
}

parentPort?.on('message', (request: SqliteRequest | 'close') => {
  if (request === 'close') {
    connection?.close();
    parentPort?.close();
    return;
  }
  const reply = answer(request);
  if (!request.silent) parentPort?.postMessage(reply);
});
