import * as z from 'zod';

import { idField, nameField } from '../fields';
import { pointField } from '../sites/points';
import { LINE_KIND_NAMES } from './kinds';

export const MAX_LINE_POINTS = 100_000;

const pathSchema = z.array(pointField).min(2, 'A line needs at least two points');

const lineGeometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('LineString'), coordinates: pathSchema }),
    z.object({ type: z.literal('MultiLineString'), coordinates: z.array(pathSchema).min(1) }),
  ])
  .refine(
    ({ type, coordinates }) => (type === 'LineString' ? coordinates : coordinates.flat()).length <= MAX_LINE_POINTS,
    'A line can have at most 100,000 points',
  );
export type LineGeometry = z.infer<typeof lineGeometrySchema>;

export const lineSchema = z.object({
  id: idField,
  site_id: idField,
  name: nameField,
  kind: z.enum(LINE_KIND_NAMES),
  length_m: z.number(),
  geometry: lineGeometrySchema,
});
export type Line = z.infer<typeof lineSchema>;
