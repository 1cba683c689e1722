import express, { type Request, type RequestHandler } from 'express';
import multer, { memoryStorage } from 'multer';

import { invalid, tooLarge } from '@/api/platform/http/errors';
import { MAX_JSON_BYTES } from '@/api/platform/http/router';
import { MAX_FILE_BYTES } from '@/domain/imports/limits';

const MOST_FIELDS = 20;

const readBytes = express.raw({ type: () => true, limit: MAX_FILE_BYTES });
const readForm = multer({
  storage: memoryStorage(),
  limits: { fileSize: MAX_FILE_BYTES, fieldSize: MAX_JSON_BYTES, fields: MOST_FIELDS },
}).single('file');

/** Takes a file as the whole body, or as the part `file` of a form whose other parts are options. */
export const receiveUpload: RequestHandler = (request, response, next) => {
  if (!request.is('multipart/form-data')) return readBytes(request, response, next);
  readForm(request, response, (error?: unknown) => {
    if (!error) return next();
    const { code, message } = error as NodeJS.ErrnoException;
    next(
      code === 'LIMIT_FILE_SIZE' ? tooLarge(MAX_FILE_BYTES) : invalid('file', `The form cannot be read: ${message}`),
    );
  });
};

/** The file, and the unchecked options of the query and the form together. */
export function uploadIn({ file, body, query }: Request): { bytes: Uint8Array; options: unknown } {
  if (Buffer.isBuffer(body)) return { bytes: body, options: query };
  return { bytes: file?.buffer ?? new Uint8Array(), options: { filename: file?.originalname, ...query, ...body } };
}
