import { scaleLinear } from 'd3-scale';
import { memoize, uniq } from 'es-toolkit';

import type { ChannelSpec, DeviceProfile } from '../devices/schemas';
import { MARK_STYLES, marksOf, percentLeft, type Marks } from '../marks/marks';
import { withUnit } from '../measures/format';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import { convertValue, type UnitSystem } from '../measures/units';
import { channelMeasuring } from './measuring';

/** ColorBrewer's YlGnBu, which darkens all the way, so that it reads in greyscale and with any colour blindness. */
const PALE_TO_BLUE = ['#ffffcc', '#a1dab4', '#41b6c4', '#2c7fb8', '#253494'];
const BLUE_TO_PALE = [...PALE_TO_BLUE].reverse();
/** ColorBrewer's RdYlBu, which also reads with colour blindness, for a scale with a bad end. */
const RED_TO_BLUE = ['#d7191c', '#fdae61', '#ffffbf', '#abd9e9', '#2c7bb6'];

/** For the rest, it is the lowest value that someone must act on: dry soil, an empty tank, a frost. */
const HIGH_IS_BAD: readonly Quantity[] = [
  'wind_speed',
  'water_level',
  'water_temperature',
  'turbidity',
  'conductivity',
  'pm25',
  'temperature',
  'vibration',
  'current',
  'power',
];

export interface Scale {
  min: number;
  max: number;
  colours: string[];
  worst: { end: 'min' | 'max'; word: string };
  /** What the legend calls its two ends. */
  endLabels: [min: string, max: string];
}

/** A channel's value in its own unit, or null when it has no fresh one. */
export type ValueReader = (device: DeviceProfile, channel: ChannelSpec) => number | null;

/** Builds the reader of a quantity on devices of any make, all in one unit. */
export function measurer(
  quantity: Quantity,
  system: UnitSystem,
): (device: DeviceProfile, valueOf: ValueReader) => number | null {
  const { dimension, [system]: unit } = QUANTITIES[quantity];
  const channelOf = memoize((channels: ChannelSpec[]) => channelMeasuring(channels, quantity));
  return (device, valueOf) => {
    const channel = channelOf(device.channels);
    const value = channel ? valueOf(device, channel) : null;
    const converted = channel && value !== null ? convertValue(value, dimension, channel.unit, unit) : null;
    // Without rounding, 32 °F would be 3.55e-15 °C.
    return converted && Math.round(converted * 1e9) / 1e9;
  };
}

/** Its ends are round numbers, so that the colours hold still while readings arrive. Blue is wet, full or cold. */
export function colourScale(quantity: Quantity, system: UnitSystem, measures: number[]): Scale {
  const { dimension, [system]: unit } = QUANTITIES[quantity];
  const lowest = measures.reduce((least, measure) => Math.min(least, measure), measures[0] ?? 0);
  const highest = measures.reduce((most, measure) => Math.max(most, measure), lowest);
  const margin = lowest === highest ? 1 : 0;
  const [min, max] = scaleLinear([lowest - margin, highest + margin], [0, 1])
    .nice(5)
    .domain();
  return {
    min,
    max,
    colours: dimension === 'temperature' ? BLUE_TO_PALE : PALE_TO_BLUE,
    worst: HIGH_IS_BAD.includes(quantity) ? { end: 'max', word: 'highest' } : { end: 'min', word: 'lowest' },
    endLabels: [withUnit(min, unit), withUnit(max, unit)],
  };
}

function bothMarksOf(channel: ChannelSpec | undefined): Marks | null {
  const marks = channel ? marksOf(channel) : null;
  return marks && marks.low !== null && marks.high !== null ? marks : null;
}

/** Builds the reader of how much of its own range, in per cent, a device has left before the mark that matters. */
export function marginMeasurer(quantity: Quantity): ReturnType<typeof measurer> {
  const markedChannelOf = memoize((channels: ChannelSpec[]) => {
    const channel = channelMeasuring(channels, quantity);
    return { channel, marks: bothMarksOf(channel) };
  });
  return (device, valueOf) => {
    const { channel, marks } = markedChannelOf(device.channels);
    const value = channel ? valueOf(device, channel) : null;
    return marks && value !== null ? percentLeft(value, marks) : null;
  };
}

/**
 * The scale for `marginMeasurer`, with the devices that lack marks. Null unless at least half of those that measure the
 * quantity have both, so that marking the first of forty probes does not turn the others grey.
 */
export function marksScale(devices: DeviceProfile[], quantity: Quantity): { scale: Scale; unmarked: string[] } | null {
  const channelOf = memoize((channels: ChannelSpec[]) => channelMeasuring(channels, quantity));
  const marksIn = memoize((channels: ChannelSpec[]) => bothMarksOf(channelOf(channels)));
  const measuring = devices.filter(({ channels }) => channelOf(channels));
  const unmarked = measuring.filter(({ channels }) => !marksIn(channels)).map(({ name }) => name);
  if (measuring.length === 0 || unmarked.length > measuring.length / 2) return null;

  const styles = uniq(measuring.flatMap(({ channels }) => marksIn(channels)?.style ?? []));
  const { low, high, bad } = MARK_STYLES[styles[0]];
  const scale: Scale = {
    min: 0,
    max: 100,
    colours: RED_TO_BLUE,
    worst: { end: 'min', word: 'worst' },
    endLabels: [low, high],
  };
  if (styles.length > 1) return { scale: { ...scale, endLabels: ['At its mark', 'Far from it'] }, unmarked };
  if (bad.length > 1) return { scale: { ...scale, max: 50, endLabels: ['At a limit', 'Midway'] }, unmarked };
  if (bad[0] === 'high') return { scale: { ...scale, endLabels: [high, low] }, unmarked };
  return { scale, unmarked };
}

/** The devices that measure the quantity only in a unit that cannot be converted, each named with that unit. */
export function withUnknownUnit(devices: DeviceProfile[], quantity: Quantity): string[] {
  const unknownIn = memoize((channels: ChannelSpec[]) =>
    channelMeasuring(channels, quantity) ? undefined : channels.find((channel) => channel.quantity === quantity),
  );
  return devices.flatMap(({ name, channels }) => {
    const channel = unknownIn(channels);
    return channel ? `${name} (${channel.unit || 'no unit'})` : [];
  });
}
