import * as z from 'zod';

import { defineCall } from '../call';
import { idField, latField, lonField, nameField, pageOf, pageQuery } from '../fields';
import { mapFiltersSchema } from './filters';
import { COMPARABLE_QUANTITIES } from './measuring';

export const MAX_VIEWS_A_PERSON = 100;

const boundsSchema = z.tuple([lonField, latField, lonField, latField]);
export type Bounds = z.infer<typeof boundsSchema>;

const cameraSchema = z.object({
  lat: latField,
  lon: lonField,
  zoom: z.number().min(0).max(24),
  bounds: boundsSchema.optional().describe('West, south, east and north of what was in view, to fit on any screen'),
});
export type Camera = z.infer<typeof cameraSchema>;

export const savedViewSchema = z.object({
  id: idField,
  owner_id: idField,
  name: nameField,
  shared: z.boolean().describe('Listed for every member who sees all sites'),
  camera: cameraSchema,
  filters: mapFiltersSchema,
  quantity: z.enum(COMPARABLE_QUANTITIES).nullable().describe('What colours the pins, in place of their status'),
});
export type SavedView = z.infer<typeof savedViewSchema>;

const viewFields = savedViewSchema.omit({ owner_id: true }).partial();
const topics = ['map_views'];

export const createView = defineCall({
  method: 'POST',
  path: '/map-views',
  summary: 'Save a view of the map: its position, filters and colouring',
  access: 'operator',
  body: viewFields.required({ name: true, camera: true }),
  response: savedViewSchema,
  topics,
});

export const listViews = defineCall({
  method: 'GET',
  path: '/map-views',
  summary: 'List your own saved views and the shared ones',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(savedViewSchema),
  topics,
});

export const getView = defineCall({
  method: 'GET',
  path: '/map-views/:id',
  summary: 'Read a saved view',
  access: 'viewer',
  response: savedViewSchema,
  topics,
});

export const updateView = defineCall({
  method: 'PATCH',
  path: '/map-views/:id',
  summary: 'Change your own view or, as an admin, a shared one',
  access: 'operator',
  body: viewFields.omit({ id: true }),
  response: savedViewSchema,
  topics,
});

export const deleteView = defineCall({
  method: 'DELETE',
  path: '/map-views/:id',
  summary: 'Delete your own view or, as an admin, a shared one',
  access: 'operator',
  topics,
});
