// One entry for each type of calculation.
import type { ChannelSpec } from '../devices/schemas';
import type { Period } from '../graphs/ranges';
import type { Quantity } from '../measures/quantities';
import { findUnit } from '../measures/units';
import type { Point } from '../monitor/readings';
import { seasonStartOf, type SeasonalSite } from '../sites/season';
import { SECOND } from '../time';
import type { Flagged } from './flags';
import { dewPoint, vapourPressureDeficit, wetBulb } from './methods/air';
import { chillHours, chillPortionCounter } from './methods/chill';
import { extremesOf, hourlyValues, meanOverDay } from './methods/days';
import { degreeDays } from './methods/degreeDays';
import { referenceEt } from './methods/et0';
import { compileFormula } from './methods/formula';
import { layerThicknesses } from './methods/rootZone';
import { lookUp } from './methods/table';
import { isEchoLost, tankShare } from './methods/tank';
import type { Calculation, CalculationOf, CalculationType } from './schemas';

export interface CalculationSite extends SeasonalSite {
  elevation_m?: number | null;
}

export interface Day extends Period {
  dayOfYear: number;
  /** By role. */
  readings: Record<string, Point[]>;
}

/** Takes a value for each input, in the order of `inputs`. NaN is no value. */
export type PerReading = (values: number[], site: CalculationSite) => number | Flagged;
/** Is given the days of one season in turn. */
export type PerDay = (day: Day, site: CalculationSite) => number;

export interface RequiredInput {
  quantity: Quantity;
  unit: string;
}

interface TypeInfo<Settings> {
  label: string;
  /** What its method takes in each role. Without this, the settings are in the inputs' own units. */
  takes?(role: string): RequiredInput;
  /** What its method gives, for a channel in this unit. Without this, the user says what the result is. */
  gives?(settings: Settings, unit: string): { quantity: Quantity | null; unit: string };
  perReading?(settings: Settings, inputs: ChannelSpec[], unit: string): PerReading;
  perDay?(settings: Settings): PerDay;
  /** A day's result depends on all of the season before it. */
  carriesState?: true;
  /** What its method takes from the site. */
  siteFields?: ('lat' | 'elevation_m')[];
}

export const WEATHER_ROLES: Record<string, RequiredInput> = {
  temperature: { quantity: 'air_temperature', unit: '°C' },
  humidity: { quantity: 'humidity', unit: '%' },
  dew_point: { quantity: 'dew_point', unit: '°C' },
  wind: { quantity: 'wind_speed', unit: 'm/s' },
  radiation: { quantity: 'solar_radiation', unit: 'W/m²' },
};

export const STANDARD_WIND_HEIGHT_M = 2;

function weather(label: string, quantity: Quantity, unit: string): TypeInfo<unknown> {
  return { label, takes: (role) => WEATHER_ROLES[role], gives: () => ({ quantity, unit }) };
}

function ofAir(method: (temperature: number, humidity: number, elevationM: number) => number): () => PerReading {
  return () => (values, site) => method(values[0], values[1], site.elevation_m ?? 0);
}

/** A tank's channel holds litres only when its unit is one of volume. */
function litresWanted(tank: CalculationOf<'tank'>, unit: string): number | undefined {
  return findUnit('volume', unit) && (tank.capacity_l ?? undefined);
}

