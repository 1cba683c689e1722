import { round } from 'es-toolkit';

import { QUANTITIES, type Measure } from './quantities';
import { findUnit, recogniseUnit, type Dimension } from './units';

type Probe = Pick<Measure, 'quantity' | 'unit'>;

/** No code lies nearer to zero. */
const SMALLEST_CODE = 32;

/** Milesight uses the two below 65,535 as well. */
const RANGE_ENDS = [32_767, -32_767, -32_768, 65_535, 65_534, 65_533, 2 ** 31 - 1, -(2 ** 31), 2 ** 32 - 1];
const rangeEnds = (...divisors: number[]): number[] =>
  divisors.flatMap((divisor) => RANGE_ENDS.map((end) => end / divisor));

/** Loggers' and consoles' marks for no value, and SenseCAP's faults. */
const MAKERS_CODES = [-99_999, -9999, -7999, -6999, 2_000_001, 2_000_002, 2_000_003];
/** With nothing known of a channel, 65,535 may be a true count. */
const WITHOUT_UNIT = [...MAKERS_CODES, ...rangeEnds(10, 100)];
const WITH_UNIT = [...WITHOUT_UNIT, ...rangeEnds(1), -999, -999.9];

/** An unplugged DS18B20 reads -127, or 327.6 on a Dragino. It reads 85 after losing power, which soil and air never are. */
const CELSIUS = [...WITH_UNIT, -127, 327.6, 999.9, 9999];
const OUTDOOR_CELSIUS = [...CELSIUS, 85];

function alsoInFahrenheit(codes: number[]): number[] {
  return [...WITH_UNIT, ...codes.flatMap((code) => [1, 2, 3].map((digits) => round(code * 1.8 + 32, digits)))];
}

/** Held as 32-bit floats, in which many devices work. */
const codeSet = (codes: number[]): Set<number> => new Set(codes.map(Math.fround));

const UNKNOWN_CODES = codeSet(WITHOUT_UNIT);
const USUAL_CODES = codeSet(WITH_UNIT);
const THOUSANDTHS_TOO = codeSet([...WITH_UNIT, ...rangeEnds(1000)]);
const TEMPERATURE_CODES = { '°C': codeSet(CELSIUS), '°F': codeSet(alsoInFahrenheit(CELSIUS)) };
const OUTDOOR_CODES = { '°C': codeSet(OUTDOOR_CELSIUS), '°F': codeSet(alsoInFahrenheit(OUTDOOR_CELSIUS)) };

function codesOf({ quantity, unit }: Probe): Set<number> {
  const dimension: Dimension | undefined = quantity ? QUANTITIES[quantity].dimension : recogniseUnit(unit)?.dimension;
  const symbol = dimension && findUnit(dimension, unit)?.symbol;
  if (symbol === undefined) return UNKNOWN_CODES;
  if (symbol === '°C' || symbol === '°F')
    return (quantity === 'soil_temperature' || quantity === 'air_temperature' ? OUTDOOR_CODES : TEMPERATURE_CODES)[
      symbol
    ];
  // These are sent as millimetres and millivolts.
  return symbol === 'm' || symbol === 'V' ? THOUSANDTHS_TOO : USUAL_CODES;
}

/**
 * Builds the test of whether a value is what a failed probe sends. A code that lies near the channel's last value is a
 * real value that the channel is passing through.
 */
export function failedProbeTest(probe: Probe): (value: number, lastValue?: number | null) => boolean {
  const codes = codesOf(probe);
  // A level above a datum changes by a far smaller share of itself than anything else does.
  const nearShare = probe.quantity === 'water_level' ? 0.02 : 0.1;
  return (value, lastValue) =>
    Math.abs(value) >= SMALLEST_CODE &&
    codes.has(Math.fround(value)) &&
    Math.abs(value - (lastValue ?? Infinity)) > Math.abs(value) * nearShare;
}

export function isFailedProbeCode(value: number, probe: Probe): boolean {
  return failedProbeTest(probe)(value);
}
