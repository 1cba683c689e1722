import iconv from 'iconv-lite';
import { chardet } from 'jschardet';

export function encodingOf(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    maxBytes: bytes.length + 1,
    encodingEra: chardet.EncodingEra.MODERN_WEB,
  });
  return encoding?.replace('-SIG', '') ?? 'utf-8';
}

export function textOf(bytes: Buffer): string {
  return iconv.decode(bytes, encodingOf(bytes));
}

/** A value of a workbook or of a feature's attributes, as a cell. */
export function cellOf(value: unknown): string {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  if (Array.isArray(value)) return value.filter((item) => typeof item !== 'object').join('; ');
  return typeof value === 'object' || value === undefined || Number.isNaN(value) ? '' : String(value).trim();
}
