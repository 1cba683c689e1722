import { parentPort, workerData } from 'node:worker_threads';

import { hectaresOf } from '@/domain/sites/geometry';
import type { Boundary } from '@/domain/sites/schemas';

parentPort?.postMessage(hectaresOf(JSON.parse(workerData as string) as Boundary));
