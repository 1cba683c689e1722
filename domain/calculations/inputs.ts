// A stored calculation names an input of its own device by key, so that devices of one make share one list of
// channels and a template needs no translating. Only an input on another device is named by its id.
import { mapValues, omit, uniq } from 'es-toolkit';

import { channelIdOf } from '../devices/channelId';
import { keysOf, type ChannelDraft } from '../devices/channels';
import type { ChannelSpec } from '../devices/schemas';
import type { Calculation } from './schemas';

export function isChannelId(reference: string): boolean {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}_\d+$/.test(reference);
}

export function channelWithKey<Channel extends ChannelDraft>(channels: Channel[], key: string): Channel | undefined {
  return channels.find((channel) => keysOf(channel).includes(key));
}

export function inputsOf({ inputs }: Calculation): [role: string, reference: string][] {
  return Object.entries<string | undefined>(inputs).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
}

export function withInputs(calculation: Calculation, change: (reference: string) => string): Calculation {
  return { ...calculation, inputs: mapValues(Object.fromEntries(inputsOf(calculation)), change) } as Calculation;
}

/** All the settings that a channel has had, oldest first. Empty unless it is calculated. */
export function calculationsOf({ calculation, earlier_calculations: earlier }: ChannelDraft): Calculation[] {
  return calculation ? [...(earlier ?? []), calculation] : [];
}

export function referencesOf(channel: ChannelDraft): string[] {
  return uniq(calculationsOf(channel).flatMap((each) => inputsOf(each).map(([, reference]) => reference)));
}

/** The input that gives the timestamps: the first on the channel's own device. */
export function leadOf<Channel extends ChannelDraft>(
  calculation: Calculation,
  channels: Channel[],
): Channel | undefined {
  const own = inputsOf(calculation).find(([, reference]) => !isChannelId(reference));
  return own && channelWithKey(channels, own[1]);
}

/** The channel as the REST calls give it, with an id for every input. */
export function withInputIds(channel: ChannelSpec, device: { id: string; channels: ChannelSpec[] }): ChannelSpec {
  if (!channel.calculation) return channel;
  function toId(reference: string): string {
    const input = channelWithKey(device.channels, reference);
    return input ? channelIdOf(device.id, input.slot) : reference;
  }
  return {
    ...channel,
    calculation: withInputs(channel.calculation, toId),
    earlier_calculations: channel.earlier_calculations?.map((each) => withInputs(each, toId)),
  };
}

/**
 * The channels as a template or another device can take them. Calculations keep only their present settings, and one
 * that needs another device is left out.
 */
export function portableChannels(channels: ChannelSpec[]): ChannelDraft[] {
  const usable = channels.filter(
    ({ calculation }) => !calculation || inputsOf(calculation).every(([, key]) => channelWithKey(channels, key)),
  );
  if (usable.length < channels.length) return portableChannels(usable);
  return channels.map((channel) => {
    const draft = omit(channel, ['slot', 'earlier_calculations']);
    return draft.calculation ? { ...draft, calculation: { ...draft.calculation, from: undefined } } : draft;
  });
}

/** The calculated channels, each after those of its inputs that are calculated too. */
export function inDependencyOrder(channels: ChannelSpec[]): ChannelSpec[] {
  const ordered: ChannelSpec[] = [];
  const seen = new Set<ChannelSpec>();
  function visit(channel: ChannelSpec | undefined): void {
    if (!channel?.calculation || seen.has(channel)) return;
    seen.add(channel);
    for (const reference of referencesOf(channel)) visit(channelWithKey(channels, reference));
    ordered.push(channel);
  }
  channels.forEach(visit);
  return ordered;
}

/** A new tank level or root zone is what its device is there for, so it goes first, onto the pin. */
export function belongsOnPin({ calculation }: Pick<ChannelSpec, 'calculation'>): boolean {
  return calculation?.type === 'tank' || calculation?.type === 'root_zone';
}
