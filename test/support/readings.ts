import { chunk } from 'es-toolkit';

import type { addDevice } from './things';

/** Posts readings in batches that fit a request, and fails if any is rejected. */
export async function postHistory(
  device: Awaited<ReturnType<typeof addDevice>>,
  readings: { ts: number; value: number }[],
  channel = 'moisture',
) {
  for (const batch of chunk(readings, 10_000)) {
    const { status, body } = await device.send({ readings: batch.map((reading) => ({ ...reading, channel })) });
    if (status !== 200 || body.rejected.length > 0) throw new Error(`History was refused: ${JSON.stringify(body)}`);
  }
}

/** `count` readings `step` apart, the last at `end`. */
export function evenly(end: number, step: number, count: number, valueAt = (index: number) => 20 + (index % 10)) {
  return Array.from({ length: count }, (_unused, index) => ({
    ts: end - (count - 1 - index) * step,
    value: valueAt(index),
  }));
}
