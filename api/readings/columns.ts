// Loops here are plain: the callbacks of a typed array box each number, which makes them several times slower.
import { sumBy, uniqBy } from 'es-toolkit';

import type { Point, Reading } from '@/domain/monitor/readings';
import type { Columns } from '@/domain/readings/columns';

/** From `from`, included, to `to`, excluded. */
export interface TimeRange {
  from: number;
  to: number;
}

export const ALL_TIME: TimeRange = { from: 0, to: Number.MAX_SAFE_INTEGER };

export type { Columns };

export function newColumns(length: number): Columns {
  return { times: new Float64Array(length), values: new Float64Array(length) };
}

export const NO_READINGS = newColumns(0);

export function byTime(a: Point, b: Point): number {
  return a.ts - b.ts;
}

/** Takes points in any order. Of several at one time, the first is kept. */
export function toColumns(points: Point[]): Columns {
  const isOrdered = points.every(({ ts }, row) => row === 0 || points[row - 1].ts < ts);
  const ordered = isOrdered ? points : uniqBy(points, ({ ts }) => ts).sort(byTime);
  const { times, values } = newColumns(ordered.length);
  for (let row = 0; row < ordered.length; row++) {
    times[row] = ordered[row].ts;
    values[row] = ordered[row].value;
  }
  return { times, values };
}

export function toPoints({ times, values }: Columns): Point[] {
  const points = new Array<Point>(times.length);
  for (let row = 0; row < times.length; row++) points[row] = { ts: times[row], value: values[row] };
  return points;
}

/** A device's readings, by their channels' slots. */
export function byChannel(readings: Reading[]): [number, Columns][] {
  const bySlot: Reading[][] = [];
  for (const reading of readings) {
    bySlot[reading.slot] ??= [];
    bySlot[reading.slot].push(reading);
  }
  return Object.values(bySlot).map((own) => [own[0].slot, toColumns(own)]);
}

export function sliceRows({ times, values }: Columns, start: number, end?: number): Columns {
  return { times: times.subarray(start, end), values: values.subarray(start, end) };
}

/** How many of the ascending times are earlier than `time`. */
export function countBefore(times: Float64Array, time: number): number {
  let low = 0;
  for (let high = times.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function includes(times: Float64Array, time: number): boolean {
  return times[countBefore(times, time)] === time;
}

export function within(columns: Columns, { from, to }: TimeRange): Columns {
  return sliceRows(columns, countBefore(columns.times, from), countBefore(columns.times, to));
}

/** Each part is later than the one before. */
export function join(parts: Columns[]): Columns {
  if (parts.length === 1) return parts[0];
  const joined = newColumns(sumBy(parts, ({ times }) => times.length));
  let row = 0;
  for (const { times, values } of parts) {
    joined.times.set(times, row);
    joined.values.set(values, row);
    row += times.length;
  }
  return joined;
}

export function outside(columns: Columns, { from, to }: TimeRange): Columns {
  return join([within(columns, { from: -Infinity, to: from }), within(columns, { from: to, to: Infinity })]);
}

/** Where both have a reading at one time, that of `winner` is kept. With nothing to add, it is itself the result. */
export function merge(winner: Columns, other: Columns): Columns {
  if (other.times.length === 0) return winner;
  const { times, values } = newColumns(winner.times.length + other.times.length);
  let count = 0;
  function take(source: Columns, row: number): void {
    times[count] = source.times[row];
    values[count] = source.values[row];
    count++;
  }
  let next = 0;
  for (let row = 0; row < other.times.length; row++) {
    for (; next < winner.times.length && winner.times[next] <= other.times[row]; next++) take(winner, next);
    if (count === 0 || times[count - 1] !== other.times[row]) take(other, row);
  }
  for (; next < winner.times.length; next++) take(winner, next);
  return sliceRows({ times, values }, 0, count);
}

export function without(columns: Columns, unwanted: Float64Array): Columns {
  const { times, values } = newColumns(columns.times.length);
  let count = 0;
  for (let row = 0; row < times.length; row++) {
    if (includes(unwanted, columns.times[row])) continue;
    times[count] = columns.times[row];
    values[count] = columns.values[row];
    count++;
  }
  return sliceRows({ times, values }, 0, count);
}
