import type { Kysely } from 'kysely';

import type { Tables } from '@/api/tables';

export type Db = Kysely<Tables>;
export type EngineName = 'sqlite' | 'postgres';

/** Something that open apps should hear of. It carries ids only: each listener reads what its scope may see. */
export interface Change {
  /** A kind of the estate, `statuses`, `access`, or the topic of a call. */
  topic: string;
  /** Null only for `access`, whose ids are then user ids. */
  org_id: string | null;
  ids?: string[];
}

export type BulkValue = string | number | Uint8Array | null;

export interface BulkInsert {
  table: keyof Tables;
  columns: Record<string, 'text' | 'bigint' | 'float8' | 'bytea'>;
  /** An `on conflict` clause that both engines accept. */
  onConflict?: string;
}

export type FollowUp = (database: Database) => Promise<void>;

export interface Tx {
  db: Db;
  engine: EngineName;
  /** One time for the whole transaction. */
  now: number;
  /** Since when this process has been able to store readings without a break. */
  writableSince: number;
  /** Published once the transaction has committed. The ids of assets also become a revision of their organisation. */
  announce(change: Change): void;
  /** Runs after the commit. The write waits for it, but fails only by its `ApiError`, so back it with a job. */
  afterCommit(work: FollowUp): void;
  /** The fast path for many rows. `values` holds them one after another, in column order. */
  bulkInsert(insert: BulkInsert, values: BulkValue[]): Promise<void>;
}

export type Moment = Pick<Tx, 'now' | 'writableSince'>;

export interface Committed<Result> {
  result: Result;
  changes: Change[];
}

/** `'lost'` means that changes may have been missed, so listeners must load afresh. */
export type ChangeListener = (changes: Change[] | 'lost') => void;

export interface Reader {
  /** For reads outside a write. Inside one, use `tx.db`, which sees what it has written. */
  read: Db;
  /** Several reads that see the same moment. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

export interface Database extends Reader {
  engine: EngineName;
  /** Quicker, but only for reads that can never take more than a few milliseconds: SQLite runs them on this thread. */
  inline: Reader;
  /** SQLite runs one at a time, so keep it short. `work` is run again after a deadlock, so it must not send anything. */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Gives a turn at writing to another thread, which has a connection of its own: see `ThreadWriter`. */
  lendTurn<Result>(write: (moment: Moment) => Promise<Committed<Result>>): Promise<Result>;
  /** When this process last committed, by `performance.now()`. */
  lastWriteAt(): number;
  onChanges(listener: ChangeListener): void;
  /** Starts `writableSince` afresh, as a write that finds the database gone does by itself. */
  noteOutage(): void;
  /** How often this process has found the database gone or full. */
  outages(): number;
  /**
   * Returns to the disk what these emptied tables took up, and says whether it did. SQLite rewrites its whole file
   * while writes wait, so it declines when that would take longer than `withinMs` or gain little. PostgreSQL first
   * waits for older transactions, until `signal` aborts.
   */
  giveBackSpace(tables: string[], withinMs: number, signal?: AbortSignal): Promise<boolean>;
  close(): Promise<void>;
}

export interface Writer {
  name: EngineName;
  writer: Db;
  bulkInsert(db: Db, insert: BulkInsert, values: BulkValue[]): Promise<void>;
  /** Tells the other processes, as part of the transaction. */
  broadcast?(db: Db, changes: Change[]): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine extends Writer {
  reader: Reader;
  inline: Reader;
  giveBackSpace: Database['giveBackSpace'];
  close(): Promise<void>;
}
