import { sumBy } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import { readPoints } from '@/api/readings/read';
import { freshFor } from '@/domain/devices/status';
import { QUANTITIES, toMetric, type Quantity } from '@/domain/measures/quantities';
import type { Point } from '@/domain/monitor/readings';
import { QUARTER_HOUR, type Summary } from '@/domain/readings/summaries';
import type { Source } from '@/domain/sites/figures/calls';
import {
  counterGrowth,
  daysUntilEmpty,
  hasGaps,
  hourlyTrend,
  shareReceived,
  valueHours,
} from '@/domain/sites/figures/maths';
import type { Span } from '@/domain/sites/figures/periods';
import type { Method } from '@/domain/sites/figures/specs';
import { HOUR, SECOND } from '@/domain/time';

import type { FedChannel } from './channels';

/** Two days of one reading a second. */
const MOST_RAW_READINGS = 180_000;

/** What a rate adds up to: in an hour, 1 L/s is 3.6 m³ and 1 kW is 1 kWh. */
export const RATES: Partial<Record<Quantity, { total: Quantity; inAnHour: number }>> = {
  flow: { total: 'water_volume', inAnHour: 3.6 },
  power: { total: 'energy', inAnHour: 1 },
};

export interface Evidence {
  db: Db;
  channel: FedChannel;
  span: Span;
  /** Those within the span. */
  summaries: Summary[];
  /** Those shortly before it. */
  earlier: Summary[];
}

type Finding = Omit<Source, 'device_id' | 'channel_id'>;

/** On and off have no unit to convert. Null when the unit is unknown. */
export function metricValue(value: number, channel: FedChannel): number | null {
  return channel.quantity === 'running' ? Number(value !== 0) : toMetric(value, channel);
}

function inMetric(value: number, channel: FedChannel, quantity = channel.quantity): Finding {
  return { value: metricValue(value, channel) ?? value, quantity, unit: quantity ? QUANTITIES[quantity].metric : '' };
}

function endsOf(summary: Summary): Point[] {
  return [
    { ts: summary.first_ts, value: summary.first },
    { ts: summary.last_ts, value: summary.last },
  ];
}

/** The last reading before the span, if it was still fresh when the span began. */
function carriedOver({ earlier, span, channel }: Evidence): Point[] {
  return earlier
    .flatMap(endsOf)
    .slice(-1)
    .filter(({ ts }) => span.from - ts <= freshFor(channel.interval_s));
}

/** The course of a channel: the ends of each summary, and raw readings where those ends would hide something. */
async function courseOf(evidence: Evidence, hidesSomething: (summary: Summary) => boolean): Promise<Point[]> {
  const { db, channel, summaries } = evidence;
  const outline = [...carriedOver(evidence), ...summaries.flatMap(endsOf)];
  const unclear = summaries.filter((summary) => summary.count > 2 && hidesSomething(summary));
  if (unclear.length === 0) return outline;
  const [from, to] = [unclear[0].first_ts, unclear[unclear.length - 1].last_ts + 1];
  const raw = await readPoints(db, channel, { from, to }, MOST_RAW_READINGS);
  return outline
    .filter(({ ts }) => ts < from)
    .concat(
      raw,
      outline.filter(({ ts }) => ts >= to),
    );
}

