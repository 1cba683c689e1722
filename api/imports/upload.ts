import express, { type Request, type RequestHandler } from 'express';
import multer, { memoryStorage, type StorageEngine } from 'multer';

import { invalid, tooLarge } from '@/api/platform/http/errors';
import { MAX_JSON_BYTES } from '@/api/platform/http/router';
import { MAX_FILE_BYTES } from '@/domain/imports/limits';

const MOST_FIELDS = 20;

/** Reads a form whose part `file` goes to `storage`, and whose other parts are options. */
export function formReader(storage: StorageEngine, mostBytes: number): RequestHandler {
  const limits = { fileSize: mostBytes, fieldSize: MAX_JSON_BYTES, fields: MOST_FIELDS };
  const read = multer({ storage, limits }).single('file');
  return (request, response, next) => {
    read(request, response, (error?: unknown) => {
      if (!error) return next();
      const { code, message } = error as NodeJS.ErrnoException;
      next(code === 'LIMIT_FILE_SIZE' ? tooLarge(mostBytes) : invalid('file', `The form cannot be read: ${message}`));
    });
  };
}

const readBytes = express.raw({ type: () => true, limit: MAX_FILE_BYTES });
const readForm = formReader(memoryStorage(), MAX_FILE_BYTES);

/** Takes a file as the whole body, or in a form. */
export const receiveUpload: RequestHandler = (request, response, next) =>
  (request.is('multipart/form-data') ? readForm : readBytes)(request, response, next);

/** The unchecked options of the query and the form together. */
export function optionsIn({ file, body, query }: Request): unknown {
  return Buffer.isBuffer(body) ? query : { filename: file?.originalname, ...query, ...body };
}

export function uploadIn(request: Request): { bytes: Uint8Array; options: unknown } {
  const { file, body } = request;
  return { bytes: Buffer.isBuffer(body) ? body : (file?.buffer ?? new Uint8Array()), options: optionsIn(request) };
}
