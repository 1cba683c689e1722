import { groupBy, uniqBy } from 'es-toolkit';

import { editDevices } from '@/api/devices/edit';
import { hasHistory } from '@/api/fleet/monitor/history';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { ownScope } from '@/api/platform/scope';
import { SLOTS_PER_DEVICE } from '@/api/readings/series';
import { channelsAfterArrival, isUnnamed } from '@/domain/devices/arrivals';
import type { ChannelInput } from '@/domain/devices/channels';
import { MAX_CHANNELS, type ChannelSpec } from '@/domain/devices/schemas';
import { describeFields } from '@/domain/messages/describe';
import { channelsByKey, readingsFor } from '@/domain/messages/mapping';

import { forgetExample } from './example';
import type { Arrival } from './identify';

/** Channels that the table of known fields could not describe. Devices of one make share their channel objects. */
const lookedUp = new WeakSet<ChannelSpec>();

function roomFor({ config }: DeviceMonitor): number {
  return Math.min(MAX_CHANNELS - config.channels.length, SLOTS_PER_DEVICE - config.next_slot);
}

/** False for nearly every message, which therefore costs one look-up a reading. */
function mayChangeChannels({ monitor, message }: Arrival): boolean {
  const { config, state } = monitor;
  const byKey = channelsByKey(config.channels);
  return (
    !message.simulated &&
    readingsFor(config.channels, message).some(({ key }) => {
      const channel = byKey.get(key);
      if (!channel) return roomFor(monitor) > 0;
      if (!message.makersFormat) return false;
      const isFirst = !state.times[channel.slot] && !state.failed_at?.[channel.slot];
      return isFirst || (isUnnamed(channel) && !lookedUp.has(channel));
    })
  );
}

async function planChannels(tx: Tx, arrivals: Arrival[]): Promise<ChannelInput[] | undefined> {
  const [{ monitor }] = arrivals;
  const { channels } = monitor.config;
  const readings = uniqBy(
    arrivals.flatMap(({ message }) => readingsFor(channels, message)),
    ({ key }) => key,
  );
  const byKey = channelsByKey(channels);
  const placed = readings.filter(({ key }) => byKey.has(key));
  const unplaced = readings.filter(({ key }) => !byKey.has(key)).slice(0, MAX_CHANNELS);
  const fields = describeFields([...placed, ...unplaced], {
    makersFormat: arrivals.some(({ message }) => message.makersFormat),
    otherNames: arrivals
      .flatMap(({ message }) => message.ignored ?? [])
      .slice(0, MAX_CHANNELS)
      .map(({ field }) => field),
  });
  const unsent = channels.filter((channel) => !placed.some(({ key }) => byKey.get(key) === channel));
  if (unsent.some(({ quantity }) => quantity && fields.some((field) => field.quantity === quantity)))
    await forgetExample(tx, monitor);

  const inUse = new Set(channels.filter(({ slot }) => monitor.state.times[slot]));
  const plan = (): ChannelInput[] | undefined =>
    channelsAfterArrival(channels, fields, { hasReadings: (channel) => inUse.has(channel), room: roomFor(monitor) });

  const planned = plan();
  if (!planned) {
    for (const { key } of placed) lookedUp.add(byKey.get(key) as ChannelSpec);
    return undefined;
  }
  // A channel that was never fed may hold imported history, which another unit or kind would falsify.
  for (const channel of channels) {
    const { unit, kind } = planned.find(({ slot }) => slot === channel.slot) ?? channel;
    if (inUse.has(channel) || (unit === channel.unit && kind === channel.kind)) continue;
    if (await hasHistory(tx.db, monitor, channel.slot)) inUse.add(channel);
  }
  return plan();
}

/** Gives the fields that have no channel one: a template's that waits for such a field, or else a new one. */
export async function provideChannels(tx: Tx, arrivals: Arrival[]): Promise<void> {
  const plans = new Map<string, { monitor: DeviceMonitor; channels: ChannelInput[] }>();
  for (const [id, own] of Object.entries(
    groupBy(arrivals.filter(mayChangeChannels), ({ monitor }) => monitor.config.id),
  )) {
    const channels = await planChannels(tx, own);
    if (channels) plans.set(id, { monitor: own[0].monitor, channels });
  }
  if (plans.size === 0) return;

  const configs = [...plans.values()].map(({ monitor }) => monitor.config);
  for (const [orgId, own] of Object.entries(groupBy(configs, (config) => config.org_id))) {
    const ids = own.map(({ id }) => id);
    await editDevices(tx, ownScope(orgId), ids, ({ id }) => ({ channels: plans.get(id)?.channels }));
  }
  // The edit may also have converted thresholds and brought in a group's rules.
  for (const edited of await lockMonitors(tx, [...plans.keys()]))
    Object.assign(plans.get(edited.config.id)?.monitor ?? {}, edited);
}
