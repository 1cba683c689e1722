import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';

import { followTimeZones } from '@/api/alerts/followDevices';
import { followSiteEdit } from '@/api/calculations/follow';
import { syncDevicesAt } from '@/api/groups/syncAll';
import { changedParts, recordActivity, RENAMED_FROM } from '@/api/places/activity';
import { loadProjects, loadSites, ownSite, selectSites, toSite } from '@/api/places/load';
import { timeZoneFinder, zoneAfterMove } from '@/api/places/timeZones';
import { among, containsText, paginate } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { stagePlan } from '@/api/platform/plans/plans';
import { checkCount } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import { typesAffectedBy } from '@/domain/calculations/types';
import { createSite, deleteSite, getSite, listSites, updateSite } from '@/domain/sites/calls';
import { completeSite } from '@/domain/sites/defaults';

import { planSiteRemoval } from './removal';

const PART_NAMES = {
  lat: 'position',
  lon: 'position',
  use: 'use',
  project_id: 'project',
  location_label: 'location',
  timezone: 'time zone',
  notes: 'notes',
  external_id: 'external id',
  elevation_m: 'elevation',
  season_start: 'season start',
  water_allocation_m3: 'water allocation',
};

async function checkProject(tx: Tx, scope: Scope, projectId: string | null | undefined): Promise<void> {
  if (projectId) found((await loadProjects(tx.db, scope, [projectId]))[0], 'project', 'project_id');
}

export const siteRoutes = [
  route(createSite, ({ body: { id = randomUUID(), ...fields }, scope, write }) =>
    write(async (tx) => {
      await checkProject(tx, scope, fields.project_id);
      const zoneAt = await timeZoneFinder();
      const site = completeSite({ ...fields, timezone: fields.timezone ?? zoneAt(fields), id, org_id: scope.org_id });
      await tx.db
        .insertInto('sites')
        .values({ ...site, created_at: tx.now })
        .execute();
      await checkCount(tx.db, 'sites', scope.org_id);
      await recordActivity(tx, scope, [{ site_id: id, text: 'created the site' }]);
      tx.announce({ topic: 'sites', org_id: scope.org_id, ids: [id] });
      return { ...site, shared_by: null };
    }),
  ),

  route(listSites, ({ query, scope, db }) => {
    // The projects of another organisation's sites are not shared, so they cannot be searched by.
    const sites = selectSites(db, query.project_id ? { ...scope, shared_site_ids: [] } : scope)
      .where(containsText('sites.name', query.q))
      .where(among('project_id', query.project_id ? [query.project_id] : undefined));
    return paginate(sites, query, { byText: 'sites.name' }, (row) => toSite(row, scope));
  }),

  route(getSite, async ({ params, scope, db }) => found((await loadSites(db, scope, [params.id]))[0], 'site')),

  route(updateSite, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const before = await ownSite(tx.db, scope, id);
      await checkProject(tx, scope, body.project_id);
      const changes = {
        ...body,
        timezone: body.timezone ?? zoneAfterMove(before, { ...before, ...body }, await timeZoneFinder()),
        ...(body.external_id === '' && { external_id: null }),
      };
      const after = { ...before, ...changes };
      const otherParts = changedParts(before, after, PART_NAMES);
      const texts = compact([
        after.name !== before.name && RENAMED_FROM + before.name,
        otherParts && `changed the site's ${otherParts}`,
      ]);
      if (texts.length === 0) return before;
      await tx.db.updateTable('sites').set(changes).where('id', '=', id).execute();
      if (after.use !== before.use || after.project_id !== before.project_id) {
        await syncDevicesAt(tx, scope.org_id, [id]);
      }
      if (after.timezone !== before.timezone) await followTimeZones(tx, [id]);
      await followSiteEdit(tx, id, typesAffectedBy(before, after));
      await recordActivity(
        tx,
        scope,
        texts.map((text) => ({ site_id: id, text })),
      );
      tx.announce({ topic: 'sites', org_id: scope.org_id, ids: [id] });
      return after;
    }),
  ),

  route(deleteSite, async ({ params: { id }, query, scope, services, db, write }) => {
    const steps = await planSiteRemoval(db, scope, id, query.move_devices_to);
    return write(await stagePlan(services.database, scope.org_id, steps));
  }),
];
