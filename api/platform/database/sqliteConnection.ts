import Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';

import {
  LONGEST_LOG_PAGES,
  ROWS_MARK,
  type SqliteOptions,
  type SqliteReply,
  type SqliteRequest,
} from './sqliteProtocol';

const ROWS_PER_STATEMENT = [128, 8, 1];
/** Holds the upper levels of every index. The system's own cache serves the rest almost as fast. */
const CACHE_KB = { reader: 1000, writer: 3000 };

function open({ file, readonly }: SqliteOptions): Sqlite.Database {
  const db = new Sqlite(file, { fileMustExist: readonly, timeout: 15_000 });
  // Unlike a file opened read-only, this lets a reader make checkpoints.
  db.pragma(readonly ? 'query_only = ON' : 'journal_mode = WAL');
  db.pragma('synchronous = FULL');
  db.pragma(`wal_autocheckpoint = ${LONGEST_LOG_PAGES}`);
  db.pragma('journal_size_limit = 134217728');
  db.pragma(`cache_size = -${CACHE_KB[readonly ? 'reader' : 'writer']}`);
  db.pragma('temp_store = MEMORY');
  // The built-in function folds only ASCII.
  db.function('lower', { deterministic: true }, (text: unknown) =>
    typeof text === 'string' ? text.toLowerCase() : text,
  );
  return db;
}

/** Answers requests on the thread that made it. */
export class SqliteConnection {
  private opened: Sqlite.Database | undefined;
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (sql) => this.db.prepare(sql),
  });

  constructor(private readonly options: SqliteOptions) {}

  answer(request: SqliteRequest): SqliteReply {
    try {
      return this.execute(request);
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      return { error: { message, code } };
    }
  }

  close(): void {
    this.opened?.close();
  }

  /** Opened by the first request, so that a failure reaches its caller like any other. */
  private get db(): Sqlite.Database {
    this.opened ??= open(this.options);
    return this.opened;
  }

  private execute({ sql, parameters, rowWidth, inTransaction, begin }: SqliteRequest): SqliteReply {
    if (begin) this.statements.memo(begin).run();
    // A full disk rolls the transaction back by itself; what follows must not be committed alone.
    if (inTransaction && !this.db.inTransaction) {
      if (sql === 'rollback') return { changes: 0 };
      throw new Sqlite.SqliteError('The transaction was rolled back', 'SQLITE_ABORT');
    }
    if (rowWidth) return { changes: this.insertRows(sql, parameters, rowWidth) };
    const statement = this.statements.memo(sql);
    if (!statement.reader) return { changes: statement.run(parameters).changes };
    const values: unknown[] = [];
    for (const row of statement.raw().all(parameters) as unknown[][]) values.push(...row);
    return { values, columns: values.length > 0 ? statement.columns().map(({ name }) => name) : [] };
  }

  private insertRows(sql: string, values: readonly unknown[], rowWidth: number): number {
    const row = `(${Array(rowWidth).fill('?').join()})`;
    let done = 0;
    let changes = 0;
    for (const rowCount of ROWS_PER_STATEMENT) {
      const step = rowCount * rowWidth;
      if (done + step > values.length) continue;
      const statement = this.statements.memo(sql.replace(ROWS_MARK, Array(rowCount).fill(row).join()));
      for (; done + step <= values.length; done += step)
        changes += statement.run(...values.slice(done, done + step)).changes;
    }
    return changes;
  }
}
