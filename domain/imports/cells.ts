import { uniqBy } from 'es-toolkit';

import { DEVICE_TYPE_NAMES, type DeviceType } from '../devices/schemas';
import { foldText } from '../search';
import { USE_NAMES, USES, type Use } from '../sites/uses';
import type { Skipped } from './calls';
import { wordsOf } from './vocabulary';

/** Why one row is skipped. It is no `Error`, as a file can have 100,000 and each would record a stack. */
export class RowFault {
  constructor(readonly reason: string) {}
}

/** Runs `work` on each row, and adds those that it refuses with a `RowFault` to `skipped`. */
export function keepUsable<Item extends { row: number }, Result>(
  items: Item[],
  skipped: Skipped[],
  work: (item: Item, index: number) => Result,
): Result[] {
  return items.flatMap((item, index) => {
    try {
      return [work(item, index)];
    } catch (fault) {
      if (!(fault instanceof RowFault)) throw fault;
      skipped.push({ row: item.row, reason: fault.reason });
      return [];
    }
  });
}

const LONGEST_QUOTE = 40;
const NO_VALUE = /^(|na|n\/a|#n\/a|nan|null|none|unknown|\\n|[-–—?.]+)$/i;

export function quoted(cell: string): string {
  return `"${cell.length > LONGEST_QUOTE ? `${cell.slice(0, LONGEST_QUOTE)}…` : cell}"`;
}

export function isBlank(cell: string): boolean {
  return NO_VALUE.test(cell);
}

/** Names are the same when they differ only in case, spacing or how an accent is encoded. */
export function nameKey(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}

/** For words from a fixed list, so that "Weather Stations" is `weather_station`. */
export function choiceKey(text: string): string {
  return foldText(text)
    .replace(/[\s_-]+/g, '')
    .replace(/s$/, '');
}

const TYPES_BY_KEY = new Map(DEVICE_TYPE_NAMES.map((type) => [choiceKey(type), type]));
const USES_BY_KEY = new Map(USE_NAMES.flatMap((use) => [use, USES[use].label].map((word) => [choiceKey(word), use])));

export function deviceTypeIn(cell: string): DeviceType | undefined {
  return TYPES_BY_KEY.get(choiceKey(cell));
}

export function siteUseIn(cell: string): Use | undefined {
  return USES_BY_KEY.get(choiceKey(cell));
}

const SECONDS_IN: [RegExp, number][] = [
  [/^(s|secs?|seconds?)$/, 1],
  [/^(m|mins?|minut\w*)$/, 60],
  [/^(h|hrs?|hours?)$/, 3600],
  [/^(d|days?)$/, 86_400],
];

/** In seconds. The unit stands in the cell or in the header; without one, 15 could be seconds or minutes. */
export function intervalIn(cell: string, header: string): number | undefined {
  const [, amount, unit] = /^(\d+(?:[.,]\d{1,2})?)\s*([a-z]*)$/i.exec(cell) ?? [];
  const words = wordsOf(unit || header);
  const seconds = SECONDS_IN.find(([pattern]) => words.some((word) => pattern.test(word)))?.[1];
  return amount && seconds ? Math.round(Number(amount.replace(',', '.')) * seconds) : undefined;
}

/** Groups or tags in one cell. One that holds a separator stands in quotes. */
export function listIn(cell: string): string[] {
  const items = Array.from(cell.matchAll(/\s*"((?:[^"]|"")*)"|[^;,|\n]+/g), ([whole, inQuotes]) =>
    (inQuotes?.replaceAll('""', '"') ?? whole).trim(),
  );
  return uniqBy(items.filter(Boolean), nameKey);
}

export function listCell(items: string[]): string {
  return items.map((item) => (/[;,|"\n]/.test(item) ? `"${item.replaceAll('"', '""')}"` : item)).join('; ');
}
