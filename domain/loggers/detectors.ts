// How a series behaves tells what its header does not: how often it is logged, and whether rain is a running total.
import { median } from 'es-toolkit';

import { DAY, SECOND } from '../time';
import type { WrittenTime } from './times';

const STEPS_COMPARED = 25;
const FEWEST_STEPS = 3;
const FEWEST_RISES = 5;

export class IntervalDetector {
  private readonly steps: number[] = [];
  private last: WrittenTime | undefined;

  /** Only the time of day is compared, as the order of the dates is not known yet. */
  add(time: WrittenTime): void {
    if (this.last && this.steps.length < STEPS_COMPARED) {
      const step = Math.abs((time.clock ?? 0) - (this.last.clock ?? 0));
      if (step > 0 || time.date !== this.last.date) this.steps.push(Math.min(step, DAY - step) || DAY);
    }
    this.last = time;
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

  add(value: number): void {
    if (value > this.last) this.rises++;
    else if (value < this.last) this.falls++;
    else if (value > 0) this.holds++;
    this.last = value;
  }

  /** Rain for each interval falls back to zero after a shower. A running total stays where it is. */
  isRunningTotal(): boolean {
    return this.rises >= FEWEST_RISES && this.holds > this.rises && this.falls * 3 < this.rises;
  }
}
