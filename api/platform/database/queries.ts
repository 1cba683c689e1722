import { chunk } from 'es-toolkit';
import {
  expressionBuilder,
  sql,
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import * as z from 'zod';

import type { Tables } from '@/api/tables';
import type { Page, PageQuery } from '@/domain/fields';

import { invalid } from '../http/errors';
import type { Tx } from './types';

/** SQLite allows 32,766 parameters in a statement. */
const PARAMETERS_PER_INSERT = 8000;

export async function insertMany<Table extends keyof Tables>(
  tx: Tx,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  for (const part of chunk(rows, Math.floor(PARAMETERS_PER_INSERT / Object.keys(rows[0]).length))) {
    await tx.db.insertInto(table).values(part).execute();
  }
}

/** Locks the selected rows until the transaction ends. SQLite's one writer needs no locks. */
export function locked<Schema, Table extends keyof Schema, Row>(
  tx: Tx,
  query: SelectQueryBuilder<Schema, Table, Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  return tx.engine === 'postgres' ? query.forNoKeyUpdate() : query;
}

/** Makes the changes to one organisation that must not miss each other take turns. */
export async function lockOrg(tx: Tx, orgId: string): Promise<void> {
  await locked(tx, tx.db.selectFrom('orgs').select('id').where('id', '=', orgId)).execute();
}

/** Makes the transactions that name the same thing take turns, whichever rows hold it. */
export async function lockName(tx: Tx, name: string): Promise<void> {
  if (tx.engine === 'postgres') await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx.db);
}

/** A search that ignores case and takes `%` and `_` as text. Without search text every row passes. */
export function containsText(column: string, text: string | undefined): Expression<SqlBool> {
  if (!text) return sql`true`;
  return sql`lower(${sql.ref(column)}) like lower(${`%${text.replace(/[!%_]/g, '!$&')}%`}) escape '!'`;
}

/** Without a list every row passes. */
export function among(column: string, ids: readonly string[] | undefined): Expression<SqlBool> {
  return ids ? expressionBuilder<Tables, never>()(sql.ref<string>(column), 'in', ids) : sql`true`;
}

const cursorSchema = z.tuple([z.union([z.string(), z.int()]), z.string()]);

function readCursor(cursor: string, sortType: 'string' | 'number'): z.infer<typeof cursorSchema> {
  try {
    return cursorSchema
      .refine(([value]) => typeof value === sortType)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Use the next_cursor of the previous page');
  }
}

/** A column with its table, as in `sites.name`. The query must select it, and `id`, under their own names. */
export type PageOrder = { byText: `${string}.${string}` } | { newestFirst: `${string}.${string}` };

export async function paginate<Schema, Table extends keyof Schema, Row extends { id: string }, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  order: PageOrder,
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const ascending = 'byText' in order;
  const [table, column] = (ascending ? order.byText : order.newestFirst).split('.');
  const [sortRef, idRef] = [sql.id(table, column), sql.id(table, 'id')];
  const direction = ascending ? 'asc' : 'desc';
  let page = query
    .orderBy(sortRef, direction)
    .orderBy(idRef, direction)
    .limit(limit + 1);
  if (cursor) {
    const [value, id] = readCursor(cursor, ascending ? 'string' : 'number');
    page = page.where(sql<SqlBool>`(${sortRef}, ${idRef}) ${sql.raw(ascending ? '>' : '<')} (${value}, ${id})`);
  }
  const rows = (await page.execute()) as (Row & Record<string, unknown>)[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => toItem(row)),
    next_cursor: last ? Buffer.from(JSON.stringify([last[column], last.id])).toString('base64url') : null,
  };
}
