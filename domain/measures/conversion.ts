import { QUANTITIES, type Measure } from './quantities';
import { convertValue, recogniseUnit } from './units';

export interface Conversion {
  gain: number;
  offset: number;
}

/** From a measure's unit to another. Undefined unless both are known units of one dimension. */
export function conversionTo(unit: string, measure: Pick<Measure, 'quantity' | 'unit'>): Conversion | undefined {
  const dimensions = [measure.quantity && QUANTITIES[measure.quantity].dimension, recogniseUnit(unit)?.dimension];
  for (const dimension of dimensions) {
    const [zero, one] = [0, 1].map((value) => dimension && convertValue(value, dimension, measure.unit, unit));
    if (typeof zero === 'number' && typeof one === 'number') return { gain: one - zero, offset: zero };
  }
  return undefined;
}

/** Drops the noise of arithmetic, which would put 0.1 + 0.2 over a threshold of 0.3. At least seven digits are kept. */
export function rounded(value: number): number {
  const size = Math.abs(value);
  if (size >= 1e9) return value;
  if (size >= 1) return Math.round(value * 1e6) / 1e6;
  const scale = size >= 1e-3 ? 1e9 : 1e12;
  return Math.round(value * scale) / scale + 0;
}

export function converted(value: number, { gain, offset }: Conversion): number {
  return rounded(value * gain + offset);
}
