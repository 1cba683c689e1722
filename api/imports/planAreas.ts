import { randomUUID } from 'node:crypto';
import { bbox } from '@turf/bbox';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';

import { activityStep } from '@/api/places/activity';
import { requireRoom } from '@/api/platform/quotas';
import type { Skipped } from '@/domain/imports/calls';
import { keepUsable } from '@/domain/imports/cells';
import type { Entry } from '@/domain/imports/entries';
import type { StoredShape } from '@/domain/imports/locate';
import { matchRows } from '@/domain/imports/match';
import { countOf } from '@/domain/measures/format';
import type { Boundary } from '@/domain/sites/schemas';

import { actionFor, nameFor, type Planner } from './plan';
import { SiteDirectory } from './siteDirectory';
import { upsertStep } from './upsert';

/** In characters. With the size they identify a shape, so that the organisation's boundaries need not all be loaded. */
const FIRST_CORNERS = 120;

function spotOf({ geometry, hectares }: Omit<StoredShape, 'circle'>): string {
  return geometry.slice(0, FIRST_CORNERS) + hectares;
}

const DEFAULT_NAME = /^(untitled )?polygon ?\d*$/i;

/** Every file has its "Polygon 1". One that lies somewhere else is another field, and must not replace this one. */
function isNamesakeOnly({ name, unnamed, shape }: Entry & { shape: StoredShape }, area: StoredShape): boolean {
  if (shape.geometry === area.geometry || !(unnamed || DEFAULT_NAME.test(name))) return false;
  const [one, other] = [shape, area].map(({ geometry }) => bbox(JSON.parse(geometry) as Boundary));
  return one[0] >= other[2] || other[0] >= one[2] || one[1] >= other[3] || other[1] >= one[3];
}

export const planAreas: Planner = async (db, job) => {
  const { scope, options, file } = job;
  const sites = await SiteDirectory.open(db, job);
  const existing = await db
    .selectFrom('areas')
    .select([
      'id',
      'external_id as externalId',
      'name',
      'site_id as home',
      'hectares',
      sql<string>`substr(geometry, 1, ${sql.lit(FIRST_CORNERS)})`.as('geometry'),
    ])
    .where('org_id', '=', scope.org_id)
    .orderBy('created_at')
    .orderBy('import_order')
    .execute();
  // An area's row without a shape has been skipped already.
  const entries = file.entries as (Entry & { shape: StoredShape })[];
  const homes = entries.map((entry) => sites.find(entry));

  const matchedIds = matchRows(
    entries.map(({ lapwing_id: id, external_id: externalId, name, unnamed, shape }, index) => ({
      id,
      externalId,
      name,
      unnamed,
      home: homes[index]?.id,
      spot: spotOf(shape),
    })),
    existing.map((area) => ({ ...area, spot: spotOf(area) })),
    file.idsAreLocal,
  ).map((match) => existing.at(match ?? Infinity)?.id);
  const matched = await db
    .selectFrom('areas')
    .selectAll()
    .where(
      'id',
      'in',
      matchedIds.flatMap((id) => id ?? []),
    )
    .execute();
  const matchedById = new Map<string | undefined, (typeof matched)[number]>(matched.map((area) => [area.id, area]));

  const skipped: Skipped[] = [];
  const rows = keepUsable(entries, skipped, (entry, index) => {
    const match = matchedById.get(matchedIds[index]);
    const before = match && isNamesakeOnly(entry, match) ? undefined : match;
    const site = sites.settle(entry, homes[index], before?.site_id);
    const after = {
      id: before?.id ?? randomUUID(),
      site_id: site.id,
      name: nameFor(entry, before),
      external_id: entry.external_id ?? before?.external_id ?? null,
      purpose: entry.purpose ?? before?.purpose ?? '',
      ...entry.shape,
    };
    return { entry, after, site: site.name, action: actionFor(before, after) };
  });

  const changed = rows.filter(({ action }) => action !== 'keep').map(({ after }) => after);
  return {
    rows,
    skipped,
    also_created: { sites: sites.added.size },
    async prepare() {
      await requireRoom(db, 'areas', scope.org_id, rows.filter(({ action }) => action === 'create').length);
      const activity = Object.entries(countBy(changed, (area) => area.site_id)).map(([site_id, count]) => ({
        site_id,
        text: `imported ${countOf(count, 'area')} from ${options.filename}`,
      }));
      return { steps: [...(await sites.steps(db)), upsertStep(job, 'areas', changed), activityStep(activity, scope)] };
    },
  };
};
