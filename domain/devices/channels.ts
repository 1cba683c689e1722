import { isNil, omitBy, pick } from 'es-toolkit';
import * as z from 'zod';

import { timeField } from '../fields';
import { conversionTo, converted } from '../measures/conversion';
import { QUANTITIES, QUANTITY_NAMES, type Quantity } from '../measures/quantities';
import { foldText } from '../search';
import { channelExtrasSchema, channelSpecSchema, MAX_CHANNELS, type ChannelSpec } from './schemas';

export const unitChangeSchema = z.object({
  convert_before: timeField
    .optional()
    .describe('With a new unit: when the device began to send it. Older readings are converted'),
});

/** A channel as it is sent: only its key is needed. */
export const channelInputSchema = channelSpecSchema.partial().required({ key: true }).extend(unitChangeSchema.shape);
export type ChannelInput = z.infer<typeof channelInputSchema>;

export const channelDraftSchema = channelSpecSchema.omit({ slot: true });
export type ChannelDraft = z.infer<typeof channelDraftSchema>;

export function keysOf({ key, aliases = [] }: ChannelInput): string[] {
  return [key, ...aliases];
}

/** The first key that would feed two channels. */
export function repeatedKey(channels: ChannelInput[]): string | undefined {
  const seen = new Set<string>();
  return channels.flatMap(keysOf).find((key) => seen.size === seen.add(key).size);
}

export function repeatedKeyMessage(key: string): string {
  return `The key "${key}" is used twice. Each key feeds one channel`;
}

export const channelListSchema = z
  .array(channelInputSchema)
  .max(MAX_CHANNELS, `A device has at most ${MAX_CHANNELS} channels`)
  .superRefine((channels, context) => {
    const key = repeatedKey(channels);
    if (key !== undefined) context.addIssue(repeatedKeyMessage(key));
  });

/** The fields that are given, so that spreading them leaves the others as they were. */
export function given<Fields extends object>(fields: Fields): Fields {
  return omitBy(fields, (value) => value === undefined) as Fields;
}

const EXTRA_FIELDS = channelExtrasSchema.keyof().options;

export function completeChannel(channel: ChannelInput, slot: number): ChannelSpec {
  const { key, label, unit = '', quantity = null, expected_interval_s = null, aliases = [] } = channel;
  const kind = channel.kind ?? (quantity ? QUANTITIES[quantity].kind : 'gauge');
  const extras = omitBy(pick(channel, EXTRA_FIELDS), isNil);
  return { slot, key, label: label || key, unit, kind, quantity, expected_interval_s, aliases, ...extras };
}

const LIMITS = ['low_mark', 'high_mark', 'max_rise_per_hour'] as const;

/** The marks and the limit that a channel has, in another unit. Empty if the units cannot be converted. */
export function limitsInUnit(channel: ChannelDraft, unit: string): Pick<ChannelDraft, (typeof LIMITS)[number]> {
  const conversion = conversionTo(unit, channel);
  return Object.fromEntries(
    LIMITS.flatMap((name) => {
      const limit = channel[name];
      return conversion && typeof limit === 'number' ? [[name, converted(limit, conversion)]] : [];
    }),
  );
}

/** When the history is converted, so are the marks that the edit leaves as they were. */
function editChannel(old: ChannelSpec, entry: ChannelInput): ChannelSpec {
  const edited = completeChannel({ ...old, ...given(entry) }, old.slot);
  if (!entry.convert_before) return edited;
  return { ...edited, ...omitBy(limitsInUnit(old, edited.unit), (_limit, name) => edited[name] !== old[name]) };
}

/**
 * A device's channels after an edit. An entry changes the channel with its slot or, without one, its key, and so keeps
 * that channel's history. Channels that are not named stay, since the device may have added them during the edit.
 */
export function editChannels(
  current: ChannelSpec[],
  entries: ChannelInput[],
  removedSlots: number[],
  nextSlot: number,
): ChannelSpec[] {
  const unnamed = new Map(current.filter(({ slot }) => !removedSlots.includes(slot)).map((old) => [old.slot, old]));
  const claimed = new Set(entries.map(({ slot }) => slot));
  const named = entries.flatMap((entry) => {
    const isStored = entry.slot !== undefined && entry.slot >= 0;
    const old = [...unnamed.values()].find(
      ({ slot, key }) => slot === entry.slot || (!isStored && key === entry.key && !claimed.has(slot)),
    );
    if (!old) {
      if (isStored) return [];
      const added = completeChannel(entry, nextSlot);
      nextSlot++;
      return [added];
    }
    unnamed.delete(old.slot);
    return [editChannel(old, entry)];
  });
  return [...named, ...unnamed.values()];
}

/** The edit after which the source's keys feed the target. The other channels keep their order. */
export function mergeChanges(
  channels: ChannelSpec[],
  source: ChannelSpec,
  target: ChannelSpec,
): { channels: ChannelSpec[]; remove_slots: number[] } {
  const aliases = [...target.aliases, ...keysOf(source)];
  const ownUnits =
    source.unit && source.unit !== target.unit ? keysOf(source).map((key) => [key, source.unit] as const) : [];
  const units = { ...target.alias_units, ...Object.fromEntries(ownUnits), ...source.alias_units };
  const fields = { aliases, alias_units: Object.keys(units).length === 0 ? null : units };
  return { channels: withChannel(channels, target.slot, fields), remove_slots: [source.slot] };
}

export function withChannel(channels: ChannelSpec[], slot: number, fields: Partial<ChannelDraft>): ChannelSpec[] {
  return channels.map((channel) => (channel.slot === slot ? { ...channel, ...fields } : channel));
}

export function judgesRise({ kind, rules_judge_rise }: Pick<ChannelSpec, 'kind' | 'rules_judge_rise'>): boolean {
  return kind === 'counter' && rules_judge_rise === true;
}

/** A channel that a message created and that nobody has described since. */
export function isUndescribed({ key, label, unit, quantity, calculation }: ChannelDraft): boolean {
  return !calculation && label === key && unit === '' && quantity === null;
}

/** The quantity that a key or label spells out, as in `airTemp_2`. It is only ever offered, never applied unasked. */
export function suggestQuantity(text: string): Quantity | undefined {
  const words = foldText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).split(/[^a-z0-9]+/);
  const spelledOut = (name: Quantity): boolean =>
    name.split('_').every((part) => words.some((word) => word === part || (word.length > 2 && part.startsWith(word))));
  // "Temperature" alone could be of the air, the soil or a bearing.
  return QUANTITY_NAMES.filter((name) => name !== 'temperature' && spelledOut(name)).sort(
    (a, b) => b.split('_').length - a.split('_').length,
  )[0];
}
