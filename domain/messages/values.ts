import { recogniseUnit } from '../measures/units';

export interface FieldValue {
  value: number;
  unit?: string;
  /** A state, sent as `true` or `false`, or as a word. A `fault` is a word such as "tripped". */
  sentAs?: 'boolean' | 'word' | 'fault';
}

const MAX_UNIT_LENGTH = 20;
const LONGEST_VALUE_TEXT = 80;

/**
 * A number, then perhaps a unit, then perhaps a remark in brackets. Leading zeros and long runs of digits mark a
 * serial number or raw bytes, not a measurement.
 */
const NUMBER_IN_TEXT = /^([+-]?(?:0|[1-9]\d{0,9})(?:\.\d+)?(?:e[+-]\d\d?)?) ?([^\d\s.(][^\s(]{0,9})? ?(?:\(.*\))?$/;

const ON_WORDS = `true on yes open opened leak leaking leakage flood wet trigger triggered active enable
  enabled run running occupied detected motion tilt tamper tampered raining`;
const OFF_WORDS = `false off no close closed shut normal ok good none noleak dry noalarm noalert clear cleared idle
  inactive disable disabled stop stopped healthy standby vacant unoccupied notdetected nomotion nofault norain`;
const FAULT_WORDS = new Set('alarm alert fault faulted trip tripped fail failed overload'.split(' '));

const STATE_WORDS = new Map([
  ...ON_WORDS.split(/\s+/).map((word) => [word, 1] as const),
  ...OFF_WORDS.split(/\s+/).map((word) => [word, 0] as const),
]);

/** States only on a wire: a battery that is "low" is not off. */
const LOGIC_LEVELS = new Map(Object.entries({ h: 1, high: 1, l: 0, low: 0 }));
const WIRE = /pin|input|output|gpio|digital|^d[io]\d/i;

/** The usual symbol of a unit that is known, and else the spelling as it was sent. */
export function statedUnit(spelling: unknown): string | undefined {
  if (typeof spelling !== 'string' || spelling.length > MAX_UNIT_LENGTH || spelling.includes('\0')) return undefined;
  return recogniseUnit(spelling)?.symbol ?? (spelling.trim() || undefined);
}

/** The reading in one field of a maker's message: `18.5`, `"2.8V"`, `"2.3(low battery)"`, `true` or `"leak"`. */
export function readFieldValue(name: string, sent: unknown): FieldValue | undefined {
  if (typeof sent === 'number') return { value: sent };
  if (typeof sent === 'boolean') return { value: Number(sent), sentAs: 'boolean' };
  if (typeof sent !== 'string' || sent.length > LONGEST_VALUE_TEXT) return undefined;

  const [, digits, spelling] = NUMBER_IN_TEXT.exec(sent.trim()) ?? [];
  if (digits && !spelling) return { value: Number(digits) };
  if (digits) {
    const unit = recogniseUnit(spelling);
    return unit && { value: Number(digits), unit: unit.symbol };
  }
  const word = sent.toLowerCase().replace(/[\s_-]/g, '');
  if (FAULT_WORDS.has(word)) return { value: 1, sentAs: 'fault' };
  const state = STATE_WORDS.get(word) ?? (WIRE.test(name) ? LOGIC_LEVELS.get(word) : undefined);
  return state === undefined ? undefined : { value: state, sentAs: 'word' };
}
