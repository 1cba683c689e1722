import { aliasUnit, inChannelsUnit } from '../devices/aliases';
import { keysOf } from '../devices/channels';
import { MAX_CHANNELS, type ChannelSpec } from '../devices/schemas';
import { FUTURE_ALLOWANCE, type Reading } from '../monitor/readings';
import type { Rejection } from '../readings/calls';
import type { DecodedMessage, DecodedReading } from '../readings/decode';

/** `index` and `key` name the reading to its sender, should it be rejected. */
export type MappedReading = Reading & Pick<DecodedReading, 'index' | 'key'>;

const channelMaps = new WeakMap<ChannelSpec[], Map<string, ChannelSpec>>();

/** The channel that each key feeds. */
export function channelsByKey(channels: ChannelSpec[]): Map<string, ChannelSpec> {
  let byKey = channelMaps.get(channels);
  if (!byKey) {
    byKey = new Map(channels.flatMap((channel) => keysOf(channel).map((key) => [key, channel])));
    channelMaps.set(channels, byKey);
  }
  return byKey;
}

/** A message's readings for this device. A channel whose key is a field's exact path always gets that field. */
export function readingsFor(channels: ChannelSpec[], { readings, onRequest }: DecodedMessage): DecodedReading[] {
  if (!onRequest) return readings;
  const byKey = channelsByKey(channels);
  const routed = readings.flatMap((reading) => {
    const { key, path = key } = reading;
    if (path === key || !byKey.has(path) || byKey.get(path) === byKey.get(key)) return reading;
    // A position in a list may hold another variable next time, so the named channel is fed as well.
    const isInList = /(^|\.)\d+\./.test(path);
    return isInList || byKey.has(key) ? [reading, { ...reading, key: path }] : { ...reading, key: path };
  });
  return routed.concat(onRequest.filter(({ key }) => byKey.has(key)));
}

/** A word such as "fault" must not be stored there as 1. A plain channel made by hand may be meant for a state. */
function holdsNumbers({ kind, unit, from_device }: ChannelSpec): boolean {
  return kind !== 'state' && (unit !== '' || from_device === true);
}

function valueOn(channel: ChannelSpec, { key, value, unit, sentAs }: DecodedReading): number {
  // "Tripped" turns a fault on, but a pump whose status it is has stopped.
  if (sentAs === 'fault' && channel.quantity === 'running') return 0;
  return inChannelsUnit(value, unit ?? aliasUnit(channel, key), channel);
}

/** Gives each reading its channel and its time. `newestTimes` are those of the channels' newest readings, by slot. */
export function mapToChannels(
  channels: ChannelSpec[],
  readings: DecodedReading[],
  newestTimes: (number | null)[],
  now: number,
): { mapped: MappedReading[]; rejected: Rejection[] } {
  const byKey = channelsByKey(channels);
  const mapped: MappedReading[] = [];
  const rejected: Rejection[] = [];
  const newest = [...newestTimes];
  // An undated reading is the channel's newest, also when another came in the same millisecond.
  function stamp(slot: number): number {
    const after = (newest[slot] ?? 0) + 1;
    const time = after > now && after <= now + FUTURE_ALLOWANCE ? after : now;
    newest[slot] = time;
    return time;
  }
  for (const reading of readings) {
    const { index, key, ts } = reading;
    const channel = byKey.get(key);
    if (!channel)
      rejected.push({ index, channel: key, reason: `the device already has its limit of ${MAX_CHANNELS} channels` });
    else if (channel.calculation)
      rejected.push({ index, channel: key, reason: 'this channel is calculated, so send the value under another key' });
    else if ((reading.sentAs === 'word' || reading.sentAs === 'fault') && holdsNumbers(channel))
      rejected.push({ index, channel: key, reason: 'value is a word, not a number' });
    else
      mapped.push({
        slot: channel.slot,
        ts: ts ?? stamp(channel.slot),
        value: valueOn(channel, reading),
        index,
        key,
      });
  }
  return { mapped, rejected };
}
