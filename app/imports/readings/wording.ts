import { uniq } from 'es-toolkit';

import { formatTime } from '@/domain/clockText';
import type { ImportedColumn } from '@/domain/loggers/calls';
import { formatNumber, withUnit } from '@/domain/measures/format';

/** "3 Feb 2026 to 9 Mar 2026", or the one day. */
export function daysText(from: number | string, to: number | string, zone: string): string {
  return uniq([from, to].map((time) => formatTime(time, 'date', zone))).join(' to ');
}

export function valuesText({ min, max, channel_unit: unit }: ImportedColumn): string {
  if (min === null || max === null) return 'No usable values';
  return withUnit(uniq([min, max].map((value) => formatNumber(value, unit))).join(' to '), unit);
}
