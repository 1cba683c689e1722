import { attempt } from 'es-toolkit';
import * as z from 'zod';

import { notificationPolicySchema } from '../alerts/schemas';
import { defineCall } from '../call';
import { templateRulesField } from '../devices/templates';
import { idField, textField } from '../fields';
import { lineSchema } from '../lines/schemas';
import { areaSchema } from '../sites/schemas';
import { USE_NAMES } from '../sites/uses';
import { mappingSchema, type Kind } from './fields';

export const NEAREST_SITE = 'nearest';

export const CLUES = ['id', 'name', 'position'] as const;
export type Clue = (typeof CLUES)[number];

/** A query and a form hold only text, so choices with a structure travel as JSON. */
export function jsonText<Value>(
  schema: z.ZodType<Value>,
  description: string,
): z.ZodOptional<z.ZodType<Value, string>> {
  return z
    .string()
    .transform((text, context) => {
      const [error, value] = attempt((): unknown => JSON.parse(text));
      if (error) context.addIssue('Must be JSON');
      return value;
    })
    .pipe(schema)
    .optional()
    .describe(`JSON. ${description}`);
}

export const importOptionsSchema = z.object({
  filename: textField(255).min(1).default('Import'),
  dry_run: z.stringbool().optional().describe('Answer as the import would, and change nothing'),
  preview: z.stringbool().optional().describe('A dry run whose answer also has `preview`'),
  mapping: jsonText(mappingSchema, 'Fields that are left out keep their proposed column'),
  sheet: textField(255).optional().describe('The sheet of a workbook; by default the one whose header fits best'),
  encoding: textField(40).optional().describe('Of the text, such as windows-1252; by default it is told from the file'),
  site_id: z
    .union([idField, z.literal(NEAREST_SITE)], `Use a site's id, or "${NEAREST_SITE}"`)
    .optional()
    .describe('For rows that name no site'),
  use: z
    .enum(USE_NAMES)
    .optional()
    .describe("For new sites that name none; by default that of their devices' templates"),
  answers: jsonText(
    z.record(z.string(), z.union([idField, z.enum(['new', 'skip'])])),
    'For a row in question, by its number: the id of the candidate that it updates, "new" or "skip"',
  ),
  go_by: z
    .enum([...CLUES, 'new'])
    .optional()
    .describe('Answers the other questions: the candidate that shares this with the row, or "new" for none'),
  template_id: textField(120).optional().describe('For new devices that name none'),
  templates: jsonText(z.record(z.string(), z.string().nullable()), 'The template id, or null, for a name in the file'),
  rules: jsonText(z.record(z.string(), templateRulesField), "By template id, rules to make in place of the template's"),
  audience: jsonText(
    notificationPolicySchema.partial(),
    'Who is told and how; by default the caller, by the senders that are set up',
  ),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export const skippedSchema = z.object({ row: z.number(), reason: z.string() });
export type Skipped = z.infer<typeof skippedSchema>;

const changeSchema = z.object({ field: z.string(), old: z.string(), new: z.string() });
export type Change = z.infer<typeof changeSchema>;

const describedSchema = z.object({
  name: z.string(),
  site: z.string().optional(),
  external_id: z.string().nullable(),
  lat: z.number().optional(),
  lon: z.number().optional(),
});

const questionSchema = describedSchema.extend({
  row: z.number(),
  reason: z.string(),
  candidates: z.array(describedSchema.extend({ id: idField, shares: z.array(z.enum(CLUES)) })),
  answer: z.string().optional(),
});
export type Question = z.infer<typeof questionSchema>;

const previewRowSchema = z.object({
  row: z.number(),
  action: z.enum(['create', 'update', 'keep']),
  name: z.string(),
  site: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  hectares: z.number().optional(),
  archived: z.boolean().optional(),
  changes: z.array(changeSchema).optional().describe('Of a row that updates: each cell as it is, and as it will be'),
  geometry: areaSchema.shape.geometry.optional(),
  line: lineSchema.pick({ kind: true, geometry: true }).optional(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const previewSchema = z.object({
  problem: z.string().nullable().describe('What must be chosen before the file can be imported'),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  encoding: z
    .object({ name: z.string(), example: z.string() })
    .nullable()
    .describe('How the text was read, with a cell to check it by. Null where it makes no difference'),
  has_geometry: z.boolean().describe('The file itself holds points or boundaries, so no column has to'),
  columns: z.array(z.object({ header: z.string(), examples: z.array(z.string()) })),
  rows: z.array(previewRowSchema),
  questions: z.array(questionSchema).describe('The first 500 rows whose evidence conflicts'),
  unanswered: z.number().describe('Such rows are skipped until `answers` or `go_by` settles them'),
  template_counts: z.array(z.object({ template_id: z.string().nullable(), devices: z.number() })),
  rows_without_template: z.number(),
  rows_without_site: z.number(),
  unknown_templates: z.array(z.string()),
});
export type Preview = z.infer<typeof previewSchema>;

const importResultSchema = z.object({
  total: z.number(),
  created: z.number(),
  updated: z.number().describe('Rows that matched something, whether or not they changed it'),
  unchanged: z.number(),
  skipped: z.array(skippedSchema),
  mapping: mappingSchema,
  notes: z.array(z.string()).describe('How the file was read, where that is worth checking'),
  also_created: z.object({ sites: z.number(), projects: z.number(), groups: z.number(), rules: z.number() }).partial(),
  keys: z
    .array(
      z.object({
        id: idField,
        name: z.string(),
        site: z.string(),
        external_id: z.string().nullable(),
        key: z.string(),
      }),
    )
    .optional()
    .describe('The keys of new devices, shown only in this answer'),
  preview: previewSchema.optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

function forEachKind<Value>(make: (kind: Kind) => Value): Record<Kind, Value> {
  return { sites: make('sites'), devices: make('devices'), areas: make('areas'), lines: make('lines') };
}

export const importCalls = forEachKind((kind) =>
  defineCall({
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Create and update ${kind} from a CSV, TSV, XLSX, GeoJSON, KML, KMZ, GPX or zipped shapefile: the whole body, or the part "file" of a form with the options`,
    access: 'admin',
    query: importOptionsSchema,
    body: 'file',
    response: importResultSchema,
    secrets: ['keys'],
  }),
);

const ASSET_FORMATS = ['csv', 'geojson'] as const;
export type AssetFormat = (typeof ASSET_FORMATS)[number];
export const ASSET_TYPES: Record<AssetFormat, string> = { csv: 'text/csv', geojson: 'application/geo+json' };

export const exportAssetCalls = forEachKind((kind) =>
  defineCall({
    method: 'GET',
    path: `/${kind}/export`,
    summary: `Download the organisation's own ${kind} as a file that imports back unchanged`,
    access: 'viewer',
    query: z.object({ format: z.enum(ASSET_FORMATS).default('csv') }),
    response: 'file',
  }),
);
