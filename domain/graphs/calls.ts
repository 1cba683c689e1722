import * as z from 'zod';

import { defineCall } from '../call';
import { idField, pageOf, pageQuery, timeField } from '../fields';
import { annotationFields, annotationSchema, newAnnotationSchema } from './annotations';
import { ROLLING_RANGE_NAMES } from './ranges';
import { aggregationField, channelListField, graphDataSchema, MAX_LINES } from './schemas';

export const getGraphData = defineCall({
  method: 'GET',
  path: '/graph-data',
  summary: 'Read several channels with their thresholds and events, over a rolling range or between from and to',
  access: 'viewer',
  query: z.object({
    channel_ids: z
      .string()
      .describe('Separated by commas. Channels that you may not see are left out')
      .transform((list) => list.split(','))
      .pipe(channelListField(MAX_LINES)),
    range: z.enum(ROLLING_RANGE_NAMES).default('24h'),
    from: timeField.optional(),
    to: timeField.optional(),
    agg: aggregationField.default('raw'),
    as_sent: z.stringbool().optional().describe('Ignores corrections'),
  }),
  response: graphDataSchema,
  topics: ['annotations', 'rules', 'channels'],
});

const topics = ['annotations'];

export const createAnnotation = defineCall({
  method: 'POST',
  path: '/annotations',
  summary: 'Add an event to the graphs of a device, a site or the organisation',
  access: 'operator',
  body: newAnnotationSchema,
  response: annotationSchema,
  topics,
});

export const listAnnotations = defineCall({
  method: 'GET',
  path: '/annotations',
  summary: 'List events, newest first',
  access: 'viewer',
  query: pageQuery.extend({
    device_id: idField.optional().describe('Events of this device, of its site and of the organisation'),
    from: timeField.optional(),
    to: timeField.optional(),
  }),
  response: pageOf(annotationSchema),
  topics,
});

export const getAnnotation = defineCall({
  method: 'GET',
  path: '/annotations/:id',
  summary: 'Read an event',
  access: 'viewer',
  response: annotationSchema,
  topics,
});

export const updateAnnotation = defineCall({
  method: 'PATCH',
  path: '/annotations/:id',
  summary: 'Change an event',
  access: 'operator',
  body: annotationFields.partial(),
  response: annotationSchema,
  topics,
});

export const deleteAnnotation = defineCall({
  method: 'DELETE',
  path: '/annotations/:id',
  summary: 'Delete an event',
  access: 'operator',
  topics,
});
