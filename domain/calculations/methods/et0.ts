// Daily grass reference evapotranspiration. Equation numbers are those of FAO Irrigation and Drainage Paper 56.
import { clamp } from 'es-toolkit';

import { airPressure, saturationPressure, saturationSlope, vapourPressure } from './air';

const SOLAR_CONSTANT = 0.082;
const STEFAN_BOLTZMANN = 4.903e-9;
const ALBEDO = 0.23;
/** ASCE's lower limit for Rs/Rso. Below it, equation 39 would have the sky warm the ground. */
const FULL_CLOUD = 0.3;

export interface Extremes {
  min: number;
  max: number;
}

export interface DailyWeather {
  dayOfYear: number;
  latitude: number;
  elevationM: number;
  /** °C. */
  temperature: Extremes;
  /** Relative humidity in %, or the mean dew point in °C. */
  moisture: Extremes | { dewPoint: number };
  /** The mean, in m/s. */
  wind: number;
  windHeightM: number;
  /** MJ/m² in the day. */
  radiation: number;
}

/** Equations 21 and 23 to 25. Within the polar circles the sun may not rise, or not set. */
function extraterrestrialRadiation({ dayOfYear, latitude }: DailyWeather): number {
  const yearAngle = (2 * Math.PI * dayOfYear) / 365;
  const lat = (latitude * Math.PI) / 180;
  const inverseDistance = 1 + 0.033 * Math.cos(yearAngle);
  const declination = 0.409 * Math.sin(yearAngle - 1.39);
  const sunset = Math.acos(clamp(-Math.tan(lat) * Math.tan(declination), -1, 1));
  const exposure =
    sunset * Math.sin(lat) * Math.sin(declination) + Math.cos(lat) * Math.cos(declination) * Math.sin(sunset);
  return ((24 * 60) / Math.PI) * SOLAR_CONSTANT * inverseDistance * exposure;
}

/** Equations 37 to 40. */
function netRadiation(weather: DailyWeather, actualPressure: number): number {
  const { radiation, temperature, elevationM } = weather;
  const clearSky = (0.75 + 2e-5 * elevationM) * extraterrestrialRadiation(weather);
  const clearness = clearSky > 0 ? clamp(radiation / clearSky, FULL_CLOUD, 1) : FULL_CLOUD;
  const emitted = (STEFAN_BOLTZMANN * ((temperature.max + 273.16) ** 4 + (temperature.min + 273.16) ** 4)) / 2;
  const longwave = emitted * (0.34 - 0.14 * Math.sqrt(actualPressure)) * (1.35 * clearness - 0.35);
  return (1 - ALBEDO) * radiation - longwave;
}

/** Equation 14 or 17. */
function actualVapourPressure({ temperature, moisture }: DailyWeather): number {
  if ('dewPoint' in moisture) return saturationPressure(moisture.dewPoint);
  return (vapourPressure(temperature.min, moisture.max) + vapourPressure(temperature.max, moisture.min)) / 2;
}

/** Equation 6, in mm. A day on which more condenses than evaporates gives 0. */
export function referenceEt(weather: DailyWeather): number {
  const { min, max } = weather.temperature;
  const mean = (min + max) / 2;
  const slope = saturationSlope(mean);
  const psychrometric = 0.000665 * airPressure(weather.elevationM);
  const windAt2m = (weather.wind * 4.87) / Math.log(67.8 * weather.windHeightM - 5.42);
  const actual = actualVapourPressure(weather);
  const deficit = Math.max(0, (saturationPressure(min) + saturationPressure(max)) / 2 - actual);
  const radiative = 0.408 * slope * netRadiation(weather, actual);
  const aerodynamic = ((psychrometric * 900) / (mean + 273)) * windAt2m * deficit;
  return Math.max(0, (radiative + aerodynamic) / (slope + psychrometric * (1 + 0.34 * windAt2m)));
}
