import { isTimeZone } from '../time';
import { choiceKey, deviceTypeIn, intervalIn, quoted, siteUseIn } from './cells';
import { distinctShare, fitOf, candidateColumns, shareOf, type Column } from './columns';
import { headersOf, KINDS, type Field, type Kind, type Mapping } from './fields';
import { PLAIN_FIT } from './headers';
import { FileError } from './limits';
import { lineKindIn } from './lines';
import { axesByValues, axisByHeader, pairByValues } from './proposePosition';
import { LAYER_COLUMN, type Table } from './table';
import { isTankHeader, TANK_FIELDS } from './tanks';
import { meaningsOf, wordsOf } from './vocabulary';

export type ColumnsByField = Partial<Record<Field, Column[]>>;

const PLAIN_NUMBER = /^(0|[1-9]\d{0,5})$/;
const NUMBER_HEADER = /^((s|sl|sr|lfd|item) )?(no|nr|num|number|nummer|numero|номер|番号)$/;
const WORDY = /\p{L}{3}/u;
const MACHINE_MADE = /^[\w{}-]{20,}$|[<:/]|\d{5}/;

function givenColumns(columns: Column[], kind: Kind, given: Mapping): ColumnsByField {
  const named = (header: string): Column => {
    const column = columns.find((candidate) => candidate.header === header);
    if (!column) throw new FileError(`The mapping names the column ${quoted(header)}, which the file does not have.`);
    return column;
  };
  const fields = KINDS[kind].fields.filter((field) => given[field] !== undefined);
  return Object.fromEntries(fields.map((field) => [field, headersOf(given, field).map(named)]));
}

/** Whole numbers that start low, as they still do once the sheet is sorted or has lost rows. */
export function mayCountRows(ids: string[]): boolean {
  return ids.every((id) => PLAIN_NUMBER.test(id)) && ids.some((id) => Number(id) <= ids.length + 1);
}

/** A "No." that counts the rows moves to another thing when a row is put in above it. */
function isRowNumber({ rows }: Table, { header, index }: Column): boolean {
  if (!NUMBER_HEADER.test(wordsOf(header).join(' '))) return false;
  const cells = rows.flatMap(({ cells, fault }) => (fault ? [] : cells[index] || []));
  const countsUp = cells.every((cell, place) => cell === String(Number(cells[0]) + place));
  return mayCountRows(cells) || (countsUp && cells.length > 1);
}

/** One column that tells the rows apart or, as with a station's USAF and WBAN numbers, two side by side. */
function idColumns(table: Table, columns: Column[]): Column[] {
  const candidates = candidateColumns(columns, 'external_id').filter((column) => !isRowNumber(table, column));
  const complete = candidates.filter((column) => column.filled === 1 && shareOf(column, /\d|^[^a-z]+$/) > 0.9);
  const single =
    candidates.find(
      (column) =>
        fitOf(column, 'external_id') >= PLAIN_FIT &&
        (column.header === 'external_id' || distinctShare(table, column) > 0.6),
    ) ?? complete.find((column) => distinctShare(table, column) === 1);
  if (single) return [single];
  const pairs = complete.flatMap((left) =>
    complete.filter(({ index }) => index === left.index + 1).map((right) => [left, right]),
  );
  return pairs.find((pair) => distinctShare(table, ...pair) === 1) ?? [];
}

