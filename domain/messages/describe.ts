import { minBy } from 'es-toolkit';

import { isFailedProbeCode } from '../measures/failedProbes';
import { QUANTITIES, type Quantity } from '../measures/quantities';
import { convertValue, findUnit } from '../measures/units';
import { asRepeat, type ArrivingField, type FieldDescription } from './description';
import { FIELD_SETS, UNIT_SUFFIXES } from './knownFields';
import { anyName, foldName, memoizeByName } from './names';

export interface MessageContext {
  /** Whether common names such as `temperature` are taken to be in their usual units. */
  makersFormat?: boolean;
  /** The names of the message's other fields, which tell its maker. */
  otherNames?: string[];
}

const ENTRIES = Object.values(FIELD_SETS).flatMap(({ beside, common, fields }) => {
  const mark = beside ? anyName(beside) : undefined;
  return fields.map(([names, quantity, unit, details]) => ({
    mark,
    common,
    name: anyName(names),
    quantity,
    unit,
    ...details,
  }));
});
type Entry = (typeof ENTRIES)[number];

const MARKS = [...new Set(ENTRIES.flatMap(({ mark }) => mark ?? []))];
const marksOfName = memoizeByName((name) => MARKS.filter((mark) => mark.test(name)));

const entriesOfName = memoizeByName((name) => {
  const forms = [name, name.replace(/\d+$/, ''), name.replace(/chn?\d+$/, '')];
  return ENTRIES.filter((entry) => forms.some((form) => entry.name.test(form)));
});

const DEPTH_SUFFIX = /[_ ]?(\d{1,3}) ?(cm|in)$/i;
const UNIT_SUFFIX = new RegExp(`_(${Object.keys(UNIT_SUFFIXES).join('|')})$`, 'i');
const TEMPERATURE = /temp|dew|chill|heat|humidex/i;
const PLAIN_TEMPERATURE = /(^|\.)temp(erature)?(_?\d+)?(_[cf])?$/i;
const SETTINGS = /(config|setting|threshold|limit|alarm|target|forecast|calibration)[^.]*\./i;
/** Without its separator this would read as PM10. */
const PM1 = /pm_?1[._]0/i;

/** A key without the depth or unit that ends it. */
function splitKey(key: string): { stem: string; unit?: string; depth_cm?: number } {
  const depth = /soil|vwc|moist|temp/i.test(key) ? DEPTH_SUFFIX.exec(key) : null;
  if (depth) {
    const depthCm = convertValue(Number(depth[1]), 'length', depth[2], 'cm') as number;
    return { stem: key.slice(0, depth.index), depth_cm: Math.round(depthCm) };
  }
  const suffix = UNIT_SUFFIX.exec(key);
  const unit = suffix ? UNIT_SUFFIXES[suffix[1].toLowerCase()] : '';
  // `phase_C` is no temperature, `total_in` no length, and `dust_mg_m3` no volume.
  const isChance =
    (/^°./.test(unit) && !TEMPERATURE.test(key)) ||
    (unit === 'in' && !/rain|precip|level|depth|dist/i.test(key)) ||
    (unit === 'm³' && /_(.?g|m3|bq|per)_m3$/i.test(key));
  return suffix && !isChance ? { stem: key.slice(0, suffix.index), unit } : { stem: key };
}

/** The names to look up, the most telling first: `soil.moisture_2` gives `soilmoisture2`, then `moisture2`. */
function namesOf(stem: string): string[] {
  const parts = stem.split('.');
  return [...new Set([parts.slice(-2).join(''), parts[parts.length - 1]])].map(foldName);
}

function suitsValue({ usual, whole, quantity, unit }: Entry, value: number | undefined): boolean {
  if (value === undefined) return !usual && whole === undefined;
  if (isFailedProbeCode(value, { quantity, unit: unit ?? '' })) return true;
  return (
    (!usual || (value >= usual[0] && value <= usual[1])) && (whole === undefined || whole === Number.isInteger(value))
  );
}

/** Digits number a sensor where the entry allows any, as in `temp2f`. Those of `pm25` are part of its name. */
function sensorNumber(name: string, entry: Entry): string | undefined {
  const areDigitsFixed = entry.name.test(name) && !entry.name.test(name.replace(/\d+/, '7'));
  return areDigitsFixed ? undefined : /\D(\d\d?)\D*$/.exec(name)?.[1];
}

