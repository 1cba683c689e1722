import type { FigureId } from './figures/specs';

interface UseInfo {
  label: string;
  /** A Material Design Icons name. */
  icon: string;
  examples: string;
  areaWord: string;
  /** What the purpose of an area is called. */
  purposeLabel: string;
  figures: readonly FigureId[];
  seasonFigures: readonly FigureId[];
}

/** What a site is for. A further use is one more entry here. */
export const USES = {
  agriculture: {
    label: 'Agriculture',
    icon: 'sprout',
    examples: 'Farms, orchards and vineyards',
    areaWord: 'field',
    purposeLabel: 'Crop',
    figures: [
      'delta_t',
      'wind',
      'wet_bulb',
      'driest_probe',
      'air_temperature',
      'night_low',
      'rain_today',
      'water_today',
      'et_yesterday',
      'et_week',
    ],
    seasonFigures: ['degree_days', 'chill_hours', 'chill_portions', 'rain_season', 'water_season'],
  },
  environmental: {
    label: 'Environmental',
    icon: 'waves',
    examples: 'Rivers, wetlands and air monitoring',
    areaWord: 'zone',
    purposeLabel: 'Purpose',
    figures: ['water_level', 'flow', 'rain_1h', 'rain_24h', 'rain_72h', 'worst_quality', 'data_received'],
    seasonFigures: [],
  },
  industrial: {
    label: 'Industrial',
    icon: 'factory',
    examples: 'Plants, pump stations and cold stores',
    areaWord: 'unit',
    purposeLabel: 'Purpose',
    figures: ['machines_running', 'run_hours_today', 'pressure_range', 'energy_today'],
    seasonFigures: [],
  },
  remote_asset: {
    label: 'Remote assets',
    icon: 'radio-tower',
    examples: 'Tanks, troughs, solar and trackers',
    areaWord: 'zone',
    purposeLabel: 'Purpose',
    figures: ['lowest_tank', 'days_until_empty', 'lowest_battery', 'lowest_voltage', 'longest_silence'],
    seasonFigures: [],
  },
} as const satisfies Record<string, UseInfo>;
export type Use = keyof typeof USES;
export const USE_NAMES = Object.keys(USES) as [Use, ...Use[]];
