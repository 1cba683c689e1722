import {
  displayValue,
  formatAge,
  formatHours,
  formatNumber,
  formatValue,
  withThousands,
  withUnit,
} from '../../measures/format';
import { QUANTITIES, type Measure } from '../../measures/quantities';
import { convertValue, type UnitSystem } from '../../measures/units';
import { DAY, HOUR, SECOND } from '../../time';
import type { Figure, Source } from './calls';
import { gradeOf } from './combine';
import { FIGURES } from './specs';

/** In metres an hour. */
const STEADY_WITHIN = 0.005;

/** Megalitres are only shown, never read, so they are not among the units. */
const CUBIC_METRES_A_MEGALITRE = 1000;

/** A season's water and a river's flow are too long to read in the figure's own unit. */
function inLargerUnit(
  value: number,
  unit: string,
  system: UnitSystem,
): { value: number | null; unit: string } | undefined {
  if (unit === 'm³' && value >= 10_000) {
    if (system === 'metric') return { value: value / CUBIC_METRES_A_MEGALITRE, unit: 'ML' };
    return { value: convertValue(value, 'volume', unit, 'ac·ft'), unit: 'ac·ft' };
  }
  if (unit === 'L/s' && value >= 1000) {
    const larger = system === 'metric' ? 'm³/s' : 'cfs';
    return { value: convertValue(value, 'flow', unit, larger), unit: larger };
  }
  return undefined;
}

function measureOf({ quantity, unit }: Pick<Source, 'quantity' | 'unit'>): Measure {
  return { quantity, unit, kind: quantity ? QUANTITIES[quantity].kind : 'gauge' };
}

/** An age is rounded down, but a time that lies ahead goes to the nearest: 11 hours and 58 minutes are 12 h. */
function formatTimeLeft(milliseconds: number): string {
  const step = milliseconds >= 2 * DAY ? DAY : HOUR;
  return formatAge(milliseconds < HOUR ? milliseconds : Math.round(milliseconds / step) * step);
}

export function sourceText(source: Pick<Source, 'value' | 'quantity' | 'unit'>, system: UnitSystem): string {
  if (source.unit === 'd') return source.value <= 0 ? 'Now' : formatTimeLeft(source.value * DAY);
  if (source.unit === 's') return formatAge(source.value * SECOND);
  const larger = inLargerUnit(source.value, source.unit, system);
  if (larger?.value) return withUnit(formatNumber(larger.value), larger.unit);
  return source.unit === 'h' ? formatHours(source.value) : formatValue(source.value, measureOf(source), system);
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
