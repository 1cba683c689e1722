import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'kysely';

import type { Db } from './types';

const POLL_MS = 100;
/** Those of `pg_stat_activity` start again after this many. */
const TRANSACTION_IDS = 2 ** 32;

/** The asking query counts too: its own snapshot reaches back to the oldest open write in any database of the server. */
async function isSnapshotOlder(db: Db, transactionId: number): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and age(backend_xmin) > age(${transactionId}::xid)`.execute(db);
  return rows.length > 0;
}

/**
 * A vacuum keeps every deleted row that an open transaction could still see, so this waits for those to end. Unlike
 * `truncate`, it leaves the rows for a backup that is under way.
 */
export async function vacuumEmptied(db: Db, tables: string[], signal?: AbortSignal): Promise<boolean> {
  const { rows } = await sql<{ id: number }>`select txid_current() % ${TRANSACTION_IDS} as id`.execute(db);
  while (await isSnapshotOlder(db, rows[0].id)) await delay(POLL_MS, undefined, { signal });
  for (const table of tables) await sql`vacuum full ${sql.table(table)}`.execute(db);
  return true;
}
