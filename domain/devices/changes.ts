import { uniqBy } from 'es-toolkit';

import { completeCalculations } from '../calculations/complete';
import { withSharedMarks } from '../marks/setting';
import type { BulkChanges, DeviceChanges } from './calls';
import { editChannels, given } from './channels';
import { MAX_CHANNELS, type DeviceProfile } from './schemas';
import { withChannelEdits } from './sharedEdits';

const foldTag = (tag: string): string => tag.toLowerCase();

export function distinctTags(tags: string[]): string[] {
  return uniqBy(tags, foldTag);
}

function changeTags(tags: string[], added: string[] = [], removed: string[] = []): string[] {
  const unwanted = removed.map(foldTag);
  return distinctTags([...tags.filter((tag) => !unwanted.includes(foldTag(tag))), ...added]);
}

export function slotAfter(channels: { slot: number }[]): number {
  return Math.max(-1, ...channels.map(({ slot }) => slot)) + 1;
}

/** What a change to many devices means for one of them. */
export function changesFor(device: DeviceProfile, bulk: BulkChanges): Partial<DeviceProfile> {
  const {
    add_tags: added = [],
    remove_tags: removed = [],
    add_group_ids,
    remove_group_ids,
    marks,
    channel_edits: edits,
    ...plain
  } = bulk;
  const edited = edits ? withChannelEdits(device.channels, edits) : device.channels;
  const channels = marks ? edited.map((each) => withSharedMarks(each, marks)) : edited;
  const fields = channels === device.channels ? plain : { ...plain, channels };
  if (added.length + removed.length === 0) return fields;
  return { ...fields, tags: changeTags(device.tags, added, removed) };
}

/** Only the server gives out slots. Until it has, a new channel has a negative one, which can be nobody else's. */
function provisionalSlot({ channels }: DeviceProfile): number {
  return Math.min(0, ...channels.map(({ slot }) => slot)) - MAX_CHANNELS;
}

/** The server stores this, and the app shows it while the change waits in the queue. */
export function applyChanges(
  device: DeviceProfile,
  { channels, remove_slots: removedSlots, add_tags: addedTags, remove_tags: removedTags, ...fields }: DeviceChanges,
  nextSlot = provisionalSlot(device),
): DeviceProfile {
  const changed = { ...device, ...given(fields) };
  if (channels || removedSlots) {
    const edited = editChannels(device.channels, channels ?? [], removedSlots ?? [], nextSlot);
    changed.channels = completeCalculations(edited, device.channels, device.id);
  }
  if (fields.tags || addedTags || removedTags) changed.tags = changeTags(changed.tags, addedTags, removedTags);
  changed.external_id ||= null;
  return changed;
}
