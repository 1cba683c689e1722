import { chunk } from 'es-toolkit';

import { visibleChannels } from '@/api/fleet/channels';
import { ownScope } from '@/api/platform/scope';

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

/** A device's channel as the store knows it. */
export async function storedChannel(server, device, index = 0) {
  const { read } = server.services.database;
  return (await visibleChannels(read, ownScope(device.org_id), [device.channels[index].id]))[0];
}

/** All of a channel's readings, through `/raw`, with times in milliseconds. */
export async function rawReadings(client, channelId: string, query = '') {
  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).next_cursor)
    pages.push(await client.get(`/channels/${channelId}/raw?${query}${cursor && `&cursor=${cursor}`}`));
  return pages.flatMap(({ items }) => items.map(({ ts, value }) => ({ ts: Date.parse(ts), value })));
}
