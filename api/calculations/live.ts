// The stage of ingest that corrects readings and works out what is calculated from them.
import { withoutDuplicates } from '@/api/fleet/monitor/history';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { correctReadings } from '@/api/readings/corrections';
import { byTime } from '@/api/readings/read';
import { isFailure } from '@/domain/calculations/flags';
import { END_OF_TIME, isStopped, type BoundCalculation } from '@/domain/calculations/plan';
import type { Result } from '@/domain/calculations/series';
import type { Reading } from '@/domain/monitor/readings';
import { setFlag } from '@/domain/monitor/revise';
import { startOfLocalDay } from '@/domain/time';

import { adjustmentsFrom, loadPlan, resultsFor } from './inputs';
import {
  affectedElsewhere,
  rangesOf,
  reachOf,
  recalculateDependents,
  scheduleRecalculations,
  type Recalculation,
  type SlotRange,
} from './schedule';

/** What is left to a job: results that a late input changes, and days, each of which waits for its end. */
function leftForLater(
  { config, state }: DeviceMonitor,
  bound: BoundCalculation,
  arrived: Reading[],
  now: number,
): Recalculation[] {
  if (bound.perReading && bound.inputs.length === 1) return [];
  const leadSlot = bound.lead.channel.slot;
  const leadTime = state.times[leadSlot] ?? 0;
  function needsJob({ slot, from, to }: SlotRange): boolean {
    if (!bound.inputs.some(({ channel }) => !channel.device && channel.slot === slot)) return false;
    if (bound.perReading) return slot !== leadSlot && from <= Math.max(leadTime, state.high_water ?? 0);
    const beginsDay = slot === leadSlot && leadTime < startOfLocalDay(to - 1, config.timezone);
    return beginsDay || from < startOfLocalDay(now, config.timezone);
  }
  return rangesOf(arrived)
    .filter(needsJob)
    .map((range) => ({ device_id: config.id, slot: bound.channel.slot, ...reachOf(config, range) }));
}

/** Carries the newest result's flag, and a failure of the lead's probe, to the calculated channel. */
function noteOutcome({ state }: DeviceMonitor, { channel, lead }: BoundCalculation, newest: Result | undefined): void {
  if (newest && newest.ts > (state.times[lead.channel.slot] ?? 0)) setFlag(state, channel.slot, newest.flag, newest.ts);
  const { failed_at: failedAt } = state;
  if (failedAt?.[lead.channel.slot])
    failedAt[channel.slot] = Math.max(failedAt[lead.channel.slot], failedAt[channel.slot] ?? 0);
}

/**
 * Takes a message's valid readings in time order, and those of them that are no duplicates. Adds the results to the
 * device's accepted readings, and returns all that the rules should judge.
 */
export async function calculate(
  tx: Tx,
  monitor: DeviceMonitor,
  valid: Reading[],
  fresh: Reading[],
): Promise<Reading[]> {
  const { config, state } = monitor;
  if (!config.calculates && !config.dependents && !state.corrected_until) return valid;
  const adjustments = await adjustmentsFrom(tx.db, monitor, valid.at(0)?.ts ?? Infinity);
  const later = config.dependents ? affectedElsewhere(config, rangesOf(fresh)) : [];

  // A duplicate that only an import has brought is news to the rules. What is stored follows the imported value.
  const stored = valid.length > fresh.length && new Set(fresh);
  const imported = stored ? valid.filter((each) => !stored.has(each) && each.ts > (state.times[each.slot] ?? 0)) : [];
  if (imported.length > 0) await recalculateDependents(tx, config, rangesOf(imported));
  const arrived: Result[] = correctReadings(fresh.concat(imported).sort(byTime), adjustments);
  let judged = correctReadings(valid, adjustments);

  for (const planned of await loadPlan(tx.db, config)) {
    if (isStopped(planned)) {
      if (planned.to === END_OF_TIME) setFlag(state, planned.channel.slot, 'stopped', tx.now);
      continue;
    }
    later.push(...leftForLater(monitor, planned, arrived, tx.now));
    if (!planned.perReading) continue;
    const { lead, from, to } = planned;
    const leads = arrived.filter(({ slot, ts }) => slot === lead.channel.slot && ts >= from && ts < to);
    const results = await resultsFor(tx.db, monitor, planned, leads, { arrived, adjustments });
    if (to > tx.now) noteOutcome(monitor, planned, results.at(-1));
    const storable = results.filter(({ flag }) => !flag);
    monitor.accepted = monitor.accepted.concat(await withoutDuplicates(tx, monitor, storable));
    const values = correctReadings(
      results.filter(({ flag }) => !isFailure(flag)),
      adjustments,
    );
    for (const value of values) arrived.push(value);
    judged = judged.concat(values);
  }
  if (later.length > 0) await scheduleRecalculations(tx, later);
  return judged.sort(byTime);
}
