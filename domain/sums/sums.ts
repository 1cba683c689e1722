// Every sum over a period is worked out here, for figures, graphs, legends, reports and `/stats` alike.
import { freshFor } from '../devices/status';
import type { Period } from '../graphs/ranges';
import type { Measure } from '../measures/quantities';
import type { Point } from '../monitor/readings';
import { DAY, HOUR, SECOND } from '../time';
import { followCounter, type CounterChannel, type CounterStep } from './counter';

export const DEGREE = Math.PI / 180;

export type SummedChannel = Measure & CounterChannel;

export interface Totals {
  count: number;
  sum: number;
  min: number;
  max: number;
}

/** The sums of one period. Those of neighbouring periods can be merged. */
export interface Sums extends Totals {
  last: Point | null;
  /** Directions added up as vectors of length 1. */
  east: number;
  north: number;
  /** Of an amount or a counter. Null when no reading speaks for the period, which is not the same as 0. */
  total: number | null;
  /** Each value times the hours for which it stood: a state's hours on, or what a flow adds up to. */
  valueHours: number;
  starts: number;
  /** A counter's rises that were too fast to count. */
  flagged: number;
  gaps: boolean;
}

export function noSums(): Sums {
  return {
    count: 0,
    sum: 0,
    min: Infinity,
    max: -Infinity,
    last: null,
    east: 0,
    north: 0,
    total: null,
    valueHours: 0,
    starts: 0,
    flagged: 0,
    gaps: false,
  };
}

export function addsUp({ kind }: Pick<Measure, 'kind'>): boolean {
  return kind === 'amount' || kind === 'counter';
}

export function isDirection({ quantity }: Pick<Measure, 'quantity'>): boolean {
  return quantity === 'wind_direction';
}

/** A longer silence is a gap. For a daily amount, such as ET, one missing day is. */
function longestStepOf({ kind, expected_interval_s: intervalS }: SummedChannel): number {
  const interval = intervalS * SECOND;
  return kind === 'amount' && interval >= DAY ? 1.5 * interval : freshFor(intervalS);
}

/** The readings that a period's sums depend on: a value carried in from before, and a glitch at either end. */
export function withMargins({ from, to }: Period, channel: Pick<SummedChannel, 'expected_interval_s'>): Period {
  const margin = 2 * freshFor(channel.expected_interval_s);
  return { from: from - margin, to: to + margin };
}

/**
 * Adds readings up into the periods between `edges`. Give it the readings of `withMargins`, in time order and in as
 * many parts as suits, and then finish. Nothing is expected of the channel after `now`.
 */
export class PeriodSums {
  private readonly periods: Sums[];
  private readonly from: number;
  private readonly end: number;
  private readonly fresh: number;
  private readonly longestStep: number;
  private readonly counter?: ReturnType<typeof followCounter>;
  private previous?: Point;
  private cursor = 0;

  constructor(
    private readonly channel: SummedChannel,
    private readonly edges: readonly number[],
    now: number,
  ) {
    this.periods = edges.slice(1).map(noSums);
    this.from = edges[0];
    this.end = Math.min(now, edges[edges.length - 1]);
    this.fresh = freshFor(channel.expected_interval_s);
    this.longestStep = longestStepOf(channel);
    if (channel.kind === 'counter') this.counter = followCounter(channel, (step) => this.addStep(step));
  }

  add(points: Iterable<Point>): this {
    const { kind } = this.channel;
    for (const point of points) {
      this.bridgeTo(point.ts);
      this.addReading(point);
      // An amount belongs to the period that ends at its time: rain stamped at midnight fell the day before.
      if (kind === 'amount') this.addToTotal(point.ts - 1, point.value);
      this.counter?.add(point);
      this.previous = point;
    }
    return this;
  }

  finish(): Sums[] {
    this.bridgeTo(Infinity);
    this.counter?.finish();
    return this.periods;
  }

  /** The index of the period that holds a time within the edges. Times come nearly in order, so it is never far. */
  private indexAt(time: number): number {
    while (time < this.edges[this.cursor]) this.cursor--;
    while (time >= this.edges[this.cursor + 1]) this.cursor++;
    return this.cursor;
  }

  private periodAt(time: number): Sums | undefined {
    return time >= this.from && time < this.edges[this.periods.length] ? this.periods[this.indexAt(time)] : undefined;
  }

  private addReading(point: Point): void {
    const sums = this.periodAt(point.ts);
    if (!sums) return;
    const { value } = point;
    sums.count++;
    sums.sum += value;
    sums.min = Math.min(sums.min, value);
    sums.max = Math.max(sums.max, value);
    sums.last = point;
    if (value !== 0 && this.previous?.value === 0) sums.starts++;
    if (isDirection(this.channel)) {
      sums.east += Math.sin(value * DEGREE);
      sums.north += Math.cos(value * DEGREE);
    }
  }

  private addToTotal(time: number, amount: number): Sums | undefined {
    const sums = this.periodAt(time);
    if (sums) sums.total = (sums.total ?? 0) + amount;
    return sums;
  }

  private addStep({ since, ts, rise, isReset, isTooFast }: CounterStep): void {
    // What a meter counted in a silence that began well before the first period may belong to any earlier day.
    if (since < this.from - this.fresh) return;
    const sums = this.addToTotal(isReset ? ts : ts - 1, isTooFast ? 0 : rise);
    if (!sums) return;
    if (isTooFast) sums.flagged++;
    if (ts - since > this.fresh && rise > 0) sums.gaps = true;
  }

  /** Accounts for the time between the previous reading and the next. */
  private bridgeTo(next: number): void {
    const { previous, edges, periods } = this;
    const from = Math.max(this.from, previous?.ts ?? this.from);
    const to = Math.min(next, this.end);
    if (to - from > this.longestStep) this.markGap(from, to);
    if (!previous) return;

    // A value stands until the next, or until it goes stale.
    const until = Math.min(to, previous.ts + this.fresh);
    if (until <= from) return;
    const value = this.channel.kind === 'state' ? Number(previous.value !== 0) : previous.value;
    for (let index = this.indexAt(from); edges[index] < until; index++) {
      const stood = Math.min(until, edges[index + 1]) - Math.max(from, edges[index]);
      periods[index].valueHours += (value * stood) / HOUR;
    }
  }

  private markGap(from: number, to: number): void {
    // The reading at each end of a silence speaks for one interval of it.
    const interval = this.channel.expected_interval_s * SECOND;
    for (let index = this.indexAt(from + interval); this.edges[index] < to - interval; index++)
      this.periods[index].gaps = true;
  }
}

/** The sums of one period, from the readings of `withMargins`. */
export function sumPeriod(channel: SummedChannel, points: Iterable<Point>, { from, to }: Period, now: number): Sums {
  return new PeriodSums(channel, [from, to], now).add(points).finish()[0];
}

/** `periods` are in time order. */
export function mergeSums(periods: readonly Sums[]): Sums {
  const all = noSums();
  for (const sums of periods) {
    all.count += sums.count;
    all.sum += sums.sum;
    all.min = Math.min(all.min, sums.min);
    all.max = Math.max(all.max, sums.max);
    all.last = sums.last ?? all.last;
    all.east += sums.east;
    all.north += sums.north;
    if (sums.total !== null) all.total = (all.total ?? 0) + sums.total;
    all.valueHours += sums.valueHours;
    all.starts += sums.starts;
    all.flagged += sums.flagged;
    all.gaps ||= sums.gaps;
  }
  return all;
}
