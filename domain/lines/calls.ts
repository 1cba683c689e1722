import { defineCall } from '../call';
import { idField, pageOf, pageQuery } from '../fields';
import { lineSchema } from './schemas';

const lineFields = lineSchema.omit({ length_m: true }).partial();

export const createLine = defineCall({
  method: 'POST',
  path: '/lines',
  summary: 'Create a track, pipe, channel, fence or creek from a GeoJSON geometry',
  access: 'admin',
  body: lineFields.required({ site_id: true, name: true, kind: true, geometry: true }),
  response: lineSchema,
});

export const listLines = defineCall({
  method: 'GET',
  path: '/lines',
  summary: 'List lines by name',
  access: 'viewer',
  query: pageQuery.extend({ site_id: idField.optional() }),
  response: pageOf(lineSchema),
});

export const getLine = defineCall({
  method: 'GET',
  path: '/lines/:id',
  summary: 'Read a line',
  access: 'viewer',
  response: lineSchema,
});

export const updateLine = defineCall({
  method: 'PATCH',
  path: '/lines/:id',
  summary: 'Change a line',
  access: 'admin',
  body: lineFields.omit({ id: true }),
  response: lineSchema,
});

export const deleteLine = defineCall({
  method: 'DELETE',
  path: '/lines/:id',
  summary: 'Delete a line',
  access: 'admin',
});
