import * as z from 'zod';

export const FIELD_LABELS = {
  name: 'Name',
  external_id: 'External id',
  lapwing_id: 'Lapwing id',
  lat: 'Latitude',
  lon: 'Longitude',
  position: 'Position in one column',
  geometry: 'Shape (WKT)',
  radius_m: 'Radius in metres',
  site: 'Site',
  site_lat: 'Site latitude',
  site_lon: 'Site longitude',
  project: 'Project',
  location_label: 'Location',
  use: 'Use',
  timezone: 'Time zone',
  notes: 'Notes',
  type: 'Type',
  template: 'Template',
  groups: 'Groups',
  tags: 'Tags',
  expected_interval_s: 'Reporting interval',
  channels: 'Channels',
  low_mark: 'Low mark',
  high_mark: 'High mark',
  tank_empty: 'Tank reads when empty',
  tank_full: 'Tank reads when full',
  tank_capacity: 'Tank capacity',
  purpose: 'Crop or purpose',
  kind: 'Kind of line',
} as const;
export type Field = keyof typeof FIELD_LABELS;
const FIELD_NAMES = Object.keys(FIELD_LABELS) as [Field, ...Field[]];

export const KIND_NAMES = ['sites', 'devices', 'areas', 'lines'] as const;
export type Kind = (typeof KIND_NAMES)[number];

/** The others are points. */
export function isShape(kind: Kind): boolean {
  return kind === 'areas' || kind === 'lines';
}

/** The fields are in the order of an export's columns. */
export const KINDS: Record<Kind, { label: string; noun: string; fields: Field[] }> = {
  sites: {
    label: 'Sites',
    noun: 'site',
    fields: [
      'name',
      'external_id',
      'lat',
      'lon',
      'position',
      'project',
      'location_label',
      'use',
      'timezone',
      'notes',
      'lapwing_id',
    ],
  },
  devices: {
    label: 'Devices',
    noun: 'device',
    fields: [
      'name',
      'external_id',
      'lat',
      'lon',
      'position',
      'site',
      'template',
      'groups',
      'tags',
      'type',
      'expected_interval_s',
      'channels',
      'low_mark',
      'high_mark',
      'tank_empty',
      'tank_full',
      'tank_capacity',
      'site_lat',
      'site_lon',
      'lapwing_id',
    ],
  },
  areas: {
    label: 'Areas',
    noun: 'area',
    fields: [
      'name',
      'external_id',
      'site',
      'purpose',
      'geometry',
      'lat',
      'lon',
      'radius_m',
      'site_lat',
      'site_lon',
      'lapwing_id',
    ],
  },
  lines: {
    label: 'Lines',
    noun: 'line',
    fields: ['name', 'site', 'kind', 'geometry', 'site_lat', 'site_lon', 'lapwing_id'],
  },
};

export const mappingSchema = z
  .partialRecord(z.enum(FIELD_NAMES), z.union([z.string(), z.array(z.string()).max(20)]).nullable())
  .describe('For each field the header of its column, a list of headers whose cells are joined, or null for none');
export type Mapping = z.infer<typeof mappingSchema>;

export function headersOf(mapping: Mapping, field: Field): string[] {
  return [mapping[field] ?? []].flat();
}

/** Beyond this a site is not near, and a row that asks for the nearest goes to the file's own. */
export const NEAREST_WITHIN_KM = 25;

/** Without what a browser or a file manager adds to a second copy: "tanks (1).csv" is still "tanks". */
export function siteNameOfFile(filename: string): string {
  return (
    filename
      .replace(/^.*[\\/]|(\.shp)?\.\w+$/gi, '')
      .replace(/( ?\(\d{1,2}\)| (- )?copy( \d{1,2})?){1,3}$/i, '')
      .slice(0, 120)
      .trim() || 'Import'
  );
}
