import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';

/** With this set, the API tests run on PostgreSQL, each server in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(url: string, statement: string) {
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty place for a server's data. */
export async function emptyStorage(postgresUrl = POSTGRES_URL) {
  const dataDir = mkdtempSync(join(tmpdir(), 'lapwing-'));
  const name = `lapwing_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await administer(postgresUrl, `create database ${name}`);
  return {
    env: { LAPWING_DATA_DIR: dataDir, DATABASE_URL: postgresUrl ? new URL(name, postgresUrl).href : '' },
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}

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
