import type { ChannelSpec } from '../devices/schemas';
import { withUnit } from '../measures/format';
import { possibleValueTest } from '../measures/quantities';
import { FUTURE_ALLOWANCE } from '../monitor/readings';

export const IN_THE_FUTURE = 'Choose a time that is not in the future';

/** Why this reading cannot be entered by hand, if it cannot. */
export function manualReadingProblem(
  channel: ChannelSpec,
  { ts, value }: { ts: string; value: number },
  now: number,
): { field: string; message: string } | undefined {
  if (channel.calculation)
    return { field: 'channel_id', message: `${channel.label} is calculated. Enter a reading of its input` };
  if (!possibleValueTest(channel)(value))
    return { field: 'value', message: `${withUnit(value, channel.unit)} is impossible for ${channel.label}` };
  return Date.parse(ts) > now + FUTURE_ALLOWANCE ? { field: 'ts', message: IN_THE_FUTURE } : undefined;
}
