import { MAX_CHANNEL_KEY_LENGTH } from '../devices/schemas';
import { IDENTIFIERS_BY_MARK, roleOfName } from './names';

/** One value of a JSON message, with what the fields around it say of it. */
export interface Field {
  /** The key of its channel. */
  key: string;
  /** Where it lies in the message: `history.0.temperature`. */
  path: string;
  sent: unknown;
  unit?: unknown;
  /** The time fields of the nearest object that has any. */
  times: unknown[];
  /** Those times are a list entry's own. */
  isDatedEntry: boolean;
  /** Why it is no reading, whatever its value. */
  skip?: 'time' | 'identifier' | 'nested';
}

type JsonObject = Record<string, unknown>;

interface Place extends Pick<Field, 'key' | 'path' | 'times' | 'isDatedEntry'> {
  level: number;
  /** Set for an entry of a list: the list's key, and that of the object which holds the list. */
  list?: { key: string; holderKey: string };
  holderKey: string;
  /** The nearest object with Tasmota's unit fields. */
  units?: JsonObject;
}

const MAX_LEVELS = 8;
const MAX_TIME_FIELDS = 4;
/** Room for 10,000 readings, each with a name, a time and a unit beside it. */
export const MAX_FIELDS = 50_000;

const VALUE_FIELDS = ['value', 'Value', 'reading'];
const UNIT_FIELDS = ['unit', 'Unit', 'units', 'uom'];
const NAME_FIELDS = ['variable', 'name', 'Name', 'parameter', 'measurement', 'sensor', 'label'];
/** These name an entry that holds one value. In a dated record they would name the record. */
const KIND_FIELDS = ['type', 'Type', 'key', 'channel', 'id'];
const NUMBER_FIELDS = ['channel', 'index'];
const TASMOTA_UNIT_FIELDS = new Map(
  Object.entries({
    Temperature: 'TempUnit',
    DewPoint: 'TempUnit',
    Pressure: 'PressureUnit',
    SeaPressure: 'PressureUnit',
  }),
);

const isLeaf = (node: unknown): boolean => typeof node !== 'object' || node === null;
const join = (prefix: string, name: string | number): string => (prefix ? `${prefix}.${name}` : `${name}`);

function textField(node: JsonObject, names: string[]): string | undefined {
  return names.find((name) => {
    const text = node[name];
    return typeof text === 'string' && text !== '' && text.length <= MAX_CHANNEL_KEY_LENGTH;
  });
}

/** A weather console's time is in UTC without saying so, and may lack leading zeros: `2016-1-4 21:2:35`. */
function consoleTime(sent: unknown): unknown {
  return typeof sent === 'string' && /^[\d-]+ [\d:]+$/.test(sent) ? `${sent.replace(/\b\d\b/g, '0$&')}Z` : sent;
}

/** SenseCAP's trackers name a measurement in `type`. Its probes put one word there for all, and number them. */
function senseCapKey({ type, measurementId: id }: JsonObject): string {
  if (typeof type === 'string' && type !== 'report_telemetry') return type;
  return typeof id === 'string' || typeof id === 'number' ? `measurement_${id}` : 'measurement';
}

/** The key of an object, and the fields that gave it. A list's entries are known by name, since their order varies. */
function keyOf(node: JsonObject, { key, list }: Place, holdsValue: boolean, isDated: boolean): [string, ...string[]] {
  if (!list) return [key];
  const name = textField(node, NAME_FIELDS) ?? (holdsValue || !isDated ? textField(node, KIND_FIELDS) : undefined);
  const number = NUMBER_FIELDS.find((field) => typeof node[field] === 'number' && (field !== 'index' || !isDated));
  if (!name && !number) {
    if (!isDated) return [key];
    return [holdsValue ? list.key : list.holderKey];
  }
  const stem = name ? join(list.holderKey, node[name] as string) : list.key;
  return [number ? `${stem}_${node[number] as number}` : stem, name ?? '', number ?? ''];
}