/** Completes the given mapping from headers and values. `templateKeys` are the `choiceKey`s of known templates. */
export function chooseColumns(
  table: Table,
  columns: Column[],
  kind: Kind,
  given: Mapping,
  templateKeys: string[],
): ColumnsByField {
  const chosen = givenColumns(columns, kind, given);
  const propose = (field: Field, pick: (free: Column[]) => Column[] | Column | undefined): void => {
    if (chosen[field] || !KINDS[kind].fields.includes(field)) return;
    const taken = Object.values(chosen).flat();
    const picked = [pick(columns.filter((column) => !taken.includes(column))) ?? []].flat();
    if (picked.length > 0) chosen[field] = picked;
  };
  const byHeader = (field: Field, test: (column: Column) => boolean = () => true): void =>
    propose(field, (free) => candidateColumns(free, field).find(test));
  const mostly = (test: RegExp | ((cell: string) => unknown)) => (column: Column) => shareOf(column, test) >= 0.5;
  const isTemplate = (cell: string): boolean => templateKeys.includes(choiceKey(cell));
  const repeats = (column: Column): boolean => distinctShare(table, column) <= 0.5;

  for (const field of ['lapwing_id', 'channels', 'radius_m'] as const)
    byHeader(field, (column) => field !== 'channels' || mostly(/^\[/)(column));
  const [empty, full, capacity] = TANK_FIELDS.map((field) => candidateColumns(columns, field).at(0));
  if ((full && capacity) || [empty, full, capacity].some((column) => column && isTankHeader(column.header)))
    for (const field of TANK_FIELDS) byHeader(field, mostly(/^-?\d/));
  for (const field of ['low_mark', 'high_mark'] as const) byHeader(field, mostly(/^-?\d/));
  if (!table.hasGeometry)
    propose('geometry', (free) =>
      free.find(mostly(/^(SRID=\d+;)?(MULTI)?(POLYGON|LINESTRING)|^\{.*(Polygon|LineString)"/i)),
    );
  // A column of station numbers is often headed "Site". It is not a list of sites to create.
  byHeader(
    'site',
    (column) =>
      column.header === 'site' ||
      (fitOf(column, 'site') >= PLAIN_FIT && mostly(/\p{L}/u)(column)) ||
      (column.filled > 0.5 && repeats(column) && !pairByValues([column])),
  );
  if (chosen.site?.length) for (const field of ['site_lat', 'site_lon'] as const) byHeader(field);

  if (kind === 'areas' ? chosen.radius_m?.length : !table.hasGeometry && !chosen.position?.length) {
    for (const axis of ['lat', 'lon'] as const) propose(axis, (free) => axisByHeader(free, axis));
    if (!chosen.lat && !chosen.lon) propose('position', pairByValues);
    const axes = chosen.lat || chosen.lon || chosen.position?.length ? undefined : axesByValues(columns);
    for (const axis of ['lat', 'lon'] as const) propose(axis, () => axes?.[axis]);
  }

  byHeader('template', (column) => /template/i.test(column.header) || shareOf(column, isTemplate) > 0);
  propose('template', (free) => candidateColumns(free, 'type').find((column) => shareOf(column, isTemplate) > 0));
  byHeader('type', mostly(deviceTypeIn));
  byHeader('kind', mostly(lineKindIn));
  byHeader('use', mostly(siteUseIn));
  byHeader(
    'timezone',
    mostly((cell) => /^[a-z]/i.test(cell) && isTimeZone(cell)),
  );
  byHeader('expected_interval_s', (column) => mostly((cell) => intervalIn(cell, column.header))(column));
  for (const field of ['groups', 'tags'] as const) propose(field, (free) => candidateColumns(free, field));
  for (const field of ['project', 'purpose'] as const) byHeader(field);

  const tellsApart = (column: Column): boolean => column.filled > 0.5 && !repeats(column);
  // Map programs call every placemark the same, or nothing, and keep the real name in an attribute.
  byHeader(
    'name',
    (column) =>
      fitOf(column, 'name') >= PLAIN_FIT &&
      (table.hasGeometry && !chosen.lapwing_id ? tellsApart(column) : column.filled > 0),
  );
  byHeader('name', (column) => tellsApart(column) && mostly(/\p{L}/u)(column));
  const isSize = (column: Column): boolean =>
    mostly(/^area$/i.test(column.header) ? /^[\d.,]+$/ : /^\d+[.,]\d+$/)(column);
  byHeader('name', (column) => fitOf(column, 'name') > 2 && column.filled > 0 && !isSize(column));
  propose('external_id', (free) => idColumns(table, free));
  propose('name', (free) =>
    [...free, ...(kind === 'devices' ? (chosen.site ?? []) : [])].find(
      (column) =>
        !meaningsOf(column.header).has('other') &&
        (!table.hasGeometry || table.rows.length > 2) &&
        column.filled > 0.9 &&
        shareOf(column, (cell) => WORDY.test(cell) && !MACHINE_MADE.test(cell)) > 0.8 &&
        distinctShare(table, column) > 0.8,
    ),
  );
  // An archive with a shapefile for each field.
  propose('name', (free) =>
    free.find((column) => column.header === LAYER_COLUMN && distinctShare(table, column) > 0.8),
  );
  const isProse = (longest: number) => (column: Column) =>
    shareOf(column, (cell) => cell.length <= longest && !/<\w+[ >]/.test(cell)) === 1;
  byHeader(
    'location_label',
    (column) => column.header === 'location_label' || (isProse(120)(column) && mostly(/\p{L}/u)(column)),
  );
  byHeader('notes', (column) => column.header === 'notes' || isProse(2000)(column));
  return chosen;
}

export function mappingOf(chosen: ColumnsByField): Mapping {
  const used = Object.entries(chosen).filter(([, columns]) => columns.length > 0);
  return Object.fromEntries(
    used.map(([field, columns]) => [
      field,
      columns.length === 1 ? columns[0].header : columns.map(({ header }) => header),
    ]),
  );
}
