import { LOW_DATA_SPACING_MS, type Hello } from '@/domain/live/protocol';
import { SECOND } from '@/domain/time';

/** About 2,000 a second. Beyond what a phone can take in, values wait their turn and only the newest is sent. */
const MOST_IN_A_MESSAGE = 200;
/** A value among fifty deflates to a fifth of one alone, so the busier an estate is, the longer its values gather. */
const GATHERING_PER_VALUE = SECOND / 2;
const LONGEST_GATHERING = 5 * SECOND;

export type Pace = 'immediate' | 'gathered' | 'low_data';

export function paceOf(hello: Hello): Pace {
  if (hello.low_data) return 'low_data';
  return hello.compact ? 'gathered' : 'immediate';
}

/** The devices that have new values, and no new status, which have not been sent yet. */
export class RoutineValues {
  readonly waiting = new Set<string>();
  private dueAt: number;

  constructor(private readonly pace: Pace) {
    this.dueAt = performance.now() + this.pauseAfter(0);
  }

  /** Those that have waited longest come first. */
  takeDue(): string[] {
    const most = this.pace === 'low_data' ? Infinity : MOST_IN_A_MESSAGE;
    if (this.waiting.size < most && performance.now() < this.dueAt) return [];
    const due: string[] = [];
    for (const id of this.waiting) {
      if (due.length === most) break;
      this.waiting.delete(id);
      due.push(id);
    }
    this.dueAt = performance.now() + this.pauseAfter(due.length);
    return due;
  }

  private pauseAfter(sentCount: number): number {
    if (this.pace === 'low_data') return LOW_DATA_SPACING_MS;
    return this.pace === 'gathered' ? Math.min(sentCount * GATHERING_PER_VALUE, LONGEST_GATHERING) : 0;
  }
}
