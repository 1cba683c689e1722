export interface SqliteWorkerOptions {
  file: string;
  readonly: boolean;
}

export interface SqliteRequest {
  sql: string;
  parameters: readonly unknown[];
  /** Set for a bulk insert: `sql` has `ROWS_MARK` in place of its rows, and each row has this many values. */
  rowWidth?: number;
  inTransaction: boolean;
  /** No reply is awaited. A failure is given to the statements that follow it, up to the rollback. */
  silent: boolean;
}

export const ROWS_MARK = '/* rows */';

export type SqliteReply =
  { columns: string[]; rows: unknown[][] } | { changes: number } | { error: { message: string; code?: string } };
