import { get } from 'es-toolkit/compat';
import * as z from 'zod';

import type { WeatherSource } from '@/api/platform/adapters';
import { parseEnvironment, type Environment } from '@/api/platform/settings';
import { timeField } from '@/domain/fields';
import { possibleValueTest, toMetric, type Quantity } from '@/domain/measures/quantities';
import { findUnit, type Dimension } from '@/domain/measures/units';
import { SECOND } from '@/domain/time';

import { requesterFrom } from './httpTemplate';

const NO_COVERAGE = [204, 404];

const unitSetting = (dimension: Dimension, examples: string): z.ZodString =>
  z.string().refine((unit) => findUnit(dimension, unit), `must be a unit such as ${examples}`);

const settingsSchema = z.object({
  LAPWING_WEATHER_NAME: z.string().default('Weather service'),
  LAPWING_WEATHER_TEMPERATURE: z.string().default('temperature'),
  LAPWING_WEATHER_LOW: z.string().default('low'),
  LAPWING_WEATHER_WIND: z.string().default('wind'),
  LAPWING_WEATHER_TIME: z.string().optional(),
  LAPWING_WEATHER_TEMPERATURE_UNIT: unitSetting('temperature', '°C, °F or K').default('°C'),
  LAPWING_WEATHER_WIND_UNIT: unitSetting('speed', 'km/h, m/s or mph').default('km/h'),
});

const amountSchema = z.union([z.number(), z.string().regex(z.regexes.number).transform(Number)]);
const instantSchema = z.union(
  [z.number().transform((seconds) => seconds * SECOND), timeField.transform((text) => Date.parse(text))],
  'LAPWING_WEATHER_TIME must point at epoch seconds, or ISO 8601 with a zone',
);

/** Asks the operator's own service for JSON, in which the settings say where each value is. */
export function httpWeather(environment: Environment): WeatherSource {
  const request = requesterFrom(environment, 'LAPWING_WEATHER', ['lat', 'lon']);
  const settings = parseEnvironment(settingsSchema, environment);
  const { LAPWING_WEATHER_TEMPERATURE_UNIT: degrees, LAPWING_WEATHER_TIME: timePath } = settings;
  return {
    name: settings.LAPWING_WEATHER_NAME,
    async reportAt({ lat, lon }, signal) {
      const response = await request({ lat: String(lat), lon: String(lon) }, signal);
      if (response.status !== 200) {
        await response.body?.cancel();
        if (NO_COVERAGE.includes(response.status)) return null;
        throw new Error(`LAPWING_WEATHER_URL answered ${response.status}`);
      }
      const answer: unknown = await response.json();

      function metricAt(path: string, quantity: Quantity, unit: string): number | undefined {
        const { data: value } = amountSchema.safeParse(get(answer, path));
        const measure = { quantity, unit, kind: 'gauge' } as const;
        return value !== undefined && possibleValueTest(measure)(value)
          ? (toMetric(value, measure) ?? undefined)
          : undefined;
      }

      const temperatureC = metricAt(settings.LAPWING_WEATHER_TEMPERATURE, 'air_temperature', degrees);
      if (temperatureC === undefined) return null;
      return {
        temperatureC,
        lowC: metricAt(settings.LAPWING_WEATHER_LOW, 'air_temperature', degrees),
        windKmh: metricAt(settings.LAPWING_WEATHER_WIND, 'wind_speed', settings.LAPWING_WEATHER_WIND_UNIT),
        observedAt: timePath ? instantSchema.parse(get(answer, timePath)) : Date.now(),
      };
    },
  };
}
