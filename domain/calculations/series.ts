// Live readings, history and the editor's preview are all worked out here. `series` holds each input's readings, in
// the order of the inputs and of time.
import { freshFor } from '../devices/status';
import type { Period } from '../graphs/ranges';
import { converted, rounded } from '../measures/conversion';
import type { Point, Reading } from '../monitor/readings';
import { startOfSeason } from '../sites/season';
import { DAY, SECOND, startOfLocalDay, zoneOffset } from '../time';
import type { Flag, Flagged } from './flags';
import { coversDay } from './methods/days';
import { irradianceOf, isSolarEnergy } from './methods/radiation';
import type { BoundCalculation, Input } from './plan';
import { typeInfoOf, type CalculationSite, type Day, type PerDay } from './types';

/** Only one without a flag is stored. */
export interface Result extends Reading {
  flag?: Flag;
}

export interface CalculatingDevice {
  expected_interval_s: number;
  site: CalculationSite;
}

export function intervalOf({ channel }: Input, device: CalculatingDevice): number {
  return channel.expected_interval_s ?? device.expected_interval_s;
}

function inMethodsUnits({ inputs }: BoundCalculation, series: Point[][]): Point[][] {
  return inputs.map(({ conversion }, index) =>
    conversion ? series[index].map(({ ts, value }) => ({ ts, value: converted(value, conversion) })) : series[index],
  );
}

function toResult(
  { channel: { slot }, conversion, isPossible }: BoundCalculation,
  ts: number,
  given: number | Flagged,
): Result {
  if (typeof given !== 'number') return { slot, ts, value: given.value, flag: given.flag };
  const value = conversion ? converted(given, conversion) : rounded(given);
  if (!Number.isFinite(value)) return { slot, ts, value, flag: 'not_a_number' };
  return { slot, ts, value, flag: isPossible(value) ? undefined : 'impossible' };
}

/** One result for each reading of the lead. The other inputs give their newest fresh value at or before it. */
export function calculateReadings(bound: BoundCalculation, series: Point[][], device: CalculatingDevice): Result[] {
  const { inputs, lead, perReading } = bound;
  if (!perReading) return [];
  const all = inMethodsUnits(bound, series);
  const freshness = inputs.map((input) => freshFor(intervalOf(input, device)));
  const taken = inputs.map(() => 0);
  const values = inputs.map(() => NaN);
  return all[inputs.indexOf(lead)].map(({ ts }) => {
    for (let input = 0; input < all.length; input++) {
      const points = all[input];
      while (taken[input] < points.length && points[taken[input]].ts <= ts) taken[input]++;
      const newest = taken[input] > 0 ? points[taken[input] - 1] : undefined;
      if (!newest || ts - newest.ts > freshness[input])
        return { slot: bound.channel.slot, ts, value: NaN, flag: 'stale_input' };
      values[input] = newest.value;
    }
    return toResult(bound, ts, perReading(values, device.site));
  });
}

function dayOfYearAt(time: number, timeZone: string): number {
  const wallClock = time + zoneOffset(time, timeZone);
  return Math.floor((wallClock - Date.UTC(new Date(wallClock).getUTCFullYear(), 0, 0)) / DAY);
}

/** The site's days on which the lead has readings. */
function* daysOf({ inputs, lead }: BoundCalculation, series: Point[][], timeZone: string): Generator<Day> {
  const leadIndex = inputs.indexOf(lead);
  const taken = inputs.map(() => 0);
  function take(input: number, { from, to }: Period): Point[] {
    const points = series[input];
    while (taken[input] < points.length && points[taken[input]].ts < from) taken[input]++;
    const first = taken[input];
    while (taken[input] < points.length && points[taken[input]].ts < to) taken[input]++;
    return points.slice(first, taken[input]);
  }
  while (taken[leadIndex] < series[leadIndex].length) {
    const { ts } = series[leadIndex][taken[leadIndex]];
    // Where clocks go back across midnight, a day's date returns for a while after the next has begun.
    const daysLater = startOfLocalDay(ts, timeZone, 1) > ts ? 0 : 1;
    const day = { from: startOfLocalDay(ts, timeZone, daysLater), to: startOfLocalDay(ts, timeZone, daysLater + 1) };
    const readings = Object.fromEntries(inputs.map(({ role }, index) => [role, take(index, day)]));
    yield { ...day, dayOfYear: dayOfYearAt(day.from, timeZone), readings };
  }
}

/** One result for each day that has enough readings, dated in its last second. */
export function calculateDays(bound: BoundCalculation, series: Point[][], device: CalculatingDevice): Result[] {
  const { site } = device;
  const { perDay, carriesState } = typeInfoOf(bound.calculation);
  const results: Result[] = [];
  let season: { end: number; calculate: PerDay } | undefined;
  if (!perDay) return results;
  const energy = bound.inputs.find(({ channel }) => isSolarEnergy(channel));
  for (const day of daysOf(bound, inMethodsUnits(bound, series), site.timezone)) {
    if (!season || day.from >= season.end)
      season = { end: startOfSeason(site, day.from, 1), calculate: perDay(bound.calculation) };
    // One temperature cannot be both the day's lowest and its highest, and one energy does not say what time it is of.
    const isCovered =
      day.readings.temperature.length > 1 &&
      (!energy || day.readings.radiation.length > 1) &&
      bound.inputs.every((input) => coversDay(day.readings[input.role], day, intervalOf(input, device) * SECOND));
    if (!isCovered && !carriesState) continue;
    if (energy) day.readings.radiation = irradianceOf(day.readings.radiation, energy.channel.kind);
    const value = season.calculate(day, site);
    if (isCovered) results.push(toResult(bound, day.to - SECOND, value));
  }
  return results;
}
