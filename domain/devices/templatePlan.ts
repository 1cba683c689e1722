import { isEqual, isNil, omitBy, pick, sortBy } from 'es-toolkit';

import { triggerSchema } from '../alerts/schemas';
import { channelWithKey, inputsOf, withInputs } from '../calculations/inputs';
import { QUANTITIES } from '../measures/quantities';
import { adaptedTo, isAwaitingField, isUnnamed } from './arrivals';
import { completeChannel, keysOf, type ChannelDraft } from './channels';
import { pairChannels, sharesKey, unitsAgree, type Pair, type TemplateAnswer } from './pairing';
import { channelsAfterAnswers, type Answer, type Question } from './questions';
import type { ChannelSpec, DeviceState } from './schemas';
import { DESCRIBING_FIELDS } from './sharedEdits';
import { carriedRule, type SlottedRule, type Template, type TemplateRule } from './templates';

/** What a template does to one device's channels. None is lost, nor its history, nor the unit that it is sent in. */
export interface ChannelPlan {
  /** Channels that nothing has fed, and the fields that they take over. These come first. */
  merges: Answer[];
  /** All of the device's channels afterwards. A new one has a negative slot. */
  channels: ChannelSpec[];
  /** Those of `channels` that stand for the template's, by the template's key. */
  counterparts: Map<string, ChannelSpec>;
  questions: Question[];
}

function describedAs(wanted: ChannelSpec, channel: ChannelSpec): ChannelSpec {
  const description = omitBy(pick(adaptedTo(wanted, channel), DESCRIBING_FIELDS), isNil);
  // "Soil moisture 2" says more than the template's "Soil moisture".
  const keepsLabel =
    !isUnnamed(channel) && wanted.label === (wanted.quantity ? QUANTITIES[wanted.quantity].label : wanted.key);
  // A tank's or a river's calculation is its own, and a new one would rewrite its history.
  return {
    ...channel,
    ...description,
    ...pick(channel, ['calculation']),
    label: keepsLabel ? channel.label : wanted.label,
  };
}

/** With the template's key as an alias, devices of any make find each other's channels. */
function answeringTo({ key, unit }: ChannelSpec, channel: ChannelSpec): ChannelSpec {
  if (keysOf(channel).includes(key)) return channel;
  const units = unit && unit !== channel.unit && { alias_units: { ...channel.alias_units, [key]: unit } };
  return { ...channel, aliases: [...channel.aliases, key], ...units };
}

function mergeOf({ placeholder, channel }: Pair): Answer | [] {
  return placeholder && channel && unitsAgree(placeholder, channel)
    ? { channel: placeholder.key, field: channel.key }
    : [];
}

/** A device may send a dew point of its own, under the key of the one that the template calculates. */
function withFreeKey(wanted: ChannelDraft, present: ChannelSpec[]): ChannelDraft {
  const holder = wanted.calculation && channelWithKey(present, wanted.key);
  return holder && !holder.calculation ? { ...wanted, key: `${wanted.key}_calculated` } : wanted;
}

/** Points each new calculation at the device's own channels, and drops one that would lack an input. */
function connectCalculations(counterparts: Map<string, ChannelSpec>, templateChannels: ChannelDraft[]): void {
  const ownKey = (input: string): string | undefined =>
    counterparts.get(channelWithKey(templateChannels, input)?.key ?? input)?.key;
  const added = [...counterparts].flatMap(([key, channel]) =>
    channel.calculation && channel.slot < 0 ? { key, channel, calculation: channel.calculation } : [],
  );
  const lacking = added.find(({ calculation }) => inputsOf(calculation).some(([, input]) => !ownKey(input)));
  if (lacking) {
    counterparts.delete(lacking.key);
    return connectCalculations(counterparts, templateChannels);
  }
  for (const { key, channel, calculation } of added)
    counterparts.set(key, { ...channel, calculation: withInputs(calculation, (input) => ownKey(input) ?? input) });
}

