import { sql } from 'kysely';

import type { Db } from './types';

/** 50 MB a second, as what is in use is written three times: to a scratch file, to the log and to the database. */
const BYTES_A_MILLISECOND = 50_000;
const LEAST_GAIN = 0.2;

/** Shrinks the file, if that is worth it and should be over in time. */
export async function vacuumWithin(db: Db, milliseconds: number): Promise<boolean> {
  const { rows } = await sql<{ total: number; free: number }>`
    select page_count * page_size as total, freelist_count * page_size as free
    from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
  const [{ total, free }] = rows;
  if (free < LEAST_GAIN * total || total - free > milliseconds * BYTES_A_MILLISECOND) return false;
  // The copy that a vacuum makes may not fit in memory.
  await sql`pragma temp_store = file`.execute(db);
  await sql`vacuum`.execute(db).finally(() => sql`pragma temp_store = memory`.execute(db));
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
  return true;
}
