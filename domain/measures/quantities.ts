import { convertValue, type Dimension } from './units';

export const CHANNEL_KINDS = ['gauge', 'amount', 'counter', 'state'] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

export interface QuantityInfo<Icon extends string = string> {
  label: string;
  /** A Material Design Icons name. */
  icon: Icon;
  dimension: Dimension;
  metric: string;
  us: string;
  /** What a working probe can report, in the metric unit. Wide enough for drift, narrow enough for -99 and -9999. */
  possible: [number, number];
  kind: ChannelKind;
}

function quantity<const Icon extends string>(
  label: string,
  icon: Icon,
  dimension: Dimension,
  [metric, us = metric]: [string, string?],
  possible: [number, number],
  kind: ChannelKind = 'gauge',
): QuantityInfo<Icon> {
  return { label, icon, dimension, metric, us, possible, kind };
}

export const QUANTITIES = {
  soil_moisture: quantity('Soil moisture', 'water-percent', 'share', ['%'], [-10, 120]),
  soil_temperature: quantity('Soil temperature', 'thermometer-lines', 'temperature', ['°C', '°F'], [-60, 100]),
  soil_moisture_index: quantity('Soil moisture index', 'water-percent', 'share', ['%'], [-10, 120]),
  soil_tension: quantity('Soil tension', 'water-minus', 'pressure', ['kPa'], [-100_000, 100_000]),
  soil_conductivity: quantity('Soil conductivity', 'flash-outline', 'conductivity', ['µS/cm'], [-10, 300_000]),
  root_zone: quantity('Root zone water', 'sprout', 'length', ['mm', 'in'], [0, 100_000]),
  leaf_wetness: quantity('Leaf wetness', 'leaf', 'share', ['%'], [-5, 120]),
  leaf_temperature: quantity('Leaf temperature', 'leaf', 'temperature', ['°C', '°F'], [-60, 80]),
  air_temperature: quantity('Air temperature', 'thermometer', 'temperature', ['°C', '°F'], [-95, 80]),
  humidity: quantity('Humidity', 'cloud-percent', 'share', ['%'], [-5, 120]),
  dew_point: quantity('Dew point', 'water-thermometer', 'temperature', ['°C', '°F'], [-110, 80]),
  vpd: quantity('Vapour pressure deficit', 'weather-hazy', 'pressure', ['kPa'], [-1, 50]),
  wet_bulb: quantity('Wet bulb', 'thermometer-water', 'temperature', ['°C', '°F'], [-95, 80]),
  delta_t: quantity('Delta T', 'delta', 'temperatureDifference', ['°C', '°F'], [-1, 60]),
  et0: quantity('Reference ET', 'waves-arrow-up', 'length', ['mm', 'in'], [-5, 100], 'amount'),
  degree_days: quantity('Degree days', 'sun-thermometer', 'degreeDays', ['°C·d', '°F·d'], [0, Infinity], 'amount'),
  chill_hours: quantity('Chill hours', 'snowflake-thermometer', 'duration', ['hours'], [0, Infinity], 'amount'),
  chill_portions: quantity('Chill portions', 'snowflake', 'none', [''], [0, Infinity], 'amount'),
  indoor_temperature: quantity('Indoor temperature', 'home-thermometer', 'temperature', ['°C', '°F'], [-95, 80]),
  indoor_humidity: quantity('Indoor humidity', 'cloud-percent', 'share', ['%'], [-5, 120]),
  rain: quantity('Rain', 'weather-pouring', 'length', ['mm', 'in'], [0, Infinity], 'amount'),
  rain_rate: quantity('Rain rate', 'weather-pouring', 'rainRate', ['mm/h', 'in/h'], [0, 3000]),
  wind_speed: quantity('Wind speed', 'weather-windy', 'speed', ['km/h', 'mph'], [-1, 500]),
  wind_gust: quantity('Wind gust', 'weather-windy', 'speed', ['km/h', 'mph'], [-1, 500]),
  wind_direction: quantity('Wind direction', 'compass-outline', 'angle', ['°'], [0, 360]),
  air_pressure: quantity('Air pressure', 'gauge-low', 'pressure', ['hPa', 'inHg'], [250, 1200]),
  // No figure counts these four. They are here so that a console's other fields are shown in the reader's units.
  other_rain: quantity('Other rain figure', 'weather-pouring', 'length', ['mm', 'in'], [0, Infinity]),
  other_wind: quantity('Other wind figure', 'weather-windy', 'speed', ['km/h', 'mph'], [-1, 500]),
  other_temperature: quantity('Other temperature', 'thermometer', 'temperature', ['°C', '°F'], [-110, 400]),
  absolute_pressure: quantity('Absolute pressure', 'gauge-low', 'pressure', ['hPa', 'inHg'], [250, 1200]),
  solar_radiation: quantity('Solar radiation', 'white-balance-sunny', 'irradiance', ['W/m²'], [-50, 2500]),
  illuminance: quantity('Light', 'brightness-6', 'illuminance', ['lx'], [-10, 500_000]),
  uv_index: quantity('UV index', 'sun-wireless', 'none', [''], [-1, 50]),
  water_level: quantity('Water level', 'waves', 'length', ['m', 'ft'], [-900, 6500]),
  distance: quantity('Distance', 'arrow-expand-vertical', 'length', ['mm', 'in'], [0, 1_000_000]),
  water_temperature: quantity('Water temperature', 'thermometer-water', 'temperature', ['°C', '°F'], [-40, 400]),
  dissolved_oxygen: quantity('Dissolved oxygen', 'chart-bubble', 'concentration', ['mg/L'], [-1, 60]),
  ph: quantity('pH', 'ph', 'acidity', ['pH'], [-1, 15]),
  turbidity: quantity('Turbidity', 'water-opacity', 'turbidity', ['NTU'], [-10, 7000]),
  conductivity: quantity('Conductivity', 'flash-outline', 'conductivity', ['µS/cm'], [-10, 300_000]),
  pm25: quantity('Fine particles (PM2.5)', 'blur', 'concentration', ['µg/m³'], [-20, 7000]),
  pm10: quantity('Coarse particles (PM10)', 'blur', 'concentration', ['µg/m³'], [-20, 50_000]),
  co2: quantity('Carbon dioxide', 'molecule-co2', 'gasShare', ['ppm'], [0, 1_000_000]),
  flow: quantity('Flow', 'pipe-valve', 'flow', ['L/s', 'gpm'], [-Infinity, Infinity]),
  water_volume: quantity('Water volume', 'water', 'volume', ['m³', 'gal'], [0, Infinity], 'counter'),
  pressure: quantity('Pressure', 'gauge', 'pressure', ['kPa', 'psi'], [-110, 500_000]),
  running: quantity('Running', 'power', 'none', [''], [0, Infinity], 'state'),
  temperature: quantity('Equipment temperature', 'thermometer', 'temperature', ['°C', '°F'], [-273.15, 3000]),
  vibration: quantity('Vibration', 'vibrate', 'vibration', ['mm/s', 'in/s'], [-1, 5000]),
  current: quantity('Current', 'current-ac', 'current', ['A'], [-Infinity, Infinity]),
  power: quantity('Power', 'flash', 'power', ['kW'], [-Infinity, Infinity]),
  energy: quantity('Energy', 'meter-electric', 'energy', ['kWh'], [-Infinity, Infinity], 'counter'),
  tank_level: quantity('Tank level', 'storage-tank', 'share', ['%'], [-25, 150]),
  battery_level: quantity('Battery level', 'battery-50', 'share', ['%'], [-5, 120]),
  battery_voltage: quantity('Battery voltage', 'car-battery', 'voltage', ['V'], [-60, 1500]),
  signal_strength: quantity('Signal strength', 'signal', 'signal', ['dBm'], [-200, 30]),
  latitude: quantity('Latitude', 'crosshairs-gps', 'angle', ['°'], [-90, 90]),
  longitude: quantity('Longitude', 'crosshairs-gps', 'angle', ['°'], [-180, 180]),
};
export type Quantity = keyof typeof QUANTITIES;
export const QUANTITY_NAMES = Object.keys(QUANTITIES) as [Quantity, ...Quantity[]];

