import * as z from 'zod';

import { checkLimit, FileError } from '@/domain/imports/limits';

import { parsing } from './faults';
import type { Layer } from './features';

/** WGS 84, and the datums of Europe, the Americas, Australia and New Zealand that lie within two metres of it. */
const DEGREE_CODES = new Set([84, 4326, 4979, 4258, 4269, 4674, 4283, 7844, 4167]);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).catch({}),
  geometry: z.unknown().optional(),
});

const documentSchema = z.object({
  type: z.string().regex(/^(Feature(Collection)?|GeometryCollection|(Multi)?(Point|Polygon|LineString))$/),
  features: z.array(z.unknown()).default([]),
  geometries: z.array(z.unknown()).optional(),
  crs: z
    .object({ properties: z.object({ name: z.string() }) })
    .optional()
    .catch(undefined),
});

export async function readGeoJson(text: string): Promise<Layer> {
  const json = await parsing('GeoJSON', (): unknown => JSON.parse(text));
  const document = documentSchema.safeParse(json).data;
  if (!document)
    throw new FileError('The file is JSON, but not GeoJSON: it has no FeatureCollection, Feature or geometry.');
  const bare = (document.geometries ?? [json]).map((geometry) => ({ geometry }));
  const members = { FeatureCollection: document.features, Feature: [json] }[document.type] ?? bare;
  checkLimit('rows', members.length);
  const features = members.map((member) => {
    const { id, properties, geometry } = featureSchema.safeParse(member).data ?? {};
    return { attributes: { ...(id !== undefined && { id }), ...properties }, geometry };
  });

  // Before 2016 GeoJSON could name a projection, and GIS programs still write one.
  const code = Number(/\d+$/.exec(document.crs?.properties.name.slice(-20) ?? '')?.[0] ?? 4326);
  return { features, projection: DEGREE_CODES.has(code) ? undefined : `EPSG:${code}` };
}
