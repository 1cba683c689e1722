import { displayValue } from '../measures/format';
import { QUANTITIES, type Measure } from '../measures/quantities';
import { convertValue, type UnitSystem } from '../measures/units';
import type { Condition } from './schemas';

/** Between off (0) and on (1). */
export const STATE_THRESHOLD = 0.5;

/** Turns a rule's numbers between the channel's unit, in which they are stored, and the reader's. */
export interface ThresholdScale {
  unit: string;
  toShown(stored: number): number;
  toStored(shown: number): number;
}

export function thresholdScale(condition: Condition, measure: Measure | undefined, system: UnitSystem): ThresholdScale {
  const own = measure?.unit ?? '';
  const shown = measure ? displayValue(0, measure, system).unit : own;
  const isRate = condition === 'rate_change';

  function convert(value: number, from: string, to: string, decimals: number): number {
    const dimension = measure?.quantity && QUANTITIES[measure.quantity].dimension;
    if (!dimension || from === to) return value;
    // A change has no zero point: a rise of 1 °C is one of 1.8 °F, not 33.8.
    const origin = isRate ? (convertValue(0, dimension, from, to) ?? 0) : 0;
    return Number(((convertValue(value, dimension, from, to) ?? value) - origin).toFixed(decimals)) + 0;
  }

  return {
    unit: isRate ? `${shown} per hour`.trim() : shown,
    toShown: (stored) => convert(stored, own, shown, 3),
    toStored: (value) => convert(value, shown, own, 9),
  };
}
