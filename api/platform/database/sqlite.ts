import { CompiledQuery, Kysely, SqliteAdapter, SqliteIntrospector } from 'kysely';

import { readInTransaction } from './snapshot';
import { checkpointAhead } from './sqliteCheckpoints';
import { SqliteCompiler } from './sqliteCompiler';
import type { SqliteQuery } from './sqliteDriver';
import { onOwnThread, onThisThread, type OpenLine } from './sqliteLines';
import { SqlitePool } from './sqlitePool';
import { ROWS_MARK } from './sqliteProtocol';
import { vacuumWithin } from './sqliteVacuum';
import type { BulkInsert, BulkValue, Db, Engine, Reader, Writer } from './types';

export const IN_MEMORY = ':memory:';
const READERS = 3;

/** SQLite can roll a migration back, though Kysely's own adapter does not ask it to. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(driver: SqlitePool): Db {
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteCompiler(),
    },
  });
}

export function sqliteReader(file: string): Db {
  return connect(new SqlitePool(onOwnThread({ file, readonly: true }), 'begin', 1));
}

async function bulkInsert(db: Db, { table, columns, onConflict = '' }: BulkInsert, values: BulkValue[]): Promise<void> {
  const names = Object.keys(columns).map((name) => `"${name}"`);
  // `or fail` spares SQLite a journal for each statement; a failure rolls the whole transaction back anyway.
  const statement = CompiledQuery.raw(
    `insert or fail into "${table}" (${names.join()}) values ${ROWS_MARK} ${onConflict}`,
  );
  const query: SqliteQuery = { ...statement, parameters: values, rowWidth: names.length };
  await db.executeQuery(query);
}

/** Runs its statements on the calling thread, which must therefore not be the one that serves sockets. */
export function sqliteWriter(file: string): Writer {
  const writer = connect(new SqlitePool(onThisThread({ file, readonly: false }), 'begin immediate', 1));
  return { name: 'sqlite', writer, bulkInsert };
}

export function sqliteEngine(file: string): Engine {
  const writer = connect(new SqlitePool(onOwnThread({ file, readonly: false }), 'begin immediate', 1));
  function readerOn(openLine: OpenLine, size: number): Reader {
    const read = file === IN_MEMORY ? writer : connect(new SqlitePool(openLine, 'begin', size));
    return { read, snapshot: (work) => readInTransaction(read.transaction(), work) };
  }
  const reader = readerOn(onOwnThread({ file, readonly: true }), READERS);
  const inline = readerOn(onThisThread({ file, readonly: true }), 1);
  const stopCheckpoints = checkpointAhead(inline.read, reader.read);
  return {
    name: 'sqlite',
    reader,
    inline,
    writer,
    bulkInsert,
    giveBackSpace: (_tables, withinMs) => writer.connection().execute((db) => vacuumWithin(db, withinMs)),
    async close() {
      stopCheckpoints();
      for (const db of new Set([inline.read, reader.read, writer])) await db.destroy();
    },
  };
}
