import { isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import { MAX_CHANNEL_KEY_LENGTH } from '../devices/schemas';
import type { IgnoredField } from '../messages/calls';
import type { ArrivingField } from '../messages/description';
import { FUTURE_ALLOWANCE } from '../monitor/readings';
import { SECOND } from '../time';
import { MAX_READINGS_IN_A_MESSAGE, type Rejection } from './calls';

export interface DecodedReading extends ArrivingField {
  index: number;
  value: number;
  /** Null when the device left the dating to the server. */
  ts: number | null;
  /** Where the value lay in a maker's message, which may differ from its key. */
  path?: string;
}

export interface DecodedMessage {
  readings: DecodedReading[];
  rejected: Rejection[];
  /** Why the message as a whole cannot be read. */
  fault?: { field: string; message: string };
  /** The message as it came, to show under Last message. */
  text?: string;
  /** A test, which is shown and changes nothing. */
  simulated?: boolean;
  /** A radio frame's counter and payload, by which a repeat is known, and when the network heard it. */
  frame?: { content: string; at: number };
  /** It is in a maker's own shape, whose field names are read by the table of known fields in full. */
  makersFormat?: boolean;
  ignored?: IgnoredField[];
  /** Where the sender itself says that a probe gave no value. */
  failures?: { key: string; ts: number }[];
  /** Numbers among the ignored fields. They are stored only if a channel has their key. */
  onRequest?: DecodedReading[];
}

export const END_OF_1970 = Date.UTC(1971, 0);
/** As seconds this is the year 5138, and as milliseconds 1973. */
const LARGEST_EPOCH_SECONDS = 1e11;
/** Far beyond any measurement, and small enough that no sum of readings overflows. */
const LARGEST_VALUE = 1e100;
const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/i;
const UNREADABLE_TIME = 'ts is not ISO 8601, epoch seconds or epoch milliseconds';

export const TOO_MANY_READINGS = 'Send at most 10,000 readings in one request';

// Each reader returns the number, or the reason why there is none.

export function readValue(raw: unknown): number | string {
  const isNumeric =
    typeof raw === 'number' || typeof raw === 'boolean' || (typeof raw === 'string' && DECIMAL.test(raw));
  const value = isNumeric ? Number(raw) : NaN;
  if (!Number.isFinite(value)) return 'value is not a finite number';
  return Math.abs(value) > LARGEST_VALUE ? 'value is too large to be a measurement' : value;
}

function parseTime(raw: unknown): number | string {
  if (typeof raw === 'number' || (typeof raw === 'string' && DECIMAL.test(raw))) {
    const epoch = Number(raw);
    return Math.round(epoch < LARGEST_EPOCH_SECONDS ? epoch * SECOND : epoch);
  }
  const [, date, time, zone] = (typeof raw === 'string' && ISO_TIME.exec(raw.trim())) || [];
  if (!date || !z.regexes.date.test(date)) return UNREADABLE_TIME;
  if (!zone) return 'ts has no time zone: end it with Z or an offset such as +02:00';
  const parsed = Date.parse(`${date}T${time}${zone.length === 3 ? `${zone}:00` : zone}`);
  return Number.isNaN(parsed) ? UNREADABLE_TIME : parsed;
}

export function readTime(raw: unknown, now: number): number | null | string {
  if (raw === undefined || raw === null) return null;
  const time = parseTime(raw);
  if (typeof time === 'string') return time;
  if (time > now + FUTURE_ALLOWANCE) return 'ts is more than 10 minutes in the future';
  return time < END_OF_1970 ? "ts is dated 1970 or earlier: the device's clock is not set" : time;
}

export function keyFault(key: string): string | undefined {
  const isKey = key.length > 0 && key.length <= MAX_CHANNEL_KEY_LENGTH && !key.includes('\0');
  return isKey ? undefined : `channel must be a key of 1 to ${MAX_CHANNEL_KEY_LENGTH} characters`;
}

/** Every reading bears its own time, so the same message again would add nothing. */
export function isDated({ readings }: DecodedMessage): boolean {
  return readings.every(({ ts }) => ts !== null);
}

export function faultyMessage(field: string, message: string): DecodedMessage {
  return { readings: [], rejected: [], fault: { field, message } };
}

/** Reads the body of `POST /ingest`. Each reading is judged alone, so a bad one costs the others nothing. */
export function decodeMessage(body: unknown, now: number): DecodedMessage {
  const { readings, values, ts: sharedTime } = (isPlainObject(body) ? body : {}) as Record<string, unknown>;
  if (readings === undefined && values === undefined) {
    return faultyMessage('body', 'Send {"readings": [{"channel", "value", "ts"}]} or {"values": {"KEY": value}}');
  }
  if (readings !== undefined && !Array.isArray(readings)) return faultyMessage('readings', 'Must be a list');
  if (values !== undefined && !isPlainObject(values))
    return faultyMessage('values', 'Must be an object of keys and values');
  const named = Object.entries(values ?? {}).map(([channel, value]: [string, unknown]) => ({ channel, value }));
  const entries: unknown[] = readings ? readings.concat(named) : named;
  if (entries.length > MAX_READINGS_IN_A_MESSAGE) return faultyMessage('readings', TOO_MANY_READINGS);

  const message: DecodedMessage = { readings: [], rejected: [] };
  // Neighbours mostly share their time, so it is read again only when it differs.
  let rawTime = sharedTime;
  let ts = readTime(rawTime, now);
  entries.forEach((entry, index) => {
    const fields = (entry ?? {}) as Record<string, unknown>;
    const key = typeof fields.channel === 'string' ? fields.channel.trim() : '';
    const value = readValue(fields.value);
    if ((fields.ts ?? sharedTime) !== rawTime) {
      rawTime = fields.ts ?? sharedTime;
      ts = readTime(rawTime, now);
    }
    const badKey = keyFault(key);
    if (badKey) message.rejected.push({ index, reason: badKey });
    else if (typeof value === 'string') message.rejected.push({ index, channel: key, reason: value });
    else if (typeof ts === 'string') message.rejected.push({ index, channel: key, reason: ts });
    else message.readings.push({ index, key, value, ts });
  });
  return message;
}
