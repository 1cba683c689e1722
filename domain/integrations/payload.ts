import { isPlainObject } from 'es-toolkit';

import { MAX_CHANNEL_KEY_LENGTH } from '../devices/schemas';
import { DIMENSIONS, findUnit, type Dimension } from '../measures/units';
import { MAX_READINGS_IN_A_MESSAGE } from '../readings/calls';

const MOST_LEVELS = 8;
/** Leading zeros and long runs of digits mark a serial number or raw bytes, not a measurement. */
const NUMBER_IN_TEXT = /^([+-]?(?:0|[1-9]\d{0,9})(?:\.\d+)?) ?([^\d\s.]\S{0,9})?$/;

/** Fields that describe the frame, by a field that only such a decoder has: Radio Bridge's, and SenseCAP's. */
const FRAME_FIELDS = { Protocol: ['Protocol', 'Counter'], messages: ['err', 'valid', 'payload'] };

export interface PayloadValue {
  channel: string;
  value: number;
  unit?: string;
}

function isUnit(spelling: string): boolean {
  return Object.keys(DIMENSIONS).some((dimension) => findUnit(dimension as Dimension, spelling));
}

function numberIn(leaf: unknown): Omit<PayloadValue, 'channel'> | undefined {
  if (typeof leaf === 'number' || typeof leaf === 'boolean') return { value: Number(leaf) };
  const [, digits, unit] = (typeof leaf === 'string' && NUMBER_IN_TEXT.exec(leaf.trim())) || [];
  return digits && (!unit || isUnit(unit)) ? { value: Number(digits), unit } : undefined;
}

/** SenseCAP's trackers name a measurement in `type`. Its probes put one word there for all, and number them. */
function measurementName({ type, measurementId: id }: Record<string, unknown>): string {
  if (typeof type === 'string' && type !== 'report_telemetry') return type;
  return typeof id === 'string' || typeof id === 'number' ? `measurement_${id}` : 'measurement';
}

/** The numbers that a payload decoder produced, each under its path: `accelerometer_1.x`. */
export function valuesIn(payload: unknown): PayloadValue[] {
  const values: PayloadValue[] = [];

  function take(channel: string, leaf: unknown): void {
    const number = numberIn(leaf);
    if (number) values.push({ channel: channel.trim(), ...number });
  }

  function visit(node: unknown, path: string, level: number): void {
    if (typeof node !== 'object' || node === null) return take(path, node);
    if (isPlainObject(node) && 'measurementValue' in node) return take(measurementName(node), node.measurementValue);
    if (level === MOST_LEVELS || path.length > MAX_CHANNEL_KEY_LENGTH) return;
    const skipped = Object.entries(FRAME_FIELDS).flatMap(([mark, fields]) => (mark in node ? fields : []));
    for (const [name, child] of Array.isArray(node) ? node.entries() : Object.entries(node)) {
      // One over the limit is enough for the message to be refused.
      if (values.length > MAX_READINGS_IN_A_MESSAGE) return;
      if (!skipped.includes(`${name}`)) visit(child, path ? `${path}.${name}` : `${name}`, level + 1);
    }
  }

  visit(payload, '', 0);
  return values;
}
