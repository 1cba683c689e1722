import { z } from 'zod';

import { idField, latField, lonField, nameField, textField } from '../fields';

export const MAX_TILE_ZOOM = 24;

const cornerSchema = z.object({ lat: latField, lon: lonField });

/** Three corners place an image at any size and angle; the fourth follows from them. */
export const cornersSchema = z.object({ top_left: cornerSchema, top_right: cornerSchema, bottom_left: cornerSchema });
export type Corners = z.infer<typeof cornersSchema>;

export const layerSchema = z.object({
  id: idField,
  name: nameField,
  kind: z.enum(['raster', 'vector', 'plan']),
  site_id: idField.nullable().describe('Only those who see this site get the layer'),
  attribution: textField(300),
  bytes: z.number(),
  tile_count: z.number(),
  min_zoom: z.number(),
  max_zoom: z.number(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).describe('West, south, east, north'),
  corners: cornersSchema.nullable().describe('Where a plan lies'),
});
export type Layer = z.infer<typeof layerSchema>;

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}