export const CALCULATION_TYPES: { [Type in CalculationType]: TypeInfo<CalculationOf<Type>> } = {
  tank: {
    label: 'Tank level',
    gives: (tank, unit) =>
      litresWanted(tank, unit) ? { quantity: null, unit: 'L' } : { quantity: 'tank_level', unit: '%' },
    perReading(tank, _inputs, unit) {
      const whenFull = litresWanted(tank, unit) ?? 100;
      return ([reading]) =>
        isEchoLost(tank, reading) ? { value: NaN, flag: 'no_echo' } : whenFull * tankShare(tank, reading);
    },
  },
  scale: {
    label: 'Scale',
    perReading({ gain = 1, offset = 0 }) {
      return (values) => values[0] * gain + offset;
    },
  },
  table: { label: 'Table', perReading: (table) => (values) => lookUp(table, values[0]) },
  formula: {
    label: 'Formula',
    perReading: ({ expression, inputs }) => compileFormula(expression, Object.keys(inputs)),
  },
  root_zone: {
    label: 'Root zone',
    takes: () => ({ quantity: 'soil_moisture', unit: '%' }),
    gives: () => ({ quantity: 'root_zone', unit: 'mm' }),
    perReading(zone, probes) {
      const layers = layerThicknesses(
        probes.map((probe) => probe.depth_cm ?? 0),
        zone.depth_cm,
      );
      // 1 % of 1 cm is 0.1 mm.
      return (moistures) => moistures.reduce((total, moisture, index) => total + (moisture * layers[index]) / 10, 0);
    },
  },
  dew_point: { ...weather('Dew point', 'dew_point', '°C'), perReading: ofAir(dewPoint) },
  wet_bulb: { ...weather('Wet bulb', 'wet_bulb', '°C'), siteFields: ['elevation_m'], perReading: ofAir(wetBulb) },
  delta_t: {
    ...weather('Delta T', 'delta_t', '°C'),
    siteFields: ['elevation_m'],
    perReading: ofAir((temperature, humidity, elevationM) => temperature - wetBulb(temperature, humidity, elevationM)),
  },
  vpd: { ...weather('Vapour pressure deficit', 'vpd', 'kPa'), perReading: ofAir(vapourPressureDeficit) },
  et0: {
    ...weather('Reference ET', 'et0', 'mm'),
    siteFields: ['lat', 'elevation_m'],
    perDay: (settings) => (day, site) => {
      const { temperature, humidity, dew_point: dewPoints, wind, radiation } = day.readings;
      return referenceEt({
        dayOfYear: day.dayOfYear,
        latitude: site.lat,
        elevationM: site.elevation_m ?? 0,
        temperature: extremesOf(temperature),
        moisture: dewPoints ? { dewPoint: meanOverDay(dewPoints, day) } : extremesOf(humidity),
        wind: meanOverDay(wind, day),
        windHeightM: settings.wind_height_m ?? STANDARD_WIND_HEIGHT_M,
        radiation: (meanOverDay(radiation, day) * (day.to - day.from)) / SECOND / 1e6,
      });
    },
  },
  degree_days: {
    label: 'Degree days',
    gives({ input_units: units }) {
      const isFahrenheit = findUnit('temperature', units?.temperature ?? '')?.symbol === '°F';
      return { quantity: 'degree_days', unit: isFahrenheit ? '°F·d' : '°C·d' };
    },
    perDay({ base, cap }) {
      return (day) => degreeDays(extremesOf(day.readings.temperature), base, cap ?? undefined);
    },
  },
  chill_hours: {
    ...weather('Chill hours', 'chill_hours', 'hours'),
    perDay: () => (day) => {
      const { values, isWhole } = hourlyValues(day.readings.temperature, day);
      return isWhole ? chillHours(values) : NaN;
    },
  },
  chill_portions: {
    ...weather('Chill portions', 'chill_portions', ''),
    carriesState: true,
    perDay() {
      const count = chillPortionCounter();
      return (day) => {
        const { values, isWhole } = hourlyValues(day.readings.temperature, day);
        const portions = count(values);
        return isWhole ? portions : NaN;
      };
    },
  },
};

export function typeInfoOf({ type }: Pick<Calculation, 'type'>): TypeInfo<Calculation> {
  return CALCULATION_TYPES[type];
}

export function isDaily(calculation: Pick<Calculation, 'type'>): boolean {
  return typeInfoOf(calculation).perDay !== undefined;
}

/** The types whose results an edit of their site changes. */
export function typesAffectedBy(before: CalculationSite, after: CalculationSite): CalculationType[] {
  return (Object.keys(CALCULATION_TYPES) as CalculationType[]).filter((type) => {
    const { carriesState, siteFields = [] } = typeInfoOf({ type });
    if (isDaily({ type }) && before.timezone !== after.timezone) return true;
    if (carriesState && seasonStartOf(before) !== seasonStartOf(after)) return true;
    return siteFields.some((field) => (before[field] ?? 0) !== (after[field] ?? 0));
  });
}
