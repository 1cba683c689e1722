import { minBy } from 'es-toolkit';

import { MAX_CHANNELS, type ChannelSpec, type DeviceProfile } from '../devices/schemas';
import { nameKey } from '../imports/cells';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import { findUnit, recogniseUnit } from '../measures/units';
import { describeFields } from '../messages/describe';
import type { FieldDescription } from '../messages/description';
import { channelsByKey } from '../messages/mapping';
import { anyName } from '../messages/names';
import type { ColumnChoice } from './calls';
import type { Series } from './series';
import { folded, MEASURED } from './vocabulary';

/** A series as a field of its device, whose key is that of the channel to feed. */
export interface MappedSeries {
  series: Series;
  field: FieldDescription;
  /** What its name suggests. Without a unit that is not enough to give it the quantity. */
  likelyQuantity: Quantity | null;
  leftOut?: string;
}

export const LEFT_OUT_BY_CHOICE = 'Left out';
export const NO_ROOM = `The device already has its limit of ${MAX_CHANNELS} channels`;

const NAMES = MEASURED.map(([names, quantity, kind]) => ({ pattern: anyName(names), quantity, kind }));
const SOME_TEMPERATURE = /temp|chill$|dew|(heat|ths?w) index/i;
const MEAN_OR_TOTAL = /[_ ](avg|mean|smp|tot|sum)(\(\d+\))?$/i;
/** A weather or river station has one of each, so its files and uploads mean the same, whatever the names. */
const ONE_TO_A_DEVICE =
  /^(air_|wind_|water_level|water_temperature|indoor_|humidity|dew_point|solar_radiation|uv_index)/;

function describe(all: Series[], choiceFor: (series: Series) => ColumnChoice): MappedSeries[] {
  const names = all.map(({ name }) => name.replace(MEAN_OR_TOTAL, '').replaceAll('.', ''));
  const units = all.map((series) => choiceFor(series).unit ?? series.unit);
  const asFields = all.map(({ sample }, place) => ({ ...sample, key: names[place], unit: units[place] }));
  const known = describeFields(asFields, {});
  const guessed = describeFields(asFields, { makersFormat: true });
  const entries = names.map((name) => NAMES.find(({ pattern }) => pattern.test(folded(name))));

  const placed = all.map((series, place): MappedSeries => {
    const entry = known[place].quantity ? undefined : entries[place];
    const unit = units[place] ?? known[place].unit;
    const named = series.quantity ?? known[place].quantity ?? entry?.quantity;
    const fitsUnit = named !== undefined && findUnit(QUANTITIES[named].dimension, unit) !== undefined;
    const namedKind =
      entry && (fitsUnit || !unit) ? (entry.kind ?? QUANTITIES[entry.quantity].kind) : known[place].kind;
    const statedKind = series.isTotal ? 'amount' : namedKind;
    const kind = statedKind === 'amount' && series.isRunningTotal ? 'counter' : statedKind;
    const { key, label, depth_cm = known[place].depth_cm } = series;
    return {
      series,
      field: { key, label, unit, depth_cm, kind, quantity: fitsUnit ? named : null },
      likelyQuantity: named ?? guessed[place].quantity ?? (SOME_TEMPERATURE.test(label) ? 'temperature' : null),
    };
  });
  // The same rain may stand in several columns, and must count once.
  const rains = placed.filter(({ field }) => field.quantity === 'rain');
  const rain = minBy(rains, (each) => NAMES.findIndex((entry) => entry === entries[placed.indexOf(each)]));
  for (const { field } of rains) if (field.key !== rain?.field.key) field.quantity = null;
  return placed;
}

function isConvertible(from: string, to: string): boolean {
  const dimension = recogniseUnit(from)?.dimension;
  return from === to || (dimension !== undefined && findUnit(dimension, to) !== undefined);
}

const plainName = (name: string): string => nameKey(name).replace(/[ _-]/g, '');

function isSameMeasure(channel: ChannelSpec, { label, unit, kind, quantity }: FieldDescription): boolean {
  if (kind !== channel.kind && kind !== 'gauge' && channel.kind !== 'gauge') return false;
  if (unit && channel.unit && !isConvertible(unit, channel.unit)) return false;
  return (
    [channel.key, channel.label].some((name) => plainName(name) === plainName(label)) ||
    (quantity !== null && quantity === channel.quantity && ONE_TO_A_DEVICE.test(quantity))
  );
}

function whyNotFed(channel: ChannelSpec, { unit }: FieldDescription): string | undefined {
  if (channel.calculation) return `${channel.label} is calculated from other channels`;
  const areBothKnown = recogniseUnit(unit) && recogniseUnit(channel.unit);
  if (areBothKnown && !isConvertible(unit, channel.unit))
    return `It is in ${unit}, and the channel ${channel.label} is in ${channel.unit}`;
  return undefined;
}

/** A program's variable such as `Rain_mm_Tot` is called "Rain", unless the device has another. */
function plainLabel({ label, quantity }: FieldDescription, all: Pick<ChannelSpec, 'quantity'>[]): string {
  const isOnlyOne = all.filter((other) => other.quantity === quantity).length === 1;
  return quantity && isOnlyOne && /^\D+_\D+$/.test(label) ? QUANTITIES[quantity].label : label;
}

/** Gives each series of one device the channel that was chosen, or has its key, or alone goes by its name. */
export function placeSeries(
  all: Series[],
  { channels, expected_interval_s: deviceIntervalS }: Pick<DeviceProfile, 'channels' | 'expected_interval_s'>,
  choices: Record<string, ColumnChoice> = {},
): MappedSeries[] {
  const choiceFor = ({ key }: Series): ColumnChoice => (Object.hasOwn(choices, key) ? choices[key] : {});
  const byKey = channelsByKey(channels);
  const placed = describe(all, choiceFor);
  for (const { series, field } of placed)
    field.key = choiceFor(series).channel ?? channels.find(({ slot }) => slot === series.slot)?.key ?? field.key;

  const taken = new Set(placed.map(({ field }) => byKey.get(field.key)));
  const open = placed.filter(({ series, field }) => !byKey.has(field.key) && choiceFor(series).channel === undefined);
  const pairs = channels
    .filter((channel) => !taken.has(channel) && !channel.calculation)
    .flatMap((channel) =>
      open.filter(({ field }) => isSameMeasure(channel, field)).map(({ field }) => ({ channel, field })),
    );
  for (const { channel, field } of pairs) {
    const rivals = pairs.filter((other) => other.channel === channel || other.field === field);
    if (rivals.length === 1) field.key = channel.key;
  }
  return placed.map((each) => {
    const channel = byKey.get(each.field.key);
    const leftOut =
      choiceFor(each.series).channel === null ? LEFT_OUT_BY_CHOICE : channel && whyNotFed(channel, each.field);
    // Readings that are further apart than their channel expects would be drawn as nothing but gaps.
    const { intervalS = 0 } = each.series;
    const ownInterval = !channel && intervalS > deviceIntervalS ? intervalS : undefined;
    const label = channel
      ? each.field.label
      : plainLabel(each.field, [...placed.map(({ field }) => field), ...channels]);
    return { ...each, leftOut, field: { ...each.field, label, expected_interval_s: ownInterval } };
  });
}
