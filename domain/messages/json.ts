import { groupBy } from 'es-toolkit';

import { MAX_READINGS_IN_A_MESSAGE } from '../readings/calls';
import {
  faultyMessage,
  keyFault,
  readTime,
  readValue,
  TOO_MANY_READINGS,
  type DecodedMessage,
  type DecodedReading,
} from '../readings/decode';
import type { IgnoredField } from './calls';
import { flatten, MAX_FIELDS, type Field } from './flatten';
import { readFieldValue, statedUnit } from './values';

/** Clocks that were never set start in 1970, 1980 or 2000. */
const EARLIEST_SET_CLOCK = Date.UTC(2005, 0);

const SKIP_REASONS = {
  time: 'is a time',
  identifier: 'describes the device or the message',
  nested: 'is nested too deeply',
};

const LATITUDE = /(^|\.)lat(itude)?$/i;
const LONGITUDE = /(^|\.)(lng|lon|longitude)$/i;

/** The first of these times that can be believed. One with no zone, in the future or from an unset clock cannot. */
export function usableTime(times: unknown[], now: number): number | undefined {
  return times
    .map((time) => readTime(time, now))
    .find((time): time is number => typeof time === 'number' && time >= EARLIEST_SET_CLOCK);
}

/** A fix such as `gps_1.latitude` is repeated under the two keys that move a pin. */
function fixIn(readings: DecodedReading[]): DecodedReading[] {
  const [lat, lon] = [LATITUDE, LONGITUDE].map((name) => readings.find(({ key, sentAs }) => !sentAs && name.test(key)));
  if (!lat || !lon || (lat.value === 0 && lon.value === 0)) return [];
  return Object.entries({ latitude: lat.key, longitude: lon.key })
    .filter(([key]) => !readings.some((reading) => reading.key === key))
    .flatMap(([key, sentKey]) =>
      readings.filter((reading) => reading.key === sentKey).map(({ index, value, ts }) => ({ index, key, value, ts })),
    );
}

function whyNotRead({ skip, sent }: Field): string {
  if (skip) return SKIP_REASONS[skip];
  return sent === null || sent === '' ? 'is empty' : 'is not a number or a known state';
}

/**
 * Reads a JSON message in its maker's own shape. `receivedAt` is when a network server heard it: that then dates all
 * but the entries of a dated list.
 */
export function decodeJson(body: unknown, now: number, receivedAt?: number): DecodedMessage {
  const fields = flatten(body);
  if (fields.length > MAX_FIELDS) return faultyMessage('readings', TOO_MANY_READINGS);

  const ignored: IgnoredField[] = [];
  const onRequest: DecodedReading[] = [];
  const message: DecodedMessage = { readings: [], rejected: [], ignored, onRequest, makersFormat: true };
  const badlyDated = new Map<DecodedReading, number>();
  // Neighbours mostly share their times, which are read again only when they differ.
  let times: unknown[] | undefined;
  let ownTime: number | undefined;
  for (const [index, field] of fields.entries()) {
    const { key, path, skip, isDatedEntry } = field;
    if (field.times !== times) {
      times = field.times;
      ownTime = usableTime(times, now);
    }
    const ts = (isDatedEntry ? (ownTime ?? receivedAt) : (receivedAt ?? ownTime)) ?? null;
    const read = readFieldValue(key, field.sent);
    if (skip === 'time' && ownTime === undefined)
      ignored.push({ field: path, reason: 'is not a usable time with a zone' });
    else if ((!read || skip) && (skip !== 'time' || ts !== ownTime))
      ignored.push({ field: key, reason: whyNotRead(field) });
    if (!read) continue;

    const value = readValue(read.value);
    const fault = typeof value === 'string' ? value : keyFault(key);
    if (skip) {
      if (!fault) onRequest.push({ index, key: path, value: read.value, ts });
    } else if (fault) {
      message.rejected.push({ index, reason: fault });
    } else {
      const reading = {
        index,
        key,
        value: read.value,
        ts,
        path,
        unit: read.unit ?? statedUnit(field.unit),
        sentAs: read.sentAs,
      };
      message.readings.push(reading);
      if (isDatedEntry && ownTime === undefined) badlyDated.set(reading, roughTime(times[0]));
    }
  }
  if (message.readings.length > MAX_READINGS_IN_A_MESSAGE) return faultyMessage('readings', TOO_MANY_READINGS);
  if (badlyDated.size > 0) onRequest.push(...rejectUndatable(message, badlyDated));
  message.readings.push(...fixIn(message.readings));
  return message;
}

/** Good only for putting the times of one clock in order. */
const roughTime = (time: unknown): number => Number(time) || Date.parse(String(time));

/**
 * The server may date only a channel's newest reading: any other would pass an old value off as the present one.
 * Returns the others under their paths.
 */
function rejectUndatable(message: DecodedMessage, badlyDated: Map<DecodedReading, number>): DecodedReading[] {
  const undatable = new Set<DecodedReading>();
  for (const ofChannel of Object.values(groupBy(message.readings, ({ key }) => `.${key}`))) {
    const times = ofChannel.map((reading) => badlyDated.get(reading) ?? Infinity);
    const newest = ofChannel.length === 1 ? 0 : times.indexOf(Math.max(...times));
    for (const reading of ofChannel)
      if (badlyDated.has(reading) && reading !== ofChannel[newest]) undatable.add(reading);
  }
  for (const { index, key } of undatable)
    message.rejected.push({
      index,
      channel: key,
      reason: 'its time has no zone, or comes from a clock that is not set',
    });
  message.readings = message.readings.filter((reading) => !undatable.has(reading));
  return [...undatable].map((reading) => ({ ...reading, key: reading.path ?? reading.key }));
}
