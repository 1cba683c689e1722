import type { DatabaseLocation } from './open';
import { IN_MEMORY, sqliteReader } from './sqlite';
import type { Db } from './types';

/** A database in memory has only the one connection. */
export function canBeShared(location: DatabaseLocation): boolean {
  return 'url' in location || location.file !== IN_MEMORY;
}

/** Gives another thread a connection of its own to read with, so that no rows pass through the serving thread. */
export async function withReader<Result>(
  location: DatabaseLocation,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const db =
    'url' in location ? (await import('./postgres')).postgresReader(location.url) : sqliteReader(location.file);
  return work(db).finally(() => db.destroy());
}
