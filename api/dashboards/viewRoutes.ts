import { route } from '@/api/platform/http/route';
import { found } from '@/api/platform/scope';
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
import type { Dashboard, SavedGraph } from '@/domain/dashboards/schemas';

import { deleteView, findView, insertView, listViews, updateView } from './views';

export const dashboardRoutes = [
  route(createDashboard, ({ body, scope, write }) => write((tx) => insertView(tx, scope, 'dashboard', body))),
  route(listDashboards, ({ query, scope, db }) => listViews(db, scope, 'dashboard', query)),
  route(getDashboard, async ({ params, scope, db }) =>
    found(await findView(db, scope, 'dashboard', params.id), 'dashboard'),
  ),
  route(updateDashboard, ({ params, body, scope, write }) =>
    write((tx) => updateView(tx, scope, 'dashboard', params.id, () => body)),
  ),
  route(deleteDashboard, ({ params, scope, write }) => write((tx) => deleteView(tx, scope, 'dashboard', params.id))),
];

function toGraph({ widgets: [{ type, title, ...plot }], ...view }: Dashboard): SavedGraph {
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
        widgets: [{ ...widgets[0], ...plot }],
      })).then(toGraph),
    ),
  ),
  route(deleteGraph, ({ params, scope, write }) => write((tx) => deleteView(tx, scope, 'graph', params.id))),
];
