import { statfs } from 'node:fs/promises';

import { sql } from 'kysely';

import { StartupError } from '../startupError';
import type { Db } from './types';

const MB = 2 ** 20;
const LARGEST_LOG = 128 * MB;
/** Twice what the rest of a database commonly shrinks to, with room to spare. */
const CONVERTED_SHARE = 0.1;

/**
 * Refuses a SQLite database of 0.1 that its disk has no room to convert, while 0.1 can still open it. The readings reuse
 * their own pages, but giving the space back writes all that remains twice: to a scratch file and to the log.
 */
export async function requireRoomToUpgrade(db: Db, file: string): Promise<void> {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  if (!tables.includes('readings') || tables.includes('reading_blocks')) return;
  const { rows } = await sql<{ total: number; files: number }>`
    select page_count * page_size as total, (select total(length(bytes)) from file_parts) as files
    from pragma_page_count, pragma_page_size`.execute(db);
  const [{ total, files }] = rows;
  const needed = Math.min(total, LARGEST_LOG) + 2 * files + CONVERTED_SHARE * (total - files);
  const { bavail, bsize } = await statfs(file);
  const lacking = Math.ceil((needed - bavail * bsize) / MB);
  if (lacking > 0)
    throw new StartupError(`Upgrading ${file} needs ${lacking} MB more free space on its disk. Nothing was changed.`);
}
