import { parentPort } from 'node:worker_threads';

import { interpret } from '@/domain/imports/interpret';
import { FileError } from '@/domain/imports/limits';

import { readFile } from './read/file';
import type { FileJob, FileReply } from './thread';

async function answer({ bytes, kind, sheet, encoding, mapping, templateKeys }: FileJob): Promise<FileReply> {
  try {
    const table = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), kind, { sheet, encoding });
    return interpret(table, kind, mapping, templateKeys);
  } catch (error) {
    if (error instanceof FileError) return { refusal: error.message };
    throw error;
  }
}

parentPort?.on('message', (job: FileJob) => void answer(job).then((reply) => parentPort?.postMessage(reply)));
