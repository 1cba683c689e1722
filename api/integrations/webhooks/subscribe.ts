import { difference, uniq } from 'es-toolkit';

import { visibleChannels } from '@/api/fleet/channels';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import { reconfigureDevices } from '@/api/fleet/monitor/monitors';
import { insertMany } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { notFound } from '@/api/platform/http/errors';
import type { Scope } from '@/api/platform/scope';
import { splitChannelId } from '@/domain/devices/channelId';

/**
 * Brings the devices in line with a webhook's channels. Only those that are added must be visible: one whose share has
 * ended may stay, sends nothing, and is sent again if the site is shared again.
 */
export async function subscribe(
  tx: Tx,
  scope: Scope,
  webhookId: string,
  before: string[],
  after: string[],
): Promise<void> {
  const added = difference(after, before);
  if ((await visibleChannels(tx.db, scope, added)).length < added.length) throw notFound('channel', 'channel_ids');
  const deviceIds = uniq([...before, ...after].map((id) => splitChannelId(id).deviceId));
  await reconfigureDevices(tx, deviceIds, async () => {
    const devices = await lockDevices(tx, deviceIds);
    const existing = new Set(devices.map((device) => device.device_id));
    const rows = after
      .map(splitChannelId)
      .filter(({ deviceId }) => existing.has(deviceId))
      .map(({ deviceId, slot }) => ({ device_id: deviceId, webhook_id: webhookId, slot }));
    await tx.db.deleteFrom('webhook_channels').where('webhook_id', '=', webhookId).execute();
    await insertMany(tx, 'webhook_channels', rows);
  });
}
