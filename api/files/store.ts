import { randomUUID } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import type { Database, Db, Tx } from '@/api/platform/database/types';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { found } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { DAY, HOUR } from '@/domain/time';

import type { StoredFile } from './tables';

/** Readings wait while a part is written. */
const PART_BYTES = 64 * 1024;

/**
 * Files live in the database, so that every process reaches them and a backup holds them. Each part is a short write
 * of its own. The file expires in a day unless `setFileExpiry` keeps it, which also clears away failed attempts.
 */
export async function storeFile(
  database: Database,
  description: Pick<StoredFile, 'org_id' | 'name' | 'content_type'>,
  content: AsyncIterable<Uint8Array | string> | Iterable<Uint8Array | string>,
): Promise<StoredFile> {
  const id = randomUUID();
  await database.write((tx) =>
    tx.db
      .insertInto('files')
      .values({ ...description, id, size: 0, expires_at: tx.now + DAY })
      .execute(),
  );
  let pieces: Uint8Array[] = [];
  let size = 0;
  let storedSize = 0;
  let part = 0;
  const storePart = async (): Promise<void> => {
    const row = { file_id: id, part, bytes: Buffer.concat(pieces) };
    part++;
    [pieces, storedSize] = [[], size];
    await database.write((tx) => tx.db.insertInto('file_parts').values(row).execute());
  };
  for await (const piece of content) {
    const bytes = typeof piece === 'string' ? Buffer.from(piece) : piece;
    pieces.push(bytes);
    size += bytes.length;
    if (size - storedSize >= PART_BYTES) await storePart();
  }
  if (size > storedSize) await storePart();
  return database.write((tx) =>
    tx.db.updateTable('files').set({ size }).where('id', '=', id).returningAll().executeTakeFirstOrThrow(),
  );
}

/** Null keeps the files for good; `tx.now` discards them. */
export async function setFileExpiry(tx: Tx, ids: string[], expiresAt: number | null): Promise<void> {
  await tx.db.updateTable('files').set({ expires_at: expiresAt }).where('id', 'in', ids).execute();
}

export async function* readFile(db: Db, id: string): AsyncGenerator<Uint8Array> {
  for (let part = 0; ; part++) {
    const row = await db
      .selectFrom('file_parts')
      .select('bytes')
      .where('file_id', '=', id)
      .where('part', '=', part)
      .executeTakeFirst();
    if (!row) return;
    yield row.bytes;
  }
}

/** The caller has checked the right to see what is in the file. */
export async function sendFile(db: Db, response: Response, id: string): Promise<void> {
  const file = found(await db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst(), 'file');
  response.attachment(file.name).type(file.content_type).setHeader('Content-Length', file.size);
  await pipeline(readFile(db, id), response);
}

export function fileCleanup({ database, now }: Services): JobHandler {
  return {
    kind: 'files.cleanup',
    batchSize: 1,
    every: HOUR,
    async run() {
      const expired = await database.read.selectFrom('files').select('id').where('expires_at', '<=', now()).execute();
      for (const { id } of expired)
        await database.write((tx) => tx.db.deleteFrom('files').where('id', '=', id).execute());
    },
  };
}
