import * as z from 'zod';

import { VIEW_KINDS } from '../dashboards/schemas';
import { emailField, idField, nameField, timeField, timeZoneField } from '../fields';
import { fixedRangeSchema } from '../graphs/ranges';
import { channelListField } from '../graphs/schemas';
import { SCHEDULE_NAMES } from './schedule';

export const MAX_ROWS_IN_A_FILE = 1_000_000;
export const MAX_EXPORT_CHANNELS = 50_000;
const MAX_RECIPIENTS = 50;
const MIN_CUSTOM_INTERVAL_MIN = 15;

export const EXPORT_FORMATS = ['csv', 'json', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const progressField = z.enum(['running', 'ok', 'failed']);
export type Progress = z.infer<typeof progressField>;

const downloadSchema = z.object({
  url: z.string().describe('Needs the same headers as any other call'),
  id: idField,
  name: z.string(),
  content_type: z.string(),
  size: z.number(),
  rows: z.number().nullable().describe('Null for a PDF'),
});
export type Download = z.infer<typeof downloadSchema>;

export const exportChoices = z.object({
  channel_ids: channelListField(MAX_EXPORT_CHANNELS).min(1, 'Choose a channel'),
  format: z.enum(EXPORT_FORMATS).default('csv'),
  as_sent: z.boolean().optional().describe('Ignores corrections'),
});

export const newExportSchema = fixedRangeSchema.safeExtend({
  ...exportChoices.shape,
  wait: z.boolean().default(true).describe('False answers at once; GET /exports/:id then tells the progress'),
});

export const exportSchema = z.object({
  id: idField,
  status: progressField,
  error: z.string().nullable(),
  rows: z.number().describe('Written so far'),
  expected_rows: z.number().describe('An estimate'),
  files: z.array(downloadSchema).describe('Empty when the range holds no readings'),
});
export type Export = z.infer<typeof exportSchema>;

export const reportFields = z.object({
  name: nameField,
  source_type: z.enum(VIEW_KINDS),
  source_id: z.string('Choose a dashboard or graph').pipe(idField),
  format: z.enum(['pdf', 'csv']),
  schedule: z.enum(SCHEDULE_NAMES),
  custom_interval_min: z
    .number()
    .int()
    .min(MIN_CUSTOM_INTERVAL_MIN, `Use at least ${MIN_CUSTOM_INTERVAL_MIN} minutes`)
    .max(366 * 24 * 60, 'Use at most a year')
    .nullable(),
  first_run_local: z.iso
    .datetime({ local: true, precision: -1, error: 'Use a date and time like 2027-01-31T07:00' })
    .regex(/^2.{15}$/, 'Use a time from the year 2000 on, without a zone')
    .describe('On the clocks of the time zone. Every run is counted from it'),
  timezone: timeZoneField,
  recipients: z
    .array(emailField)
    .max(MAX_RECIPIENTS, `Use at most ${MAX_RECIPIENTS} addresses`)
    .overwrite((addresses) => [...new Set(addresses)]),
});

export const newReportSchema = reportFields
  .partial({ name: true, first_run_local: true, timezone: true })
  .extend({
    id: idField.optional(),
    format: reportFields.shape.format.default('pdf'),
    schedule: reportFields.shape.schedule.default('daily'),
    custom_interval_min: reportFields.shape.custom_interval_min.default(null),
    recipients: reportFields.shape.recipients.default([]),
  })
  .refine((report) => report.schedule !== 'custom' || report.custom_interval_min !== null, {
    path: ['custom_interval_min'],
    error: 'Enter the minutes between runs',
  });

export const reportSchema = reportFields.extend({
  id: idField,
  org_id: idField,
  next_run_at: timeField,
  last_run_at: timeField.nullable(),
  last_status: progressField.nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportRunSchema = z.object({
  id: idField,
  report_id: idField,
  ts: timeField,
  status: progressField,
  note: z.string().describe('Who was sent it, who was skipped, or why it failed'),
  file_url: z.string().nullable().describe('The first of the files'),
  files: z.array(downloadSchema),
});
export type ReportRun = z.infer<typeof reportRunSchema>;
