import { countBy } from 'es-toolkit';

import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { requireRoom } from '@/api/platform/quotas';
import { KINDS } from '@/domain/imports/fields';
import { countOf } from '@/domain/measures/format';

import type { ImportJob, Plan, PlannedRow } from './plan';
import type { SiteDirectory } from './siteDirectory';
import { upsertStep, type Upserted } from './upsert';

interface Outcome<Table extends 'areas' | 'lines'> extends Pick<Plan, 'skipped' | 'matching'> {
  rows: (PlannedRow & { after: Upserted<Table> & { site_id: string } })[];
  sites: SiteDirectory;
}

/** The plan that stores areas or lines, after the sites that they need. */
export function planAtSites<Table extends 'areas' | 'lines'>(
  db: Db,
  job: ImportJob,
  table: Table,
  { rows, skipped, matching, sites }: Outcome<Table>,
): Plan {
  const { scope, options } = job;
  const changed = rows.filter(({ action }) => action !== 'keep').map(({ after }) => after);
  return {
    rows,
    skipped,
    matching,
    notes: sites.notes(),
    also_created: { sites: sites.added.size },
    async prepare() {
      await requireRoom(db, table, scope.org_id, rows.filter(({ action }) => action === 'create').length);
      const activity = Object.entries(countBy(changed, ({ site_id }): string => site_id)).map(([site_id, count]) => ({
        site_id,
        text: `imported ${countOf(count, KINDS[table].noun)} from ${options.filename}`,
      }));
      return { steps: [...(await sites.steps(db)), upsertStep(job, table, changed), activityStep(activity, scope)] };
    },
  };
}
