import { parentPort } from 'node:worker_threads';

import { hectaresOf } from '@/domain/sites/geometry';
import type { Boundary } from '@/domain/sites/schemas';

parentPort?.once('message', (json: string) => parentPort?.postMessage(hectaresOf(JSON.parse(json) as Boundary)));
