import type { Change } from './calls';
import type { Entry } from './entries';
import type { Field } from './fields';
import type { Interpretation } from './interpret';

/** A thing as the preview words it, by the label of each cell. */
export type Cells = Record<string, string | null | undefined>;

export function changedCells(before: Cells, after: Cells): Change[] {
  return Object.keys(after)
    .map((field) => ({ field, old: before[field] ?? '', new: after[field] ?? '' }))
    .filter((change) => change.old !== change.new);
}

/** An export holds all that is known of a thing, so a blank there was emptied on purpose. Elsewhere it says nothing. */
export function isEmptied(
  file: Interpretation,
  entry: Entry,
  before: { id: string } | undefined,
  field: Field,
): boolean {
  return before !== undefined && entry.lapwing_id === before.id && field in file.mapping;
}

export function nameFor(entry: Entry, before: { name: string } | undefined): string {
  return entry.unnamed && before ? before.name : entry.name;
}

/** Neither a row's number nor an id that has lost its leading zeros replaces the one that a thing has. */
export function externalIdFor(
  file: Interpretation,
  entry: Entry,
  before: { id: string; external_id: string | null } | undefined,
): string | null {
  const [written, stored] = [entry.external_id, before?.external_id ?? null];
  if (!written) return isEmptied(file, entry, before, 'external_id') ? null : stored;
  const lostZeros = /^\d+$/.test(written) && written.padStart(stored?.length ?? 0, '0') === stored;
  return stored && (file.idsAreLocal || lostZeros) ? stored : written;
}
