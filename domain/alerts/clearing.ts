import { displayValue } from '../measures/format';
import { QUANTITIES, type Measure, type Quantity } from '../measures/quantities';
import { convertValue, findUnit, type UnitSystem } from '../measures/units';
import { inBreach, watchesLow } from '../monitor/progress';
import type { Trigger } from './schemas';
import { thresholdScale } from './thresholds';

type Levels = Pick<Trigger, 'condition' | 'threshold' | 'clear_threshold'>;

/** In the metric unit, for quantities whose zero is arbitrary: a twentieth of a lake's height is no margin. */
const FIXED_MARGINS: Partial<Record<Quantity, number>> = {
  water_level: 0.05,
  air_pressure: 2,
  ph: 0.2,
  soil_moisture: 2,
  tank_level: 5,
  battery_level: 5,
};
const USUAL_SHARE = 0.05;

/** A little more than a sensor's noise, as a round number in `unit`. */
function usualMargin(threshold: number, unit: string, quantity: Quantity | null): number {
  if (findUnit('temperature', unit)) return findUnit('temperature', unit)?.symbol === '°F' ? 2 : 1;
  const fixed = quantity && FIXED_MARGINS[quantity];
  const converted = fixed && convertValue(fixed, QUANTITIES[quantity].dimension, QUANTITIES[quantity].metric, unit);
  return Number((converted || Math.abs(threshold) * USUAL_SHARE).toPrecision(1));
}

function withMargin(levels: Levels, margin: number): number {
  return Number((levels.threshold + (watchesLow(levels) ? margin : -margin)).toFixed(9));
}

/** The "Clears at" that editors and templates start from, in the channel's unit and round in the reader's. */
export function proposedClearThreshold(levels: Levels, measure: Measure | undefined, units: UnitSystem): number | null {
  const { condition, threshold } = levels;
  if (!measure || measure.kind === 'state' || condition === 'offline' || Number.isNaN(threshold)) return null;
  if (condition === 'rate_change' || measure.kind === 'amount') return threshold / 2 || null;
  const { toShown, toStored } = thresholdScale(condition, measure, units);
  const shown = toShown(threshold);
  const margin = usualMargin(shown, displayValue(0, measure, units).unit, measure.quantity);
  const level = withMargin({ condition, threshold: shown }, margin);
  const reachable = measure.unit !== '%' || (level >= 0 && level <= 100);
  return margin > 0 && reachable ? toStored(level) : null;
}

/** An edit that says nothing of "Clears at" keeps its distance from the threshold. */
export function clearThresholdAfterEdit(before: Levels, after: Levels): number | null {
  const isLevel = ({ condition }: Levels): boolean => condition === 'above' || condition === 'below';
  const comparable = before.condition === after.condition || (isLevel(before) && isLevel(after));
  if (typeof before.clear_threshold !== 'number' || !comparable) return null;
  return withMargin(after, Math.abs(before.clear_threshold - before.threshold));
}

/** Why "Clears at" cannot be used, if it lies on the wrong side of the threshold. */
export function clearThresholdFault(levels: Levels): string | undefined {
  const { condition, clear_threshold: level } = levels;
  if (condition === 'offline' || typeof level !== 'number' || !inBreach(levels, level)) return undefined;
  return `The alert must clear at or ${watchesLow(levels) ? 'above' : 'below'} its threshold`;
}

/** For the `superRefine` of a schema that holds a whole trigger. */
export function checkClearThreshold(
  levels: Levels,
  context: { addIssue(issue: { code: 'custom'; path: string[]; message: string }): void },
): void {
  const message = clearThresholdFault(levels);
  if (message) context.addIssue({ code: 'custom', path: ['clear_threshold'], message });
}
