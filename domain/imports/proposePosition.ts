import { orderBy } from 'es-toolkit';

import { fitOf, candidateColumns, shareOf, type Column } from './columns';
import { PLAIN_FIT } from './headers';
import { coordinateIn, pairIn, putsLongitudeFirst, type Axis } from './positions';
import { wordsOf } from './vocabulary';

const LETTERS = { lat: /^[NS]$/i, lon: /^[EW]$/i };
const FINE_ANGLE = /[.,]\d{3}|\d ?[°ºNSEW]|^[NSEW] ?\d+[.,° ]/;

const TWO_FINE_ANGLES = /\d[.,°]\s?\d.*[\s,;/NS].*\d[.,°]\s?\d|\d ?[NS][\s,;/]*\d.*[EW]|POINT/i;

export function readableShare(column: Column, axis: Axis): number {
  return shareOf(column, (cell) => coordinateIn(cell, axis) !== null);
}

/** The column with those after it that hold its minutes, seconds or compass letter. */
function withParts(columns: Column[], degrees: Column, axis: Axis): Column[] {
  const parts = [degrees];
  const take = (test: (next: Column) => boolean): void => {
    const next = columns.find(({ index }) => index === degrees.index + parts.length);
    if (next && test(next)) parts.push(next);
  };
  if (shareOf(degrees, /^[+-]?\d+$/) > 0.9) {
    for (const part of [/^(lat|long?)?(m|min|minut\w+)$/, /^(lat|long?)?(s|se[ckg]|se[ckg][ou]nd\w*)$/]) {
      take(
        (next) =>
          wordsOf(next.header).some((word) => part.test(word)) &&
          (fitOf(next, axis) > 0 || wordsOf(next.header).length === 1),
      );
    }
  }
  take(
    (next) =>
      shareOf(next, LETTERS[axis]) === 1 && (fitOf(next, axis) > 0 || /^(n.?s|e.?w|hem|dir|column)/i.test(next.header)),
  );
  return parts;
}

/** Of several columns for one axis, the one that holds degrees, and most precisely. */
export function axisByHeader(columns: Column[], axis: Axis): Column[] {
  const candidates = candidateColumns(columns, axis).filter(
    (column) => fitOf(column, axis) >= PLAIN_FIT || shareOf(column, /\d[.,]\d|\d{5}/) > 0.5,
  );
  const [best] = orderBy(
    candidates.map((column) => ({ column, parts: withParts(columns, column, axis) })),
    [
      ({ column }) => readableShare(column, axis) > 0.5,
      ({ parts }) => parts.length > 1 || shareOf(parts[0], /\d\D+\d|\d[NSEW]/) > 0.3,
      ({ column }) => /wgs|4326/i.test(column.header),
      ({ column }) => Math.round(column.filled * 4),
      ({ parts }) => parts.length,
    ],
    ['desc'],
  );
  return best?.parts ?? [];
}

export function pairByValues(columns: Column[]): Column | undefined {
  return columns.find(
    (column) =>
      shareOf(column, (cell) => TWO_FINE_ANGLES.test(cell.slice(0, 100))) > 0.5 &&
      shareOf(column, (cell) => pairIn(cell, putsLongitudeFirst(column.header))) > 0.5,
  );
}

/** Under unknown headers: two columns of angles, when only one of them can be the latitude. */
export function axesByValues(columns: Column[]): Record<Axis, Column> | undefined {
  const angles = columns.filter((column) => shareOf(column, FINE_ANGLE) > 0.5);
  const lats = angles.filter((column) => readableShare(column, 'lat') > 0.95);
  const lons = angles.filter((column) => readableShare(column, 'lon') > 0.95 && !lats.includes(column));
  return lats.length === 1 && lons.length === 1 ? { lat: lats[0], lon: lons[0] } : undefined;
}
