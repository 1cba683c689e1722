import { displayValue, formatAge, formatNumber, formatValue, withThousands, withUnit } from '../../measures/format';
import { QUANTITIES, type Measure } from '../../measures/quantities';
import type { UnitSystem } from '../../measures/units';
import { DAY, SECOND } from '../../time';
import type { Figure, Source } from './calls';
import { gradeOf } from './combine';
import { FIGURES } from './specs';

const LENGTHS_OF_TIME: Record<string, number | undefined> = { s: SECOND, d: DAY };
/** In metres an hour. */
const STEADY_WITHIN = 0.005;

/** A season's water and a river's flow are too long to read in the figure's own unit, in which these are given. */
const LARGER_UNITS: Record<
  string,
  ({ from: number } & Record<UnitSystem, { unit: string; size: number }>) | undefined
> = {
  'm³': { from: 10_000, metric: { unit: 'ML', size: 1000 }, us: { unit: 'ac·ft', size: 1233.48 } },
  'L/s': { from: 1000, metric: { unit: 'm³/s', size: 1000 }, us: { unit: 'cfs', size: 28.3168 } },
};

function measureOf({ quantity, unit }: Pick<Source, 'quantity' | 'unit'>): Measure {
  return { quantity, unit, kind: quantity ? QUANTITIES[quantity].kind : 'gauge' };
}

export function sourceText(source: Pick<Source, 'value' | 'quantity' | 'unit'>, system: UnitSystem): string {
  const length = LENGTHS_OF_TIME[source.unit];
  if (length) return formatAge(source.value * length);
  const larger = LARGER_UNITS[source.unit];
  if (larger && source.value >= larger.from)
    return withUnit(formatNumber(source.value / larger[system].size), larger[system].unit);
  return source.unit === 'h'
    ? withUnit(source.value.toFixed(1), 'h')
    : formatValue(source.value, measureOf(source), system);
}

export function figureText(figure: Figure, system: UnitSystem): string {
  const { value, high } = figure;
  if (value === null) return '—';
  if (FIGURES[figure.id].combine === 'count') return `${value} of ${figure.source_count}`;
  const [lowText, highText] = [value, high ?? value].map((end) => sourceText({ ...figure, value: end }, system));
  const low = displayValue(value, measureOf(figure), system);
  return lowText === highText ? lowText : `${formatNumber(low.value, low.unit)}–${highText}`;
}

export function trendText(source: Source, system: UnitSystem): string | undefined {
  if (source.trend === undefined) return undefined;
  if (Math.abs(source.trend) < STEADY_WITHIN) return 'Steady';
  return `${source.trend > 0 ? 'Up' : 'Down'} ${sourceText({ ...source, value: Math.abs(source.trend) }, system)}/h`;
}

/** The one source whose value the figure shows, when it is not made of several. */
export function leadOf({ id, sources, source_count: count }: Figure): Source | undefined {
  return count === 1 || ['lowest', 'highest', 'worst'].includes(FIGURES[id].combine) ? sources[0] : undefined;
}

/** What should be read with the number: its trend or grade, and any reason to doubt it. */
export function figureRemarks(figure: Figure, system: UnitSystem): string[] {
  const lead = leadOf(figure);
  if (figure.value === null) return [figure.left_out[0]?.reason === 'stale' ? 'No fresh data' : 'Check channels'];
  const { last_season: lastSeason, allocation } = figure;
  const textOf = (value: number): string => sourceText({ ...figure, value }, system);
  const remarks = [
    allocation && `${Math.round((100 * figure.value) / allocation)} % of ${textOf(allocation)}`,
    lastSeason && `Last season ${lastSeason.gaps ? 'at least ' : ''}${textOf(lastSeason.value)}`,
    lead && (FIGURES[figure.id].combine === 'worst' ? gradeOf(lead) : trendText(lead, system)),
    figure.left_out_count > 0 ? `${withThousands(figure.left_out_count)} left out` : figure.gaps && 'Has gaps',
    figure.flagged && 'A jump not counted',
  ];
  return remarks.filter((remark) => typeof remark === 'string');
}
