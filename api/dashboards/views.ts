import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';

import { visibleChannels } from '@/api/fleet/channels';
import { paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { conflict, forbidden, notFound } from '@/api/platform/http/errors';
import { found, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import type { Dashboard, ViewKind, Widget } from '@/domain/dashboards/schemas';
import { withWidgetIds } from '@/domain/dashboards/widgetChanges';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@/domain/fields';
import { countOf } from '@/domain/measures/format';

import type { ViewRow } from './tables';

type ViewFields = Pick<Dashboard, 'name' | 'visibility' | 'widgets'>;

function viewsInScope(db: Db, scope: Scope, kind: ViewKind): SelectQueryBuilder<Tables, 'views', ViewRow> {
  const views = db.selectFrom('views').selectAll().where('org_id', '=', scope.org_id).where('kind', '=', kind);
  if (scope.role === 'viewer') return views.where('visibility', '=', 'org');
  return views.where((where) => where('visibility', '!=', 'private').or('owner_id', '=', scope.user_id));
}

async function seenChannelIds(db: Db, scope: Scope, widgets: Widget[]): Promise<Set<string>> {
  const wanted = new Set(widgets.flatMap((widget) => widget.channel_ids));
  return new Set((await visibleChannels(db, scope, [...wanted])).map(({ id }) => id));
}

/** Drops channels that are gone or out of scope. For a viewer an emptied widget goes too, as its title may name a site. */
export async function narrowViews<View extends { widgets: Widget[] }>(
  db: Db,
  scope: Scope,
  views: View[],
): Promise<View[]> {
  const seen = await seenChannelIds(
    db,
    scope,
    views.flatMap((view) => view.widgets),
  );
  return views.map((view) => ({
    ...view,
    widgets: view.widgets
      .map((widget) => ({ ...widget, channel_ids: widget.channel_ids.filter((id) => seen.has(id)) }))
      .filter((widget) => widget.channel_ids.length > 0 || scope.role !== 'viewer'),
  }));
}

function toView({ kind, created_at, widgets, ...row }: ViewRow): Dashboard {
  return { ...row, widgets: withWidgetIds(JSON.parse(widgets) as Widget[]) };
}

async function present(db: Db, scope: Scope, kind: ViewKind, views: Dashboard[]): Promise<Dashboard[]> {
  return (await narrowViews(db, scope, views)).filter(({ widgets }) => kind === 'dashboard' || widgets.length > 0);
}

export async function listViews(db: Db, scope: Scope, kind: ViewKind, query: PageQuery): Promise<Page<Dashboard>> {
  const page = await paginate(viewsInScope(db, scope, kind), query, { newestFirst: 'views.created_at' }, toView);
  return { ...page, items: await present(db, scope, kind, page.items) };
}

export async function findView(db: Db, scope: Scope, kind: ViewKind, id: string): Promise<Dashboard | undefined> {
  const rows = await viewsInScope(db, scope, kind).where('id', '=', id).execute();
  return (await present(db, scope, kind, rows.map(toView)))[0];
}

/** Only channels that the view did not have are checked, so that one deleted meanwhile refuses no edit. */
async function checkChannels(db: Db, scope: Scope, kind: ViewKind, id: string, widgets: Widget[]): Promise<void> {
  const stored = (await viewsInScope(db, scope, kind).where('id', '=', id).execute()).map(toView);
  const allowed = await seenChannelIds(db, scope, widgets);
  for (const widget of stored.flatMap((view) => view.widgets)) widget.channel_ids.forEach((old) => allowed.add(old));
  const index = widgets.findIndex((widget) => widget.channel_ids.some((channelId) => !allowed.has(channelId)));
  if (index >= 0) throw notFound('channel', kind === 'graph' ? 'channel_ids' : `widgets.${index}.channel_ids`);
}

/** Gives an id to each widget that has none, or the same as an earlier one. */
export function withNewIds(widgets: Widget[]): Widget[] {
  return widgets.map((widget, index) =>
    widget.id && widgets.findIndex(({ id }) => id === widget.id) === index ? widget : { ...widget, id: randomUUID() },
  );
}

/** The app reads each of these lists as one page. */
function checkRoomInList(existing: unknown[], thing: string): void {
  if (existing.length >= MAX_PAGE_SIZE)
    throw conflict('too_many', `An organisation keeps at most ${countOf(MAX_PAGE_SIZE, thing)}. Delete one first.`);
}

export async function insertView(
  tx: Tx,
  scope: Scope,
  kind: ViewKind,
  { id = randomUUID(), ...fields }: ViewFields & { id?: string },
): Promise<Dashboard> {
  await checkChannels(tx.db, scope, kind, id, fields.widgets);
  checkRoomInList(
    await tx.db.selectFrom('views').select('id').where('org_id', '=', scope.org_id).where('kind', '=', kind).execute(),
    kind,
  );
  const view = { ...fields, widgets: withNewIds(fields.widgets), id, org_id: scope.org_id, owner_id: scope.user_id };
  await tx.db
    .insertInto('views')
    .values({ ...view, kind, widgets: JSON.stringify(view.widgets), created_at: tx.now })
    .execute();
  return view;
}

export async function updateView(
  tx: Tx,
  scope: Scope,
  kind: ViewKind,
  id: string,
  changeOf: (view: Dashboard) => Partial<ViewFields>,
): Promise<Dashboard> {
  const before = found(await findView(tx.db, scope, kind, id), kind);
  const { name, visibility, widgets } = changeOf(before);
  if (visibility === 'private' && before.owner_id !== scope.user_id)
    throw forbidden(`Only the person who made this ${kind} can make it private.`);
  if (widgets) await checkChannels(tx.db, scope, kind, id, widgets);
  await tx.db
    .updateTable('views')
    .set({ name: name ?? before.name, visibility, widgets: widgets && JSON.stringify(withNewIds(widgets)) })
    .where('id', '=', id)
    .execute();
  return found(await findView(tx.db, scope, kind, id), kind);
}

export async function deleteView(tx: Tx, scope: Scope, kind: ViewKind, id: string): Promise<void> {
  found(await findView(tx.db, scope, kind, id), kind);
  await tx.db.deleteFrom('views').where('id', '=', id).execute();
}
