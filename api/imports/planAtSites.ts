import { randomUUID } from 'node:crypto';
import { countBy } from 'es-toolkit';

import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { requireRoom } from '@/api/platform/quotas';
import type { Change, Skipped } from '@/domain/imports/calls';
import { keepUsable } from '@/domain/imports/cells';
import type { Entry } from '@/domain/imports/entries';
import { KINDS } from '@/domain/imports/fields';
import type { Matching } from '@/domain/imports/questions';
import type { LineKind } from '@/domain/lines/kinds';
import { countOf } from '@/domain/measures/format';

import { outcomeOf, type ImportJob, type Plan } from './plan';
import type { SiteDirectory, SiteMatch } from './siteDirectory';
import { upsertStep, type Upserted } from './upsert';

interface AtSite {
  id: string;
  site_id: string;
  kind?: LineKind;
}

interface Source<Row extends Entry, Stored extends AtSite> {
  entries: Row[];
  matching: Matching<Stored>;
  sites: SiteDirectory;
  /** One for each entry. */
  siteMatches: (SiteMatch | undefined)[];
  toStored(ids: Pick<AtSite, 'id' | 'site_id'>, entry: Row, before: Stored | undefined): Stored;
  changesTo(before: Stored, after: Stored, siteNames: (string | undefined)[]): Change[];
}

/** The plan that stores areas or lines, after the sites that they need. */
export function planAtSites<
  Table extends 'areas' | 'lines',
  Row extends Entry,
  Stored extends Upserted<Table> & AtSite,
>(
  db: Db,
  job: ImportJob,
  table: Table,
  { entries, matching, sites, siteMatches, toStored, changesTo }: Source<Row, Stored>,
): Plan {
  const { scope, options } = job;
  const skipped: Skipped[] = [];
  const rows = keepUsable(entries, skipped, (entry, index) => {
    const before = matching.thingOf(index);
    const site = sites.settle(entry, siteMatches[index], before?.site_id);
    const after = toStored({ id: before?.id ?? randomUUID(), site_id: site.id }, entry, before);
    const changes = before && changesTo(before, after, [sites.nameOf(before.site_id), site.name]);
    return { entry, after, site: site.name, lineKind: after.kind, ...outcomeOf(changes) };
  });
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
