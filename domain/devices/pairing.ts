import { isEqual, isNil, partition } from 'es-toolkit';
import * as z from 'zod';

import { QUANTITIES } from '../measures/quantities';
import { findUnit } from '../measures/units';
import { isAwaitingField, measuresTheSame } from './arrivals';
import { keysOf, type ChannelDraft } from './channels';
import { answerSchema, couldFeed } from './questions';
import { MAX_CHANNELS, type ChannelSpec, type DeviceState } from './schemas';

export const templateAnswerSchema = answerSchema.extend({
  among: z
    .array(answerSchema.shape.channel)
    .max(MAX_CHANNELS)
    .optional()
    .describe('Only for devices that offer exactly these keys, where the devices are of several makes'),
});
export type TemplateAnswer = z.infer<typeof templateAnswerSchema>;

/** One of a template's channels, and what it is on a device. */
export interface Pair {
  wanted: ChannelSpec;
  /** The channel that already measures it. */
  channel?: ChannelSpec;
  /** A channel of its key that nothing has fed. */
  placeholder?: ChannelSpec;
  /** Where it is unclear: the channels that it could be. */
  candidates: ChannelSpec[];
  /** A person has said that it is none of them, or it is a battery's per cent and the device sends volts. */
  isDeclined?: boolean;
}

export function sharesKey(one: ChannelDraft, other: ChannelDraft): boolean {
  return keysOf(one).some((key) => key === other.key || other.aliases.includes(key));
}

/** Whether a level that is meant for `wanted` can be put in the channel's unit. */
export function unitsAgree(wanted: ChannelDraft, { unit }: ChannelDraft): boolean {
  if (!wanted.unit || !unit || wanted.unit === unit) return true;
  const { quantity } = wanted;
  return quantity !== null && [wanted.unit, unit].every((each) => findUnit(QUANTITIES[quantity].dimension, each));
}

/** The one channel of its quantity, or of its quantity and depth. */
function onlyMatch(wanted: ChannelSpec, siblings: ChannelSpec[], channels: ChannelSpec[]): ChannelSpec | undefined {
  const alike = channels.filter((channel) => measuresTheSame(wanted, channel) && unitsAgree(wanted, channel));
  const twins = siblings.filter((other) => !other.calculation && measuresTheSame(wanted, other));
  const [sameDepth, twinsAtDepth] = [alike, twins].map((list) =>
    list.filter(({ depth_cm }) => depth_cm === wanted.depth_cm),
  );
  if (!isNil(wanted.depth_cm) && sameDepth.length === 1 && twinsAtDepth.length === 1) return sameDepth[0];
  if (alike.length !== 1 || twins.length !== 1) return undefined;
  return isNil(wanted.depth_cm) || isNil(alike[0].depth_cm) ? alike[0] : undefined;
}

/** Finds each of a template's channels on a device: by key, else by what it measures, else by a person's answer. */
export function pairChannels(
  wantedChannels: ChannelSpec[],
  channels: ChannelSpec[],
  times: DeviceState['times'] | undefined,
  answers: TemplateAnswer[],
): Pair[] {
  const isWaiting = (channel: ChannelSpec): boolean =>
    times !== undefined && !times[channel.slot] && isAwaitingField(channel);
  const others = channels.filter(
    (channel) => !channel.calculation && !wantedChannels.some((wanted) => sharesKey(wanted, channel)),
  );
  const inUse = others.filter((channel) => !isWaiting(channel));
  const taken = new Set<ChannelSpec>();

  return wantedChannels.map((wanted): Pair => {
    const [[placeholder], [named]] = partition(
      channels.filter((channel) => sharesKey(wanted, channel)),
      isWaiting,
    ) as (ChannelSpec | undefined)[][];
    if (named || wanted.calculation) return { wanted, channel: named, placeholder, candidates: [] };

    const candidates = placeholder?.not_sent ? [] : inUse.filter((channel) => couldFeed(channel, wanted));
    const keys = candidates.map(({ key }) => key).sort();
    const answer = answers.find(
      ({ channel, among = keys }) => channel === wanted.key && isEqual([...among].sort(), keys),
    );
    const channel =
      onlyMatch(wanted, wantedChannels, placeholder ? candidates : others) ??
      candidates.find(({ key }) => key === answer?.field);
    const sendsVolts =
      wanted.quantity === 'battery_level' &&
      inUse.some(({ quantity, slot }) => quantity === 'battery_voltage' && times?.[slot]);
    if (!channel || taken.has(channel))
      return { wanted, placeholder, candidates, isDeclined: answer?.field === null || sendsVolts };
    taken.add(channel);
    return { wanted, channel, placeholder, candidates: channel.key === answer?.field ? candidates : [] };
  });
}
