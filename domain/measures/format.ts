import { currentLocale, withDecimalMark } from '../locale';
import { DAY, HOUR, MINUTE, SECOND } from '../time';
import { QUANTITIES, type Measure } from './quantities';
import { convertValue, findUnit, type UnitSystem } from './units';

/** 12345.678 reads 12,345.678, or 12.345,678 in Germany. */
export function withThousands(amount: string | number): string {
  const { thousandsMark } = currentLocale();
  return withDecimalMark(amount).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, thousandsMark));
}

const UNITS_IN_TENTHS = new Set<string | undefined>(['°C', '°F', 'km/h', 'mph']);

/**
 * About three significant digits (2,226, 17.8, 3.61, 0.167), but tenths at most of degrees, wind and whole percentages,
 * and hundredths of a level however far above its datum it is (121.43 m).
 */
export function formatNumber(value: number, unit?: string): string {
  const size = Math.abs(value);
  const inTenths = size >= 10 || UNITS_IN_TENTHS.has(unit) || (unit === '%' && size >= 1);
  if (size >= 1e9 || (!inTenths && size > 0 && size < 0.0005)) return withDecimalMark(value.toExponential(2));
  if (size >= 1 && (unit === 'm' || unit === 'ft')) return withThousands(value.toFixed(2));
  if (size >= 100) return withThousands(value.toFixed(0));
  if (inTenths) return withDecimalMark((size < 0.05 ? 0 : value).toFixed(1));
  return withDecimalMark(value.toFixed(size >= 1 ? 2 : 3).replace(/(\.\d+?)0+$/, '$1'));
}

export function withUnit(amount: string | number, unit: string): string {
  const text = typeof amount === 'number' ? withDecimalMark(amount) : amount;
  return unit ? `${text} ${unit}` : text;
}

export function formatHours(hours: number): string {
  return `${withDecimalMark(hours.toFixed(1))} h`;
}

/** A channel keeps its own unit unless that belongs to the other system. */
export function displayValue(value: number, measure: Measure, system: UnitSystem): { value: number; unit: string } {
  const info = measure.quantity && QUANTITIES[measure.quantity];
  const ownSystem = info && findUnit(info.dimension, measure.unit)?.system;
  if (!info || !ownSystem || ownSystem === system) return { value, unit: measure.unit };
  const converted = convertValue(value, info.dimension, measure.unit, info[system]) ?? value;
  // Rounding drops the noise of conversion, which would show 32 °F as 3.55e-15 °C.
  return { value: Number(converted.toFixed(9)), unit: info[system] };
}

export function formatValue(value: number, measure: Measure, system: UnitSystem): string {
  if (measure.kind === 'state') {
    const [off, on] = measure.quantity === 'running' ? ['Stopped', 'Running'] : ['Off', 'On'];
    return value === 0 ? off : on;
  }
  const shown = displayValue(value, measure, system);
  const isPosition = measure.quantity === 'latitude' || measure.quantity === 'longitude';
  return withUnit(isPosition ? shown.value.toFixed(5) : formatNumber(shown.value, shown.unit), shown.unit);
}

export function formatHectares(hectares: number, system: UnitSystem): string {
  const unit = system === 'us' ? 'ac' : 'ha';
  return withUnit(formatNumber(convertValue(hectares, 'area', 'ha', unit) ?? hectares), unit);
}

/** A rough length of time, rounded down: "40 s", "35 min", "3 h", "2 d". */
export function formatAge(milliseconds: number): string {
  if (milliseconds >= 2 * DAY) return `${Math.floor(milliseconds / DAY)} d`;
  if (milliseconds >= HOUR) return `${Math.floor(milliseconds / HOUR)} h`;
  if (milliseconds >= MINUTE) return `${Math.floor(milliseconds / MINUTE)} min`;
  return `${Math.max(0, Math.floor(milliseconds / SECOND))} s`;
}

/** An exact length of time in the largest unit that divides it: "90 s", "5 min", "24 h", "7 d". */
export function formatInterval(seconds: number): string {
  if (seconds > 86_400 && seconds % 86_400 === 0) return `${seconds / 86_400} d`;
  if (seconds > 0 && seconds % 3600 === 0) return `${seconds / 3600} h`;
  if (seconds > 0 && seconds % 60 === 0) return `${seconds / 60} min`;
  return `${seconds} s`;
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${withThousands(count)} ${count === 1 ? singular : plural}`;
}
