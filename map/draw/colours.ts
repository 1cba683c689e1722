import { PALETTES, type Palette, type ThemeName } from '@/constants/theme';

import type { ColourScale } from '../protocol';
import type { Reading } from './drawList';

const DARK_MAP_COLOURS = {
  water: '#091426',
  land: '#1a263d',
  green: '#1a2d38',
  building: '#27344d',
  river: '#1d4670',
  road: '#36455f',
  frontier: '#3c4c69',
  province: '#2b3953',
  track: '#c4a574',
  creek: '#2f6fa3',
  waterName: '#7fb4dd',
  channel: '#2dd4bf',
  grid: '#94a3b817',
  /** The inside of a ring, and the background of a label. */
  plate: '#0d1526',
  shadow: '#02061766',
};

export type Colours = Palette & typeof DARK_MAP_COLOURS;

export const COLOURS: Record<ThemeName, Colours> = {
  dark: { ...PALETTES.dark, ...DARK_MAP_COLOURS },
  light: {
    ...PALETTES.light,
    water: '#c3dcef',
    land: '#edf1f0',
    green: '#dcebd9',
    building: '#d7dde3',
    river: '#9cc4e4',
    road: '#c2cad4',
    frontier: '#9fadbf',
    province: '#ccd5df',
    track: '#8a6530',
    creek: '#6aa9d8',
    waterName: '#1f6296',
    channel: '#0f766e',
    grid: '#4755691a',
    plate: '#ffffff',
    shadow: '#0f172a26',
  },
};

function channelsOf(colour: string): number[] {
  return [1, 3, 5].map((start) => parseInt(colour.slice(start, start + 2), 16));
}

function colourOn({ min, max, colours }: ColourScale, value: number): string {
  const fraction = max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) : 0.5;
  const place = fraction * (colours.length - 1);
  const [below, above] = [channelsOf(colours[Math.floor(place)]), channelsOf(colours[Math.ceil(place)])];
  const mixed = below.map((channel, index) => Math.round(channel + (above[index] - channel) * (place % 1)));
  return `#${mixed.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** Dark or white, whichever reads better on this fill. */
export function inkOn(fill: string): string {
  const [red, green, blue] = channelsOf(fill);
  return 0.299 * red + 0.587 * green + 0.114 * blue > 130 ? PALETTES.dark.onStatus : PALETTES.light.onStatus;
}

/** Undefined while the map is coloured by status, and for what has no fresh value. */
export function measuredColour(scale: ColourScale | null, reading: Reading | undefined): string | undefined {
  return scale && reading && reading.measure !== null ? colourOn(scale, reading.measure) : undefined;
}
