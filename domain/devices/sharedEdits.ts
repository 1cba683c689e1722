import { difference, isEqual, isNil, union } from 'es-toolkit';
import type * as z from 'zod';

import { belongsOnPin, channelWithKey, inputsOf } from '../calculations/inputs';
import { adaptedTo } from './arrivals';
import {
  channelDraftSchema,
  completeChannel,
  keysOf,
  unitChangeSchema,
  type ChannelDraft,
  type ChannelInput,
} from './channels';
import { sharesKey, unitsAgree } from './pairing';
import type { ChannelSpec } from './schemas';

/** What devices of one template may have in common, and what people call it. */
const FIELD_NAMES = {
  label: 'name',
  quantity: 'quantity',
  unit: 'unit',
  kind: 'kind',
  expected_interval_s: 'interval',
  depth_cm: 'depth',
  low_mark: 'low mark',
  high_mark: 'high mark',
  mark_style: 'kind of marks',
  max_rise_per_hour: 'fastest rise',
  rules_judge_rise: 'what rules judge',
  calculation: 'calculation',
} satisfies Partial<Record<keyof ChannelDraft, string>>;
export const DESCRIBING_FIELDS = Object.keys(FIELD_NAMES) as (keyof typeof FIELD_NAMES)[];
const MARK_FIELDS: typeof DESCRIBING_FIELDS = ['low_mark', 'high_mark', 'mark_style'];

export const channelEditSchema = unitChangeSchema.extend({
  before: channelDraftSchema.nullable().describe('Null for a new channel'),
  after: channelDraftSchema,
});
export type ChannelEdit = z.infer<typeof channelEditSchema>;

function changedFields(before: ChannelDraft, after: ChannelDraft): typeof DESCRIBING_FIELDS {
  return DESCRIBING_FIELDS.filter((field) => !isEqual(before[field] ?? null, after[field] ?? null));
}

/** As "depth, low mark". Empty if the channel is described as it was. */
export function nameChanges(before: ChannelDraft, after: ChannelDraft): string {
  return changedFields(before, after)
    .map((field) => FIELD_NAMES[field])
    .join(', ');
}

/** The edits that other devices can take too. Removing a channel is not one, since it would delete their readings. */
export function channelEditsBetween(
  earlier: ChannelSpec[],
  later: ChannelSpec[],
  sent: ChannelInput[] = [],
): ChannelEdit[] {
  return later.flatMap((after): ChannelEdit | [] => {
    const before = earlier.find(({ slot }) => slot === after.slot) ?? null;
    const isSame = before && !nameChanges(before, after) && isEqual(keysOf(before), keysOf(after));
    // A rating holds for one stretch of one river.
    const isRating = after.calculation?.type === 'table' && typeof after.calculation.log_offset === 'number';
    return isSame || isRating
      ? []
      : { before, after, convert_before: sent.find(({ key }) => key === after.key)?.convert_before };
  });
}

export function changesMarks({ before, after }: ChannelEdit): boolean {
  return before !== null && changedFields(before, after).some((field) => MARK_FIELDS.includes(field));
}

/** Each soil, tank and river has its own range. Marks are shared only with devices that had the same, or none. */
function hasOwnMarks(channel: ChannelSpec, before: ChannelDraft): boolean {
  const former = adaptedTo({ ...before, slot: channel.slot }, channel);
  return (['low_mark', 'high_mark'] as const).some(
    (mark) => !isNil(channel[mark]) && channel[mark].toFixed(4) !== former[mark]?.toFixed(4),
  );
}

function edited(channel: ChannelSpec, before: ChannelDraft, after: ChannelDraft, otherKeys: string[]): ChannelSpec {
  // A device that sends another unit keeps it, and takes the marks converted.
  const model = channel.unit === before.unit ? after : adaptedTo({ ...after, slot: channel.slot }, channel);
  const fields = difference(changedFields(before, after), hasOwnMarks(channel, before) ? MARK_FIELDS : []);
  const changes = Object.fromEntries(fields.map((field) => [field, model[field] ?? null]));
  const key = channel.key === before.key && !otherKeys.includes(after.key) ? after.key : channel.key;
  const dropped = difference(before.aliases, after.aliases);
  const aliases = difference(union(channel.aliases, difference(after.aliases, before.aliases)), [
    ...dropped,
    ...otherKeys,
    key,
  ]);
  return completeChannel({ ...channel, ...changes, key, aliases }, channel.slot);
}

function withAdded(channels: ChannelSpec[], draft: ChannelDraft): ChannelSpec[] {
  const newSlot = Math.min(0, ...channels.map(({ slot }) => slot)) - 1;
  const added = completeChannel({ ...draft, part_of: null }, newSlot);
  return belongsOnPin(added) ? [added, ...channels] : [...channels, added];
}

/** Makes one device's edits on another. Only the fields that were changed are touched. */
export function withChannelEdits(present: ChannelSpec[], edits: ChannelEdit[]): ChannelSpec[] {
  return edits.reduce((channels, { before, after, convert_before }) => {
    const inputs = after.calculation ? inputsOf(after.calculation) : [];
    if (inputs.some(([, key]) => !channelWithKey(channels, key))) return channels;
    const own = channels.find((channel) => sharesKey(before ?? after, channel));
    if (!before) return own ? channels : withAdded(channels, after);
    if (!own || !unitsAgree(before, own) || !own.calculation !== !before.calculation) return channels;
    const otherKeys = channels.filter((channel) => channel !== own).flatMap(keysOf);
    const changed = { ...edited(own, before, after, otherKeys), convert_before };
    return channels.map((channel) => (channel === own ? changed : channel));
  }, present);
}
