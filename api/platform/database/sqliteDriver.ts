import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';

import type { Line, OpenLine } from './sqliteLines';
import type { Begin, SqliteReply, SqliteRequest } from './sqliteProtocol';

export type SqliteQuery = CompiledQuery & Pick<SqliteRequest, 'rowWidth'>;

export class LineConnection implements DatabaseConnection {
  inTransaction = false;
  private unsentBegin: Begin | undefined;
  private readonly line: Line;
  private readonly waiting: ((reply: SqliteReply) => void)[] = [];

  constructor(openLine: OpenLine) {
    this.line = openLine((reply) => this.waiting.shift()?.(reply));
  }

  async executeQuery<Row>({ sql, parameters, rowWidth }: SqliteQuery): Promise<QueryResult<Row>> {
    const reply = await new Promise<SqliteReply>((resolve) => {
      this.waiting.push(resolve);
      this.line.send({ sql, parameters, rowWidth, inTransaction: this.inTransaction, begin: this.unsentBegin });
      this.unsentBegin = undefined;
    });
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

  begin(statement: Begin): void {
    this.unsentBegin = statement;
    this.inTransaction = true;
  }

  streamQuery(): never {
    throw new Error('Read long results in pages, so that no connection is held meanwhile');
  }

  close(): Promise<unknown> {
    return this.line.close();
  }
}
