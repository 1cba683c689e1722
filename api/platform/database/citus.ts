import { sql } from 'kysely';

import type { Db } from './types';

/** Where the Citus extension is installed, spreads readings and their summaries over its nodes by channel. */
export async function distributeReadings(db: Db): Promise<void> {
  const { rows } = await sql`select 1 from pg_extension where extname = 'citus'`.execute(db);
  if (rows.length === 0) return;
  await db.transaction().execute(async (tx) => {
    // Several processes can start at once.
    await sql`select pg_advisory_xact_lock(hashtext('lapwing.distribute'))`.execute(tx);
    await sql`
      select create_distributed_table(name, 'series')
      from unnest(array['reading_blocks', 'reading_summaries']::regclass[]) as name
      where name not in (select logicalrelid from pg_dist_partition)`.execute(tx);
  });
}
