import { parseChannels } from '@/api/fleet/load';
import { newConfigStamp } from '@/api/fleet/monitor/configs';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { SLOTS_PER_DEVICE } from '@/api/readings/series';
import { MAX_CHANNELS, type ChannelSpec } from '@/domain/devices/schemas';
import { withUnit } from '@/domain/measures/format';
import { possibleValueTest, QUANTITIES } from '@/domain/measures/quantities';
import { FUTURE_ALLOWANCE, type Reading } from '@/domain/monitor/readings';
import type { Rejection } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

type Inlets = Map<string, { channel: ChannelSpec; isPossible: (value: number) => boolean }>;

const inletsByList = new WeakMap<ChannelSpec[], Inlets>();

function inletsOf(channels: ChannelSpec[]): Inlets {
  let inlets = inletsByList.get(channels);
  if (!inlets) {
    inlets = new Map(
      channels.flatMap((channel) =>
        [channel.key, ...channel.aliases].map((key) => [key, { channel, isPossible: possibleValueTest(channel) }]),
      ),
    );
    inletsByList.set(channels, inlets);
  }
  return inlets;
}

export function unknownKeys({ config }: DeviceMonitor, { readings }: DecodedMessage): string[] {
  const inlets = inletsOf(config.channels);
  const room = Math.min(MAX_CHANNELS - config.channels.length, SLOTS_PER_DEVICE - config.next_slot);
  const unknown = readings.filter(({ key }) => !inlets.has(key));
  return unknown.length === 0 ? [] : [...new Set(unknown.map(({ key }) => key))].slice(0, room);
}

export async function addChannels(tx: Tx, monitor: DeviceMonitor, keys: string[]): Promise<void> {
  const { config } = monitor;
  const added = keys.map((key, index): ChannelSpec => ({
    slot: config.next_slot + index,
    key,
    label: key,
    unit: '',
    kind: 'gauge',
    quantity: key === 'latitude' || key === 'longitude' ? key : null,
    expected_interval_s: null,
    aliases: [],
  }));
  const columns = {
    channels: JSON.stringify([...config.channels, ...added]),
    next_slot: config.next_slot + added.length,
  };
  await tx.db.updateTable('devices').set(columns).where('id', '=', config.id).execute();
  monitor.config = { ...config, ...columns, channels: parseChannels(columns.channels), stamp: newConfigStamp() };
  tx.announce({ topic: 'devices', org_id: config.org_id, ids: [config.id] });
}

/** Gives each reading its channel and time, and sets aside those that the channel cannot have measured. */
export function assignChannels(
  { config, state }: DeviceMonitor,
  message: DecodedMessage,
  now: number,
): { readings: Reading[]; rejected: Rejection[] } {
  const inlets = inletsOf(config.channels);
  const readings: Reading[] = [];
  const rejected = [...message.rejected];
  const newest = [...state.times];
  // An undated reading is the channel's newest, also when another came in the same millisecond.
  const stamp = (slot: number): number => {
    const after = (newest[slot] ?? 0) + 1;
    return (newest[slot] = after > now && after <= now + FUTURE_ALLOWANCE ? after : now);
  };
  for (const { index, key, value, ts } of message.readings) {
    const inlet = inlets.get(key);
    if (!inlet) {
      rejected.push({ index, channel: key, reason: `the device already has its limit of ${MAX_CHANNELS} channels` });
    } else if (inlet.isPossible(value)) {
      readings.push({ slot: inlet.channel.slot, ts: ts ?? stamp(inlet.channel.slot), value });
    } else {
      const { quantity, unit } = inlet.channel;
      const measured = quantity ? QUANTITIES[quantity].label : 'Temperature';
      rejected.push({
        index,
        channel: key,
        reason: `${withUnit(value, unit)} is impossible for ${measured}: the probe may have failed`,
      });
    }
  }
  return { readings, rejected: rejected.sort((a, b) => a.index - b.index) };
}
