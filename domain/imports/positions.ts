import type { Position } from '../devices/view';
import { parseCoordinate, parsePosition } from '../sites/coordinates';
import { isBlank, quoted, RowFault } from './cells';
import { FIELD_LABELS } from './fields';
import { meaningsOf, wordsOf } from './vocabulary';

export type Axis = keyof Position;

const WKT_POINT = /^(?:SRID=4326;)?POINT ?Z? ?\( ?(\S+) ([^\s)]+)[^)]*\)$/i;
const PLAIN_DECIMAL = /^[+-]?\d+\.\d+$/;
const EXPONENT = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;
const PACKED = /^(\d{2,3})(\d\d)(\d\d(?:\.\d+)?) ?([NSEW])$/i;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const NEGATIVE_HEADER = { lat: /^(s|south|sur|sud|sul)$/, lon: /^(w|west|oeste|ouest)$/ };

export function numberIn(cell: string): number {
  return cell ? Number(cell.replace(',', '.')) : NaN;
}

/** Beyond what people type, programs write exponents, and some agencies 394924N for 39°49'24"N. */
export function coordinateIn(cell: string, axis: Axis): number | null {
  if (PLAIN_DECIMAL.test(cell)) return Math.abs(Number(cell)) <= (axis === 'lat' ? 90 : 180) ? Number(cell) + 0 : null;
  const text = cell.replace(FULL_WIDTH, (character) => character.normalize('NFKC'));
  // An accounting format writes -34.2 as (34.2), but so do people who mean 34.2.
  if (/^\([\d.,]+\)$/.test(text)) return null;
  return parseCoordinate(EXPONENT.test(text) ? numberIn(text).toFixed(30) : text.replace(PACKED, '$1 $2 $3 $4'), axis);
}

/** True for a header such as "Longitude (°W)", under which 97.1 means -97.1. */
export function countsBackwards(header: string, axis: Axis): boolean {
  const words = wordsOf(header);
  return (
    words.some((word) => NEGATIVE_HEADER[axis].test(word)) &&
    !words.some((word) => /^(n|e|m|north|east|neg\w*)$/.test(word))
  );
}

export function putsLongitudeFirst(header: string): boolean {
  const axes = [...meaningsOf(header)].filter((meaning) => ['lat', 'lon', 'x', 'y'].includes(meaning));
  return axes.length === 2 && (axes[0] === 'lon' || axes[0] === 'x');
}

/** Both coordinates from one cell: a pair, a WKT point, or a GeoJSON pair in brackets. */
export function pairIn(cell: string, longitudeFirst: boolean): Position | null {
  const bracketed = /^\[(\S+), ?(\S+)\]$/.exec(cell);
  const [, x, y] =
    WKT_POINT.exec(cell) ??
    bracketed ??
    (longitudeFirst ? /^\(?([\d.+-]+)[,; ]+([\d.+-]+)\)?$/.exec(cell) : null) ??
    [];
  if (!x) return longitudeFirst && !/[NS]/i.test(cell) ? null : parsePosition(cell);
  const [lat, lon] = [coordinateIn(y, 'lat'), coordinateIn(x, 'lon')];
  return lat === null || lon === null ? null : { lat, lon };
}

function coordinateFault(cell: string, axis: Axis): RowFault {
  if (isBlank(cell)) return new RowFault(`${FIELD_LABELS[axis]} is missing`);
  return new RowFault(
    `${FIELD_LABELS[axis]} ${quoted(cell)} ${Number.isNaN(numberIn(cell)) ? 'cannot be read' : 'is out of range'}`,
  );
}

/** Undefined when both cells are blank. */
export function positionIn(latCell: string, lonCell: string): Position | undefined {
  if (isBlank(latCell) && isBlank(lonCell)) return undefined;
  const [lat, lon] = [coordinateIn(latCell, 'lat'), coordinateIn(lonCell, 'lon')];
  if (lat === null) throw coordinateFault(latCell, 'lat');
  if (lon === null) throw coordinateFault(lonCell, 'lon');
  return { lat, lon };
}
