import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { quoted } from '@/domain/imports/cells';
import { FileError } from '@/domain/imports/limits';
import { SECOND } from '@/domain/time';

export function encodingOf(bytes: Buffer, among?: string[]): string {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: bytes.length + 1,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
    includeEncodings: among,
  });
  return encoding?.replace('-SIG', '').toLowerCase() ?? 'utf-8';
}

function known(encoding: string): string {
  if (!iconv.encodingExists(encoding))
    throw new FileError(`The text encoding ${quoted(encoding)} is not known. Choose one such as utf-8.`);
  return encoding;
}

export function textOf(bytes: Buffer, encoding: string): string {
  return iconv.decode(bytes, known(encoding));
}

/** For text that comes in pieces. */
export function decoderOf(encoding: string): { write(bytes: Buffer): string } {
  return iconv.getDecoder(known(encoding));
}

/** A value of a workbook or of a feature's attributes, as a cell. */
export function cellOf(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  if (Array.isArray(value)) return value.filter((item) => typeof item !== 'object').join('; ');
  return typeof value === 'object' || value === undefined || Number.isNaN(value) ? '' : String(value).trim();
}

/** Keeps a date's time of day, which a workbook holds in no zone and only to within a millisecond or so. */
export function timedCellOf(value: unknown): string {
  if (!(value instanceof Date) || Number.isNaN(value.getTime())) return cellOf(value);
  const wholeSecond = Math.round(value.getTime() / SECOND) * SECOND;
  const time = Math.abs(wholeSecond - value.getTime()) <= 1 ? new Date(wholeSecond) : value;
  // A time without a date falls on the day from which the workbook counts.
  return time.toISOString().slice(time.getUTCFullYear() <= 1904 ? 11 : 0, -1);
}
