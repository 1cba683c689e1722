// Rows of readings shrink about twentyfold. Stored plain, they would keep the writer that ingest needs busy instead.
import { pipeline, Readable, type Transform } from 'node:stream';
import { pipeline as sendThrough } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import type { Response } from 'express';

import { readFile, storeFile } from '@/api/files/store';
import type { StoredFile } from '@/api/files/tables';
import type { Database, Db } from '@/api/platform/database/types';

type Content = AsyncIterable<Uint8Array | string> | Iterable<Uint8Array>;

/** A failure reaches whoever reads the result, so the callback has nothing to do. */
function through(content: Content, transform: Transform): Transform {
  return pipeline(Readable.from(content, { highWaterMark: 1 }), transform, () => {});
}

/** Stores a file gzipped, and gives the size that it has once unpacked. */
export async function storePacked(
  database: Database,
  description: Pick<StoredFile, 'org_id' | 'name' | 'content_type'>,
  content: Content,
): Promise<StoredFile> {
  const gzip = createGzip({ level: 4 });
  const file = await storeFile(database, description, through(content, gzip));
  return { ...file, size: gzip.bytesWritten };
}

export function readUnpacked(db: Db, id: string): Readable {
  return through(readFile(db, id), createGunzip());
}

export async function sendPacked(
  db: Db,
  response: Response,
  file: Pick<StoredFile, 'id' | 'name' | 'content_type'>,
): Promise<void> {
  response.attachment(file.name).type(file.content_type).vary('Accept-Encoding');
  if (!response.req.acceptsEncodings('gzip')) return sendThrough(readUnpacked(db, file.id), response);
  await sendThrough(readFile(db, file.id), response.setHeader('Content-Encoding', 'gzip'));
}
