import * as z from 'zod';

import { idField, latField, lonField, nameField, textField } from '../fields';
import { withDecimalMark } from '../locale';

const MB = 2 ** 20;

export const LAYER_LIMITS = {
  packBytes: 1024 * MB,
  phoneUploadBytes: 50 * MB,
  packTiles: 1_000_000,
  tileBytes: 8 * MB,
  tilePixels: 2048,
  zoom: 24,
  planBytes: 20 * MB,
  planMegapixels: 36,
  layersInOrg: 200,
  bytesInOrg: 10 * 1024 * MB,
} as const;

export const MAX_ATTRIBUTION_LENGTH = 300;

export function formatBytes(bytes: number): string {
  if (bytes < MB) return `${Math.ceil(bytes / 1024)} kB`;
  const [size, unit] = bytes < 1024 * MB ? [bytes / MB, 'MB'] : [bytes / 1024 / MB, 'GB'];
  return `${withDecimalMark(Number(size.toFixed(1)))} ${unit}`;
}

export const LAYER_KINDS = {
  raster: { label: 'Picture tiles', icon: 'satellite-variant' },
  vector: { label: 'Vector tiles', icon: 'road-variant' },
  plan: { label: 'Site plan', icon: 'floor-plan' },
} as const;

const cornerSchema = z.object({ lat: latField, lon: lonField });

/** An image keeps its proportions, so two opposite corners give its place, size and angle. */
export const cornersSchema = z
  .object({ top_left: cornerSchema, bottom_right: cornerSchema })
  .refine(({ top_left: a, bottom_right: b }) => a.lat !== b.lat || a.lon !== b.lon, 'Move the two corners apart');
export type Corners = z.infer<typeof cornersSchema>;

const SITE_NEEDED = 'Choose a site, or all';

export const layerSchema = z.object({
  id: idField,
  name: nameField,
  kind: z.enum(['raster', 'vector', 'plan']),
  site_id: z
    .union([z.literal('all', SITE_NEEDED), idField], SITE_NEEDED)
    .describe('The layer is served to the members who see this site, or to all members'),
  attribution: textField(MAX_ATTRIBUTION_LENGTH),
  bytes: z.number(),
  tiles: z
    .object({
      count: z.number(),
      min_zoom: z.number(),
      max_zoom: z.number(),
      bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).describe('West, south, east, north'),
    })
    .nullable()
    .describe('What a tile pack holds'),
  corners: cornersSchema.nullable().describe('Where a plan lies'),
});
export type Layer = z.infer<typeof layerSchema>;
export type TileSet = NonNullable<Layer['tiles']>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}
