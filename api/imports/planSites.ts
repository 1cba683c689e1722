import { followTimeZones } from '@/api/alerts/followDevices';
import { followSiteEdit } from '@/api/calculations/follow';
import { deviceIdsAt } from '@/api/fleet/select';
import { syncRulesStep } from '@/api/groups/syncAll';
import { activityStep, RENAMED_FROM } from '@/api/places/activity';
import { loadProjects } from '@/api/places/load';
import { timeZoneFinderFor, zoneAfterMove } from '@/api/places/timeZones';
import { defineTask } from '@/api/platform/plans/steps';
import { requireRoom } from '@/api/platform/quotas';
import type { CalculationType } from '@/domain/calculations/schemas';
import { typesAffectedBy } from '@/domain/calculations/types';
import type { Position } from '@/domain/devices/view';
import type { Skipped } from '@/domain/imports/calls';
import { keepUsable } from '@/domain/imports/cells';
import { changedCells, externalIdFor, isEmptied, nameFor, type Cells } from '@/domain/imports/changes';
import type { Entry } from '@/domain/imports/entries';
import type { Field } from '@/domain/imports/fields';
import type { Evidence } from '@/domain/imports/match';
import { matchEntries } from '@/domain/imports/questions';
import { formatPosition } from '@/domain/sites/coordinates';
import { completeSite, type OwnSite } from '@/domain/sites/defaults';
import { USES } from '@/domain/sites/uses';

import { NamedList } from './namedLists';
import { outcomeOf, risingIds, type Planner } from './plan';
import { upsertStep } from './upsert';

const timeZonesStep = defineTask({
  kind: 'imports.timeZones',
  smallestSlice: 10,
  async apply(tx, siteIds: string[], _context: null) {
    await followTimeZones(tx, siteIds);
  },
});

const calculationsStep = defineTask({
  kind: 'imports.calculations',
  smallestSlice: 10,
  async apply(tx, sites: { id: string; types: CalculationType[] }[], _context: null) {
    for (const { id, types } of sites) await followSiteEdit(tx, id, types);
  },
});

/** Sites are matched as if they all stood on one site, which only nearness bears out. */
function evidenceAt({ lat, lon }: Position): Evidence {
  return { position: { lat, lon }, site: '', siteIsGuess: true };
}

function cellsOf(site: OwnSite, projects: NamedList): Cells {
  return {
    Name: site.name,
    'External id': site.external_id,
    Position: formatPosition(site),
    Project: site.project_id && projects.nameOf(site.project_id),
    Location: site.location_label,
    Use: USES[site.use].label,
    'Time zone': site.timezone,
    Notes: site.notes,
  };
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
  const matching = matchEntries<OwnSite>(
    { ...file, things: existing, ofEntry: (_entry, index) => evidenceAt(entries[index].position), ofThing: evidenceAt },
    options,
  );
  const skipped: Skipped[] = [];
  const matched = keepUsable(entries, skipped, (entry, index) => ({ entry, before: matching.thingOf(index) }));

  const newId = risingIds(entries.length);
  const endsOfMoves = matched.flatMap(({ entry: { position }, before }) =>
    before && (before.lat !== position.lat || before.lon !== position.lon) ? [before, position] : [],
  );
  const zoneAt = await timeZoneFinderFor(endsOfMoves);
  const rows = matched.map(({ entry, before }) => {
    const unlessEmptied = (field: Field): OwnSite | undefined =>
      isEmptied(file, entry, before, field) ? undefined : before;
    const after = completeSite({
      id: before?.id ?? newId(),
      org_id: orgId,
      name: nameFor(entry, before),
      lat: entry.position.lat,
      lon: entry.position.lon,
      external_id: externalIdFor(file, entry, before),
      project_id: entry.project ? projects.idOf(entry.project) : unlessEmptied('project')?.project_id,
      location_label: entry.location_label ?? unlessEmptied('location_label')?.location_label,
      use: entry.use ?? before?.use ?? options.use,
      // That of a new site is looked up only for the import itself, to keep previews quick.
      timezone: entry.timezone ?? (before ? zoneAfterMove(before, entry.position, zoneAt) : ''),
      notes: entry.notes ?? unlessEmptied('notes')?.notes,
    });
    return {
      entry,
      before,
      after,
      ...outcomeOf(before && changedCells(cellsOf(before, projects), cellsOf(after, projects))),
    };
  });

  const changed = rows.filter(({ action }) => action !== 'keep');
  return {
    rows,
    skipped,
    matching,
    also_created: { projects: projects.added.length },
    async prepare() {
      const updatedIds = changed.flatMap(({ action, after }) => (action === 'update' ? after.id : []));
      await requireRoom(db, 'sites', orgId, changed.length - updatedIds.length);
      const sites = changed.map(({ after }) => after);
      const withoutZone = sites.filter(({ timezone }) => !timezone);
      const zoneOfNew = await timeZoneFinderFor(withoutZone);
      for (const site of withoutZone) site.timezone = zoneOfNew(site);
      const activity = changed.flatMap(({ action, before, after }) => {
        const renaming = before && before.name !== after.name ? [RENAMED_FROM + before.name] : [];
        return [`${action}d the site from ${options.filename}`, ...renaming].map((text) => ({
          site_id: after.id,
          text,
        }));
      });
      const rezonedIds = changed.flatMap(({ before, after }) =>
        before && before.timezone !== after.timezone ? after.id : [],
      );
      const toRecalculate = changed.flatMap(({ before, after: { id, lat, timezone } }) => {
        const types = before ? typesAffectedBy(before, { ...before, lat, timezone }) : [];
        return types.length > 0 ? { id, types } : [];
      });
      return {
        steps: [
          await projects.step(db, orgId),
          upsertStep(job, 'sites', sites),
          syncRulesStep(await deviceIdsAt(db, updatedIds), { orgId }),
          timeZonesStep(rezonedIds, null),
          calculationsStep(toRecalculate, null),
          activityStep(activity, scope),
        ],
      };
    },
  };
};
