import { formatTime } from '../clockText';
import { withThousands, withUnit } from '../measures/format';
import type { Correction } from './calls';

function amountText({ action, amount }: Correction, unit: string): string {
  const sign = action !== 'enter' && (amount ?? 0) > 0 ? '+' : '';
  return withUnit(sign + withThousands(Number((amount ?? 0).toPrecision(10))), unit);
}

/** "Left out", "Offset of +0.3 m". */
export function correctionTitle(correction: Correction, unit: string): string {
  const amount = amountText(correction, unit);
  return {
    exclude: 'Left out',
    offset: `Offset of ${amount}`,
    drift: `Drift of ${amount}`,
    convert: 'Unit converted',
    enter: `${amount}, by hand`,
  }[correction.action];
}

export function correctionSpan(
  { action, from, to }: Pick<Correction, 'action' | 'from' | 'to'>,
  timeZone: string,
): string {
  const [start, end] = [from, to].map(
    (time) => `${formatTime(time, 'date', timeZone)} ${formatTime(time, 'clock', timeZone)}`,
  );
  if (action === 'convert') return `up to ${end}`;
  return start === end ? start : `${start} to ${end}`;
}

/** Follows a person's name in a site's activity. */
export function activityText(
  correction: Correction,
  channel: { label: string; unit: string; device_name: string; timezone: string },
  step: 'made' | 'undone',
): string {
  const amount = amountText(correction, channel.unit);
  const subject = `${channel.label} of ${channel.device_name}, ${correctionSpan(correction, channel.timezone)}`;
  if (step === 'undone')
    return `${correction.action === 'enter' ? `removed the ${amount} entered for` : 'undid a correction to'} ${subject}`;
  const verb = {
    exclude: 'left out',
    offset: `added an offset of ${amount} to`,
    drift: `corrected a drift by ${amount} in`,
    convert: 'converted',
    enter: `entered ${amount} for`,
  }[correction.action];
  return `${verb} ${subject}${correction.reason && `: ${correction.reason}`}`;
}
