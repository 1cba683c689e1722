import { difference, intersection, isEqual, union } from 'es-toolkit';

import type { BodyOf } from '../call';
import { changesBetween } from '../patches';
import type { updateDevice } from './calls';
import { slotOrKey, type ChannelChange } from './channelChanges';
import type { ChannelInput } from './channels';

type DevicePatch = BodyOf<typeof updateDevice>;
type DeviceFields = Pick<
  DevicePatch,
  'name' | 'type' | 'site_id' | 'lat' | 'lon' | 'expected_interval_s' | 'external_id'
> & {
  channels: ChannelInput[];
  tags: string[];
  group_ids: string[];
};

const slotsOf = (channels: ChannelInput[]): number[] => channels.flatMap(({ slot }) => slot ?? []);

function changeOf(old: ChannelInput | undefined, channel: ChannelInput): ChannelChange[] {
  if (!old) return [channel];
  const change = changesBetween(old, channel) as ChannelChange;
  const name = slotOrKey(old);
  if (Object.keys(change).length === 0) return [];
  return [typeof name === 'number' ? { ...change, slot: name } : { key: name, ...change }];
}

/** The order is sent only if it is not the one that follows by itself, with new channels last. */
function channelChanges(before: ChannelInput[], after: ChannelInput[]): DevicePatch {
  if (isEqual(before, after)) return {};
  const oldOf = (channel: ChannelInput): ChannelInput | undefined => before.find(({ slot }) => slot === channel.slot);
  const order = after.map(slotOrKey);
  const isReordered = !isEqual(order, union(intersection(before.map(slotOrKey), order), order));
  return {
    change_channels: after.flatMap((channel) => changeOf(oldOf(channel), channel)),
    remove_slots: difference(slotsOf(before), slotsOf(after)),
    ...(isReordered && { channel_order: order }),
  };
}

/** As `changesBetween`, in the terms of a device's PATCH. */
export function deviceChangesBetween(before: DeviceFields, after: DeviceFields): DevicePatch {
  const { channels, tags, group_ids: groupIds, ...fields } = after;
  const tagChanges = { add_tags: difference(tags, before.tags), remove_tags: difference(before.tags, tags) };
  return {
    ...changesBetween(before, fields, [['lat', 'lon']]),
    ...channelChanges(before.channels, channels),
    ...(!isEqual(tags, before.tags) && tagChanges),
    add_group_ids: difference(groupIds, before.group_ids),
    remove_group_ids: difference(before.group_ids, groupIds),
  };
}
