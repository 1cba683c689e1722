import { CompiledQuery, Kysely, sql, SqliteAdapter, SqliteIntrospector } from 'kysely';

import { listAsOneParameter } from './listParameter';
import { OrgAwareCompiler } from './sqliteCompiler';
import { SqliteThreadDriver, type SqliteQuery } from './sqliteDriver';
import { ROWS_MARK } from './sqliteProtocol';
import type { Db, Engine } from './types';

export const IN_MEMORY = ':memory:';
const READERS = 3;

/** SQLite can roll a migration back, though Kysely's own adapter does not ask it to. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(driver: SqliteThreadDriver): Db {
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new TransactionalAdapter(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new OrgAwareCompiler(),
    },
    plugins: [
      listAsOneParameter((operator, values) => [
        operator,
        sql`(select value from json_each(${JSON.stringify(values)}))`,
      ]),
    ],
  });
}

export function sqliteEngine(file: string): Engine {
  const writer = connect(new SqliteThreadDriver({ file, readonly: false }, 1));
  const reader = file === IN_MEMORY ? writer : connect(new SqliteThreadDriver({ file, readonly: true }, READERS));
  return {
    name: 'sqlite',
    reader,
    writer,
    snapshot: (work) => reader.transaction().execute(work),
    async bulkInsert(db, { table, columns, onConflict = '' }, values) {
      const names = Object.keys(columns).map((name) => `"${name}"`);
      // `or fail` spares SQLite a journal for each statement; a failure rolls the whole transaction back anyway.
      const statement = CompiledQuery.raw(
        `insert or fail into "${table}" (${names.join()}) values ${ROWS_MARK} ${onConflict}`,
      );
      const query: SqliteQuery = { ...statement, parameters: values, rowWidth: names.length };
      await db.executeQuery(query);
    },
    async close() {
      if (reader !== writer) await reader.destroy();
      await writer.destroy();
    },
  };
}