/** What is needed to read a channel's numbers. */
export interface Measure {
  unit: string;
  kind: ChannelKind;
  quantity: Quantity | null;
}

/** The value in its quantity's metric unit, for comparing makes. Null when the quantity or unit is unknown. */
export function toMetric(value: number, { quantity: name, unit }: Pick<Measure, 'quantity' | 'unit'>): number | null {
  return name && convertValue(value, QUANTITIES[name].dimension, unit, QUANTITIES[name].metric);
}

/** The inverse of `toMetric`. */
export function fromMetric(value: number, { quantity: name, unit }: Pick<Measure, 'quantity' | 'unit'>): number | null {
  return name && convertValue(value, QUANTITIES[name].dimension, QUANTITIES[name].metric, unit);
}

/** Builds the test of whether a value is physically possible on this channel. */
export function possibleValueTest(measure: Measure): (value: number) => boolean {
  if (!measure.quantity) {
    const absoluteZero = convertValue(0, 'temperature', 'K', measure.unit) ?? -Infinity;
    return (value) => value >= absoluteZero;
  }
  const [lowest, highest] = QUANTITIES[measure.quantity].possible;
  const min = fromMetric(lowest, measure) ?? -Infinity;
  const max = fromMetric(highest, measure) ?? Infinity;
  return (value) => value >= min && value <= max;
}
