import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import type { StorageEngine } from 'multer';

import { invalid, tooLarge } from '@/api/platform/http/errors';
import { MAX_LOGGER_FILE_BYTES } from '@/domain/imports/limits';

import { BUSY } from '../threadPool';
import { formReader, optionsIn } from '../upload';

const MOST_SPOOLED = 10;
let spooled = 0;

async function copy(upload: Readable, file: FileHandle): Promise<void> {
  let size = 0;
  for await (const chunk of upload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > MAX_LOGGER_FILE_BYTES) throw tooLarge(MAX_LOGGER_FILE_BYTES);
    await file.appendFile(chunk);
  }
}

async function receive(request: Request, response: Response, file: FileHandle): Promise<void> {
  if (Number(request.get('Content-Length')) > MAX_LOGGER_FILE_BYTES) throw tooLarge(MAX_LOGGER_FILE_BYTES);
  const storage: StorageEngine = {
    _handleFile: (_request, { stream }, done) => void copy(stream, file).then(() => done(null, {}), done),
    _removeFile: (_request, _file, done) => done(null),
  };
  try {
    if (request.is('multipart/form-data'))
      await promisify(formReader(storage, MAX_LOGGER_FILE_BYTES))(request, response);
    else await copy(request, file);
  } catch (error) {
    throw request.readableAborted ? invalid('file', 'The upload was broken off') : error;
  }
}

/** Puts an upload on the disk, not in memory. The file has no name there, so not even a crash leaves it behind. */
export async function withSpooledUpload<Result>(
  request: Request,
  response: Response,
  work: (descriptor: number, options: unknown) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `lapwing-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  spooled++;
  try {
    await unlink(path);
    if (spooled > MOST_SPOOLED) throw BUSY;
    await receive(request, response, file);
    return await work(file.fd, optionsIn(request));
  } finally {
    spooled--;
    await file.close();
  }
}
