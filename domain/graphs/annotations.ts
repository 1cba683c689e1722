import * as z from 'zod';

import { idField, textField, timeField } from '../fields';

export const CATEGORIES = {
  irrigation: { label: 'Irrigation', icon: 'water' },
  spraying: { label: 'Spraying', icon: 'spray' },
  maintenance: { label: 'Maintenance', icon: 'wrench' },
  harvest: { label: 'Harvest', icon: 'barley' },
  other: { label: 'Other', icon: 'flag' },
} as const;
export type Category = keyof typeof CATEGORIES;
export const CATEGORY_NAMES = Object.keys(CATEGORIES) as [Category, ...Category[]];

export const annotationFields = z.object({
  scope: z.enum(['device', 'site', 'org']),
  scope_id: idField.describe('The device, the site or the organisation'),
  start_ts: timeField,
  end_ts: timeField.nullable(),
  text: textField(500).min(1, 'Say what happened'),
  category: z.enum(CATEGORY_NAMES),
});

export const newAnnotationSchema = annotationFields
  .extend({
    id: idField.optional(),
    scope_id: idField.nullish(),
    end_ts: timeField.nullable().default(null),
    category: annotationFields.shape.category.default('other'),
  })
  .refine((event) => event.scope === 'org' || event.scope_id, { path: ['scope_id'], error: 'Choose where it applies' })
  .refine((event) => !event.end_ts || !(Date.parse(event.end_ts) < Date.parse(event.start_ts)), {
    path: ['end_ts'],
    error: 'Cannot be before the start',
  });

export const annotationSchema = annotationFields.extend({
  id: idField,
  org_id: idField,
  author_id: idField.nullable(),
});
export type Annotation = z.infer<typeof annotationSchema>;

export function appliesTo(
  { scope, scope_id: id }: Annotation,
  channel: { device_id: string; site_id: string },
): boolean {
  return scope === 'org' || id === (scope === 'site' ? channel.site_id : channel.device_id);
}
