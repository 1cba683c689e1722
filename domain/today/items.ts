import { partition, range, uniqBy } from 'es-toolkit';

import type { MeasuredChannel, MeasuredDevice } from '../devices/measured';
import type { DeviceProfile } from '../devices/schemas';
import { forecast } from '../marks/forecast';
import { isPastMark, MARKED_QUANTITIES, marksOf, markStyleOf, percentBetween, percentLeft } from '../marks/marks';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import type { Columns } from '../readings/columns';
import { isStale } from '../sites/figures/methods';
import { withoutNoise } from '../sums/stats';
import { hourlyTrend } from '../sums/trend';
import { DAY, toIsoFast } from '../time';
import { STANDINGS, type TodayItem } from './calls';

const TREND_STEPS = 28;
const SOIL_TREND_SPAN = 7 * DAY;
const STUCK_AFTER = 3 * DAY;

export const TODAY_QUANTITIES: Quantity[] = [...MARKED_QUANTITIES, 'running'];

export function appearsInToday({ channels }: Pick<DeviceProfile, 'channels'>): boolean {
  return channels.some((channel) => TODAY_QUANTITIES.some((name) => name === channel.quantity) || marksOf(channel));
}

/** A probe is judged by its root zone if that has marks, else by the depths that have, else by its first depth. */
function probeChannels<Channel extends MeasuredChannel>(soil: Channel[]): Channel[] {
  const marked = soil.filter((channel) => marksOf(channel));
  const rootZone = marked.filter(({ quantity }) => quantity && QUANTITIES[quantity].dimension === 'length');
  return [rootZone, marked].find((channels) => channels.length > 0) ?? soil.slice(0, 1);
}

/** The channels that stand for a device's places. */
export function placeChannels<Channel extends MeasuredChannel>({ channels }: MeasuredDevice<Channel>): Channel[] {
  const levels = channels.filter((channel) => channel.kind === 'gauge' && (channel.latest || marksOf(channel)));
  const [soil, others] = partition(levels, (channel) => markStyleOf(channel) === 'soil');
  return [...probeChannels(soil), ...others];
}

/** All that the last reading alone can tell. */
export function itemOf(channel: MeasuredChannel, siteId: string, now: number): TodayItem {
  const { latest } = channel;
  const marks = marksOf(channel) ?? { low: null, high: null, style: markStyleOf(channel) };
  const liveStanding = latest && isPastMark(latest.value, marks) ? 'past' : 'other';
  const percent = latest && percentBetween(latest.value, marks);
  return {
    device_id: channel.device_id,
    channel_id: channel.id,
    site_id: siteId,
    area_id: null,
    standing: isStale(channel, now) ? 'stale' : liveStanding,
    marks,
    value: latest && latest.value,
    at: latest && toIsoFast(latest.ts),
    percent: percent && withoutNoise(percent),
    due_at: null,
    per_hour: null,
    refilled_at: null,
    checked_at: null,
    check_id: null,
    trend: [],
  };
}

/** The last reading at each step. There is none before the first, nor a day into a silence. */
function trendOf({ times, values }: Columns, span: number, end: number): TodayItem['trend'] {
  let next = 0;
  return range(TREND_STEPS, -1, -1).map((stepsAgo) => {
    const time = end - (stepsAgo * span) / TREND_STEPS;
    while (next < times.length && times[next] <= time) next++;
    return next > 0 && time - times[next - 1] <= DAY ? Math.round(values[next - 1] * 1000) / 1000 : null;
  });
}

/** Adds what the last week's readings tell. Nothing is forecast from a stale value. */
export function withHistory(item: TodayItem, readings: Columns, now: number): TodayItem {
  const { marks, standing } = item;
  const trend = trendOf(readings, marks.style === 'soil' ? SOIL_TREND_SPAN : 2 * DAY, readings.times.at(-1) ?? now);
  if (standing === 'stale') return { ...item, trend };

  const outlook = forecast(readings, marks);
  const perHour = (marks.style === 'river' ? hourlyTrend(readings) : undefined) ?? outlook.per_hour;
  return {
    ...item,
    trend,
    standing: standing === 'other' && outlook.due_at !== null ? 'due' : standing,
    due_at: toIsoFast(outlook.due_at),
    per_hour: perHour && withoutNoise(perHour),
    refilled_at: toIsoFast(outlook.refilled_at),
  };
}

/** Past the mark; stale; by due time; then the rest by how little is left, and by how fast they rise. */
export function rankItems(items: TodayItem[]): TodayItem[] {
  const ranked = items.map((item) => {
    const { standing, value, marks, due_at: dueAt } = item;
    const isMarked = marks.low !== null || marks.high !== null;
    return {
      item,
      standing: STANDINGS.indexOf(standing),
      due: standing === 'due' && dueAt ? Date.parse(dueAt) : 0,
      left: (value === null ? null : percentLeft(value, marks)) ?? (isMarked ? 100 : Number.MAX_VALUE),
      // Without marks, the driest soil and the fastest rising river come first.
      urgency: marks.style === 'soil' ? -(value ?? 0) : (item.per_hour ?? 0),
    };
  });
  ranked.sort(
    (a, b) =>
      a.standing - b.standing ||
      a.due - b.due ||
      a.left - b.left ||
      b.urgency - a.urgency ||
      (a.item.channel_id < b.item.channel_id ? -1 : 1),
  );
  return ranked.map(({ item }) => item);
}

/** A probe with four depths is one place, shown by its most urgent depth. */
export function onePerProbe(ranked: TodayItem[]): TodayItem[] {
  return uniqBy(ranked, (item) => (item.marks.style === 'soil' ? item.device_id : item.channel_id));
}

/** For how long a soil probe has read exactly the same, if that is long enough for it to be stuck. */
export function stuckFor({ trend, marks, standing }: TodayItem): number | undefined {
  if (marks.style !== 'soil' || standing === 'past') return undefined;
  const lastChange = trend.findLastIndex((value) => value !== trend.at(-1));
  const unchangedFor = ((trend.length - 2 - lastChange) * SOIL_TREND_SPAN) / TREND_STEPS;
  return unchangedFor >= STUCK_AFTER ? unchangedFor : undefined;
}

/** A field is watered as one, so it is shown by its most urgent probe. A silent or stuck one keeps a row of its own. */
export function onePerField(ranked: TodayItem[]): TodayItem[] {
  const standsForField = (item: TodayItem): boolean =>
    item.marks.style === 'soil' && item.standing !== 'stale' && !stuckFor(item);
  return uniqBy(ranked, (item) => (standsForField(item) && item.area_id) || item.channel_id);
}
