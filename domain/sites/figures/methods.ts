import { countBy, sumBy } from 'es-toolkit';

import type { MeasuredChannel } from '../../devices/measured';
import { isFresh } from '../../devices/status';
import type { Period } from '../../graphs/ranges';
import { forecast } from '../../marks/forecast';
import { marksOf } from '../../marks/marks';
import { QUANTITIES, toMetric, type Quantity } from '../../measures/quantities';
import type { Point } from '../../monitor/readings';
import type { Columns } from '../../readings/columns';
import { withoutNoise } from '../../sums/stats';
import { addsUp, type Sums } from '../../sums/sums';
import { hourlyTrend } from '../../sums/trend';
import { DAY, HOUR, SECOND } from '../../time';
import type { LeftOut, Source } from './calls';
import type { Method } from './specs';

/** What a rate adds up to: in an hour, 1 L/s is 3.6 m³ and 1 kW is 1 kWh. */
const RATES: Partial<Record<Quantity, { total: Quantity; inAnHour: number }>> = {
  flow: { total: 'water_volume', inAnHour: 3.6 },
  power: { total: 'energy', inAnHour: 1 },
};

/** Undefined when the channel has nothing to say, as a tank that is not falling. */
export type SourceValue = Omit<Source, 'device_id' | 'channel_id'> | undefined;

/** On and off have no unit to convert. Null when the unit is unknown. */
function metricValue(value: number, channel: MeasuredChannel): number | null {
  return channel.quantity === 'running' ? Number(value !== 0) : toMetric(value, channel);
}

function inMetric(value: number, channel: MeasuredChannel, quantity = channel.quantity): NonNullable<SourceValue> {
  const unit = quantity ? QUANTITIES[quantity].metric : '';
  return { value: withoutNoise(metricValue(value, channel) ?? value), quantity, unit };
}

/** Just after midnight a working gauge's first reading of the day is still awaited, and its total is 0. */
function isSilent(channel: MeasuredChannel, { count, total }: Sums, isAwaited: boolean): boolean {
  return (addsUp(channel) ? total === null : count === 0) && !isAwaited;
}

/** These speak of a period, so a channel that has since gone quiet still counts. */
export const FROM_SUMS = {
  lowest: (channel, { count, min, gaps }) => (count > 0 ? { ...inMetric(min, channel), gaps } : undefined),
  total(channel, sums, isAwaited) {
    const { total, valueHours, gaps, flagged } = sums;
    if (isSilent(channel, sums, isAwaited)) return undefined;
    const rate = channel.quantity && RATES[channel.quantity];
    if (rate) return { ...inMetric(valueHours * rate.inAnHour, channel, rate.total), gaps };
    return { ...inMetric(total ?? 0, channel), gaps, flagged: flagged > 0 };
  },
  hours_on(channel, sums, isAwaited) {
    if (isSilent(channel, sums, isAwaited)) return undefined;
    return { value: withoutNoise(sums.valueHours), quantity: null, unit: 'h', gaps: sums.gaps };
  },
} satisfies Record<string, (channel: MeasuredChannel, sums: Sums, isAwaited: boolean) => SourceValue>;

interface Evidence {
  channel: MeasuredChannel;
  latest: Point;
  /** Those of the period and shortly before it, if the figure has one. */
  readings: Columns;
  period: Period;
  now: number;
}

/** The share of the expected readings. A burst in one hour does not make up for a silence in another. */
function percentReceived({ channel, readings, period, now }: Evidence): number {
  const interval = channel.expected_interval_s * SECOND;
  const inside = [...readings.times].filter((time) => time >= period.from);
  // Nothing is expected of a new device before its first reading.
  const from = channel.device_made_at > period.from ? (inside.at(0) ?? channel.device_made_at) : period.from;
  const expected = Math.floor((now - from) / interval);
  const hourly = Object.values(countBy(inside, (time) => Math.floor(time / HOUR)));
  const received = sumBy(hourly, (count) => Math.min(count, Math.ceil(HOUR / interval)));
  return expected < 1 ? 100 : 100 * Math.min(1, received / expected);
}

/** These speak of the present. */
export const FROM_LATEST = {
  latest: ({ channel, latest }) => inMetric(latest.value, channel),
  trending({ channel, latest, readings }) {
    const trend = hourlyTrend(readings);
    return { ...inMetric(latest.value, channel), trend: trend && inMetric(trend, channel).value };
  },
  days_left({ channel, readings, now }) {
    const marks = marksOf(channel);
    const dueAt = marks && forecast(readings, marks).due_at;
    return dueAt ? { value: Math.max(0, dueAt - now) / DAY, quantity: null, unit: 'd' } : undefined;
  },
  received: (evidence) => ({ value: percentReceived(evidence), quantity: null, unit: '%' }),
  silence: ({ channel, latest, now }) => ({
    value: Math.max(0, now - (channel.device_seen_at ?? latest.ts)) / SECOND,
    quantity: null,
    unit: 's',
  }),
} satisfies Record<string, (evidence: Evidence) => SourceValue>;

export function isFromSums(method: Method): method is keyof typeof FROM_SUMS {
  return method in FROM_SUMS;
}

export function isStale(channel: MeasuredChannel, now: number): boolean {
  return Boolean(channel.has_failed) || !isFresh(channel.latest?.ts ?? null, channel.expected_interval_s, now);
}

export function whyLeftOut(channel: MeasuredChannel, method: Method, now: number): LeftOut['reason'] | undefined {
  // These are about the arrival of readings, so neither their age nor their unit rules a channel out.
  if (method === 'received' || method === 'silence') return undefined;
  if (metricValue(0, channel) === null) return 'unknown_unit';
  if (method === 'total' && !addsUp(channel) && !(channel.quantity && RATES[channel.quantity])) return 'not_a_total';
  return !isFromSums(method) && isStale(channel, now) ? 'stale' : undefined;
}