async function totalOf(evidence: Evidence): Promise<Finding> {
  const { channel, span, summaries } = evidence;
  const fresh = freshFor(channel.interval_s);
  const gaps = hasGaps(summaries, span, fresh);
  const rate = channel.quantity && RATES[channel.quantity];
  if (rate) {
    // Up to its last reading, a summary holds the mean of its other readings.
    const steps = summaries.flatMap((each) =>
      endsOf({ ...each, first: (each.sum - each.last) / (each.count - 1 || 1) }),
    );
    const hours = valueHours([...carriedOver(evidence), ...steps], span, Math.max(fresh, QUARTER_HOUR));
    return { ...inMetric(hours * rate.inAnHour, channel, rate.total), gaps };
  }
  if (channel.kind === 'amount')
    return {
      ...inMetric(
        sumBy(summaries, ({ sum }) => sum),
        channel,
      ),
      gaps,
    };
  const course = await courseOf(evidence, ({ first, min, max, last }) => min < first || last < max);
  const sinceStart = course.slice(
    Math.max(
      0,
      course.findLastIndex(({ ts }) => ts <= span.from),
    ),
  );
  // A counter goes on counting through a silence, so only one at the start loses anything.
  const startUnknown = carriedOver(evidence).length === 0 && hasGaps(summaries.slice(0, 1), span, fresh);
  return { ...inMetric(counterGrowth(sinceStart), channel), gaps: startUnknown };
}

interface MethodInfo {
  /** The width of the summaries that it reads, if any. */
  width?: number;
  /** It is about the arrival of readings, so neither their age nor their unit rules a channel out. */
  aboutArrival?: boolean;
  /** Undefined when the channel has nothing to say, as a tank that is not falling. */
  find(evidence: Evidence): Finding | undefined | Promise<Finding>;
}

export const METHODS: Record<Method, MethodInfo> = {
  latest: { find: ({ channel }) => inMetric(channel.latest.value, channel) },
  trending: {
    width: QUARTER_HOUR,
    find({ channel, earlier, summaries }) {
      const [latest, ...points] = [channel.latest, ...[...earlier, ...summaries].flatMap(endsOf)].map(
        ({ ts, value }) => ({ ts, value: inMetric(value, channel).value }),
      );
      return { ...inMetric(channel.latest.value, channel), trend: hourlyTrend(points, latest) };
    },
  },
  lowest: {
    width: QUARTER_HOUR,
    find({ channel, span, summaries }) {
      if (summaries.length === 0) return undefined;
      const fresh = freshFor(channel.interval_s);
      const gaps = hasGaps(summaries, span, fresh) || span.to - summaries[summaries.length - 1].last_ts > fresh;
      return { ...inMetric(Math.min(...summaries.map(({ min }) => min)), channel), gaps };
    },
  },
  total: { width: QUARTER_HOUR, find: totalOf },
  hours_on: {
    width: QUARTER_HOUR,
    async find(evidence) {
      const { channel, span, summaries } = evidence;
      const course = await courseOf(evidence, ({ min, max }) => min === 0 && max !== 0);
      const onOrOff = course.map(({ ts, value }) => ({ ts, value: Number(value !== 0) }));
      const fresh = freshFor(channel.interval_s);
      return {
        value: valueHours(onOrOff, span, fresh),
        quantity: null,
        unit: 'h',
        gaps: hasGaps(summaries, span, fresh),
      };
    },
  },
  days_left: {
    width: HOUR,
    find({ channel, summaries }) {
      const levels = summaries.map((each) => ({
        ts: (each.first_ts + each.last_ts) / 2,
        value: inMetric(each.sum / each.count, channel).value,
      }));
      const days = daysUntilEmpty(levels, inMetric(channel.latest.value, channel).value);
      return days === undefined ? undefined : { value: days, quantity: null, unit: 'd' };
    },
  },
  received: {
    width: HOUR,
    aboutArrival: true,
    find({ channel, span, summaries }) {
      const opens = Math.ceil(span.from / HOUR) * HOUR;
      // Nothing is expected of a new device before its first reading.
      const from = channel.device_made_at > opens ? (summaries[0]?.first_ts ?? channel.device_made_at) : opens;
      return {
        value: 100 * shareReceived(summaries, HOUR, { ...span, from }, channel.interval_s * SECOND),
        quantity: null,
        unit: '%',
      };
    },
  },
  silence: {
    aboutArrival: true,
    find: ({ channel, span }) => ({
      value: Math.max(0, span.to - channel.device_seen_at) / SECOND,
      quantity: null,
      unit: 's',
    }),
  },
};
