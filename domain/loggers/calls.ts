import * as z from 'zod';

import { defineCall } from '../call';
import { MAX_CHANNEL_KEY_LENGTH } from '../devices/schemas';
import { idField, pageOf, pageQuery, textField, timeField } from '../fields';
import { importOptionsSchema, jsonText, skippedSchema } from '../imports/calls';
import { QUANTITY_NAMES } from '../measures/quantities';
import { isTimeZone } from '../time';
import { DATE_ORDERS } from './times';
import { fixedOffset } from './zones';

const TOPICS = ['reading-imports'];

const columnChoiceSchema = z.object({
  unit: textField(20).optional(),
  channel: textField(MAX_CHANNEL_KEY_LENGTH).min(1).nullish(),
});
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

export const readingOptionsSchema = importOptionsSchema
  .pick({ filename: true, dry_run: true, preview: true, sheet: true, encoding: true })
  .extend({
    device_id: idField
      .optional()
      .describe("Without it, a station column gives each row's device by name or external id"),
    timezone: textField(64)
      .refine(
        (zone) => fixedOffset(zone) !== undefined || isTimeZone(zone),
        'Use a zone like Europe/Madrid, or an offset like +10:00',
      )
      .optional()
      .describe("For times that state no zone; by default that of the device's site"),
    date_order: z.enum(DATE_ORDERS).optional().describe('Needed only where the file leaves it open'),
    decimal_mark: z.enum(['.', ',']).optional(),
    station_column: textField(MAX_CHANNEL_KEY_LENGTH).optional().describe('Empty if all rows are of one device'),
    stations: jsonText(
      z.record(z.string(), idField.nullable()),
      'For a station, the id of its device, or null to leave it out',
    ),
    columns: jsonText(
      z.record(z.string(), columnChoiceSchema),
      'For a column, its `unit`, and as `channel` the key to feed, or null to leave it out',
    ),
  });
export type ReadingOptions = z.output<typeof readingOptionsSchema>;

const importedColumnSchema = z.object({
  column: z.string().describe('Its header or, in a long table, the name of the variable'),
  label: z.string(),
  unit: z.string().nullable().describe('Null if neither the file nor the call states one'),
  quantity: z.enum(QUANTITY_NAMES).nullable().describe('What its name suggests'),
  channel: z.string().nullable().describe('The key of the channel that it feeds'),
  channel_id: z
    .string()
    .nullable()
    .describe('Null for a channel that is yet to be made. With several stations, that of the first'),
  channel_unit: z.string().describe('Values are converted to it, as are `min`, `max` and `points`'),
  left_out: z.string().nullable().describe('Why it feeds none'),
  count: z.number(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  points: z
    .array(z.tuple([z.number(), z.number()]))
    .optional()
    .describe('In a preview: epoch milliseconds and values, to draw'),
});
export type ImportedColumn = z.infer<typeof importedColumnSchema>;

const readingResultSchema = z.object({
  id: idField.nullable().describe('By which it is undone. Null if nothing was stored'),
  accepted: z.number(),
  duplicates: z.number().describe('Readings at a time for which the channel already has one, which is kept'),
  skipped: z
    .array(skippedSchema)
    .describe('The first 1,000 rows or cells that were not stored. Missing values are not listed'),
  skipped_count: z.number(),
  from: timeField.nullable(),
  to: timeField.nullable(),
  notes: z.array(z.string()).describe('How the file was read, where that is worth checking'),
  mapping: z.object({
    format: z.string().nullable(),
    time: z.array(z.string()),
    timezone: z.string().nullable(),
    timezone_stated: z.boolean().describe('The file itself gives the zone'),
    date_order: z.enum(DATE_ORDERS),
    decimal_mark: z.enum(['.', ',']).nullable(),
    sheet: z.string().optional(),
    encoding: z.string().optional(),
    station_column: z.string().nullable(),
    stations: z.array(z.object({ name: z.string(), device_id: idField.nullable(), left_out: z.string().nullable() })),
    columns: z.array(importedColumnSchema),
    unused: z.array(z.object({ column: z.string(), reason: z.string() })),
  }),
  preview: z
    .object({
      sheets: z.array(z.string()),
      headers: z.array(z.string()).describe('Those that `station_column` may name'),
      date_choices: z
        .array(z.object({ order: z.enum(DATE_ORDERS), first: z.number(), last: z.number() }))
        .describe(
          'The ways to read the dates, with the first and last day in epoch milliseconds. Several need `date_order`',
        ),
    })
    .optional(),
});
export type ReadingResult = z.infer<typeof readingResultSchema>;

const readingImportSchema = z.object({
  id: idField,
  filename: z.string(),
  device_ids: z.array(idField),
  accepted: z.number(),
  from: timeField.nullable(),
  to: timeField.nullable(),
  created_at: timeField,
  state: z
    .enum(['unfinished', 'done', 'undoing', 'undone'])
    .describe('An unfinished one is under way, or was interrupted'),
});
export type ReadingImport = z.infer<typeof readingImportSchema>;

export const importReadings = defineCall({
  method: 'POST',
  path: '/imports/readings',
  summary:
    'Add history from a TOA5, CSV, text or XLSX file: the whole body, or the part "file" of a form with the options',
  access: 'admin',
  query: readingOptionsSchema,
  body: 'file',
  response: readingResultSchema,
  topics: TOPICS,
});

export const listReadingImports = defineCall({
  method: 'GET',
  path: '/imports/readings',
  summary: 'List the imports of readings of the last 30 days, newest first',
  access: 'admin',
  query: pageQuery.extend({ device_id: idField.optional() }),
  response: pageOf(readingImportSchema),
  topics: TOPICS,
});

export const undoReadingImport = defineCall({
  method: 'DELETE',
  path: '/imports/readings/:id',
  summary: 'Take away the readings that an import added, and the channels that only it used',
  access: 'admin',
  topics: TOPICS,
});
