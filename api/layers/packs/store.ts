import { fork } from 'node:child_process';
import { on } from 'node:events';

import type { BulkInsert, Database } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { workerScript } from '@/api/platform/threads';
import { MINUTE } from '@/domain/time';

import type { LayerContent, PackFormat, PackMessage } from './pack';

const INSERT_TILES: BulkInsert = {
  table: 'layer_tiles',
  columns: { content_id: 'text', tile: 'bigint', bytes: 'bytea' },
  onConflict: 'on conflict do nothing',
};

/** How long the reader may go without finding a batch of tiles. */
const PATIENCE = MINUTE;

export async function storePack(
  database: Database,
  id: string,
  format: PackFormat,
  path: string,
): Promise<LayerContent> {
  const reader = fork(workerScript('tilePackWorker'), [format, path], {
    execArgv: ['--max-old-space-size=256'],
    serialization: 'advanced',
    env: {} as NodeJS.ProcessEnv,
  });
  const deadline = setTimeout(() => reader.kill('SIGKILL'), PATIENCE);
  try {
    for await (const [message] of on(reader, 'message', { close: ['exit'] }) as AsyncIterable<[PackMessage]>) {
      if ('refusal' in message) throw invalid('file', message.refusal);
      if ('content' in message) return message.content;
      const values = message.batch.flatMap(([tile, bytes]) => [id, tile, bytes]);
      await database.write((tx) => tx.bulkInsert(INSERT_TILES, values));
      deadline.refresh();
      reader.send('next');
    }
    throw invalid('file', `This ${format} file takes too much time or memory to read`);
  } finally {
    clearTimeout(deadline);
    reader.kill('SIGKILL');
  }
}
