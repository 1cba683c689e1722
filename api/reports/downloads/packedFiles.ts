import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import { readFile, storeFile } from '@/api/files/store';
import type { StoredFile } from '@/api/files/tables';
import type { Database, Db } from '@/api/platform/database/types';

import { pack, unpack, type Content } from './packing';

/** Stores a file gzipped, and gives the size that it has once unpacked. */
export async function storePacked(
  database: Database,
  description: Pick<StoredFile, 'org_id' | 'name' | 'content_type'>,
  content: Content,
): Promise<StoredFile> {
  const gzip = pack(content);
  const file = await storeFile(database, description, gzip);
  return { ...file, size: gzip.bytesWritten };
}

export function readUnpacked(db: Db, id: string): Readable {
  return unpack(readFile(db, id));
}

export async function sendPacked(
  db: Db,
  response: Response,
  file: Pick<StoredFile, 'id' | 'name' | 'content_type'>,
): Promise<void> {
  response.attachment(file.name).type(file.content_type).vary('Accept-Encoding');
  if (!response.req.acceptsEncodings('gzip')) return pipeline(readUnpacked(db, file.id), response);
  await pipeline(readFile(db, file.id), response.setHeader('Content-Encoding', 'gzip'));
}