interface Match extends FieldDescription {
  entry?: Entry;
}

function describeField(field: ArrivingField, marks: Set<RegExp>, makersFormat: boolean): Match {
  const { key, value, sentAs, about } = field;
  const { stem, depth_cm, unit: suffixUnit } = splitKey(key);
  const stated = field.unit ?? suffixUnit;
  const plain: Match = {
    key,
    label: key,
    // A single letter ends too many names to be believed of one that is not known.
    unit: field.unit ?? (/_[mvaw]$/i.test(key) ? '' : suffixUnit) ?? '',
    kind: sentAs ? 'state' : 'gauge',
    quantity: null,
  };
  const described = (quantity: Quantity): Match => ({
    ...plain,
    quantity,
    label: QUANTITIES[quantity].label,
    kind: QUANTITIES[quantity].kind,
  });
  if (about) return { ...(about.quantity ? described(about.quantity) : plain), ...about };
  if (key === 'latitude' || key === 'longitude') return { ...described(key), unit: '°' };
  if (SETTINGS.test(key) || PM1.test(key)) return plain;

  function fits(entry: Entry): boolean {
    if (entry.mark && !marks.has(entry.mark)) return false;
    if (sentAs) return entry.kind === 'state';
    if (stated) return !entry.quantity || findUnit(QUANTITIES[entry.quantity].dimension, stated) !== undefined;
    return (makersFormat || !entry.common) && suitsValue(entry, value);
  }
  for (const name of namesOf(stem)) {
    const entry = entriesOfName(name).find(fits);
    if (!entry) continue;
    const unit = stated ?? entry.unit;
    if (unit === null) return plain;
    const base = entry.quantity ? described(entry.quantity) : plain;
    const label = entry.label ?? base.label;
    const place = depth_cm === undefined ? sensorNumber(name, entry) : `at ${depth_cm} cm`;
    return {
      ...base,
      label: label !== key && place ? `${label} ${place}` : label,
      unit,
      kind: entry.kind ?? base.kind,
      depth_cm,
      isUnitGuessed: entry.common && !stated,
      entry,
    };
  }
  return plain;
}

/** A plain `temperature` is of whatever the same sensor measures besides, if that leaves no doubt. */
function placeTemperatures(matches: Match[]): void {
  const sensorOf = ({ key }: Match): string => key.slice(0, key.lastIndexOf('.') + 1);
  const plain = matches.filter(({ key, label, entry }) => entry && label === key && PLAIN_TEMPERATURE.test(key));
  for (const match of plain) {
    const beside = matches.filter((other) => other !== match && sensorOf(other) === sensorOf(match));
    const has = (quantity: Quantity): boolean => beside.some((other) => other.quantity === quantity);
    const isInAir = has('humidity') || has('wind_speed');
    const quantity = isInAir ? 'air_temperature' : 'soil_temperature';
    if (isInAir === has('soil_moisture') || has(quantity) || beside.some((other) => plain.includes(other))) continue;
    Object.assign(match, { quantity, label: QUANTITIES[quantity].label });
  }
}

/** Describes the fields of one message or file, which must have distinct keys, from the table of known fields. */
export function describeFields(
  fields: ArrivingField[],
  { makersFormat = false, otherNames = [] }: MessageContext,
): FieldDescription[] {
  const names = [...fields.map(({ key }) => key), ...otherNames].flatMap(namesOf);
  const marks = new Set(names.flatMap(marksOfName));
  const matches = fields.map((field) => describeField(field, marks, makersFormat));
  placeTemperatures(matches);

  // A field with an interval of its own comes too seldom to stand in for another.
  const formatsOwn = new Set(fields.map(({ about }) => !about?.expected_interval_s && about?.quantity).filter(Boolean));
  const rains = matches.filter(({ quantity, entry }) => quantity === 'rain' && entry);
  const rain = minBy(rains, ({ entry }) => ENTRIES.indexOf(entry as Entry));
  return matches.map((match) => {
    const { entry, ...description } = match;
    const repeats = entry && (formatsOwn.has(match.quantity) || (match.quantity === 'rain' && match !== rain));
    return repeats ? asRepeat(description) : description;
  });
}
