import type { StoredDevice } from '@/api/fleet/store';
import { aliasUnit, inChannelsUnit } from '@/domain/devices/aliases';
import type { ChannelSpec } from '@/domain/devices/schemas';
import type { SeriesReadings } from '@/domain/loggers/batches';
import { skip, type SkippedRows } from '@/domain/loggers/skipped';
import { Tally } from '@/domain/loggers/tally';
import { channelsByKey } from '@/domain/messages/mapping';
import { validate } from '@/domain/messages/validate';
import type { Reading } from '@/domain/monitor/readings';

import type { ChannelPlan } from './channels';

/** A write of this weight takes about 20 ms. Each channel in it weighs as much as many readings. */
const SLICE_WEIGHT = 30_000;
const CHANNEL_WEIGHT = 2000;

/** Where one series goes, and what has come of it so far. */
export interface Destination {
  device: StoredDevice;
  channels: ChannelSpec[];
  channel: ChannelSpec;
  unit: string | undefined;
  lastValues: (number | null)[];
  tally: Tally;
}

/** What one write stores. */
export interface Slice {
  device: StoredDevice;
  readings: Reading[];
}

/** By the index of the series. */
export function destinationsOf(plans: ChannelPlan[]): Map<number, Destination> {
  const destinations = new Map<number, Destination>();
  for (const { target, channels } of plans) {
    for (const { series, field, leftOut } of target.placed) {
      const channel = channelsByKey(channels).get(field.key);
      if (leftOut || !channel) continue;
      const unit = field.unit || aliasUnit(channel, field.key);
      destinations.set(series.index, {
        device: target.device,
        channels,
        channel,
        unit,
        lastValues: [],
        tally: new Tally(),
      });
    }
  }
  return destinations;
}

type RowReading = Reading & { row: number };

/** Two values for one time mean that the file mixes sensors, or that its clock was set back. That is no mere repeat. */
function withoutClashes(readings: RowReading[], skipped: SkippedRows): RowReading[] {
  if (readings.every(({ ts }, place) => place === 0 || readings[place - 1].ts < ts)) return readings;
  const firstAt = new Map(readings.toReversed().map((reading) => [reading.ts, reading]));
  return readings.filter(({ ts, value, row }) => {
    const agrees = firstAt.get(ts)?.value === value;
    if (!agrees) skip(skipped, row, 'An earlier row has the same time, and another value');
    return agrees;
  });
}

function usableReadings(
  { times, values, rows }: SeriesReadings,
  start: number,
  end: number,
  destination: Destination,
  skipped: SkippedRows,
): Reading[] {
  const { channel, channels, unit, lastValues, tally } = destination;
  const readings: RowReading[] = [];
  for (let place = start; place < end; place++) {
    const value = inChannelsUnit(values[place], unit, channel);
    readings.push({ slot: channel.slot, ts: times[place], value, row: rows[place] });
  }
  const { valid, invalid } = validate(channels, withoutClashes(readings, skipped), lastValues);
  for (const { reading, reason } of invalid) skip(skipped, reading.row, `${channel.label}: ${reason}`);
  for (const reading of valid) tally.add(reading);
  lastValues[channel.slot] = valid.at(-1)?.value ?? null;
  return valid;
}

/** Converts and checks a batch's readings, no more of them at a time than make one short write. */
export function* slicesOf(
  batch: SeriesReadings[],
  destinations: Map<number, Destination>,
  skipped: SkippedRows,
): Generator<Slice> {
  const parts = batch.map((readings) => ({ readings, destination: destinations.get(readings.series) as Destination }));
  let slice: Slice | undefined;
  let weight = 0;
  for (const { readings, destination } of parts.sort((a, b) => a.destination.device.no - b.destination.device.no)) {
    const { device } = destination;
    for (let start = 0; start < readings.times.length; start += SLICE_WEIGHT) {
      const end = Math.min(start + SLICE_WEIGHT, readings.times.length);
      const added = end - start + CHANNEL_WEIGHT;
      if (slice?.device !== device || weight + added > SLICE_WEIGHT) {
        if (slice) yield slice;
        slice = { device, readings: [] };
        weight = 0;
      }
      slice.readings = slice.readings.concat(usableReadings(readings, start, end, destination, skipped));
      weight += added;
    }
  }
  if (slice) yield slice;
}
