import { fstatSync, readSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';

import { FileError } from '@/domain/imports/limits';
import type { Row } from '@/domain/imports/table';
import { readBatches, type Batch, type ReadPlan } from '@/domain/loggers/batches';
import { findLayout } from '@/domain/loggers/layout';
import { SeriesIndex } from '@/domain/loggers/series';
import { survey } from '@/domain/loggers/survey';

import { bytesAsSource, streamTable, type ByteSource } from '../read/stream';
import type { FileSurvey, OpenRequest, ReaderReply, ReaderRequest } from './reader';

let startReading: ((plan: ReadPlan) => Iterator<Batch, undefined>) | undefined;
let batches: Iterator<Batch, undefined> | undefined;

function sourceOf(file: OpenRequest['file']): ByteSource {
  if (typeof file !== 'number') return bytesAsSource(Buffer.from(file.buffer, file.byteOffset, file.length));
  const { size } = fstatSync(file);
  return (position, length) => {
    const bytes = Buffer.allocUnsafe(Math.min(length, size - position));
    return bytes.subarray(0, readSync(file, bytes, 0, bytes.length, position));
  };
}

async function open({ file, options, now }: OpenRequest): Promise<FileSurvey> {
  const { head, separator, rows, ...about } = await streamTable(sourceOf(file), options);
  const layout = findLayout(head, separator, options.station_column === '' ? null : options.station_column);
  layout.decimalMark = options.decimal_mark ?? layout.decimalMark;
  function* dataRows(): Generator<Row> {
    for (const row of rows()) if (row.row > layout.start && row.cells.some(Boolean)) yield row;
  }
  const index = new SeriesIndex(layout);
  startReading = (plan) => readBatches(dataRows(), layout, index, plan);
  return { ...about, ...survey(dataRows(), layout, index, now, options.date_order) };
}

async function answer(request: ReaderRequest): Promise<ReaderReply> {
  try {
    if ('file' in request) return { result: await open(request) };
    if (request.plan) batches = startReading?.(request.plan);
    return { result: batches?.next().value };
  } catch (error) {
    if (error instanceof FileError) return { refusal: error.message };
    throw error;
  }
}

parentPort?.on('message', (request: ReaderRequest | 'close') => {
  if (request !== 'close') return void answer(request).then((reply) => parentPort?.postMessage(reply));
  startReading = undefined;
  batches = undefined;
});
