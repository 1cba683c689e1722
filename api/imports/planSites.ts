import { syncRulesStep } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import { deviceIdsAt, loadProjects } from '@/api/places/load';
import { requireRoom } from '@/api/platform/quotas';
import type { Position } from '@/domain/devices/view';
import type { Entry } from '@/domain/imports/entries';
import { matchRows, positionKey } from '@/domain/imports/match';
import { completeSite, timeZoneAt } from '@/domain/sites/defaults';

import { NamedList } from './namedLists';
import { actionFor, mapInTurns, nameFor, risingIds, type Planner } from './plan';
import { upsertStep } from './upsert';

function placeOf(position: Position): { home: string; spot: string } {
  const key = positionKey(position);
  return { home: key, spot: key };
}

export const planSites: Planner = async (db, job) => {
  const { scope, options, file } = job;
  const { org_id: orgId } = scope;
  const existing = await db
    .selectFrom('sites')
    .selectAll()
    .where('org_id', '=', orgId)
    .orderBy('created_at')
    .orderBy('import_order')
    .execute();
  const projects = new NamedList('projects', await loadProjects(db, scope));
  // A site's row without a position has been skipped already.
  const entries = file.entries as (Entry & { position: Position })[];
  const matches = matchRows(
    entries.map(({ lapwing_id: id, external_id: externalId, name, unnamed, position }) => ({
      id,
      externalId,
      name,
      unnamed,
      ...placeOf(position),
    })),
    existing.map((site) => ({ id: site.id, externalId: site.external_id, name: site.name, ...placeOf(site) })),
    file.idsAreLocal,
  );

  const newId = risingIds(entries.length);
  const rows = await mapInTurns(entries, (entry, index) => {
    const before = existing.at(matches[index] ?? Infinity);
    // A zone that was chosen by hand stays. One that came from the position follows it.
    const keptZone = before && before.timezone !== timeZoneAt(before) ? before.timezone : undefined;
    const after = completeSite({
      id: before?.id ?? newId(),
      org_id: orgId,
      name: nameFor(entry, before),
      lat: entry.position.lat,
      lon: entry.position.lon,
      external_id: entry.external_id ?? before?.external_id,
      project_id: entry.project ? projects.idOf(entry.project) : before?.project_id,
      location_label: entry.location_label ?? before?.location_label,
      use: entry.use ?? before?.use ?? options.use,
      timezone: entry.timezone ?? keptZone,
      notes: entry.notes ?? before?.notes,
    });
    return { entry, after, action: actionFor(before, after) };
  });

  const changed = rows.filter(({ action }) => action !== 'keep');
  return {
    rows,
    also_created: { projects: projects.added.length },
    async prepare() {
      const updatedIds = changed.flatMap(({ action, after }) => (action === 'update' ? after.id : []));
      await requireRoom(db, 'sites', orgId, changed.length - updatedIds.length);
      const sites = changed.map(({ after }) => after);
      const activity = changed.map(({ action, after }) => ({
        site_id: after.id,
        text: `${action}d the site from ${options.filename}`,
      }));
      return {
        steps: [
          await projects.step(db, orgId),
          upsertStep(job, 'sites', sites),
          syncRulesStep(await deviceIdsAt(db, updatedIds), { orgId }),
          activityStep(activity, scope),
        ],
      };
    },
  };
};
