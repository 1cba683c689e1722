import Sqlite from 'better-sqlite3';

import { newStorage } from '@/dev/storage';

/** With this set, the API tests run on PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const emptyStorage = (postgresUrl = POSTGRES_URL) => newStorage(postgresUrl);

/** Every row of a SQLite file as text, by table and in a fixed order. */
export function contentsOf(file: string) {
  const db = new Sqlite(file, { readonly: true });
  const tables = db
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%' and name not like 'sqlite%'",
    )
    .pluck()
    .all();
  const rowsOf = (table) =>
    db
      .prepare(`select * from ${table}`)
      .all()
      .map((row) => JSON.stringify(row))
      .sort();
  const contents = Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
  db.close();
  return contents;
}
