import { once } from 'node:events';

import { Mutex, sumBy } from 'es-toolkit';

import { invalid } from '@/api/platform/http/errors';
import { startThread } from '@/api/platform/threads';
import { hectaresOf, polygonsOf, shapeOf, type Shape } from '@/domain/sites/geometry';
import type { Boundary } from '@/domain/sites/schemas';

const FEW_CORNERS = 1000;

const oneThread = new Mutex();

async function hectaresOnThread(boundary: Boundary): Promise<number> {
  await oneThread.acquire();
  try {
    const thread = startThread('hectaresWorker', { workerData: JSON.stringify(boundary) });
    const [hectares] = (await once(thread, 'message')) as [number];
    return hectares;
  } finally {
    oneThread.release();
  }
}

/** As `shapeOf`, but a detailed boundary is measured on a thread, since readings would wait for it. */
export async function measureShape(fields: Parameters<typeof shapeOf>[0]): Promise<Shape | undefined> {
  const { geometry, circle } = fields;
  if (circle || !geometry) return shapeOf(fields);
  const corners = sumBy(polygonsOf(geometry).flat(), (ring) => ring.length);
  const hectares = corners <= FEW_CORNERS ? hectaresOf(geometry) : await hectaresOnThread(geometry);
  if (!(hectares > 0)) throw invalid('geometry', 'This boundary encloses no ground');
  return { geometry, circle: null, hectares };
}
