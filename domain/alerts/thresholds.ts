import { displayValue } from '../measures/format';
import { QUANTITIES, type Measure } from '../measures/quantities';
import { convertValue, type UnitSystem } from '../measures/units';
import type { Condition, Trigger } from './schemas';

/** Between off (0) and on (1). */
export const STATE_THRESHOLD = 0.5;

/** Turns a rule's numbers between the channel's unit, in which they are stored, and the reader's. */
export interface ThresholdScale {
  unit: string;
  toShown(stored: number): number;
  toStored(shown: number): number;
}

/** A number that somebody typed stays as it is. One that came of a conversion, as 2.222222 °C, is shortened. */
function withoutEndlessDigits(value: number): number {
  const exact = Number(value.toPrecision(8));
  if (exact === Number(value.toPrecision(6))) return exact;
  return Number(Math.abs(value) < 1 ? value.toPrecision(3) : value.toFixed(2));
}

export function thresholdScale(condition: Condition, measure: Measure | undefined, system: UnitSystem): ThresholdScale {
  const own = measure?.unit ?? '';
  const shown = measure ? displayValue(0, measure, system).unit : own;
  const convert = (threshold: number, from: string, to: string): number =>
    measure ? thresholdInNewUnit({ condition, threshold }, { unit: from }, { ...measure, unit: to }) : threshold;
  return {
    unit: condition === 'rate_change' ? `${shown} per hour`.trim() : shown,
    toShown: (stored) => withoutEndlessDigits(Number(convert(stored, own, shown).toFixed(7)) + 0),
    toStored: (value) => convert(value, shown, own),
  };
}

/** The threshold that means the same in another unit: frost below 2 °C is frost below 35.6 °F. */
export function thresholdInNewUnit(
  { condition, threshold }: Pick<Trigger, 'condition' | 'threshold'>,
  before: Pick<Measure, 'unit'>,
  after: Measure,
): number {
  if (!after.quantity || before.unit === after.unit) return threshold;
  const { dimension } = QUANTITIES[after.quantity];
  const [converted, zero] = [threshold, 0].map((value) => convertValue(value, dimension, before.unit, after.unit));
  if (converted === null || zero === null) return threshold;
  // A change has no zero point: a rise of 1 °C is one of 1.8 °F. Rounding keeps 0 °C at exactly 32 °F.
  return Number((condition === 'rate_change' ? converted - zero : converted).toFixed(9)) + 0;
}

export function levelsInNewUnit(
  { condition, threshold, clear_threshold: clearsAt }: Pick<Trigger, 'condition' | 'threshold' | 'clear_threshold'>,
  before: Pick<Measure, 'unit'>,
  after: Measure,
): { threshold: number; clear_threshold: number | null } {
  const convert = (level: number): number => thresholdInNewUnit({ condition, threshold: level }, before, after);
  return { threshold: convert(threshold), clear_threshold: typeof clearsAt === 'number' ? convert(clearsAt) : null };
}
