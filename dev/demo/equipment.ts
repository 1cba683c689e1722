import type { Calculation } from '@/domain/calculations/schemas';
import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import type { ChannelInput } from '@/domain/devices/channels';
import { NOT_REPORTING, type Template, type TemplateRule } from '@/domain/devices/templates';
import { HOUR, MINUTE, SECOND } from '@/domain/time';

import type { Values } from './signals';

/** A template as one device is fitted with it: raw sensors, what the server calculates from them, and marks. */
export interface Equipment {
  templateId: string;
  channels: ChannelInput[];
  rules: TemplateRule[];
  reportsEvery: number;
  /** The channels whose history reaches back to the start of the season, and those that have last season too. */
  seasonKeys?: string[];
  lastSeasonKeys?: string[];
  /** What its sensors read in these conditions. */
  sense?(conditions: Values): Values;
}

type Fitting = (template: Template, fieldTrait: number) => Partial<Equipment>;

/** Sand, loam and clay, in per cent of water by volume. */
const SOILS = [
  { refill: 10, full: 16 },
  { refill: 23, full: 30 },
  { refill: 32, full: 40 },
];
const ROOT_DEPTH_CM = 60;
/** The topsoil dries furthest. The swings have a mean of 1, and each depth stands for a third of the root zone. */
const DEPTHS = [
  { key: 'moisture_10', depth_cm: 10, swing: 1.4 },
  { key: 'moisture_30', depth_cm: 30, swing: 1 },
  { key: 'moisture_50', depth_cm: 50, swing: 0.6 },
];

const calculated = (calculation: Calculation): ChannelInput => ({ key: calculation.type, calculation });
const hourlyAllSeason = (...seasonKeys: string[]): Partial<Equipment> => ({ reportsEvery: HOUR, seasonKeys });

function marked({ channels }: Template, key: string, low: number | null, high: number): ChannelInput[] {
  return channels.map((channel) => (channel.key === key ? { ...channel, low_mark: low, high_mark: high } : channel));
}

const soilProbe: Fitting = ({ channels }, fieldTrait) => {
  const { refill, full } = SOILS[Math.floor(fieldTrait * SOILS.length)];
  const inRootZone = (moisture: number): number => (moisture * ROOT_DEPTH_CM) / 10;
  const keys = DEPTHS.map(({ key }) => key);
  const inputs = Object.fromEntries(keys.map((key) => [key, key]));
  const [moisture, ...others] = channels;
  return {
    ...hourlyAllSeason(...keys),
    channels: [
      {
        ...calculated({ type: 'root_zone', inputs, depth_cm: ROOT_DEPTH_CM }),
        low_mark: inRootZone(refill),
        high_mark: inRootZone(full),
      },
      ...DEPTHS.map(({ swing, ...depth }) => ({
        ...moisture,
        ...depth,
        label: `Moisture at ${depth.depth_cm} cm`,
        low_mark: full - swing * (full - refill),
        high_mark: full,
      })),
      ...others,
    ],
    rules: [
      {
        name: 'Needs water',
        severity: 'warning',
        channel: 'root_zone',
        condition: 'below',
        follows_mark: 'low',
        threshold: inRootZone(refill),
        duration_s: 1800,
      },
      NOT_REPORTING,
    ],
    sense({ water_left: left }) {
      const used = (1 - left) * (full - refill);
      const atDepths = Object.fromEntries(DEPTHS.map(({ key, swing }) => [key, full - swing * used]));
      return { ...atDepths, root_zone: inRootZone(full - used) };
    },
  };
};

const weatherStation: Fitting = ({ channels }) => {
  const temperature = 'air_temperature';
  const air = { temperature, humidity: 'humidity' };
  return {
    reportsEvery: 30 * MINUTE,
    seasonKeys: [temperature, 'humidity', 'wind_speed', 'solar_radiation', 'rain'],
    lastSeasonKeys: [temperature, 'rain'],
    channels: [
      ...channels,
      { key: 'wind_direction', label: 'Wind direction', quantity: 'wind_direction', unit: '°' },
      { key: 'solar_radiation', label: 'Solar radiation', quantity: 'solar_radiation', unit: 'W/m²' },
      calculated({ type: 'delta_t', inputs: air }),
      calculated({ type: 'wet_bulb', inputs: air }),
      calculated({ type: 'et0', inputs: { ...air, wind: 'wind_speed', radiation: 'solar_radiation' } }),
      calculated({ type: 'degree_days', inputs: { temperature }, base: 10 }),
      calculated({ type: 'chill_portions', inputs: { temperature } }),
    ],
  };
};

/** A sensor above the water, which reads these many millimetres when it is empty and full. */
function distanceSensor(tank: { empty: number; full: number; capacity_l: number }): Fitting {
  return ({ channels: [level, ...others] }) => ({
    ...hourlyAllSeason('distance'),
    channels: [
      { ...level, calculation: { type: 'tank', inputs: { value: 'distance' }, ...tank } },
      { key: 'distance', label: 'Distance to water', quantity: 'distance', unit: 'mm' },
      ...others,
    ],
    sense: ({ tank_level: percent }) => ({
      distance: Math.round(tank.empty + ((tank.full - tank.empty) * percent) / 100),
    }),
  });
}

const RATED_FLOW: ChannelInput = {
  key: 'flow',
  label: 'Flow',
  quantity: 'flow',
  unit: 'm³/s',
  calculation: {
    type: 'table',
    inputs: { value: 'water_level' },
    points: [1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7].map((level) => [level, 2 * (level - 1.5) ** 2]),
  },
};

const FITTINGS: Partial<Record<string, Fitting>> = {
  soil_probe: soilProbe,
  weather_station: weatherStation,
  frost_station: ({ channels, rules }) => ({
    channels: channels.filter(({ key }) => key === 'air_temperature' || key === 'humidity'),
    rules: rules.filter(({ channel }) => channel !== 'wind_speed'),
  }),
  irrigation_valve: () => hourlyAllSeason('water_volume'),
  river_gauge: (template) => ({
    ...hourlyAllSeason('water_level'),
    channels: [...marked(template, 'water_level', 2.2, 5), RATED_FLOW],
  }),
  rain_gauge: () => hourlyAllSeason('rain'),
  pump: (template) => ({ channels: marked(template, 'vibration', null, 7.1) }),
  flow_meter: (template) => ({ ...hourlyAllSeason('water_volume'), channels: marked(template, 'flow', 30, 220) }),
  cold_room: (template) => ({ channels: marked(template, 'temperature', 0, 8) }),
  power_meter: () => hourlyAllSeason('energy'),
  tank: distanceSensor({ empty: 3200, full: 200, capacity_l: 45_000 }),
  trough: distanceSensor({ empty: 750, full: 250, capacity_l: 1500 }),
};

/** A model is a built-in template's id, or `frost_station`: a weather station that measures only the air. */
export function equipmentOf(model: string, fieldTrait: number): Equipment {
  const templateId = model === 'frost_station' ? 'weather_station' : model;
  const template = BUILT_IN_TEMPLATES.find(({ id }) => id === templateId) as Template;
  return {
    templateId,
    channels: template.channels,
    rules: template.rules,
    reportsEvery: Math.max(15 * MINUTE, template.expected_interval_s * SECOND),
    ...FITTINGS[model]?.(template, fieldTrait),
  };
}
