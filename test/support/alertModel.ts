// The rules of docs/using/alerts.md written the slow and obvious way: it keeps every reading and looks back each time.
import { groupBy, memoize } from 'es-toolkit';
import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

export const INTERVAL_S = 600;
const FRESH = 3 * INTERVAL_S * SECOND;
/** That of the site which `addDevice` makes. */
export const SITE_ZONE = 'Australia/Melbourne';
/** Two days before the month ends there, and six before the clocks go back. */
export const MODEL_START = Date.parse('2026-03-29T13:00:00Z');

/** Coarse steps, so that ties with durations, staleness and other readings are common. */
const minutes = (...choices: number[]) => fc.constantFrom(...choices.map((count) => count * MINUTE));

const anyTest = fc.constantFrom(
  ...[null, null, 19, 18].map((level) => ({ condition: 'above', threshold: 20, clear_threshold: level })),
  ...[null, null, 20, 22].map((level) => ({ condition: 'below', threshold: 20, clear_threshold: level })),
  ...[-2, -1, 0, 1].map((threshold) => ({ condition: 'rate_change', threshold, clear_threshold: null })),
  ...[-2, 1].map((threshold) => ({ condition: 'rate_change', threshold, clear_threshold: 0 })),
);

/** A rule on slot 0, perhaps only while slot 1 holds. */
export const anyRule = fc
  .tuple(
    anyTest,
    fc.constantFrom(0, 300, 1200, 1800, 3600),
    fc.constantFrom(undefined, undefined, { slot: 1, condition: 'above', threshold: 18 }),
    fc.constantFrom(
      ...Array(4).fill(undefined),
      { hours: { from: 22, to: 2 } },
      { hours: { from: 1, to: 12 } },
      { months: [4], hours: { from: 3, to: 0 } },
      { months: [3, 12] },
    ),
  )
  .map(([test, duration_s, only_while, schedule]) => ({ ...test, duration_s, only_while, schedule }));

/** How long until the next message, and whether the server is down meanwhile. */
export const anyPause = fc.record({
  wait: minutes(0, 5, 5, 10, 10, 10, 20, 30, 35, 70, 26 * 60, 50 * 60),
  down: fc.integer({ min: 0, max: 7 }).map((roll) => roll === 7),
});

export const anyBatch = fc.array(
  fc.record({
    slot: fc.constantFrom(0, 0, 0, 1, 1),
    age: minutes(0, 0, 0, 5, 10, 15, 30, 45, 90, -5, 24 * 60, 24 * 60 + 5, 25 * 60),
    value: fc.integer({ min: 17, max: 23 }),
  }),
  { maxLength: 8 },
);

interface ModelAlert {
  started_at: number;
  opened_at: number;
  resolved_at: number | null;
}

const openOf = (alerts: ModelAlert[]) => alerts.find((alert) => alert.resolved_at === null);

const siteFormat = new Intl.DateTimeFormat('en', {
  timeZone: SITE_ZONE,
  month: 'numeric',
  hour: 'numeric',
  hourCycle: 'h23',
});
const siteClock = memoize((time: number) =>
  Object.fromEntries(siteFormat.formatToParts(time).map(({ type, value }) => [type, Number(value)])),
);

/** The first moment from `from` to `to` that lies within the schedule. */
function firstWithin(schedule, from: number, to: number) {
  for (let time = from; time <= to; time = (Math.floor(time / HOUR) + 1) * HOUR) {
    const { month, hour } = siteClock(time);
    const { months = [month], hours } = schedule ?? {};
    const afterStart = (each: number) => (each - hours.from + 24) % 24;
    if (months.includes(month) && (!hours || afterStart(hour) < afterStart(hours.to))) return time;
  }
  return undefined;
}

/** When the unbroken run of like readings that ends with the newest began. None runs across history. */
function runStart(judged) {
  return judged.findLast(
    ({ ts, verdict, isHistory }, index) =>
      isHistory || judged[index - 1]?.verdict !== verdict || ts - judged[index - 1].ts > FRESH,
  ).ts;
}

