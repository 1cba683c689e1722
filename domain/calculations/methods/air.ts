// Moist air, in °C, % and kPa. Equation numbers are those of FAO Irrigation and Drainage Paper 56.

/** Of a ventilated psychrometer, per °C (equation 16). */
const PSYCHROMETER_COEFFICIENT = 0.000662;
const WET_BULB_PRECISION = 1e-4;

/** Equation 7. */
export function airPressure(elevationM: number): number {
  return 101.3 * ((293 - 0.0065 * elevationM) / 293) ** 5.26;
}

/** Equation 11. */
export function saturationPressure(temperature: number): number {
  return 0.6108 * Math.exp((17.27 * temperature) / (temperature + 237.3));
}

/** Equation 13. */
export function saturationSlope(temperature: number): number {
  return (4098 * saturationPressure(temperature)) / (temperature + 237.3) ** 2;
}

/** A sensor in fog often reads a little over 100 %. */
export function vapourPressure(temperature: number, humidity: number): number {
  return (saturationPressure(temperature) * Math.max(0, Math.min(humidity, 100))) / 100;
}

export function vapourPressureDeficit(temperature: number, humidity: number): number {
  return saturationPressure(temperature) - vapourPressure(temperature, humidity);
}

/** Equation 14, solved for the temperature. */
export function dewPoint(temperature: number, humidity: number): number {
  const exponent = Math.log(vapourPressure(temperature, humidity) / 0.6108);
  return (237.3 * exponent) / (17.27 - exponent);
}

/** Equation 15, solved by Newton's method. The curve is convex, so each step comes closer from above. */
export function wetBulb(temperature: number, humidity: number, elevationM: number): number {
  const actual = vapourPressure(temperature, humidity);
  const constant = PSYCHROMETER_COEFFICIENT * airPressure(elevationM);
  let wet = temperature;
  let step = Infinity;
  while (step > WET_BULB_PRECISION) {
    step = (saturationPressure(wet) - constant * (temperature - wet) - actual) / (saturationSlope(wet) + constant);
    wet -= step;
  }
  return wet;
}
