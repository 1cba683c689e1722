import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

import { quoted } from '@/domain/imports/cells';
import { FileError } from '@/domain/imports/limits';

export function encodingOf(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: bytes.length + 1,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  return encoding?.replace('-SIG', '').toLowerCase() ?? 'utf-8';
}

export function textOf(bytes: Buffer, encoding: string): string {
  if (!iconv.encodingExists(encoding))
    throw new FileError(`The text encoding ${quoted(encoding)} is not known. Choose one such as utf-8.`);
  return iconv.decode(bytes, encoding);
}

/** A value of a workbook or of a feature's attributes, as a cell. */
export function cellOf(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  if (Array.isArray(value)) return value.filter((item) => typeof item !== 'object').join('; ');
  return typeof value === 'object' || value === undefined || Number.isNaN(value) ? '' : String(value).trim();
}
