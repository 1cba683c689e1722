import { clamp, mapValues, minBy, partition, pick, uniq } from 'es-toolkit';

import { freshFor } from '../devices/status';
import type { Marks } from '../marks/marks';
import { displayValue, formatValue } from '../measures/format';
import { QUANTITIES } from '../measures/quantities';
import { convertValue, findUnit, type UnitSystem } from '../measures/units';
import { SECOND } from '../time';
import { barPeriodName } from './bars';
import type { Period } from './ranges';
import type { GraphSeries } from './schemas';

/** A faulty device can send any finite number, and the span of an axis must stay finite too. */
const LARGEST_DRAWN = 1e300;

export interface LinePoint {
  /** The time of a reading, or the start of a bucket. */
  ts: number;
  end: number;
  value: number;
  min: number;
  max: number;
  partial?: boolean;
}

/** A series in the units that the reader sees. */
export interface Line extends Pick<GraphSeries, 'channel_id' | 'unit' | 'kind' | 'quantity' | 'thresholds'> {
  name: string;
  system: UnitSystem;
  /** The width of a bucket in milliseconds; 0 for raw readings. */
  bucket: number;
  /** Points further apart than this have a gap between them. */
  reach: number;
  freshFor: number;
  points: LinePoint[];
  /** Each point is the total of a period. */
  isBars: boolean;
  stats: GraphSeries['stats'];
  marks: Marks | null;
  dueAt: number | null;
  corrected: Period[];
  /** The times of readings entered by hand. */
  entered: number[];
}

/** Channels of one quantity keep their unit if they agree on it, and otherwise take the quantity's own. */
function conversionOf(
  series: GraphSeries,
  all: GraphSeries[],
  system: UnitSystem,
): { unit: string; convert(value: number): number } {
  if (series.kind === 'state') {
    return { unit: '', convert: (value) => (series.bucket_s ? Math.min(1, Math.abs(value)) : Number(value !== 0)) };
  }
  const info = series.quantity && QUANTITIES[series.quantity];
  if (!info || !findUnit(info.dimension, series.unit)) return { unit: series.unit, convert: (value) => value };
  const units = uniq(
    all
      .filter(({ quantity }) => quantity === series.quantity)
      .flatMap((other) => findUnit(info.dimension, displayValue(0, other, system).unit)?.symbol ?? []),
  );
  const unit = units.length === 1 ? units[0] : info[system];
  return {
    unit,
    convert: (value) => Number((convertValue(value, info.dimension, series.unit, unit) ?? value).toFixed(9)),
  };
}

type NamePart = 'site_id' | 'device_id' | 'label';

function differ(all: GraphSeries[], part: NamePart): boolean {
  return all.some((series) => series[part] !== all[0][part]);
}

/** A line is named by what sets it apart; the channels of one device always by their labels. */
function namesOf(series: GraphSeries, all: GraphSeries[]): { text: string; isOwn: boolean }[] {
  return [
    { text: series.device_name, isOwn: differ(all, 'device_id') },
    { text: series.label, isOwn: differ(all, 'label') || !differ(all, 'device_id') },
    { text: series.site_name, isOwn: differ(all, 'site_id') },
  ];
}

function nameOf(series: GraphSeries, all: GraphSeries[]): string {
  return namesOf(series, all)
    .flatMap(({ text, isOwn }) => (isOwn ? text : []))
    .join(' · ');
}

/** What the names of the lines leave out, because all of them share it. */
export function sharedNames(all: GraphSeries[]): string[] {
  return all.length > 0 ? namesOf(all[0], all).flatMap(({ text, isOwn }) => (isOwn ? [] : text)) : [];
}

export function linesOf(all: GraphSeries[], system: UnitSystem): Line[] {
  return all.map((series) => {
    const { unit, convert: toUnit } = conversionOf(series, all, system);
    const convert = (value: number): number => clamp(toUnit(value), -LARGEST_DRAWN, LARGEST_DRAWN);
    const convertAny = (value?: number | null): number | null => (typeof value === 'number' ? convert(value) : null);
    const { stats, marks } = series;
    const [entered, corrected] = partition(series.corrections ?? [], ({ action }) => action === 'enter');
    const bucket = series.bucket_s * SECOND;
    const isBars = series.kind === 'amount' || stats?.total !== undefined;
    return {
      channel_id: series.channel_id,
      kind: series.kind,
      quantity: series.quantity,
      name: nameOf(series, all) + (isBars ? `, per ${barPeriodName(bucket)}` : ''),
      unit,
      system,
      bucket,
      // Half a bucket of slack keeps a day of 25 hours joined to the next.
      reach: bucket + Math.max(freshFor(series.expected_interval_s), bucket / 2),
      thresholds: series.thresholds.map(({ value, severity }) => ({ value: convert(value), severity })),
      isBars,
      freshFor: freshFor(series.expected_interval_s),
      stats: stats && { ...stats, ...mapValues(pick(stats, ['min', 'max', 'mean', 'last', 'total']), convertAny) },
      marks: marks ? { ...marks, low: convertAny(marks.low), high: convertAny(marks.high) } : null,
      dueAt: series.due_at ? Date.parse(series.due_at) : null,
      corrected: corrected.map(({ from, to }) => ({ from: Date.parse(from), to: Date.parse(to) })),
      entered: entered.map(({ from }) => Date.parse(from)),
      points: series.points.map(({ ts, end, partial, value, min = value, max = value }) => ({
        ts: Date.parse(ts),
        end: end ? Date.parse(end) : Date.parse(ts) + bucket,
        partial,
        value: convert(value),
        min: convert(min),
        max: convert(max),
      })),
    };
  });
}

/** A rolling graph runs on to this, since a device's clock may be a little ahead. */
export function newestReading(all: GraphSeries[]): number {
  return Math.max(...all.map(({ stats }) => (stats?.last_at ? Date.parse(stats.last_at) : -Infinity)));
}

/** The runs of points with no gap between them. */
export function stretchesOf({ points, reach }: Line): LinePoint[][] {
  const stretches: LinePoint[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || point.ts - points[index - 1].ts > reach) stretches.push([]);
    stretches[stretches.length - 1].push(point);
  });
  return stretches;
}

/** The point nearest to a time, unless that time lies in a gap. `slack` allows for a finger's aim. */
export function pointAt(line: Line, time: number, slack = 0): LinePoint | undefined {
  if (line.isBars) return line.points.find(({ ts, end }) => ts <= time && time < end);
  const distance = ({ ts }: LinePoint): number => Math.abs(ts + line.bucket / 2 - time);
  const nearest = minBy(line.points, distance);
  return nearest && distance(nearest) <= Math.max(line.reach / 2, slack) ? nearest : undefined;
}

export function formatLineValue(line: Line, value: number): string {
  const text = formatValue(value, line, line.system);
  return line.kind === 'state' && value > 0 && value < 1 ? `${text} ${Math.round(value * 100)} %` : text;
}