/** `times` are those of the newest readings, by slot. Without them no channels are merged. */
export function planChannels(
  template: Pick<Template, 'channels'>,
  present: ChannelSpec[],
  times?: DeviceState['times'],
  answers: TemplateAnswer[] = [],
): ChannelPlan {
  const wantedChannels = template.channels.map((channel, index) =>
    completeChannel(withFreeKey(channel, present), -1 - index),
  );
  const pairs = pairChannels(wantedChannels, present, times, answers);
  const merges = pairs.flatMap(mergeOf);
  const bySlot = new Map(channelsAfterAnswers(present, merges).map((channel) => [channel.slot, channel]));

  function counterpartOf({ wanted, channel, placeholder, isDeclined }: Pair): ChannelSpec | undefined {
    const own = bySlot.get((placeholder ?? channel)?.slot ?? wanted.slot);
    if (!own) return isDeclined ? undefined : wanted;
    if (!unitsAgree(wanted, own)) return undefined;
    // An alias would stop a waiting channel from taking the first field that arrives.
    const needsNoAlias = sharesKey(wanted, own) ? Boolean(placeholder) : !times?.[own.slot] && isAwaitingField(own);
    return needsNoAlias ? describedAs(wanted, own) : answeringTo(wanted, describedAs(wanted, own));
  }

  const counterparts = new Map<string, ChannelSpec>();
  for (const [index, counterpart] of pairs.map(counterpartOf).entries())
    if (counterpart) counterparts.set(template.channels[index].key, counterpart);
  connectCalculations(counterparts, template.channels);
  for (const counterpart of counterparts.values()) bySlot.set(counterpart.slot, counterpart);
  // The template's first channel goes on the pin, unless it would show nothing there.
  const first = pairs.at(0);
  const main = (first?.channel ?? first?.wanted.calculation) && counterparts.get(template.channels[0].key);
  return {
    merges,
    channels: sortBy([...bySlot.values()], [(channel) => Number(channel !== main)]),
    counterparts,
    questions: pairs.flatMap(({ wanted, candidates }) =>
      candidates.length > 0 ? { channel: wanted, candidates } : [],
    ),
  };
}

export interface RulePlan<Existing> {
  added: SlottedRule[];
  changed: { before: Existing; after: SlottedRule }[];
  /** Those whose channels the device cannot have. */
  leftOut: TemplateRule[];
}

const COMPARED = [...triggerSchema.omit({ name: true }).keyof().options, 'slot', 'only_while'] as const;

/** A rule of the same name on the same channel is brought into line. `channels` are the plan's, once they have slots. */
export function planRules<Existing extends SlottedRule>(
  template: Pick<Template, 'channels' | 'rules'>,
  { counterparts, channels }: Pick<ChannelPlan, 'counterparts' | 'channels'>,
  existing: Existing[],
): RulePlan<Existing> {
  const plan: RulePlan<Existing> = { added: [], changed: [], leftOut: [] };
  const carried = template.rules.flatMap((rule): SlottedRule | [] => {
    const own = carriedRule(rule, template.channels, channels, ({ key }) => counterparts.get(key));
    if (!own) plan.leftOut.push(rule);
    return own ?? [];
  });
  const areAlike = (one: SlottedRule, other: SlottedRule): boolean =>
    COMPARED.every((field) => isEqual(one[field], other[field]));
  const differing = new Set(existing.filter((rule) => !carried.some((other) => areAlike(rule, other))));
  for (const after of carried.filter((rule) => !existing.some((other) => areAlike(rule, other)))) {
    const before = [...differing].find(({ name, slot }) => name === after.name && slot === after.slot);
    if (!before) {
      plan.added.push(after);
      continue;
    }
    differing.delete(before);
    // A rule that still awaits its mark must not replace one that works.
    if (after.enabled !== false) plan.changed.push({ before, after });
  }
  return plan;
}
