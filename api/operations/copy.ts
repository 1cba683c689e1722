import { sql } from 'kysely';

import { MIGRATIONS } from '@/api/migrations';
import type { BulkInsert, BulkValue, Database, Db, EngineName } from '@/api/platform/database/types';
import { StartupError } from '@/api/platform/startupError';

type Row = Record<string, BulkValue>;
export type OnProgress = (table: string, copied: number, total: number) => void;

/** In the order of their making, in which each refers only to those before it. */
const TABLE_NAMES = [
  ...Object.values(MIGRATIONS)
    .join()
    .matchAll(/create table (\w+)/g),
].map(([, name]) => name as BulkInsert['table']);

async function* postgresPages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (let rows; (rows = (await sql<Row>`fetch ${sql.lit(size)} from pages`.execute(db)).rows).length > 0;) yield rows;
  await sql`close pages`.execute(db);
}

async function* sqlitePages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  const primary = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`.execute(db);
  const names = primary.rows.length > 0 ? primary.rows.map(({ name }) => name) : ['rowid'];
  const key = sql.join(names.map((name) => sql.id(name)));
  for (let rest = sql`true`; ;) {
    const { rows } =
      await sql<Row>`select ${key}, * from ${sql.id(table)} where ${rest} order by ${key} limit ${size}`.execute(db);
    if (rows.length === 0) return;
    yield rows;
    rest = sql`(${key}) > (${sql.join(names.map((name) => rows[rows.length - 1][name]))})`;
  }
}

const PAGES: Record<EngineName, typeof sqlitePages> = { sqlite: sqlitePages, postgres: postgresPages };

function bulkTypeOf(dataType: string): BulkInsert['columns'][string] {
  if (/int/i.test(dataType)) return 'bigint';
  if (/float|double/i.test(dataType)) return 'float8';
  return /bytea/i.test(dataType) ? 'bytea' : 'text';
}

async function countRows(db: Db, table: string): Promise<number> {
  return (await sql<{ count: number }>`select count(*) as count from ${sql.id(table)}`.execute(db)).rows[0].count;
}

/** Makes the target hold what the source held at one moment. It is one transaction, so a failure changes nothing. */
export function copyDatabase(source: Database, target: Database, onProgress: OnProgress): Promise<number> {
  return source.snapshot((from) =>
    target.write(async (tx) => {
      const described = await tx.db.introspection.getTables();
      let allRows = 0;
      for (const table of TABLE_NAMES.toReversed()) await tx.db.deleteFrom(table).execute();
      for (const table of TABLE_NAMES) {
        const fields = described.find(({ name }) => name === table)?.columns ?? [];
        const columns = Object.fromEntries(fields.map(({ name, dataType }) => [name, bulkTypeOf(dataType)]));
        const pageSize = Object.values(columns).includes('bytea') ? 50 : 10_000;
        const total = await countRows(from, table);
        let copied = 0;
        for await (const rows of PAGES[source.engine](from, table, pageSize)) {
          await tx.bulkInsert(
            { table, columns },
            rows.flatMap((row) => fields.map(({ name }) => row[name])),
          );
          onProgress(table, (copied += rows.length), total);
        }
        const arrived = await countRows(tx.db, table);
        if (arrived !== total)
          throw new StartupError(`${table} has ${total} rows but ${arrived} arrived. Nothing was changed.`);
        allRows += total;
      }
      return allRows;
    }),
  );
}
