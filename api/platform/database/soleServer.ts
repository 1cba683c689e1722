import Sqlite from 'better-sqlite3';

import { StartupError } from '../startupError';
import type { DatabaseLocation } from './open';
import { IN_MEMORY } from './sqlite';

/**
 * Two servers on one SQLite file would not hear each other's changes, and would show stale pins as live. SQLite's own
 * file lock keeps the second out, and the system frees it however the first ends. Returns the way to let go.
 */
export function claimDataFolder(location: DatabaseLocation): () => void {
  if ('url' in location || location.file === IN_MEMORY) return () => {};
  const lock = new Sqlite(`${location.file}.lock`, { timeout: 1000 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch {
    lock.close();
    throw new StartupError(`A Lapwing server is using ${location.file}. Stop it first.`);
  }
  return () => void lock.close();
}
