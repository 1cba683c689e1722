import { randomUUID } from 'node:crypto';

import { once } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import type { Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { Template } from '@/domain/devices/templates';
import type { Change, ImportOptions, ImportResult, Preview, PreviewRow, Skipped } from '@/domain/imports/calls';
import type { Entry } from '@/domain/imports/entries';
import type { Interpretation } from '@/domain/imports/interpret';
import type { LineKind } from '@/domain/lines/kinds';

export interface ImportJob {
  scope: Scope;
  options: ImportOptions;
  file: Interpretation;
  templates: Template[];
  audience: NotificationPolicy;
  now: number;
}

export interface PlannedRow extends Pick<PreviewRow, 'action' | 'changes' | 'site' | 'archived'> {
  entry: Entry;
  lineKind?: LineKind;
}

/** What an import will do, worked out without changing anything. */
export interface Plan extends Pick<ImportResult, 'also_created'> {
  rows: PlannedRow[];
  skipped: Skipped[];
  matching: Pick<Preview, 'questions' | 'unanswered'>;
  notes?: string[];
  templates?: Pick<Preview, 'template_counts' | 'rows_without_template' | 'unknown_templates'>;
  /** Checks the organisation's limits, and makes the steps that carry the import out. */
  prepare(): Promise<{ steps: Step[] } & Pick<ImportResult, 'keys'>>;
}

export type Planner = (db: Db, job: ImportJob) => Promise<Plan>;

/** `changes` is undefined for a row that matched nothing. */
export function outcomeOf(changes: Change[] | undefined): Pick<PlannedRow, 'action' | 'changes'> {
  if (!changes) return { action: 'create' };
  return changes.length > 0 ? { action: 'update', changes } : { action: 'keep' };
}

/** Random ids handed out in rising order, so that each index is filled along its pages and not all over them. */
export function risingIds(most: number): () => string {
  const ids = once(() => Array.from({ length: most }, () => randomUUID()).sort());
  let taken = 0;
  return () => {
    const id = ids()[taken];
    taken++;
    return id;
  };
}
