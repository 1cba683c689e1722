import { setFileExpiry } from '@/api/files/store';
import type { Database, Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import type { Services } from '@/api/platform/services';
import { HOUR } from '@/domain/time';

const TILES_PER_WRITE = 200;

/** Returns whether anything remains. */
async function discardSome(tx: Tx, id: string): Promise<boolean> {
  if (await tx.db.selectFrom('layers').select('id').where('id', '=', id).executeTakeFirst()) return false;
  const some = tx.db.selectFrom('layer_tiles').select('tile').where('content_id', '=', id).limit(TILES_PER_WRITE);
  const tiles = (await some.execute()).map(({ tile }) => tile);
  await tx.db.deleteFrom('layer_tiles').where('content_id', '=', id).where('tile', 'in', tiles).execute();
  if (tiles.length === TILES_PER_WRITE) return true;
  const gone = await tx.db.deleteFrom('layer_contents').where('id', '=', id).returning('file_id').executeTakeFirst();
  if (gone?.file_id) await setFileExpiry(tx, [gone.file_id], tx.now);
  return false;
}

/** Deletes tiles or an image that have no layer, in small writes. */
export async function discardContent(database: Database, id: string, signal?: AbortSignal): Promise<void> {
  do signal?.throwIfAborted();
  while (await database.write((tx) => discardSome(tx, id)));
}

/** Clears up after deleted layers, deleted sites, and uploads that a restart cut short. */
export function layerSweep({ database, now }: Services): JobHandler {
  return {
    kind: 'layers.sweep',
    batchSize: 1,
    every: HOUR,
    async run(_jobs, signal) {
      const orphans = await database.read
        .selectFrom('layer_contents')
        .leftJoin('layers', 'layers.id', 'layer_contents.id')
        .select('layer_contents.id')
        .where('layers.id', 'is', null)
        .where('spared_until', '<=', now())
        .execute();
      for (const { id } of orphans) await discardContent(database, id, signal);
    },
  };
}
