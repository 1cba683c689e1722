import { pageOfChannels, readChannel, readDevice } from '@/api/fleet/read';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { DeviceChanges } from '@/domain/devices/calls';
import {
  createChannel,
  deleteChannel,
  getChannel,
  listChannels,
  mergeChannel,
  updateChannel,
} from '@/domain/devices/channelCalls';
import { splitChannelId } from '@/domain/devices/channelId';
import { repeatedKey, repeatedKeyMessage, withChannel } from '@/domain/devices/channels';
import type { ChannelSpec } from '@/domain/devices/schemas';

import { editDevices } from './edit';
import { followMerge } from './followMerge';
import { mergeChannels } from './merge';

function editChannel(
  tx: Tx,
  scope: Scope,
  id: string,
  change: (slot: number, channels: ChannelSpec[]) => DeviceChanges,
): Promise<void> {
  const { deviceId, slot } = splitChannelId(id);
  return editDevices(tx, scope, [deviceId], ({ channels }) => {
    found(
      channels.find((channel) => channel.slot === slot),
      'channel',
    );
    return change(slot, channels);
  });
}

export const channelRoutes: Route[] = [
  route(createChannel, ({ body: { device_id: deviceId, ...channel }, scope, write }) =>
    write(async (tx) => {
      await editDevices(tx, scope, [deviceId], (device) => {
        const channels = [...device.channels, channel];
        const key = repeatedKey(channels);
        if (key !== undefined) throw invalid('key', repeatedKeyMessage(key));
        return { channels };
      });
      const { channels } = await readDevice(tx.db, scope, deviceId, tx.now);
      return channels[channels.length - 1];
    }),
  ),
  route(listChannels, ({ query, scope, db, services }) => pageOfChannels(db, scope, query, services.now())),
  route(getChannel, ({ params, scope, db, services }) => readChannel(db, scope, params.id, services.now())),
  route(updateChannel, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      await editChannel(tx, scope, id, (slot, channels) => ({ channels: withChannel(channels, slot, body) }));
      return readChannel(tx.db, scope, id, tx.now);
    }),
  ),
  route(deleteChannel, ({ params, scope, write }) =>
    write((tx) => editChannel(tx, scope, params.id, (slot) => ({ remove_slots: [slot] }))),
  ),
  route(mergeChannel, ({ params, body, scope, write }) =>
    write(async (tx) => {
      await mergeChannels(tx, scope, params.id, body.into);
      await followMerge(tx, { sourceId: params.id, targetId: body.into });
      return readChannel(tx.db, scope, body.into, tx.now);
    }),
  ),
];
