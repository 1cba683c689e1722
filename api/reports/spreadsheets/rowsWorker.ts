import { once } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';

import type { ExportFormat } from '@/domain/reports/schemas';

import { pack } from '../downloads/packing';
import { csvContent, jsonContent, type FileContent } from './rows';
import type { Slice } from './slices';
import { xlsxContent } from './xlsx';

/** `'more'` is answered with a slice, or with nothing at the end of the file. The unpacked size comes last. */
export type RowsMessage = 'more' | { packed: Uint8Array } | { size: number };

const CONTENT: Record<ExportFormat, FileContent> = { csv: csvContent, json: jsonContent, xlsx: xlsxContent };

async function writeFile(port: MessagePort, format: ExportFormat): Promise<void> {
  const send = (message: RowsMessage): void => port.postMessage(message);
  async function* askForSlices(): AsyncGenerator<Slice> {
    for (;;) {
      send('more');
      const [slice] = (await once(port, 'message')) as [Slice | undefined];
      if (!slice) return;
      yield slice;
    }
  }
  const file = pack(CONTENT[format](askForSlices()));
  for await (const packed of file as AsyncIterable<Uint8Array>) send({ packed });
  send({ size: file.bytesWritten });
}

if (parentPort) void writeFile(parentPort, workerData as ExportFormat);
