import type { Point, Reading } from '@/domain/monitor/readings';

/** From `from`, included, to `to`, excluded. */
export interface TimeRange {
  from: number;
  to: number;
}

/** A channel's readings in time order, one for a time. Never changed in place. */
export interface Columns {
  times: number[];
  values: number[];
}

export const NO_READINGS: Columns = { times: [], values: [] };

export function toColumns(points: Point[]): Columns {
  return { times: points.map(({ ts }) => ts), values: points.map(({ value }) => value) };
}

export function toPoints({ times, values }: Columns): Point[] {
  return times.map((ts, row) => ({ ts, value: values[row] }));
}

export function sliceRows({ times, values }: Columns, start: number, end?: number): Columns {
  return { times: times.slice(start, end), values: values.slice(start, end) };
}

/** How many of the ascending times are earlier than `time`. */
export function countBefore(times: number[], time: number): number {
  let low = 0;
  for (let high = times.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (times[middle] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function includes(times: number[], time: number): boolean {
  return times.at(countBefore(times, time)) === time;
}

export function within(columns: Columns, { from, to }: TimeRange): Columns {
  const [start, end] = [countBefore(columns.times, from), countBefore(columns.times, to)];
  return end - start === columns.times.length ? columns : sliceRows(columns, start, end);
}

/** Each part is later than the one before. */
export function join(parts: Columns[]): Columns {
  if (parts.length === 1) return parts[0];
  return {
    times: NO_READINGS.times.concat(...parts.map(({ times }) => times)),
    values: NO_READINGS.values.concat(...parts.map(({ values }) => values)),
  };
}

export function outside(columns: Columns, { from, to }: TimeRange): Columns {
  return join([within(columns, { from: -Infinity, to: from }), within(columns, { from: to, to: Infinity })]);
}

/** Where both have a reading at one time, that of `winner` is kept. */
export function merge(winner: Columns, other: Columns): Columns {
  if (other.times.length === 0) return winner;
  let next = countBefore(winner.times, other.times[0]);
  const { times, values } = sliceRows(winner, 0, next);
  other.times.forEach((time, row) => {
    for (; next < winner.times.length && winner.times[next] <= time; next++) {
      times.push(winner.times[next]);
      values.push(winner.values[next]);
    }
    if (times.at(-1) === time) return;
    times.push(time);
    values.push(other.values[row]);
  });
  return next === winner.times.length ? { times, values } : join([{ times, values }, sliceRows(winner, next)]);
}

export function without({ times, values }: Columns, unwanted: number[]): Columns {
  const isKept = times.map((time) => !includes(unwanted, time));
  return { times: times.filter((_time, row) => isKept[row]), values: values.filter((_value, row) => isKept[row]) };
}

export function byTime(a: Point, b: Point): number {
  return a.ts - b.ts;
}

/** Sorts readings into their channels' slots. Of several at one time, the first is kept. */
export function byChannel(readings: Reading[]): Map<number, Columns> {
  const channels = new Map<number, Columns>();
  for (const { slot, ts, value } of readings.toSorted(byTime)) {
    const columns = channels.get(slot);
    if (!columns) channels.set(slot, { times: [ts], values: [value] });
    else if (columns.times[columns.times.length - 1] !== ts) {
      columns.times.push(ts);
      columns.values.push(value);
    }
  }
  return channels;
}
