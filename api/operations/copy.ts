import { sql, type ColumnMetadata } from 'kysely';

import { MIGRATIONS } from '@/api/migrations';
import { withoutRevision } from '@/api/platform/database/assetGuard';
import type { BulkInsert, BulkValue, Database, Db, EngineName, Tx } from '@/api/platform/database/types';
import { readAhead } from '@/api/platform/readAhead';
import { StartupError } from '@/api/platform/startupError';

type Row = Record<string, BulkValue>;
export type OnProgress = (table: string, copied: number, total: number) => void;

/** In the order of their making, in which each refers only to those before it. */
const TABLE_NAMES = [
  ...Object.values(MIGRATIONS)
    .join()
    .matchAll(/create table (\w+) \(/g),
].map(([, name]) => name as BulkInsert['table']);

async function* postgresPages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  while (true) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(db);
}

async function* sqlitePages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  const primary = await sql<{
    name: string;
  }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`.execute(db);
  const names = primary.rows.length > 0 ? primary.rows.map(({ name }) => name) : ['rowid'];
  const key = sql.join(names.map((name) => sql.id(name)));
  const selection = primary.rows.length > 0 ? sql`*` : sql`rowid, *`;
  for (let rest = sql`true`; ;) {
    const { rows } =
      await sql<Row>`select ${selection} from ${sql.id(table)} where ${rest} order by ${key} limit ${size}`.execute(db);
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

/** Yields how many rows it has copied so far. */
async function* copyPages(
  tx: Tx,
  table: BulkInsert['table'],
  pagesOf: (size: number) => AsyncGenerator<Row[]>,
  fields: ColumnMetadata[],
): AsyncGenerator<number> {
  const columns = Object.fromEntries(fields.map(({ name, dataType }) => [name, bulkTypeOf(dataType)]));
  let copied = 0;
  for await (const rows of readAhead(pagesOf(Object.values(columns).includes('bytea') ? 50 : 5000))) {
    const values: BulkValue[] = [];
    for (const row of rows) for (const { name } of fields) values.push(row[name]);
    await tx.bulkInsert({ table, columns }, values);
    copied += rows.length;
    yield copied;
  }
}

/** Between two of its own files, SQLite copies ten times faster by itself. Returns whether it can. */
async function attachSource(tx: Tx, engine: EngineName, from: Db): Promise<boolean> {
  if (engine !== 'sqlite' || tx.engine !== 'sqlite') return false;
  const [{ file }] = (await sql<{ file: string }>`pragma database_list`.execute(from)).rows;
  await sql`attach ${file} as source`.execute(tx.db);
  return true;
}

/** Makes the target hold what the source held at one moment. It is one transaction, so a failure changes nothing. */
export function copyDatabase(source: Database, target: Database, onProgress: OnProgress): Promise<number> {
  return source.snapshot((from) =>
    target.write(async (tx) => {
      withoutRevision(tx);
      const described = await tx.db.introspection.getTables();
      const attached = await attachSource(tx, source.engine, from);
      let allRows = 0;
      for (const table of TABLE_NAMES.toReversed()) await tx.db.deleteFrom(table).execute();
      for (const table of TABLE_NAMES) {
        const total = await countRows(from, table);
        if (total === 0) continue;
        if (attached) {
          await sql`insert into ${sql.id('main', table)} select * from ${sql.id('source', table)}`.execute(tx.db);
          onProgress(table, total, total);
        } else {
          const fields = described.find(({ name }) => name === table)?.columns ?? [];
          for await (const copied of copyPages(tx, table, (size) => PAGES[source.engine](from, table, size), fields))
            onProgress(table, copied, total);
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
