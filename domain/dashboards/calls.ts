import { defineCall } from '../call';
import { pageOf, pageQuery } from '../fields';
import { patchOf } from '../patches';
import {
  dashboardFields,
  dashboardSchema,
  graphFields,
  newDashboardSchema,
  newGraphSchema,
  savedGraphSchema,
} from './schemas';
import { widgetChangesSchema } from './widgetChanges';

export const createDashboard = defineCall({
  method: 'POST',
  path: '/dashboards',
  summary: 'Create a dashboard',
  access: 'operator',
  body: newDashboardSchema,
  response: dashboardSchema,
  topics: ['dashboards'],
});

export const listDashboards = defineCall({
  method: 'GET',
  path: '/dashboards',
  summary: 'List the dashboards that you may see, newest first',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(dashboardSchema),
  topics: ['dashboards', 'channels'],
});

export const getDashboard = defineCall({
  method: 'GET',
  path: '/dashboards/:id',
  summary: 'Read a dashboard',
  access: 'viewer',
  response: dashboardSchema,
  topics: ['dashboards'],
});

export const updateDashboard = defineCall({
  method: 'PATCH',
  path: '/dashboards/:id',
  summary: 'Change a dashboard, or one of its widgets. A list of widgets replaces them all',
  access: 'operator',
  body: dashboardFields.partial().extend(widgetChangesSchema.shape),
  response: dashboardSchema,
  topics: ['dashboards'],
});

export const deleteDashboard = defineCall({
  method: 'DELETE',
  path: '/dashboards/:id',
  summary: 'Delete a dashboard',
  access: 'operator',
  topics: ['dashboards'],
});

export const createGraph = defineCall({
  method: 'POST',
  path: '/graphs',
  summary: 'Create a saved graph',
  access: 'operator',
  body: newGraphSchema,
  response: savedGraphSchema,
  topics: ['graphs'],
});

export const listGraphs = defineCall({
  method: 'GET',
  path: '/graphs',
  summary: 'List the saved graphs that you may see, newest first',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(savedGraphSchema),
  topics: ['graphs', 'channels'],
});

export const getGraph = defineCall({
  method: 'GET',
  path: '/graphs/:id',
  summary: 'Read a saved graph',
  access: 'viewer',
  response: savedGraphSchema,
  topics: ['graphs'],
});

export const updateGraph = defineCall({
  method: 'PATCH',
  path: '/graphs/:id',
  summary: 'Change a saved graph',
  access: 'operator',
  body: patchOf(graphFields),
  response: savedGraphSchema,
  topics: ['graphs'],
});

export const deleteGraph = defineCall({
  method: 'DELETE',
  path: '/graphs/:id',
  summary: 'Delete a saved graph',
  access: 'operator',
  topics: ['graphs'],
});
