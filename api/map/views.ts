import { randomUUID } from 'node:crypto';

import { locked, paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { conflict, forbidden } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import {
  createView,
  deleteView,
  getView,
  listViews,
  MAX_VIEWS_A_PERSON,
  updateView,
  type SavedView,
} from '@/domain/map/views';

import type { MapViewRow } from './tables';

function toView({ org_id, shared, settings, ...row }: MapViewRow): SavedView {
  return {
    ...row,
    shared: shared === 1,
    ...(JSON.parse(settings) as Pick<SavedView, 'camera' | 'filters' | 'quantity'>),
  };
}

function toRow({ camera, filters, quantity, shared, ...view }: SavedView, scope: Scope): MapViewRow {
  return {
    ...view,
    org_id: scope.org_id,
    shared: shared ? 1 : 0,
    settings: JSON.stringify({ camera, filters, quantity }),
  };
}

/** A view's name and position can tell of any site, so a viewer of only some sites sees none. */
function visibleViews(db: Db, scope: Scope) {
  return db
    .selectFrom('map_views')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where((eb) => eb.lit(scope.site_ids === 'all'))
    .where((eb) => eb('shared', '=', 1).or('owner_id', '=', scope.user_id));
}

async function changeableView(tx: Tx, scope: Scope, id: string): Promise<SavedView> {
  const row = found(await locked(tx, visibleViews(tx.db, scope).where('id', '=', id)).executeTakeFirst(), 'view');
  if (row.owner_id !== scope.user_id && scope.role !== 'admin')
    throw forbidden('Only the person who saved this view, or an admin, can change it.');
  return toView(row);
}

export const viewRoutes = [
  route(createView, ({ body, scope, write }) =>
    write(async (tx) => {
      const own = await visibleViews(tx.db, scope).where('owner_id', '=', scope.user_id).execute();
      if (own.length >= MAX_VIEWS_A_PERSON)
        throw conflict('too_many_views', `You have ${MAX_VIEWS_A_PERSON} saved views. Delete one first.`);
      const view = { id: randomUUID(), shared: false, filters: {}, quantity: null, ...body, owner_id: scope.user_id };
      await tx.db.insertInto('map_views').values(toRow(view, scope)).execute();
      return view;
    }),
  ),
  route(listViews, ({ db, scope, query }) =>
    paginate(visibleViews(db, scope), query, { byText: 'map_views.name' }, toView),
  ),
  route(getView, async ({ db, scope, params }) =>
    toView(found(await visibleViews(db, scope).where('id', '=', params.id).executeTakeFirst(), 'view')),
  ),
  route(updateView, ({ params, body, scope, write }) =>
    write(async (tx) => {
      const view = { ...(await changeableView(tx, scope, params.id)), ...body };
      await tx.db.updateTable('map_views').set(toRow(view, scope)).where('id', '=', view.id).execute();
      return view;
    }),
  ),
  route(deleteView, ({ params, scope, write }) =>
    write(async (tx) => {
      const { id } = await changeableView(tx, scope, params.id);
      await tx.db.deleteFrom('map_views').where('id', '=', id).execute();
    }),
  ),
];
