import * as z from 'zod';

import { isTimeZone } from './time';

export const MAX_PAGE_SIZE = 1000;
export const MAX_IDS_IN_A_CALL = 50_000;

export const idField = z.guid('Must be a UUID').toLowerCase();
export const idListField = z.array(idField).max(MAX_IDS_IN_A_CALL);

/** PostgreSQL cannot store the NUL character, so no engine accepts it. */
export function textField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !text.includes('\0'), 'Remove the NUL character');
}

export const nameField = textField(120).min(1, 'Enter a name');
export const emailField = z.string().trim().toLowerCase().max(254).check(z.email('Enter an email address'));
export const timeField = z.iso.datetime({ offset: true, error: 'Use ISO 8601 with a zone, like 2027-01-31T06:00:00Z' });
export const timeZoneField = z.string().max(64).refine(isTimeZone, 'Choose a time zone, like Europe/Madrid');

const LATITUDE_RANGE = 'Latitude runs from -90 to 90';
const LONGITUDE_RANGE = 'Longitude runs from -180 to 180';
export const latField = z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const lonField = z.number().min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE);

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(100),
  cursor: textField(1000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(z.object({ field: z.string(), message: z.string() })),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
