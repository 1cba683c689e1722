import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';

/** The settings that say where a server's data is. */
export type StorageSettings = Record<'LAPWING_DATA_DIR' | 'DATABASE_URL', string>;

async function askPostgres<Row>(url: string, statement: string): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows as Row[];
}

export async function askStorage<Row>(settings: StorageSettings, query: string): Promise<Row[]> {
  if (settings.DATABASE_URL) return askPostgres(settings.DATABASE_URL, query);
  const db = new Sqlite(join(settings.LAPWING_DATA_DIR, 'lapwing.sqlite'), { readonly: true });
  const rows = db.prepare<[], Row>(query).all();
  db.close();
  return rows;
}

export async function changeStorage(settings: StorageSettings, statements: string): Promise<void> {
  if (settings.DATABASE_URL) await askPostgres(settings.DATABASE_URL, statements);
  else new Sqlite(join(settings.LAPWING_DATA_DIR, 'lapwing.sqlite')).exec(statements).close();
}

/** The whole database, free pages included, without the log. */
export async function bytesOnDisk(settings: StorageSettings): Promise<number> {
  const [{ bytes }] = await askStorage<{ bytes: unknown }>(
    settings,
    settings.DATABASE_URL
      ? 'select pg_database_size(current_database()) as bytes'
      : 'select page_count * page_size as bytes from pragma_page_count, pragma_page_size',
  );
  return Number(bytes);
}

/** An empty place for a server's data: SQLite, or a new database on the given PostgreSQL server. */
export async function newStorage(postgresUrl?: string): Promise<{ env: StorageSettings; remove(): Promise<void> }> {
  const dataDir = mkdtempSync(join(tmpdir(), 'lapwing-'));
  const name = `lapwing_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) await askPostgres(postgresUrl, `create database ${name}`);
  return {
    env: { LAPWING_DATA_DIR: dataDir, DATABASE_URL: postgresUrl ? new URL(name, postgresUrl).href : '' },
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (postgresUrl) await askPostgres(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
