import { isEqual, sumBy } from 'es-toolkit';
import * as z from 'zod';

import { STATUSES } from '../devices/status';
import { idField, latField, lonField, nameField, textField, timeField, timeZoneField } from '../fields';
import { pointField } from './points';
import { seasonStartField } from './season';
import { USE_NAMES } from './uses';

export const projectSchema = z.object({ id: idField, org_id: idField, name: nameField });
export type Project = z.infer<typeof projectSchema>;

export const siteSchema = z.object({
  id: idField,
  org_id: idField,
  project_id: idField.nullable(),
  name: nameField,
  location_label: textField(120),
  lat: latField,
  lon: lonField,
  use: z.enum(USE_NAMES),
  timezone: timeZoneField,
  notes: textField(2000),
  external_id: textField(120).nullable(),
  elevation_m: z.number().min(-500, 'Use -500 m or more').max(9000, 'Use at most 9,000 m').nullish(),
  season_start: seasonStartField.nullish().describe('MM-DD. By default 01-01, or 07-01 south of the equator'),
  water_allocation_m3: z.number().positive('Use more than 0').nullish().describe('The water allowed in one season'),
  shared_by: z.string().nullable().describe('The name of the owning organisation, when the site is shared with yours'),
});
export type Site = z.infer<typeof siteSchema>;

export const MAX_BOUNDARY_POINTS = 100_000;

const ringSchema = z
  .array(pointField)
  .min(4, 'A boundary needs at least three corners')
  .refine((ring) => isEqual(ring[0], ring[ring.length - 1]), 'End the ring on its first point');
const polygonRings = z.array(ringSchema).min(1);

export const boundarySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonRings }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonRings).min(1) }),
  ])
  .refine(
    ({ type, coordinates }) =>
      sumBy(type === 'Polygon' ? coordinates : coordinates.flat(), (ring) => ring.length) <= MAX_BOUNDARY_POINTS,
    'A boundary can have at most 100,000 points',
  );
export type Boundary = z.infer<typeof boundarySchema>;

export const circleSchema = z.object({
  lat: latField,
  lon: lonField,
  radius_m: z.number().min(1, 'Use at least 1 m').max(50_000, 'Use at most 50 km'),
});
export type Circle = z.infer<typeof circleSchema>;

export const areaSchema = z.object({
  id: idField,
  site_id: idField,
  name: nameField,
  purpose: textField(120).describe('The crop, or what the area is for'),
  hectares: z.number(),
  geometry: boundarySchema,
  circle: circleSchema.nullable().describe('Set for a pivot, whose geometry is drawn from it'),
  external_id: textField(120).nullable(),
});
export type Area = z.infer<typeof areaSchema>;

export const activitySchema = z.object({
  id: z.string(),
  at: timeField,
  text: z.string(),
  device_id: idField.nullable(),
  status: z.enum(STATUSES).nullable().describe('Set when the entry is a change of status'),
});
export type Activity = z.infer<typeof activitySchema>;
