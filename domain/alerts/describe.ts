import { splitChannelId } from '../devices/channelId';
import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { formatInterval, formatNumber, formatValue, withThousands, withUnit } from '../measures/format';
import type { Measure } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';
import { inBreach } from '../monitor/progress';
import type { Alert, Trigger } from './schemas';
import { thresholdScale } from './thresholds';

/** What a rule watches: a channel, or for a group's rule a quantity. */
export type Watched = Measure & { label: string; key?: string };

type Test = Pick<Trigger, 'condition' | 'threshold'>;

export function watchedChannel(
  device: Pick<DeviceProfile, 'channels'> | undefined,
  channelId: string | null,
): ChannelSpec | undefined {
  const { slot } = splitChannelId(channelId ?? '');
  return device?.channels.find((channel) => channel.slot === slot);
}

export function watchedLabel(watched: Watched | undefined): string {
  return watched?.label || watched?.key || 'Value';
}

/** "running" or "off", when the rule tells the two values of an on-or-off channel apart. */
function watchedState(test: Test, measure: Measure | undefined): string | undefined {
  if (measure?.kind !== 'state' || test.condition === 'rate_change') return undefined;
  const breaching = [0, 1].filter((value) => inBreach(test, value));
  return breaching.length === 1 ? formatValue(breaching[0], measure, 'metric').toLowerCase() : undefined;
}

/** "below 20 %", "falling faster than 2 °C per hour", "stopped". */
function describeTest(test: Test, measure: Measure | undefined, units: UnitSystem): string {
  const { condition, threshold } = test;
  const { toShown, unit } = thresholdScale(condition, measure, units);
  const amount = (stored: number): string =>
    withUnit(Number.isNaN(stored) ? '…' : withThousands(toShown(stored)), unit);
  if (condition === 'rate_change')
    return `${threshold < 0 ? 'falling' : 'rising'} faster than ${amount(Math.abs(threshold))}`;
  return watchedState(test, measure) ?? `${condition} ${amount(threshold)}`;
}

/** "Soil moisture is below 20 % for 5 min". */
export function describeTrigger(
  trigger: Test & Pick<Trigger, 'duration_s'>,
  watched: Watched | undefined,
  units: UnitSystem,
): string {
  if (trigger.condition === 'offline') return 'The device stops reporting';
  const lasting = trigger.duration_s > 0 ? ` for ${formatInterval(trigger.duration_s)}` : '';
  const subject = watchedLabel(watched) === 'Running' ? 'The device' : watchedLabel(watched);
  return `${subject} is ${describeTest(trigger, watched, units)}${lasting}`;
}

/** "When soil moisture is below 20 % for 5 min, open a critical alert." */
export function describeRule(trigger: Trigger, watched: Watched | undefined, units: UnitSystem): string {
  const alert = `${trigger.severity === 'info' ? 'an' : 'a'} ${trigger.severity} alert`;
  return `When ${midSentence(describeTrigger(trigger, watched, units))}, open ${alert}.`;
}

/** What was measured when the alert opened: "17.8 %, below 20 %". */
export function describeAlert(
  alert: Test & Pick<Alert, 'value'>,
  measure: Measure | undefined,
  units: UnitSystem,
): string {
  if (alert.condition === 'offline') return 'Offline';
  const test = describeTest(alert, measure, units);
  if (alert.value === null) return test;
  if (measure && watchedState(alert, measure)) return formatValue(alert.value, measure, units);
  const { toShown, unit } = thresholdScale(alert.condition, measure, units);
  const value = toShown(alert.value);
  // Rounded, 19.99 would read "20.0 %, below 20 %".
  const rounded = formatNumber(value, unit);
  const amount = rounded === formatNumber(toShown(alert.threshold), unit) ? withThousands(value) : rounded;
  return `${withUnit(amount, unit)}, ${test}`;
}

/** Lowers a capital that only starts a sentence, and leaves "PM2.5" and "pH" alone. */
export function midSentence(text: string): string {
  return text.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

export function defaultRuleName(test: Test, watched: Watched | undefined): string {
  if (test.condition === 'offline') return 'Not reporting';
  const label = watchedLabel(watched).slice(0, 100);
  if (test.condition === 'rate_change') return `${label} ${test.threshold < 0 ? 'falling' : 'rising'} fast`;
  const state = watchedState(test, watched);
  if (state) return `${label === 'Running' ? 'Device' : label} ${state}`;
  return `${test.condition === 'above' ? 'High' : 'Low'} ${midSentence(label)}`;
}
