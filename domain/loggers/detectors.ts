// How a series behaves tells what its header does not: how often it is logged, and whether rain is a running total.
import { median } from 'es-toolkit';

import { DAY, SECOND } from '../time';
import { readDate, type DateOrder, type WrittenTime } from './times';

const STEPS_COMPARED = 25;
const FEWEST_STEPS = 3;
const FEWEST_RISES = 5;
const LONG_RUN = 10;
/** No gauge's bucket holds more, in millimetres or inches. */
const LARGEST_TIP = 1;

export class IntervalDetector {
  private readonly steps: number[] = [];
  private first: WrittenTime | undefined;
  private last: WrittenTime | undefined;

  /** Only the time of day is compared, as the order of the dates is not known yet. */
  add(time: WrittenTime): void {
    if (this.last && this.steps.length < STEPS_COMPARED) {
      const step = Math.abs((time.clock ?? 0) - (this.last.clock ?? 0));
      if (step > 0 || time.date !== this.last.date) this.steps.push(Math.min(step, DAY - step) || DAY);
    }
    this.first ??= time;
    this.last = time;
  }

  isNewestFirst(order: DateOrder): boolean {
    const [first, last] = [this.first, this.last].map((time) =>
      time ? (readDate(time.date, order) ?? NaN) + (time.clock ?? 0) : NaN,
    );
    return last < first;
  }

  usualSeconds(): number | undefined {
    return this.steps.length < FEWEST_STEPS ? undefined : Math.ceil(median(this.steps) / SECOND);
  }
}

export class RunningTotalDetector {
  private rises = 0;
  private falls = 0;
  private holds = 0;
  private last = NaN;
  private lowest = Infinity;
  private highest = 0;

  add(value: number): void {
    if (value > this.last) this.rises++;
    else if (value < this.last) this.falls++;
    else if (value > 0) this.holds++;
    this.last = value;
    if (value > 0) this.lowest = Math.min(this.lowest, value);
    this.highest = Math.max(this.highest, value);
  }

  /** Rain for each interval falls back to zero after a shower. A running total falls only when it is reset. */
  isRunningTotal(isNewestFirst: boolean): boolean {
    const { holds, lowest, highest } = this;
    const [rises, falls] = isNewestFirst ? [this.falls, this.rises] : [this.rises, this.falls];
    const restsBetweenShowers = rises >= FEWEST_RISES && holds > rises && falls * 3 < rises;
    const climbsWithEachTip = rises >= LONG_RUN * Math.max(1, falls);
    // An event logger may write the bucket's size, and nothing else, for each tip.
    const repeatsOneTip = lowest === highest && highest <= LARGEST_TIP;
    const restsThroughDrySpell = falls === 0 && holds >= LONG_RUN && !repeatsOneTip;
    return restsBetweenShowers || climbsWithEachTip || restsThroughDrySpell;
  }
}
