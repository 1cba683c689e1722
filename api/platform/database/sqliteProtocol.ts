export interface SqliteOptions {
  file: string;
  readonly: boolean;
}

export const LONGEST_LOG_PAGES = 16_000;

export type Begin = 'begin' | 'begin immediate';

export interface SqliteRequest {
  sql: string;
  parameters: readonly unknown[];
  /** Set for a bulk insert: `sql` has `ROWS_MARK` in place of its rows, and each row has this many values. */
  rowWidth?: number;
  inTransaction: boolean;
  /** Set for a transaction's first statement, so that beginning needs no trip between the threads. */
  begin?: Begin;
}

export const ROWS_MARK = '/* rows */';

/** `values` holds the rows one after another, which crosses between threads faster than a list for each. */
export type SqliteReply =
  { columns: string[]; values: unknown[] } | { changes: number } | { error: { message: string; code?: string } };
