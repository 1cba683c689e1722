import type { DeviceType } from '../../devices/schemas';
import type { Quantity } from '../../measures/quantities';

/** How one channel gives a number. */
export type Method = 'latest' | 'trending' | 'lowest' | 'total' | 'hours_on' | 'days_left' | 'received' | 'silence';
/** How the numbers of several channels become one. */
export type Combine = 'lowest' | 'highest' | 'worst' | 'mean' | 'sum' | 'count' | 'range';
export type FigurePeriod = 'today' | 'last_night' | 'season' | { hours: number } | { wholeDays: number };

export interface FigureSpec {
  label: string;
  /** Tells the user how the figure is worked out. */
  about: string;
  /** With none, one channel stands for each device. */
  quantities: Quantity[];
  /** Taken from a device that has none of the quantities. */
  otherwise?: Quantity;
  /** A device that measures this is passed over. */
  unless?: Quantity;
  /** When devices of this type measure the figure, no others count. */
  prefer?: DeviceType;
  method: Method;
  period?: FigurePeriod;
  /** The depths of a probe count as one source, by their mean. */
  perProbe?: boolean;
  combine: Combine;
}

function meanNow(quantity: Quantity, label: string, about: string): FigureSpec {
  return { label, about, quantities: [quantity], method: 'latest', combine: 'mean' };
}

function meanTotal(quantity: Quantity, period: FigurePeriod, label: string, about: string): FigureSpec {
  return { label, about, quantities: [quantity], method: 'total', period, combine: 'mean' };
}

function rainIn(hours: number): FigureSpec {
  const about = `Rain in the last ${hours === 1 ? 'hour' : `${hours} hours`}, as the mean of the gauges.`;
  return meanTotal('rain', { hours }, `Rain in ${hours} h`, about);
}

function seasonTotal(quantity: Quantity, label: string): FigureSpec {
  const about = `${label} since the season began, as the mean of the stations, beside last season up to the same date.`;
  return meanTotal(quantity, 'season', label, about);
}

const WATER_APPLIED = {
  quantities: ['water_volume'],
  otherwise: 'flow',
  prefer: 'irrigation',
  method: 'total',
  combine: 'sum',
} satisfies Partial<FigureSpec>;

