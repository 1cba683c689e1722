import type { Skipped } from '../imports/calls';

const MOST_LISTED = 1000;

/** The rows and cells that were not stored. All are counted, and the first are listed. */
export interface SkippedRows {
  listed: Skipped[];
  count: number;
}

export function noSkippedRows(): SkippedRows {
  return { listed: [], count: 0 };
}

export function skip(skipped: SkippedRows, row: number, reason: string): void {
  skipped.count++;
  if (skipped.listed.length < MOST_LISTED) skipped.listed.push({ row, reason });
}

export function addSkipped(skipped: SkippedRows, more: SkippedRows): void {
  skipped.count += more.count;
  skipped.listed.push(...more.listed.slice(0, MOST_LISTED - skipped.listed.length));
}
