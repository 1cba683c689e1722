import { existsSync, statSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { attempt } from 'es-toolkit';
import { pino } from 'pino';

import { openDatabase, type DatabaseLocation } from '@/api/platform/database/open';
import { markRestored } from '@/api/platform/database/revisions';
import { claimDataFolder } from '@/api/platform/database/soleServer';
import type { Database } from '@/api/platform/database/types';
import { StartupError } from '@/api/platform/startupError';

import { copyDatabase, type OnProgress } from './copy';

export interface TransferOptions {
  onProgress: OnProgress;
  /** Allows a target that already holds accounts, whose data is then lost. */
  replace?: boolean;
}

async function withDatabase<Result>(
  location: DatabaseLocation,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(location, { log: pino({ level: 'error' }), now: Date.now });
  return work(database).finally(database.close);
}

/** Opening would create an empty database, and a backup of that is worse than none. */
function requireData(location: DatabaseLocation): void {
  if ('file' in location && !existsSync(location.file)) {
    throw new StartupError(
      `There is no database at ${location.file}. Set LAPWING_DATA_DIR to the folder that holds it.`,
    );
  }
}

export function withExistingDatabase<Result>(
  location: DatabaseLocation,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  requireData(location);
  return withDatabase(location, work);
}

async function withScratchFile<Result>(parent: string, work: (file: string) => Promise<Result>): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.lapwing-'));
  return work(join(folder, 'scratch.sqlite')).finally(() => rm(folder, { recursive: true }));
}

function readSqlite<Result>(file: string, read: (db: Sqlite.Database) => Result): Result {
  const db = new Sqlite(file, { readonly: true });
  try {
    return read(db);
  } finally {
    db.close();
  }
}

/** Returns the number of rows, each table's having been counted on both sides. */
export function transfer(
  from: DatabaseLocation,
  to: DatabaseLocation,
  { onProgress, replace }: TransferOptions,
): Promise<number> {
  return withExistingDatabase(from, (source) =>
    withDatabase(to, async (target) => {
      if (!replace && (await target.read.selectFrom('users').select('id').limit(1).executeTakeFirst())) {
        throw new StartupError(
          'The target database already holds data. Stop its server and add --replace to overwrite it.',
        );
      }
      // What a running server stored meanwhile would be left behind, or overwritten.
      const claims = [from, to].map(claimDataFolder);
      return copyDatabase(source, target, onProgress).finally(() => claims.forEach((letGo) => letGo()));
    }),
  );
}

/** A backup is one SQLite file, whichever engine it was taken from. It gets its name only once it is whole. */
export async function backUp(location: DatabaseLocation, file: string, onProgress: OnProgress): Promise<void> {
  requireData(location);
  if (existsSync(file)) throw new StartupError(`${file} already exists. Choose another name, or remove it first.`);
  await withScratchFile(dirname(file), async (scratch) => {
    if ('file' in location) readSqlite(location.file, (db) => db.prepare('vacuum into ?').run(scratch));
    else await transfer(location, { file: scratch }, { onProgress });
    await chmod(scratch, 0o600);
    const written = await open(scratch, 'r+');
    await written.sync().finally(() => written.close());
    await rename(scratch, file);
  });
}

/** Works on a copy, because opening a backup from an earlier release migrates it. */
export function restore(
  file: string,
  location: DatabaseLocation,
  dataDir: string,
  options: TransferOptions,
): Promise<number> {
  return withScratchFile(dataDir, async (scratch) => {
    await copyFile(file, scratch);
    await chmod(scratch, 0o600);
    const [, isWhole] = attempt(() =>
      readSqlite(
        scratch,
        (db) =>
          db.pragma('quick_check', { simple: true }) === 'ok' &&
          db.prepare('select * from kysely_migration, counters').get(),
      ),
    );
    if (!isWhole) throw new StartupError(`${file} is not a Lapwing backup, or is damaged. Nothing was changed.`);
    await withDatabase({ file: scratch }, (backup) => backup.write(markRestored));
    return transfer({ file: scratch }, location, options);
  });
}

/** For a file too large for the server to rewrite while it starts. Returns the bytes that it had, and has now. */
export async function compact(location: DatabaseLocation): Promise<[before: number, after: number]> {
  if (!('file' in location)) throw new StartupError('This is for SQLite. PostgreSQL looks after its own space.');
  requireData(location);
  const letGo = claimDataFolder(location);
  const before = statSync(location.file).size;
  await withDatabase(location, (database) => database.giveBackSpace([], Infinity)).finally(letGo);
  return [before, statSync(location.file).size];
}