const SPECS = {
  driest_probe: {
    label: 'Driest probe',
    about: 'The lowest soil moisture now. A probe with several depths counts as their mean.',
    perProbe: true,
    quantities: ['soil_moisture'],
    method: 'latest',
    combine: 'lowest',
  },
  air_temperature: {
    label: 'Air temp',
    about: 'The mean air temperature now.',
    quantities: ['air_temperature'],
    method: 'latest',
    combine: 'mean',
  },
  night_low: {
    label: 'Night low',
    about: 'The lowest air temperature from 18:00 yesterday to 09:00 today, site time.',
    quantities: ['air_temperature'],
    method: 'lowest',
    period: 'last_night',
    combine: 'lowest',
  },
  rain_today: {
    label: 'Rain today',
    about: 'Rain since midnight, site time, as the mean of the gauges.',
    quantities: ['rain'],
    method: 'total',
    period: 'today',
    combine: 'mean',
  },
  water_today: {
    label: 'Water today',
    about:
      'Water applied since midnight, site time. Where irrigation devices meter it, the pumps that feed them are not counted again. Nor is a meter that is part of another.',
    period: 'today',
    ...WATER_APPLIED,
  },
  delta_t: meanNow('delta_t', 'Delta T', 'The air temperature less the wet bulb, as the mean of the stations.'),
  wind: { ...meanNow('wind_speed', 'Wind', 'The strongest wind now.'), combine: 'highest' },
  wet_bulb: { ...meanNow('wet_bulb', 'Wet bulb', 'The lowest wet bulb temperature now.'), combine: 'lowest' },
  et_yesterday: meanTotal('et0', { wholeDays: 1 }, 'ET₀ yesterday', 'Reference evapotranspiration yesterday.'),
  et_week: meanTotal('et0', { wholeDays: 7 }, 'ET₀ in 7 days', 'Reference evapotranspiration up to last midnight.'),
  degree_days: seasonTotal('degree_days', 'Degree days'),
  chill_hours: seasonTotal('chill_hours', 'Chill hours'),
  chill_portions: seasonTotal('chill_portions', 'Chill portions'),
  rain_season: seasonTotal('rain', 'Rain'),
  water_season: {
    label: 'Water used',
    about: 'Water applied since the season began, against the allocation that is set on the site.',
    period: 'season',
    ...WATER_APPLIED,
  },
  water_level: {
    label: 'Water level',
    about: 'The highest water level now, and how fast it has changed over the last hour or so.',
    quantities: ['water_level'],
    method: 'trending',
    period: { hours: 2 },
    combine: 'highest',
  },
  flow: {
    label: 'Flow',
    about: 'The greatest flow now.',
    quantities: ['flow'],
    method: 'latest',
    combine: 'highest',
  },
  rain_1h: rainIn(1),
  rain_24h: rainIn(24),
  rain_72h: rainIn(72),
  worst_quality: {
    label: 'Worst quality',
    about: 'The reading of oxygen, pH, turbidity or fine particles that is furthest from good.',
    quantities: ['dissolved_oxygen', 'ph', 'turbidity', 'pm25'],
    method: 'latest',
    combine: 'worst',
  },
  data_received: {
    label: 'Data received',
    about: 'The share of expected readings that arrived in the last 24 hours, as the mean of the devices.',
    quantities: [],
    method: 'received',
    period: { hours: 24 },
    combine: 'mean',
  },
  machines_running: {
    label: 'Running',
    about: 'The machines that are running now.',
    quantities: ['running'],
    method: 'latest',
    combine: 'count',
  },
  run_hours_today: {
    label: 'Run today',
    about: 'The hours that machines have run since midnight, site time, added up.',
    quantities: ['running'],
    method: 'hours_on',
    period: 'today',
    combine: 'sum',
  },
  pressure_range: {
    label: 'Pressure',
    about: 'The lowest and the highest pressure now.',
    quantities: ['pressure'],
    method: 'latest',
    combine: 'range',
  },
  energy_today: {
    label: 'Energy today',
    about: 'Energy used since midnight, site time, added up.',
    quantities: ['energy'],
    otherwise: 'power',
    method: 'total',
    period: 'today',
    combine: 'sum',
  },
  lowest_tank: {
    label: 'Lowest tank',
    about: 'The lowest tank level now.',
    quantities: ['tank_level'],
    method: 'latest',
    combine: 'lowest',
  },
  days_until_empty: {
    label: 'Empty in',
    about: 'When the first tank runs dry, by the forecast from its last week.',
    quantities: ['tank_level'],
    method: 'days_left',
    period: { hours: 168 },
    combine: 'lowest',
  },
  lowest_battery: {
    label: 'Lowest battery',
    about: 'The lowest battery level now.',
    quantities: ['battery_level'],
    method: 'latest',
    combine: 'lowest',
  },
  lowest_voltage: {
    label: 'Lowest voltage',
    about: 'The lowest battery voltage among devices that report no battery level.',
    quantities: ['battery_voltage'],
    unless: 'battery_level',
    method: 'latest',
    combine: 'lowest',
  },
  longest_silence: {
    label: 'Longest silence',
    about: 'The longest time since a device was last heard from.',
    quantities: [],
    method: 'silence',
    combine: 'highest',
  },
} satisfies Record<string, FigureSpec>;

export type FigureId = keyof typeof SPECS;
export const FIGURES: Record<FigureId, FigureSpec> = SPECS;
export const FIGURE_IDS = Object.keys(FIGURES) as [FigureId, ...FigureId[]];
