import { once } from 'node:events';

import { Mutex, sumBy } from 'es-toolkit';

import { invalid } from '@/api/platform/http/errors';
import { startThread } from '@/api/platform/threads';
import { polygonsOf, shapeOf, type Shape } from '@/domain/sites/geometry';
import type { Boundary } from '@/domain/sites/schemas';

const FEW_CORNERS = 1000;

const oneThread = new Mutex();

type ShapeFields = Parameters<typeof shapeOf>[0];

/** A shape with its geometry as stored, since writing out a detailed one is too slow to do twice. */
interface MeasuredShape {
  shape: Shape;
  geometryJson: string;
}

async function measureOnThread(geometry: Boundary): Promise<MeasuredShape> {
  await oneThread.acquire();
  try {
    const thread = startThread('hectaresWorker', {});
    // Readings that waited while the request was validated get through while the thread starts.
    await once(thread, 'online');
    const geometryJson = JSON.stringify(geometry);
    thread.postMessage(geometryJson);
    const [hectares] = (await once(thread, 'message')) as [number];
    return { shape: { geometry, circle: null, hectares }, geometryJson };
  } finally {
    oneThread.release();
  }
}

async function measure(fields: ShapeFields): Promise<MeasuredShape | undefined> {
  const { geometry, circle } = fields;
  const isDetailed = geometry && !circle && sumBy(polygonsOf(geometry).flat(), (ring) => ring.length) > FEW_CORNERS;
  if (isDetailed) return measureOnThread(geometry);
  const shape = shapeOf(fields);
  return shape && { shape, geometryJson: JSON.stringify(shape.geometry) };
}

/** As `shapeOf`, but a detailed boundary is measured on a thread, since readings would wait for it. */
export async function measureShape(fields: ShapeFields): Promise<MeasuredShape | undefined> {
  const measured = await measure(fields);
  if (measured && measured.shape.hectares <= 0) throw invalid('geometry', 'This boundary encloses no ground');
  return measured;
}
