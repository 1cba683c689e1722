import { defineCall } from '../call';
import { pageOf, pageQuery } from '../fields';
import { cornersSchema, layerSchema } from './schemas';

const topics = ['layers'];

export const createLayer = defineCall({
  method: 'POST',
  path: '/layers',
  summary: 'Upload a tile pack (MBTiles or PMTiles) or a site plan (PNG, JPEG or WebP). A plan starts around its site',
  access: 'admin',
  query: layerSchema.pick({ name: true, site_id: true }),
  body: 'file',
  response: layerSchema,
  topics,
});

export const listLayers = defineCall({
  method: 'GET',
  path: '/layers',
  summary: 'List map layers by name',
  access: 'viewer',
  query: pageQuery,
  response: pageOf(layerSchema),
  topics,
});

export const getLayer = defineCall({
  method: 'GET',
  path: '/layers/:id',
  summary: 'Read a map layer',
  access: 'viewer',
  response: layerSchema,
  topics,
});

export const updateLayer = defineCall({
  method: 'PATCH',
  path: '/layers/:id',
  summary: 'Change a map layer, or move a plan',
  access: 'admin',
  body: layerSchema.pick({ name: true, site_id: true, attribution: true }).extend({ corners: cornersSchema }).partial(),
  response: layerSchema,
  topics,
});

export const deleteLayer = defineCall({
  method: 'DELETE',
  path: '/layers/:id',
  summary: 'Delete a map layer',
  access: 'admin',
  topics,
});

export const getLayerTile = defineCall({
  method: 'GET',
  path: '/layers/:id/tiles/:z/:x/:y',
  summary: 'Download a tile, with y counted from the north. Answers 204 where the pack has none',
  access: 'viewer',
  response: 'file',
});

export const getLayerImage = defineCall({
  method: 'GET',
  path: '/layers/:id/image',
  summary: "Download a plan's image",
  access: 'viewer',
  response: 'file',
});
