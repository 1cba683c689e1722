import { conflict } from '@/api/platform/http/errors';
import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
import type { BodyOf } from '@/domain/call';
import {
  createDashboard,
  createGraph,
  deleteDashboard,
  deleteGraph,
  getDashboard,
  getGraph,
  listDashboards,
  listGraphs,
  updateDashboard,
  updateGraph,
} from '@/domain/dashboards/calls';
import { dashboardFields, type Dashboard, type SavedGraph } from '@/domain/dashboards/schemas';
import { changeWidgets } from '@/domain/dashboards/widgetChanges';
import { resolvePatch } from '@/domain/patches';

import { deleteView, findView, insertView, listViews, updateView, withNewIds } from './views';

function dashboardChanges(dashboard: Dashboard, body: BodyOf<typeof updateDashboard>): Partial<Dashboard> {
  const { name, visibility, widgets = dashboard.widgets, change_widget: changed } = body;
  if (changed && !widgets.some(({ id }) => id === changed.id))
    throw conflict('changed_meanwhile', 'Someone has removed this widget from the dashboard.');
  return dashboardFields.partial().parse({ name, visibility, widgets: changeWidgets(withNewIds(widgets), body) });
}

export const dashboardRoutes = [
  route(createDashboard, ({ body, scope, write }) => write((tx) => insertView(tx, scope, 'dashboard', body))),
  route(listDashboards, ({ query, scope, db }) => listViews(db, scope, 'dashboard', query)),
  route(getDashboard, async ({ params, scope, db }) =>
    found(await findView(db, scope, 'dashboard', params.id), 'dashboard'),
  ),
  route(updateDashboard, ({ params, body, scope, write }) =>
    write((tx) => updateView(tx, scope, 'dashboard', params.id, (dashboard) => dashboardChanges(dashboard, body))),
  ),
  route(deleteDashboard, ({ params, scope, write }) => write((tx) => deleteView(tx, scope, 'dashboard', params.id))),
];

function toGraph({ widgets: [{ id, type, title, ...plot }], ...view }: Dashboard): SavedGraph {
  return { ...view, ...plot };
}

export const graphRoutes = [
  route(createGraph, ({ body: { id, name, visibility, ...plot }, scope, write }) =>
    write((tx) =>
      insertView(tx, scope, 'graph', { id, name, visibility, widgets: [{ type: 'line', title: '', ...plot }] }).then(
        toGraph,
      ),
    ),
  ),
  route(listGraphs, async ({ query, scope, db }) => {
    const page = await listViews(db, scope, 'graph', query);
    return { ...page, items: page.items.map(toGraph) };
  }),
  route(getGraph, async ({ params, scope, db }) =>
    toGraph(found(await findView(db, scope, 'graph', params.id), 'graph')),
  ),
  route(updateGraph, ({ params, body: { name, visibility, ...plot }, scope, write }) =>
    write((tx) =>
      updateView(tx, scope, 'graph', params.id, ({ widgets }) => ({
        name,
        visibility,
        widgets: [{ ...widgets[0], ...resolvePatch(updateGraph, widgets[0], plot) }],
      })).then(toGraph),
    ),
  ),
  route(deleteGraph, ({ params, scope, write }) => write((tx) => deleteView(tx, scope, 'graph', params.id))),
];