/** A device with one critical rule on its first channel, and an offline rule with the same schedule. */
export class AlertModel {
  readonly alerts: ModelAlert[] = [];
  readonly silences: ModelAlert[] = [];
  private stored = [];
  /** By slot, each reading that was the newest when it came, with what it showed. */
  private readonly judged = [[], []];
  private lastSeen: number | undefined;

  constructor(
    private readonly rule,
    public startedAt: number,
  ) {}

  passTime(now: number) {
    this.openIfDue(now);
    if (this.lastSeen === undefined || openOf(this.silences)) return;
    const { schedule } = this.rule;
    const offlineAt = this.lastSeen + FRESH + 1;
    if (firstWithin(schedule, Math.max(offlineAt, this.startedAt + INTERVAL_S * SECOND), now) === undefined) return;
    this.silences.push({
      started_at: this.lastSeen,
      opened_at: firstWithin(schedule, offlineAt, now),
      resolved_at: null,
    });
  }

  receive(batch: { slot: number; ts: number; value: number }[], now: number) {
    this.lastSeen = now;
    if (openOf(this.silences)) openOf(this.silences).resolved_at = now;
    for (const reading of batch)
      if (!this.stored.some(({ slot, ts }) => slot === reading.slot && ts === reading.ts)) this.stored.push(reading);
    this.stored.sort((a, b) => a.ts - b.ts);
    const newest = this.stored.filter(({ slot, ts }) => !(ts <= this.judged[slot].at(-1)?.ts));
    for (const together of Object.values(groupBy(newest, ({ ts }) => ts))) this.judge(together, now);
    this.passTime(now);
  }

  status(now: number) {
    if (!(now - this.lastSeen <= FRESH)) return 'offline';
    return openOf(this.alerts) ? 'alarm' : 'ok';
  }

  private judge(together, now: number) {
    const [{ ts }] = together;
    const isHistory = now - ts > DAY;
    if (!isHistory) this.openIfDue(ts - 1);
    for (const reading of together)
      this.judged[reading.slot].push({
        ts,
        isHistory,
        verdict: isHistory && reading.slot === 0 ? 'history' : this.verdictOn(reading),
      });
    this.openIfDue(ts);
    const [open, last] = [openOf(this.alerts), this.judged[0].at(-1)];
    if (open && last.verdict === 'clear' && last.ts >= runStart(this.judged[0]) + this.rule.duration_s * SECOND)
      open.resolved_at = Math.max(last.ts, open.opened_at);
  }

  private verdictOn({ slot, ts, value }) {
    const { condition, threshold, clear_threshold: clearsAt, only_while: onlyWhile } = this.rule;
    if (slot === 1) return value > onlyWhile.threshold ? 'holds' : 'fails';
    const own = this.stored.filter((reading) => reading.slot === 0);
    const base = own.findLast((earlier) => earlier.ts <= ts - HOUR) ?? own[0];
    // A rate is multiplied out, so that the comparison is in whole numbers.
    const over = (level: number) =>
      condition === 'rate_change' ? (value - base.value) * HOUR - level * Math.max(HOUR, ts - base.ts) : value - level;
    const isPast = (level: number) => (condition === 'below' || threshold < 0 ? over(level) < 0 : over(level) > 0);
    if (isPast(threshold)) return 'breach';
    return isPast(clearsAt ?? threshold) ? 'margin' : 'clear';
  }

  private openIfDue(time: number) {
    const channels = this.judged.slice(0, this.rule.only_while ? 2 : 1);
    if (openOf(this.alerts) || !channels.every((judged) => ['breach', 'holds'].includes(judged.at(-1)?.verdict)))
      return;
    const start = Math.max(...channels.map(runStart));
    const end = Math.min(time, ...channels.map((judged) => judged.at(-1).ts + FRESH));
    const from = Math.max(start + this.rule.duration_s * SECOND, channels[0].at(-1).ts);
    const openedAt = firstWithin(this.rule.schedule, from, end);
    if (openedAt !== undefined) this.alerts.push({ started_at: start, opened_at: openedAt, resolved_at: null });
  }
}

/** A generated batch as it is sent now. The second channel reports only where the rule looks at it. */
export function readingsOf(batch, rule, now: number) {
  return batch
    .filter(({ slot }) => slot === 0 || rule.only_while)
    .map(({ slot, age, value }) => ({ slot, ts: now - age, value }));
}
