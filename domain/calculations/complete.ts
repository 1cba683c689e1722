import { channelIdOf } from '../devices/channelId';
import { completeChannel } from '../devices/channels';
import type { ChannelSpec } from '../devices/schemas';
import { DAY, SECOND } from '../time';
import { calculationsOf, channelWithKey, inDependencyOrder, inputsOf, leadOf, withInputs } from './inputs';
import type { Calculation } from './schemas';
import { isDaily, typeInfoOf } from './types';

export function startOf({ from }: Calculation): number {
  return from ? Date.parse(from) : 0;
}

/** Notes the units in which the settings were typed, so that they keep their meaning if an input's unit changes. */
export function withInputUnits(
  calculation: Calculation,
  unitOf: (reference: string) => string | undefined,
): Calculation {
  if (typeInfoOf(calculation).takes) return calculation;
  const noted = new Map(Object.entries(calculation.input_units ?? {}));
  const units = inputsOf(calculation).map(([role, reference]) => [role, noted.get(role) || unitOf(reference)]);
  return { ...calculation, input_units: Object.fromEntries(units.filter(([, unit]) => unit)) };
}

/** What follows from the calculation, where the user has not said otherwise. */
function described(channel: ChannelSpec, calculation: Calculation, lead?: ChannelSpec, old?: ChannelSpec): ChannelSpec {
  const { label, gives } = typeInfoOf(calculation);
  const expected_interval_s = isDaily(calculation) ? DAY / SECOND : (lead ?? channel).expected_interval_s;
  if (!gives) {
    const addsUpLikeInput = calculation.type === 'scale' && !old && channel.kind === 'gauge' && !channel.quantity;
    const kind = addsUpLikeInput && lead && lead.kind !== 'state' ? lead.kind : channel.kind;
    return { ...channel, expected_interval_s, kind };
  }
  const isRetyped = Boolean(old?.calculation) && old?.calculation?.type !== calculation.type;
  const ownUnit = isRetyped && channel.unit === old?.unit ? '' : channel.unit;
  const result = gives(calculation, ownUnit);
  return {
    ...channel,
    expected_interval_s,
    label: channel.label === channel.key && !old ? label : channel.label,
    quantity: result.quantity,
    unit: ownUnit || result.unit,
    kind: isDaily(calculation) ? 'amount' : 'gauge',
  };
}

/** A device's channels after an edit, with their calculations as they are stored. */
export function completeCalculations(
  channels: ChannelSpec[],
  before: ChannelSpec[] = [],
  deviceId = '',
): ChannelSpec[] {
  /** An input is followed through a change of its key. */
  function toKey(reference: string): string {
    const slot = channelWithKey(before, reference)?.slot;
    const input = channels.find((each) => each.slot === slot || channelIdOf(deviceId, each.slot) === reference);
    return input?.key ?? reference;
  }
  let completed = channels;
  const keyed = channels.map((channel) =>
    channel.calculation ? { ...channel, calculation: withInputs(channel.calculation, toKey) } : channel,
  );
  for (const channel of inDependencyOrder(keyed)) {
    const current = completed;
    const old = before.find(({ slot }) => slot === channel.slot);
    const calculation = withInputUnits(channel.calculation as Calculation, (key) => channelWithKey(current, key)?.unit);
    const earlier = (old ? calculationsOf(old) : [])
      .filter((each) => startOf(each) < startOf(calculation))
      .map((each) => withInputs(each, toKey));
    const fields = {
      ...described(channel, calculation, leadOf(calculation, current), old),
      calculation,
      earlier_calculations: earlier.length > 0 ? earlier : null,
    };
    completed = current.map((each) => (each.slot === channel.slot ? completeChannel(fields, channel.slot) : each));
  }
  return completed;
}
