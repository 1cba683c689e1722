// Binds a device's calculations to their inputs, once, so that a reading costs only the arithmetic.
import type { ChannelSpec } from '../devices/schemas';
import type { Period } from '../graphs/ranges';
import { conversionTo, type Conversion } from '../measures/conversion';
import { possibleValueTest } from '../measures/quantities';
import { startOf } from './complete';
import { calculationsOf, channelWithKey, inDependencyOrder, inputsOf, isChannelId } from './inputs';
import { isSolarEnergy } from './methods/radiation';
import type { Calculation } from './schemas';
import { typeInfoOf, WEATHER_ROLES, type PerReading } from './types';

export const END_OF_TIME = Number.MAX_SAFE_INTEGER;

/** One on another device names that device, and has its interval filled in. */
export type InputChannel = ChannelSpec & { device?: { id: string; no: number } };

export interface Input {
  role: string;
  channel: InputChannel;
  /** To the unit that the method takes. */
  conversion: Conversion | undefined;
}

/** A channel's settings, with the period in which they apply. */
interface Dated extends Period {
  channel: ChannelSpec;
  calculation: Calculation;
}

export interface BoundCalculation extends Dated {
  inputs: Input[];
  lead: Input;
  /** Undefined for a calculation by the day. */
  perReading: PerReading | undefined;
  /** From the unit that the method gives. */
  conversion: Conversion | undefined;
  isPossible(value: number): boolean;
}

export interface StoppedCalculation extends Dated {
  problem: { role: string; message: string };
}

export type PlannedCalculation = BoundCalculation | StoppedCalculation;

function unlessSame(conversion: Conversion | undefined): Conversion | undefined {
  return conversion?.gain === 1 && conversion.offset === 0 ? undefined : conversion;
}

/** Returns why, if the channel cannot be that input. */
function bindInput(calculation: Calculation, role: string, channel: InputChannel | undefined): Input | string {
  if (!channel) return 'That channel does not exist, or is not at this site';
  if (calculation.type === 'root_zone' && typeof channel.depth_cm !== 'number')
    return `Give ${channel.label} its depth first`;
  if (calculation.type === 'et0' && role === 'radiation' && isSolarEnergy(channel))
    return { role, channel, conversion: unlessSame(conversionTo('J/m²', channel)) };
  const wanted = calculation.type === 'degree_days' ? WEATHER_ROLES.temperature : typeInfoOf(calculation).takes?.(role);
  const toWanted = wanted && conversionTo(wanted.unit, { quantity: wanted.quantity, unit: channel.unit });
  if (wanted && !toWanted) return `${channel.label} needs a unit that converts to ${wanted.unit}`;
  if (typeInfoOf(calculation).takes) return { role, channel, conversion: unlessSame(toWanted) };
  const typedIn = new Map(Object.entries(calculation.input_units ?? {})).get(role) ?? channel.unit;
  return { role, channel, conversion: unlessSame(conversionTo(typedIn, channel)) };
}

function bind(dated: Dated, find: (reference: string) => InputChannel | undefined): PlannedCalculation {
  const { channel, calculation } = dated;
  const inputs: Input[] = [];
  for (const [role, reference] of inputsOf(calculation)) {
    const input = bindInput(calculation, role, find(reference));
    if (typeof input === 'string') return { ...dated, problem: { role, message: input } };
    inputs.push(input);
  }
  const lead = inputs.find((input) => !input.channel.device);
  if (!lead)
    return { ...dated, problem: { role: inputs[0].role, message: 'At least one input must be on this device' } };
  const { gives, perReading } = typeInfoOf(calculation);
  return {
    ...dated,
    inputs,
    lead,
    perReading: perReading?.(
      calculation,
      inputs.map((input) => input.channel),
      channel.unit,
    ),
    conversion: gives && unlessSame(conversionTo(channel.unit, gives(calculation, channel.unit))),
    isPossible: possibleValueTest(channel),
  };
}

/** Inputs come before what is made of them, and a channel's settings oldest first. `others` are by channel id. */
export function planCalculations(channels: ChannelSpec[], others?: Map<string, InputChannel>): PlannedCalculation[] {
  const find = (reference: string): InputChannel | undefined =>
    isChannelId(reference) ? others?.get(reference) : channelWithKey(channels, reference);
  return inDependencyOrder(channels).flatMap((channel) =>
    calculationsOf(channel).map((calculation, index, all) => {
      const to = index + 1 < all.length ? startOf(all[index + 1]) : END_OF_TIME;
      return bind({ channel, calculation, from: startOf(calculation), to }, find);
    }),
  );
}

export function isStopped(planned: PlannedCalculation): planned is StoppedCalculation {
  return 'problem' in planned;
}