/** Notes an object's own times, which then date all that is inside it. Returns whether it has any. */
function takeTimes(node: JsonObject, names: string[], place: Place): boolean {
  const timeNames = names.filter((name) => roleOfName(name) === 'time' && isLeaf(node[name]));
  if (timeNames.length === 0) return false;
  place.times = timeNames
    .slice(0, MAX_TIME_FIELDS)
    .map((name) => (name === 'dateutc' ? consoleTime(node[name]) : node[name]));
  place.isDatedEntry ||= place.list !== undefined;
  return true;
}

/** Every value in a JSON message. It stops once there are more than `MAX_FIELDS`. */
export function flatten(body: unknown): Field[] {
  const fields: Field[] = [];

  function add({ key, path, times, isDatedEntry }: Place, sent: unknown, unit?: unknown, skip?: Field['skip']): void {
    fields.push({ key: key.trim(), path: path.trim(), sent, unit, times, isDatedEntry, skip });
  }

  function inside(place: Place, name: string | number, list?: Place['list']): Place {
    const { key, path, level, times, isDatedEntry, units } = place;
    return {
      key: join(key, name),
      path: join(path, name),
      level: level + 1,
      times,
      isDatedEntry,
      units,
      list,
      holderKey: key,
    };
  }

  function visit(node: unknown, place: Place): void {
    if (isLeaf(node)) add(place, node);
    else if (place.level === MAX_LEVELS || place.path.length > MAX_CHANNEL_KEY_LENGTH)
      add(place, null, undefined, 'nested');
    else if (Array.isArray(node)) visitList(node, place);
    else if ('measurementValue' in (node as JsonObject)) visitSenseCap(node as JsonObject, place);
    else visitObject(node as JsonObject, place);
  }

  function visitList(entries: unknown[], place: Place): void {
    const list = place.list ?? { key: place.key, holderKey: place.holderKey };
    for (let index = 0; index < entries.length && fields.length <= MAX_FIELDS; index++)
      visit(entries[index], inside(place, index, list));
  }

  function visitSenseCap(node: JsonObject, place: Place): void {
    takeTimes(node, 'timestamp' in node ? ['timestamp'] : [], place);
    add({ ...inside(place, 'measurementValue'), key: senseCapKey(node) }, node.measurementValue);
  }

  function visitObject(node: JsonObject, place: Place): void {
    const names = Object.keys(node).slice(0, MAX_FIELDS + 1);
    const isDated = takeTimes(node, names, place);
    const valueField = names.find((name) => VALUE_FIELDS.includes(name) && isLeaf(node[name]));
    const unitField = valueField && textField(node, UNIT_FIELDS);
    const [key, ...namingFields] = keyOf(node, place, valueField !== undefined, isDated);
    const makers = IDENTIFIERS_BY_MARK.filter(([mark]) => names.includes(mark));

    place.key = key;
    if (names.includes('TempUnit') || names.includes('PressureUnit')) place.units = node;
    for (const name of names) {
      if (fields.length > MAX_FIELDS) return;
      if (namingFields.includes(name) || name === unitField || name === 'displayName') continue;
      const child = node[name];
      const childPlace = inside(place, name);
      const role = makers.some(([, identifiers]) => identifiers.includes(name)) ? 'identifier' : roleOfName(name);
      if (name === valueField) add({ ...childPlace, key: key || name }, child, unitField && node[unitField]);
      else if (isLeaf(child)) add(childPlace, child, place.units?.[TASMOTA_UNIT_FIELDS.get(name) ?? ''], role);
      else if (role && Array.isArray(child) && child.every(isLeaf)) add(childPlace, child, undefined, 'identifier');
      else visit(child, childPlace);
    }
  }

  if (!isLeaf(body)) visit(body, { key: '', path: '', holderKey: '', level: 0, times: [], isDatedEntry: false });
  return fields;
}
