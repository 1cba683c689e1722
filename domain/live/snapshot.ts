import * as z from 'zod';

import { defineCall } from '../call';
import { channelSpecSchema, deviceProfileSchema, type ChannelSpec, type DeviceProfile } from '../devices/schemas';
import { estateSchema, type Estate } from './protocol';

/** An estate in which each distinct list of channels is written once. */
export const snapshotSchema = estateSchema.extend({
  now: z.number(),
  cursor: z.string().optional().describe('For `GET /changes`'),
  channel_sets: z.array(z.array(channelSpecSchema)),
  devices: z.array(deviceProfileSchema.extend({ channels: z.number().describe('An index into channel_sets') })),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const getSnapshot = defineCall({
  method: 'GET',
  path: '/snapshot',
  summary: 'Read everything that the map shows, to be kept current by the live socket',
  access: 'viewer',
  response: snapshotSchema,
});

/** `channelSets` grows as devices are packed. */
export function devicePacker(): {
  channelSets: ChannelSpec[][];
  packDevice: (device: DeviceProfile) => Snapshot['devices'][number];
} {
  const channelSets: ChannelSpec[][] = [];
  const indexes = new Map<string | ChannelSpec[], number>();
  const indexOf = (channels: ChannelSpec[]): number => {
    const known = indexes.get(channels);
    if (known !== undefined) return known;
    const text = JSON.stringify(channels);
    const index = indexes.get(text) ?? channelSets.push(channels) - 1;
    indexes.set(text, index).set(channels, index);
    return index;
  };
  return { channelSets, packDevice: (device) => ({ ...device, channels: indexOf(device.channels) }) };
}

export function packSnapshot(estate: Estate, now: number): Snapshot {
  const { channelSets, packDevice } = devicePacker();
  const devices = estate.devices.map(packDevice);
  return { ...estate, now, channel_sets: channelSets, devices };
}

export function unpackSnapshot({ now: _now, channel_sets: channelSets, ...packed }: Snapshot): Estate {
  return {
    ...packed,
    devices: packed.devices.map((device) => ({ ...device, channels: channelSets[device.channels] })),
  };
}
