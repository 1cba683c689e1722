import { sql } from 'kysely';

import { LONGEST_LOG_PAGES } from './sqliteProtocol';
import type { Db } from './types';

const POLL_MS = 100;
const BEGIN_AT_PAGES = 0.75 * LONGEST_LOG_PAGES;

/**
 * The writer empties a full log into the database, and readings wait meanwhile. A reader's thread does nearly all of
 * that copying shortly before. Returns the way to stop.
 */
export function checkpointAhead(inline: Db, reader: Db): () => void {
  let busy = false;
  async function checkpointIfDue(): Promise<void> {
    const [{ log, checkpointed }] = (
      await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(noop)`.execute(inline)
    ).rows;
    if (log >= BEGIN_AT_PAGES && checkpointed < log) await sql`pragma wal_checkpoint(passive)`.execute(reader);
  }
  const timer = setInterval(() => {
    if (busy) return;
    busy = true;
    // What fails here, such as a full disk, the writer meets and reports.
    void checkpointIfDue()
      .catch(() => {})
      .finally(() => {
        busy = false;
      });
  }, POLL_MS);
  return () => clearInterval(timer);
}
