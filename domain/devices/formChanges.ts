import { difference, isEqual } from 'es-toolkit';

import type { BodyOf } from '../call';
import { changesBetween } from '../patches';
import type { updateDevice } from './calls';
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

/** Every channel is named, since the list gives their order, but a stored one carries only its changed fields. */
function channelChanges(before: ChannelInput[], after: ChannelInput[]): DevicePatch {
  if (isEqual(before, after)) return {};
  const channels = after.map((channel) => {
    const old = before.find(({ slot }) => slot === channel.slot);
    return old ? { ...changesBetween(old, channel, [['aliases']]), slot: channel.slot, key: channel.key } : channel;
  }) as ChannelInput[];
  return { channels, remove_slots: difference(slotsOf(before), slotsOf(after)) };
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
