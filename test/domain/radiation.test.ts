import { range, sum } from 'es-toolkit';

import { planCalculations } from '@/domain/calculations/plan';
import { calculateDays } from '@/domain/calculations/series';
import { suggestedInputs } from '@/domain/calculations/suggest';
import { completeChannel } from '@/domain/devices/channels';
import { HOUR } from '@/domain/time';

// FAO-56's example 18, whose 22.07 MJ/m² fall here in ten even hours.
const UCCLE = { lat: 50.8, elevation_m: 100, timezone: 'UTC' };
const MEGAJOULES = range(24).map((hour) => (hour >= 8 && hour < 18 ? 2.207 : 0));
const hourly = (valueAt) => range(24).map((hour) => ({ ts: Date.UTC(2025, 6, 6) + hour * HOUR, value: valueAt(hour) }));

function referenceEtFrom(sun, readings) {
  const sensors = [
    { key: 'air', unit: '°C', quantity: 'air_temperature' },
    { key: 'rh', unit: '%', quantity: 'humidity' },
    { key: 'wind', unit: 'km/h', quantity: 'wind_speed' },
    { key: 'sun', ...sun },
  ].map(completeChannel);
  const calculation = { type: 'et0', inputs: suggestedInputs('et0', sensors), wind_height_m: 10 };
  const [bound] = planCalculations([...sensors, completeChannel({ key: 'et', unit: 'mm', calculation }, 4)]);
  const weather = [
    hourly((hour) => (hour < 12 ? 12.3 : 21.5)),
    hourly((hour) => (hour < 12 ? 84 : 63)),
    hourly(() => 10),
  ];
  const device = { expected_interval_s: 600, site: UCCLE };
  return calculateDays(bound, [...weather, readings], device).map(({ value }) => value);
}

test.each([
  ['W/m²', 'gauge', (hour) => (MEGAJOULES[hour] * 1e6) / 3600],
  ['MJ/m²', 'amount', (hour) => MEGAJOULES[hour]],
  ['kJ/m^2', 'gauge', (hour) => MEGAJOULES[hour] * 1000],
  ['langleys', 'counter', (hour) => sum(MEGAJOULES.slice(0, hour + 1)) / 0.041868],
])("Uccle's reference ET is 3.88 mm with the sun in %s, as a %s", (unit, kind, valueAt) => {
  expect(
    referenceEtFrom({ unit, kind, quantity: unit === 'W/m²' ? 'solar_radiation' : null }, hourly(valueAt)),
  ).toEqual([expect.closeTo(3.88, 2)]);
});

test('one total a day gives no value, since it may be that of the day before', () => {
  const sun = { unit: 'MJ/m²', kind: 'amount', expected_interval_s: 86_400 };
  expect(referenceEtFrom(sun, hourly(() => 22.07).slice(0, 1))).toEqual([]);
});
