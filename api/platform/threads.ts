import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Options for every thread. An entry point that runs the server from source names its loader here. */
export const threadDefaults: WorkerOptions = {};

/**
 * Starts a `*Worker.ts` script, given as `join(__dirname, name)` without its extension. The build puts each such
 * script beside the server, so that path holds there too.
 */
export function startThread(script: string, options: WorkerOptions): Worker {
  return new Worker(script + extname(__filename), { ...threadDefaults, ...options });
}
