import { compact } from 'es-toolkit';

import { formatSiteClock } from '../graphs/timeAxis';
import { MARK_STYLES, markThatMatters, type MarkSide, type MarkStyle } from '../marks/marks';
import { markTone, whenText } from '../marks/wording';
import { displayValue, formatAge, formatNumber, formatValue, withUnit } from '../measures/format';
import { QUANTITIES, toMetric, type Measure } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';
import { DAY, HOUR } from '../time';
import type { TodayItem } from './calls';
import { stuckFor } from './items';

export interface ItemContext {
  channel: Measure;
  /** What a tank holds when full, if that is known. */
  capacityL?: number;
  timeZone: string;
  system: UnitSystem;
  now: number;
}

type Place = TodayItem & ItemContext & { value: number };

interface Wording {
  title: string;
  detail: string;
  /** Its places are visited on a round, and ticked off. */
  isRound?: boolean;
  /** What it is to reach the mark, unless the mark's own name says it. */
  reached?: Partial<Record<MarkSide, string>>;
  refilled?: string;
  figure(place: Place): string;
  facts(place: Place): (string | false)[];
}

/** In per cent of the range. Nobody waters for the rest. */
const AS_GOOD_AS_FULL = 97;

const valueText = ({ value, channel, system }: Place): string => formatValue(value, channel, system);
const percentText = (percent: number): string => `${Math.round(Math.max(0, percent))} %`;

/** A difference has no zero point: 5 °C more is 9 °F more. */
function differenceText(difference: number, { channel, system }: Place): string {
  const [shown, zero] = [Math.abs(difference), 0].map((value) => displayValue(value, channel, system));
  const size = shown.value - zero.value;
  return withUnit(size >= 100 ? formatNumber(size) : Number(size.toPrecision(2)), shown.unit);
}

function roomText(place: Place): string | false {
  const mark = markThatMatters(place.value, place.marks);
  if (!mark) return false;
  const name = MARK_STYLES[place.marks.style][mark.side].toLowerCase();
  return `${differenceText(place.value - mark.value, place)} ${place.value < mark.value ? 'below' : 'above'} ${name}`;
}

function soilFacts(place: Place): (string | false)[] {
  const { channel, marks, value, percent } = place;
  const isDepthOfWater = channel.quantity && QUANTITIES[channel.quantity].dimension === 'length';
  if (!isDepthOfWater) return [percent !== null && `reads ${valueText(place)}`];
  const isFull = (percent ?? 0) > AS_GOOD_AS_FULL;
  return [!isFull && marks.high !== null && marks.high > value && differenceText(marks.high - value, place)];
}

function tankFacts(place: Place): (string | false)[] {
  const { channel, capacityL, system, value, per_hour: perHour } = place;
  const litresText = (level: number): string => {
    const litres = ((toMetric(level, channel) ?? level) / 100) * (capacityL ?? 0);
    return formatValue(litres, { quantity: 'water_volume', unit: 'L', kind: 'gauge' }, system);
  };
  const dailyUse = isFast(place) ? 0 : -24 * (perHour ?? 0);
  const useText = capacityL ? litresText(dailyUse) : differenceText(dailyUse, place);
  return [!!capacityL && litresText(value), dailyUse > 0 && `uses ${useText} a day`];
}

/** What differs between fields, tanks, rivers and plant. */
export const WORDINGS: Record<MarkStyle, Wording> = {
  soil: {
    title: 'Water next',
    detail: 'Left between refill and full',
    reached: { low: 'Due' },
    refilled: 'Watered',
    figure: (place) => (place.percent === null ? valueText(place) : percentText(place.percent)),
    facts: soilFacts,
  },
  tank: {
    title: 'Water run',
    detail: 'First to run dry',
    isRound: true,
    refilled: 'Filled',
    figure: (place) => (place.channel.unit === '%' ? percentText(place.value) : valueText(place)),
    facts: tankFacts,
  },
  river: {
    title: 'Levels',
    detail: 'Between normal and flood',
    figure: valueText,
    facts: (place) => [roomText(place)],
  },
  limits: {
    title: 'Limits',
    detail: 'Nearest to a mark first',
    reached: { low: 'At low mark', high: 'At high mark' },
    figure: valueText,
    facts: (place) => [roomText(place)],
  },
};

/** By a hundredth of its range an hour or, without one, by a centimetre. */
function isFast({ per_hour: perHour, marks: { low, high, style }, channel }: Place): boolean {
  const speed = Math.abs(perHour ?? 0);
  if (style === 'soil') return false;
  return low !== null && high !== null
    ? speed >= (high - low) / 100
    : style === 'river' && (toMetric(speed, channel) ?? 0) >= 0.01;
}

function outlookText(place: Place, isUrgent: boolean): string | undefined {
  const { marks, value, standing, timeZone, now } = place;
  const { reached, refilled } = WORDINGS[marks.style];
  const mark = markThatMatters(value, marks);
  if (!mark) return 'No marks set';
  const [dueAt, refilledAt] = [place.due_at, place.refilled_at].map((time) => (time ? Date.parse(time) : 0));
  const name = reached?.[mark.side] ?? MARK_STYLES[marks.style][mark.side];
  if (standing === 'past')
    return now - dueAt < 7 * DAY - HOUR ? `${name} since ${formatSiteClock(dueAt, timeZone, now)}` : name;
  if (refilled && !isUrgent && now - refilledAt < 36 * HOUR)
    return `${refilled} ${whenText(Math.min(refilledAt, now), timeZone, now)}`;
  return dueAt ? `${name} ${dueAt <= now ? 'by now' : whenText(dueAt, timeZone, now)}` : undefined;
}

export interface Description {
  figure: string;
  status: string;
  facts: string[];
  tone: 'alarm' | 'warning' | 'ok' | 'muted';
}

export function describeItem(item: TodayItem, context: ItemContext): Description {
  if (item.value === null || item.at === null)
    return { figure: '—', status: 'No readings yet', facts: [], tone: 'muted' };
  const place = { ...item, ...context, value: item.value };
  const { marks, value, now, per_hour: perHour } = place;
  const wording = WORDINGS[marks.style];
  const figure = wording.figure(place);
  if (item.standing === 'stale') {
    // A soil's figure is the share left between its marks, which would pass for what the probe read.
    const facts = marks.style === 'soil' && item.percent !== null ? [`last read ${valueText(place)}`] : [];
    return { figure, status: `No reading for ${formatAge(now - Date.parse(item.at))}`, facts, tone: 'muted' };
  }

  const unchangedFor = stuckFor(item);
  if (unchangedFor)
    return { figure, status: `No change for ${formatAge(unchangedFor)}`, facts: ['check the probe'], tone: 'muted' };

  const dueAt = item.due_at ? Date.parse(item.due_at) : null;
  const tone = markThatMatters(value, marks) ? markTone(value, marks, dueAt, now) : 'muted';
  const outlook = outlookText(place, tone !== 'ok');
  const speed = perHour && isFast(place) && `${perHour > 0 ? '↑' : '↓'} ${differenceText(perHour, place)} an hour`;
  const parts = speed
    ? [speed, outlook?.replace(/^./, (first) => first.toLowerCase())]
    : [outlook ?? (tone === 'ok' ? 'Nothing due' : 'Near its mark')];
  return { figure, tone, status: compact(parts).join(' · '), facts: compact(wording.facts(place)) };
}
