import { minBy } from 'es-toolkit';
import * as z from 'zod';

import { defineCall } from '../call';
import type { DeviceProfile, DeviceState } from '../devices/schemas';
import { freshFor } from '../devices/status';
import { inMaintenance, latestOf } from '../devices/view';
import { idField, timeField } from '../fields';
import { displayValue, withUnit } from '../measures/format';
import { QUANTITIES, toMetric, type Quantity } from '../measures/quantities';
import type { UnitSystem } from '../measures/units';
import { toIso } from '../time';
import { channelMeasuring } from './measuring';

export const MAX_WEATHER_SITES = 60;

/** Air is measured at about head height, and leaves near the ground are colder. */
const FROST_RISK_UP_TO_C = 2;

const weatherSchema = z.object({
  site_id: idField,
  temperature_c: z.number(),
  wind_kmh: z.number().nullable(),
  low_c: z.number().nullable().describe('The lowest temperature forecast for the coming night'),
  frost_risk: z.boolean(),
  source: z.string().describe("The name of the site's own station, or of the weather source"),
  station_id: idField.nullable(),
  observed_at: timeField,
  fresh_until: timeField,
});
export type Weather = z.infer<typeof weatherSchema>;

export const getWeather = defineCall({
  method: 'GET',
  path: '/weather',
  summary: 'Read the weather at some sites. One with no fresh station and no coverage is left out',
  access: 'viewer',
  query: z.object({
    site_ids: z
      .string()
      .describe('Separated by commas')
      .transform((list) => list.split(','))
      .pipe(z.array(idField).max(MAX_WEATHER_SITES, `Ask for at most ${MAX_WEATHER_SITES} sites`)),
  }),
  response: z.object({
    items: z.array(weatherSchema),
    pending: z.boolean().describe('The weather source has yet to answer for some sites, so ask again shortly'),
  }),
});

export function isFrostRisk(temperatureC: number, lowC = Infinity): boolean {
  return Math.min(temperatureC, lowC) <= FROST_RISK_UP_TO_C;
}

interface Reporter {
  device: DeviceProfile;
  state: Pick<DeviceState, 'values' | 'times'> | undefined;
}

function reportOf({ device: station, state }: Reporter, now: number): Weather | null {
  if (station.type !== 'weather_station' || station.archived || !state || inMaintenance(station, now)) return null;
  const [air, wind] = (['air_temperature', 'wind_speed'] as const).map((quantity) => {
    const channel = channelMeasuring(station.channels, quantity);
    const latest = channel && latestOf(station, state, channel, now);
    const value = latest && !latest.stale ? toMetric(latest.value, channel) : null;
    return latest && value !== null ? { value, at: latest.at, intervalS: channel.expected_interval_s } : null;
  });
  return (
    air && {
      site_id: station.site_id,
      temperature_c: air.value,
      wind_kmh: wind?.value ?? null,
      low_c: null,
      frost_risk: isFrostRisk(air.value),
      source: station.name,
      station_id: station.id,
      observed_at: toIso(air.at),
      fresh_until: toIso(air.at + freshFor(air.intervalS ?? station.expected_interval_s)),
    }
  );
}

/** Of one site's stations with a fresh air temperature the coldest speaks, because frost starts in the hollow. */
export function stationWeather(devices: Reporter[], now: number): Weather | undefined {
  const reports = devices.flatMap((device) => reportOf(device, now) ?? []);
  return minBy(reports, (report) => report.temperature_c);
}

/** A metric value as a whole number in the reader's units: "21 °C", "6 mph". */
export function roundedValue(value: number, quantity: Quantity, system: UnitSystem): string {
  const shown = displayValue(value, { quantity, unit: QUANTITIES[quantity].metric, kind: 'gauge' }, system);
  return withUnit(Math.round(shown.value), shown.unit);
}

/** As a site's marker has it: "21 °C · 9 km/h" or "2 °C · frost risk". */
export function weatherLabel(weather: Weather, system: UnitSystem): string {
  const wind = weather.wind_kmh !== null && roundedValue(weather.wind_kmh, 'wind_speed', system);
  return [roundedValue(weather.temperature_c, 'air_temperature', system), weather.frost_risk ? 'frost risk' : wind]
    .filter(Boolean)
    .join(' · ');
}
