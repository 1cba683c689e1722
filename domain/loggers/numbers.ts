import { isBlank } from '../imports/cells';
import { readFieldValue, type FieldValue } from '../messages/values';

export type DecimalMark = '.' | ',';

const PLAIN = /^[+-]?(\d{1,20}(\.\d*)?|\.\d+)(e[+-]?0?[0-7]?\d)?$/i;
const GROUPED = {
  '.': /^[+-]?[1-9]\d{0,2}([,'’\s]\d{3}){1,6}(\.\d+)?$/,
  ',': /^[+-]?[1-9]\d{0,2}([.'’\s]\d{3}){1,6}(,\d+)?$/,
};
const MISSING_WORD =
  /^([+-]?inf(inity)?|-nan|m{1,2}|missing|no ?data|n\.?[ad]\.?|err(or)?|[*#/_]+|#[a-z/0]+[!?]|#-\d)$/i;
const STATE_WORD = /^(true|false|on|off|open|closed|running|stopped)$/i;

export function isMissingMark(cell: string): boolean {
  return isBlank(cell) || MISSING_WORD.test(cell);
}

/** NaN for what is no number, and for `1,234` while the file's decimal mark is not known. */
export function readNumber(cell: string, mark: DecimalMark | undefined): number {
  if (mark !== ',' && PLAIN.test(cell)) return Number(cell);
  const text = cell.replace('−', '-');
  if (GROUPED[mark ?? '.'].test(text)) {
    if (!mark && /^[^.,]*,\d{3}$/.test(text)) return NaN;
    return Number(mark === ',' ? text.replace(/[.'’\s]/g, '').replace(',', '.') : text.replace(/[,'’\s]/g, ''));
  }
  const pointed = text.replace(',', '.');
  return PLAIN.test(pointed) ? Number(pointed) : NaN;
}

/** A cell that is more than a number: `12.5 °C`, `80%`, or a state such as `ON`. */
export function readWorded(cell: string, mark: DecimalMark | undefined): FieldValue | undefined {
  if (STATE_WORD.test(cell)) return readFieldValue('', cell);
  const [, digits, spelling] = /^([+\-−]?[\d.,]{1,20})\s?([^\d\s.,]\S{0,9})$/.exec(cell) ?? [];
  return digits ? readFieldValue('', `${readNumber(digits, mark)} ${spelling}`) : undefined;
}

export function isValue(cell: string): boolean {
  return (['.', ','] as const).some((mark) => !Number.isNaN(readNumber(cell, mark)) || readWorded(cell, mark));
}

/** Told from the numbers that can be read in one way only. Failing those, semicolons part cells where commas are decimal. */
export function decimalMarkOf(cells: string[], separator: string | undefined): DecimalMark | undefined {
  const points = cells.filter((cell) => /\.\d+$/.test(cell) && !GROUPED[','].test(cell) && isValue(cell)).length;
  const commas = cells.filter((cell) => /,\d+$/.test(cell) && !GROUPED['.'].test(cell) && isValue(cell)).length;
  if (points + commas === 0) return separator === ';' && cells.some((cell) => /\d,\d/.test(cell)) ? ',' : undefined;
  return commas > points ? ',' : '.';
}
