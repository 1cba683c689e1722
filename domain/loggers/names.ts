import { recogniseUnit } from '../measures/units';
import { statedUnit } from '../messages/values';
import { UNIT_PHRASES } from './vocabulary';

export interface NameAndUnit {
  name: string;
  unit?: string;
}

const BRACKETS = /\s*(?:\[([^\]]*)\]|[(（]([^()（）]*)[)）])/g;
const UNIT_SIGNS = /^[^\d\s]\S*\/\S+$|^[%°µμ]/;
/** Beside a name, these are more often words than units. */
const ALSO_A_WORD = /^([a-z]|in|bar|ph|af|ac|percent|meter|volts?|amps?|fraction)$/i;

export function knownUnit(text: string): string | undefined {
  return UNIT_PHRASES.find(([phrase]) => phrase.test(text))?.[1] ?? recogniseUnit(text)?.symbol;
}

/** Of a cell or a note that is there to state a unit, so that even an unknown one is believed. */
export function unitInCell(cell = ''): string | undefined {
  const text = cell.replace(/^[[(](.*)[\])]$/, '$1').trim();
  return /^(-*|unitless|none)$/i.test(text) ? undefined : (knownUnit(text) ?? statedUnit(text));
}

/** Takes the unit out of `Temp [C]`, `Wind(km/h)`, `Temp, °F`, `Rain - in`, `Level m³/s` or `kPa Matric Potential`. */
export function splitUnit(header: string): NameAndUnit {
  for (const [whole, square, round] of [...header.matchAll(BRACKETS)].reverse()) {
    if (square === undefined ? knownUnit(round) || UNIT_SIGNS.test(round) : /\D|^$/.test(square))
      return { name: header.replace(whole, '').trim() || header, unit: unitInCell(square ?? round) };
  }
  const [, beforeDash, afterDash = ''] = /^(.+) - (%|.{2,})$/.exec(header) ?? [];
  if (beforeDash && knownUnit(afterDash)) return { name: beforeDash, unit: knownUnit(afterDash) };
  const clauses = header.split(/, | \/ |:/);
  const clause = clauses.slice(1).findLast(knownUnit);
  if (clause) return { name: clauses.filter((other) => other !== clause).join(', '), unit: knownUnit(clause) };

  const words = header.split(' ');
  const ends = words.length > 1 ? [words[words.length - 1], words[0]] : [];
  const word = ends.find((end) => !ALSO_A_WORD.test(end) && knownUnit(end));
  return word ? { name: words.filter((other) => other !== word).join(' '), unit: knownUnit(word) } : { name: header };
}
