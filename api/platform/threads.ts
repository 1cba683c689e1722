import { join } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** The build puts each `*Worker.ts` beside the server. An entry point that runs from source names that folder here. */
export const workerScripts = { folder: __dirname };

export function workerScript(name: string): string {
  return join(workerScripts.folder, `${name}.js`);
}

export function startThread(name: string, options: WorkerOptions): Worker {
  return new Worker(workerScript(name), options);
}
