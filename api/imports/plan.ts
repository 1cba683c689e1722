import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { isEqual, once } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import type { Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import type { Audience } from '@/domain/alerts/schemas';
import type { Template } from '@/domain/devices/templates';
import type { ImportOptions, ImportResult, Preview, PreviewRow, Skipped } from '@/domain/imports/calls';
import type { Entry } from '@/domain/imports/entries';
import type { Interpretation } from '@/domain/imports/interpret';

/** Work on the main thread is done this many rows at a time, so that sockets are served in between. */
export const ROWS_AT_A_TIME = 2000;

export interface ImportJob {
  scope: Scope;
  options: ImportOptions;
  file: Interpretation;
  templates: Template[];
  audience: Audience;
  now: number;
}

interface PlannedRow {
  entry: Entry;
  action: PreviewRow['action'];
  site?: string;
}

/** What an import will do, worked out without changing anything. */
export interface Plan extends Pick<ImportResult, 'also_created'> {
  rows: PlannedRow[];
  skipped?: Skipped[];
  notes?: string[];
  templates?: Pick<Preview, 'template_counts' | 'rows_without_template' | 'unknown_templates'>;
  /** Checks the organisation's limits, and makes the steps that carry the import out. */
  prepare(): Promise<{ steps: Step[] } & Pick<ImportResult, 'keys'>>;
}

export type Planner = (db: Db, job: ImportJob) => Promise<Plan>;

export function actionFor<Thing extends object>(
  before: Thing | undefined,
  changes: Partial<Thing>,
): PlannedRow['action'] {
  if (!before) return 'create';
  return (Object.keys(changes) as (keyof Thing)[]).every((field) => isEqual(before[field], changes[field]))
    ? 'keep'
    : 'update';
}

export function nameFor(entry: Entry, before: { name: string } | undefined): string {
  return entry.unnamed && before ? before.name : entry.name;
}

export async function mapInTurns<Item, Result>(
  items: Item[],
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % ROWS_AT_A_TIME === 0) await nextTurn();
    results.push(work(item, index));
  }
  return results;
}

/** Random ids handed out in rising order, so that each index is filled along its pages and not all over them. */
export function risingIds(most: number): () => string {
  const ids = once(() => Array.from({ length: most }, () => randomUUID()).sort());
  let taken = 0;
  return () => ids()[taken++];
}
