import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';

import type { Line, OpenLine } from './sqliteLines';
import type { SqliteReply, SqliteRequest } from './sqliteProtocol';

export type SqliteQuery = CompiledQuery & Pick<SqliteRequest, 'rowWidth'>;

/** Not waiting for a few bulk inserts lets this thread prepare the next while SQLite works. */
const MOST_INSERTS_AHEAD = 3;

export class LineConnection implements DatabaseConnection {
  inTransaction = false;
  private insertsAhead = 0;
  private readonly line: Line;
  private readonly waiting: ((reply: SqliteReply) => void)[] = [];

  constructor(openLine: OpenLine) {
    this.line = openLine((reply) => this.waiting.shift()?.(reply));
  }

  async executeQuery<Row>({ sql, parameters, rowWidth }: SqliteQuery): Promise<QueryResult<Row>> {
    const { inTransaction } = this;
    const silent = inTransaction && rowWidth !== undefined && this.insertsAhead < MOST_INSERTS_AHEAD;
    this.insertsAhead = silent ? this.insertsAhead + 1 : 0;
    const answered = silent ? undefined : new Promise<SqliteReply>((resolve) => this.waiting.push(resolve));
    this.line.send({ sql, parameters, rowWidth, inTransaction, silent });
    if (!answered) return { rows: [] };
    const reply = await answered;
    if ('error' in reply) throw Object.assign(new Error(reply.error.message), { code: reply.error.code });
    if ('changes' in reply) return { rows: [], numAffectedRows: BigInt(reply.changes) };
    const { columns, values } = reply;
    const rows: Row[] = [];
    for (let first = 0; first < values.length; first += columns.length) {
      const row: Record<string, unknown> = {};
      for (let index = 0; index < columns.length; index++) row[columns[index]] = values[first + index];
      rows.push(row as Row);
    }
    return { rows };
  }

  begin(sql: string): void {
    this.line.send({ sql, parameters: [], inTransaction: false, silent: true });
    this.inTransaction = true;
  }

  streamQuery(): never {
    throw new Error('Read long results in pages, so that no connection is held meanwhile');
  }

  close(): Promise<unknown> {
    return this.line.close();
  }
}
