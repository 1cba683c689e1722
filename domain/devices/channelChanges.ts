import { sortBy } from 'es-toolkit';
import * as z from 'zod';

import { changeList, isListChange, patchOf } from '../patches';
import { channelInputSchema, type ChannelInput } from './channels';
import { channelSpecSchema, MAX_CHANNELS, type ChannelSpec } from './schemas';

const channelChangeSchema = patchOf(channelInputSchema).refine(
  ({ slot, key }) => slot !== undefined || key !== undefined,
  'Name the channel by its slot or its key',
);
export type ChannelChange = z.infer<typeof channelChangeSchema>;

/** Unlike a whole list of channels, these say nothing of the keys and the order that others may have changed. */
export const channelChangesSchema = z
  .object({
    change_channels: z
      .array(channelChangeSchema)
      .max(MAX_CHANNELS)
      .describe('Matched by slot, or else by key, and changed where they stand. New ones go last'),
    channel_order: z
      .array(z.union([z.int(), channelSpecSchema.shape.key]))
      .max(MAX_CHANNELS)
      .describe('The slots, or keys, of the channels to put first'),
  })
  .partial();

interface WholeChannels {
  channels?: ChannelInput[];
  remove_slots?: number[];
}

/** A channel that the server has not stored yet is known only by its key. */
export function slotOrKey({ slot = -1, key = '' }: ChannelChange): number | string {
  return slot >= 0 ? slot : key;
}

function withWholeAliases({ aliases, ...fields }: ChannelChange, present: string[]): Partial<ChannelInput> {
  if (!aliases) return fields;
  return {
    ...fields,
    aliases: isListChange(aliases) ? channelSpecSchema.shape.aliases.parse(changeList(present, aliases)) : aliases,
  };
}

/** The same edit, with `change_channels` and `channel_order` written out as a whole list. */
export function withWholeChannels<Edit extends WholeChannels & z.infer<typeof channelChangesSchema>>(
  present: ChannelSpec[],
  edit: Edit,
): Omit<Edit, keyof typeof channelChangesSchema.shape> {
  const { change_channels: changes = [], channel_order: order = [], ...fields } = edit;
  if (changes.length + order.length === 0) return fields;

  const entries: ChannelChange[] = [...changes, ...(edit.channels ?? [])];
  const unplaced = new Map(entries.map((entry) => [slotOrKey(entry), entry]));
  const staying = present
    .filter(({ slot }) => !edit.remove_slots?.includes(slot))
    .map(({ slot, key, aliases }) => {
      const name = unplaced.has(slot) ? slot : key;
      const change = unplaced.get(name);
      unplaced.delete(name);
      return { ...withWholeAliases(change ?? {}, aliases), slot, key: change?.key ?? key };
    });
  const added = [...unplaced.values()]
    .map((entry) => withWholeAliases(entry, []))
    .filter((entry): entry is ChannelInput => entry.key !== undefined);

  function placeOf({ slot, key }: ChannelInput): number {
    const place = order.findIndex((name) => name === slot || name === key);
    return place < 0 ? order.length : place;
  }
  return { ...fields, channels: sortBy<ChannelInput>([...staying, ...added], [placeOf]) };
}
