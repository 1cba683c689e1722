import type { Db } from '@/api/platform/database/types';
import { encodePlan, type EncodedPlan } from '@/api/platform/plans/steps';
import type { ImportResult } from '@/domain/imports/calls';
import type { Kind } from '@/domain/imports/fields';

import type { ImportJob, Planner } from './plan';
import { planAreas } from './planAreas';
import { planDevices } from './planDevices';
import { planLines } from './planLines';
import { planSites } from './planSites';
import { previewOf, resultOf } from './result';

const PLANNERS: Record<Kind, Planner> = { sites: planSites, devices: planDevices, areas: planAreas, lines: planLines };

/** Whatever has a part for each row is JSON already, which crosses between threads in a few milliseconds. */
export interface PreparedImport {
  answerJson: string;
  /** Absent for a preview or a dry run. */
  changes?: { plan: EncodedPlan; resultWithoutKeys: ImportResult };
}

export async function prepareImport(db: Db, kind: Kind, job: ImportJob): Promise<PreparedImport> {
  const { file, options } = job;
  const plan = await PLANNERS[kind](db, job);
  const result = resultOf(file, plan);
  if (options.preview) return { answerJson: JSON.stringify({ ...result, preview: previewOf(file, plan) }) };
  if (options.dry_run) return { answerJson: JSON.stringify(result) };

  const { steps, keys } = await plan.prepare();
  const encoded = encodePlan(steps);
  return {
    answerJson: JSON.stringify({ ...result, keys }),
    changes: { plan: { ...encoded, steps: [...encoded.steps] }, resultWithoutKeys: result },
  };
}
