import { attempt, capitalize, memoize } from 'es-toolkit';
import type * as z from 'zod';

import { channelListSchema, given, type ChannelInput } from '../devices/channels';
import { intervalField, tagsField, type DeviceType } from '../devices/schemas';
import type { Position } from '../devices/view';
import { nameField, timeZoneField } from '../fields';
import type { LineKind } from '../lines/kinds';
import { areaSchema, siteSchema } from '../sites/schemas';
import type { Use } from '../sites/uses';
import type { Skipped } from './calls';
import { deviceTypeIn, intervalIn, isBlank, keepUsable, listIn, quoted, RowFault, siteUseIn } from './cells';
import { FIELD_LABELS, KINDS, type Field, type Kind } from './fields';
import { FileError } from './limits';
import { lineKindIn, type StoredCourse } from './lines';
import { locator, type StoredShape } from './locate';
import type { Extent } from './places';
import { markIn, type MarkCell, type RowMarks } from './marks';
import { positionIn } from './positions';
import type { ColumnsByField } from './propose';
import { NOT_DEGREES } from './review';
import { OUT_OF_RANGE } from './shapes';
import type { Row, Table } from './table';
import { withHeaderUnit, withoutThousands } from './tanks';

/** What one row says. What it leaves blank is absent. */
export interface Entry extends RowMarks {
  row: number;
  name: string;
  /** The name was made from the id or the number, and must not replace one that somebody gave. */
  unnamed?: boolean;
  lapwing_id?: string;
  external_id?: string;
  position?: Position;
  shape?: StoredShape;
  course?: StoredCourse;
  extent?: Extent;
  site?: string;
  site_position?: Position;
  project?: string;
  location_label?: string;
  use?: Use;
  timezone?: string;
  notes?: string;
  type?: DeviceType;
  template?: string;
  groups?: string[];
  tags?: string[];
  expected_interval_s?: number;
  channels?: ChannelInput[];
  purpose?: string;
  kind?: LineKind;
  /** What a line's name suggests, or else its folder or any other cell. */
  likelyKind?: LineKind;
}

const JOINERS: Partial<Record<Field, string>> = {
  external_id: '-',
  groups: ';',
  tags: ';',
  location_label: ', ',
  notes: '\n',
};
const ROUNDED_BY_A_SPREADSHEET = /^\d[.,]\d+E\+\d+$/i;

function checked<Value>(field: Field, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new RowFault(`${FIELD_LABELS[field]}: ${result.error.issues[0].message}`);
  return result.data;
}

function entryReader(table: Table, kind: Kind, chosen: ColumnsByField): (row: Row) => Entry {
  const locate = locator(kind, chosen);
  // Devices of one make share a list, which is then checked, copied and stored once.
  const channelsIn = memoize((cell: string) =>
    checked('channels', channelListSchema, attempt((): unknown => JSON.parse(cell))[1]),
  );
  const groupsIn = memoize((cell: string) => listIn(cell).map((group) => checked('groups', nameField, group)));
  const tagsIn = memoize((cell: string) => checked('tags', tagsField, listIn(cell)));
  const timeZoneIn = memoize((cell: string) => checked('timezone', timeZoneField, cell));

  return ({ row, cells, geometry }) => {
    const cell = (field: Field): string =>
      chosen[field]
        ?.map(({ index }) => cells[index])
        .filter(Boolean)
        .join(JOINERS[field] ?? ' ') ?? '';
    const text = (field: Field, schema: z.ZodType<string> = nameField): string | undefined =>
      cell(field) ? checked(field, schema, cell(field)) : undefined;
    const read = <Value>(
      field: Field,
      reader: (cell: string) => Value | undefined,
      advice = 'cannot be read',
    ): Value | undefined => {
      // In an export, "NA" is what somebody typed.
      if (!chosen[field] || (cell('lapwing_id') ? !cell(field) : isBlank(cell(field)))) return undefined;
      const value = reader(cell(field));
      if (value === undefined) throw new RowFault(`${FIELD_LABELS[field]} ${quoted(cell(field))} ${advice}`);
      return value;
    };
    const amount = (field: Field, reader = markIn): MarkCell | undefined =>
      withHeaderUnit(read(field, reader, 'is not a plain number, like 21.5 or 1200'), chosen[field]);

    const place = locate(table.hasGeometry ? (geometry ?? {}) : undefined, cell);
    const externalId = read(
      'external_id',
      (id) => (ROUNDED_BY_A_SPREADSHEET.test(id) ? undefined : text('external_id')),
      'was rounded by a spreadsheet. Format the column as text and enter it again',
    );
    const name = text('name');
    if (!name && !externalId && !place.position) throw new RowFault('It has no name, id or position');
    const interval = read(
      'expected_interval_s',
      (value) => intervalIn(value, chosen.expected_interval_s?.[0].header ?? ''),
      'needs a unit, as in "15 min"',
    );
    return given({
      row,
      name: name ?? externalId ?? `${capitalize(KINDS[kind].noun)} ${row}`,
      unnamed: name ? undefined : true,
      lapwing_id: text('lapwing_id'),
      external_id: externalId,
      ...place,
      site: text('site'),
      site_position: positionIn(cell('site_lat'), cell('site_lon')),
      project: text('project'),
      location_label: text('location_label', siteSchema.shape.location_label),
      use: read('use', siteUseIn, 'is not agriculture, environmental, industrial or remote asset'),
      timezone: read('timezone', timeZoneIn),
      notes: text('notes', siteSchema.shape.notes),
      type: read('type', (value) => deviceTypeIn(value) ?? 'other'),
      template: read('template', () => text('template')),
      groups: read('groups', groupsIn),
      tags: read('tags', tagsIn),
      expected_interval_s: interval === undefined ? undefined : checked('expected_interval_s', intervalField, interval),
      channels: read('channels', channelsIn),
      low_mark: amount('low_mark'),
      high_mark: amount('high_mark'),
      tank_empty: amount('tank_empty'),
      tank_full: amount('tank_full'),
      tank_capacity: amount('tank_capacity', (text) => markIn(withoutThousands(text))),
      kind: chosen.kind && lineKindIn(cell('kind')),
      likelyKind: kind === 'lines' ? (lineKindIn(name ?? '') ?? lineKindIn(cells.join(' '))) : undefined,
      purpose: text('purpose', areaSchema.shape.purpose),
    });
  };
}

export function entriesOf(table: Table, kind: Kind, chosen: ColumnsByField): { entries: Entry[]; skipped: Skipped[] } {
  const readEntry = entryReader(table, kind, chosen);
  const skipped: Skipped[] = [];
  const entries = keepUsable(table.rows, skipped, (row) => {
    if (row.fault) throw new RowFault(row.fault);
    return readEntry(row);
  });
  if (entries.length === 0 && skipped.some(({ reason }) => reason === OUT_OF_RANGE))
    throw new FileError(`The coordinates are not degrees, and the file does not name its projection. ${NOT_DEGREES}`);
  return { entries, skipped };
}
