import { parentPort } from 'node:worker_threads';

import { withReader } from '@/api/platform/database/reader';
import { toApiError } from '@/api/platform/http/errors';
import { interpret } from '@/domain/imports/interpret';
import { FileError } from '@/domain/imports/limits';

import { prepareImport } from './prepare';
import { readFile } from './read/file';
import { templatesByKey } from './templateChoice';
import { FILE_READ, type ThreadJob, type ThreadReply } from './thread';
import { badFile } from './threadPool';

async function answer({ bytes, kind, job, location }: ThreadJob): Promise<ThreadReply> {
  try {
    const { sheet, encoding, mapping = {} } = job.options;
    const table = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), kind, { sheet, encoding });
    const file = interpret(table, kind, mapping, [...templatesByKey(job.templates).keys()]);
    if (file.layout.problem && !job.options.preview) throw badFile(file.layout.problem);
    parentPort?.postMessage(FILE_READ);
    return location ? await withReader(location, (db) => prepareImport(db, kind, { ...job, file })) : { file };
  } catch (error) {
    const { status, code, message, details, retryAfterS } =
      error instanceof FileError ? badFile(error.message) : toApiError(error);
    if (code === 'internal') throw error;
    return { refusal: { status, code, message, details, retryAfterS } };
  }
}

parentPort?.on('message', (job: ThreadJob) => void answer(job).then((reply) => parentPort?.postMessage(reply)));
