import { splitChannelId } from '../devices/channelId';
import { judgesRise } from '../devices/channels';
import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { formatInterval, formatNumber, formatValue, withThousands, withUnit } from '../measures/format';
import type { Measure } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';
import { inBreach } from '../monitor/progress';
import { markName } from './followMark';
import { describeSchedule } from './schedule';
import type { Alert, LevelTest, Trigger } from './schemas';
import { thresholdScale } from './thresholds';

/** What a rule watches: a channel, or for a group's rule a quantity. */
export type WatchedMeasure = Measure & { label: string; key?: string } & Pick<ChannelSpec, 'rules_judge_rise'>;

type Test = Pick<Trigger, 'condition' | 'threshold' | 'follows_mark'>;

export function watchedChannel(
  device: Pick<DeviceProfile, 'channels'> | undefined,
  channelId: string | null | undefined,
): ChannelSpec | undefined {
  const { slot } = splitChannelId(channelId ?? '');
  return device?.channels.find((channel) => channel.slot === slot);
}

export function watchedLabel(watched: WatchedMeasure | undefined): string {
  return watched?.label || watched?.key || 'Value';
}

/** "running" or "off", when the rule tells the two values of an on-or-off channel apart. */
function watchedState(test: Test, measure: Measure | undefined): string | undefined {
  if (measure?.kind !== 'state' || test.condition === 'rate_change') return undefined;
  const breaching = [0, 1].filter((value) => inBreach(test, value));
  return breaching.length === 1 ? formatValue(breaching[0], measure, 'metric').toLowerCase() : undefined;
}

function describeLevel(level: number, { condition }: Test, measure: Measure | undefined, units: UnitSystem): string {
  const { toShown, unit } = thresholdScale(condition, measure, units);
  return withUnit(Number.isNaN(level) ? '…' : withThousands(toShown(level)), unit);
}

/** "below 20 %", "falling faster than 2 °C per hour", "stopped". */
function describeTest(test: Test, measure: Measure | undefined, units: UnitSystem): string {
  const { condition, threshold } = test;
  const amount = (level: number): string => describeLevel(level, test, measure, units);
  if (condition === 'rate_change')
    return `${threshold < 0 ? 'falling' : 'rising'} faster than ${amount(Math.abs(threshold))}`;
  if (test.follows_mark) return `${condition} its ${markName(test.follows_mark, measure)}`;
  return watchedState(test, measure) ?? `${condition} ${amount(threshold)}`;
}

type Described = Omit<Trigger, 'name' | 'severity'> & { only_while?: LevelTest | null };

/** For a counter that is judged by its rise, a measure that is named so. */
export function judgedBy({ condition }: Test, watched: WatchedMeasure | undefined): WatchedMeasure | undefined {
  if (!watched || !judgesRise(watched) || condition === 'rate_change') return watched;
  return { ...watched, label: `The rise in ${midSentence(watchedLabel(watched))}` };
}

function describeClause(test: Test, watched: WatchedMeasure | undefined, units: UnitSystem): string {
  const subject = watchedLabel(watched) === 'Running' ? 'The device' : watchedLabel(watched);
  return `${subject} is ${describeTest(test, watched, units)}`;
}

/** "Flow is below 0.1 L/s for 5 min while the device is running". `other` is what "Only while" looks at. */
export function describeTrigger(
  trigger: Described,
  watched: WatchedMeasure | undefined,
  units: UnitSystem,
  other?: WatchedMeasure,
): string {
  const { only_while: onlyWhile, duration_s: duration } = trigger;
  const parts =
    trigger.condition === 'offline'
      ? ['The device stops reporting']
      : [
          describeClause(trigger, judgedBy(trigger, watched), units),
          duration > 0 && `for ${formatInterval(duration)}`,
          onlyWhile && `while ${midSentence(describeClause(onlyWhile, judgedBy(onlyWhile, other), units))}`,
        ];
  return [...parts, describeSchedule(trigger.schedule)].filter(Boolean).join(' ');
}

/** "When soil moisture is below 20 % for 5 min, open a critical alert. It clears at 22 %." */
export function describeRule(
  trigger: Described & Pick<Trigger, 'severity'>,
  watched: WatchedMeasure | undefined,
  units: UnitSystem,
  other?: WatchedMeasure,
): string {
  const alert = `${trigger.severity === 'info' ? 'an' : 'a'} ${trigger.severity} alert`;
  const opening = `When ${midSentence(describeTrigger(trigger, watched, units, other))}, open ${alert}.`;
  if (trigger.condition === 'offline' || typeof trigger.clear_threshold !== 'number') return opening;
  return `${opening} It clears at ${describeLevel(trigger.clear_threshold, trigger, watched, units)}.`;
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

export function defaultRuleName(test: Test, watched: WatchedMeasure | undefined): string {
  if (test.condition === 'offline') return 'Not reporting';
  const label = watchedLabel(watched).slice(0, 100);
  if (test.condition === 'rate_change') return `${label} ${test.threshold < 0 ? 'falling' : 'rising'} fast`;
  const state = watchedState(test, watched);
  if (state) return `${label === 'Running' ? 'Device' : label} ${state}`;
  return `${test.condition === 'above' ? 'High' : 'Low'} ${midSentence(label)}`;
}

/** A name that nobody typed follows the rule, so that a rule turned round is not called "Low" at 104 °F. */
export function nameAfterEdit(
  before: Test & { name: string; watched: WatchedMeasure | undefined },
  after: Test & { name: string; watched: WatchedMeasure | undefined },
): string {
  const isAutomatic = after.name === before.name && before.name === defaultRuleName(before, before.watched);
  return isAutomatic ? defaultRuleName(after, after.watched) : after.name;
}
