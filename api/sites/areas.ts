import { randomUUID } from 'node:crypto';

import { changedParts, recordActivity } from '@/api/places/activity';
import { loadAreas, ownSite, selectAreas, toArea } from '@/api/places/load';
import { among, locked, paginate } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { checkCount } from '@/api/platform/quotas';
import { found, owned, type Scope } from '@/api/platform/scope';
import { createArea, deleteArea, getArea, listAreas, updateArea } from '@/domain/sites/calls';
import type { Area } from '@/domain/sites/schemas';
import { USES } from '@/domain/sites/uses';

import { measureShape } from './shapes';

const PART_NAMES = {
  name: 'name',
  purpose: 'purpose',
  geometry: 'boundary',
  site_id: 'site',
  external_id: 'external id',
};

function columnsOf({ geometry, ...area }: Area): Omit<Area, 'geometry' | 'circle'> & { circle: string | null } {
  return { ...area, circle: area.circle && JSON.stringify(area.circle) };
}

async function ownArea(tx: Tx, scope: Scope, id: string): Promise<Area> {
  return toArea(
    owned(scope, await locked(tx, selectAreas(tx.db, scope).where('id', '=', id)).executeTakeFirst(), 'area'),
  );
}

export const areaRoutes = [
  route(createArea, async ({ body: { id = randomUUID(), ...fields }, scope, write }) => {
    const measured = await measureShape(fields);
    if (!measured) throw invalid('geometry', 'Give a geometry or a circle');
    return write(async (tx) => {
      const site = await ownSite(tx.db, scope, fields.site_id, 'site_id');
      const area = { purpose: '', external_id: null, ...fields, ...measured.shape, id };
      await tx.db
        .insertInto('areas')
        .values({ ...columnsOf(area), geometry: measured.geometryJson, org_id: scope.org_id, created_at: tx.now })
        .execute();
      await checkCount(tx.db, 'areas', scope.org_id);
      await recordActivity(tx, scope, [
        { site_id: site.id, text: `added the ${USES[site.use].areaWord} ${area.name}` },
      ]);
      tx.announce({ topic: 'areas', org_id: scope.org_id, ids: [id] });
      return area;
    });
  }),

  route(listAreas, ({ query, scope, db }) => {
    const areas = selectAreas(db, scope).where(among('site_id', query.site_id ? [query.site_id] : undefined));
    return paginate(areas, query, { byText: 'areas.name' }, toArea);
  }),

  route(getArea, async ({ params, scope, db }) => found((await loadAreas(db, scope, [params.id]))[0], 'area')),

  route(updateArea, async ({ params: { id }, body, scope, write }) => {
    const measured = await measureShape(body);
    return write(async (tx) => {
      const before = await ownArea(tx, scope, id);
      const after = { ...before, ...body, ...measured?.shape };
      const site = await ownSite(tx.db, scope, after.site_id, 'site_id');
      const columns = { ...columnsOf(after), geometry: measured?.geometryJson };
      await tx.db.updateTable('areas').set(columns).where('id', '=', id).execute();
      const parts = changedParts(before, after, PART_NAMES);
      if (parts) await recordActivity(tx, scope, [{ site_id: site.id, text: `changed the ${parts} of ${after.name}` }]);
      tx.announce({ topic: 'areas', org_id: scope.org_id, ids: [id] });
      return after;
    });
  }),

  route(deleteArea, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      const area = await ownArea(tx, scope, id);
      const site = await ownSite(tx.db, scope, area.site_id);
      await tx.db.deleteFrom('areas').where('id', '=', id).execute();
      await recordActivity(tx, scope, [
        { site_id: site.id, text: `deleted the ${USES[site.use].areaWord} ${area.name}` },
      ]);
      tx.announce({ topic: 'areas', org_id: scope.org_id, ids: [id] });
    }),
  ),
];
