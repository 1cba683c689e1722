// The rules of docs/alerts.md written the slow and obvious way: it keeps every reading and looks back each time.
import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

export const INTERVAL_S = 600;
const FRESH = 3 * INTERVAL_S * SECOND;

/** Coarse steps, so that ties with durations, staleness and other readings are common. */
const minutes = (...choices: number[]) => fc.constantFrom(...choices.map((count) => count * MINUTE));

export const anyRule = fc.oneof(
  ...[
    { condition: fc.constantFrom('above', 'below'), threshold: fc.constant(20) },
    { condition: fc.constant('rate_change'), threshold: fc.constantFrom(-2, -1, 0, 1) },
  ].map((test) =>
    fc.record({ ...test, duration_s: fc.constantFrom(0, 300, 1200, 1800, 3600) }, { noNullPrototype: true }),
  ),
);

/** How long until the next message, and whether the server is down meanwhile. */
export const anyPause = fc.record({
  wait: minutes(0, 5, 5, 10, 10, 10, 20, 30, 35, 70, 26 * 60, 50 * 60),
  down: fc.integer({ min: 0, max: 7 }).map((roll) => roll === 7),
});

export const anyBatch = fc.array(
  fc.record({
    age: minutes(0, 0, 0, 5, 10, 15, 30, 45, 90, -5, 24 * 60, 24 * 60 + 5, 25 * 60),
    value: fc.integer({ min: 17, max: 23 }),
  }),
  { maxLength: 5 },
);

interface ModelAlert {
  opened_at: number;
  resolved_at: number | null;
}

const openOf = (alerts: ModelAlert[]) => alerts.find((alert) => alert.resolved_at === null);

/** A device with one critical rule on its channel, and an offline rule. */
export class AlertModel {
  readonly alerts: ModelAlert[] = [];
  readonly silences: ModelAlert[] = [];
  private stored = [];
  /** Each reading that was the newest when it came. `breach` is undefined for one that came as history. */
  private readonly newest = [];
  private lastSeen: number | undefined;

  constructor(
    private readonly rule,
    public startedAt: number,
  ) {}

  passTime(now: number) {
    this.openIfDue(now);
    const offlineAt = this.lastSeen + FRESH + 1;
    if (now >= offlineAt && now >= this.startedAt + INTERVAL_S * SECOND && !openOf(this.silences))
      this.silences.push({ opened_at: offlineAt, resolved_at: null });
  }

  receive(batch: { ts: number; value: number }[], now: number) {
    this.lastSeen = now;
    if (openOf(this.silences)) openOf(this.silences).resolved_at = now;
    for (const reading of batch) if (!this.stored.some(({ ts }) => ts === reading.ts)) this.stored.push(reading);
    this.stored.sort((a, b) => a.ts - b.ts);
    for (const reading of this.stored) if (!(reading.ts <= this.newest.at(-1)?.ts)) this.judge(reading, now);
    this.passTime(now);
  }

  status(now: number) {
    if (!(now - this.lastSeen <= FRESH)) return 'offline';
    return openOf(this.alerts) ? 'alarm' : 'ok';
  }

  private judge({ ts, value }, now: number) {
    if (now - ts > DAY) return void this.newest.push({ ts });
    this.openIfDue(ts - 1);
    const breach = this.isBreach(ts, value);
    this.newest.push({ ts, breach });
    this.openIfDue(ts);
    const open = openOf(this.alerts);
    if (open && !breach && ts >= this.runDueAt()) open.resolved_at = Math.max(ts, open.opened_at);
  }

  private isBreach(ts: number, value: number) {
    const { condition, threshold } = this.rule;
    if (condition !== 'rate_change') return condition === 'above' ? value > threshold : value < threshold;
    const base = this.stored.findLast((earlier) => earlier.ts <= ts - HOUR) ?? this.stored[0];
    // Multiplied out, so that the comparison is in whole numbers.
    const [change, allowed] = [(value - base.value) * HOUR, threshold * Math.max(HOUR, ts - base.ts)];
    return threshold < 0 ? change < allowed : change > allowed;
  }

  /** When the unbroken run of like readings that ends with the newest will have lasted for the duration. */
  private runDueAt() {
    const start = this.newest.findLast(
      ({ ts, breach }, index, all) => all[index - 1]?.breach !== breach || ts - all[index - 1].ts > FRESH,
    );
    return start.ts + this.rule.duration_s * SECOND;
  }

  private openIfDue(time: number) {
    const last = this.newest.at(-1);
    if (last?.breach && !openOf(this.alerts) && this.runDueAt() <= Math.min(time, last.ts + FRESH))
      this.alerts.push({ opened_at: this.runDueAt(), resolved_at: null });
  }
}
