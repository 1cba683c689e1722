import { range, sumBy, uniqBy } from 'es-toolkit';

import { DAY, HOUR, QUARTER_HOUR } from '../time';
import { readDate, type DateOrder, type WrittenTime } from './times';
import { instantsOf, offsetText, standardOffset } from './zones';

/** Rows this close on either side of midnight are taken to lie on days that follow each other. */
const LONGEST_NIGHT_STEP = 6 * HOUR;
/** Clocks change before four in the morning. */
const NIGHT_QUARTERS = 16;

/** One way to read a file's dates, with the midnights of its first and last day. */
export interface DateReading {
  order: DateOrder;
  first: number;
  last: number;
}

function withHighest<Item>(items: Item[], score: (item: Item) => number): Item[] {
  const scores = items.map(score);
  return items.filter((_item, index) => scores[index] === Math.max(...scores));
}

/** Gathers a file's dates, to tell in which order they are written. */
export class Calendar {
  /** For each date, a bit for each quarter of an hour of the night that has a row. */
  private readonly nights = new Map<string, number>();
  private readonly acrossMidnight = new Map<string, string>();
  private previous: WrittenTime | undefined;

  get size(): number {
    return this.nights.size;
  }

  add(time: WrittenTime): void {
    const { date, clock = NaN } = time;
    const { date: dateBefore, clock: clockBefore = NaN } = this.previous ?? { date: '' };
    this.previous = time;
    const quarter = Math.floor(clock / QUARTER_HOUR);
    const bit = quarter < NIGHT_QUARTERS ? 1 << quarter : 0;
    if (bit || date !== dateBefore) this.nights.set(date, (this.nights.get(date) ?? 0) | bit);
    if (date !== dateBefore && DAY - Math.abs(clock - clockBefore) <= LONGEST_NIGHT_STEP)
      this.acrossMidnight.set(dateBefore, date);
  }

  /** The orders that give the most real dates that are past, and then the most unbroken nights. Several leave it open. */
  likelyReadings(now: number): DateReading[] {
    const readings = (['ymd', 'dmy', 'mdy'] as const).map((order) => ({
      order,
      days: [...this.nights.keys()].flatMap((date) => readDate(date, order) ?? []),
    }));
    const real = withHighest(readings, ({ days }) => days.length);
    const past = withHighest(real, ({ days }) => days.filter((day) => day < now + DAY).length);
    const unbroken = withHighest(past, ({ order }) =>
      sumBy([...this.acrossMidnight], ([before, after]) =>
        Number(Math.abs((readDate(after, order) ?? NaN) - (readDate(before, order) ?? NaN)) === DAY),
      ),
    );
    return uniqBy(unbroken, ({ days }) => days.join()).map(({ order, days }) => {
      const sorted = [...days].sort((a, b) => a - b);
      return { order, first: sorted[0] ?? 0, last: sorted.at(-1) ?? 0 };
    });
  }

  /** The times of night, to the quarter of an hour, that have a row and another an hour later. */
  nightTimes(order: DateOrder): number[] {
    return [...this.nights].flatMap(([date, bits]) => {
      const midnight = readDate(date, order);
      if (midnight === undefined) return [];
      const quarters = range(NIGHT_QUARTERS).filter((quarter) => (bits >> quarter) & (bits >> (quarter + 4)) & 1);
      return quarters.map((quarter) => midnight + quarter * QUARTER_HOUR);
    });
  }
}

/** A logger that wrote rows all through the hour that its zone skips in spring keeps standard time: this offset. */
export function yearRoundOffset(nightTimes: number[], zone: string): string | undefined {
  const skipped = nightTimes.find((wallClock) => instantsOf(wallClock, zone).length === 0);
  return skipped === undefined ? undefined : offsetText(standardOffset(zone, skipped));
}
