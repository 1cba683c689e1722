import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import Sqlite from 'better-sqlite3';
import { mapValues } from 'es-toolkit';
import { Client as Postgres } from 'pg';

import { resetPassword } from '@/api/accounts/passwords';
import { MIGRATIONS } from '@/api/migrations';
import { statementsOf } from '@/api/platform/database/migrate';
import { Client } from '@/dev/client';

import { startNotifyingServer } from './notifying';
import { emptyStorage, POSTGRES_URL } from './storage';

const FIXTURES = join(__dirname, '../fixtures');

export const RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

export const migrationHashes = () =>
  mapValues(MIGRATIONS, (script) => createHash('sha256').update(script).digest('hex'));

export const factsOf = (release: string) => JSON.parse(readFileSync(join(FIXTURES, release, 'server.json'), 'utf8'));

/** An answer as JSON can hold it, without the address of the server that gave it. */
export async function readAnswer(client: Client, path: string) {
  const body = await client.get(path);
  if (Buffer.isBuffer(body)) return { base64: body.toString('base64') };
  return JSON.parse(JSON.stringify(body).replace(/http:\/\/[^/"]+(?=\/downloads\/)/g, ''));
}

/** Gives PostgreSQL the release's tables and the same rows. Tables are filled in the order in which they were made. */
async function copyToPostgres(file: string, url: string, migrations: string[]) {
  const [source, target] = [new Sqlite(file), new Postgres(url)];
  const schema = migrations.flatMap((name) => statementsOf(MIGRATIONS[name], 'postgres')).join(';');
  const script = `create table kysely_migration (name varchar(255) primary key, timestamp varchar(255) not null); ${schema}`;
  await target.connect();
  try {
    await target.query(script);
    for (const [, table] of script.matchAll(/create table (\w+) \(/g)) {
      await target.query(`delete from ${table}`);
      for (const row of source.prepare(`select * from ${table}`).raw().all()) {
        await target.query(`insert into ${table} values (${row.map((_, index) => `$${index + 1}`)})`, row);
      }
    }
  } finally {
    source.close();
    await target.end();
  }
}

/** The data that a release left, on the engine under test. */
export async function storageOfRelease(release: string, postgresUrl = POSTGRES_URL) {
  const storage = await emptyStorage(postgresUrl);
  const file = join(storage.env.LAPWING_DATA_DIR, 'lapwing.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, release, 'lapwing.sqlite.gz'))));
  if (postgresUrl) await copyToPostgres(file, storage.env.DATABASE_URL, Object.keys(factsOf(release).migrations));
  return storage;
}

/** Today's server on the data that a release left, at the moment it was left, and its admin under a new password. */
export async function openRelease(release: string, prepared?) {
  const { madeAt, email, orgId } = factsOf(release);
  const storage = prepared ?? (await storageOfRelease(release));
  const { server, stop } = await startNotifyingServer(storage.env);
  await server.advance(madeAt - server.now());
  const password = await resetPassword(server.services.database, email);
  const { token } = await new Client(server.url).post('/auth/login', { email, password });
  const admin = Object.assign(new Client(server.url, token, orgId), { email, password });
  return { server, admin, stop: () => stop().then(storage.remove) };
}
