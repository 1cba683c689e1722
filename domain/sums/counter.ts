import { clamp } from 'es-toolkit';

import { convertValue, type Dimension } from '../measures/units';
import type { Point } from '../monitor/readings';
import { HOUR, MINUTE, SECOND } from '../time';

/** A counter that falls by less than this share has wobbled or run backwards a little; it has not been reset. */
const WOBBLE = 0.1;
/** A fall or a spike is a glitch if the count is back at its old level within this many readings. */
const GLITCH_READINGS = 2;

const USUAL_LIMITS: { dimension: Dimension; perHour: number; unit: string }[] = [
  { dimension: 'length', perHour: 500, unit: 'mm' },
  { dimension: 'volume', perHour: 5000, unit: 'm³' },
  { dimension: 'energy', perHour: 20_000, unit: 'kWh' },
];

export interface CounterChannel {
  unit: string;
  expected_interval_s: number;
  max_rise_per_hour?: number | null;
}

/** What a counter did between two readings. */
export interface CounterStep {
  since: number;
  ts: number;
  rise: number;
  isReset: boolean;
  /** The rise is faster than the channel's limit, and so must not be counted. */
  isTooFast: boolean;
}

/** The fastest rise in an hour that counts unless the channel says otherwise. Null for a unit that is not known. */
export function usualRiseLimit(unit: string): number | null {
  const limits = USUAL_LIMITS.map((limit) => convertValue(limit.perHour, limit.dimension, limit.unit, unit));
  return limits.find((limit) => limit !== null) ?? null;
}

/** Whether `later` carries on from `level` as if the jump to `value` had not happened. */
function undoesJump(level: number, value: number, later: number): boolean {
  if (later < level) return false;
  if (value < level) return true;
  const growth = later - level;
  // A daily total that goes 0, 12, 3 has not come back to 0: it has been reset.
  return growth < value - later && growth <= Math.max(Math.abs(level), WOBBLE * (value - level));
}

/** Follows a running total through glitches, resets and new meters. Give it readings in time order, then finish. */
export function followCounter(
  channel: CounterChannel,
  onStep: (step: CounterStep) => void,
): { add(point: Point): void; finish(): void } {
  const limit = channel.max_rise_per_hour ?? usualRiseLimit(channel.unit) ?? Infinity;
  // One tip of a rain bucket within a second, or messages that arrive in a bunch, are not a fast rise.
  const shortestStep = clamp(channel.expected_interval_s * SECOND, MINUTE, 15 * MINUTE);
  const waiting: Point[] = [];
  let level: Point | undefined;

  function judge({ ts, value }: Point, { ts: since, value: old }: Point): void {
    const most = (limit * Math.max(ts - since, shortestStep)) / HOUR;
    const isGlitch = value !== old && waiting.some((later) => undoesJump(old, value, later.value));
    if (isGlitch) return onStep({ since, ts, rise: 0, isReset: false, isTooFast: value - old > most });

    const isReset = value < old - Math.abs(old) * WOBBLE;
    const isWobble = !isReset && value < old && old - value <= most;
    const rise = Math.max(0, isReset ? value : value - old);
    level = { ts, value: isWobble ? old : value };
    onStep({ since, ts, rise, isReset, isTooFast: rise > most });
  }

  function judgeOldest(): void {
    const point = waiting.shift();
    if (point && level) judge(point, level);
    else level = point;
  }

  return {
    add(point) {
      waiting.push(point);
      if (waiting.length > GLITCH_READINGS) judgeOldest();
    },
    finish() {
      while (waiting.length > 0) judgeOldest();
    },
  };
}
