import type { WeatherSource } from '@/api/platform/adapters';
import { DAY, MINUTE } from '@/domain/time';

const COVERED_UP_TO_LATITUDE = 60;
const REPORT_SPACING = 10 * MINUTE;
const DAILY_SWING_C = 7;
const WARMEST_AT = 15 / 24;

/** Made-up weather that follows the sun and cools towards the poles. It has no coverage beyond 60° north or south. */
export function localWeather(now: () => number = Date.now): WeatherSource {
  return {
    name: 'Simulated weather',
    async reportAt({ lat, lon }) {
      if (Math.abs(lat) > COVERED_UP_TO_LATITUDE) return null;
      const observedAt = Math.floor(now() / REPORT_SPACING) * REPORT_SPACING;
      const warmth = Math.cos(2 * Math.PI * (observedAt / DAY + lon / 360 - WARMEST_AT));
      const terrain = Math.sin(lat * 37 + lon * 53);
      const meanC = 27 - 0.4 * Math.abs(lat) + 3 * terrain;
      return {
        temperatureC: meanC + DAILY_SWING_C * warmth,
        windKmh: 11 + 5 * warmth + 4 * terrain,
        lowC: meanC - DAILY_SWING_C,
        observedAt,
      };
    },
  };
}
